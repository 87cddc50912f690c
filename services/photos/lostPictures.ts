import { flattenedScene } from '@/domain/editor/flatten';
import type { Photo } from '@/domain/photos/photo';
import { read } from '@/services/db/database';
import { photos } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { rasteriser } from '@/services/device/rasteriser';
import { holdFiles } from '@/services/media/mediaFiles';
import { jobQueue } from '@/utils/jobQueue';

import { FLATTENED_QUALITY, reportCopyOf, withPicture } from './reducedCopies';

/** The first two bytes of a JPEG and of a PNG. */
const PICTURE_STARTS = ['255,216', '137,80'];

/** One at a time, so that a preview and an export do not both make the same copy. */
const remaking = jobQueue();

const isPicture = (file: string): Promise<boolean> =>
  fileStore
    .uri(file)
    .then((uri) => fileStore.readBytes(uri, 2))
    .then(
      (start) => PICTURE_STARTS.includes(start.join()),
      () => false,
    );

/** A temporary file that can take the place of the photo's copy; null if what it is made from is lost too. */
async function makeAgain(file: string, photo: Photo): Promise<string | null> {
  const { baseFile, baseWidth, baseHeight, edits } = photo;
  if (file === photo.reportFile) {
    if (!(await recover(photo.file))) return null;
    return (await withPicture(await fileStore.uri(photo.file), reportCopyOf)).uri;
  }
  if (!edits || !(await isPicture(baseFile))) return null;
  const base = { uri: await fileStore.uri(baseFile), width: baseWidth, height: baseHeight };
  return rasteriser.render(flattenedScene(edits, base), { format: 'jpg', quality: FLATTENED_QUALITY });
}

/** The new copy takes the old name, so that no row changes and a signed report still names it. */
async function recover(file: string): Promise<boolean> {
  if (await isPicture(file)) return true;
  const [photo] = await read((sql) => photos.select(sql, 'WHERE reportFile = ? OR file = ?', file, file));
  if (!photo) return false;
  // If the photo is blacked out or deleted meanwhile, the end of the hold takes the new copy away again.
  const release = holdFiles([file]);
  try {
    const uri = await makeAgain(file, photo);
    if (uri === null) return false;
    await fileStore.remove(file);
    await fileStore.put(file, uri).finally(() => fileStore.release(uri));
    return true;
  } finally {
    await release();
  }
}

/** Those of the media files that are missing or no picture. A photo's copy is made again instead, if that can be done. */
export async function findLostPictures(files: string[]): Promise<Set<string>> {
  const whole = await Promise.all(files.map(isPicture));
  const lost = new Set<string>();
  for (const file of files.filter((_, index) => !whole[index])) {
    if (!(await remaking.run(() => recover(file)))) lost.add(file);
  }
  return lost;
}
