import type { EarlierAnswer } from '@/domain/audits/answer';
import type { Audit, EarlierMilestone } from '@/domain/audits/audit';
import { listSlots, slotKey, slotRef, type Slot, type SlotRef } from '@/domain/audits/slots';
import { answerOf, score, type Workbook } from '@/domain/audits/workbook';
import type { Rating } from '@/domain/scoring/ratings';

/** The audit that a slot's earlier answer is from: the latest that did not leave the slot out of its selection. */
export const lastAskedIn = ({ history }: Audit, key: string): EarlierMilestone | undefined =>
  history.filter(({ onlySlots }) => !onlySlots || onlySlots.includes(key)).at(-1);

/**
 * What the audit after `last` is to show as last time's answers. For slots that `last` left out of its selection, they
 * come from the audits `before` it, or from its own copy where those are not at hand.
 */
export function lastAnswers(last: Workbook, before: (Workbook | undefined)[]): (SlotRef & EarlierAnswer)[] {
  const previous = last.audit.onlySlots && before.at(-1);
  const older = previous
    ? new Map(lastAnswers(previous, before.slice(0, -1)).map((one) => [slotKey(one), one]))
    : last.earlier;
  return listSlots({ ...last.audit, onlySlots: null }, last.catalogue).flatMap((slot) => {
    const answer = last.slotByKey.has(slot.key) ? answerOf(last, slot.key) : older.get(slot.key);
    if (!answer) return [];
    const { rating, notEvaluated, notYetDue, finding } = answer;
    return [{ ...slotRef(slot), rating, notEvaluated, notYetDue, finding }];
  });
}

export interface RatingPair {
  before: Rating;
  now: Rating;
}

/** Null unless the slot was rated both times, and on the same scale. */
export function ratingPair(workbook: Workbook, key: string): RatingPair | null {
  const before = workbook.earlier.get(key)?.rating ?? null;
  const now = answerOf(workbook, key).rating;
  return before !== null && now !== null && typeof before === typeof now ? { before, now } : null;
}

/** The percentages of just the slots that were scored both times, both under this audit's rules. */
export function likeForLike(workbook: Workbook): { count: number; before: number; now: number } | null {
  const slots = workbook.slots.filter(({ key }) => ratingPair(workbook, key));
  const asBefore = ({ key }: Slot) => [key, { ...answerOf(workbook, key), ...workbook.earlier.get(key) }] as const;
  const before = score({ ...workbook, slots, answers: new Map(slots.map(asBefore)) }).overall.percent;
  const now = score({ ...workbook, slots }).overall.percent;
  return before !== null && now !== null ? { count: slots.length, before, now } : null;
}
