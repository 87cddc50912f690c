import { createInstance, type i18n } from 'i18next';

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

function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(Object.entries(subjects).map(([name, texts]) => [name, texts[language]]));
  const instance = createInstance();
  void instance.init({
    resources: { [language]: { translation } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Partial<Record<Language, i18n>> = {};

/** One instance a language, since a report can be in another language than the screens. */
export const i18nIn = (language: Language): i18n => (instances[language] ??= createI18n(language));

function fixedTo(language: Language): Translate {
  const plainTexts = new Map<TextKey, string>();
  return (key, values) => {
    // Under `replace`, a value cannot be mistaken for one of i18next's options.
    if (values) return i18nIn(language).t(key, { count: values.count as number | undefined, replace: values });
    const text = plainTexts.get(key) ?? i18nIn(language).t(key);
    plainTexts.set(key, text);
    return text;
  };
}

const translators = { de: fixedTo('de'), en: fixedTo('en') };

export const translator = (language: Language): Translate => translators[language];
