import { listGaps, storedResult, type Gap } from '@/domain/audits/workbook';
import { AppError } from '@/domain/errors';
import { dropUnusedVersions } from '@/services/catalogues/unusedVersions';
import { hasSignatures, requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { writeToFreeSpace } from '@/services/db/reserve';
import { dropUnshownPoints } from '@/services/db/pointRows';
import { supersedeReport } from '@/services/db/reportRows';
import { audits } from '@/services/db/tables';
import { discardFiles, surrenderFilesOf } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

import { catchUp } from './catchUp';
import { alignPoints, alignSeries } from './series';

/** Completes the audit, or returns what is missing and changes nothing. */
export async function completeAudit(auditId: string): Promise<Gap[]> {
  await catchUp(auditId);
  return write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const gaps = listGaps(workbook);
    if (gaps.length > 0 || workbook.audit.state === 'Completed') return gaps;
    const completedAt = now();
    await audits.update(sql, auditId, {
      ...storedResult(workbook.result),
      state: 'Completed',
      completedAt,
      updatedAt: completedAt,
    });
    await alignSeries(sql, auditId);
    return [];
  });
}

/** A signed report becomes an earlier version. */
export function reopenAudit(auditId: string): Promise<void> {
  return write(async (sql) => {
    if ((await audits.get(sql, auditId)).state !== 'Completed') return;
    await supersedeReport(sql, auditId);
    await audits.update(sql, auditId, { state: 'InProgress', completedAt: null });
    await alignSeries(sql, auditId);
    await touchAudit(sql, auditId);
  });
}

/** `onGone` is called once its rows are, since its files can take seconds more. */
export async function deleteAudit(auditId: string, onGone?: () => void): Promise<void> {
  const files = await writeToFreeSpace(async (sql) => {
    const owned = await surrenderFilesOf(sql, auditId);
    await alignPoints(sql, auditId);
    await audits.remove(sql, auditId);
    await dropUnshownPoints(sql);
    await dropUnusedVersions(sql);
    return owned;
  });
  onGone?.();
  await discardFiles(files);
}

/** The summary stays editable on a completed audit until someone signs. */
export function saveSummary(auditId: string, field: 'strengths' | 'improvements', text: string): Promise<void> {
  return write(async (sql) => {
    if (await hasSignatures(sql, auditId)) throw new AppError('audits.errors.signed');
    await audits.update(sql, auditId, { [field]: text, updatedAt: now() });
  });
}
