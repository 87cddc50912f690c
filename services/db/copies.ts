import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { toAppError } from '@/domain/errors';

import { connect, type Connection } from './sql';

/** The database as the bytes of an SQLite file. */
export const imageOf = (connection: Connection): Promise<Uint8Array> => connection.database.serializeAsync();

/** A database in memory, to be closed after use. Bytes that are no database fail at the first statement. */
export async function openImage(image: Uint8Array): Promise<Connection> {
  // A tool that has switched the file to WAL mode leaves 2 here, and such an image does not open.
  image.fill(1, 18, 20);
  return connect(await deserializeDatabaseAsync(image));
}

/** A new database in memory, to be closed after use. */
export const openEmpty = async (): Promise<Connection> =>
  connect(await openDatabaseAsync(':memory:', { useNewConnection: true }));

export async function withImage<Result>(
  image: Uint8Array,
  work: (copy: Connection) => Promise<Result>,
): Promise<Result> {
  const copy = await openImage(image);
  try {
    return await work(copy);
  } finally {
    await copy.close();
  }
}

/** One transaction: `target` becomes the same as `source`, or stays as it is. */
export async function copyOver(source: Connection, target: Connection): Promise<void> {
  try {
    await backupDatabaseAsync({ sourceDatabase: source.database, destDatabase: target.database });
  } catch (error) {
    throw toAppError(error);
  }
}
