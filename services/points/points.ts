import { WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { validEntry, type PointEntry } from '@/domain/points/entry';
import type { OpenPoint, PointStatus } from '@/domain/points/point';
import { hasPlace, touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { requireOwnPoint } from '@/services/db/pointRows';
import { audits, openPoints } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import type { Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

/** Returns the point's number, which comes from the audit's counter and so is never given twice. */
export function addPoint(auditId: string, { questionId, scope }: Placement, entry: PointEntry): Promise<number> {
  return write(async (sql) => {
    const seq = (await audits.get(sql, auditId)).pointCounter + 1;
    const id = newId();
    const lineage = { chainId: id, generation: 0, origin: null };
    const point = { id, auditId, questionId, scope, seq, ...validEntry(entry), ...lineage, createdAt: now() };
    await openPoints.insert(sql, point);
    await audits.update(sql, auditId, { pointCounter: seq });
    await touchAudit(sql, auditId);
    return seq;
  });
}

/** Returns the point as it was. */
export function changePoint(id: string, change: Partial<PointEntry>): Promise<OpenPoint> {
  return write(async (sql) => {
    const before = await requireOwnPoint(sql, id);
    const entry = validEntry({ ...before, ...change });
    if (Object.entries(entry).every(([field, value]) => before[field as keyof PointEntry] === value)) return before;
    await openPoints.update(sql, id, entry);
    await touchAudit(sql, before.auditId);
    return before;
  });
}

export async function setPointStatus(id: string, status: PointStatus): Promise<Undoable> {
  const before = await changePoint(id, { status });
  return { undo: async () => void (await changePoint(id, { status: before.status })) };
}

export async function deletePoint(id: string): Promise<Undoable> {
  const point = await write(async (sql) => {
    const own = await requireOwnPoint(sql, id);
    await openPoints.remove(sql, id);
    await touchAudit(sql, own.auditId);
    return own;
  });
  return {
    undo: () =>
      write(async (sql) => {
        await audits.get(sql, point.auditId);
        await openPoints.insert(
          sql,
          (await hasPlace(sql, point.auditId, point)) ? point : { ...point, ...WHOLE_AUDIT },
        );
        await touchAudit(sql, point.auditId);
      }),
  };
}
