import fc from 'fast-check';

import {
  boundsOf,
  cornersOf,
  distance,
  distanceToRect,
  minus,
  plus,
  times,
  turnPoint,
  turnSize,
  wholeOf,
} from '@/domain/drawing/geometry';
import { editsWith, mark } from '@/tests/support/marks';

import { CROP_RATIOS, cropHandles, cropToRatio, drawCrop, moveCrop, resizeCrop } from './crop';
import { blackoutRect } from './figures';
import { flattenedScene } from './flatten';
import { layOutLabel } from './label';
import { inPaintOrder } from './layers';
import { fitLens, LENS_MARGIN, MOST_ZOOM, toPicture, toScreen, zoomLens } from './lens';
import { handlesOf, markAt, markBounds, moveMark, resizeMark, shownMark, shownMarks } from './marks';
import { turnEdits } from './turning';

const always = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 400 });
const whole = (min, max) => fc.integer({ min, max });
const tenths = (min, max) => whole(min * 10, max * 10).map((value) => value / 10);

const sizes = fc.record({ width: whole(200, 2048), height: whole(200, 2048) });
const shifts = fc.record({ x: tenths(-3000, 3000), y: tenths(-3000, 3000) });
const ratios = fc.constantFrom(...Object.keys(CROP_RATIOS));

/** A picture with a crop, and two points on it. */
const cases = sizes.chain((size) => {
  const span = (total) => whole(64, total).chain((length) => fc.tuple(whole(0, total - length), fc.constant(length)));
  const spot = fc.record({ x: tenths(0, size.width), y: tenths(0, size.height) }, { noNullPrototype: true });
  return fc
    .tuple(span(size.width), span(size.height), spot, spot)
    .map(([[x, width], [y, height], ...points]) => ({ picture: wholeOf(size), crop: { x, y, width, height }, points }));
});

const shape = (kind, points) => ({ ...mark(kind, []), points });
const isInside = (inner, outer) => cornersOf(inner).every((corner) => distanceToRect(corner, outer) < 1e-6);

function expectSoundCrop(crop, picture, ratio = 'free') {
  expect(Object.values(crop).every(Number.isInteger)).toBe(true);
  expect(isInside(crop, picture)).toBe(true);
  if (ratio !== 'free') expect(Math.abs(crop.width - crop.height * CROP_RATIOS[ratio])).toBeLessThan(1.5);
}

describe('turning', () => {
  it('takes the top left corner to the top right', () => {
    expect(turnPoint({ x: 10, y: 20 }, { width: 400, height: 300 }, 1)).toEqual({ x: 280, y: 10 });
  });

  it('four times gives the same edits', () => {
    always(cases, ({ picture, crop, points }) => {
      const edits = { ...editsWith(shape('arrow', points)), crop };
      expect([1, 2, 3, 4].reduce((turned) => turnEdits(turned, picture), edits)).toEqual(edits);
    });
  });

  it('keeps a mark on its spot of the base, and in its place within the crop', () => {
    always(cases, whole(1, 3), ({ picture, crop, points }, turns) => {
      let edits = { ...editsWith(shape('arrow', points)), crop };
      for (let turn = 0; turn < turns; turn++) edits = turnEdits(edits, picture);
      const tail = edits.marks[0].points[0];
      expect(distance(turnPoint(tail, turnSize(picture, turns), 4 - turns), points[0])).toBeCloseTo(0);
      expect(distanceToRect(tail, edits.crop)).toBeCloseTo(distanceToRect(points[0], crop));
    });
  });
});

describe('the crop frame', () => {
  it('stays whole pixels inside the picture, at its ratio and large enough to hold', () => {
    always(cases, whole(0, 7), shifts, fc.oneof(ratios, fc.constant('free')), (given, handle, by, ratio) => {
      const { picture, crop, points } = given;
      for (const next of [resizeCrop(crop, handle, by, ratio, picture), drawCrop(points[0], by, ratio, picture)]) {
        expectSoundCrop(next, picture, ratio);
        expect(Math.min(next.width, next.height)).toBeGreaterThanOrEqual(64);
      }
    });
  });

  it('keeps the side or corner opposite a freely dragged handle', () => {
    always(cases, whole(0, 7), shifts, ({ picture, crop }, handle, by) => {
      const resized = resizeCrop(crop, handle, by, 'free', picture);
      expect(cropHandles(resized)[7 - handle]).toEqual(cropHandles(crop)[7 - handle]);
    });
  });

  it('keeps its size when it is moved, and takes any ratio', () => {
    always(cases, shifts, ratios, ({ picture, crop }, by, ratio) => {
      const moved = moveCrop(crop, by, picture);
      expectSoundCrop(moved, picture);
      expect(wholeOf(moved)).toEqual(wholeOf(crop));
      expectSoundCrop(cropToRatio(crop, ratio, picture), picture, ratio);
    });
  });
});

describe('a mark', () => {
  it('moves without changing shape or leaving the picture', () => {
    always(cases, shifts, ({ picture, points }, by) => {
      const [before, after] = [points, moveMark(shape('freehand', points), by, picture).points].map(boundsOf);
      expect(isInside(after, picture)).toBe(true);
      expect([after.width - before.width, after.height - before.height]).toEqual([
        expect.closeTo(0),
        expect.closeTo(0),
      ]);
    });
  });

  it('is resized from the opposite corner, inside the picture', () => {
    always(cases, whole(0, 3), shifts, ({ picture, points }, handle, by) => {
      const before = shape('ellipse', points);
      const after = resizeMark(before, handle, by, picture);
      const anchor = handlesOf(before)[(handle + 2) % 4];
      expect(isInside(markBounds(after), picture)).toBe(true);
      expect(Math.min(...handlesOf(after).map((corner) => distance(corner, anchor)))).toBeCloseTo(0);
    });
  });

  it('blacks out every pixel that it touches', () => {
    always(cases, ({ picture, points }) => {
      const rect = blackoutRect(shape('blackout', points));
      expectSoundCrop(rect, picture);
      expect(isInside(boundsOf(points), rect)).toBe(true);
    });
  });

  it('is picked by its line before any shape around it, and the inner shape before the outer', () => {
    const marks = [
      mark('arrow', [100, 500, 900, 500]),
      mark('ellipse', [200, 200, 400, 400]),
      mark('rectangle', [0, 0, 1000, 1000]),
      mark('blackout', [450, 450, 650, 650]),
    ];
    const picked = [
      [500, 510],
      [300, 300],
      [800, 800],
      [600, 600],
      [1100, 500],
    ].map(([x, y]) => markAt(marks, { x, y }, 20));
    expect(picked).toEqual([0, 1, 2, 3, null]);
  });

  it('is painted over and picked before the writing that it covers, but not writing that came later', () => {
    const [label, cover] = [mark('label', [500, 500], { text: 'Miller' }), mark('blackout', [400, 400, 600, 600])];
    const aside = mark('freehand', [300, 300, 700, 300, 700, 700]);
    expect(inPaintOrder([aside, label, cover])).toEqual([label, cover, aside]);
    expect(inPaintOrder([cover, label])).toEqual([cover, label]);
    expect(
      [
        [label, cover],
        [cover, label],
      ].map((marks) => markAt(marks, { x: 500, y: 500 }, 20)),
    ).toEqual([1, 1]);
  });
});

describe('a label', () => {
  const texts = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 }).map((text) => `a${text}`);

  it('is shown whole inside any crop that keeps its spot', () => {
    always(cases, texts, tenths(8, 300), ({ crop }, text, size) => {
      const label = mark('label', [crop.x, crop.y + crop.height], { text, size });
      expect(isInside(markBounds(shownMark(label, crop)), crop)).toBe(true);
    });
  });

  it.each(['label', 'marker'])('is left out whole by a crop that just misses its spot: %s', (kind) => {
    const edits = editsWith(mark(kind, [500, 520], { text: '12', size: 60 }));
    const figures = (height) =>
      flattenedScene({ ...edits, crop: wholeOf({ width: 1000, height }) }, { uri: '', width: 1000, height: 800 })
        .figures;
    expect(figures(515)).toEqual([]);
    expect(figures(525).at(-1)).toMatchObject({ text: '12' });
  });

  const photo = { width: 2000, height: 1500 };
  const crack = (x, y) => mark('label', [x, y], { text: 'Crack at the weld', size: 60 });

  it.each([
    ['above its tail', crack(1000, 640), [1000, 700, 1000, 900]],
    ['on its tail', crack(1000, 700), [1000, 700, 1000, 900]],
    ['along it', crack(1000, 640), [800, 700, 1200, 700]],
    ['at a slanted one', crack(900, 640), [1000, 700, 1100, 900]],
    ['at the edge of the picture', crack(1000, 60), [1000, 120, 1000, 400]],
  ])('stays beside its arrow through every turn: %s', (_, label, ends) => {
    let edits = editsWith(mark('arrow', ends), label);
    for (let turn = 0; turn < 4; turn++) {
      edits = turnEdits(edits, photo);
      const [arrow, shown] = shownMarks(edits, photo);
      const [tail, tip] = arrow.points;
      const gaps = [0.3, 0.5, 0.75, 1].map((share) =>
        distanceToRect(plus(tail, times(minus(tip, tail), share)), markBounds(shown)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0);
      expect(Math.min(...gaps)).toBeLessThan(120);
    }
  });

  it.each([
    ['far from any arrow', [crack(1000, 300), mark('arrow', [1000, 700, 1000, 900])], 1200],
    [
      'under a black-out',
      [crack(1000, 640), mark('arrow', [1000, 700, 1000, 900]), mark('blackout', [700, 590, 1300, 690])],
      860,
    ],
  ])('keeps its spot in a turn when it is %s', (_, marks, x) => {
    expect(turnEdits(editsWith(...marks), photo).marks[0].points).toEqual([{ x, y: 1000 }]);
  });

  it('breaks between words, and inside a word only if it must', () => {
    const linesOf = (text) => layOutLabel(mark('label', [0, 0], { text })).lines.map((line) => line.text);
    expect(linesOf('Crack  at the second hole,\n12 mm long')).toEqual(['Crack at the second hole, 12 mm', 'long']);
    expect(linesOf('W'.repeat(20))).toEqual(['W'.repeat(16), 'WWWW']);
  });
});

describe('the lens', () => {
  const frames = fc.record({ width: whole(200, 1400), height: whole(200, 1400) });

  it('shows the whole subject undistorted in any frame', () => {
    always(cases, frames, ({ crop }, frame) => {
      const lens = fitLens(frame, crop);
      const seen = boundsOf(cornersOf(crop).map((corner) => toScreen(lens, corner)));
      expect(Math.min(seen.x, seen.y)).toBeCloseTo(LENS_MARGIN);
      expect([2 * seen.x + seen.width, 2 * seen.y + seen.height]).toEqual([
        expect.closeTo(frame.width),
        expect.closeTo(frame.height),
      ]);
    });
  });

  it('maps back and forth, and keeps the subject in view after any pinches', () => {
    always(cases, frames, fc.array(fc.tuple(tenths(0.1, 5), shifts, shifts)), ({ crop, points }, frame, pinches) => {
      const lens = pinches.reduce((before, pinch) => zoomLens(before, ...pinch), fitLens(frame, crop));
      expect(lens.zoom >= 1 && lens.zoom <= MOST_ZOOM).toBe(true);
      expect(distance(toPicture(lens, toScreen(lens, points[0])), points[0])).toBeCloseTo(0);
      expect(distanceToRect(toPicture(lens, { x: frame.width / 2, y: frame.height / 2 }), crop)).toBe(0);
    });
  });

  it('keeps the spot between the fingers', () => {
    const lens = fitLens({ width: 840, height: 640 }, wholeOf({ width: 1600, height: 1200 }));
    const zoomed = zoomLens(lens, 3, { x: 220, y: 170 }, { x: 300, y: 200 });
    expect(toScreen(zoomed, { x: 400, y: 300 })).toEqual({ x: expect.closeTo(300), y: expect.closeTo(200) });
  });
});
