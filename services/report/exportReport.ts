import { editionOf, type Edition } from '@/domain/report/edition';
import { buildReport } from '@/domain/report/report';
import { catchUp } from '@/services/audits/catchUp';
import { requireWorkbook } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import { readSignedEdition } from '@/services/db/reportRows';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';
import { safeFileName } from '@/utils/fileNames';

import { readAttachments } from './attachments';
import { pdfFile } from './pdfFile';

/**
 * The signed report if there is one, or that earlier version. Otherwise the audit at this moment, with the last
 * keystroke and the last shot. Files made from one edition agree.
 */
export async function loadReport(auditId: string, language: Language, versionId?: string): Promise<Edition> {
  await catchUp(auditId);
  return read(async (sql) => {
    const signed = await readSignedEdition(sql, auditId, language, versionId);
    if (signed) return signed;
    const [workbook, attachments] = [await requireWorkbook(sql, auditId), await readAttachments(sql, auditId)];
    return editionOf(buildReport(workbook, attachments, language, today()));
  });
}

export async function csvFile(report: Edition): Promise<LabelledFile> {
  const [name, mime] = [safeFileName(`${report.name}.csv`), 'text/csv'];
  return { name, mime, uri: await fileStore.scratch(name, report.csv, mime) };
}

/** The PDF and the CSV. */
export const reportFiles = async (report: Edition, job?: Job): Promise<LabelledFile[]> => [
  await pdfFile(report, job),
  await csvFile(report),
];
