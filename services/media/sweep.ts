import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { fileStore } from '@/services/device/fileStore';
import { settingRows } from '@/services/settings';

import { discardFiles } from './mediaFiles';

const STRANDED = 'strandedFiles';

/**
 * Files that lie beside a new database may be all that is left of a lost one, so no sweep takes them. A database is new
 * until it has its catalogues, however many starts that takes.
 */
export async function spareExistingFiles(): Promise<void> {
  if (await read((sql) => sql.first('SELECT 1 FROM catalogues LIMIT 1'))) return;
  const value = await fileStore.list();
  if (value.length > 0) await write((sql) => settingRows.upsert(sql, { id: STRANDED, value }));
}

export const strandedFiles = async (sql: Sql): Promise<string[]> =>
  ((await settingRows.find(sql, STRANDED))?.value as string[] | undefined) ?? [];

/** Leaves them to the next sweep. */
export const forgetStrandedFiles = (sql: Sql): Promise<void> => settingRows.remove(sql, STRANDED);

/** Removes the files that no row names. */
export async function sweepMedia(): Promise<void> {
  const spared = new Set(await read(strandedFiles));
  await discardFiles((await fileStore.list()).filter((file) => !spared.has(file)));
}
