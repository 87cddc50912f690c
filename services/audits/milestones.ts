import type { Translate } from '@/config/texts';
import type { Audit, AuditHead, AuditKind, EarlierMilestone } from '@/domain/audits/audit';
import { comparisonKey } from '@/domain/audits/comparison';
import { nextReportNumber } from '@/domain/audits/proposals';
import type { Workbook } from '@/domain/audits/workbook';
import { asEarlierMilestone, nextHead } from '@/domain/development/milestones';
import { AppError } from '@/domain/errors';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { SERIES_ORDER } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { audits, catalogues } from '@/services/db/tables';
import { today } from '@/utils/dates';

import { insertAudit } from './createAudit';
import { readEarlierHeads } from './earlierHeads';
import { alignSeries, successorOf } from './series';

export type MilestoneSummary = Audit & { comparisonKey: string };

/** The audits of a series, earliest first. */
export async function milestonesOf(
  sql: Sql,
  seriesId: string,
  kind: AuditKind = 'development',
): Promise<MilestoneSummary[]> {
  const found: MilestoneSummary[] = [];
  for (const audit of await audits.select(
    sql,
    `WHERE seriesId = ? AND kind = ? ORDER BY ${SERIES_ORDER}`,
    seriesId,
    kind,
  )) {
    found.push({ ...audit, comparisonKey: comparisonKey(audit, await catalogues.get(sql, audit.catalogueId)) });
  }
  return found;
}

/** Within a transaction: adds the audit that comes after this one in its series, and returns its id. */
export async function insertSuccessor(
  sql: Sql,
  last: Workbook,
  head: AuditHead,
  link: Pick<EarlierMilestone, 'followedUp'> = {},
): Promise<string> {
  const { audit } = last;
  const history = [...audit.history, { ...asEarlierMilestone(last), ...link }];
  const reportNumber = audit.reportNumber && nextReportNumber(await readEarlierHeads(sql), today());
  const id = await insertAudit(sql, { ...head, reportNumber }, { seriesId: audit.seriesId, history });
  await alignSeries(sql, id);
  return id;
}

/** Returns the id of the project's next audit, which is made if there is none. `t` words its title. */
export function startNextMilestone(auditId: string, t: Translate): Promise<string> {
  return write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const { audit } = workbook;
    const existing = await successorOf(sql, audit);
    if (existing) return existing.id;
    if (audit.kind !== 'development' || audit.state !== 'Completed')
      throw new AppError('development.errors.notCompleted');
    return insertSuccessor(sql, workbook, nextHead(audit, today(), t));
  });
}
