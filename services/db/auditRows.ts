import type { Answer, EarlierAnswer } from '@/domain/audits/answer';
import { assertEditable, type Audit } from '@/domain/audits/audit';
import { listSlots, slotKey, type Placement, type SlotRef } from '@/domain/audits/slots';
import { buildWorkbook, type Workbook } from '@/domain/audits/workbook';
import { AppError } from '@/domain/errors';
import { now } from '@/utils/dates';

import { readCatalogue } from './catalogueRows';
import type { Sql } from './sql';
import { answers, audits, earlierAnswers } from './tables';

const OF_AUDIT = 'WHERE auditId = ?';

/** The audit as stored, or null if it is gone. */
export async function readWorkbook(sql: Sql, auditId: string): Promise<Workbook | null> {
  const audit = await audits.find(sql, auditId);
  const catalogue = audit && (await readCatalogue(sql, audit.catalogueId));
  if (!audit || !catalogue) return null;

  const given = new Map<string, Answer>();
  for (const { auditId: _, questionId, scope, updatedAt, ...answer } of await answers.select(sql, OF_AUDIT, auditId)) {
    given.set(slotKey({ questionId, scope }), answer);
  }
  const earlierRows = audit.history.length > 0 ? await earlierAnswers.select(sql, OF_AUDIT, auditId) : [];
  const earlier = new Map<string, EarlierAnswer>(earlierRows.map((row) => [slotKey(row), row]));
  const inked = await sql.all<SlotRef>(`SELECT questionId, scope FROM inks ${OF_AUDIT} AND noteId IS NULL`, auditId);
  return buildWorkbook({ audit, catalogue, answers: given, earlier, inked: new Set(inked.map(slotKey)) });
}

export async function requireWorkbook(sql: Sql, auditId: string): Promise<Workbook> {
  const workbook = await readWorkbook(sql, auditId);
  if (!workbook) throw new AppError('common.errors.gone');
  return workbook;
}

/** Whether the audit still has this slot. Editing its scope can remove one that an Undo or a slow job refers to. */
export async function hasPlace(sql: Sql, auditId: string, place: Placement): Promise<boolean> {
  if (place.questionId === null) return true;
  const audit = await audits.get(sql, auditId);
  const catalogue = await readCatalogue(sql, audit.catalogueId);
  return catalogue !== null && listSlots(audit, catalogue).some(({ key }) => key === slotKey(place));
}

/** The audit, unless it is gone or completed: the gate for head data, answers, photos and a finding's ink. */
export async function requireEditable(sql: Sql, auditId: string): Promise<Audit> {
  const audit = await audits.get(sql, auditId);
  assertEditable(audit);
  return audit;
}

export const hasSignatures = async (sql: Sql, auditId: string): Promise<boolean> =>
  (await sql.first('SELECT 1 FROM reportVersions WHERE auditId = ? AND supersededOn IS NULL', auditId)) !== null;

/** Part of every change to something that belongs to an audit. */
export async function touchAudit(sql: Sql, auditId: string): Promise<void> {
  await sql.run('UPDATE audits SET updatedAt = ? WHERE id = ?', now(), auditId);
}
