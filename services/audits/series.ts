import type { Audit } from '@/domain/audits/audit';
import { slotKey, slotRef, WHOLE_AUDIT } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { asEarlierMilestone } from '@/domain/development/milestones';
import { AppError } from '@/domain/errors';
import { milestoneRef, type ShownPoint } from '@/domain/points/point';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { SERIES_ORDER, SHOWN, UNFINISHED } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { audits, earlierAnswers, shownPoints } from '@/services/db/tables';
import { groupBy } from '@/utils/collections';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';
const idsOf = (series: Audit[]): string => JSON.stringify(series.map(({ id }) => id));

/** The audit and those of its series that this device has, earliest first. */
export const seriesOf = (sql: Sql, auditId: string): Promise<Audit[]> =>
  audits.select(
    sql,
    `WHERE (seriesId, kind) = (SELECT seriesId, kind FROM audits WHERE id = ?) ORDER BY ${SERIES_ORDER}`,
    auditId,
  );

export const isLater = (audit: Audit, than: Audit): boolean => audit.history.length > than.history.length;

export async function isInSeries(sql: Sql, auditId: string): Promise<boolean> {
  return (await seriesOf(sql, auditId)).some(({ history }) => history.length > 0);
}

/** The audits of a series are of one kind, so another kind would take this one out. */
export async function assertStaysInSeries(sql: Sql, audit: Audit, { kind }: Pick<Audit, 'kind'>): Promise<void> {
  if (kind !== audit.kind && (await isInSeries(sql, audit.id))) throw new AppError('development.errors.kindFixed');
}

async function showUnfinished(sql: Sql, { id: auditId }: Audit, earlier: Audit[]): Promise<void> {
  const missing = await sql.all<Omit<ShownPoint, 'auditId' | 'former'>>(
    `SELECT pointId, questionId, scope FROM ${SHOWN}
     WHERE auditId ${IN_LIST} AND ${UNFINISHED} AND pointId NOT IN (SELECT pointId FROM shownPoints WHERE auditId = ?)`,
    idsOf(earlier),
    auditId,
  );
  if (missing.length === 0) return;
  const { slotByKey } = await requireWorkbook(sql, auditId);
  const shown = [...groupBy(missing, ({ pointId }) => pointId)].map(([pointId, places]) => {
    const { questionId, scope } = places.find((place) => slotByKey.has(slotKey(place))) ?? WHOLE_AUDIT;
    return { auditId, pointId, questionId, scope, former: [] };
  });
  await shownPoints.insert(sql, shown);
  await touchAudit(sql, auditId);
}

async function renameOrigin(sql: Sql, audit: Audit, series: Audit[]): Promise<void> {
  const origin = JSON.stringify(milestoneRef(audit));
  await sql.run(
    `UPDATE openPoints SET origin = ?
     WHERE id IN (SELECT pointId FROM shownPoints WHERE auditId ${IN_LIST}) AND originId = ? AND origin <> ?`,
    ...[origin, idsOf(series), audit.id, origin],
  );
}

/** Every unfinished point is shown by all later audits and names its origin rightly, and no number is given twice. */
export async function alignPoints(sql: Sql, auditId: string): Promise<void> {
  const series = await seriesOf(sql, auditId);
  const pointCounter = Math.max(...series.map((audit) => audit.pointCounter));
  for (const audit of series) {
    const earlier = series.filter((other) => isLater(audit, other));
    if (earlier.length > 0) await showUnfinished(sql, audit, earlier);
    if (audit.pointCounter < pointCounter) await audits.update(sql, audit.id, { pointCounter });
    await renameOrigin(sql, audit, series);
  }
}

async function copyAnswers(sql: Sql, from: Workbook, auditId: string): Promise<void> {
  await sql.run('DELETE FROM earlierAnswers WHERE auditId = ?', auditId);
  await earlierAnswers.insert(
    sql,
    from.slots.map((slot) => {
      const { rating, notEvaluated, notYetDue, finding } = answerOf(from, slot.key);
      return { auditId, ...slotRef(slot), rating, notEvaluated, notYetDue, finding };
    }),
  );
}

/** An audit holds a copy of the earlier results, so that it can do without them. A completed one stays as reported. */
async function alignResults(sql: Sql, auditId: string): Promise<void> {
  const completed = new Map<string, Workbook>();
  for (const audit of await seriesOf(sql, auditId)) {
    if (audit.state === 'Completed') {
      completed.set(audit.id, await requireWorkbook(sql, audit.id));
    } else if (audit.history.length > 0) {
      const sources = audit.history.map(({ id }) => completed.get(id));
      const history = audit.history.map((entry, at) => (sources[at] ? asEarlierMilestone(sources[at]) : entry));
      await audits.update(sql, audit.id, { history });
      const last = sources.at(-1);
      if (last) await copyAnswers(sql, last, audit.id);
    }
  }
}

/** Brings the audits of a series in line with each other. Part of every change to one's head, state or presence. */
export async function alignSeries(sql: Sql, auditId: string): Promise<void> {
  await alignResults(sql, auditId);
  await alignPoints(sql, auditId);
}
