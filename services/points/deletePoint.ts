import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { filesOfEvidence, type Evidence, type PointPhoto } from '@/domain/points/attachments';
import type { PointEvent } from '@/domain/points/history';
import type { OpenPoint, ShownPoint } from '@/domain/points/point';
import { hasPlace } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { evidenceOf, historyOf } from '@/services/db/pointPartRows';
import { auditsShowing, touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { audits, openPoints, pointEvents, pointEvidence, pointPhotos, shownPoints } from '@/services/db/tables';
import { undoableDeletion, type Undoable } from '@/services/media/mediaFiles';

import { linkPhotos } from './pointPhotos';
import { passOnPoint } from './points';

interface WholePoint {
  point: OpenPoint;
  shown: ShownPoint[];
  history: PointEvent[];
  evidence: Evidence[];
  photos: PointPhoto[];
}

/** The audits from which deleting the point would take it. */
export const auditsLosing = (id: string): ReturnType<typeof auditsShowing> => read((sql) => auditsShowing(sql, id));

async function bringBack(sql: Sql, { point, shown, history, evidence, photos }: WholePoint): Promise<void> {
  await openPoints.upsert(sql, point);
  for (const place of shown) {
    if (!(await audits.find(sql, place.auditId))) continue;
    await shownPoints.upsert(sql, (await hasPlace(sql, place.auditId, place)) ? place : { ...place, ...WHOLE_AUDIT });
  }
  await pointEvents.upsert(sql, history);
  await pointEvidence.upsert(sql, evidence);
  await linkPhotos(sql, photos);
  await passOnPoint(sql, point.id);
}

/** From every audit that shows it, with its evidence. Its photos stay at their question. */
export async function deletePoint(id: string): Promise<Undoable> {
  const whole = await write(async (sql): Promise<WholePoint> => {
    const found = {
      point: await openPoints.get(sql, id),
      shown: await shownPoints.select(sql, 'WHERE pointId = ?', id),
      history: await historyOf(sql, id),
      evidence: await evidenceOf(sql, id),
      photos: await pointPhotos.select(sql, 'WHERE pointId = ?', id),
    };
    await touchPoint(sql, id);
    await openPoints.remove(sql, id);
    return found;
  });
  const files = whole.evidence.flatMap(filesOfEvidence);
  return undoableDeletion(soleAudit(whole.shown), files, () => write((sql) => bringBack(sql, whole)));
}

/** The audit whose deletion would end a point, and with it the chance to undo. */
export const soleAudit = ([first, second]: ShownPoint[]): string | null => (first && !second ? first.auditId : null);
