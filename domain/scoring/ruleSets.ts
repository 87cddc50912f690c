import type { Score } from './ratings';

export const RULE_SET_IDS = ['workbook', 'vda'] as const;
export type RuleSetId = (typeof RULE_SET_IDS)[number];

export const GRADE_A_FROM = 90;
export const GRADE_B_FROM = 80;
export const LOWERED_BELOW = 80;
export const GRADE_C_BELOW = 70;

export type Effect = 'oneLower' | 'atBestB' | 'gradeC';

/**
 * What a percentage is judged for. A `part` is an element below a heading, such as P6.1, and a `wholeElement` is that
 * heading or an element without one. An `elementInScope` is any element within one track or step.
 */
export type Area = 'elementInScope' | 'wholeElement' | 'part' | 'step';

export interface Share {
  count: number;
  of: number;
}

export interface RuleSet {
  /** Of a percentage, which is rounded before it is compared. */
  decimals: 0 | 1;
  /** Whether a question with several ratings counts once: with their mean, or with its worst light. */
  questionCountsOnce: boolean;
  gradesTracks: boolean;
  /** In both lists the first entry that applies counts, so the severest comes first. */
  areaLimits: { areas: Area[]; below: number; effect: Effect }[];
  scoreLimits: { keyOnly: boolean; score: Score; effect: Effect }[];
  /** The shares of yellow questions that are tolerated. */
  lights: { among: 'evaluated' | 'asked'; greenUpTo: Share; yellowUpTo: Share };
  /** The shares that may go without a rating before a result is incomplete: of each area, and of all lights. */
  unrated: { areas: Area[]; perArea: Share; lights: Share };
}

const ALL: Share = { count: 1, of: 1 };

export const RULE_SETS: Record<RuleSetId, RuleSet> = {
  workbook: {
    decimals: 1,
    questionCountsOnce: false,
    gradesTracks: true,
    areaLimits: [
      { areas: ['elementInScope'], below: GRADE_C_BELOW, effect: 'gradeC' },
      { areas: ['elementInScope'], below: LOWERED_BELOW, effect: 'oneLower' },
    ],
    scoreLimits: [{ keyOnly: true, score: 0, effect: 'gradeC' }],
    lights: { among: 'evaluated', greenUpTo: { count: 20, of: 100 }, yellowUpTo: ALL },
    unrated: { areas: [], perArea: ALL, lights: ALL },
  },
  vda: {
    decimals: 0,
    questionCountsOnce: true,
    gradesTracks: false,
    areaLimits: [
      { areas: ['wholeElement', 'step'], below: GRADE_C_BELOW, effect: 'gradeC' },
      { areas: ['wholeElement', 'part', 'step'], below: LOWERED_BELOW, effect: 'atBestB' },
    ],
    scoreLimits: [
      { keyOnly: true, score: 0, effect: 'gradeC' },
      { keyOnly: true, score: 4, effect: 'atBestB' },
      { keyOnly: false, score: 0, effect: 'atBestB' },
    ],
    lights: { among: 'asked', greenUpTo: { count: 6, of: 35 }, yellowUpTo: { count: 12, of: 35 } },
    unrated: { areas: ['wholeElement', 'part', 'step'], perArea: { count: 1, of: 3 }, lights: { count: 3, of: 35 } },
  },
};

/** The most that stays within a share of `total`. */
export const mostWithin = ({ count, of }: Share, total: number): number => Math.floor((total * count) / of);

export const otherRuleSet = (id: RuleSetId): RuleSetId => (id === 'workbook' ? 'vda' : 'workbook');
