import { defineTexts } from './defineTexts';

export const notes = defineTexts({ en: {}, de: {} });
