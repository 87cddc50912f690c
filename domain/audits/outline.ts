import { groupBy } from '@/utils/collections';

import type { StepOrder } from './run';
import { isStep, type Slot } from './slots';

/** A part of the question list: an element, or a step where the run goes step by step. */
export interface Section {
  key: string;
  /** Set where the section is a step. */
  stepId: string | null;
  slots: Slot[];
  /** A line each: a question with its slots in this section. */
  pages: Slot[][];
}

const stepOf = ({ scope }: Slot, order: StepOrder): string | null =>
  order === 'byStep' && isStep(scope) ? scope : null;

export const sectionOf = (slot: Slot, order: StepOrder): string => stepOf(slot, order) ?? slot.element.id;

export function outline(slots: Slot[], order: StepOrder): Section[] {
  return [...groupBy(slots, (slot) => sectionOf(slot, order))].map(([key, own]) => ({
    key,
    stepId: stepOf(own[0] as Slot, order),
    slots: own,
    pages: [...groupBy(own, ({ questionId }) => questionId).values()],
  }));
}
