import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/types/language';

export const appVersion = (): string => Constants.expoConfig?.version ?? '';

/** The first of the device's languages that the app speaks, else English. */
export function deviceLanguage(): Language {
  return getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode))[0] ?? 'en';
}
