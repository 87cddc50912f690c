import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { MEGABYTE } from '@/config/limits';

/** The browser's own digest is many times quicker than a script's, but needs the whole file in memory. */
export const MOST_BYTES_IN_MEMORY = 64 * MEGABYTE;

export interface Checksum {
  add(chunk: Uint8Array): void;
  hex(): Promise<string>;
}

/** The SHA-256 of `size` bytes that come in chunks. */
export function checksumFor(size: number): Checksum {
  if (size > MOST_BYTES_IN_MEMORY) {
    const hash = sha256.create();
    return { add: (chunk) => void hash.update(chunk), hex: async () => bytesToHex(hash.digest()) };
  }
  let whole = new Uint8Array();
  let filled = 0;
  return {
    add(chunk) {
      if (filled === 0) whole = chunk.length === size ? (chunk as typeof whole) : new Uint8Array(size);
      if (whole !== chunk) whole.set(chunk, filled);
      filled += chunk.length;
    },
    hex: async () => bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', whole))),
  };
}
