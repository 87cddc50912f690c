/**
 * expo-sqlite's native module on real SQLite, following its Swift and Kotlin sources. The library's own JavaScript
 * runs on top of it.
 */
const { fileURLToPath } = require('node:url');
const Database = require('better-sqlite3');
const { Platform } = require('react-native');

const { phoneDisk } = require('./expoFileSystem');

const WRITES = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

/** Both platforms parse the path as a URL. iOS decodes it again only if it begins with `file:`. */
function fileOf(path) {
  if (path.startsWith('file:')) return fileURLToPath(path);
  return Platform.OS === 'ios' ? encodeURI(path) : decodeURI(path);
}

/** The addon's errors come from another realm, where `instanceof Error` is false. */
async function onQueue(text, work) {
  await Promise.resolve();
  try {
    if (phoneDisk.full && WRITES.test(text)) throw new Error('database or disk is full');
    return work();
  } catch (error) {
    throw new Error(`Call to function has been rejected.\n→ Caused by: ${error.message}`);
  }
}

class NativeDatabase {
  /** Statements that have given a row, and have not been read to their end. */
  running = new Set();

  constructor(path, _options, image) {
    this.sqlite = new Database(image ? Buffer.from(image) : path === ':memory:' ? path : fileOf(path));
    this.sqlite.pragma('foreign_keys = OFF');
  }
  async initAsync() {}
  execAsync = (text) =>
    onQueue(text, () => {
      if (text === 'COMMIT' && this.running.size > 0) throw new Error('SQL statements in progress');
      this.sqlite.exec(text);
    });
  prepareAsync = (statement, text) => onQueue('', () => void (statement.prepared = this.sqlite.prepare(text)));
  serializeAsync = () => onQueue('', () => new Uint8Array(this.sqlite.serialize()));
  closeAsync = () => onQueue('', () => void this.sqlite.close());
}

/** It has one cursor, which each run starts again. */
class NativeStatement {
  rest = [];

  runAsync = (database, parameters) =>
    onQueue(this.prepared.source, () => {
      const values = Object.values(parameters);
      if (!this.prepared.reader) return { changes: this.prepared.run(values).changes, firstRowValues: [] };
      const [firstRowValues = [], ...rest] = this.prepared.raw().all(values);
      this.rest = rest;
      if (firstRowValues.length > 0 && !this.prepared.readonly) database.running.add(this);
      return { changes: 0, firstRowValues };
    });
  getAllAsync = (database) => onQueue('', () => (database.running.delete(this), this.rest.splice(0)));
  getColumnNamesAsync = () => onQueue('', () => this.prepared.columns().map(({ name }) => name));
  finalizeAsync = (database) => onQueue('', () => void database.running.delete(this));
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync() {},
  backupDatabaseAsync: async (target, _targetName, source) => void (await source.sqlite.backup(target.sqlite.name)),
};
