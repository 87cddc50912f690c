import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Sql } from '@/services/db/sql';
import { readPreferences } from '@/services/settings';
import type { Day, Instant } from '@/types/time';
import { fromDay } from '@/utils/dates';

const REMIND_AFTER_DAYS = 7;

/** When the oldest work that no backup holds was done, if that is a week or more before `today`. */
export async function overdueSince(sql: Sql, today: Day): Promise<Instant | null> {
  const last = (await readPreferences(sql)).lastBackupAt ?? '';
  const row = await sql.first<{ since: Instant | null }>(
    `SELECT min(at) AS since FROM (
       SELECT CASE WHEN createdAt > ? THEN createdAt ELSE coalesce(
         (SELECT min(updatedAt) FROM answers WHERE auditId = audits.id AND answers.updatedAt > ?), updatedAt) END AS at
       FROM audits WHERE updatedAt > ?
       UNION ALL SELECT addedAt FROM documents WHERE addedAt > ?
       UNION ALL SELECT createdAt FROM catalogues WHERE NOT builtIn AND createdAt > ?)`,
    ...Array<string>(5).fill(last),
  );
  return row?.since && differenceInCalendarDays(fromDay(today), row.since) >= REMIND_AFTER_DAYS ? row.since : null;
}
