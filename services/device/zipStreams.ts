import * as zip from '@zip.js/zip.js/index-native.cjs';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError, toAppError } from '@/domain/errors';

import type { ArchiveEntry, Job } from './archive.types';

/** Files that are unpacked at once, or opened ahead for packing, so that waiting overlaps with work. */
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

/** The library's entries take some kilobytes each, so a longer directory is parsed again at every pass. */
const MOST_ENTRIES_HELD = 10_000;

const directories = new WeakMap<ByteSource, zip.Entry[]>();

/** Hands the zip's entries to `visit`, a batch at a time, until it returns true. */
async function visitEntries(source: ByteSource, visit: (batch: zip.Entry[]) => Promise<boolean>): Promise<void> {
  const known = directories.get(source);
  if (known) return void (await visit(known));
  // Names are judged by the caller, in the same way on every platform.
  const reader = new zip.ZipReader(new SourceReader(source), { checkSignature: true, filenameValidation: 'tolerant' });
  let declared = 0;
  // The first report of progress tells how many entries there are, and further ones only cost time.
  const options: zip.ZipReaderGetEntriesOptions = {
    onprogress(_done, total) {
      declared = total;
      delete options.onprogress;
    },
  };
  const entries = reader.getEntriesGenerator(options);
  let batch: zip.Entry[] = [];
  let count = 0;
  for (;;) {
    const next = await entries
      .next()
      .catch((cause) => Promise.reject(new AppError('transfer.errors.cutOff', {}, cause)));
    if (next.done) break;
    if (Math.max(++count, declared) > limits.archiveEntries) throw new AppError('transfer.errors.tooManyEntries');
    if (batch.push(next.value) < MOST_ENTRIES_HELD) continue;
    if (await visit(batch)) return;
    batch = [];
  }
  if (batch.length === count) directories.set(source, batch);
  await visit(batch);
}

export async function listZip(source: ByteSource): Promise<ArchiveEntry[]> {
  const listed: ArchiveEntry[] = [];
  await visitEntries(source, async (batch) => {
    for (const { filename: path, uncompressedSize: size, encrypted } of batch) listed.push({ path, size, encrypted });
    return false;
  });
  return listed;
}

const changed = ({ path }: ArchiveEntry, cause?: unknown): AppError =>
  new AppError('transfer.errors.changed', { file: path }, cause);

/** Writes each of the wanted entries to the sink that `open` gives for it. */
export async function readZip(
  source: ByteSource,
  wanted: ArchiveEntry[],
  open: (entry: ArchiveEntry) => Promise<ByteSink>,
  { onProgress, signal }: Job = {},
): Promise<void> {
  const total = wanted.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  const unread = new Map(wanted.map((entry) => [entry.path, entry]));

  async function unpack(stored: zip.Entry): Promise<void> {
    const entry = unread.get(stored.filename);
    if (!entry || stored.directory) return;
    unread.delete(entry.path);
    const sink = await open(entry);
    let written = 0;
    let writeFailure: AppError | undefined;
    const write = (chunk: Uint8Array): void => {
      written += chunk.length;
      if (written > entry.size) throw changed(entry);
      try {
        sink.write(chunk);
      } catch (error) {
        throw (writeFailure = toAppError(error));
      }
      onProgress?.((done += chunk.length) / total);
    };
    try {
      await stored.getData(new WritableStream({ write }), { signal });
    } catch (cause) {
      throw signal?.aborted ? new AppError('transfer.errors.cancelled') : (writeFailure ?? changed(entry, cause));
    } finally {
      sink.close();
    }
    if (written !== entry.size) throw changed(entry);
  }

  await visitEntries(source, (batch) => forEachAtOnce(batch, unpack).then(() => unread.size === 0));
  const [missing] = unread.values();
  if (missing) throw changed(missing);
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
