import { defineTexts } from './defineTexts';

export const keywords = defineTexts({ en: {}, de: {} });
