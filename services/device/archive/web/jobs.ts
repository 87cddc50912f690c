import { AppError } from '@/domain/errors';
import type { Manifest } from '@/domain/transfer/manifest';
import { forEachFile } from '@/utils/promises';

import type { ArchiveEntry, Job, MediaPair } from '../types';
import { opfsFolder } from '../../fileStore/index.web';
import { holding } from './holding';
import { haveSameBytes, listZip, readZip, readZipEntry, writeZip, type ByteSink } from './zipStreams';

export type GivenSource = { path: string } & ({ blob: Blob } | { mediaFile: string });

/** What a worker can do with a file, and the DOM's types leave out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<{ write(chunk: Uint8Array): number; close(): void }>;
}

const fileIn = (folder: FileSystemDirectoryHandle, name: string, create = false): Promise<WorkerFileHandle> =>
  folder.getFileHandle(name, { create }) as Promise<WorkerFileHandle>;

const contentOf = (file: WorkerFileHandle): Promise<File> => holding(file, file.getFile());

const workFolder = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await opfsFolder('scratch')).getDirectoryHandle(name, { create: true });

const blobOf = async (source: GivenSource, media: FileSystemDirectoryHandle): Promise<Blob> =>
  'blob' in source ? source.blob : contentOf(await fileIn(media, source.mediaFile));

async function fileSink(file: WorkerFileHandle): Promise<ByteSink> {
  const access = await holding(file, file.createSyncAccessHandle());
  function write(chunk: Uint8Array): void {
    if (access.write(chunk) !== chunk.length) throw new AppError('common.errors.storageFull');
  }
  return { write, close: () => access.close() };
}

/** The browser's archive work, which runs in a worker. `work` names a folder of the scratch folder. */
export const archiveJobs = {
  async pack(
    { work, sources, manifest }: { work: string; sources: GivenSource[]; manifest?: Manifest },
    job: Job,
  ): Promise<{ zip: File; manifest?: Manifest }> {
    const media = await opfsFolder('media');
    const target = await fileIn(await workFolder(work), 'archive.zip', true);
    const inputs = sources.map((source) => ({ path: source.path, open: () => blobOf(source, media) }));
    const listed = await writeZip({ inputs, manifest }, await fileSink(target), job);
    return { zip: await contentOf(target), manifest: listed };
  },

  list: ({ zip }: { zip: Blob }): Promise<ArchiveEntry[]> => listZip(zip),

  read: ({ zip, entry }: { zip: Blob; entry: ArchiveEntry }): Promise<Uint8Array> => readZipEntry(zip, entry),

  async unpack(order: { work: string; zip: Blob; folder: string; entries: ArchiveEntry[] }, job: Job): Promise<void> {
    const target = await workFolder(order.work);
    const open = async ({ path }: ArchiveEntry): Promise<ByteSink> =>
      fileSink(await fileIn(target, path.slice(order.folder.length), true));
    await readZip(order.zip, order.entries, open, job);
  },

  async differing({ work, names }: { work: string; names: string[] }): Promise<string[]> {
    const [unpacked, media] = await Promise.all([workFolder(work), opfsFolder('media')]);
    const differing: string[] = [];
    await forEachFile(names, async (name) => {
      const [theirs, ours] = [
        await contentOf(await fileIn(unpacked, name)),
        await contentOf(await fileIn(media, name)),
      ];
      if (!(await haveSameBytes(theirs, ours))) differing.push(name);
    });
    return differing;
  },

  async keep({ work, pairs }: { work: string; pairs: MediaPair[] }): Promise<void> {
    const [unpacked, media] = await Promise.all([workFolder(work), opfsFolder('media')]);
    await forEachFile(pairs, async ([name, mediaFile]) => {
      const file = await fileIn(unpacked, name);
      await holding(file, file.move(media, mediaFile));
    });
  },
};

export type ArchiveJobs = typeof archiveJobs;
