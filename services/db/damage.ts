import { toAppError } from '@/domain/errors';

// How SQLite says that the file itself is bad. A locked file or a failed read may be sound, and open the next time.
const DAMAGE = /file is not a database|disk image is malformed|malformed database schema|unsupported file format/;

export const isDatabaseDamaged = (error: unknown): boolean => DAMAGE.test(String(toAppError(error).values.detail));

/** Null if the rows lie in a damaged part of the file. For a restore, which is the way out of such damage. */
export const unlessDamaged = <Result>(reading: Promise<Result>): Promise<Result | null> =>
  reading.catch((error: unknown) => (isDatabaseDamaged(error) ? null : Promise.reject(error)));
