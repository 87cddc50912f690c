import { colors } from '@/config/tokens';
import { rectAround, withMargin, type Point, type Rect } from '@/domain/drawing/geometry';
import { ellipsePath, framePath, linePath, rectPath } from '@/domain/drawing/paths';
import type { Figure } from '@/domain/drawing/scene';
import { keptRect, type Mark } from '@/domain/photos/edits';

import { cropHandles } from './crop';
import { toScreen, type Lens } from './lens';
import { handlesOf, markBounds, shownMark } from './marks';
import { selectedMark, type Session } from './session';

export const BACKDROP = colors.title;
const SHADE = 'rgba(15, 23, 42, 0.65)';
const HANDLE = { width: 20, height: 20 };

const onScreen = (lens: Lens, rect: Rect): Rect => ({
  ...toScreen(lens, rect),
  width: rect.width * lens.scale,
  height: rect.height * lens.scale,
});

function outline(path: string): Figure[] {
  return [
    { path, stroke: colors.brand, strokeWidth: 3 },
    { path, stroke: colors.card, strokeWidth: 1 },
  ];
}

function knobs(lens: Lens, spots: readonly Point[]): Figure {
  const path = spots.map((spot) => ellipsePath(rectAround(toScreen(lens, spot), HANDLE))).join('');
  return { path, fill: colors.card, stroke: colors.brand, strokeWidth: 3 };
}

function thirds({ x, y, width, height }: Rect): Figure {
  const lines = [1 / 3, 2 / 3].flatMap((share) => [
    [y, y + height].map((end) => ({ x: x + share * width, y: end })),
    [x, x + width].map((end) => ({ x: end, y: y + share * height })),
  ]);
  return { path: lines.map(linePath).join(''), stroke: 'rgba(255, 255, 255, 0.6)', strokeWidth: 1 };
}

function cropGuides(lens: Lens, crop: Rect): Figure[] {
  const frame = onScreen(lens, crop);
  return [
    { path: framePath(onScreen(lens, lens.subject), frame), fill: SHADE },
    thirds(frame),
    ...outline(rectPath(frame)),
    knobs(lens, cropHandles(crop)),
  ];
}

function selectionGuides(lens: Lens, mark: Mark): Figure[] {
  const box = mark.kind === 'arrow' ? [] : outline(rectPath(onScreen(lens, markBounds(mark))));
  return [...box, knobs(lens, handlesOf(mark))];
}

/** Hides what is cropped away, and marks that overhang the edge. In points on the screen. */
export function surround(lens: Lens): Figure {
  const subject = onScreen(lens, lens.subject);
  return { path: framePath(withMargin(subject, lens.frame.width + lens.frame.height), subject), fill: BACKDROP };
}

/** The mark under the finger, as it would be saved. */
export function draggedMark({ drag, edits, base }: Session): Mark | undefined {
  return drag?.mark && shownMark(drag.mark, keptRect(edits, base));
}

/** The crop frame or the selection's handles, which are never saved. In points on the screen. */
export function guidesOf(session: Session): Figure[] {
  const { tool, lens, drag, edits, base } = session;
  const kept = keptRect(edits, base);
  if (tool === 'crop') return cropGuides(lens, drag?.crop ?? kept);
  const mark = selectedMark(session);
  return mark ? selectionGuides(lens, shownMark(drag?.mark ?? mark, kept)) : [];
}
