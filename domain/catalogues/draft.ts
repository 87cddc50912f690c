import type { Translate } from '@/config/texts';
import type { Language } from '@/types/language';
import { fold, joinFilled } from '@/utils/text';

import {
  TYPICAL_SCORES,
  worded,
  type Catalogue,
  type CatalogueElement,
  type CatalogueHead,
  type Split,
} from './catalogue';

/** What an author writes, in one language: the same in a CSV file and in the editor. */
export interface QuestionContent {
  number: string;
  text: string;
  info: string;
  keywords: string[];
  isStar: boolean;
}

export interface ElementContent {
  code: string;
  title: string;
  questions: QuestionContent[];
}

export interface DraftQuestion extends QuestionContent {
  id: string;
}

export interface DraftElement extends ElementContent {
  id: string;
  askedPer: Split | null;
  questions: DraftQuestion[];
}

export interface CatalogueSettings extends Pick<CatalogueHead, 'language' | 'scheme' | 'downgrade'> {
  name: string;
}

export interface CatalogueDraft extends CatalogueSettings {
  elements: DraftElement[];
}

export const SCHEMES = ['score0to10', 'traffic'] as const;
export const KEYWORD_SEPARATOR = '|';

const tidy = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** Names, codes and numbers that differ only in case or spacing are the same. */
export const identity = (text: string): string => tidy(text).normalize().toLowerCase();

export const blankSettings = (name: string, language: Language): CatalogueSettings => ({
  name,
  language,
  scheme: 'score0to10',
  downgrade: true,
});

export const elementLabel = ({ code, title }: ElementContent): string => `${code} ${title}`.trim();

export const countQuestions = (elements: readonly { questions: readonly unknown[] }[]): number =>
  elements.reduce((sum, { questions }) => sum + questions.length, 0);

export function splitKeywords(text: string): string[] {
  const words = text.split(KEYWORD_SEPARATOR).map(tidy);
  return [...new Set(words.filter((word) => fold(word) !== ''))];
}

/** A custom catalogue has no lists of evidence or typical scores, so those of a built-in one become part of the information. */
export function draftOf(catalogue: Catalogue, shownIn: Language, t: Translate): CatalogueDraft {
  const language = catalogue.builtIn ? shownIn : catalogue.language;
  return {
    name: worded(catalogue, language).name,
    language,
    scheme: catalogue.scheme,
    downgrade: catalogue.downgrade,
    elements: catalogue.elements.map((element) => ({
      id: element.id,
      code: element.code,
      askedPer: element.askedPer,
      title: worded(element, language).title,
      questions: element.questions.map((question) => {
        const { text, info, evidence, keywords, typical } = worded(question, language);
        const listed = evidence.length > 0 && `${t('catalogues.evidence')}: ${evidence.join('; ')}`;
        const scores = typical ? TYPICAL_SCORES.map((score) => `${score}: ${typical[score]}`) : [];
        const { id, number, isStar } = question;
        return { id, number, text, info: joinFilled([info, listed, ...scores], '\n'), keywords, isStar };
      }),
    })),
  };
}

export function elementsOf({ elements, language }: CatalogueDraft): CatalogueElement[] {
  return elements.map(({ id, code, askedPer, title, questions }) => ({
    id,
    code,
    askedPer,
    group: null,
    wording: { [language]: { title } },
    questions: questions.map(({ id: questionId, number, isStar, text, info, keywords }) => ({
      id: questionId,
      number,
      isStar,
      tracks: [],
      wording: { [language]: { title: '', text, info, evidence: [], keywords } },
    })),
  }));
}
