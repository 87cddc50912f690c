import fc from 'fast-check';

import { editsWith, mark } from '@/tests/support/marks';

import { areValidEdits, NO_EDITS } from './edits';

const BASE = { width: 400, height: 300 };
const arrow = mark('arrow', [0, 0, 400, 300]);

describe('stored edits', () => {
  it('pass with every kind of mark, a crop and a turn', () => {
    const marks = [
      ...['arrow', 'rectangle', 'ellipse', 'blackout'].map((kind) => mark(kind, [0, 0, 300, 400])),
      mark('freehand', [5, 5]),
      mark('label', [5, 5], { text: 'Maß <b>' }),
    ];
    expect(areValidEdits({ quarterTurns: 1, crop: { x: 0, y: 100, width: 300, height: 300 }, marks }, BASE)).toBe(true);
  });

  it.each([
    ['nothing', null],
    ['no crop entry', { quarterTurns: 0, marks: [] }],
    ['four turns', { ...NO_EDITS, quarterTurns: 4 }],
    ['half a turn', { ...NO_EDITS, quarterTurns: 0.5 }],
    ['a crop past the edge', { ...NO_EDITS, crop: { x: 1, y: 0, width: 400, height: 300 } }],
    ['an empty crop', { ...NO_EDITS, crop: { x: 0, y: 0, width: 0, height: 300 } }],
    ['a crop between pixels', { ...NO_EDITS, crop: { x: 0.5, y: 0, width: 9, height: 9 } }],
    ['a mark that is off the turned picture', { ...editsWith(arrow), quarterTurns: 1 }],
    ['a missing mark', editsWith(null)],
    ['an unknown kind', editsWith({ ...arrow, kind: 'constructor' })],
    ['an unknown colour', editsWith({ ...arrow, color: 'url(#x)' })],
    ['an arrow with one end', editsWith(mark('arrow', [1, 1]))],
    ['a coordinate as text', editsWith(mark('arrow', ['1', 1, 2, 2]))],
    ['no width', editsWith({ ...arrow, size: 0 })],
    ['a blank label', editsWith(mark('label', [1, 1], { text: ' ' }))],
    ['a label past the limit', editsWith(mark('label', [1, 1], { text: 'x'.repeat(201) }))],
    ['a stroke past the limit', editsWith(mark('freehand', Array(4002).fill(1)))],
    ['marks past the limit', editsWith(...Array(1001).fill(arrow))],
  ])('fail with %s', (_, edits) => expect(areValidEdits(edits, BASE)).toBe(false));

  it('are judged without an error, whatever a part holds', () => {
    const withJunk = (junk) => [
      junk,
      { ...NO_EDITS, crop: [junk] },
      editsWith(junk),
      editsWith({ ...arrow, points: [junk, junk] }),
    ];
    const holds = fc.property(fc.jsonValue(), (junk) => withJunk(junk).every((edits) => !areValidEdits(edits, BASE)));
    fc.assert(holds, { seed: 4, numRuns: 500 });
  });
});
