import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import { limits } from '@/config/limits';
import { AppError, toAppError, type ErrorCode } from '@/domain/errors';
import { MANIFEST_PATH, withSlashes } from '@/domain/transfer/layout';
import type { Fingerprint } from '@/domain/transfer/manifest';
import { manifestText, withEntries } from '@/domain/transfer/writeManifest';
import { partOf, stopIfCancelled } from '@/services/jobs';
import { jobQueue } from '@/utils/jobQueue';
import { forEachFile, ignoreFailure } from '@/utils/promises';

import type { Archive, ArchiveEntry, ArchiveSource, Job } from './types';
import { fileStore, scratchFile } from '../fileStore';
import { mediaDirectory, plainPath } from '../files/folders';

const PROGRESS_EVERY_MS = 200;
const SHARE_OF_CHECKSUMS = 0.3;
/** The library compares every entry with every selected name. For more files than this, their folder is selected. */
const MOST_SELECTED = 500;

/** The library has one cancel switch and one progress event for all its work, so it gets one job at a time. */
const library = jobQueue();

function newFolder(): Directory {
  return scratchFile('unused').parentDirectory;
}

/** After a cancel the library may still be writing there. What cannot be removed now goes at the next start. */
async function remove(folder: Directory): Promise<void> {
  await ignoreFailure(Promise.resolve().then(() => folder.delete()));
}

/** The library's codes do not tell a full disk from a damaged zip on iOS; its message does. */
function explain(cause: unknown, signal: AbortSignal | undefined, otherwise: ErrorCode, values = {}): AppError {
  if (signal?.aborted) return new AppError('transfer.errors.cancelled');
  if (/failed to write/.test(String(cause))) return new AppError('common.errors.storageFull', {}, cause);
  const error = toAppError(cause);
  return error.code === 'common.errors.unexpected'
    ? new AppError(otherwise, { ...error.values, ...values }, cause)
    : error;
}

/** Encoded as `scratchFile` does it. */
const fileBelow = (folder: Directory, path: string): File =>
  new File(folder.uri + path.split('/').map(encodeURIComponent).join('/'));

const fileOf = (source: ArchiveSource): File =>
  'uri' in source ? new File(source.uri) : new File(mediaDirectory(), source.mediaFile);

/** Android unpacks a backslash as a folder, and iOS as part of the name. */
const unpackedFile = (folder: Directory, path: string): File =>
  fileBelow(folder, Platform.OS === 'android' ? withSlashes(path) : path);

const hashOf = (file: File): Promise<string> => ReactNativeBlobUtil.fs.hash(plainPath(file.uri), 'sha256');

/** The library takes entries' names from a folder, so the files are first copied into one. */
async function stage(sources: ArchiveSource[], folder: Directory, { onProgress, signal }: Job): Promise<void> {
  for (const [index, source] of sources.entries()) {
    if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
    const copy = fileBelow(folder, source.path);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileOf(source).copy(copy);
    onProgress?.((index + 1) / sources.length);
  }
}

async function pack(name: string, sources: ArchiveSource[], { onProgress, signal }: Job = {}): Promise<string> {
  const total = sources.reduce((sum, source) => sum + fileOf(source).size, 0);
  const staged = newFolder();
  const target = scratchFile(name);
  let timer: ReturnType<typeof setInterval> | undefined;
  try {
    await stage(sources, staged, { signal, onProgress: (done) => onProgress?.(done / 2) });
    if (Paths.availableDiskSpace < total) throw new AppError('common.errors.storageFull');
    // Android reports a whole folder as one step, so progress is read from the growing zip.
    timer = setInterval(() => onProgress?.(0.5 + Math.min(1, target.size / Math.max(1, total)) / 2), PROGRESS_EVERY_MS);
    // Given as a list, since iOS can cancel only that form.
    await library.run(() =>
      zip([plainPath(staged.uri)], plainPath(target.uri), { compressionLevel: NO_COMPRESSION, signal }),
    );
    return target.uri;
  } catch (cause) {
    await remove(target.parentDirectory);
    // All that iOS says of a full disk is "unable to zip".
    throw explain(
      cause,
      signal,
      Paths.availableDiskSpace < total ? 'common.errors.storageFull' : 'common.errors.unexpected',
    );
  } finally {
    clearInterval(timer);
    await remove(staged);
  }
}

const packWithManifest: Archive['packWithManifest'] = async (name, sources, given, job = {}) => {
  const found = new Map<string, Fingerprint>();
  await forEachFile(sources, async (source) => {
    stopIfCancelled(job);
    const file = fileOf(source);
    found.set(source.path, { size: file.size, sha256: await hashOf(file) });
    job.onProgress?.((SHARE_OF_CHECKSUMS * found.size) / sources.length);
  });
  const manifest = withEntries(given, found);
  const uri = await fileStore.scratch(MANIFEST_PATH, manifestText(manifest), 'application/json');
  const listed = [{ path: MANIFEST_PATH, uri }, ...sources.filter(({ path }) => manifest.entries?.[path])];
  try {
    return { uri: await pack(name, listed, partOf(job, SHARE_OF_CHECKSUMS, 1)), manifest };
  } finally {
    await fileStore.release(uri);
  }
};

async function list(uri: string): Promise<ArchiveEntry[]> {
  const entries = await library
    .run(() => listContents(plainPath(uri)))
    .catch((cause: unknown) => {
      throw new AppError('transfer.errors.cutOff', {}, cause);
    });
  if (entries.length > limits.archiveEntries) throw new AppError('transfer.errors.tooManyEntries');
  return entries.map(({ path, size, isEncrypted }) => ({ path, size, encrypted: isEncrypted }));
}

/** Both platforms verify each entry's CRC-32. Neither compares its size, and iOS ignores a failed last write. */
async function extract(uri: string, selection: string, entries: ArchiveEntry[], job: Job = {}): Promise<Directory> {
  const folder = newFolder();
  if (entries.length === 0) return folder;
  try {
    await library.run(() => {
      const progress = subscribe((event) => job.onProgress?.(event.progress));
      const selected = entries.length > MOST_SELECTED ? [selection] : entries.map(({ path }) => withSlashes(path));
      const options = { entries: selected, signal: job.signal };
      return unzip(plainPath(uri), plainPath(folder.uri), options).finally(() => progress.remove());
    });
    await forEachFile(entries, async ({ path, size, sha256 }) => {
      stopIfCancelled(job);
      const file = unpackedFile(folder, path);
      const isWhole = file.exists && file.size === size && (!sha256 || sha256 === (await hashOf(file)));
      if (!isWhole) throw new AppError('transfer.errors.changed', { file: path });
    });
    return folder;
  } catch (cause) {
    await remove(folder);
    throw explain(cause, job.signal, 'transfer.errors.changed', { file: selection });
  }
}

export const archive: Archive = {
  pack,
  packWithManifest,
  list,
  async read(uri, entry) {
    const folder = await extract(uri, entry.path, [entry]);
    try {
      return await unpackedFile(folder, entry.path).bytes();
    } finally {
      await remove(folder);
    }
  },
  async unpack(uri, path, entries, job) {
    const folder = await extract(uri, path, entries, job);
    const paths = new Map(entries.map((entry) => [entry.path.slice(path.length), entry.path]));
    const unpacked = (name: string): File => unpackedFile(folder, paths.get(name) as string);
    return {
      readStart: (name, length) => fileStore.readBytes(unpacked(name).uri, length),
      async differing(names) {
        const differing: string[] = [];
        await forEachFile(names, async (name) => {
          if ((await hashOf(unpacked(name))) !== (await hashOf(new File(mediaDirectory(), name)))) differing.push(name);
        });
        return differing;
      },
      keep: (pairs) =>
        forEachFile(pairs, ([name, mediaFile]) => unpacked(name).move(new File(mediaDirectory(), mediaFile))),
      discard: () => remove(folder),
    };
  },
};
