import { DATABASE_PATH, MANIFEST_PATH, withSlashes } from './layout';
import { APP_MARK } from './manifest';

/** The record that ends a zip is 22 bytes and a comment of up to 65,535. Zip64 puts 76 more before it. */
export const ZIP_END_BYTES = 76 + 22 + 0xffff;
export const ZIP_START_BYTES = 256 * 1024;

const ENTRY_HEADER = 0x04034b50;
const END_RECORD = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const startsAsZip = (start: Uint8Array): boolean =>
  start.length >= 4 && viewOf(start).getUint32(0, true) === ENTRY_HEADER;

/**
 * Whether the directory that the last bytes of a file point to is its own. When a zip that holds a workbook or another
 * zip is cut off, a zip library finds the inner one's directory and reads that instead.
 */
export function endsAsZip(end: Uint8Array, fileSize: number): boolean {
  const view = viewOf(end);
  const numberAt = (at: number): number => view.getUint32(at, true);
  for (let at = end.length - 22; at >= 0; at--) {
    if (numberAt(at) !== END_RECORD) continue;
    const isZip64 = at >= 20 && numberAt(at - 20) === ZIP64_LOCATOR;
    const declaredPosition = isZip64 ? numberAt(at - 12) + 76 : numberAt(at + 12) + numberAt(at + 16);
    // Only the low 32 bits are compared, since macOS writes no more than those.
    return (fileSize - end.length + at - declaredPosition) % 2 ** 32 === 0;
  }
  return false;
}

const FOLDER_OR_EXTRA = /\/$|^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;
const OUR_MEDIA = /(^|\/)media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.\w+$/;

/** The files whose headers lie in these bytes, each with the start of what follows its name. */
function* filesIn(bytes: Uint8Array): Generator<{ path: string; following: string }, void> {
  const view = viewOf(bytes);
  const textAt = (at: number, length: number): string => String.fromCharCode(...bytes.subarray(at, at + length));
  for (let at = 0; at + 30 <= bytes.length; at++) {
    if (view.getUint32(at, true) !== ENTRY_HEADER) continue;
    const length = Math.min(view.getUint16(at + 26, true), 1024);
    const path = withSlashes(textAt(at + 30, length));
    if (!FOLDER_OR_EXTRA.test(path)) yield { path, following: textAt(at + 30 + length, 256) };
  }
}

/** Tells a backup or package by its first bytes, which is all that there is to go by when its directory is gone. */
export function startsAsArchive(start: Uint8Array): boolean {
  for (const { path, following } of filesIn(start)) {
    const isNamed = (name: string): boolean => `/${path}`.endsWith(`/${name}`);
    if (!isNamed(MANIFEST_PATH)) return isNamed(DATABASE_PATH) || OUR_MEDIA.test(path);
    // Many zips have a manifest. Where it is compressed, the next file decides.
    if (following.includes(APP_MARK)) return true;
  }
  return false;
}
