import type { Rating } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import { appendLine, isBlank } from '@/utils/text';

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

/** Whether the auditor has entered anything but a bookmark. */
export const holdsEntries = (answer: Answer): boolean =>
  isAnswered(answer) || !isBlank(answer.finding + answer.reason) || Object.values(answer.evidence).some(Boolean);

/** Null clears the score. */
export const rate = (rating: Rating | null): AnswerChange => ({ rating, notEvaluated: false, notYetDue: false });

export const NOT_EVALUATED: AnswerChange = { rating: null, notEvaluated: true, notYetDue: false };
export const NOT_YET_DUE: AnswerChange = { ...NOT_EVALUATED, notYetDue: true };

function bothTexts(own: string, other: string): string {
  if (own.includes(other.trim())) return own;
  return other.includes(own.trim()) ? other : appendLine(own, other);
}

/** Takes over the other track's judgement. Its texts are added to those typed here, never put over them. */
export function sameAs(other: Answer, own: Answer): AnswerChange {
  const { rating, notEvaluated, notYetDue } = other;
  const reason = notEvaluated ? bothTexts(own.reason, other.reason) : own.reason;
  return { rating, notEvaluated, notYetDue, reason, finding: bothTexts(own.finding, other.finding) };
}

export function evidenceTicked(tick: EvidenceTick, slot: Slot, answer: Answer, language: Language): string[] {
  return guidanceOf(slot, language).evidence.filter((_, position) => answer.evidence[position] === tick);
}
