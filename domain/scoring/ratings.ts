export const SCORES = [10, 8, 6, 4, 0] as const;
export const LIGHTS = ['green', 'yellow', 'red'] as const;
export const GRADES = ['A', 'B', 'C', 'Green', 'Yellow', 'Red'] as const;

export type Score = (typeof SCORES)[number];
export type Light = (typeof LIGHTS)[number];
export type Rating = Score | Light;
export type Grade = (typeof GRADES)[number];
export type Scheme = 'score0to10' | 'traffic';

/** Each scheme's ratings, best first. */
export const RATINGS: Record<Scheme, readonly Rating[]> = { score0to10: SCORES, traffic: LIGHTS };

/** 0 for the best rating of its scheme, rising as it gets worse. */
export const severity = (rating: Rating): number =>
  typeof rating === 'number' ? SCORES.indexOf(rating) : LIGHTS.indexOf(rating);

/** 6 or less, yellow or red: the ratings that need a finding. */
export function isLow(rating: Rating | null): boolean {
  if (rating === null) return false;
  return typeof rating === 'number' ? rating <= 6 : rating !== 'green';
}

/** A score below 10, a yellow or a red. */
export const isDeviation = (rating: Rating | null): boolean => rating !== null && severity(rating) > 0;

/** For putting the worst first: by rating, and of equally low ones the key question. */
export const gravity = (rating: Rating | null, isStar: boolean): number =>
  rating === null ? -1 : severity(rating) * 2 + Number(isStar && isLow(rating));
