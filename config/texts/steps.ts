import { defineTexts } from './defineTexts';

export const steps = defineTexts({ en: {}, de: {} });
