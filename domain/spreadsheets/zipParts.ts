import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

const [END_RECORD, ZIP64_LOCATOR, DIRECTORY_ENTRY] = [0x06054b50, 0x07064b50, 0x02014b50];
const IN_ZIP64_FIELD = 0xffffffff;
const [PACKED_SLICE, SLICE] = [4096, 32_768];

/** A file inside a zip, still packed. */
export interface ZipPart {
  packed: Uint8Array;
  isStored: boolean;
  size: number;
  checksum: number;
}

/** By their paths in lower case. fflate reads the directory only to unpack whole files, which can take seconds. */
export function zipParts(bytes: Uint8Array): Map<string, ZipPart> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  let end = bytes.length - 22;
  while (long(end) !== END_RECORD && end > bytes.length - 22 - 0xffff) end -= 1;

  const parts = new Map<string, ZipPart>();
  let at = long(end - 20) === ZIP64_LOCATOR ? long(long(end - 12) + 48) : long(end + 16);
  while (long(at) === DIRECTORY_ENTRY) {
    const extras = at + 46 + short(at + 28);
    let field = extras;
    let taken = 0;
    const [size, packedSize, header] = [24, 20, 42].map((offset) => {
      if (long(at + offset) !== IN_ZIP64_FIELD) return long(at + offset);
      while (short(field) !== 1) field += 4 + short(field + 2);
      return long(field + 4 + 8 * taken++);
    }) as [number, number, number];
    const start = header + 30 + short(header + 26) + short(header + 28);
    const path = strFromU8(bytes.subarray(at + 46, extras), true);
    parts.set(path.replace(/\\/g, '/').toLowerCase(), {
      packed: bytes.subarray(start, start + packedSize),
      isStored: short(at + 10) === 0,
      size,
      checksum: long(at + 16),
    });
    at = extras + short(at + 30) + short(at + 32);
  }
  return parts;
}

/** Unpacks a slice at a time, and no more than was declared. A slice has one character for each byte. */
export function* slicesOf(part: ZipPart | undefined): Generator<string, void> {
  if (!part) return;
  const { packed, isStored, size, checksum } = part;
  const ready: Uint8Array[] = [];
  const counter = new ZipPassThrough('');
  counter.ondata = (_error, data) => ready.push(data);
  const input = isStored ? counter : new Inflate((data, isLast) => counter.push(data, isLast));
  for (let at = 0; at < packed.length && counter.size <= size; at += PACKED_SLICE) {
    input.push(packed.subarray(at, at + PACKED_SLICE), at + PACKED_SLICE >= packed.length);
    for (const data of ready.splice(0)) {
      for (let from = 0; from < data.length; from += SLICE) yield strFromU8(data.subarray(from, from + SLICE), true);
    }
  }
  if (counter.size !== size || counter.crc >>> 0 !== checksum) throw new Error('A part differs from its checksum');
}
