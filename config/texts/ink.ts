import { defineTexts } from './defineTexts';

export const ink = defineTexts({ en: {}, de: {} });
