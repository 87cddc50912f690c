import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { nextReportNumber } from '@/domain/audits/proposals';
import { asEarlierMilestone, nextHead } from '@/domain/development/milestones';
import { AppError } from '@/domain/errors';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { SERIES_ORDER } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { today } from '@/utils/dates';

import { insertAudit } from './createAudit';
import { readEarlierHeads } from './earlierHeads';
import { alignSeries, isLater, seriesOf } from './series';

const SUMMARY = 'id, title, date, milestone, state, grade, percent, ruleSet, evaluated, total';
export type MilestoneSummary = Pick<
  Audit,
  'id' | 'title' | 'date' | 'milestone' | 'state' | 'grade' | 'percent' | 'ruleSet' | 'evaluated' | 'total'
>;

/** A project's audits, earliest first. */
export const milestonesOf = (sql: Sql, seriesId: string): Promise<MilestoneSummary[]> =>
  sql.all(
    `SELECT ${SUMMARY} FROM audits WHERE seriesId = ? AND kind = 'development' ORDER BY ${SERIES_ORDER}`,
    seriesId,
  );

/** Returns the id of the project's next audit, which is made if there is none. `t` words its title. */
export function startNextMilestone(auditId: string, t: Translate): Promise<string> {
  return write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const { audit } = workbook;
    const existing = (await seriesOf(sql, auditId)).find((other) => isLater(other, audit));
    if (existing) return existing.id;
    if (audit.kind !== 'development' || audit.state !== 'Completed')
      throw new AppError('development.errors.notCompleted');
    const history = [...audit.history, asEarlierMilestone(workbook)];
    const reportNumber = audit.reportNumber && nextReportNumber(await readEarlierHeads(sql), today());
    const head = { ...nextHead(audit, today(), t), reportNumber };
    const nextId = await insertAudit(sql, head, { seriesId: audit.seriesId, history });
    await alignSeries(sql, nextId);
    return nextId;
  });
}
