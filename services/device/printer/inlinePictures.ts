import { AppError } from '@/domain/errors';
import { fileStore } from '@/services/device/fileStore';
import { imaging } from '@/services/device/imaging';
import { stopIfCancelled } from '@/services/jobs';

import type { Job } from '../archive/types';
import { jpegWithin, type JpegSteps } from '../imaging/jpegWithin';

const SMALLER: JpegSteps = [640, 480, 360, 240, 160].map((longSide) => [longSide, 0.3]);
/** With less, a photo shows nothing any more. */
const LEAST_PHOTO_BYTES = 6000;

const isPhoto = (file: string): boolean => !file.endsWith('.png');

async function smallerBase64(uri: string, mostBytes: number): Promise<string> {
  const picture = await imaging.open(uri, SMALLER[0]![0]);
  const copy = await jpegWithin(picture, SMALLER, mostBytes).finally(() => picture.close());
  return fileStore.readBase64(copy.uri).finally(() => fileStore.release(copy.uri));
}

/** A data URI for each media file. If together they pass `mostBytes`, the photos share what the ink leaves. */
export async function inlinePictures(
  files: string[],
  mostBytes = Infinity,
  job: Job = {},
): Promise<Map<string, string>> {
  const pictures = await Promise.all(
    files.map(async (file) => {
      const uri = await fileStore.uri(file);
      return { file, uri, bytes: await fileStore.sizeOf(uri) };
    }),
  );
  const total = (some: typeof pictures): number => some.reduce((sum, { bytes }) => sum + bytes, 0);
  const photos = pictures.filter(({ file }) => isPhoto(file));
  const share = total(pictures) <= mostBytes ? Infinity : (mostBytes - total(pictures) + total(photos)) / photos.length;
  if (share < LEAST_PHOTO_BYTES) throw new AppError('report.errors.tooManyPictures');

  const inlined = new Map<string, string>();
  // One after the other, so that only one is decoded at a time.
  for (const { file, uri, bytes } of pictures) {
    stopIfCancelled(job);
    job.onProgress?.(inlined.size / pictures.length);
    const base64 = await (isPhoto(file) && bytes > share ? smallerBase64(uri, share) : fileStore.readBase64(uri));
    inlined.set(file, `data:image/${isPhoto(file) ? 'jpeg' : 'png'};base64,${base64}`);
  }
  return inlined;
}
