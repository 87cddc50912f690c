import { refKey } from '@/domain/changes/change';
import type { Difference } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';

import { otherThan, PARTIES, rowOf, type Conflict, type Pair } from './merge';
import { hasNewWork } from './rowRules';

/** Why a point has its status, and who says so. */
const GROUNDS = ['claim', 'effect', 'verifiedBy', 'verifiedOn', 'verifiedHow'];

function isDisputed(pair: Pair, status: Difference): boolean {
  const ending = PARTIES.find((party) => status[party].values?.status === 'Done');
  const unfinished = ending && rowOf(pair, otherThan(ending), status);
  return unfinished?.effect === 'ineffective' || unfinished?.claim === 'rejected';
}

/**
 * One for each point that one side holds to be done and the other has turned down. Turning it down leaves an open
 * point's status as it is, so field by field the point would end, whatever the user picked.
 */
export function verdictConflicts(pair: Pair, differences: Difference[]): Conflict[] {
  const ofPoints = differences.filter(({ tableName }) => tableName === 'openPoints');
  const grounds = groupBy(
    ofPoints.filter(({ field }) => GROUNDS.includes(field)),
    refKey,
  );
  return ofPoints
    .filter((difference) => difference.field === 'status' && isDisputed(pair, difference))
    .map((status): Conflict['differences'] => [status, ...(grounds.get(refKey(status)) ?? [])])
    .filter((verdict) => PARTIES.every((party) => verdict.some((part) => hasNewWork(part, party))))
    .map((verdict) => ({ id: `${refKey(verdict[0])}verdict`, differences: verdict, both: null, preset: null }));
}
