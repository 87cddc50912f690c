import { turnSize, wholeOf, type Size } from '@/domain/drawing/geometry';
import type { Scene, ScenePicture } from '@/domain/drawing/scene';
import { isBlackout, isUnedited, keptRect, pictureRect, type PhotoEdits } from '@/domain/photos/edits';

import { figuresOf } from './figures';
import { burntMarks, inPaintOrder } from './layers';
import { shownMarks } from './marks';
import { turnEdits } from './turning';

export type BasePicture = Omit<ScenePicture, 'quarterTurns'>;

/** The photo as others get it, one pixel for each pixel of the base. */
export function flattenedScene(edits: PhotoEdits, base: BasePicture): Scene {
  const area = keptRect(edits, base);
  return {
    area,
    scale: 1,
    picture: { ...base, quarterTurns: edits.quarterTurns },
    figures: inPaintOrder(shownMarks(edits, base), area).flatMap(figuresOf),
  };
}

/** The whole turned base with the black-outs and the writing under them; null if there is no black-out. */
export function burntScene(edits: PhotoEdits, base: BasePicture): Scene | null {
  const figures = burntMarks(shownMarks(edits, base)).flatMap(figuresOf);
  return figures.length > 0 ? { ...flattenedScene(edits, base), area: pictureRect(edits, base), figures } : null;
}

/** Turns a picture of `burntScene` back to how the base lies. Labels are upright, so they cannot be painted that way. */
export function turnedBackScene(edits: PhotoEdits, base: Size, burntUri: string): Scene {
  const picture = { ...turnSize(base, edits.quarterTurns), uri: burntUri, quarterTurns: 4 - edits.quarterTurns };
  return { area: wholeOf(base), scale: 1, picture, figures: [] };
}

/** What is stored, to be edited again: everything that is not burnt in, or null if that is nothing. */
export function lastingEdits(edits: PhotoEdits, base: Size): PhotoEdits | null {
  const shown = shownMarks(edits, base);
  const burnt = burntMarks(shown);
  const lasting = { ...edits, marks: edits.marks.filter((_, at) => !burnt.includes(shown[at]!)) };
  return isUnedited(lasting) ? null : lasting;
}

/** A photo's earlier edits under the black-outs of its later ones, which may be turned another way. */
export function underBlackouts(earlier: PhotoEdits, later: PhotoEdits, base: Size): PhotoEdits {
  if (later.quarterTurns !== earlier.quarterTurns) return underBlackouts(earlier, turnEdits(later, base), base);
  return { ...earlier, marks: [...earlier.marks, ...later.marks.filter(isBlackout)] };
}
