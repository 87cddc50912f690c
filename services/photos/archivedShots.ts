import { AppError } from '@/domain/errors';
import { withoutMetadata } from '@/domain/photos/metadata';
import type { Shot } from '@/domain/photos/photo';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { shots } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { ignoreFailure } from '@/utils/promises';

import { reportFailures } from './failures';
import { developUnstuck, stuckShots } from './shots';

/** The app's own camera is never told a location. A picked or dropped file may hold one until it is cleaned. */
const MAY_HOLD_LOCATION = `WHERE NOT cleaned AND name <> ''`;

/** Does nothing to a format that cannot be cleaned. */
async function clean({ id, file }: Shot): Promise<void> {
  const bare = withoutMetadata(await fileStore.readBytes(await fileStore.uri(file)));
  if (!bare) return;
  const uri = await fileStore.scratch('shot', bare, 'application/octet-stream');
  const added = await withNewFiles(async (add) => {
    const copy = await add(uri, 'shot').finally(() => fileStore.release(uri));
    await write((sql) => sql.run('UPDATE shots SET file = ?, cleaned = 1 WHERE id = ?', copy.file, id));
    return copy.file;
  });
  // The new file has no row if the shot was discarded meanwhile.
  await discardFiles([file, added]);
}

/**
 * Before a backup. A shot that cannot become a photo may be its only copy, so it travels without its metadata and does
 * not hold up the rest. One whose metadata cannot be removed stays behind, and is named.
 */
export async function prepareShotsForBackup(): Promise<void> {
  await developUnstuck();
  const stuck = async (clause: string): Promise<Shot[]> =>
    (await read((sql) => shots.select(sql, clause))).filter(({ id }) => stuckShots.get().has(id));
  for (const shot of await stuck('WHERE NOT cleaned')) await ignoreFailure(clean(shot));
  const error = new AppError('photos.errors.notBackedUp');
  reportFailures((await stuck(MAY_HOLD_LOCATION)).map(({ name }) => ({ name, error })));
}

/** For the copy of the database that goes into an archive. A picture can arrive while the archive is being made. */
export const dropRawShots = (copy: Sql): Promise<number> => copy.run(`DELETE FROM shots ${MAY_HOLD_LOCATION}`);
