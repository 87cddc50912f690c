import { translator, type Translate } from '@/config/texts';
import type { HandedPhoto } from '@/domain/report/edition';
import { loadPlan, planWorkbookFile } from '@/services/actionPlan/exportPlan';
import { read } from '@/services/db/database';
import type { ArchiveSource, Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { partOf } from '@/services/jobs';
import { holdFiles } from '@/services/media/mediaFiles';
import { findLostPictures } from '@/services/photos/lostPictures';
import { reportProblem } from '@/services/problems';
import { loadReport, reportFiles } from '@/services/report/exportReport';
import type { Language } from '@/types/language';
import { safeFileName, uniqueNamer } from '@/utils/fileNames';

import { handOverDocuments } from './handOverDocuments';
import { zipFiles } from './zipFiles';

const SHARE_OF_REPORT = 0.5;

export interface HandOverOrder {
  auditId: string;
  language: Language;
  documentIds: string[];
}

/** A lost photo goes as its report copy or, failing that, as a note of the same name, whose URI joins `notes`. */
async function photoEntries(
  shown: { path: string; photo: HandedPhoto }[],
  t: Translate,
  notes: string[],
): Promise<ArchiveSource[]> {
  const lost = await findLostPictures(shown.map(({ photo }) => photo.largeFile));
  const standIns = shown.flatMap(({ photo }) => (lost.has(photo.largeFile) ? photo.file : []));
  for (const file of await findLostPictures(standIns)) lost.add(file);
  const entries: ArchiveSource[] = [];
  for (const { path, photo } of shown) {
    const mediaFile = [photo.largeFile, photo.file].find((file) => !lost.has(file));
    if (mediaFile) entries.push({ path, mediaFile });
    else {
      const uri = await fileStore.scratch('lost.txt', t('report.lostPicture', { name: path }), 'text/plain');
      notes.push(uri);
      entries.push({ path: `${path}.txt`, uri });
    }
  }
  return entries;
}

/** The report, its action plan, the photos that it releases in their flattened form, and the chosen documents. */
export async function makeHandOver(
  { auditId, language, documentIds }: HandOverOrder,
  job: Job = {},
): Promise<LabelledFile> {
  const t = translator(language);
  const report = await loadReport(auditId, language);
  const chosen = (await read((sql) => handOverDocuments(sql, auditId))).filter(({ id }) => documentIds.includes(id));

  const freePath = uniqueNamer();
  const shown = report.handOver.photos.map((photo) => ({
    path: freePath(`${t('common.places.photos')}/${photo.name}`),
    photo,
  }));
  const documents = chosen.map(({ name, file }) => ({
    path: freePath(`${t('common.places.documents')}/${safeFileName(name)}`),
    mediaFile: file,
  }));
  const release = holdFiles([
    ...shown.flatMap(({ photo }) => [photo.largeFile, photo.file]),
    ...chosen.map(({ file }) => file),
  ]);
  const notes: string[] = [];
  let papers: LabelledFile[] = [];
  try {
    papers = await reportFiles(report, partOf(job, 0, SHARE_OF_REPORT));
    const plan = await loadPlan(auditId, language);
    if (plan.lines.length > 0) papers.push(await planWorkbookFile(plan));
    const pictures = await photoEntries(shown, t, notes);
    const entries = [...papers.map(({ name, uri }) => ({ path: name, uri })), ...pictures, ...documents];
    return await zipFiles(report.handOver.name, entries, partOf(job, SHARE_OF_REPORT, 1));
  } finally {
    await Promise.all([
      release(),
      ...[...papers.map(({ uri }) => uri), ...notes].map((uri) => fileStore.release(uri)),
    ]).catch(reportProblem);
  }
}
