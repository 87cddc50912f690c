import { openDatabaseAsync } from 'expo-sqlite';

import { AppError, toAppError } from '@/domain/errors';
import { claimDataFolder, moveDatabase } from '@/services/device/dataFolder';
import { jobQueue } from '@/utils/jobQueue';
import { ignoreFailure } from '@/utils/promises';

import { noteWaitingWork } from './changes/device';
import { migrate } from './migrations';
import { connect, inTransaction, type Connection, type Sql } from './sql';
import { ANY_STATEMENT, recording, type Statements } from './touchedTables';

export const DATABASE_NAME = 'audits.db';

/** The names that `setDatabaseAside` gives. */
export const SET_ASIDE_NAME = /^damaged-\d+\.db$/;

export interface Commit {
  statements: Statements;
  /** Set by a writer that has shown its change already, so that it need not read it back. */
  origin?: string;
}

let current: Connection | null = null;
/** A job that waits for another job never ends: pass its `sql` on instead. */
const queue = jobQueue();
const listeners = new Set<(commit: Commit) => void>();

function enqueue<Result>(job: (connection: Connection) => Promise<Result>): Promise<Result> {
  return queue.run(() => {
    if (!current) throw new AppError('common.errors.databaseClosed');
    return job(current);
  });
}

function announce(commit: Commit): void {
  for (const listener of [...listeners]) listener(commit);
}

export function onCommit(listener: (commit: Commit) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const read = <Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> => enqueue(work);

/** One transaction. Whatever shows the tables that it changed is read again. */
export function write<Result>(work: (sql: Sql) => Promise<Result>, origin?: string): Promise<Result> {
  return enqueue(async (connection) => {
    const statements: Statements = new Map();
    const result = await inTransaction(connection, async () => {
      const outcome = await work(recording(connection, statements));
      await noteWaitingWork(connection);
      return outcome;
    });
    announce({ statements, origin });
    return result;
  });
}

/** The connection outside any transaction, for copying the database or copying another over it. */
export function withConnection<Result>(
  work: (connection: Connection) => Promise<Result>,
  { replacesData = false } = {},
): Promise<Result> {
  return enqueue(async (connection) => {
    const result = await work(connection);
    if (replacesData) announce({ statements: new Map([[ANY_STATEMENT, 0]]) });
    return result;
  });
}

async function close(): Promise<void> {
  const connection = current;
  current = null;
  await connection?.close();
}

async function open(): Promise<{ isNew: boolean }> {
  await close();
  const directory = await claimDataFolder();
  let connection: Connection | undefined;
  try {
    connection = connect(await openDatabaseAsync(DATABASE_NAME, {}, directory));
    // Deleted rows are overwritten, so that no copy of the database can reveal them.
    await connection.script('PRAGMA secure_delete = ON');
    const isNew = (await migrate(connection)) === 0;
    current = connection;
    return { isNew };
  } catch (cause) {
    await ignoreFailure(connection?.close());
    const error = toAppError(cause);
    throw error.code === 'common.errors.unexpected'
      ? new AppError('common.errors.databaseUnreadable', error.values, cause)
      : error;
  }
}

/** Jobs may be queued at once: they wait for it. A database that cannot be opened is reported and left as it is. */
export const openDatabase = (): Promise<{ isNew: boolean }> => queue.run(open);

export const closeDatabase = (): Promise<void> => queue.run(close);

/** Keeps the database under another name, so that the next opening makes a new one. */
export const setDatabaseAside = (): Promise<void> =>
  queue.run(async () => {
    await close();
    await moveDatabase(DATABASE_NAME, `damaged-${Date.now()}.db`);
  });
