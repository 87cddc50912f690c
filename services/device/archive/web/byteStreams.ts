import { MEGABYTE } from '@/config/limits';
import { ignoreFailure } from '@/utils/promises';

/** Files that are open at once, so that waiting for the storage overlaps with work. */
const AT_ONCE = 8;
const CHUNK_BYTES = MEGABYTE;

/** Bytes that can be read at any position. */
export interface ByteSource {
  size: number;
  /** Fills all of `target`, or fails. */
  read(target: Uint8Array, position: number): void | Promise<void>;
  close(): void;
}

export interface ByteSink {
  /** The chunk's memory is used again afterwards. */
  write(chunk: Uint8Array): void;
  close(): void;
}

/** A fresh buffer for each chunk costs more than reading it, and the garbage collector lets dozens pile up. */
const spareBuffers: ArrayBufferLike[] = [];
const lentBuffers = new WeakSet<ArrayBufferLike>();

/** At most a chunk's worth of what lies between `start` and `end`. */
export async function readChunk(source: ByteSource, start: number, end = source.size): Promise<Uint8Array> {
  const buffer = spareBuffers.pop() ?? new ArrayBuffer(CHUNK_BYTES);
  lentBuffers.add(buffer);
  const chunk = new Uint8Array(buffer, 0, Math.min(CHUNK_BYTES, end - start));
  await source.read(chunk, start);
  return chunk;
}

/** Lets a chunk of `readChunk` be overwritten. Any other is left alone. */
export function recycle({ buffer }: Uint8Array): void {
  if (lentBuffers.delete(buffer)) spareBuffers.push(buffer);
}

export async function* chunksOf(source: ByteSource, start = 0, end = source.size): AsyncGenerator<Uint8Array> {
  for (let position = start; position < end; position += CHUNK_BYTES) yield await readChunk(source, position, end);
}

/** Gives each item with its open file, and closes that when the next is asked for or the loop is left. */
export async function* openedAhead<Item, File extends { close(): void }>(
  items: Iterable<Item> | AsyncIterable<Item>,
  open: (item: Item) => Promise<File>,
): AsyncGenerator<[Item, File], void> {
  const waiting: [Item, Promise<File>][] = [];
  async function* handOutAllBut(count: number): AsyncGenerator<[Item, File]> {
    while (waiting.length > count) {
      const [item, opening] = waiting.shift() as [Item, Promise<File>];
      const file = await opening;
      try {
        yield [item, file];
      } finally {
        file.close();
      }
    }
  }
  try {
    for await (const item of items) {
      const opening = open(item);
      // A failure is thrown when its turn comes.
      void ignoreFailure(opening);
      waiting.push([item, opening]);
      yield* handOutAllBut(AT_ONCE - 1);
    }
    yield* handOutAllBut(0);
  } finally {
    await Promise.allSettled(waiting.map(async ([, opening]) => (await opening).close()));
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
