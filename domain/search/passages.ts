import type { Answer } from '@/domain/audits/answer';
import type { CatalogueElement, Question } from '@/domain/catalogues/catalogue';
import { LANGUAGES, type Language } from '@/types/language';
import { remembered } from '@/utils/remember';
import { searchable } from '@/utils/search';
import { isBlank } from '@/utils/text';

/** How much a match counts in each kind of text. */
export const WEIGHTS = { number: 100, name: 12, keyword: 10, own: 8, text: 6, evidence: 4, guidance: 2, element: 1 };

/** A piece of text that can be searched, and is short enough to be shown as the reason for a match. */
export interface Passage {
  kind: keyof typeof WEIGHTS;
  text: string;
  searched: string;
  /** Unset for numbers and for the user's own words. */
  language?: Language;
}

export const passagesOf = (kind: Passage['kind'], texts: string[], language?: Language): Passage[] =>
  texts.filter((text) => !isBlank(text)).map((text) => ({ kind, text, searched: searchable(text), language }));

export const sentencesOf = (text: string): string[] => text.replace(/([.!?]) +/g, '$1\n').split('\n');

/** In every language that the question has. */
export const questionPassages = remembered(({ number, wording }: Question): Passage[] => [
  ...passagesOf('number', [number]),
  ...LANGUAGES.flatMap((language) => {
    const worded = wording[language];
    if (!worded) return [];
    const guidance = [worded, ...Object.values(worded.byTrack ?? {})];
    const advice = [...guidance.flatMap(({ info }) => sentencesOf(info)), ...Object.values(worded.typical ?? {})];
    return [
      ...passagesOf('name', [worded.title], language),
      ...passagesOf('keyword', worded.keywords, language),
      ...passagesOf('text', [worded.text], language),
      ...guidance.flatMap(({ evidence }) => passagesOf('evidence', evidence, language)),
      ...passagesOf('guidance', advice, language),
    ];
  }),
]);

export const elementPassages = remembered(({ code, wording }: CatalogueElement): Passage[] => [
  ...passagesOf('number', [code]),
  ...LANGUAGES.flatMap((language) => passagesOf('element', [wording[language]?.title ?? ''], language)),
]);

export const answerPassages = remembered(({ finding, reason }: Answer): Passage[] =>
  passagesOf('own', [finding, reason].flatMap(sentencesOf)),
);
