import { defineTexts } from './defineTexts';

export const question = defineTexts({ en: {}, de: {} });
