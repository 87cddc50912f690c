import { defineTexts } from './defineTexts';

export const report = defineTexts({ en: {}, de: {} });
