import type { Slot } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';

import type { ListedPhoto } from './album';

export const MOST_PROPOSALS = 3;

/** The tick for the report says that a photo is meant for the audit as a whole. */
const isUnsorted = ({ questionId, inReport }: ListedPhoto): boolean => questionId === null && !inReport;

/** The photo to show once this one has been given a question: the next unsorted one, or itself if there is none. */
export function afterAssigning(all: ListedPhoto[], photo: ListedPhoto): ListedPhoto {
  if (photo.questionId !== null) return photo;
  const at = all.indexOf(photo);
  return [...all.slice(at + 1), ...all.slice(0, at)].find(isUnsorted) ?? photo;
}

/** The question that was open when a photo was taken, then those that photos last went to. All are slot keys. */
export function proposedSlots(
  { slots, slotByKey }: Pick<Workbook, 'slots' | 'slotByKey'>,
  openSlot: string | null,
  lastUsed: readonly string[],
): Slot[] {
  // An audit stands at its first question until the auditor moves on.
  const open = openSlot === '' ? slots[0]?.key : openSlot;
  const keys = new Set(open ? [open, ...lastUsed] : lastUsed);
  return [...keys].flatMap((key) => slotByKey.get(key) ?? []).slice(0, MOST_PROPOSALS);
}
