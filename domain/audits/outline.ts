import { groupBy } from '@/utils/collections';

import { isTrack, type Slot } from './slots';
import { pageOf } from './run';

/** A part of the question list: an element, or in a process-step audit a step. */
export interface Section {
  key: string;
  /** Set where the section is a step. */
  stepId: string | null;
  slots: Slot[];
  /** A line each: one slot, or a question's two tracks. */
  pages: Slot[][];
}

const stepOf = ({ scope }: Slot): string | null => (scope && !isTrack(scope) ? scope : null);

export const sectionOf = (slot: Slot): string => stepOf(slot) ?? slot.element.id;

export function outline(slots: Slot[]): Section[] {
  return [...groupBy(slots, sectionOf)].map(([key, own]) => ({
    key,
    stepId: stepOf(own[0] as Slot),
    slots: own,
    pages: [...groupBy(own, pageOf).values()],
  }));
}
