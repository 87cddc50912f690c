import { archive } from '@/services/device/archive';
import type { ArchiveSource, Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { withRoomOfExportCopies } from '@/services/media/exportCopies';

/** Packs files into a temporary zip. `name` ends in `.zip`; it and the paths must be safe, and the paths unique. */
export async function zipFiles(name: string, entries: ArchiveSource[], job?: Job): Promise<LabelledFile> {
  return { name, mime: 'application/zip', uri: await withRoomOfExportCopies(() => archive.pack(name, entries, job)) };
}
