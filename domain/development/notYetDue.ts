import { isAnswered, NOT_YET_DUE } from '@/domain/audits/answer';
import type { Slot } from '@/domain/audits/slots';
import { answerOf, type AnswerChanges, type Workbook } from '@/domain/audits/workbook';
import type { Track } from '@/domain/catalogues/catalogue';

/** The unanswered slots of an element, a track, or an element within a track. */
export interface DueRange {
  element?: string;
  track?: Track;
  slots: Slot[];
}

const covers = ({ element, track }: Omit<DueRange, 'slots'>, slot: Slot): boolean =>
  (!element || slot.element.code === element) && (!track || slot.scope === track);

/** The ranges that can be marked at once; with `around`, only those in which that slot lies. */
export function dueRanges(workbook: Workbook, around?: Slot): DueRange[] {
  const { tracks } = workbook.audit;
  const open = workbook.slots.filter(({ key }) => !isAnswered(answerOf(workbook, key)));
  const ranges = [...workbook.result.elements.keys()].flatMap((element) => [
    { element },
    ...(tracks.length > 1 ? tracks.map((track) => ({ element, track })) : []),
  ]);
  return [...ranges, ...tracks.map((track) => ({ track }))]
    .filter((range) => !around || covers(range, around))
    .map((range) => ({ ...range, slots: open.filter((slot) => covers(range, slot)) }))
    .filter(({ slots }) => slots.length > 0);
}

export const markNotYetDue = ({ slots }: DueRange): AnswerChanges =>
  new Map(slots.map(({ key }) => [key, NOT_YET_DUE]));
