import type { Audit } from '@/domain/audits/audit';
import { slotKey } from '@/domain/audits/slots';
import type { ListedPoint, MilestoneRef, PointStatus } from '@/domain/points/point';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';

import { touchAudit } from './auditRows';
import type { Sql, SqlValue } from './sql';
import { table } from './table';
import { shownPoints } from './tables';

/** Each point once for each audit that shows it. */
export const SHOWN = 'shownPoints shown JOIN openPoints point ON point.id = shown.pointId';

export const UNFINISHED = `status <> 'Done'`;

/** Over `audits`. Two devices can each start the next milestone, so the length of the history alone does not decide. */
export const SERIES_ORDER = 'json_array_length(history), createdAt, id';

const LATER_AUDITS = `FROM audits
  WHERE id IN (SELECT auditId FROM shownPoints WHERE pointId = shown.pointId AND auditId <> shown.auditId)
    AND (${SERIES_ORDER}) > (SELECT ${SERIES_ORDER} FROM audits WHERE id = shown.auditId)`;

/** Over `SHOWN`. A point counts once, in the latest audit that shows it. */
export const COUNTS_HERE = `NOT EXISTS (SELECT 1 ${LATER_AUDITS})`;

/** A column: how many of the unfinished points that count in an audit meet the condition. Both arguments are SQL. */
export const countUnfinished = (auditId: string, condition = 'true'): string =>
  `(SELECT count(*) FROM ${SHOWN} WHERE auditId = ${auditId} AND ${UNFINISHED} AND ${condition} AND ${COUNTS_HERE})`;

export interface PointFilter {
  status: PointStatus | null;
  /** Keeps only what is overdue on this day. */
  overdueOn: Day | null;
}

const { decode } = table<ListedPoint>('openPoints', { json: ['origin', 'former', 'carriedTo'] });

async function selectPoints(
  sql: Sql,
  where: string,
  values: SqlValue[],
  limit = -1,
  order = 'seq, createdAt, id',
): Promise<ListedPoint[]> {
  const rows = await sql.all<object>(
    `SELECT point.*, auditId, questionId, scope, former, (
       SELECT json_object('title', title, 'milestone', milestone, 'date', date) ${LATER_AUDITS}
       ORDER BY ${SERIES_ORDER} LIMIT 1
     ) AS carriedTo
     FROM ${SHOWN} WHERE ${where} ORDER BY ${order} LIMIT ?`,
    ...values,
    limit,
  );
  return rows.map(decode<ListedPoint>);
}

/** By number. */
export const pointsOfAudit = (sql: Sql, auditId: string): Promise<ListedPoint[]> =>
  selectPoints(sql, 'auditId = ?', [auditId]);

/** The points of an audit's questions, by slot key. */
export const pointsBySlot = async (sql: Sql, auditId: string): Promise<Map<string, ListedPoint[]>> =>
  groupBy(await selectPoints(sql, 'auditId = ? AND questionId IS NOT NULL', [auditId]), slotKey);

const MATCHES = `(? IS NULL OR status = ?) AND (? IS NULL OR (dueDate < ? AND ${UNFINISHED}))`;
const valuesOf = ({ status, overdueOn }: PointFilter): SqlValue[] => [status, status, overdueOn, overdueOn];

export const matchingPoints = (sql: Sql, auditId: string, filter: PointFilter, limit: number): Promise<ListedPoint[]> =>
  selectPoints(sql, `auditId = ? AND ${MATCHES}`, [auditId, ...valuesOf(filter)], limit);

/** As the index `openPointsByUrgency` has it. */
const URGENCY = `status = 'Done', dueDate IS NULL, dueDate, originId, seq`;

type AuditName = Pick<Audit, 'id' | 'title' | 'organisation' | 'site'>;

/** Each point once, in the audit where it counts: the unfinished ones first, and those by their due date. */
export async function pointsOfAllAudits(
  sql: Sql,
  filter: PointFilter,
  limit: number,
): Promise<(ListedPoint & { audit: AuditName })[]> {
  const page = `SELECT id FROM openPoints WHERE ${MATCHES} ORDER BY ${URGENCY} LIMIT ?`;
  const points = await selectPoints(
    sql,
    `pointId IN (${page}) AND ${COUNTS_HERE}`,
    [...valuesOf(filter), limit],
    limit,
    URGENCY,
  );
  const names = await sql.all<AuditName>(
    'SELECT id, title, organisation, site FROM audits WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(points.map(({ auditId }) => auditId)),
  );
  const byId = new Map(names.map((audit) => [audit.id, audit]));
  return points.map((point) => ({ ...point, audit: byId.get(point.auditId) as AuditName }));
}

/** Earliest first. */
export const auditsShowing = (sql: Sql, pointId: string): Promise<(MilestoneRef & { id: string })[]> =>
  sql.all(
    `SELECT id, title, milestone, date FROM audits
     WHERE id IN (SELECT auditId FROM shownPoints WHERE pointId = ?) ORDER BY ${SERIES_ORDER}`,
    pointId,
  );

/** Part of every change to a point. */
export async function touchPoint(sql: Sql, pointId: string): Promise<void> {
  for (const { auditId } of await shownPoints.select(sql, 'WHERE pointId = ?', pointId)) await touchAudit(sql, auditId);
}

/** Follows the removal of an audit. Like its other parts, they leave no marker: nobody decided against them. */
export async function dropUnshownPoints(sql: Sql): Promise<void> {
  const dropped = await sql.all<{ id: string }>('SELECT id FROM openPoints EXCEPT SELECT pointId FROM shownPoints');
  const ids = JSON.stringify(dropped.map(({ id }) => id));
  await sql.run('DELETE FROM openPoints WHERE id IN (SELECT value FROM json_each(?))', ids);
  await sql.run('DELETE FROM changes WHERE ownerId IN (SELECT value FROM json_each(?))', ids);
}
