import { AppError } from '@/domain/errors';

import { startRecording } from './changes/triggers';
import { fixMigratedReports } from './reportRows';
import { answerSchema } from './schema/answers';
import { auditPlanSchema } from './schema/auditPlans';
import { auditSchema, renewSearchTexts } from './schema/audits';
import { catalogueSchema } from './schema/catalogues';
import { changeSchema } from './schema/changes';
import { documentSchema } from './schema/documents';
import { inkSchema } from './schema/inks';
import { mediaFilesView, mediaSchema } from './schema/media';
import { noteSchema } from './schema/notes';
import { photoSchema } from './schema/photos';
import { pointSchema } from './schema/points';
import { productGroupSchema } from './schema/productGroups';
import { settingSchema } from './schema/settings';
import { signatureSchema } from './schema/signatures';
import { unsavedWorkSchema } from './schema/unsavedWork';
import { inTransaction, type Sql } from './sql';

export const SCHEMA_VERSION = 2;

/** Within one version, the subjects take their steps in this order. */
const SUBJECTS = [
  settingSchema,
  catalogueSchema,
  productGroupSchema,
  auditSchema,
  auditPlanSchema,
  answerSchema,
  pointSchema,
  noteSchema,
  inkSchema,
  signatureSchema,
  photoSchema,
  documentSchema,
  mediaSchema,
  unsavedWorkSchema,
  changeSchema,
];

/** Views and triggers hold no data. They are dropped before the steps, and made as they are today afterwards. */
async function dropViewsAndTriggers(sql: Sql): Promise<void> {
  const found = await sql.all<{ type: string; name: string }>(
    `SELECT type, name FROM sqlite_master WHERE type IN ('view', 'trigger')`,
  );
  for (const { type, name } of found) await sql.script(`DROP ${type} IF EXISTS "${name.replaceAll('"', '""')}"`);
}

async function takeSteps(sql: Sql, from: number): Promise<void> {
  await dropViewsAndTriggers(sql);
  for (let version = from + 1; version <= SCHEMA_VERSION; version += 1) {
    for (const { [version]: step } of SUBJECTS) await (typeof step === 'string' ? sql.script(step) : step?.(sql));
  }
  await renewSearchTexts(sql);
  // After all steps, since it reads the audits as today's code does.
  if (from === 1) await fixMigratedReports(sql);
  // They hold rows of the earlier schema.
  await sql.script('DELETE FROM auditUndoFiles; DELETE FROM auditUndos');
  await startRecording(sql);
  await sql.script(`${mediaFilesView} PRAGMA user_version = ${SCHEMA_VERSION};`);
}

/**
 * Brings a database up to date in one transaction, and returns the version that it had: 0 for a new one. Foreign keys
 * are on afterwards.
 */
export async function migrate(sql: Sql): Promise<number> {
  const found = (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (found > SCHEMA_VERSION) throw new AppError('common.errors.databaseNewer');
  if (found < SCHEMA_VERSION) {
    // Rebuilding a table drops the old one, which would delete the rows that refer to it.
    await sql.script('PRAGMA foreign_keys = OFF');
    await inTransaction(sql, () => takeSteps(sql, found));
  }
  await sql.script('PRAGMA foreign_keys = ON');
  return found;
}
