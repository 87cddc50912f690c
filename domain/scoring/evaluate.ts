import { groupBy } from '@/utils/collections';

import type { Grade, Scheme } from './ratings';
import { meanPercent, tally, type Rated, type Tally } from './tally';

export const ONE_GRADE_BELOW = 80;
export const GRADE_C_BELOW = 70;

export interface ScoringRules {
  scheme: Scheme;
  downgrade: boolean;
}

export interface ScoredItem extends Rated {
  /** The element's code, and that of the heading above it. */
  element: string;
  group: string | null;
  scope: string;
  /** The question's number. */
  question: string;
  isStar: boolean;
}

export type DowngradeReason =
  | { kind: 'weakElement'; element: string; scope: string; percent: number; below: number }
  | { kind: 'keyQuestionAtZero'; element: string; scope: string; question: string };

export interface Verdict extends Tally {
  grade: Grade | null;
  /** Why `grade` is lower than `band`; empty where it is not. */
  reasons: DowngradeReason[];
}

export interface ElementResult extends Tally {
  byScope: Map<string, Tally>;
}

export interface AuditResult {
  overall: Verdict;
  /** By element code, in the order of the slots. */
  elements: Map<string, ElementResult>;
  /** By heading code. These figures are only shown. */
  groups: Map<string, Tally>;
  /** By track or step. */
  scopes: Map<string, Verdict>;
  /** The mean of the rated scopes: a product group's figure. */
  scopeMean: number | null;
}

function mapGroups<Value>(
  items: readonly ScoredItem[],
  keyOf: (item: ScoredItem) => string | null,
  summarise: (group: ScoredItem[], key: string) => Value,
): Map<string, Value> {
  const result = new Map<string, Value>();
  for (const [key, group] of groupBy(items, keyOf)) if (key !== null) result.set(key, summarise(group, key));
  return result;
}

/** An element is judged within each track or step, so that a failing one cannot hide behind the others. */
function findTriggers(items: readonly ScoredItem[], elements: Map<string, ElementResult>): DowngradeReason[] {
  const triggers: DowngradeReason[] = [];
  for (const { element, scope, question, isStar, rating, notEvaluated } of items) {
    if (isStar && rating === 0 && !notEvaluated) triggers.push({ kind: 'keyQuestionAtZero', element, scope, question });
  }
  for (const [element, { byScope }] of elements) {
    for (const [scope, { percent }] of byScope) {
      if (percent === null || percent >= ONE_GRADE_BELOW) continue;
      const below = percent < GRADE_C_BELOW ? GRADE_C_BELOW : ONE_GRADE_BELOW;
      triggers.push({ kind: 'weakElement', element, scope, percent, below });
    }
  }
  return triggers;
}

const forcesC = (reason: DowngradeReason): boolean =>
  reason.kind === 'keyQuestionAtZero' || reason.below === GRADE_C_BELOW;

function applyTriggers(figures: Tally, triggers: DowngradeReason[]): Verdict {
  const { band } = figures;
  if (triggers.length === 0 || (band !== 'A' && band !== 'B')) return { ...figures, grade: band, reasons: [] };
  const severe = triggers.filter(forcesC);
  return {
    ...figures,
    grade: band === 'A' && severe.length === 0 ? 'B' : 'C',
    reasons: [...severe, ...triggers.filter((reason) => !forcesC(reason))],
  };
}

export function evaluate(items: readonly ScoredItem[], { scheme, downgrade }: ScoringRules): AuditResult {
  const count = (some: readonly ScoredItem[]): Tally => tally(some, scheme);
  const elements = mapGroups(
    items,
    (item) => item.element,
    (some) => ({ ...count(some), byScope: mapGroups(some, (item) => item.scope, count) }),
  );
  const triggers = downgrade ? findTriggers(items, elements) : [];
  const triggersByScope = groupBy(triggers, (reason) => reason.scope);
  const scopes = mapGroups(
    items,
    (item) => item.scope || null,
    (some, scope) => applyTriggers(count(some), triggersByScope.get(scope) ?? []),
  );
  return {
    overall: applyTriggers(count(items), triggers),
    elements,
    groups: mapGroups(items, (item) => item.group, count),
    scopes,
    scopeMean: meanPercent([...scopes.values()]),
  };
}
