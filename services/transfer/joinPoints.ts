import type { Audit } from '@/domain/audits/audit';
import type { FormerWording, OpenPoint } from '@/domain/points/point';
import { touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { openPoints } from '@/services/db/tables';

import type { AuditRecords, Row } from './auditRecords';

const IDENTITY = ['id', 'originId', 'origin', 'seq', 'createdAt'];
const WORDING = ['description', 'owner', 'dueDate'];

/** Of the package's points, those that other audits on this device show, each with the place of the latest of them. */
const sharedPoints = (live: Sql, packaged: Row[]): Promise<(Row & { depth: number })[]> =>
  live.all(
    `SELECT point.*, max(json_array_length(history)) AS depth
     FROM openPoints point JOIN shownPoints ON pointId = point.id JOIN audits ON audits.id = auditId
     WHERE point.id IN (SELECT value FROM json_each(?)) GROUP BY point.id`,
    JSON.stringify(packaged.map(({ id }) => id)),
  );

/**
 * Takes the points that the device has out of a package's records, and joins them with the device's. The side with the
 * later audit wins, and the wording that gives way stays in view at the imported audit.
 */
export async function joinPoints(live: Sql, records: AuditRecords, audit: Audit): Promise<void> {
  const packaged = new Map(records.get('openPoints')?.map((row) => [row.id, row]));
  const shown = new Map(records.get('shownPoints')?.map((row) => [row.pointId, row]));
  for (const { depth, ...ours } of await sharedPoints(live, [...packaged.values()])) {
    const [theirs, place] = [packaged.get(ours.id), shown.get(ours.id)] as [Row, Row];
    packaged.delete(ours.id);
    const differing = Object.keys(ours).filter(
      (column) => !IDENTITY.includes(column) && ours[column] !== theirs[column],
    );
    const takesTheirs = audit.history.length >= depth;
    const loser: Row = takesTheirs ? ours : theirs;
    const lost = differing.filter((column) => WORDING.includes(column) && loser[column]);
    if (lost.length > 0) {
      const former: FormerWording = Object.fromEntries(lost.map((column) => [column, loser[column]]));
      place.former = JSON.stringify([...(JSON.parse(place.former as string) as FormerWording[]), former]);
    }
    if (!takesTheirs || differing.length === 0) continue;
    const taken = openPoints.decode<OpenPoint>(Object.fromEntries(differing.map((column) => [column, theirs[column]])));
    await openPoints.update(live, ours.id as string, taken);
    await touchPoint(live, ours.id as string);
  }
  records.set('openPoints', [...packaged.values()]);
}
