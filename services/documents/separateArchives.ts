import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { recogniseArchive } from '@/services/transfer/recognise';

async function isOurArchive(file: IncomingFile): Promise<boolean> {
  const mayBeZip =
    /\.zip$/i.test(file.name) || String.fromCharCode(...(await fileStore.readBytes(file.uri, 2))) === 'PK';
  return mayBeZip && recogniseArchive(file);
}

/** Backups and audit packages have a flow of their own. Any other zip is an ordinary document. */
export async function separateArchives(
  files: IncomingFile[],
): Promise<Record<'archives' | 'ordinary', IncomingFile[]>> {
  const archives: IncomingFile[] = [];
  const ordinary: IncomingFile[] = [];
  for (const file of files) {
    // A file that cannot be read fails again in the import, which names the cause beside it.
    const isArchive = await isOurArchive(file).catch(() => false);
    (isArchive ? archives : ordinary).push(file);
  }
  return { archives, ordinary };
}
