import { reportCsv } from '@/domain/report/csv';
import { buildReport, type Report } from '@/domain/report/report';
import type { ReleasedPhoto } from '@/domain/report/source';
import { catchUp } from '@/services/audits/catchUp';
import { requireWorkbook } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';
import { safeFileName } from '@/utils/fileNames';

import { readAttachments } from './attachments';
import { pdfFile } from './pdfFile';

/** The audit at one moment, with the last keystroke and the last shot. Files made from one report agree. */
export async function loadReport(auditId: string, language: Language): Promise<Report> {
  await catchUp(auditId);
  return read(async (sql) =>
    buildReport(await requireWorkbook(sql, auditId), await readAttachments(sql, auditId), language, today()),
  );
}

export async function csvFile(report: Report): Promise<LabelledFile> {
  const [name, mime] = [safeFileName(`${report.name}.csv`), 'text/csv'];
  return { name, mime, uri: await fileStore.scratch(name, reportCsv(report), mime) };
}

/** The PDF and the CSV. */
export const reportFiles = async (report: Report, job?: Job): Promise<LabelledFile[]> => [
  await pdfFile(report, job),
  await csvFile(report),
];

/** Every photo of a question, and the ticked ones of the whole audit, in the report's order and with its numbers. */
export const releasedPhotos = ({ source }: Report): ReleasedPhoto[] => [...source.released.values()];
