import { knows, refKey, whoIsAhead, WHOLE_ROW, type Change, type Seen } from '@/domain/changes/change';
import { sideOf, type Entry } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';
import { isSameData } from '@/utils/sameData';

import { otherThan, rowChangeOf, type Decision, type Pair, type Winner } from './merge';
import type { MergeOutcome } from './outcome';

export interface MergedRecord {
  /** The whole record of each row in which the device has learnt or changed something. */
  adopted: Change[];
  /** The decisions that are a change of their own. */
  anew: Decision[];
}

function seenByAny(changes: Change[]): Seen {
  const all: Seen = {};
  for (const [device, counter] of changes.flatMap(({ seen }) => Object.entries(seen))) {
    all[device] = Math.max(counter, all[device] ?? 0);
  }
  return all;
}

const theirsLead = (ours: Change[], theirs: Change[], winner?: Winner): boolean =>
  (winner ?? whoIsAhead(ours, theirs)) === 'theirs';

/** The winner's last change, which has now seen the other's. */
function lastOf(ours: Change[], theirs: Change[], winner?: Winner): Change[] {
  const [last] = theirsLead(ours, theirs, winner) ? [...theirs, ...ours] : [...ours, ...theirs];
  return last ? [{ ...last, seen: seenByAny([...ours, ...theirs]) }] : [];
}

const rowChanges = (entry: Entry): Change[] => entry.changes.filter(({ field }) => field === WHOLE_ROW);

function ofSharedRow(our: Entry, their: Entry, decisions: Decision[]): Change[] {
  const winners = new Map(decisions.map(({ difference, winner }) => [difference.field, winner]));
  const changed = new Set([...our.changes, ...their.changes].map(({ field }) => field));
  return Object.keys(our.fields)
    .filter((field) => changed.has(field) || winners.has(field))
    .flatMap((field) => lastOf(sideOf(our, field).changes, sideOf(their, field).changes, winners.get(field)))
    .concat(lastOf(rowChanges(our), rowChanges(their)));
}

function ofLoneRow(our: Entry, their: Entry, winner?: Winner): Change[] {
  const [kept, other] = theirsLead(our.changes, their.changes, winner) ? [their, our] : [our, their];
  const last = rowChangeOf(kept) ?? rowChangeOf(other);
  if (!last || other.changes.length === 0) return kept.changes;
  // The fields of a row that outlives a deletion keep their own last changes, which later work may build on.
  const fields = kept.values ? Object.keys(kept.fields).flatMap((field) => sideOf(kept, field).changes) : [];
  return [...fields, { ...last, seen: seenByAny([last, ...other.changes]) }];
}

/** Otherwise the winner's last change, having seen the other's, is enough to tell the other device who is ahead. */
function isOwnChange({ difference, winner }: Decision): boolean {
  if (winner === 'both') return true;
  const beaten = difference[otherThan(winner)].changes;
  return knows(beaten, difference[winner].changes) || (difference.ahead === 'unknown' && beaten.length === 0);
}

const inOrder = (changes: Change[]): string[] =>
  changes.map(({ seen, ...change }) => JSON.stringify([change, Object.entries(seen).sort()])).sort();

/** After a merge the device has seen all of the package's work, whether it took it or not. */
export function mergedRecord(pair: Pair, { decisions, refused }: MergeOutcome): MergedRecord {
  const decided = groupBy(decisions, ({ difference }) => refKey(difference));
  const leftAlone = new Set(refused.map(refKey));
  const adopted = [...pair.ours].flatMap(([key, our]) => {
    const [their, own] = [pair.theirs.get(key) as Entry, decided.get(key) ?? []];
    if (own.length === 0 && isSameData(our.changes, their.changes)) return [];
    const joined = our.values && their.values ? ofSharedRow(our, their, own) : ofLoneRow(our, their, own[0]?.winner);
    // A package lists a general document as the audit's own.
    const ownerId = ((our.values ? our : their).changes[0] ?? joined[0])?.ownerId ?? '';
    const changes = joined.map((change) => ({ ...change, ownerId }));
    const isAsBefore =
      own.every(({ winner }) => winner === 'ours') && isSameData(inOrder(changes), inOrder(our.changes));
    return isAsBefore || leftAlone.has(key) ? [] : changes;
  });
  return { adopted, anew: decisions.filter(isOwnChange) };
}
