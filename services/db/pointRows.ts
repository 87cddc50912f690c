import { slotKey } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import type { ListedPoint, MilestoneRef, OpenPoint, PointStatus } from '@/domain/points/point';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';

import type { Sql, SqlValue } from './sql';
import { openPoints } from './tables';

const LATER_COPY = 'later.chainId = point.chainId AND later.generation > point.generation';
const NOT_CARRIED = `NOT EXISTS (SELECT 1 FROM openPoints later WHERE ${LATER_COPY})`;

/** SQL for `isUnfinished`, over `openPoints point`. */
export const UNFINISHED = `point.status <> 'Done' AND ${NOT_CARRIED}`;

export interface PointFilter {
  status: PointStatus | null;
  /** Keeps only what is overdue on this day. */
  overdueOn: Day | null;
}

async function selectPoints(sql: Sql, clause: string, ...values: SqlValue[]): Promise<ListedPoint[]> {
  const rows = await sql.all<OpenPoint & { carriedTo: string | null }>(
    `SELECT point.*, (
       SELECT json_object('title', title, 'milestone', milestone, 'date', date)
       FROM openPoints later JOIN audits ON audits.id = later.auditId
       WHERE ${LATER_COPY} ORDER BY later.generation LIMIT 1
     ) AS carriedTo
     FROM openPoints point ${clause}`,
    ...values,
  );
  return rows.map(({ carriedTo, ...point }) => ({
    ...openPoints.decode(point),
    carriedTo: carriedTo ? (JSON.parse(carriedTo) as MilestoneRef) : null,
  }));
}

/** By number. A limit of -1 is none. */
export const pointsOfAudit = (sql: Sql, auditId: string, limit = -1): Promise<ListedPoint[]> =>
  selectPoints(sql, 'WHERE auditId = ? ORDER BY seq LIMIT ?', auditId, limit);

/** The points of an audit's questions, by slot key. */
export const pointsBySlot = async (sql: Sql, auditId: string): Promise<Map<string, ListedPoint[]>> =>
  groupBy(await selectPoints(sql, 'WHERE auditId = ? AND questionId IS NOT NULL ORDER BY seq', auditId), slotKey);

/** A carried point has no status of its own any more, so it matches no filter. */
export function matchingPoints(sql: Sql, auditId: string, filter: PointFilter, limit: number): Promise<ListedPoint[]> {
  return selectPoints(
    sql,
    `WHERE auditId = ?
       AND (? IS NULL OR (status = ? AND ${NOT_CARRIED}))
       AND (? IS NULL OR (dueDate < ? AND ${UNFINISHED}))
     ORDER BY seq LIMIT ?`,
    ...[auditId, filter.status, filter.status, filter.overdueOn, filter.overdueOn, limit],
  );
}

/** The point, unless it is gone or was carried to a later milestone. */
export async function requireOwnPoint(sql: Sql, id: string): Promise<OpenPoint> {
  const [listed] = await selectPoints(sql, 'WHERE id = ?', id);
  if (!listed) throw new AppError('common.errors.gone');
  const { carriedTo, ...point } = listed;
  if (carriedTo) throw new AppError('points.errors.carried');
  return point;
}
