import type { Rating } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';

import { guidanceOf, type Slot } from './slots';

export type EvidenceTick = 'seen' | 'missing';

/** At most one of `rating` and `notEvaluated` is set; `notYetDue` and `reason` explain the latter. */
export interface Answer {
  rating: Rating | null;
  notEvaluated: boolean;
  notYetDue: boolean;
  reason: string;
  finding: string;
  /** "Come back to this". */
  flagged: boolean;
  /** By position in the slot's evidence list. */
  evidence: Partial<Record<number, EvidenceTick>>;
}

export type AnswerChange = Partial<Answer>;

/** A slot's answer at the milestone before. */
export type EarlierAnswer = Pick<Answer, 'rating' | 'notEvaluated' | 'notYetDue' | 'finding'>;

export const BLANK_ANSWER: Answer = {
  rating: null,
  notEvaluated: false,
  notYetDue: false,
  reason: '',
  finding: '',
  flagged: false,
  evidence: {},
};

export const isAnswered = ({ rating, notEvaluated }: Answer): boolean => rating !== null || notEvaluated;

/** Null clears the score. */
export const rate = (rating: Rating | null): AnswerChange => ({ rating, notEvaluated: false, notYetDue: false });

export const NOT_EVALUATED: AnswerChange = { rating: null, notEvaluated: true, notYetDue: false };
export const NOT_YET_DUE: AnswerChange = { ...NOT_EVALUATED, notYetDue: true };

export function missingEvidence(slot: Slot, answer: Answer, language: Language): string[] {
  return guidanceOf(slot, language).evidence.filter((_, position) => answer.evidence[position] === 'missing');
}
