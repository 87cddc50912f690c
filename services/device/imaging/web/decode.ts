import { longSide } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { isHuge } from '@/domain/photos/sizes';

import type { PictureHeader } from '../measure';

/** How `createImageBitmap` and `ImageDecoder` say that the data is no picture. */
const UNREADABLE = ['InvalidStateError', 'EncodingError', 'RangeError'];

/** A JPEG can be decoded at eighths of its size, and the browser takes the largest that is within the desired one. */
async function decodeReduced(blob: Blob, header: PictureHeader, leastSide: number): Promise<ImageBitmap> {
  const share = Math.min(1, Math.ceil((8 * leastSide) / longSide(header)) / 8);
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: blob.stream(),
    desiredWidth: Math.ceil(header.width * share),
    desiredHeight: Math.ceil(header.height * share),
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
}

/** Upright, and reduced no further than `leastSide`. `createImageBitmap` decodes every pixel even when it resizes. */
export function decode(blob: Blob, header: PictureHeader, leastSide: number): Promise<ImageBitmap> {
  // Safari has no ImageDecoder.
  const canReduce = header.type === 'jpeg' && isHuge(header) && 'ImageDecoder' in self;
  return (canReduce ? decodeReduced(blob, header, leastSide) : createImageBitmap(blob)).catch((error: Error) => {
    throw UNREADABLE.includes(error.name) ? new AppError('photos.errors.unreadable', {}, error) : error;
  });
}
