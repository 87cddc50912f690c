import type { Difference } from '@/domain/changes/differences';
import type { Sql } from '@/services/db/sql';
import { isFileColumn } from '@/services/db/structure';
import { table } from '@/services/db/table';
import type { Instant } from '@/types/time';

import type { Row } from './auditRecords';
import type { WholeAudit } from './putAudit';

/** What changed the audit. Each kind has its texts under `auditUndo`. */
export type UndoKind = 'merge' | 'replace' | 'actionPlan';

export interface AuditUndo {
  withinAudit: string;
  kind: UndoKind;
  madeAt: Instant;
}

export interface UndoContent {
  earlier: WholeAudit;
  /** What was changed in open points, which other audits may show too. */
  pointChanges: Difference[];
  /** What was changed in general documents. */
  generalChanges: Difference[];
  /** The audit's `fingerprint` straight afterwards. */
  fingerprint: string;
}

type StoredContent = Omit<UndoContent, 'earlier'> & {
  earlier: Omit<WholeAudit, 'records'>;
  records: [string, Row[]][];
};

export const readAuditUndo = (sql: Sql, auditId: string): Promise<AuditUndo | null> =>
  sql.first('SELECT withinAudit, kind, madeAt FROM auditUndos WHERE withinAudit = ?', auditId);

export const listAuditUndos = (sql: Sql): Promise<AuditUndo[]> =>
  sql.all('SELECT withinAudit, kind, madeAt FROM auditUndos');

export async function readUndoContent(sql: Sql, auditId: string): Promise<UndoContent | null> {
  const row = await sql.first<{ content: string }>('SELECT content FROM auditUndos WHERE withinAudit = ?', auditId);
  if (!row) return null;
  const { earlier, records, ...rest } = JSON.parse(row.content) as StoredContent;
  return { ...rest, earlier: { ...earlier, records: new Map(records) } };
}

/** Returns the files to discard. */
export async function removeAuditUndo(sql: Sql, auditId: string): Promise<string[]> {
  const kept = await sql.all<{ file: string }>('SELECT file FROM auditUndoFiles WHERE withinAudit = ?', auditId);
  await sql.run('DELETE FROM auditUndos WHERE withinAudit = ?', auditId);
  return kept.map(({ file }) => file);
}

export async function removeAllAuditUndos(copy: Sql): Promise<void> {
  await copy.script('DELETE FROM auditUndoFiles; DELETE FROM auditUndos');
}

/** In place of the audit's earlier one. Returns the files to discard. */
export async function writeAuditUndo(sql: Sql, undo: AuditUndo, content: UndoContent): Promise<string[]> {
  const { withinAudit, kind, madeAt } = undo;
  const { records, ...earlier } = content.earlier;
  const stored: StoredContent = { ...content, earlier, records: [...records] };
  const replaced = [...content.pointChanges, ...content.generalChanges].map(({ theirs }) => theirs.values ?? {});
  const cells = [...records.values(), replaced].flat().flatMap((row) => Object.entries(row));
  const files = new Set(cells.flatMap(([column, value]) => (isFileColumn(column) && value ? [value] : [])));
  const released = await removeAuditUndo(sql, withinAudit);
  await sql.run('INSERT INTO auditUndos VALUES (?, ?, ?, ?)', withinAudit, kind, madeAt, JSON.stringify(stored));
  await table('auditUndoFiles').insert(
    sql,
    [...files].map((file) => ({ withinAudit, file })),
  );
  return released;
}
