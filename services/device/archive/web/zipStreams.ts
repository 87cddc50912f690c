import * as zip from '@zip.js/zip.js/index-native.cjs';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError, toAppError } from '@/domain/errors';
import { MANIFEST_PATH } from '@/domain/transfer/layout';
import type { Fingerprint, Manifest } from '@/domain/transfer/manifest';
import { manifestText, withEntries } from '@/domain/transfer/writeManifest';
import { FILES_AT_ONCE, forEachFile, ignoreFailure } from '@/utils/promises';

import type { ArchiveEntry, Job } from '../types';
import { checksumFor, type Checksum } from './checksum';

const CHUNK_BYTES = MEGABYTE;
const SLICE_BYTES = 2 * MEGABYTE;

// This module runs in a worker already; handing each chunk to a further one would only copy it.
zip.configure({ useWebWorkers: false, maxWorkers: 2, chunkSize: CHUNK_BYTES });

export interface ZipInput {
  path: string;
  open(): Promise<Blob>;
}

export interface ByteSink {
  write(chunk: Uint8Array): void;
  close(): void;
}

/** Slicing a blob waits for another process, so a whole one is not sliced. */
const bytesAt = async (blob: Blob, start: number, length: number): Promise<Uint8Array> =>
  new Uint8Array(await (start === 0 && length >= blob.size ? blob : blob.slice(start, start + length)).arrayBuffer());

/**
 * The library's own reader streams a blob, and Chromium can collect such a stream while a read is still awaited. Each
 * read is a trip to another process, so it reads in large slices, of which each holds many small files.
 */
class SliceReader extends zip.Reader<Blob> {
  private readonly slices = new Map<number, Promise<Uint8Array>>();

  constructor(private readonly blob: Blob) {
    super(blob);
    this.size = blob.size;
  }

  async readUint8Array(start: number, length: number): Promise<Uint8Array> {
    const within = start % SLICE_BYTES;
    if (within + length > SLICE_BYTES) return bytesAt(this.blob, start, length);
    const slice = this.slices.get(start - within) ?? bytesAt(this.blob, start - within, SLICE_BYTES);
    this.slices.set(start - within, slice);
    if (this.slices.size > FILES_AT_ONCE) this.slices.delete(this.slices.keys().next().value!);
    return (await slice).subarray(within, within + length);
  }
}

function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
}

export async function haveSameBytes(first: Blob, second: Blob): Promise<boolean> {
  if (first.size !== second.size) return false;
  for (let start = 0; start < first.size; start += CHUNK_BYTES) {
    const [one, other] = await Promise.all([bytesAt(first, start, CHUNK_BYTES), bytesAt(second, start, CHUNK_BYTES)]);
    for (let at = 0; at < one.length; at++) if (one[at] !== other[at]) return false;
  }
  return true;
}

interface OpenInput {
  path: string;
  size: number;
  readable: ReadableStream<Uint8Array>;
  checksum?: Checksum;
}

/** The stream reads its first chunk before it is asked to. */
async function openInput({ path, open }: ZipInput, isListed: boolean): Promise<OpenInput> {
  const blob = await open();
  const checksum = isListed ? checksumFor(blob.size) : undefined;
  let start = 0;
  async function pull(stream: ReadableStreamDefaultController<Uint8Array>): Promise<void> {
    const chunk = await bytesAt(blob, start, CHUNK_BYTES);
    checksum?.add(chunk);
    stream.enqueue(chunk);
    if ((start += CHUNK_BYTES) >= blob.size) stream.close();
  }
  return { path, size: blob.size, readable: new ReadableStream({ pull }), checksum };
}

/** In their order, while the next ones are being opened. */
function* opened(inputs: ZipInput[], areListed: boolean): Generator<Promise<OpenInput>> {
  const ahead: Promise<OpenInput>[] = [];
  for (const input of inputs) {
    const opening = openInput(input, areListed);
    // A failure is thrown when its turn comes.
    void ignoreFailure(opening);
    if (ahead.push(opening) === FILES_AT_ONCE) yield ahead.shift()!;
  }
  yield* ahead;
}

/** Given a manifest, it lists the entries there as it reads them, ends the zip with it, and returns it. */
export async function writeZip(
  { inputs, manifest }: { inputs: ZipInput[]; manifest?: Manifest },
  sink: ByteSink,
  { onProgress, signal }: Job = {},
): Promise<Manifest | undefined> {
  function write(chunk: Uint8Array): void {
    stopIfCancelled(signal);
    sink.write(chunk);
  }
  try {
    const writer = new zip.ZipWriter(new WritableStream({ write }), { level: 0 });
    const found = new Map<string, Fingerprint>();
    let done = 0;
    for (const opening of opened(inputs, Boolean(manifest))) {
      const { path, checksum, ...content } = await opening;
      if (content.size > 0 || !manifest) await writer.add(path, content);
      if (checksum) found.set(path, { size: content.size, sha256: await checksum.hex() });
      onProgress?.(++done / inputs.length);
    }
    const listed = manifest && withEntries(manifest, found);
    if (listed) await writer.add(MANIFEST_PATH, new SliceReader(new Blob([manifestText(listed)])));
    await writer.close();
    return listed;
  } catch (error) {
    throw toAppError(error);
  } finally {
    sink.close();
  }
}

/** The library's entries take some kilobytes each, so they are never collected in a list. */
async function* entriesOf(archive: Blob): AsyncGenerator<zip.Entry> {
  // Names are judged by the caller, in the same way on every platform.
  const reader = new zip.ZipReader(new SliceReader(archive), { filenameValidation: 'tolerant' });
  let declared = 0;
  const entries = reader.getEntriesGenerator({ onprogress: (_done, total) => void (declared = total) });
  for (let count = 1; ; count++) {
    const next = await entries
      .next()
      .catch((cause) => Promise.reject(new AppError('transfer.errors.cutOff', {}, cause)));
    if (next.done) return;
    if (Math.max(count, declared) > limits.archiveEntries) throw new AppError('transfer.errors.tooManyEntries');
    yield next.value;
  }
}

export async function listZip(archive: Blob): Promise<ArchiveEntry[]> {
  const listed: ArchiveEntry[] = [];
  for await (const { filename: path, uncompressedSize: size, encrypted } of entriesOf(archive)) {
    listed.push({ path, size, encrypted });
  }
  return listed;
}

const changed = ({ path }: ArchiveEntry, cause?: unknown): AppError =>
  new AppError('transfer.errors.changed', { file: path }, cause);

/** Whatever the library fails on is the zip's fault, and whatever `take` fails on is not. */
async function readEntry(found: zip.FileEntry, entry: ArchiveEntry, take: (chunk: Uint8Array) => void): Promise<void> {
  const checksum = entry.sha256 ? checksumFor(entry.size) : undefined;
  let size = 0;
  let ownFailure: AppError | undefined;
  function write(chunk: Uint8Array): void {
    if ((size += chunk.length) > entry.size) throw changed(entry);
    checksum?.add(chunk);
    try {
      take(chunk);
    } catch (error) {
      throw (ownFailure = toAppError(error));
    }
  }
  await found
    .getData(new WritableStream({ write }), { checkCrc32: !checksum })
    .catch((cause) => Promise.reject(ownFailure ?? changed(entry, cause)));
  if (size !== entry.size || entry.sha256 !== (await checksum?.hex())) throw changed(entry);
}

/** Writes each of the wanted entries to the sink that `open` gives for it. */
export async function readZip(
  archive: Blob,
  wanted: ArchiveEntry[],
  open: (entry: ArchiveEntry) => Promise<ByteSink>,
  { onProgress, signal }: Job = {},
): Promise<void> {
  const unread = new Map(wanted.map((entry) => [entry.path, entry]));
  const total = wanted.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  async function* matches(): AsyncGenerator<[zip.FileEntry, ArchiveEntry]> {
    for await (const found of entriesOf(archive)) {
      if (unread.size === 0) return;
      const entry = unread.get(found.filename);
      if (!entry || found.directory) continue;
      unread.delete(entry.path);
      yield [found, entry];
    }
  }
  await forEachFile(matches(), async ([found, entry]) => {
    const sink = await open(entry);
    await readEntry(found, entry, (chunk) => {
      stopIfCancelled(signal);
      sink.write(chunk);
      onProgress?.((done += chunk.length) / total);
    }).finally(sink.close);
  });
  stopIfCancelled(signal);
  const [absent] = unread.values();
  if (absent) throw changed(absent);
}

export async function readZipEntry(archive: Blob, entry: ArchiveEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  function write(chunk: Uint8Array): void {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  await readZip(archive, [entry], async () => ({ write, close() {} }));
  return bytes;
}
