import type { Translate } from '@/config/texts';
import { claimsDone, type Effect } from '@/domain/points/point';
import { statusAfter, type PointChange } from '@/domain/points/revise';
import { recordAnew } from '@/services/db/changes/changeRows';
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
    if (change.status === point.status) {
      // Keeping the status is a decision too, which another device's status must not overrule unasked in a merge.
      await recordAnew(sql, [
        { tableName: openPoints.name, rowKey: JSON.stringify([id]), ownerId: id, field: 'status' },
      ]);
    }
    return revisePoint(sql, id, change, AUDITOR);
  });
  const earlier = Object.fromEntries(changes.map(({ field }) => [field, before[field as keyof PointChange]]));
  return { undo: async () => void (await changePoint(id, { status: before.status, claim: before.claim, ...earlier })) };
}
