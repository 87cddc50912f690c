import { bundledCatalogues } from '@/services/catalogues/bundled';

import { NOT_EVALUATED, rate } from './answer';
import { blocker, neighbour } from './run';
import { buildWorkbook, listGaps, withChanges } from './workbook';

const [catalogue] = bundledCatalogues({ process: 'process', potential: 'potential' });

function at(lastSlot, answers = {}, inked = [], scope = {}) {
  const audit = {
    kind: 'development',
    ruleSet: 'workbook',
    tracks: ['product', 'process'],
    steps: [],
    history: [],
    lastSlot,
    ...scope,
  };
  const blank = buildWorkbook({ audit, catalogue, answers: new Map(), earlier: new Map(), inked: new Set(inked) });
  return withChanges(blank, new Map(Object.entries(answers)));
}
const next = (workbook, filter, sideBySide = false, direction = 1) =>
  neighbour(workbook, { filter, sideBySide }, direction)?.key;

test('Next goes track by track on tabs, and question by question side by side', () => {
  expect([next(at('3.1@product'), 'all'), next(at('3.1@product'), 'all', true)]).toEqual([
    '3.1@process',
    '3.2@product',
  ]);
});

test('a filtered run skips what does not match, and ends', () => {
  const workbook = at('2.2@', {
    '2.1@': rate(4),
    '2.3@': rate(8),
    '2.4@': NOT_EVALUATED,
    '2.6@': { ...rate(6), finding: 'Late' },
  });
  expect(next(workbook, 'unanswered')).toBe('2.5@');
  expect(next(workbook, 'low')).toBe('2.6@');
  expect(next(workbook, 'low', false, -1)).toBe('2.1@');
  expect(next(workbook, 'withFindings', false, -1)).toBeUndefined();
});

test.each([
  ['no finding', { ...rate(6) }, [], '2.1@'],
  ['blank space', { ...rate(0), finding: ' \n' }, [], '2.1@'],
  ['text', { ...rate(4), finding: 'Late' }, [], undefined],
  ['ink', rate(4), ['2.1@'], undefined],
  ['an 8', rate(8), [], undefined],
])('the finding rule with %s', (_name, answer, inked, blocked) => {
  const workbook = at('2.1@', { '2.1@': answer }, inked);
  expect(blocker(workbook, workbook.slots[1])?.key).toBe(blocked);
  expect(listGaps(workbook).find(({ lacks }) => lacks === 'finding')?.slot.key).toBe(blocked);
});

test('the other track’s missing finding blocks leaving the question, but not turning to it', () => {
  const workbook = at('3.1@process', { '3.1@product': rate(4) });
  expect(blocker(workbook, workbook.slotByKey.get('3.2@product')).key).toBe('3.1@product');
  expect(blocker(workbook, workbook.slotByKey.get('3.1@product'))).toBeUndefined();
});

describe('with steps', () => {
  const scope = { kind: 'process', tracks: [], steps: ['a', 'b'].map((id) => ({ id, name: id })) };

  test.each([
    ['byStep', ['6.1.1@a', '6.1.2@a', '6.1.2@b', '6.1.1@b', '7.1@']],
    ['byQuestion', ['6.1.1@a', '6.1.1@b', '6.1.2@a', '6.6.4@b', '7.1@']],
  ])('Next goes %s', (order, expected) => {
    const from = ['5.7@', '6.1.1@a', '6.1.1@b', '6.6.4@a', '6.6.4@b'];
    expect(from.map((key) => neighbour(at(key, {}, [], scope), { filter: 'all', order }, 1).key)).toEqual(expected);
  });

  test('a finding that is missing in another step blocks leaving the question', () => {
    const workbook = at('6.1.1@a', { '6.1.1@b': rate(4) }, [], scope);
    expect(blocker(workbook, workbook.slotByKey.get('6.1.2@a')).key).toBe('6.1.1@b');
  });
});
