import { defineTexts } from './defineTexts';

export const points = defineTexts({ en: {}, de: {} });
