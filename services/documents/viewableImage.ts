import { isHuge } from '@/domain/photos/sizes';
import { fileStore } from '@/services/device/fileStore';
import { measurePicture } from '@/services/device/imaging/measure';
import { withPicture } from '@/services/photos/reducedCopies';

/** Enough to read the small print of a scanned page. */
const REDUCED_COPY = [4096, 0.9] as const;

export interface ViewableImage {
  uri: string;
  release: () => Promise<void>;
}

/** The picture itself, or a reduced copy if it is too large to be held whole. Rejects one that is past the limit. */
export async function viewableImage(uri: string): Promise<ViewableImage> {
  const header = await measurePicture(uri);
  if (header && !isHuge(header)) return { uri, release: async () => {} };
  const copy = await withPicture(uri, (picture) => picture.jpeg(...REDUCED_COPY), REDUCED_COPY[0]);
  return { uri: copy.uri, release: () => fileStore.release(copy.uri) };
}
