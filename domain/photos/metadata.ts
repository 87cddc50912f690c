const text = (bytes: Uint8Array, from: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(from, from + length));

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const [EXIF, ICC, ADOBE, COMMENT, SCAN, END] = [0xe1, 0xe2, 0xee, 0xfe, 0xda, 0xd9];
const ORIENTATION_TAG = 0x0112;

/** `exif` starts at its byte order mark. */
function orientationIn(exif: Uint8Array): number | null {
  if (exif.length < 8) return null;
  const [view, little] = [viewOf(exif), text(exif, 0, 2) === 'II'];
  const directory = view.getUint32(4, little);
  if (directory + 2 > exif.length) return null;
  const end = Math.min(exif.length, directory + 2 + 12 * view.getUint16(directory, little));
  for (let entry = directory + 2; entry + 12 <= end; entry += 12) {
    if (view.getUint16(entry, little) === ORIENTATION_TAG) return view.getUint16(entry + 8, little);
  }
  return null;
}

/** An Exif segment with this one entry. */
const orientationSegment = (orientation: number): Uint8Array =>
  Uint8Array.from(
    `\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`,
    (sign) => sign.charCodeAt(0),
  );

/** Of the application segments, only those about colours are needed to show the picture, and Exif's orientation. */
function keptOf(segment: Uint8Array): Uint8Array[] {
  const marker = segment[1]!;
  if (marker === EXIF && text(segment, 4, 4) === 'Exif') {
    const orientation = orientationIn(segment.subarray(10));
    return orientation === null ? [] : [orientationSegment(orientation)];
  }
  const isMetadata = (marker >= 0xe1 && marker <= 0xef) || marker === COMMENT;
  const isColour = marker === ADOBE || (marker === ICC && text(segment, 4, 11) === 'ICC_PROFILE');
  return isMetadata && !isColour ? [] : [segment];
}

/** Where the next marker begins, or the file's length. Within a scan, 0xff before zero or a restart is data. */
function nextMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1] ?? 0;
    if (marker !== 0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd7)) return at;
  }
  return bytes.length;
}

/** Stops at the picture's end: phones append videos and further pictures, each with a location of its own. */
function jpegParts(bytes: Uint8Array): Uint8Array[] {
  const parts = [bytes.subarray(0, 2)];
  let at = nextMarker(bytes, 2);
  while (at + 4 <= bytes.length && bytes[at + 1] !== END) {
    const end = at + 2 + viewOf(bytes).getUint16(at + 2);
    const next = nextMarker(bytes, end);
    parts.push(...keptOf(bytes.subarray(at, bytes[at + 1] === SCAN ? next : end)));
    at = next;
  }
  return [...parts, Uint8Array.of(0xff, END)];
}

const PNG_PICTURE_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP', 'IDAT', 'IEND'];

function pngParts(bytes: Uint8Array): Uint8Array[] {
  const parts = [bytes.subarray(0, 8)];
  for (let at = 8, type = ''; at + 12 <= bytes.length && type !== 'IEND';) {
    const end = at + 12 + viewOf(bytes).getUint32(at);
    type = text(bytes, at + 4, 4);
    if (PNG_PICTURE_CHUNKS.includes(type)) parts.push(bytes.subarray(at, end));
    at = end;
  }
  return parts;
}

function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** A JPEG or PNG with only what it takes to show it, made without decoding. Null for any other file. */
export function withoutMetadata(bytes: Uint8Array): Uint8Array | null {
  if (text(bytes, 0, 3) === '\xff\xd8\xff') return joined(jpegParts(bytes));
  return text(bytes, 0, 4) === '\x89PNG' ? joined(pngParts(bytes)) : null;
}
