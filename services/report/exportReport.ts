import { reportCsv } from '@/domain/report/csv';
import { paperOf, type Paper } from '@/domain/report/paper/paper';
import { buildReport, type Report } from '@/domain/report/report';
import type { ReleasedPhoto } from '@/domain/report/source';
import { catchUp } from '@/services/audits/catchUp';
import { requireWorkbook } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { printer } from '@/services/device/printer';
import { selfContainedHtml } from '@/services/device/printer/selfContainedHtml';
import { holdFiles } from '@/services/media/mediaFiles';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';
import { safeFileName } from '@/utils/fileNames';

import { readAttachments } from './attachments';

const MIMES = { pdf: 'application/pdf', csv: 'text/csv', html: 'text/html' };

/** The audit at one moment, with the last keystroke and the last shot. Files made from one report agree. */
export async function loadReport(auditId: string, language: Language): Promise<Report> {
  await catchUp(auditId);
  return read(async (sql) =>
    buildReport(await requireWorkbook(sql, auditId), await readAttachments(sql, auditId), language, today()),
  );
}

const labelOf = ({ name }: Report, ending: keyof typeof MIMES): Omit<LabelledFile, 'uri'> => ({
  name: safeFileName(`${name}.${ending}`),
  mime: MIMES[ending],
});

async function textFile(report: Report, ending: keyof typeof MIMES, text: string): Promise<LabelledFile> {
  const { name, mime } = labelOf(report, ending);
  return { name, mime, uri: await fileStore.scratch(name, text, mime) };
}

/** The pictures stay while they are printed, even if the user deletes one meanwhile. */
const withPictures = <Result>(paper: Paper, work: (paper: Paper) => Promise<Result>): Promise<Result> =>
  work(paper).finally(holdFiles(paper.pictures));

const pdfFile = async (report: Report, paper: Paper): Promise<LabelledFile> => ({
  ...labelOf(report, 'pdf'),
  uri: await withPictures(paper, printer.toPdf),
});

export const preparePdf = (report: Report): (() => void) => printer.prepare(() => paperOf(report));

export const csvFile = (report: Report): Promise<LabelledFile> => textFile(report, 'csv', reportCsv(report));

/** The PDF; or, where it would lack characters, the print dialog that can make a whole one. */
export async function pdfOrDialog(report: Report): Promise<LabelledFile | (() => Promise<void>)> {
  const paper = paperOf(report);
  return printer.canDraw(paper.text) ? pdfFile(report, paper) : () => withPictures(paper, printer.openDialog);
}

/** The PDF and the CSV. A PDF that lacks characters says so, and is joined by the whole report as HTML. */
export async function reportFiles(report: Report): Promise<LabelledFile[]> {
  const paper = paperOf(report);
  if (printer.canDraw(paper.text)) return [await pdfFile(report, paper), await csvFile(report)];
  return [
    await pdfFile(report, paperOf(report, report.source.t('report.lossyNote'))),
    await csvFile(report),
    await textFile(report, 'html', await withPictures(paper, selfContainedHtml)),
  ];
}

/** Every photo of a question, and the ticked ones of the whole audit, in the report's order and with its numbers. */
export const releasedPhotos = ({ source }: Report): ReleasedPhoto[] => [...source.released.values()];
