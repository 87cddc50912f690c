import type { Stroke } from '@/domain/drawing/stroke';
import { AppError } from '@/domain/errors';
import type { SignerRole } from '@/domain/ink/signature';
import { flushDrafts } from '@/services/autosave';
import { write } from '@/services/db/database';
import { signaturesOfAudit } from '@/services/db/noteRows';
import { audits, signatures } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { discardFiles } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';
import { isBlank } from '@/utils/text';

import { withInkImage } from './inkImage';

interface Signer {
  role: SignerRole;
  name: string;
}

/** Neither command here calls `touchAudit`, or a second signature would count as a change made after the first. */
export async function signReport(auditId: string, { role, name }: Signer, strokes: readonly Stroke[]): Promise<void> {
  if (isBlank(name)) throw new AppError('ink.errors.nameRequired');
  await flushDrafts();
  await withInkImage(strokes, (image) =>
    write(async (sql) => {
      if ((await audits.get(sql, auditId)).state !== 'Completed') throw new AppError('ink.errors.notCompleted');
      const signedAt = now();
      await signatures.insert(sql, { id: newId(), auditId, role, name: name.trim(), ...image, signedAt });
      await audits.update(sql, auditId, { updatedAt: signedAt });
    }),
  );
}

export async function removeSignature(id: string): Promise<void> {
  const removed = await write(async (sql) => {
    const { auditId, file } = await signatures.get(sql, id);
    await signatures.remove(sql, id);
    const wasLast = (await signaturesOfAudit(sql, auditId)).length === 0;
    await audits.update(sql, auditId, { updatedAt: now(), ...(wasLast && { changedAfterSigning: false }) });
    return file;
  });
  await discardFiles([removed]);
}
