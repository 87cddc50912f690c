import { AppError } from '@/domain/errors';

import { auditSchema } from './schema/audits';
import { catalogueSchema } from './schema/catalogues';
import { documentSchema } from './schema/documents';
import { mediaSchema } from './schema/media';
import { noteSchema } from './schema/notes';
import { photoSchema } from './schema/photos';
import { inTransaction, type Sql } from './sql';

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [[catalogueSchema, auditSchema, noteSchema, photoSchema, documentSchema, mediaSchema].join('')];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Brings a database up to date, and returns the version that it had: 0 for a new one. */
export async function migrate(sql: Sql): Promise<number> {
  const found = (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (found > SCHEMA_VERSION) throw new AppError('common.errors.databaseNewer');
  for (let version = found; version < SCHEMA_VERSION; version += 1) {
    await inTransaction(sql, () => sql.script(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`));
  }
  return found;
}
