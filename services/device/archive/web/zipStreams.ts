import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as zip from '@zip.js/zip.js/index-native.cjs';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError, toAppError } from '@/domain/errors';
import type { Fingerprint } from '@/domain/transfer/manifest';

import type { ArchiveEntry, Job } from '../types';

const CHUNK_BYTES = MEGABYTE;

// This module runs in a worker already; handing each chunk to a further one would only copy it.
zip.configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

export interface ZipInput {
  path: string;
  open(): Promise<Blob>;
}

export interface ByteSink {
  write(chunk: Uint8Array): void;
  close(): void;
}

const bytesAt = async (blob: Blob, start: number, length: number): Promise<Uint8Array> =>
  new Uint8Array(await blob.slice(start, start + length).arrayBuffer());

/** The library's own reader streams a blob, and Chromium can collect such a stream while a read is still awaited. */
class SliceReader extends zip.Reader<Blob> {
  constructor(private readonly blob: Blob) {
    super(blob);
    this.size = blob.size;
  }

  readUint8Array(start: number, length: number): Promise<Uint8Array> {
    return bytesAt(this.blob, start, length);
  }
}

function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
}

/** The browser's own digest needs the whole file in memory. */
export async function fingerprintOf(blob: Blob, signal?: AbortSignal): Promise<Fingerprint> {
  const hash = sha256.create();
  for (let start = 0; start < blob.size; start += CHUNK_BYTES) {
    stopIfCancelled(signal);
    hash.update(await bytesAt(blob, start, CHUNK_BYTES));
  }
  return { size: blob.size, sha256: bytesToHex(hash.digest()) };
}

export async function writeZip(inputs: ZipInput[], sink: ByteSink, { onProgress, signal }: Job = {}): Promise<void> {
  function write(chunk: Uint8Array): void {
    stopIfCancelled(signal);
    sink.write(chunk);
  }
  try {
    const writer = new zip.ZipWriter(new WritableStream({ write }), { level: 0 });
    for (const [index, { path, open }] of inputs.entries()) {
      await writer.add(path, new SliceReader(await open()));
      onProgress?.((index + 1) / inputs.length);
    }
    await writer.close();
  } catch (error) {
    throw toAppError(error);
  } finally {
    sink.close();
  }
}

/** The library's entries take some kilobytes each, so they are never collected in a list. */
async function* entriesOf(archive: Blob): AsyncGenerator<zip.Entry> {
  // Names are judged by the caller, in the same way on every platform.
  const reader = new zip.ZipReader(new SliceReader(archive), { checkCrc32: true, filenameValidation: 'tolerant' });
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
  const hash = sha256.create();
  let size = 0;
  let ownFailure: AppError | undefined;
  function write(chunk: Uint8Array): void {
    if ((size += chunk.length) > entry.size) throw changed(entry);
    if (entry.sha256) hash.update(chunk);
    try {
      take(chunk);
    } catch (error) {
      throw (ownFailure = toAppError(error));
    }
  }
  await found
    .getData(new WritableStream({ write }))
    .catch((cause) => Promise.reject(ownFailure ?? changed(entry, cause)));
  if (size !== entry.size || (entry.sha256 && entry.sha256 !== bytesToHex(hash.digest()))) throw changed(entry);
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
  for await (const found of entriesOf(archive)) {
    if (unread.size === 0) break;
    const entry = unread.get(found.filename);
    if (!entry || found.directory) continue;
    unread.delete(entry.path);
    const sink = await open(entry);
    await readEntry(found, entry, (chunk) => {
      stopIfCancelled(signal);
      sink.write(chunk);
      onProgress?.((done += chunk.length) / total);
    }).finally(sink.close);
  }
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
