import { MEGABYTE } from '@/config/limits';
import { hasCode } from '@/domain/errors';
import { deleteDataFile, reserveSpace } from '@/services/device/dataFolder';
import { ignoreFailure } from '@/utils/promises';

import { write } from './database';
import type { Sql } from './sql';

const RESERVE_FILE = 'reserve';
/** Deleting rows first copies their pages into SQLite's journal. The rows of a large audit take a few megabytes. */
const RESERVE_BYTES = 8 * MEGABYTE;

/** Sets room aside for `writeToFreeSpace`. Where there is none now, the next start or deletion tries again. */
export const keepReserve = (): Promise<void> => ignoreFailure(reserveSpace(RESERVE_FILE, RESERVE_BYTES));

/** A `write` that deletes, and so has to work on a full disk. `work` may run twice. */
export async function writeToFreeSpace<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
  try {
    return await write(work);
  } catch (error) {
    if (!hasCode(error, 'common.errors.storageFull', 'common.errors.storageFailed')) throw error;
    await ignoreFailure(deleteDataFile(RESERVE_FILE));
    return write(work).finally(keepReserve);
  }
}
