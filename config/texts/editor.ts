import { defineTexts } from './defineTexts';

export const editor = defineTexts({ en: {}, de: {} });
