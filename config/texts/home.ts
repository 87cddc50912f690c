import { defineTexts } from './defineTexts';

export const home = defineTexts({ en: {}, de: {} });
