import type { Audit } from '@/domain/audits/audit';
import { slotKey, WHOLE_AUDIT, type Slot } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';
import { asEarlierMilestone } from '@/domain/development/milestones';
import { AppError } from '@/domain/errors';
import { lastAnswers } from '@/domain/followUps/lastTime';
import { milestoneRef, type ShownPoint } from '@/domain/points/point';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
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

/** The next audit of the series that this device has. */
export const successorOf = async (sql: Sql, audit: Audit): Promise<Audit | undefined> =>
  (await seriesOf(sql, audit.id)).find((other) => isLater(other, audit));

export const hasSuccessor = (auditId: string): Promise<boolean> =>
  read(async (sql) => (await successorOf(sql, await audits.get(sql, auditId))) !== undefined);

export async function isInSeries(sql: Sql, auditId: string): Promise<boolean> {
  return (await seriesOf(sql, auditId)).some(({ history }) => history.length > 0);
}

/** The audits of a series are of one kind, so another kind would take this one out. */
export async function assertStaysInSeries(sql: Sql, audit: Audit, { kind }: Pick<Audit, 'kind'>): Promise<void> {
  if (kind !== audit.kind && (await isInSeries(sql, audit.id))) throw new AppError('development.errors.kindFixed');
}

/** Makes the audit show those points of the earlier ones that meet the condition, each at its question if it asks that. */
async function showPoints(
  sql: Sql,
  auditId: string,
  earlier: Audit[],
  condition: string,
  ...values: string[]
): Promise<void> {
  const missing = await sql.all<Omit<ShownPoint, 'auditId' | 'former'>>(
    `SELECT pointId, questionId, scope FROM ${SHOWN}
     WHERE auditId ${IN_LIST} AND ${condition} AND pointId NOT IN (SELECT pointId FROM shownPoints WHERE auditId = ?)`,
    idsOf(earlier),
    ...values,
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

/** A follow-up also shows finished points: all that the audit before raised, and older ones that are not yet found effective. */
export async function showUnverified(sql: Sql, auditId: string, beforeId: string): Promise<void> {
  const condition = `pointId IN (SELECT pointId FROM shownPoints WHERE auditId = ?) AND (originId = ? OR effect IS NOT 'effective')`;
  await showPoints(sql, auditId, await seriesOf(sql, auditId), condition, beforeId, beforeId);
}

/** When an audit gains slots, its points without a question go to those at which other audits show them. */
export async function returnPoints(sql: Sql, auditId: string, gained: Slot[]): Promise<void> {
  await sql.run(
    `UPDATE shownPoints AS own SET questionId = other.questionId, scope = other.scope FROM shownPoints other
     WHERE own.auditId = ? AND own.questionId IS NULL AND other.pointId = own.pointId
       AND other.questionId || '@' || other.scope ${IN_LIST}`,
    auditId,
    JSON.stringify(gained.map(({ key }) => key)),
  );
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
    if (earlier.length > 0) await showPoints(sql, audit.id, earlier, UNFINISHED);
    if (audit.pointCounter < pointCounter) await audits.update(sql, audit.id, { pointCounter });
    await renameOrigin(sql, audit, series);
  }
}

/** An audit holds a copy of the earlier results, so that it can do without them. A completed one stays as reported. */
async function alignResults(sql: Sql, auditId: string): Promise<void> {
  const completed = new Map<string, Workbook>();
  for (const audit of await seriesOf(sql, auditId)) {
    if (audit.state === 'Completed') {
      completed.set(audit.id, await requireWorkbook(sql, audit.id));
    } else if (audit.history.length > 0) {
      const sources = audit.history.map(({ id }) => completed.get(id));
      const history = audit.history.map((entry, at) => ({
        ...entry,
        ...(sources[at] && asEarlierMilestone(sources[at])),
      }));
      await audits.update(sql, audit.id, { history });
      const last = sources.at(-1);
      if (!last) continue;
      const copies = lastAnswers(last, sources.slice(0, -1)).map((answer) => ({ auditId: audit.id, ...answer }));
      await sql.run('DELETE FROM earlierAnswers WHERE auditId = ?', audit.id);
      await earlierAnswers.insert(sql, copies);
    }
  }
}

/** Brings the audits of a series in line with each other. Part of every change to one's head, state or presence. */
export async function alignSeries(sql: Sql, auditId: string): Promise<void> {
  await alignResults(sql, auditId);
  await alignPoints(sql, auditId);
}
