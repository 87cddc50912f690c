import { fileStore } from '@/services/device/fileStore';

import type { Jpeg, OpenPicture } from './types';

export type JpegSteps = readonly (readonly [longSide: number, quality: number])[];

/** The copy of the first step that fits, else that of the last. */
export async function jpegWithin(
  picture: OpenPicture,
  [step, ...smaller]: JpegSteps,
  mostBytes: number,
): Promise<Jpeg> {
  const copy = await picture.jpeg(...step!);
  if (copy.bytes <= mostBytes || smaller.length === 0) return copy;
  await fileStore.release(copy.uri);
  return jpegWithin(picture, smaller, mostBytes);
}
