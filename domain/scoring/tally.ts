import { groupBy } from '@/utils/collections';

import { LIGHTS, type Grade, type Light, type Rating, type Scheme } from './ratings';
import { GRADE_A_FROM, GRADE_B_FROM, mostWithin, RULE_SETS, type RuleSetId } from './ruleSets';

export interface ScoringRules {
  ruleSet: RuleSetId;
  scheme: Scheme;
  downgrade: boolean;
}

export interface Rated {
  rating: Rating | null;
  notEvaluated: boolean;
}

export interface ScoredItem extends Rated {
  notYetDue: boolean;
  /** The element's code, and that of the heading above it. */
  element: string;
  group: string | null;
  scope: string;
  /** The question's id, and its number. */
  questionId: string;
  question: string;
  isStar: boolean;
}

export interface Tally {
  ruleSet: RuleSetId;
  /** This and the next three count slots. */
  total: number;
  /** Rated, or marked as not evaluated. */
  answered: number;
  evaluated: number;
  points: number;
  /** As the rule set counts them: each slot, or each question once. `due` leaves out those not yet due. */
  questions: Record<'asked' | 'due' | 'evaluated', number>;
  lights: Record<Light, number>;
  /** Null under traffic lights, and where nothing is evaluated. */
  percent: number | null;
  /** The grade before any downgrade; null where nothing is evaluated. */
  band: Grade | null;
}

/** A fraction as a percentage, rounded half up in whole numbers. */
function toPercent(numerator: bigint, denominator: bigint, ruleSet: RuleSetId): number {
  const scale = 10 ** RULE_SETS[ruleSet].decimals;
  return Number((numerator * BigInt(200 * scale) + denominator) / (denominator * 2n)) / scale;
}

function bandOfPercent(percent: number): Grade {
  if (percent >= GRADE_A_FROM) return 'A';
  return percent >= GRADE_B_FROM ? 'B' : 'C';
}

/** The most yellow questions with which these figures are still Green, or still Yellow. */
export function yellowLimit(
  { ruleSet, questions }: Pick<Tally, 'ruleSet' | 'questions'>,
  limit: 'greenUpTo' | 'yellowUpTo',
): number {
  const { lights } = RULE_SETS[ruleSet];
  return mostWithin(lights[limit], questions[lights.among]);
}

function bandOfLights(counts: Pick<Tally, 'ruleSet' | 'questions' | 'lights'>): Grade {
  if (counts.lights.red > 0) return 'Red';
  return counts.lights.yellow > yellowLimit(counts, 'greenUpTo') ? 'Yellow' : 'Green';
}

/** The sum and number of one question's scores, and its worst light. */
function ratingsOf(items: readonly ScoredItem[]): { sum: number; count: number; light: Light | undefined } {
  let [sum, count, worst] = [0, 0, -1];
  for (const { rating, notEvaluated } of items) {
    if (notEvaluated || rating === null) continue;
    count += 1;
    if (typeof rating === 'number') sum += rating;
    else worst = Math.max(worst, LIGHTS.indexOf(rating));
  }
  return { sum, count, light: LIGHTS[worst] };
}

export function tally(items: readonly ScoredItem[], { ruleSet, scheme }: ScoringRules): Tally {
  const counted = RULE_SETS[ruleSet].questionCountsOnce
    ? [...groupBy(items, (item) => item.questionId).values()]
    : items.map((item) => [item]);
  const questions = { asked: counted.length, due: 0, evaluated: 0 };
  const lights = { green: 0, yellow: 0, red: 0 };
  let [evaluated, points, hundredths] = [0, 0, 0];
  for (const own of counted) {
    if (own.some((item) => !(item.notEvaluated && item.notYetDue))) questions.due += 1;
    const { sum, count, light } = ratingsOf(own);
    if (count === 0) continue;
    questions.evaluated += 1;
    evaluated += count;
    points += sum;
    hundredths += Math.round((sum * 100) / count);
    if (light) lights[light] += 1;
  }
  const answered = items.filter((item) => item.notEvaluated || item.rating !== null).length;
  const counts = { ruleSet, total: items.length, answered, evaluated, points, questions, lights };
  if (evaluated === 0) return { ...counts, percent: null, band: null };
  if (scheme === 'traffic') return { ...counts, percent: null, band: bandOfLights(counts) };
  const percent = toPercent(BigInt(hundredths), BigInt(questions.evaluated * 1000), ruleSet);
  return { ...counts, percent, band: bandOfPercent(percent) };
}

/** The mean of the rated steps' unrounded percentages, kept as an exact fraction until the end. */
export function meanPercent(steps: readonly Tally[], ruleSet: RuleSetId): number | null {
  const rated = steps.filter(({ percent }) => percent !== null);
  if (rated.length === 0) return null;
  let numerator = 0n;
  let denominator = 1n;
  for (const { points, evaluated } of rated) {
    const possible = BigInt(evaluated * 10);
    numerator = numerator * possible + BigInt(points) * denominator;
    denominator *= possible;
  }
  return toPercent(numerator, denominator * BigInt(rated.length), ruleSet);
}
