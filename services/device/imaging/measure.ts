import { imageDimensionsFromData } from 'image-dimensions';

import { limits, MEGABYTE } from '@/config/limits';
import type { Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { exceedsPixelLimit } from '@/domain/photos/sizes';
import { fileStore } from '@/services/device/fileStore';

/** A JPEG states its size after its metadata, which can hold whole pictures. */
const HEADER_BYTES = [MEGABYTE / 4, 16 * MEGABYTE];

export interface PictureHeader extends Size {
  type: string;
}

function bmpHeader(bytes: Uint8Array): PictureHeader | undefined {
  if (bytes.length < 26 || String.fromCharCode(bytes[0]!, bytes[1]!) !== 'BM') return undefined;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // The oldest kind of header has short numbers. A negative height means that the top row comes first.
  return view.getUint32(14, true) === 12
    ? { type: 'bmp', width: view.getUint16(18, true), height: view.getUint16(20, true) }
    : { type: 'bmp', width: Math.abs(view.getInt32(18, true)), height: Math.abs(view.getInt32(22, true)) };
}

async function readHeader(uri: string): Promise<PictureHeader | null> {
  for (const length of HEADER_BYTES) {
    const start = await fileStore.readBytes(uri, length);
    const header = imageDimensionsFromData(start) ?? bmpHeader(start);
    if (header || start.length < length) return header ?? null;
  }
  return null;
}

/**
 * The size that a picture states, before it is turned upright; null for an unknown format. A small file can state
 * gigabytes of pixels, so this comes before any decoding, and rejects one that is past the limit.
 */
export async function measurePicture(uri: string): Promise<PictureHeader | null> {
  const header = await readHeader(uri);
  if (header && exceedsPixelLimit(header)) {
    throw new AppError('documents.errors.tooManyPixels', { limit: limits.imageMegapixels });
  }
  return header;
}
