import { isAnswered } from '@/domain/audits/answer';
import { assertEditable, type AuditHead } from '@/domain/audits/audit';
import { searchTextOf, tidyHead } from '@/domain/audits/head';
import { listSlots, WHOLE_AUDIT, type Slot } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { flushDrafts } from '@/services/autosave';
import { dropUnusedVersions } from '@/services/catalogues/unusedVersions';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { discardFiles } from '@/services/media/mediaFiles';
import { nextPosition } from '@/services/photos/arrange';
import { isBlank } from '@/utils/text';

import { catchUp } from './catchUp';
import { refreshResult, settleHead } from './createAudit';
import { alignPoints, assertStaysInSeries } from './series';

const AT_SLOTS = `WHERE auditId = ? AND questionId || '@' || scope IN (SELECT value FROM json_each(?))`;

export interface Loss {
  /** The tracks or steps that go. */
  scopes: string[];
  answers: number;
  inks: number;
  photos: number;
  points: number;
}

function droppedSlots({ audit, catalogue, slots }: Workbook, head: AuditHead): Slot[] {
  if (head.catalogueId !== audit.catalogueId) return slots;
  const kept = new Set(listSlots(head, catalogue).map(({ key }) => key));
  return slots.filter(({ key }) => !kept.has(key));
}

const keysOf = (slots: Slot[]): string => JSON.stringify(slots.map(({ key }) => key));

/** What saving this head would take off the audit's questions; null if nothing. */
export async function previewLoss(auditId: string, head: AuditHead): Promise<Loss | null> {
  await catchUp(auditId);
  return read(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const dropped = droppedSlots(workbook, tidyHead(head));
    const count = async (table: string): Promise<number> =>
      (await sql.all(`SELECT 1 FROM ${table} ${AT_SLOTS}`, auditId, keysOf(dropped))).length;
    const given = dropped.map(({ key }) => answerOf(workbook, key));
    const counts = {
      answers: given.filter(
        (answer) => isAnswered(answer) || !isBlank(answer.finding) || Object.keys(answer.evidence).length > 0,
      ).length,
      inks: await count('inks'),
      photos: await count('photos'),
      points: await count('shownPoints'),
    };
    const scopes = [...new Set(dropped.map(({ scope }) => scope))];
    return Object.values(counts).some(Boolean) ? { scopes, ...counts } : null;
  });
}

/** Photos and open points stay with the audit; all else goes. Returns the files to discard. */
async function vacate(sql: Sql, auditId: string, slots: Slot[]): Promise<string[]> {
  const values = [auditId, keysOf(slots)];
  const inkFiles = await sql.all<{ file: string }>(`SELECT file FROM inks ${AT_SLOTS}`, ...values);
  for (const table of ['answers', 'inks', 'documentLinks'])
    await sql.run(`DELETE FROM ${table} ${AT_SLOTS}`, ...values);
  const end = await nextPosition(sql, { auditId, ...WHOLE_AUDIT });
  await sql.run(`UPDATE photos SET inReport = 0, position = ? + rowid ${AT_SLOTS}`, end, ...values);
  for (const table of ['photos', 'shots', 'shownPoints']) {
    await sql.run(`UPDATE ${table} SET questionId = NULL, scope = '' ${AT_SLOTS}`, ...values);
  }
  return inkFiles.map(({ file }) => file);
}

export async function updateHead(auditId: string, given: AuditHead): Promise<void> {
  await flushDrafts();
  const files = await write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    assertEditable(workbook.audit);
    const { head } = await settleHead(sql, given);
    await assertStaysInSeries(sql, workbook.audit, head);
    const orphaned = await vacate(sql, auditId, droppedSlots(workbook, head));
    await audits.update(sql, auditId, { ...head, searchText: searchTextOf(head) });
    await refreshResult(sql, auditId);
    await alignPoints(sql, auditId);
    await dropUnusedVersions(sql);
    await touchAudit(sql, auditId);
    return orphaned;
  });
  await discardFiles(files);
}
