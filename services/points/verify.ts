import type { Translate } from '@/config/texts';
import { claimsDone, type Effect } from '@/domain/points/point';
import { statusAfter, type PointChange } from '@/domain/points/revise';
import { write } from '@/services/db/database';
import { audits, openPoints } from '@/services/db/tables';
import type { Undoable } from '@/services/media/mediaFiles';
import { readPreferences } from '@/services/settings';
import { today } from '@/utils/dates';

import { AUDITOR } from './history';
import { changePoint, revisePoint } from './points';

/** Records that an action was checked today, during this audit. An earlier day's verification stays in the history. */
export async function verifyPoint(id: string, auditId: string, effect: Effect, t: Translate): Promise<Undoable> {
  const { before, changes } = await write(async (sql) => {
    const point = await openPoints.get(sql, id);
    const auditor = (await readPreferences(sql)).auditorName || (await audits.get(sql, auditId)).auditors;
    const verifiedOn = today();
    const isOfToday = point.verifiedOn === verifiedOn;
    const change: PointChange = {
      effect,
      verifiedOn,
      verifiedBy: (isOfToday && point.verifiedBy) || auditor,
      verifiedHow: (isOfToday && point.verifiedHow) || t('followUps.onSite'),
      // Named, since they would not follow from a result that is the same as last time's.
      status: statusAfter(effect, point.status),
      ...(claimsDone(point) && effect === 'ineffective' && { claim: 'rejected' }),
    };
    return revisePoint(sql, id, change, AUDITOR);
  });
  const earlier = Object.fromEntries(changes.map(({ field }) => [field, before[field as keyof PointChange]]));
  return { undo: async () => void (await changePoint(id, { status: before.status, claim: before.claim, ...earlier })) };
}
