import type { Difference, Values } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';

import { settleCompletion, type Completion } from './completion';
import {
  decide,
  decideAs,
  holderOf,
  mergedRows,
  otherThan,
  type Choices,
  type Conflict,
  type Decision,
  type Pair,
  type Winner,
} from './merge';
import type { MergePlan } from './planMerge';
import { settleNumbers, type Numbering } from './pointNumbers';
import { isOfRow } from './rowRules';
import { slotKeysIn } from './scopeRules';

/** All that a merge does. */
export interface MergeOutcome extends Numbering, Omit<Completion, 'decision'> {
  decisions: Decision[];
  /** Signatures that the package removed or has in place of the device's. A signed report stays as it is. */
  refused: Difference[];
}

export const chosen = ({ id, preset }: Conflict, choices: Choices): Winner | null => choices[id] ?? preset;

/** What changes on the device. */
export const takenIn = ({ decisions }: MergeOutcome): Decision[] => decisions.filter(({ winner }) => winner !== 'ours');

function decideConflict(conflict: Conflict, choices: Choices): Decision[] {
  const winner = chosen(conflict, choices) ?? 'ours';
  const { differences, both } = conflict;
  if (winner !== 'both') return differences.map((difference) => decide(difference, winner));
  if (!both) throw new RangeError(conflict.id);
  return differences.map((difference) => decideAs(difference, both));
}

function decideDependants({ pair, dependants }: MergePlan, decisions: Decision[]): Decision[] {
  const slots = slotKeysIn(pair, mergedRows(pair, decisions, 'audits')[0] as Values);
  const gone = new Set(decisions.filter(({ values }) => !values).map(({ difference }) => difference));
  const dependantOf = new Map(dependants.map((dependant) => [dependant.difference, dependant]));
  function stays(row: Difference): boolean {
    const { parents = [], slot = null } = dependantOf.get(row) ?? {};
    return !gone.has(row) && (slot === null || slots.has(slot)) && parents.every(stays);
  }
  return dependants.map(({ difference }) => {
    const holder = holderOf(difference);
    return decide(difference, stays(difference) ? holder : otherThan(holder));
  });
}

/** Rows that each side added for the same thing, such as one citation, and of which the table takes only one. */
function twinsIn({ shapes }: Pair, decisions: Decision[]): Difference[][] {
  const keyed = decisions
    .filter(({ difference, values }) => isOfRow(difference) && values)
    .flatMap(({ difference, values }) =>
      (shapes.get(difference.tableName)?.unique ?? []).map((columns) => ({
        difference,
        key: JSON.stringify([difference.tableName, columns, columns.map((column) => values?.[column])]),
      })),
    );
  return [...groupBy(keyed, ({ key }) => key).values()]
    .filter((same) => same.length > 1)
    .map((same) => same.map(({ difference }) => difference).sort((a, b) => (a.rowKey < b.rowKey ? -1 : 1)));
}

const isSignature = ({ tableName }: Difference): boolean => tableName === 'signatures';

/** A conflict that is still open counts as decided for the device, so that the rest can be shown meanwhile. */
export function outcomeOf(plan: MergePlan, choices: Choices): MergeOutcome {
  const { pair } = plan;
  const direct = [...plan.settled, ...plan.conflicts.flatMap((conflict) => decideConflict(conflict, choices))];
  const all = [...direct, ...decideDependants(plan, direct)];

  const twins = twinsIn(pair, all);
  const surplus = new Set(twins.flatMap((same) => same.slice(1)).filter((twin) => !isSignature(twin)));
  const refused = all
    .map(({ difference }) => difference)
    .filter(isSignature)
    .filter((one) => (one.ours.values ? one.ahead === 'theirs' : twins.flat().includes(one)));
  const decisions = all
    .filter(({ difference }) => !refused.includes(difference))
    .map((one) => (surplus.has(one.difference) ? decide(one.difference, otherThan(holderOf(one.difference))) : one));

  const { decision, ...completion } = settleCompletion(pair, decisions);
  return { decisions: decisions.concat(decision ?? []), refused, ...completion, ...settleNumbers(pair, decisions) };
}
