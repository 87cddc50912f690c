import { isStep, isTrack } from '@/domain/audits/slots';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { groupBy } from '@/utils/collections';

import { RULE_SETS } from './ruleSets';
import { meanPercent, tally, type ScoredItem, type ScoringRules, type Tally } from './tally';
import { judge, ungraded, type Verdict } from './verdict';

export interface ElementResult extends Tally {
  byScope: Map<string, Tally>;
}

export interface AuditResult {
  overall: Verdict;
  /** By element code, in the order of the slots. */
  elements: Map<string, ElementResult>;
  /** By heading code. */
  groups: Map<string, Tally>;
  /** By track, then by step. */
  scopes: Map<string, Verdict>;
  /** The mean of the rated steps: a product group's figure. */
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

/** A selection of questions can meet the second track first. */
const rankOf = (scope: string): number => (isTrack(scope) ? TRACKS.indexOf(scope) : TRACKS.length);

export function evaluate(items: readonly ScoredItem[], rules: ScoringRules): AuditResult {
  const count = (some: readonly ScoredItem[]): Tally => tally(some, rules);
  // A light is a track's only figure, so it is never withheld.
  const gradesTracks = RULE_SETS[rules.ruleSet].gradesTracks || rules.scheme === 'traffic';
  const scopes = mapGroups(
    items,
    (item) => item.scope || null,
    (some, scope) => (isTrack(scope) && !gradesTracks ? ungraded(count(some)) : judge(some, rules)),
  );
  const steps = [...scopes].flatMap(([scope, verdict]) => (isStep(scope) ? [verdict] : []));
  return {
    overall: judge(items, rules),
    elements: mapGroups(
      items,
      (item) => item.element,
      (some) => ({ ...count(some), byScope: mapGroups(some, (item) => item.scope, count) }),
    ),
    groups: mapGroups(items, (item) => item.group, count),
    scopes: new Map([...scopes].sort(([one], [other]) => rankOf(one) - rankOf(other))),
    scopeMean: meanPercent(steps, rules.ruleSet),
  };
}
