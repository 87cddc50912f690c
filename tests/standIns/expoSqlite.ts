import path from 'node:path';

import Database from 'better-sqlite3';

import { disk } from './disk';

/** Errors of the native addon come from another realm, where `instanceof Error` is false. */
function step(text, work) {
  disk.beforeStep(text);
  if (disk.full && /^\s*(INSERT|UPDATE|DELETE|COMMIT|VACUUM)/.test(text)) {
    throw new Error('Error code 13: database or disk is full');
  }
  try {
    return work();
  } catch (error) {
    throw new Error(error.message);
  }
}

/** The part of expo-sqlite's async API that the app uses, on real SQLite. */
function wrap(native, databasePath) {
  native.pragma('foreign_keys = OFF');
  return {
    native,
    databasePath,
    execAsync: async (text) => void step(text, () => native.exec(text)),
    serializeAsync: async () => new Uint8Array(native.serialize()),
    closeAsync: async () => void native.close(),
    async prepareAsync(text) {
      let statement;
      return {
        finalizeAsync: async () => {},
        executeAsync: async (values) =>
          step(text, () => {
            statement ??= native.prepare(text);
            const rows = statement.reader ? statement.all(values).map((row) => ({ ...row })) : [];
            const changes = statement.reader ? 0 : statement.run(values).changes;
            return { changes, getAllAsync: async () => rows };
          }),
      };
    },
  };
}

export async function openDatabaseAsync(name, _options, directory) {
  const file = name === ':memory:' ? name : path.join(directory ?? disk.folder('data'), name);
  const native = new Database(file);
  // Nothing here outlives the process, so waiting for the hardware would only slow the tests.
  try {
    native.pragma('synchronous = OFF');
  } catch {
    // A damaged file fails again at its first statement, as it does on the device.
  }
  return wrap(native, file);
}

export async function deserializeDatabaseAsync(bytes) {
  const native = new Database(Buffer.from(bytes));
  return wrap(native, ':memory:');
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  step('COMMIT backup', () => {});
  await sourceDatabase.native.backup(destDatabase.databasePath);
}
