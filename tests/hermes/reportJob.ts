import { buildWorkbook } from '@/domain/audits/workbook';
import { reportCsv } from '@/domain/report/csv';
import { pagesHtml } from '@/domain/report/html/pagesHtml';
import { layOutPages } from '@/domain/report/pages/pages';
import { paperOf } from '@/domain/report/paper/paper';
import { buildReport } from '@/domain/report/report';

/** From the answers to what expo-print and the CSV get, with nothing of the device. */
export default function reportJob({ stored, attachments, language, dataUris }) {
  const workbook = buildWorkbook(stored);
  const report = buildReport(workbook, attachments, language, '2027-01-06');
  const pages = layOutPages(paperOf(report));
  return {
    overall: workbook.result.overall,
    sections: report.sections,
    pageCount: pages.pages.length,
    html: pagesHtml(pages, dataUris),
    csv: reportCsv(report),
  };
}
