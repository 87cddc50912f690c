import type { Grade, Light, Rating, Scheme } from './ratings';

export const GRADE_A_FROM = 90;
export const GRADE_B_FROM = 80;
export const YELLOW_SHARE_LIMIT = 20;

export interface Rated {
  rating: Rating | null;
  notEvaluated: boolean;
}

export interface Tally {
  total: number;
  /** Rated, or marked as not evaluated. */
  answered: number;
  evaluated: number;
  points: number;
  lights: Record<Light, number>;
  /** Null under traffic lights, and where nothing is evaluated. */
  percent: number | null;
  /** The grade before any downgrade; null where nothing is evaluated. */
  band: Grade | null;
}

/** A fraction as a percentage, rounded half up to one decimal in whole numbers. */
function toPercent(numerator: bigint, denominator: bigint): number {
  return Number((numerator * 2000n + denominator) / (denominator * 2n)) / 10;
}

function bandOfPercent(percent: number): Grade {
  if (percent >= GRADE_A_FROM) return 'A';
  return percent >= GRADE_B_FROM ? 'B' : 'C';
}

function bandOfLights(lights: Record<Light, number>, evaluated: number): Grade {
  if (lights.red > 0) return 'Red';
  return lights.yellow * 100 > evaluated * YELLOW_SHARE_LIMIT ? 'Yellow' : 'Green';
}

export function tally(items: readonly Rated[], scheme: Scheme): Tally {
  const lights = { green: 0, yellow: 0, red: 0 };
  let answered = 0;
  let evaluated = 0;
  let points = 0;
  for (const { rating, notEvaluated } of items) {
    if (notEvaluated || rating !== null) answered += 1;
    if (notEvaluated || rating === null) continue;
    evaluated += 1;
    if (typeof rating === 'number') points += rating;
    else lights[rating] += 1;
  }
  const counts = { total: items.length, answered, evaluated, points, lights };
  if (evaluated === 0) return { ...counts, percent: null, band: null };
  if (scheme === 'traffic') return { ...counts, percent: null, band: bandOfLights(lights, evaluated) };
  const percent = toPercent(BigInt(points), BigInt(evaluated * 10));
  return { ...counts, percent, band: bandOfPercent(percent) };
}

/** The mean of the rated tallies' unrounded percentages, kept as an exact fraction until the end. */
export function meanPercent(tallies: readonly Tally[]): number | null {
  const rated = tallies.filter(({ percent }) => percent !== null);
  if (rated.length === 0) return null;
  let numerator = 0n;
  let denominator = 1n;
  for (const { points, evaluated } of rated) {
    const possible = BigInt(evaluated * 10);
    numerator = numerator * possible + BigInt(points) * denominator;
    denominator *= possible;
  }
  return toPercent(numerator, denominator * BigInt(rated.length));
}
