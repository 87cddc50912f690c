import fc from 'fast-check';

import { areValidEdits, MARK_COLORS, NO_EDITS } from '@/domain/photos/edits';
import { editsWith, mark } from '@/tests/support/marks';

import { CROP_RATIOS } from './crop';
import { cancelDrag, dragTo, press, release } from './dragging';
import { flattenedScene } from './flatten';
import { guidesOf } from './guides';
import { toScreen } from './lens';
import {
  chooseColor,
  chooseRatio,
  chooseTool,
  chooseWeight,
  deleteSelected,
  finishTyping,
  hasChanges,
  openSession,
  redo,
  resetCrop,
  revert,
  rotate,
  setFrame,
  undo,
  zoom,
} from './session';
import { WEIGHTS } from './style';

const BASE = { width: 2000, height: 1000 };

const open = (edits = NO_EDITS, tool = 'arrow') =>
  chooseTool(setFrame(openSession(BASE, edits), { width: 1040, height: 540 }), tool);

/** Drags through spots of the picture. One spot is a tap. */
function drag(session, ...coordinates) {
  const [first, ...rest] = mark('freehand', coordinates).points.map((spot) => toScreen(session.lens, spot));
  return release(rest.reduce(dragTo, press(session, first)));
}

const spots = (session, index = 0) => session.edits.marks[index].points.flatMap(({ x, y }) => [x, y]);
const box = mark('rectangle', [400, 400, 800, 600]);

describe('drawing', () => {
  it('puts a mark on the same pixels at any screen size and zoom', () => {
    const views = [open(), setFrame(open(), { width: 360, height: 400 }), zoom(open(), 4)];
    for (const view of views) {
      expect(drag(view, 900, 450, 1100, 550).edits.marks).toEqual([mark('arrow', [900, 450, 1100, 550], { size: 14 })]);
    }
  });

  it('stops at the edge of the picture', () => {
    expect(spots(drag(open(NO_EDITS, 'blackout'), -30, -30, 2500, 200))).toEqual([0, 0, 2000, 200]);
  });

  it('leaves nothing after a tap, a sliver or a cancelled drag, but a freehand dot counts', () => {
    expect(drag(open(), 500, 500, 504, 500).edits).toBe(NO_EDITS);
    expect(drag(open(NO_EDITS, 'rectangle'), 100, 500, 900, 501).edits).toBe(NO_EDITS);
    expect(release(cancelDrag(dragTo(press(open(), { x: 50, y: 50 }), { x: 90, y: 90 }))).edits).toBe(NO_EDITS);
    expect(spots(drag(open(NO_EDITS, 'freehand'), 500, 500))).toEqual([500, 500]);
  });

  it('blacks out a bar along a straight swipe, within the picture', () => {
    const swipe = (...ends) => spots(drag(open(NO_EDITS, 'blackout'), ...ends));
    expect(swipe(100, 500, 900, 500)).toEqual([100, 480, 900, 520]);
    expect(swipe(504, 900, 500, 100)).toEqual([482, 100, 522, 900]);
    expect(swipe(100, 4, 900, 4)).toEqual([100, 0, 900, 24]);
  });

  it('follows an endless stroke to its end within the limit', () => {
    const zigzag = Array.from({ length: 4500 }, (_, step) => [(step % 2) * 100, step / 5]).flat();
    const { points } = drag(open(NO_EDITS, 'freehand'), ...zigzag).edits.marks[0];
    expect(points.length).toBeLessThanOrEqual(2000);
    expect(points.at(-1)).toEqual({ x: 100, y: 899.8 });
  });

  it('refuses a mark past the limit', () => {
    const full = open(editsWith(...Array(1000).fill(box)));
    expect(() => drag(full, 10, 10, 200, 200)).toThrow('editor.errors.tooManyMarks');
  });

  it('draws over a mark that is not selected, and keeps that one’s colour', () => {
    const session = drag(chooseColor(drag(open(), 100, 100, 500, 500), 'blue'), 100, 100, 900, 100);
    expect(session.edits.marks.map(({ color }) => color)).toEqual(['red', 'blue']);
  });
});

describe('a mark that was tapped', () => {
  const selected = () => drag(open(editsWith(box)), 600, 400);

  it('is moved, resized, restyled and deleted without changing tool', () => {
    expect(spots(drag(selected(), 600, 500, 700, 550))).toEqual([500, 450, 900, 650]);
    expect(spots(drag(selected(), 810, 610, 1010, 710))).toEqual([400, 400, 1000, 700]);
    expect(chooseWeight(chooseColor(selected(), 'green'), 'thick').edits.marks).toEqual([
      { ...box, color: 'green', size: 24 },
    ]);
    expect(deleteSelected(selected()).edits.marks).toEqual([]);
  });

  it('is let go by a tap or a new mark elsewhere', () => {
    expect(drag(selected(), 1500, 900).selected).toBeNull();
    expect(drag(selected(), 1500, 900, 1700, 700)).toMatchObject({ selected: null, edits: { marks: [box, {}] } });
  });

  it('can still be moved when it is smaller than its handles', () => {
    const small = drag(open(editsWith(mark('ellipse', [500, 500, 530, 530]))), 515, 515);
    expect(spots(drag(small, 515, 515, 615, 515))).toEqual([600, 500, 630, 530]);
  });
});

describe('a label', () => {
  const labelled = () => finishTyping(drag(open(editsWith(box), 'label'), 600, 500), '  Crack\n 12 mm ');

  it('goes where the tap was, also inside a shape', () => {
    expect(labelled().edits.marks[1]).toEqual(mark('label', [600, 500], { text: 'Crack 12 mm', size: 64 }));
  });

  it('is retyped after a tap, and removed when emptied', () => {
    const asking = drag(labelled(), 600, 500);
    expect(finishTyping(asking, 'Burr').edits.marks.map(({ text }) => text)).toEqual([undefined, 'Burr']);
    expect(finishTyping(asking, ' ').edits.marks).toEqual([box]);
    expect(() => finishTyping(asking, 'x'.repeat(201))).toThrow('editor.errors.labelTooLong');
  });
});

describe('a marker', () => {
  const numbers = ({ edits }) => edits.marks.map(({ text }) => text);
  const three = () => [300, 600, 900].reduce((session, x) => drag(session, x, 500), open(NO_EDITS, 'marker'));

  it('is set by a tap, and keeps its number when another is deleted', () => {
    expect(numbers(three())).toEqual(['1', '2', '3']);
    const without = deleteSelected(drag(three(), 600, 500));
    expect(numbers(without)).toEqual(['1', '3']);
    expect(numbers(drag(without, 1200, 500))).toEqual(['1', '3', '2']);
  });

  it('is stored only with a number', () => {
    const isValid = (text) => areValidEdits(editsWith(mark('marker', [5, 5], { text })), BASE);
    expect(['1', '1000', '0', 'A', '', 1, undefined].filter(isValid)).toEqual(['1', '1000']);
  });

  it('cannot be dragged out of the crop, nor picked once it is cropped away', () => {
    const cropped = open({ ...three().edits, crop: { x: 310, y: 0, width: 1000, height: 1000 } }, 'select');
    expect(spots(drag(cropped, 640, 500, 0, 500), 1)).toEqual([310, 500]);
    expect(drag(cropped, 320, 500).selected).toBeNull();
  });
});

describe('cropping', () => {
  const cropped = () => drag(open(editsWith(box), 'crop'), 300, 200, 1100, 800);

  it('pulls a frame open, moves it, and leaves the marks alone', () => {
    expect(cropped().edits).toEqual({ ...editsWith(box), crop: { x: 300, y: 200, width: 800, height: 600 } });
    expect(drag(cropped(), 700, 500, 750, 400).edits.crop).toEqual({ x: 350, y: 100, width: 800, height: 600 });
    expect(resetCrop(cropped()).edits).toEqual(editsWith(box));
  });

  it('turns the ratio with the picture', () => {
    expect(rotate(chooseRatio(cropped(), '4:3'))).toMatchObject({ ratio: '3:4', edits: { crop: { width: 600 } } });
  });
});

describe('any sitting', () => {
  const point = fc.record({ x: fc.integer({ min: -50, max: 1100 }), y: fc.integer({ min: -50, max: 600 }) });
  const choice = (step, values) => fc.constantFrom(...values).map((value) => (session) => step(session, value));
  const stroke = fc.array(point, { minLength: 1, maxLength: 4 }).map(([first, ...rest]) => (session) => {
    return finishTyping(release(rest.reduce(dragTo, press(session, first))), 'Crack at the second hole');
  });
  const steps = fc.oneof(
    { arbitrary: stroke, weight: 8 },
    {
      arbitrary: choice(chooseTool, [
        'arrow',
        'rectangle',
        'ellipse',
        'freehand',
        'label',
        'marker',
        'blackout',
        'select',
        'crop',
      ]),
      weight: 3,
    },
    choice(chooseColor, MARK_COLORS),
    choice(chooseWeight, WEIGHTS),
    choice(chooseRatio, ['free', ...Object.keys(CROP_RATIOS)]),
    choice(zoom, [0.5, 2]),
    { arbitrary: fc.constantFrom(rotate, undo, redo, deleteSelected, resetCrop, revert), weight: 2 },
  );
  const bases = fc.constantFrom(
    BASE,
    { width: 1535, height: 2047 },
    { width: 2048, height: 3 },
    { width: 1, height: 1 },
  );

  it('gives edits that can be stored and drawn, and can be undone and redone in full', () => {
    const holds = fc.property(bases, fc.array(steps, { minLength: 10, maxLength: 60 }), (base, script) => {
      let session = setFrame(openSession(base, NO_EDITS), { width: 1040, height: 540 });
      for (const step of script) {
        session = step(session);
        expect(areValidEdits(JSON.parse(JSON.stringify(session.edits)), base)).toBe(true);
        const drawn = JSON.stringify([flattenedScene(session.edits, base), guidesOf(session)]);
        expect(drawn).not.toMatch(/NaN|Infinity|null/);
      }
      const undone = session.past.reduce(undo, session);
      expect([undone.edits, hasChanges(undone)]).toEqual([NO_EDITS, false]);
      expect(session.past.reduce(redo, undone).edits).toEqual(session.edits);
    });
    fc.assert(holds, { seed: 4, numRuns: 300 });
  });

  it('has no changes once they cancel out', () => {
    const turned = rotate(open(editsWith(box)));
    expect([hasChanges(turned), hasChanges(rotate(rotate(rotate(turned))))]).toEqual([true, false]);
  });
});
