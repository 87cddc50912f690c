import { mapPictures, picturesIn } from '@/domain/report/edition';
import type { Printable } from '@/domain/report/paper/paper';
import { fileStore } from '@/services/device/fileStore';
import { jpegWithin } from '@/services/device/imaging/jpegWithin';
import { findLostPictures } from '@/services/photos/lostPictures';
import { keepJpeg, withPicture, type AddFile } from '@/services/photos/reducedCopies';
import { ignoreFailure } from '@/utils/promises';

const FEW_PHOTOS = 12;

/** For all photos together. It leaves room for the rest of a 6 MB report. */
const MOST_BYTES = 4_800_000;

const SHARP_SIDE = 1400;

/** Long side and quality. */
const SHARP_STEPS = [
  [SHARP_SIDE, 0.7],
  [1100, 0.5],
] as const;

async function sharpCopy(largeFile: string, mostBytes: number, add: AddFile): Promise<string> {
  const uri = await fileStore.uri(largeFile);
  if ((await fileStore.sizeOf(uri)) <= mostBytes) return largeFile;
  return keepJpeg(await withPicture(uri, (picture) => jpegWithin(picture, SHARP_STEPS, mostBytes), SHARP_SIDE), add);
}

/** A document with few photos has room for more of their pixels. Where that fails, a photo keeps its report copy. */
export async function withSharperPhotos({ name, language, sections }: Printable, add: AddFile): Promise<Printable> {
  const photos = picturesIn(sections).flatMap(({ largeFile }) => largeFile ?? []);
  if (photos.length > FEW_PHOTOS) return { name, language, sections };
  const lost = await findLostPictures(photos);
  const sharp = new Map<string | undefined, string>();
  for (const photo of photos.filter((file) => !lost.has(file))) {
    await ignoreFailure(sharpCopy(photo, MOST_BYTES / photos.length, add).then((copy) => sharp.set(photo, copy)));
  }
  return {
    name,
    language,
    sections: mapPictures(sections, ({ file, largeFile }) => ({ file: sharp.get(largeFile) ?? file })),
  };
}
