import { AppError } from '@/domain/errors';

import type { ArchiveEntry, Job, MediaPair } from '../types';
import { blobSource } from './blobSource';
import { chunksOf, forEachAtOnce, readChunk, recycle, type ByteSink, type ByteSource } from './byteStreams';
import { opfsFolder } from '../../fileStore/index.web';
import { countFileGarbage, holding } from './garbage';
import { listZip, readZip, readZipEntry, writeZip } from './zipStreams';

export type GivenSource = { path: string } & ({ blob: Blob } | { mediaFile: string });

/** What a worker can do with a file, and the DOM's types leave out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(options?: { mode: 'read-only' }): Promise<{
    getSize(): number;
    read(into: Uint8Array, options: { at: number }): number;
    write(chunk: Uint8Array): number;
    close(): void;
  }>;
}

async function fileIn(folder: FileSystemDirectoryHandle, name: string, create = false): Promise<WorkerFileHandle> {
  countFileGarbage();
  return (await folder.getFileHandle(name, { create })) as WorkerFileHandle;
}

const workFolder = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await opfsFolder('scratch')).getDirectoryHandle(name, { create: true });

function reading<Result>(zip: Blob, work: (source: ByteSource) => Promise<Result>): Promise<Result> {
  const source = blobSource(zip);
  return work(source).finally(source.close);
}

/** Reads straight from the disk, where a blob's bytes would pass through the browser's main process. */
async function fileSource(folder: FileSystemDirectoryHandle, name: string): Promise<ByteSource> {
  const file = await fileIn(folder, name);
  const access = await holding(file, file.createSyncAccessHandle({ mode: 'read-only' }));
  function read(target: Uint8Array, at: number): void {
    if (access.read(target, { at }) !== target.length) throw new Error(`${name} ends early`);
  }
  return { size: access.getSize(), read, close: () => access.close() };
}

async function fileSink(file: WorkerFileHandle): Promise<ByteSink> {
  const access = await holding(file, file.createSyncAccessHandle());
  function write(chunk: Uint8Array): void {
    if (access.write(chunk) !== chunk.length) throw new AppError('common.errors.storageFull');
  }
  return { write, close: () => access.close() };
}

async function haveSameBytes(a: ByteSource, b: ByteSource): Promise<boolean> {
  if (a.size !== b.size) return false;
  let position = 0;
  for await (const ofA of chunksOf(a)) {
    const ofB = await readChunk(b, position);
    // IndexedDB's key order is the one native comparison of bytes that a browser offers.
    if (indexedDB.cmp(ofA, ofB) !== 0) return false;
    position += ofA.length;
    [ofA, ofB].forEach(recycle);
  }
  return true;
}

/** The browser's archive work, which runs in a worker. `work` names a folder of the scratch folder. */
export const archiveJobs = {
  async pack({ work, sources }: { work: string; sources: GivenSource[] }, job: Job): Promise<File> {
    const media = await opfsFolder('media');
    const target = await fileIn(await workFolder(work), 'archive.zip', true);
    const inputs = sources.map((source) => ({
      path: source.path,
      open: async () => ('blob' in source ? blobSource(source.blob) : fileSource(media, source.mediaFile)),
    }));
    await writeZip(inputs, await fileSink(target), job);
    return holding(target, target.getFile());
  },

  list: ({ zip }: { zip: Blob }): Promise<ArchiveEntry[]> => reading(zip, listZip),

  read: ({ zip, entry }: { zip: Blob; entry: ArchiveEntry }): Promise<Uint8Array> =>
    reading(zip, (source) => readZipEntry(source, entry)),

  async unpack(order: { work: string; zip: Blob; folder: string; entries: ArchiveEntry[] }, job: Job): Promise<void> {
    const target = await workFolder(order.work);
    const open = async ({ path }: ArchiveEntry): Promise<ByteSink> =>
      fileSink(await fileIn(target, path.slice(order.folder.length), true));
    await reading(order.zip, (source) => readZip(source, order.entries, open, job));
  },

  async differing({ work, names }: { work: string; names: string[] }): Promise<string[]> {
    const folders = await Promise.all([workFolder(work), opfsFolder('media')]);
    const differing: string[] = [];
    await forEachAtOnce(names, async (name) => {
      const sources: ByteSource[] = [];
      try {
        for (const folder of folders) sources.push(await fileSource(folder, name));
        if (!(await haveSameBytes(...(sources as [ByteSource, ByteSource])))) differing.push(name);
      } finally {
        for (const source of sources) source.close();
      }
    });
    return differing;
  },

  async keep({ work, pairs }: { work: string; pairs: MediaPair[] }): Promise<void> {
    const [unpacked, media] = await Promise.all([workFolder(work), opfsFolder('media')]);
    await forEachAtOnce(pairs, async ([name, mediaFile]) => {
      const file = await fileIn(unpacked, name);
      await holding(file, file.move(media, mediaFile));
    });
  },
};

export type ArchiveJobs = typeof archiveJobs;
