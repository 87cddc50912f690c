import { turnRect, wholeOf } from '@/domain/drawing/geometry';
import type { Scene, ScenePicture } from '@/domain/drawing/scene';
import { isBlackout, isUnedited, keptRect, pictureRect, type PhotoEdits } from '@/domain/photos/edits';

import { blackFigure, blackoutRect, figuresOf, inPaintOrder } from './figures';
import { shownMarks } from './marks';

export type BasePicture = Omit<ScenePicture, 'quarterTurns'>;

/** The photo as others get it, one pixel for each pixel of the base. */
export function flattenedScene(edits: PhotoEdits, base: BasePicture): Scene {
  return {
    area: keptRect(edits, base),
    scale: 1,
    picture: { ...base, quarterTurns: edits.quarterTurns },
    figures: inPaintOrder(shownMarks(edits, base)).flatMap(figuresOf),
  };
}

/** The whole base, unturned, with the black-outs on it; null if there are none. */
export function burntScene(edits: PhotoEdits, base: BasePicture): Scene | null {
  const turned = pictureRect(edits, base);
  const rects = edits.marks
    .filter(isBlackout)
    .map((mark) => turnRect(blackoutRect(mark), turned, 4 - edits.quarterTurns));
  if (rects.length === 0) return null;
  return { area: wholeOf(base), scale: 1, picture: { ...base, quarterTurns: 0 }, figures: rects.map(blackFigure) };
}

/** What is stored, to be edited again: everything but the black-outs, or null if that is nothing. */
export function lastingEdits(edits: PhotoEdits): PhotoEdits | null {
  const lasting = { ...edits, marks: edits.marks.filter((mark) => !isBlackout(mark)) };
  return isUnedited(lasting) ? null : lasting;
}
