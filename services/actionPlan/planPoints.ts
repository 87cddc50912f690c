import type { PlanPoint } from '@/domain/actionPlan/planPoint';
import { pointsOfAudit } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { pointEvents } from '@/services/db/tables';
import { groupBy } from '@/utils/collections';

/** Given an audit's id. */
const SHOWN_IDS = 'SELECT pointId FROM shownPoints WHERE auditId = ?';

/** An audit's points, each with its history. */
export async function planPoints(sql: Sql, auditId: string): Promise<PlanPoint[]> {
  const events = await pointEvents.select(sql, `WHERE pointId IN (${SHOWN_IDS}) ORDER BY at, rowid`, auditId);
  const byPoint = groupBy(events, ({ pointId }) => pointId);
  return (await pointsOfAudit(sql, auditId)).map((point) => ({ ...point, events: byPoint.get(point.id) ?? [] }));
}

export const hasPoints = async (sql: Sql, auditId: string): Promise<boolean> =>
  (await sql.first(`${SHOWN_IDS} LIMIT 1`, auditId)) !== null;
