import fc from 'fast-check';

import cases from '@/tests/fixtures/scoringCases.json';

import { evaluate } from './evaluate';
import { LIGHTS, SCORES } from './ratings';

const POINTS = { scheme: 'score0to10', downgrade: true };
const TRAFFIC = { scheme: 'traffic', downgrade: true };
const SEEDED = { seed: 63, numRuns: 300 };

const item = (rating, { element = 'E1', scope = '', key = false, question = '1' } = {}) => ({
  element,
  group: null,
  scope,
  question,
  isStar: key,
  rating,
  notEvaluated: rating === null,
});
const itemsOf = (rows) => rows.flatMap((row) => row.scores.map((score) => item(score, row)));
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
      { kind: 'keyQuestionAtZero', question: '2.7' },
      { kind: 'weakElement', element: 'E1', scope: 'product', percent: 75, below: 80 },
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
  ]).map((one) => ({ ...one, group: 'P6' }));
  const { groups, overall } = evaluate(items, POINTS);
  expect([groups.get('P6').percent, overall.grade]).toEqual([93.3, 'A']);
});

describe.each([
  ['points', POINTS, SCORES, ['C', 'B', 'A']],
  ['traffic lights', TRAFFIC, LIGHTS, ['Red', 'Yellow', 'Green']],
])('properties under %s', (_name, rules, ratings, gradesRising) => {
  const anyItem = fc
    .tuple(
      fc.oneof({ weight: 6, arbitrary: fc.constant(ratings[0]) }, fc.constantFrom(...ratings, null)),
      fc.record({
        element: fc.constantFrom('E1', 'E2', 'E3'),
        scope: fc.constantFrom('', 'a', 'b'),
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
