import { WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import { validEntry, type PointEntry } from '@/domain/points/entry';
import { milestoneRef, type OpenPoint, type PointStatus, type ShownPoint } from '@/domain/points/point';
import { alignPoints } from '@/services/audits/series';
import { hasPlace } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { auditsShowing, touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { audits, openPoints, shownPoints } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import type { Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

/** Follows every change to a point, which may be unfinished now and so belong in the later audits. */
export async function passOnPoint(sql: Sql, id: string): Promise<void> {
  const [earliest] = await auditsShowing(sql, id);
  if (!earliest) throw new AppError('common.errors.gone');
  await touchPoint(sql, id);
  await alignPoints(sql, earliest.id);
}

/** Returns the point's number, which comes from the audit's counter and so is never given twice. */
export function addPoint(auditId: string, { questionId, scope }: Placement, entry: PointEntry): Promise<number> {
  return write(async (sql) => {
    const audit = await audits.get(sql, auditId);
    const [id, seq] = [newId(), audit.pointCounter + 1];
    const raised = { originId: auditId, origin: milestoneRef(audit), seq, createdAt: now() };
    await openPoints.insert(sql, { id, ...raised, ...validEntry(entry) });
    await shownPoints.insert(sql, { auditId, pointId: id, questionId, scope, former: [] });
    await audits.update(sql, auditId, { pointCounter: seq });
    await passOnPoint(sql, id);
    return seq;
  });
}

/** Returns the point as it was. */
export function changePoint(id: string, change: Partial<PointEntry>): Promise<OpenPoint> {
  return write(async (sql) => {
    const before = await openPoints.get(sql, id);
    const entry = validEntry({ ...before, ...change });
    if (Object.entries(entry).every(([field, value]) => before[field as keyof PointEntry] === value)) return before;
    await openPoints.update(sql, id, entry);
    await passOnPoint(sql, id);
    return before;
  });
}

export async function setPointStatus(id: string, status: PointStatus): Promise<Undoable> {
  const before = await changePoint(id, { status });
  return { undo: async () => void (await changePoint(id, { status: before.status })) };
}

/** The audits from which deleting the point would take it. */
export const auditsLosing = (id: string): ReturnType<typeof auditsShowing> => read((sql) => auditsShowing(sql, id));

async function bringBack(sql: Sql, point: OpenPoint, shown: ShownPoint[]): Promise<void> {
  await openPoints.upsert(sql, point);
  for (const place of shown) {
    if (!(await audits.find(sql, place.auditId))) continue;
    await shownPoints.upsert(sql, (await hasPlace(sql, place.auditId, place)) ? place : { ...place, ...WHOLE_AUDIT });
  }
  await passOnPoint(sql, point.id);
}

/** From every audit that shows it. */
export function deletePoint(id: string): Promise<Undoable> {
  return write(async (sql) => {
    const point = await openPoints.get(sql, id);
    const shown = await shownPoints.select(sql, 'WHERE pointId = ?', id);
    await touchPoint(sql, id);
    await openPoints.remove(sql, id);
    return { undo: () => write((later) => bringBack(later, point, shown)) };
  });
}
