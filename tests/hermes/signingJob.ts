import { buildWorkbook } from '@/domain/audits/workbook';
import { editionOf } from '@/domain/report/edition';
import { buildReport } from '@/domain/report/report';
import { packEditions, unpackEditions } from '@/domain/report/signed/version';

/** From the answers to what a first signature stores, and back. */
export default function signingJob({ stored, attachments }) {
  const workbook = buildWorkbook(stored);
  const edition = (language) => editionOf(buildReport(workbook, attachments, language, '2027-01-06'));
  const content = packEditions({ de: edition('de'), en: edition('en') });
  return { content, editions: unpackEditions(content) };
}
