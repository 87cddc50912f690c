import { MEGABYTE } from '@/config/limits';
import { AppError } from '@/domain/errors';

import type { ArchiveEntry, Job, MediaPair } from './archive.types';
import { blobSource } from './blobSource';
import { opfsFolder } from './fileStore.web';
import { forEachAtOnce, listZip, readZip, readZipEntry, writeZip, type ByteSink, type ByteSource } from './zipStreams';

export interface GivenZip {
  uri: string;
  blob: Blob;
}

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

const fileIn = async (folder: FileSystemDirectoryHandle, name: string, create = false): Promise<WorkerFileHandle> =>
  (await folder.getFileHandle(name, { create })) as WorkerFileHandle;

const workFolder = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await opfsFolder('scratch')).getDirectoryHandle(name, { create: true });

let lastZip: { uri: string; source: ByteSource } | undefined;

/** A check reads one zip several times; with the same source, its directory is parsed once. */
async function zipSource({ uri, blob }: GivenZip): Promise<ByteSource> {
  if (lastZip?.uri !== uri) lastZip = { uri, source: await blobSource(blob) };
  return lastZip.source;
}

const busyFiles = new Set<WorkerFileHandle>();

/** Chromium may never answer if the file's handle is garbage-collected meanwhile, so it is held until then. */
function holding<Result>(file: WorkerFileHandle, call: Promise<Result>): Promise<Result> {
  busyFiles.add(file);
  return call.finally(() => busyFiles.delete(file));
}

/** Reads straight from the disk, where a blob's bytes would pass through the browser's main process. */
async function fileSource(folder: FileSystemDirectoryHandle, name: string): Promise<ByteSource> {
  const file = await fileIn(folder, name);
  const access = await holding(file, file.createSyncAccessHandle({ mode: 'read-only' }));
  function read(at: number, length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, access.read(bytes, { at }));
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
  for (let position = 0; position < a.size; position += MEGABYTE) {
    const length = Math.min(MEGABYTE, a.size - position);
    // IndexedDB's key order is the one native comparison of bytes that a browser offers.
    if (indexedDB.cmp(await a.read(position, length), await b.read(position, length)) !== 0) return false;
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
      open: () => ('blob' in source ? blobSource(source.blob) : fileSource(media, source.mediaFile)),
    }));
    await writeZip(inputs, await fileSink(target), job);
    return target.getFile();
  },

  list: async ({ zip }: { zip: GivenZip }): Promise<ArchiveEntry[]> => listZip(await zipSource(zip)),

  read: async ({ zip, entry }: { zip: GivenZip; entry: ArchiveEntry }): Promise<Uint8Array> =>
    readZipEntry(await zipSource(zip), entry),

  async unpack(
    order: { work: string; zip: GivenZip; folder: string; entries: ArchiveEntry[] },
    job: Job,
  ): Promise<void> {
    const target = await workFolder(order.work);
    const open = async ({ path }: ArchiveEntry): Promise<ByteSink> =>
      fileSink(await fileIn(target, path.slice(order.folder.length), true));
    await readZip(await zipSource(order.zip), order.entries, open, job);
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
        for (const source of sources) source.close?.();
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
