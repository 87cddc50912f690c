import { translator } from '@/config/texts';
import { photoName, zipNameOf } from '@/domain/transfer/names';
import { read } from '@/services/db/database';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { holdFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import type { Language } from '@/types/language';
import { safeFileName, uniqueNamer } from '@/utils/fileNames';

import { handOverDocuments } from './handOverDocuments';
import { zipFiles } from './zipFiles';

export interface HandOverOrder {
  auditId: string;
  language: Language;
  documentIds: string[];
}

/** The report, the photos that it releases in their flattened form, and the chosen documents. */
export async function makeHandOver(
  { auditId, language, documentIds }: HandOverOrder,
  job?: Job,
): Promise<LabelledFile> {
  const t = translator(language);
  const { loadReport, releasedPhotos, reportFiles } = await import('@/services/report/exportReport');
  const report = await loadReport(auditId, language);
  const { audit } = report.source.workbook;
  const chosen = (await read((sql) => handOverDocuments(sql, auditId))).filter(({ id }) => documentIds.includes(id));

  const freePath = uniqueNamer();
  const media = [
    ...releasedPhotos(report).map((released) => ({
      path: freePath(`${t('common.places.photos')}/${photoName(audit, released, t)}`),
      mediaFile: released.photo.file,
    })),
    ...chosen.map(({ name, file }) => ({
      path: freePath(`${t('common.places.documents')}/${safeFileName(name)}`),
      mediaFile: file,
    })),
  ];
  const release = holdFiles(media.map(({ mediaFile }) => mediaFile));
  let papers: LabelledFile[] = [];
  try {
    papers = await reportFiles(report);
    const entries = [...papers.map(({ name, uri }) => ({ path: name, uri })), ...media];
    return await zipFiles(zipNameOf(t('transfer.names.handOver'), audit), entries, job);
  } finally {
    await Promise.all([release(), ...papers.map(({ uri }) => fileStore.release(uri))]).catch(reportProblem);
  }
}
