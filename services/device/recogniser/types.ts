import type { Language } from '@/types/language';

/** Reads the text in a stored picture, on the device. Empty where it finds none. */
export type Recognise = (pictureUri: string, language: Language) => Promise<string>;
