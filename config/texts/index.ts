import { createInstance } from 'i18next';

import type { Language } from '@/types/language';

import { subjects } from './subjects';

type Subjects = typeof subjects;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Paths<Texts> = {
  [Key in keyof Texts & (string | number)]: Texts[Key] extends string
    ? Singular<`${Key}`>
    : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & (string | number)];

export type TextKey = Paths<{ [Subject in keyof Subjects]: Subjects[Subject]['en'] }>;

/** Values are put in as they are: whoever builds HTML from the result escapes it. */
export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const inLanguage = (language: Language) => ({
  translation: Object.fromEntries(Object.entries(subjects).map(([subject, texts]) => [subject, texts[language]])),
});

export const i18n = createInstance();
void i18n.init({
  resources: { de: inLanguage('de'), en: inLanguage('en') },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function fixedTo(language: Language): Translate {
  // Under `replace`, a value cannot be mistaken for one of i18next's options.
  return (key, values) => i18n.t(key, { lng: language, count: values?.count as number | undefined, replace: values });
}

const translators = { de: fixedTo('de'), en: fixedTo('en') };

export const translator = (language: Language): Translate => translators[language];
