import { TRACKS, type Track } from '@/domain/catalogues/catalogue';
import { isLow } from '@/domain/scoring/ratings';
import { groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remember';

import { isAnswered } from './answer';
import { isTrack, slotKey, type Slot } from './slots';
import { answerOf, hasFinding, lacksFinding, type Workbook } from './workbook';

const TESTS = {
  all: () => true,
  unanswered: (workbook, key) => !isAnswered(answerOf(workbook, key)),
  low: (workbook, key) => isLow(answerOf(workbook, key).rating),
  withFindings: hasFinding,
  flagged: (workbook, key) => answerOf(workbook, key).flagged,
  weakLastTime: ({ earlier }, key) => isLow(earlier.get(key)?.rating ?? null),
  notYetDueLastTime: ({ earlier }, key) => earlier.get(key)?.notYetDue ?? false,
} satisfies Record<string, (workbook: Workbook, key: string) => boolean>;

export type RunFilter = keyof typeof TESTS;

const FILTERS = Object.keys(TESTS) as RunFilter[];

export const isRunFilter = (text: string | undefined): text is RunFilter => FILTERS.includes(text as RunFilter);

export const filtersOf = ({ audit }: Workbook): RunFilter[] =>
  FILTERS.filter((filter) => audit.history.length > 0 || !filter.endsWith('LastTime'));

export const passes = (workbook: Workbook, filter: RunFilter, { key }: Slot): boolean => TESTS[filter](workbook, key);

/** The slot last worked on, else the first. An audit always has one. */
export const currentSlot = ({ audit, slots, slotByKey }: Workbook): Slot =>
  slotByKey.get(audit.lastSlot) ?? (slots[0] as Slot);

/** Slots that are shown together have the same page: a question's two tracks. */
export const pageOf = (slot: Slot): string => (isTrack(slot.scope) ? slot.questionId : slot.key);

const byQuestion = remembered((slots: Slot[]) => groupBy(slots, ({ questionId }) => questionId));

/** The slot's question in each of its tracks or steps. */
export const slotsOfQuestion = ({ slots }: Workbook, { questionId }: Slot): Slot[] =>
  byQuestion(slots).get(questionId) ?? [];

/** The current question in that track or step. */
export const slotIn = (workbook: Workbook, scope: string): Slot | undefined =>
  workbook.slotByKey.get(slotKey({ questionId: currentSlot(workbook).questionId, scope }));

/** The same question in the audit's other track. */
export function otherTrack({ slotByKey }: Workbook, { questionId, scope }: Slot): Slot | undefined {
  if (!isTrack(scope)) return undefined;
  return slotByKey.get(slotKey({ questionId, scope: scope === 'product' ? 'process' : 'product' }));
}

/** Says which slot a control stands for at the moment, so that it need not be drawn again for each question. */
export type SlotFinder = (workbook: Workbook) => Slot;

const inTrack =
  (track: Track): SlotFinder =>
  (workbook) => {
    const slot = currentSlot(workbook);
    return slot.scope === track ? slot : (otherTrack(workbook, slot) ?? slot);
  };

/** The current question in each track; its only slot where it has one. */
export const TRACK_FINDERS = TRACKS.map(inTrack);

export const STEP_ORDERS = ['byStep', 'byQuestion'] as const;
export type StepOrder = (typeof STEP_ORDERS)[number];

export interface Run {
  filter: RunFilter;
  order: StepOrder;
  /** Whether both tracks are in view, so that a step leaves the question rather than the track. */
  sideBySide: boolean;
}

const questionByQuestion = remembered((slots: Slot[]) => [...byQuestion(slots).values()].flat());

/** Where Next (1) or Previous (-1) leads; undefined at the end of the run. */
export function neighbour(workbook: Workbook, { filter, order, sideBySide }: Run, direction: 1 | -1): Slot | undefined {
  const from = currentSlot(workbook);
  const slots = order === 'byQuestion' ? questionByQuestion(workbook.slots) : workbook.slots;
  for (let index = slots.indexOf(from) + direction; slots[index]; index += direction) {
    const slot = slots[index] as Slot;
    if (passes(workbook, filter, slot) && !(sideBySide && pageOf(slot) === pageOf(from))) return slot;
  }
  return undefined;
}

/** The slot whose missing finding forbids a move to `target`, or off the run where there is none. */
export function blocker(workbook: Workbook, target?: Slot): Slot | undefined {
  const from = currentSlot(workbook);
  const others = target?.questionId === from.questionId ? [] : slotsOfQuestion(workbook, from);
  return [from, ...others].find((slot) => slot !== target && lacksFinding(workbook, slot.key));
}
