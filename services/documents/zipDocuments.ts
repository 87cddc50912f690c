import type { AuditDocument } from '@/domain/documents/document';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { holdFiles } from '@/services/media/mediaFiles';
import { zipFiles } from '@/services/transfer/zipFiles';
import { safeFileName, uniqueNamer } from '@/utils/fileNames';

/** Documents of different places can share a name; in the zip the later ones get a number. */
export async function zipDocuments(chosen: AuditDocument[], title: string, job?: Job): Promise<LabelledFile> {
  const freeName = uniqueNamer();
  const entries = chosen.map(({ name, file }) => ({ path: freeName(safeFileName(name)), mediaFile: file }));
  const release = holdFiles(chosen.map(({ file }) => file));
  return zipFiles(safeFileName(`${title}.zip`), entries, job).finally(release);
}
