import type { Placement } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import { validEntry, type NewEntry } from '@/domain/points/entry';
import type { FieldChange, PointEvent } from '@/domain/points/history';
import { claimsDone, milestoneRef, type OpenPoint, type PointStatus } from '@/domain/points/point';
import { listChanges, revised, type PointChange } from '@/domain/points/revise';
import { alignPoints } from '@/services/audits/series';
import { touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { auditsShowing, touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { assertFits } from '@/services/db/table';
import { audits, openPoints, pointEvents, shownPoints } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import type { Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

import { addToHistory, AUDITOR, type Speaker } from './history';
import { setPointPhotos } from './pointPhotos';

/** Follows every change to a point, which may be unfinished now and so belong in the later audits. */
export async function passOnPoint(sql: Sql, id: string): Promise<void> {
  const [earliest] = await auditsShowing(sql, id);
  if (!earliest) throw new AppError('common.errors.gone');
  await touchPoint(sql, id);
  await alignPoints(sql, earliest.id);
}

/** Within a transaction. The numbers come from the audit's counter, and so are never given twice. */
export async function raisePoints(sql: Sql, auditId: string, entries: (Placement & NewEntry)[]): Promise<OpenPoint[]> {
  const audit = await audits.get(sql, auditId);
  const raised = { originId: auditId, origin: milestoneRef(audit), claim: null, sent: 0 as const, createdAt: now() };
  const made = entries.map(({ questionId, scope, ...entry }, index) => {
    const point = { id: newId(), seq: audit.pointCounter + index + 1, ...raised, ...validEntry(entry) };
    return { point, shown: { auditId, pointId: point.id, questionId, scope, former: [] } };
  });
  const points = made.map(({ point }) => point);
  await openPoints.insert(sql, points);
  await shownPoints.insert(
    sql,
    made.map(({ shown }) => shown),
  );
  await audits.update(sql, auditId, { pointCounter: audit.pointCounter + points.length });
  await touchAudit(sql, auditId);
  await alignPoints(sql, auditId);
  return points;
}

/** Returns the point's number. */
export function addPoint(auditId: string, place: Placement, entry: NewEntry, photoIds: string[] = []): Promise<number> {
  return write(async (sql) => {
    const { questionId, scope } = place;
    const [{ id, seq }] = (await raisePoints(sql, auditId, [{ ...entry, questionId, scope }])) as [OpenPoint];
    await setPointPhotos(sql, auditId, id, photoIds);
    return seq;
  });
}

export interface Revision {
  before: OpenPoint;
  /** Empty if the point already said all this. */
  changes: FieldChange[];
}

/** Within a transaction: changes a point, and notes in its history who said so. `remarks` go there with it. */
export async function revisePoint(
  sql: Sql,
  id: string,
  change: PointChange,
  speaker: Speaker,
  remarks: FieldChange[] = [],
): Promise<Revision> {
  const before = await openPoints.get(sql, id);
  const made = revised(before, change, speaker.party);
  const changes = listChanges(before, made);
  if (changes.length > 0) {
    await openPoints.update(sql, id, made);
    await addToHistory(sql, id, [...changes, ...remarks], speaker);
    await (made.status ? passOnPoint : touchPoint)(sql, id);
  }
  return { before, changes };
}

/** `revisePoint` for many points of one audit, which the same transaction has read. `notes` enter the history in any case. */
export async function revisePoints(
  sql: Sql,
  auditId: string,
  edits: { point: OpenPoint; change: PointChange; notes: FieldChange[] }[],
  speaker: Required<Speaker>,
): Promise<void> {
  const events: PointEvent[] = [];
  for (const { point, change, notes } of edits) {
    const made = revised(point, change, speaker.party);
    const changes = [...listChanges(point, made), ...notes];
    if (Object.keys(made).length > 0) await openPoints.update(sql, point.id, made);
    if (changes.length > 0) events.push({ id: newId(), pointId: point.id, at: now(), ...speaker, changes });
  }
  await pointEvents.insert(sql, events);
  const showing = await sql.all<{ auditId: string }>(
    'SELECT DISTINCT auditId FROM shownPoints WHERE pointId IN (SELECT value FROM json_each(?))',
    JSON.stringify(events.map(({ pointId }) => pointId)),
  );
  for (const shown of showing) await touchAudit(sql, shown.auditId);
  await alignPoints(sql, auditId);
}

/** The auditor's change. `photos` names all that the point is to have in that audit. */
export function changePoint(
  id: string,
  change: PointChange,
  photos?: { auditId: string; photoIds: string[] },
): Promise<Revision> {
  return write(async (sql) => {
    const revision = await revisePoint(sql, id, change, AUDITOR);
    if (photos) await setPointPhotos(sql, photos.auditId, id, photos.photoIds);
    return revision;
  });
}

const undoOf = ({ before: { id, status, claim } }: Revision): Undoable => ({
  undo: async () => void (await changePoint(id, { status, claim })),
});

export const setPointStatus = async (id: string, status: PointStatus): Promise<Undoable> =>
  undoOf(await changePoint(id, { status }));

/** Accepting the supplier's "done" ends the point. Rejecting it leaves the status as it is. */
export function judgeClaim(id: string, claim: 'accepted' | 'rejected', reason = ''): Promise<Undoable> {
  return write(async (sql) => {
    if (!claimsDone(await openPoints.get(sql, id))) throw new AppError('points.errors.noClaim');
    assertFits(reason);
    const remarks: FieldChange[] = reason.trim() ? [{ field: 'claimReason', from: null, to: reason.trim() }] : [];
    const change: PointChange = claim === 'accepted' ? { status: 'Done' } : { claim };
    return undoOf(await revisePoint(sql, id, change, AUDITOR, remarks));
  });
}
