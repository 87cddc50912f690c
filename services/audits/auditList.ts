import type { Audit, AuditKind, AuditState } from '@/domain/audits/audit';
import type { Grade } from '@/domain/scoring/ratings';
import { countUnfinished, UNFINISHED } from '@/services/db/pointRows';
import type { Sql, SqlValue } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import type { Day } from '@/types/time';
import { today } from '@/utils/dates';
import { searchWords } from '@/utils/search';

export interface AuditFilter {
  search: string;
  kind: AuditKind | null;
  state: AuditState | null;
  from: Day | null;
  to: Day | null;
  result: Grade | 'none' | null;
  ids: string[] | null;
}

export const NO_FILTER: AuditFilter = {
  search: '',
  kind: null,
  state: null,
  from: null,
  to: null,
  result: null,
  ids: null,
};

const CARD_COLUMNS = [
  ...['id', 'title', 'organisation', 'site', 'kind', 'date', 'state', 'milestone', 'onlySlots'],
  ...['grade', 'band', 'percent', 'ruleSet', 'incomplete', 'answered', 'evaluated', 'total'],
] as const satisfies (keyof Audit)[];

export type AuditSummary = Pick<Audit, (typeof CARD_COLUMNS)[number]> & { overduePoints: number };

/** Newest first. */
export async function listAudits(
  sql: Sql,
  filter: AuditFilter,
  limit: number,
  day: Day = today(),
): Promise<AuditSummary[]> {
  const conditions: [string, SqlValue][] = [
    ['kind = ?', filter.kind],
    ['state = ?', filter.state],
    ['date >= ?', filter.from],
    ['date <= ?', filter.to],
    [`coalesce(grade, 'none') = ?`, filter.result],
    ['id IN (SELECT value FROM json_each(?))', filter.ids && JSON.stringify(filter.ids)],
    ...searchWords(filter.search).map((word): [string, string] => [
      'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value))',
      JSON.stringify(word),
    ]),
  ];
  const used = conditions.filter(([, value]) => value !== null);
  const rows = await sql.all<object>(
    `SELECT ${CARD_COLUMNS.join()}, ${countUnfinished('listed.id', 'dueDate < ?')} AS overduePoints
     FROM audits listed WHERE ${['true', ...used.map(([condition]) => condition)].join(' AND ')}
     ORDER BY date DESC, createdAt DESC LIMIT ?`,
    day,
    ...used.map(([, value]) => value),
    limit,
  );
  return rows.map(audits.decode<AuditSummary>);
}

export type AuditTotals = Record<AuditState | 'all' | 'overduePoints', number>;

export async function auditTotals(sql: Sql, day: Day): Promise<AuditTotals> {
  const rows = await sql.all<{ name: keyof AuditTotals; count: number }>(
    `SELECT state AS name, count(*) AS count FROM audits GROUP BY state
     UNION ALL SELECT 'all', count(*) FROM audits
     UNION ALL SELECT 'overduePoints', count(*) FROM openPoints WHERE dueDate < ? AND ${UNFINISHED}`,
    day,
  );
  const totals = { all: 0, Draft: 0, InProgress: 0, Completed: 0, overduePoints: 0 };
  for (const { name, count } of rows) totals[name] = count;
  return totals;
}
