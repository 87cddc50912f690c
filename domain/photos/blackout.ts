import { minus, type Size } from '@/domain/drawing/geometry';
import type { Scene } from '@/domain/drawing/scene';
import { flattenedScene, underBlackouts } from '@/domain/editor/flatten';
import type { Day } from '@/types/time';

import { isBlackout, keptRect, NO_EDITS, type Mark, type PhotoEdits } from './edits';

/**
 * Where a photo was blacked out, so that a merge can cover the same areas in another device's copies. It outlives the
 * photo, whose base picture had this size.
 */
export interface Blackout extends Size {
  id: string;
  auditId: string;
  photoId: string;
  /** On the base picture before any turn. */
  marks: readonly Mark[];
  madeOn: Day;
}

export function withBlackouts(edits: PhotoEdits | null, blackouts: Blackout[], base: Size): PhotoEdits {
  return underBlackouts(edits ?? NO_EDITS, { ...NO_EDITS, marks: blackouts.flatMap(({ marks }) => marks) }, base);
}

/** The black-outs of `edits` over a picture that shows the rest of them already. */
export function coveredScene(flattenedUri: string, edits: PhotoEdits, base: Size): Scene {
  const kept = keptRect(edits, base);
  const marks = edits.marks
    .filter(isBlackout)
    .map((mark) => ({ ...mark, points: mark.points.map((point) => minus(point, kept)) }));
  return flattenedScene({ ...NO_EDITS, marks }, { uri: flattenedUri, width: kept.width, height: kept.height });
}
