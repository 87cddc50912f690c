import { toAppError } from '@/domain/errors';

/** Only when SQLite calls the file itself bad. A locked file or a failed read may be sound, and open the next time. */
export const isDatabaseDamaged = (error: unknown): boolean =>
  toAppError(error).code === 'common.errors.databaseDamaged';

/** Null if the rows lie in a damaged part of the file. For backup and restore, which are the way out of such damage. */
export const unlessDamaged = <Result>(reading: Promise<Result>): Promise<Result | null> =>
  reading.catch((error: unknown) => (isDatabaseDamaged(error) ? null : Promise.reject(error)));
