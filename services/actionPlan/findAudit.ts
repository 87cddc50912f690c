import { inHead } from '@/domain/actionPlan/planSheet';
import type { ReturnedPlan } from '@/domain/actionPlan/readPlan';
import type { RowMark } from '@/domain/actionPlan/rowMark';
import type { Audit } from '@/domain/audits/audit';
import { SHOWN } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { LANGUAGES } from '@/types/language';
import { formatDay } from '@/utils/dates';

export type PlanAudit = Pick<Audit, 'id' | 'title' | 'organisation' | 'date'>;

/** With the number of the plan's rows that speak for it. */
type Candidate = PlanAudit & { hits: number };

const candidates = (sql: Sql, where: string, values: unknown[]): Promise<Candidate[]> =>
  sql.all(
    `SELECT id, title, organisation, date, hits FROM audits
     JOIN (SELECT auditId AS id, total(${where}) AS hits FROM ${SHOWN} GROUP BY auditId) USING (id)
     ORDER BY hits DESC, createdAt`,
    JSON.stringify(values),
  );

/** The audit that sent the plan, and after it the others that show its points. */
async function byMarks(sql: Sql, marks: RowMark[]): Promise<PlanAudit[]> {
  const ids = marks.map(({ pointId }) => pointId);
  const found = (await candidates(sql, 'pointId IN (SELECT value FROM json_each(?))', ids)).filter(({ hits }) => hits);
  const senders = new Set(marks.map(({ auditId }) => auditId));
  return [...found.filter(({ id }) => senders.has(id)), ...found.filter(({ id }) => !senders.has(id))];
}

const isNamedIn = (head: string, { title, organisation, date }: PlanAudit): boolean =>
  [title, organisation].every((name) => head.includes(inHead(name))) &&
  LANGUAGES.some((language) => head.includes(formatDay(date, language)));

/** For a plan that has lost its hidden column: by its head, or else by most of its numbers and deviations. */
async function byWording(sql: Sql, { head, rows }: ReturnedPlan): Promise<PlanAudit[]> {
  const worded = rows.flatMap(({ number, deviation }) => (number && deviation ? [[number, deviation]] : []));
  const all = await candidates(
    sql,
    '(seq, description) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    worded,
  );
  const named = all.filter((audit) => isNamedIn(head, audit));
  const found = named.length > 0 ? named : all.filter(({ hits }) => hits * 2 > worded.length);
  return found.filter(({ hits }) => hits === found[0]?.hits);
}

/** The audits on this device that a returned plan can be about, the likeliest first. */
export function auditsOfPlan(sql: Sql, plan: ReturnedPlan): Promise<PlanAudit[]> {
  const marks = plan.rows.flatMap(({ mark }) => mark ?? []);
  return marks.length > 0 ? byMarks(sql, marks) : byWording(sql, plan);
}
