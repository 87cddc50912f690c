import { picturesIn } from '@/domain/report/edition';
import { layOutInSteps } from '@/domain/report/pages/pages';
import { paperOf, type Printable } from '@/domain/report/paper/paper';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { printer } from '@/services/device/printer';
import { partOf, runInSteps } from '@/services/jobs';
import { holdFiles, withPassingFiles } from '@/services/media/mediaFiles';
import { findLostPictures } from '@/services/photos/lostPictures';
import { safeFileName } from '@/utils/fileNames';

import { withSharperPhotos } from './sharperPhotos';

const SHARE_OF_LAYOUT = 0.3;

async function print(printable: Printable, job: Job): Promise<string> {
  const paper = paperOf(printable);
  const lost = await findLostPictures(paper.pictures);
  const pages = await runInSteps(layOutInSteps(paper, lost), partOf(job, 0, SHARE_OF_LAYOUT));
  return printer.toPdf(pages, partOf(job, SHARE_OF_LAYOUT, 1));
}

/** Any document of sections as a temporary PDF. */
export async function pdfFile(printable: Printable, job: Job = {}): Promise<LabelledFile> {
  // The pictures stay while they are printed, even if the user deletes one meanwhile.
  const release = holdFiles(picturesIn(printable.sections).flatMap(({ file, largeFile = file }) => [file, largeFile]));
  try {
    const uri = await withPassingFiles(async (add) => print(await withSharperPhotos(printable, add), job));
    return { name: safeFileName(`${printable.name}.pdf`), mime: 'application/pdf', uri };
  } finally {
    await release();
  }
}
