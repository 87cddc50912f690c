import type { ListedPoint, MilestoneRef, OpenPoint } from '@/domain/audits/attachments';
import type { Day } from '@/types/time';

import type { Sql } from './sql';
import { openPoints } from './tables';

const LATER_COPY = 'later.chainId = point.chainId AND later.generation > point.generation';

/** SQL for `isUnfinished`, over `openPoints point`. */
export const UNFINISHED = `point.status <> 'Done' AND NOT EXISTS (SELECT 1 FROM openPoints later WHERE ${LATER_COPY})`;

/** By number. A limit of -1 is none. */
export async function pointsOfAudit(sql: Sql, auditId: string, limit = -1): Promise<ListedPoint[]> {
  const rows = await sql.all<OpenPoint & { carriedTo: string | null }>(
    `SELECT point.*, (
       SELECT json_object('title', title, 'milestone', milestone, 'date', date)
       FROM openPoints later JOIN audits ON audits.id = later.auditId
       WHERE ${LATER_COPY} ORDER BY later.generation LIMIT 1
     ) AS carriedTo
     FROM openPoints point WHERE auditId = ? ORDER BY seq LIMIT ?`,
    auditId,
    limit,
  );
  return rows.map(({ carriedTo, ...point }) => ({
    ...openPoints.decode(point),
    carriedTo: carriedTo ? (JSON.parse(carriedTo) as MilestoneRef) : null,
  }));
}

export async function countOverduePoints(sql: Sql, today: Day): Promise<number> {
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM openPoints point WHERE dueDate < ? AND ${UNFINISHED}`,
    today,
  );
  return row?.count ?? 0;
}
