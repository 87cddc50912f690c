import { defineTexts } from './defineTexts';

export const transfer = defineTexts({ en: {}, de: {} });
