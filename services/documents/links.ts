import { slotRef, type SlotRef } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import { hasPlace, touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { documentLinks, documents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import type { Undoable } from '@/services/media/mediaFiles';

const THE_LINK = 'WHERE auditId = ? AND questionId = ? AND scope = ? AND documentId = ?';

/** An audit can cite its own documents and the general ones. Linking twice is linking once; a dropped slot gets no link. */
export async function addLink(sql: Sql, auditId: string, slot: SlotRef, documentId: string): Promise<void> {
  const owner = (await documents.get(sql, documentId)).auditId;
  if (owner !== null && owner !== auditId) throw new AppError('common.errors.gone');
  const existing = await documentLinks.select(sql, THE_LINK, auditId, slot.questionId, slot.scope, documentId);
  if (existing.length > 0 || !(await hasPlace(sql, auditId, slot))) return;
  await documentLinks.insert(sql, { id: newId(), auditId, ...slotRef(slot), documentId });
  await touchAudit(sql, auditId);
}

export const linkDocument = (auditId: string, slot: SlotRef, documentId: string): Promise<void> =>
  write((sql) => addLink(sql, auditId, slot, documentId));

/** The document itself stays. */
export async function unlinkDocument(auditId: string, slot: SlotRef, documentId: string): Promise<Undoable> {
  await write(async (sql) => {
    await sql.run(`DELETE FROM documentLinks ${THE_LINK}`, auditId, slot.questionId, slot.scope, documentId);
    await touchAudit(sql, auditId);
  });
  return { undo: () => linkDocument(auditId, slot, documentId) };
}
