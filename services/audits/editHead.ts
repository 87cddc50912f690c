import { assertEditable, type AuditHead } from '@/domain/audits/audit';
import { searchTextOf } from '@/domain/audits/head';
import { narrowing, type Loss } from '@/domain/audits/loss';
import { slotsWithout, type Slot } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';
import { flushDrafts } from '@/services/autosave';
import { dropUnusedVersions } from '@/services/catalogues/unusedVersions';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { discardFiles } from '@/services/media/mediaFiles';

import { catchUp } from './catchUp';
import { refreshResult, settleHead } from './createAudit';
import { alignPoints, assertStaysInSeries, returnPoints } from './series';
import { countAt, vacate } from './vacate';

interface HeadChange {
  workbook: Workbook;
  head: AuditHead;
  /** The slots that the audit will have of this catalogue, and those that it loses. */
  after: Slot[];
  dropped: Slot[];
}

async function planChange(sql: Sql, auditId: string, given: AuditHead): Promise<HeadChange> {
  const workbook = await requireWorkbook(sql, auditId);
  assertEditable(workbook.audit);
  const { head, slots } = await settleHead(sql, given);
  await assertStaysInSeries(sql, workbook.audit, head);
  const after = head.catalogueId === workbook.audit.catalogueId ? slots : [];
  return { workbook, head, after, dropped: slotsWithout(workbook.slots, after) };
}

/** What saving this head would take off the audit's questions; null if nothing. */
export async function previewLoss(auditId: string, given: AuditHead): Promise<Loss | null> {
  await catchUp(auditId);
  return read(async (sql) => {
    const { workbook, after, dropped } = await planChange(sql, auditId, given);
    const items = await countAt(sql, workbook, dropped);
    return Object.keys({ ...items.deleted, ...items.kept }).length > 0
      ? { ...narrowing(dropped, after), ...items }
      : null;
  });
}

export async function updateHead(auditId: string, given: AuditHead): Promise<void> {
  await flushDrafts();
  const files = await write(async (sql) => {
    const { workbook, head, after, dropped } = await planChange(sql, auditId, given);
    const orphaned = await vacate(sql, auditId, dropped);
    await audits.update(sql, auditId, { ...head, searchText: searchTextOf(head) });
    await refreshResult(sql, auditId);
    await returnPoints(sql, auditId, slotsWithout(after, workbook.slots));
    await alignPoints(sql, auditId);
    await dropUnusedVersions(sql);
    await touchAudit(sql, auditId);
    return orphaned;
  });
  await discardFiles(files);
}
