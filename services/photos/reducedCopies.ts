import { limits } from '@/config/limits';
import type { Photo } from '@/domain/photos/photo';
import { fileStore } from '@/services/device/fileStore';
import { imaging } from '@/services/device/imaging';
import type { Jpeg, OpenPicture } from '@/services/device/imaging/types';
import { jpegWithin } from '@/services/device/imaging/jpegWithin';
import type { NewFile } from '@/services/media/mediaFiles';
import { bothFinished } from '@/utils/promises';

/** A hundred report copies then leave room for the rest of a 6 MB report. */
export const REPORT_COPY_BYTES = 54_000;

/** Long side and quality. The first that fits is taken, so a plain label keeps more pixels than a busy shop floor. */
const REPORT_COPY_STEPS = [
  [800, 0.7],
  [800, 0.45],
  [640, 0.45],
  [640, 0.3],
  [480, 0.3],
] as const;

/** The flattened copy is always made from the base, so its loss never adds up. */
export const FLATTENED_QUALITY = 0.9;

export const PHOTO_QUALITY = 0.85;

export const THUMBNAIL = [360, 0.7] as const;

/** What `withNewFiles` hands to its work. */
export type AddFile = (sourceUri: string, extension: string) => Promise<NewFile>;

export type ReducedCopies = Pick<Photo, 'reportFile' | 'thumbFile'>;

export async function withPicture<Result>(
  uri: string,
  work: (picture: OpenPicture) => Promise<Result>,
  longSide: number = limits.photoLongSide,
): Promise<Result> {
  const picture = await imaging.open(uri, longSide);
  try {
    return await work(picture);
  } finally {
    picture.close();
  }
}

/** Moves a temporary JPEG into the media folder, and returns its name there. */
export async function keepJpeg({ uri }: Jpeg, add: AddFile): Promise<string> {
  try {
    return (await add(uri, 'jpg')).file;
  } finally {
    await fileStore.release(uri);
  }
}

export const reportCopyOf = (picture: OpenPicture): Promise<Jpeg> =>
  jpegWithin(picture, REPORT_COPY_STEPS, REPORT_COPY_BYTES);

export async function addCopiesOf(picture: OpenPicture, add: AddFile): Promise<ReducedCopies> {
  const keep = (jpeg: Jpeg): Promise<string> => keepJpeg(jpeg, add);
  const [reportFile, thumbFile] = await bothFinished(
    reportCopyOf(picture).then(keep),
    picture.jpeg(...THUMBNAIL).then(keep),
  );
  return { reportFile, thumbFile };
}

/** Adds the report copy and the thumbnail of a picture to the media folder. Call it inside `withNewFiles`. */
export const addReducedCopies = (uri: string, add: AddFile): Promise<ReducedCopies> =>
  withPicture(uri, (picture) => addCopiesOf(picture, add));
