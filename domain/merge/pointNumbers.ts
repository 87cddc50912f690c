import { refKey } from '@/domain/changes/change';
import type { Values } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';

import { auditEntryOf, mergedRows, PARTIES, refTo, rowChangeOf, type Decision, type Pair, type Party } from './merge';
import { auditRowOf } from './scopeRules';

export interface MovedPoint {
  id: string;
  description: string;
  from: number;
  to: number;
}

export interface Numbering {
  moved: MovedPoint[];
  pointCounter: number;
}

/**
 * Gives new numbers where each side gave the same one to another point. A number that was signed or sent stays.
 * Otherwise the points of the device that began the audit keep theirs, so that each device moves the same ones.
 */
export function settleNumbers(pair: Pair, decisions: Decision[]): Numbering {
  const entryOf = (party: Party, { id }: Values) => {
    const key = refKey(refTo('openPoints', id));
    return pair[party].get(key) ?? (party === 'ours' ? pair.seriesPoints.get(key) : undefined);
  };
  const firstDevice = rowChangeOf(auditEntryOf(pair, 'ours'))?.device;
  function rank(point: Values): string {
    const entry = PARTIES.map((party) => entryOf(party, point)).find((found) => found?.values);
    const device = entry && rowChangeOf(entry)?.device;
    return [point.sent ? 0 : 1, device === firstDevice ? 0 : 1, device, point.id].join();
  }

  const elsewhere = [...pair.seriesPoints].flatMap(([key, { values }]) =>
    values && !pair.ours.has(key) ? [values] : [],
  );
  const points = [...mergedRows(pair, decisions, 'openPoints'), ...elsewhere];
  points.sort((a, b) => Number(a.seq) - Number(b.seq) || (rank(a) < rank(b) ? -1 : 1));
  const counters = PARTIES.map((party) => Number(auditRowOf(pair, party).pointCounter));
  const highest = Math.max(...counters, Number(points.at(-1)?.seq ?? 0));
  const moved = [...groupBy(points, ({ seq }) => seq).values()]
    // Version 1 could give a number twice in a series. That is not the merge's doing.
    .filter((same) => !PARTIES.some((party) => same.every((one) => entryOf(party, one)?.values?.seq === one.seq)))
    .flatMap((same) => same.slice(1))
    .map(({ id, description, seq }, index) => ({
      id: String(id),
      description: String(description),
      from: Number(seq),
      to: highest + index + 1,
    }));
  return { moved, pointCounter: highest + moved.length };
}
