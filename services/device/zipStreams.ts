import * as zip from '@zip.js/zip.js/index-native.cjs';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError, toAppError } from '@/domain/errors';

import type { ArchiveEntry, Job } from './archive.types';

/** Files that are opened or unpacked at once, so that waiting for one overlaps with work on another. */
const AT_ONCE = 6;

// This module runs in a worker already; handing each chunk to a further one would only copy it.
zip.configure({ useWebWorkers: false, chunkSize: MEGABYTE / 4, maxWorkers: AT_ONCE });

/** Bytes that can be read at any position. */
export interface ByteSource {
  size: number;
  read(position: number, length: number): Uint8Array | Promise<Uint8Array>;
  close?(): void;
}

export interface ByteSink {
  write(chunk: Uint8Array): void;
  close(): void;
}

export interface ZipInput {
  path: string;
  open(): Promise<ByteSource>;
}

class SourceReader extends zip.Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  async readUint8Array(position: number, length: number): Promise<Uint8Array> {
    return this.source.read(position, Math.max(0, Math.min(length, this.size - position)));
  }
}

/** Like `Promise.all` over a few items at a time, except that it ends only once all started work has. */
export async function forEachAtOnce<Item>(items: Item[], work: (item: Item) => Promise<unknown>): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function lane(): Promise<void> {
    while (next < items.length && failures.length === 0) {
      await work(items[next++] as Item).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, lane));
  if (failures.length > 0) throw failures[0];
}

export async function writeZip(inputs: ZipInput[], sink: ByteSink, { onProgress, signal }: Job = {}): Promise<void> {
  const writer = new zip.ZipWriter(new WritableStream({ write: sink.write }), { level: 0, signal });
  const opening: Promise<ByteSource>[] = [];
  let next = 0;
  try {
    for (const [index, { path }] of inputs.entries()) {
      while (next < inputs.length && opening.length < AT_ONCE) {
        const opened = (inputs[next++] as ZipInput).open();
        // A failure is thrown when its turn comes.
        void Promise.allSettled([opened]);
        opening.push(opened);
      }
      const source = await (opening[0] as Promise<ByteSource>);
      await writer.add(path, new SourceReader(source));
      void opening.shift();
      source.close?.();
      onProgress?.((index + 1) / inputs.length);
    }
    await writer.close();
  } catch (error) {
    throw signal?.aborted ? new AppError('transfer.errors.cancelled') : toAppError(error);
  } finally {
    await Promise.allSettled(opening.map(async (source) => (await source).close?.()));
    sink.close();
  }
}

const directories = new WeakMap<ByteSource, zip.Entry[]>();

async function entriesOf(source: ByteSource): Promise<zip.Entry[]> {
  const known = directories.get(source);
  if (known) return known;
  // Names are judged by the caller, in the same way on every platform.
  const reader = new zip.ZipReader(new SourceReader(source), { checkSignature: true, filenameValidation: 'tolerant' });
  const entries: zip.Entry[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (entries.push(entry) > limits.archiveEntries) break;
    }
  } catch (cause) {
    throw new AppError('transfer.errors.cutOff', {}, cause);
  }
  if (entries.length > limits.archiveEntries) throw new AppError('transfer.errors.tooManyEntries');
  directories.set(source, entries);
  return entries;
}

export const listZip = async (source: ByteSource): Promise<ArchiveEntry[]> =>
  (await entriesOf(source)).map(({ filename, uncompressedSize, encrypted }) => ({
    path: filename,
    size: uncompressedSize,
    encrypted,
  }));

/** Writes each of the wanted entries to the sink that `open` gives for it. */
export async function readZip(
  source: ByteSource,
  wanted: ArchiveEntry[],
  open: (entry: ArchiveEntry) => Promise<ByteSink>,
  { onProgress, signal }: Job = {},
): Promise<void> {
  const found = new Map((await entriesOf(source)).map((entry) => [entry.filename, entry]));
  const total = wanted.reduce((sum, { size }) => sum + size, 0);
  let done = 0;

  await forEachAtOnce(wanted, async (entry) => {
    const damaged = (cause?: unknown): AppError => new AppError('transfer.errors.changed', { file: entry.path }, cause);
    const stored = found.get(entry.path);
    if (!stored || stored.directory) throw damaged();
    const sink = await open(entry);
    let written = 0;
    let writeFailure: AppError | undefined;
    function write(chunk: Uint8Array): void {
      written += chunk.length;
      if (written > entry.size) throw damaged();
      try {
        sink.write(chunk);
      } catch (error) {
        throw (writeFailure = toAppError(error));
      }
      onProgress?.((done += chunk.length) / total);
    }
    try {
      await stored.getData(new WritableStream({ write }), { signal });
    } catch (cause) {
      throw signal?.aborted ? new AppError('transfer.errors.cancelled') : (writeFailure ?? damaged(cause));
    } finally {
      sink.close();
    }
    if (written !== entry.size) throw damaged();
  });
}

export async function readZipEntry(source: ByteSource, entry: ArchiveEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  function write(chunk: Uint8Array): void {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  await readZip(source, [entry], async () => ({ write, close() {} }));
  return bytes;
}
