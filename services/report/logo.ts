import { AppError } from '@/domain/errors';
import { write } from '@/services/db/database';
import { logos } from '@/services/db/tables';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { acceptedType } from '@/services/documents/importFiles';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { keepJpeg, withPicture } from '@/services/photos/reducedCopies';
import type { StoredImage } from '@/types/storedImage';

/** Long side and quality: sharp at the size in which it is printed. */
const LOGO = [700, 0.9] as const;

async function replaceLogo(logo: StoredImage | null): Promise<void> {
  const earlier = await write(async (sql) => {
    const found = await logos.select(sql);
    await sql.run('DELETE FROM logos');
    if (logo) await logos.insert(sql, { id: newId(), ...logo });
    return found;
  });
  await discardFiles(earlier.map(({ file }) => file));
}

/** Checked and drawn anew like a photo. It releases the file. */
export function setLogo(picked: IncomingFile): Promise<void> {
  return withNewFiles(async (add) => {
    if (!(await acceptedType(picked)).startsWith('image/')) throw new AppError('settings.errors.noPicture');
    const jpeg = await withPicture(picked.uri, (picture) => picture.jpeg(...LOGO));
    await replaceLogo({ file: await keepJpeg(jpeg, add), width: jpeg.width, height: jpeg.height });
  }).finally(() => fileStore.release(picked.uri));
}

export const removeLogo = (): Promise<void> => replaceLogo(null);
