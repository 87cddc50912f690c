import { MEGABYTE } from '@/config/limits';

const FILES_PER_COLLECTION = 400;
/** V8 starts a full collection once buffers that stay alive have grown by 64 MB. */
const BALLAST_BYTES = 96 * MEGABYTE;
const BALLAST_HELD_MS = 1000;

const tally: { files: number; ballast?: ArrayBuffer; release?: ReturnType<typeof setTimeout> } = { files: 0 };

/**
 * Each file of the browser's storage that is listed or opened holds about 25 KB in Chromium's processes until its
 * handle is collected. The collector sees none of that and would let thousands pile up, so it is shown a large
 * buffer now and then. Nothing touches the buffer, so it takes addresses but no memory.
 */
export function countFileGarbage(): void {
  if (++tally.files % FILES_PER_COLLECTION !== 0) return;
  tally.ballast = new ArrayBuffer(BALLAST_BYTES);
  clearTimeout(tally.release);
  tally.release = setTimeout(() => delete tally.ballast, BALLAST_HELD_MS);
}

/** Gives a chunk's memory back now, where the collector would let dozens pile up. Nothing may use its buffer again. */
export const free = ({ buffer }: Uint8Array): void => void (buffer as Partial<ArrayBuffer>).transfer?.(0);

const busy = new Set<object>();

/**
 * Chromium never answers a call on a file's handle or a blob's reader that is collected meanwhile. That someone awaits
 * the answer does not keep it alive, so it is held until then.
 */
export function holding<Result>(owner: object, call: Promise<Result>): Promise<Result> {
  busy.add(owner);
  return call.finally(() => busy.delete(owner));
}
