import { refKey } from '@/domain/changes/change';
import { listDifferences, type Difference } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';

import { settleField, staysAsItIs } from './fieldRules';
import { keepBoth } from './keepBoth';
import { decide, holderOf, otherThan, PARTIES, type Conflict, type Decision, type Pair } from './merge';
import { isFiledElsewhere, isOfRow, parentsOf, settleRow } from './rowRules';
import { auditRowOf, scopeConflict, slotKeyOf, slotKeysIn } from './scopeRules';
import { verdictConflicts } from './verdictRules';

/** A row that stays only if the rows that it refers to do, and its slot. */
export interface Dependant {
  difference: Difference;
  parents: Difference[];
  slot: string | null;
}

export interface MergePlan {
  pair: Pair;
  settled: Decision[];
  conflicts: Conflict[];
  dependants: Dependant[];
}

/** The state follows from all the rest. */
const isOfState = ({ tableName, field }: Difference): boolean => tableName === 'audits' && field === 'state';

function planFields(plan: MergePlan, fields: Difference[]): void {
  for (const difference of fields) {
    const decision = settleField(plan.pair, difference);
    const id = refKey(difference) + difference.field;
    if (decision) plan.settled.push(decision);
    else plan.conflicts.push({ id, differences: [difference], both: keepBoth(difference), preset: null });
  }
}

function planRows(plan: MergePlan, differences: Difference[], isScopeOpen: boolean): void {
  const { pair } = plan;
  const references = differences.flatMap((part) =>
    PARTIES.flatMap((party) => parentsOf(pair, part, party).map((parent) => ({ part, parent: party + parent }))),
  );
  const referring = groupBy(references, ({ parent }) => parent);
  const rows = differences.filter(isOfRow).map((difference) => {
    const holder = holderOf(difference);
    const parts = referring.get(holder + refKey(difference))?.map(({ part }) => part) ?? [];
    return { difference, holder, parts, winner: settleRow(pair, difference, parts) };
  });
  const deleted = new Map(
    rows
      .filter(({ difference, holder, winner }) => !winner || difference[otherThan(holder)].changes.length > 0)
      .filter(({ difference }) => !isFiledElsewhere(pair, difference))
      .map(({ difference }) => [refKey(difference), difference]),
  );
  const asked = {
    ours: slotKeysIn(pair, auditRowOf(pair, 'ours')),
    theirs: slotKeysIn(pair, auditRowOf(pair, 'theirs')),
  };

  for (const { difference, holder, parts, winner } of rows) {
    const parents = parentsOf(pair, difference, holder).flatMap((parent) => deleted.get(parent) ?? []);
    const key = isScopeOpen && pair.shapes.get(difference.tableName)?.needsSlot && slotKeyOf(difference[holder].values);
    const slot = key && !asked[otherThan(holder)].has(key) ? key : null;
    if (parents.length > 0 || slot) plan.dependants.push({ difference, parents, slot });
    else if (winner) plan.settled.push(decide(difference, winner));
    else plan.conflicts.push({ id: refKey(difference), differences: [difference], parts, both: null, preset: holder });
  }
}

/** Sorts all that differs into what is clear, what the user has to decide, and what follows from those two. */
export function planMerge(pair: Pair): MergePlan {
  const differences = listDifferences(pair.ours, pair.theirs);
  const ofScope = scopeConflict(pair, differences);
  const conflicts = [...(ofScope ? [ofScope] : []), ...verdictConflicts(pair, differences)];
  const askedTogether = new Set(conflicts.flatMap((conflict) => conflict.differences));
  const plan: MergePlan = { pair, settled: [], conflicts, dependants: [] };
  const isPlainField = (one: Difference): boolean =>
    !isOfRow(one) && !isOfState(one) && !staysAsItIs(one) && !askedTogether.has(one);
  planFields(plan, differences.filter(isPlainField));
  planRows(plan, differences, ofScope !== null);
  return plan;
}
