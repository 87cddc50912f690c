import fc from 'fast-check';

import cases from '@/tests/fixtures/scoringCases.json';
import vdaCases from '@/tests/fixtures/scoringCasesVda.json';

import { evaluate } from './evaluate';
import { LIGHTS, SCORES } from './ratings';

const POINTS = { ruleSet: 'workbook', scheme: 'score0to10', downgrade: true };
const TRAFFIC = { ruleSet: 'workbook', scheme: 'traffic', downgrade: true };
const VDA_POINTS = { ...POINTS, ruleSet: 'vda' };
const VDA_TRAFFIC = { ...TRAFFIC, ruleSet: 'vda' };
const SEEDED = { seed: 63, numRuns: 300 };

const item = (rating, { element = 'E1', scope = '', key = false, question = '1' } = {}) => ({
  element,
  group: element.includes('.') ? element.split('.')[0] : null,
  scope,
  questionId: `${element} ${question}`,
  question,
  isStar: key,
  rating,
  notEvaluated: rating === null,
  notYetDue: false,
});
const itemsOf = (rows) =>
  rows.flatMap((row) =>
    row.scores.map((score, index) => item(score, { question: `${row.key ? 'k' : ''}${index}`, ...row })),
  );
const mapValues = (map, pick) => Object.fromEntries([...map].map(([key, value]) => [key, pick(value)]));

describe('worked cases', () => {
  test.each(cases.score0to10)('$name', ({ answers, downgrade = true, expected }) => {
    const { overall, elements, scopes, scopeMean } = evaluate(itemsOf(answers), { ...POINTS, downgrade });
    expect({
      percent: overall.percent,
      grade: overall.grade,
      elements: mapValues(elements, ({ percent }) => percent),
      scopes: mapValues(scopes, ({ percent, grade }) => ({ percent, grade })),
      groupPercent: scopeMean,
    }).toMatchObject(expected);
  });

  test.each(cases.traffic)('traffic lights: $name', ({ answers, expected }) => {
    const { overall } = evaluate(
      answers.map((light) => item(light)),
      TRAFFIC,
    );
    expect([overall.grade, overall.percent]).toEqual([expected, null]);
  });
});

describe('the VDA 6.3 rules', () => {
  const judged = (rows, rules = VDA_POINTS) => evaluate(itemsOf(rows), rules);
  const lightsOf = ({ green = 0, yellow = 0, red = 0, skipped = 0 }) => {
    const scores = [
      ['green', green],
      ['yellow', yellow],
      ['red', red],
      [null, skipped],
    ];
    return judged([{ scores: scores.flatMap(([light, count]) => Array(count).fill(light)) }], VDA_TRAFFIC).overall;
  };

  test.each(vdaCases.score0to10)('$name', ({ answers, expected }) => {
    const { overall, elements, groups, scopes } = judged(answers);
    expect({
      percent: overall.percent,
      grade: overall.grade,
      elements: mapValues([...groups, ...elements], ({ percent }) => percent),
      steps: mapValues(scopes, ({ percent }) => percent),
    }).toMatchObject(expected);
  });

  test.each(vdaCases.traffic)('$yellow yellow and $red red are $expected', ({ expected, ...lights }) => {
    expect(lightsOf(lights).grade).toBe(expected);
  });

  test('another number of lights has the same shares, and questions not evaluated do not shrink them', () => {
    const grades = [12, 13, 24, 25].map((yellow) => lightsOf({ green: 70 - yellow, yellow }).grade);
    expect(grades).toEqual(['Green', 'Yellow', 'Yellow', 'Red']);
    expect(lightsOf({ green: 26, yellow: 6, skipped: 3 })).toMatchObject({ grade: 'Green', incomplete: false });
    expect(lightsOf({ green: 31, skipped: 4 })).toMatchObject({ grade: 'Green', incomplete: true });
  });

  test('a question counts once, with its worst light', () => {
    const rows = [
      { scope: 'a', scores: ['green', 'yellow'] },
      { scope: 'b', scores: ['green', 'green'] },
    ];
    expect(judged(rows, VDA_TRAFFIC).overall.lights).toEqual({ green: 1, yellow: 1, red: 0 });
  });

  test('a mean is rounded to two decimals before it is added', () => {
    // 9.33 three times and 7 are 34.99 of 40 points. Unrounded they would be 87.5 %, and give 88.
    const steps = [
      [10, 10, 10, 8],
      [10, 10, 10, 6],
      [8, 8, 8, null],
    ];
    expect(judged(steps.map((scores, step) => ({ scope: `s${step}`, scores }))).overall.percent).toBe(87);
  });

  test('one step’s own score lowers the audit and that step; a track has no grade', () => {
    const { overall, scopes, scopeMean } = judged([
      { element: 'P3', scope: 'product', scores: [10, 8] },
      ...['a', 'b'].map((scope) => ({ element: 'P6.1', scope, scores: Array(9).fill(10) })),
      { element: 'P6.1', scope: 'a', key: true, scores: [4] },
      { element: 'P6.1', scope: 'b', key: true, scores: [10] },
    ]);
    expect(overall).toMatchObject({ band: 'A', grade: 'B', reasons: [{ kind: 'lowScore', scope: 'a', score: 4 }] });
    expect(mapValues(scopes, ({ percent, grade }) => [percent, grade])).toEqual({
      product: [90, null],
      a: [94, 'B'],
      b: [100, 'A'],
    });
    expect(scopeMean).toBe(97);
  });

  test('under two thirds evaluated is incomplete and says where, leaving out what is not yet due', () => {
    const rows = [
      { element: 'P5', scores: [10, 10, null] },
      { element: 'P6.1', scope: 'a', scores: [10, 10, 10] },
      { element: 'P6.1', scope: 'b', scores: [10, null, null] },
      { element: 'P6.2', scope: 'a', scores: [10, null] },
    ];
    expect(judged(rows).overall).toMatchObject({
      grade: 'A',
      incomplete: true,
      incompleteIn: [
        { element: '', scope: 'b' },
        { element: 'P6.2', scope: '' },
      ],
    });
    expect(judged(rows, POINTS).overall.incomplete).toBe(false);
    const notDue = itemsOf(rows).map((one) => ({ ...one, notYetDue: one.notEvaluated }));
    expect(evaluate(notDue, VDA_POINTS).overall.incomplete).toBe(false);
  });

  test('a catalogue can switch downgrades off', () => {
    const rows = [{ scores: Array(19).fill(10) }, { key: true, scores: [0] }];
    expect(judged(rows, { ...VDA_POINTS, downgrade: false }).overall.grade).toBe('A');
  });
});

test('a lowered grade names its reasons, those that force a C first', () => {
  const rows = [
    { element: 'E1', scope: 'product', scores: [8, 8, 8, 6] },
    { element: 'E2', scores: Array(30).fill(10) },
    { element: 'E2', key: true, question: '2.7', scores: [0] },
  ];
  expect(evaluate(itemsOf(rows), POINTS).overall).toMatchObject({
    band: 'A',
    grade: 'C',
    reasons: [
      { kind: 'lowScore', score: 0, question: '2.7' },
      { kind: 'weakArea', element: 'E1', scope: 'product', percent: 75, below: 80 },
    ],
  });
});

test('a C by percentage has no reasons', () => {
  expect(evaluate(itemsOf([{ scores: [4, 6] }]), POINTS).overall).toMatchObject({ band: 'C', grade: 'C', reasons: [] });
});

test('the mean of steps is taken before rounding', () => {
  // 83.33… and 91.66… and 100 and 60 average exactly 83.75, which rounds up.
  const steps = [[10, 8, 8, 8, 8, 8], [10, 10, 10, 10, 10, 10, 10, 8, 8, 8, 8, 8], [10], [6]];
  const rows = steps.map((scores, index) => ({ scope: `step ${index}`, scores }));
  expect(evaluate(itemsOf(rows), POINTS).scopeMean).toBe(83.8);
});

test('a heading pools its elements and lowers nothing by itself', () => {
  const items = itemsOf([
    { element: 'P6.1', scores: [10, 10] },
    { element: 'P6.2', scores: [8] },
  ]);
  const { groups, overall } = evaluate(items, POINTS);
  expect([groups.get('P6').percent, overall.grade]).toEqual([93.3, 'A']);
});

describe.each([
  ['points', POINTS, SCORES, ['C', 'B', 'A']],
  ['traffic lights', TRAFFIC, LIGHTS, ['Red', 'Yellow', 'Green']],
  ['VDA points', VDA_POINTS, SCORES, ['C', 'B', 'A']],
  ['VDA traffic lights', VDA_TRAFFIC, LIGHTS, ['Red', 'Yellow', 'Green']],
])('properties under %s', (_name, rules, ratings, gradesRising) => {
  const anyItem = fc
    .tuple(
      fc.oneof({ weight: 6, arbitrary: fc.constant(ratings[0]) }, fc.constantFrom(...ratings, null)),
      fc.record({
        element: fc.constantFrom('E1', 'E2.1', 'E2.2'),
        question: fc.constantFrom('1', '2', '3', '4'),
        scope: fc.constantFrom('', 'product', 'a', 'b'),
        key: fc.boolean(),
      }),
    )
    .map(([rating, place]) => item(rating, place));
  const anyAudit = fc.array(anyItem, { minLength: 1, maxLength: 60, size: 'max' });
  const figures = (items) => {
    const { overall, scopes, scopeMean, elements } = evaluate(items, rules);
    const of = ({ percent, grade, band }) => ({ percent, grade, band });
    return { overall: of(overall), scopes: mapValues(scopes, of), elements: mapValues(elements, of), scopeMean };
  };

  test('order does not matter', () => {
    const shuffled = anyAudit.chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );
    fc.assert(
      fc.property(shuffled, ([items, other]) => void expect(figures(other)).toEqual(figures(items))),
      SEEDED,
    );
  });

  test('raising a rating never lowers a grade', () => {
    const rank = (items) => gradesRising.indexOf(evaluate(items, rules).overall.grade);
    fc.assert(
      fc.property(anyAudit, (items) => {
        for (const [index, one] of items.entries()) {
          const better = ratings[ratings.indexOf(one.rating) - 1];
          if (better !== undefined)
            expect(rank(items.with(index, { ...one, rating: better }))).toBeGreaterThanOrEqual(rank(items));
        }
      }),
      SEEDED,
    );
  });

  test('questions that are not evaluated change no figure', () => {
    fc.assert(
      fc.property(anyAudit, (items) => {
        const padded = [...items, ...items.map((one) => ({ ...one, rating: null, notEvaluated: true }))];
        expect(figures(padded)).toEqual(figures(items));
      }),
      SEEDED,
    );
  });

  test('a grade has reasons exactly when it was lowered', () => {
    fc.assert(
      fc.property(anyAudit, (items) => {
        const { grade, band, reasons } = evaluate(items, rules).overall;
        expect(reasons.length > 0).toBe(grade !== band);
      }),
      SEEDED,
    );
  });
});

test('tracks keep their order where a selection asks the second first', () => {
  const items = ['process', 'welding', 'bending', 'product'].map((scope) => item(8, { scope }));
  expect([...evaluate(items, POINTS).scopes.keys()]).toEqual(['product', 'process', 'welding', 'bending']);
});
