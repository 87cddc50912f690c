import { defineTexts } from './defineTexts';

export const catalogues = defineTexts({ en: {}, de: {} });
