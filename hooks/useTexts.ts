import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

import { translator, type Translate } from '@/config/texts';
import type { Language } from '@/types/language';

export interface Texts {
  t: Translate;
  language: Language;
}

const TEXTS: Record<Language, Texts> = {
  de: { t: translator('de'), language: 'de' },
  en: { t: translator('en'), language: 'en' },
};

/** Reads react-i18next's provider directly: `useTranslation` would add subscriptions to every control. */
export function useTexts(): Texts {
  return TEXTS[(useContext(I18nContext)?.i18n.language ?? 'en') as Language];
}
