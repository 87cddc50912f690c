import * as zip from '@zip.js/zip.js/index-native.cjs';
import { makeZip } from 'client-zip';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError, toAppError } from '@/domain/errors';

import type { ArchiveEntry, Job } from '../types';
import { chunksOf, openedAhead, recycle, type ByteSink, type ByteSource } from './byteStreams';
import { free } from './garbage';

// This module runs in a worker already; handing each chunk to a further one would only copy it.
zip.configure({ useWebWorkers: false, chunkSize: MEGABYTE });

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
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - position)));
    await this.source.read(bytes, position);
    return bytes;
  }
}

const cancelled = (): AppError => new AppError('transfer.errors.cancelled');

type Packer = (files: AsyncIterable<[ZipInput, ByteSource]>, target: WritableStream<Uint8Array>) => Promise<unknown>;

export const packers = {
  /** client-zip passes each chunk on as it is, where zip.js copies it twice on its way through ten streams. */
  quick(files, target) {
    async function* entries(): AsyncGenerator<{ name: string; input: AsyncIterable<Uint8Array> }> {
      for await (const [{ path }, source] of files) yield { name: path, input: chunksOf(source) };
    }
    return makeZip(entries()).pipeTo(target);
  },
  async manyEntries(files, target) {
    const writer = new zip.ZipWriter(target, { level: 0 });
    for await (const [{ path }, source] of files) await writer.add(path, new SourceReader(source));
    return writer.close();
  },
} satisfies Record<string, Packer>;

/** This many entries need Zip64, which client-zip writes only for large sizes. Its zip would hide the rest. */
const ZIP64_ENTRIES = 0xffff;

export const packerFor = (entries: number): Packer => (entries < ZIP64_ENTRIES ? packers.quick : packers.manyEntries);

export async function writeZip(
  inputs: ZipInput[],
  sink: ByteSink,
  { onProgress, signal }: Job = {},
  pack = packerFor(inputs.length),
): Promise<void> {
  async function* opened(): AsyncGenerator<[ZipInput, ByteSource], void> {
    let packed = 0;
    for await (const file of openedAhead(inputs, (input) => input.open())) {
      yield file;
      onProgress?.(++packed / inputs.length);
    }
  }
  function write(chunk: Uint8Array): void {
    if (signal?.aborted) throw cancelled();
    sink.write(chunk);
    recycle(chunk);
  }
  const files = opened();
  try {
    await pack(files, new WritableStream({ write }));
  } catch (error) {
    throw toAppError(error);
  } finally {
    await files.return();
    sink.close();
  }
}

/** The library's entries take some kilobytes each, so they are never collected in a list. */
async function* entriesOf(source: ByteSource): AsyncGenerator<zip.Entry> {
  // Names are judged by the caller, in the same way on every platform.
  const reader = new zip.ZipReader(new SourceReader(source), { checkCrc32: true, filenameValidation: 'tolerant' });
  let declared = 0;
  // The first report of progress tells how many entries there are, and further ones only cost time.
  const options: zip.ZipReaderGetEntriesOptions = {
    onprogress(_done, total) {
      declared = total;
      delete options.onprogress;
    },
  };
  const entries = reader.getEntriesGenerator(options);
  for (let count = 1; ; count++) {
    const next = await entries
      .next()
      .catch((cause) => Promise.reject(new AppError('transfer.errors.cutOff', {}, cause)));
    if (next.done) return;
    if (Math.max(count, declared) > limits.archiveEntries) throw new AppError('transfer.errors.tooManyEntries');
    yield next.value;
  }
}

export async function listZip(source: ByteSource): Promise<ArchiveEntry[]> {
  const listed: ArchiveEntry[] = [];
  for await (const { filename: path, uncompressedSize: size, encrypted } of entriesOf(source)) {
    listed.push({ path, size, encrypted });
  }
  return listed;
}

const changed = ({ path }: ArchiveEntry, cause?: unknown): AppError =>
  new AppError('transfer.errors.changed', { file: path }, cause);

async function* matching(source: ByteSource, wanted: ArchiveEntry[]): AsyncGenerator<[ArchiveEntry, zip.FileEntry]> {
  if (wanted.length === 0) return;
  const unread = new Map(wanted.map((entry) => [entry.path, entry]));
  for await (const found of entriesOf(source)) {
    const entry = unread.get(found.filename);
    if (!entry || found.directory) continue;
    yield [entry, found];
    unread.delete(entry.path);
    if (unread.size === 0) return;
  }
  throw changed(unread.values().next().value as ArchiveEntry);
}

/** Writes each of the wanted entries to the sink that `open` gives for it. */
export async function readZip(
  source: ByteSource,
  wanted: ArchiveEntry[],
  open: (entry: ArchiveEntry) => Promise<ByteSink>,
  { onProgress, signal }: Job = {},
): Promise<void> {
  const total = wanted.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  for await (const [[entry, found], sink] of openedAhead(matching(source, wanted), ([next]) => open(next))) {
    let written = 0;
    let writeFailure: AppError | undefined;
    const write = (chunk: Uint8Array): void => {
      written += chunk.length;
      if (written > entry.size) throw changed(entry);
      try {
        if (signal?.aborted) throw cancelled();
        sink.write(chunk);
      } catch (error) {
        throw (writeFailure = toAppError(error));
      }
      onProgress?.((done += chunk.length) / total);
      free(chunk);
    };
    await found
      .getData(new WritableStream({ write }))
      .catch((cause) => Promise.reject(writeFailure ?? changed(entry, cause)));
    if (signal?.aborted) throw cancelled();
    if (written !== entry.size) throw changed(entry);
  }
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
