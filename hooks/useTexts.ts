import { createContext, useContext } from 'react';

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

export const LanguageContext = createContext<Language>('en');

export const useTexts = (): Texts => TEXTS[useContext(LanguageContext)];
