import { MEGABYTE } from '@/config/limits';
import { jobQueue } from '@/utils/jobQueue';
import { ignoreFailure } from '@/utils/promises';

import type { ByteSource } from './byteStreams';
import { holding } from './garbage';

/** Reading over a gap this long is quicker than starting anew behind it. */
const LONGEST_GAP_BYTES = MEGABYTE;
const PIECE_BYTES = MEGABYTE;

/**
 * Reads a blob as one stream into one buffer, for as long as the positions ascend. Each `arrayBuffer()` of a slice would
 * be a round trip to another process, and would leave its bytes to the garbage collector.
 */
export function blobSource(blob: Blob): ByteSource {
  const reads = jobQueue();
  let stream: ReadableStreamBYOBReader | undefined;
  /** What the stream gave last, and where that lies in the blob. */
  let piece = new Uint8Array(Math.min(blob.size, PIECE_BYTES)).subarray(0, 0);
  let pieceStart = 0;

  function close(): void {
    void ignoreFailure(stream?.cancel());
    stream = undefined;
  }

  async function fill(target: Uint8Array, position: number): Promise<void> {
    if (!stream || position < pieceStart || position > pieceStart + piece.length + LONGEST_GAP_BYTES) {
      close();
      [stream, piece, pieceStart] = [
        blob.slice(position).stream().getReader({ mode: 'byob' }),
        piece.subarray(0, 0),
        position,
      ];
    }
    for (let filled = 0; ;) {
      const within = position + filled - pieceStart;
      const part = piece.subarray(within, within + target.length - filled);
      target.set(part, filled);
      filled += part.length;
      if (filled === target.length) return;
      pieceStart += piece.length;
      const { done, value } = await holding(stream, stream.read(new Uint8Array(piece.buffer)));
      if (done) throw new Error('The file ends early');
      piece = value;
    }
  }

  return { size: blob.size, read: (target, position) => reads.run(() => fill(target, position)), close };
}
