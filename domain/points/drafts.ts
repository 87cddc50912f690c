import { slotKey, type Slot } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { isDeviation } from '@/domain/scoring/ratings';

import { isCarried, isUnfinished, type ListedPoint } from './point';

/** A point that an earlier audit raised and that is done says nothing about what was found this time. */
export const isCurrent = (point: ListedPoint): boolean => !isCarried(point) || isUnfinished(point);

/** The slots with a score below 10, a yellow or a red, and no open point. */
export function deviationsWithoutPoint(workbook: Workbook, points: ListedPoint[]): Slot[] {
  const covered = new Set(points.filter(isCurrent).map(slotKey));
  return workbook.slots.filter(({ key }) => isDeviation(answerOf(workbook, key).rating) && !covered.has(key));
}
