import type { Stroke } from '@/domain/drawing/stroke';
import { AppError } from '@/domain/errors';
import type { Signature, SignerRole } from '@/domain/ink/signature';
import { flushDrafts } from '@/services/autosave';
import { touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { fixReport, signaturesOfAudit, supersedeReport, validVersion } from '@/services/db/reportRows';
import type { Sql } from '@/services/db/sql';
import { audits, signatures } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { discardFiles } from '@/services/media/mediaFiles';
import { readCircumstances } from '@/services/report/attachments';
import { now, utcOffsetAt } from '@/utils/dates';
import { isBlank } from '@/utils/text';

import { withInkImage } from './inkImage';

interface Signer {
  role: SignerRole;
  name: string;
}

/** Within a transaction. The first signature fixes the report. */
export async function addSignature(sql: Sql, signature: Omit<Signature, 'versionId' | 'utcOffset'>): Promise<void> {
  const { auditId, signedAt } = signature;
  if ((await audits.get(sql, auditId)).state !== 'Completed') throw new AppError('ink.errors.notCompleted');
  let version = await validVersion(sql, auditId);
  if (!version) {
    const circumstances = await readCircumstances(sql, auditId);
    version = { id: newId(), auditId, number: circumstances.version, fixedAt: signedAt, supersededOn: null };
    await fixReport(sql, version, circumstances);
  }
  await signatures.insert(sql, { ...signature, versionId: version.id, utcOffset: utcOffsetAt(signedAt) });
  await touchAudit(sql, auditId);
}

export async function signReport(auditId: string, { role, name }: Signer, strokes: readonly Stroke[]): Promise<void> {
  if (isBlank(name)) throw new AppError('ink.errors.nameRequired');
  await flushDrafts();
  await withInkImage(strokes, (image) =>
    write((sql) => addSignature(sql, { id: newId(), auditId, role, name: name.trim(), ...image, signedAt: now() })),
  );
}

/** The last signature stays under its version, which is then superseded. */
export async function removeSignature(id: string): Promise<void> {
  const released = await write(async (sql) => {
    const { auditId, file } = await signatures.get(sql, id);
    const valid = await signaturesOfAudit(sql, auditId);
    if (!valid.some((signature) => signature.id === id)) throw new AppError('common.errors.gone');
    await (valid.length > 1 ? signatures.remove(sql, id) : supersedeReport(sql, auditId));
    await touchAudit(sql, auditId);
    return file;
  });
  await discardFiles([released]);
}
