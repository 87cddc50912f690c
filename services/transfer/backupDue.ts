import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Sql } from '@/services/db/sql';
import type { Day, Instant } from '@/types/time';
import { fromDay } from '@/utils/dates';

const REMIND_AFTER_DAYS = 7;

/** When the oldest work that no backup holds was done or arrived, if that is a week or more before `today`. */
export async function overdueSince(sql: Sql, today: Day): Promise<Instant | null> {
  const row = await sql.first<{ since: Instant | null }>(
    `SELECT waitingSince AS since FROM device WHERE EXISTS (
       SELECT 1 FROM audits UNION ALL SELECT 1 FROM documents UNION ALL SELECT 1 FROM productGroups
       UNION ALL SELECT 1 FROM catalogues WHERE NOT builtIn UNION ALL SELECT 1 FROM tags)`,
  );
  return row?.since && differenceInCalendarDays(fromDay(today), row.since) >= REMIND_AFTER_DAYS ? row.since : null;
}
