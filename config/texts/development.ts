import { defineTexts } from './defineTexts';

export const development = defineTexts({ en: {}, de: {} });
