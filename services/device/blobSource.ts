import { MEGABYTE } from '@/config/limits';

import type { ByteSource } from './zipStreams';

const BLOCK_BYTES = 2 * MEGABYTE;
const BLOCKS_KEPT = 6;

/** Frees a buffer at once, after those who already wait for it. The garbage collector would let dozens pile up. */
const free = (buffer: Promise<ArrayBuffer>): void => void Promise.allSettled([buffer.then((own) => own.transfer(0))]);

/** A blob of at most one block, read in one piece. */
async function smallSource(blob: Blob): Promise<ByteSource> {
  const reading = blob.arrayBuffer();
  const buffer = await reading;
  return {
    size: blob.size,
    read: (position, length) => new Uint8Array(buffer).subarray(position, position + length),
    close: () => free(reading),
  };
}

function largeSource(blob: Blob): ByteSource {
  const recent = new Map<number, Promise<ArrayBuffer>>();

  function block(start: number): Promise<ArrayBuffer> {
    const bytes = recent.get(start) ?? blob.slice(start, start + BLOCK_BYTES).arrayBuffer();
    recent.delete(start);
    recent.set(start, bytes);
    for (const [oldStart, old] of [...recent].slice(0, -BLOCKS_KEPT)) {
      recent.delete(oldStart);
      free(old);
    }
    return bytes;
  }

  async function read(position: number, length: number): Promise<Uint8Array> {
    const within = position % BLOCK_BYTES;
    if (length === 0 || within + length > BLOCK_BYTES) {
      return new Uint8Array(await blob.slice(position, position + length).arrayBuffer());
    }
    const start = position - within;
    const bytes = block(start);
    // A failure is thrown when that block is needed.
    void Promise.allSettled([block(start + BLOCK_BYTES)]);
    return new Uint8Array(await bytes, within, length).slice();
  }

  return { size: blob.size, read, close: () => recent.forEach(free) };
}

/** Every read of a blob is a round trip to another process, so it is read in blocks and ahead. */
export const blobSource = async (blob: Blob): Promise<ByteSource> =>
  blob.size <= BLOCK_BYTES ? smallSource(blob) : largeSource(blob);
