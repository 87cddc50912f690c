import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { slotRef } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { asEarlierMilestone, nextHead } from '@/domain/development/milestones';
import { AppError } from '@/domain/errors';
import { isUnfinished } from '@/domain/points/point';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { audits, earlierAnswers, openPoints } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { now, today } from '@/utils/dates';

import { insertAudit } from './createAudit';

const IN_SERIES = `WHERE seriesId = ? AND kind = 'development'`;
const EARLIEST_FIRST = 'ORDER BY json_array_length(history), createdAt';

const SUMMARY = 'id, title, date, milestone, state, grade, percent, evaluated, total';
export type MilestoneSummary = Pick<
  Audit,
  'id' | 'title' | 'date' | 'milestone' | 'state' | 'grade' | 'percent' | 'evaluated' | 'total'
>;

/** A project's audits, earliest first. */
export const milestonesOf = (sql: Sql, seriesId: string): Promise<MilestoneSummary[]> =>
  sql.all(`SELECT ${SUMMARY} FROM audits ${IN_SERIES} ${EARLIEST_FIRST}`, seriesId);

function laterMilestones(sql: Sql, { seriesId, history }: Audit): Promise<Audit[]> {
  return audits.select(
    sql,
    `${IN_SERIES} AND json_array_length(history) > ? ${EARLIEST_FIRST}`,
    seriesId,
    history.length,
  );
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

async function carryPoints(sql: Sql, from: Audit, auditId: string): Promise<void> {
  const { title, milestone, date } = from;
  const copies = (await pointsOfAudit(sql, from.id)).filter(isUnfinished).map(({ carriedTo, ...point }, index) => ({
    ...point,
    id: newId(),
    auditId,
    seq: index + 1,
    generation: point.generation + 1,
    origin: { title, milestone, date, seq: point.seq },
    createdAt: now(),
  }));
  await openPoints.insert(sql, copies);
  await audits.update(sql, auditId, { pointCounter: copies.length });
}

/** Returns the id of the project's next audit, which is made if there is none. `t` words its title. */
export function startNextMilestone(auditId: string, t: Translate): Promise<string> {
  return write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const { audit } = workbook;
    const [existing] = await laterMilestones(sql, audit);
    if (existing) return existing.id;
    if (audit.kind !== 'development' || audit.state !== 'Completed')
      throw new AppError('development.errors.notCompleted');
    const history = [...audit.history, asEarlierMilestone(workbook)];
    const nextId = await insertAudit(sql, nextHead(audit, today(), t), { seriesId: audit.seriesId, history });
    await copyAnswers(sql, workbook, nextId);
    await carryPoints(sql, audit, nextId);
    return nextId;
  });
}

/** When an audit is completed again, here or on another device, later ones that are still running compare with that. */
export async function correctLaterMilestones(sql: Sql, workbook: Workbook): Promise<void> {
  if (workbook.audit.kind !== 'development') return;
  const corrected = asEarlierMilestone(workbook);
  for (const later of await laterMilestones(sql, workbook.audit)) {
    if (later.state === 'Completed') continue;
    const history = later.history.map((entry) => (entry.id === corrected.id ? corrected : entry));
    await audits.update(sql, later.id, { history });
    if (history.at(-1) === corrected) await copyAnswers(sql, workbook, later.id);
  }
}
