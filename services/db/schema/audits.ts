import type { Audit } from '@/domain/audits/audit';
import { searchTextOf } from '@/domain/audits/head';

import type { Sql } from '../sql';
import type { Schema } from './schema';

export const auditSchema: Schema = {
  1: `
CREATE TABLE audits (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('process', 'potential', 'development', 'processStep', 'generic')),
  catalogueId TEXT NOT NULL REFERENCES catalogues,
  state TEXT NOT NULL CHECK (state IN ('Draft', 'InProgress', 'Completed')),
  title TEXT NOT NULL,
  organisation TEXT NOT NULL,
  site TEXT NOT NULL,
  date TEXT NOT NULL,
  auditors TEXT NOT NULL,
  supplierNumber TEXT NOT NULL,
  product TEXT NOT NULL,
  reason TEXT NOT NULL,
  participants TEXT NOT NULL,
  distribution TEXT NOT NULL,
  tracks TEXT NOT NULL,
  project TEXT NOT NULL,
  partNumber TEXT NOT NULL,
  partName TEXT NOT NULL,
  customer TEXT NOT NULL,
  milestone TEXT NOT NULL,
  productionStart TEXT,
  seriesId TEXT NOT NULL,
  history TEXT NOT NULL,
  productGroupId TEXT,
  productGroupName TEXT NOT NULL,
  steps TEXT NOT NULL,
  strengths TEXT NOT NULL,
  improvements TEXT NOT NULL,
  percent REAL,
  grade TEXT,
  band TEXT,
  answered INTEGER NOT NULL,
  evaluated INTEGER NOT NULL,
  total INTEGER NOT NULL,
  scopeResults TEXT NOT NULL,
  lastSlot TEXT NOT NULL,
  pointCounter INTEGER NOT NULL,
  changedAfterSigning INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  completedAt TEXT
);
CREATE INDEX auditsByDate ON audits (date DESC, createdAt DESC);
CREATE INDEX auditsByState ON audits (state);
CREATE INDEX auditsBySeries ON audits (seriesId);
CREATE INDEX auditsByCatalogue ON audits (catalogueId);
CREATE INDEX auditsByProductGroup ON audits (productGroupId) WHERE productGroupId IS NOT NULL;
`,
  2: `
ALTER TABLE audits ADD COLUMN ruleSet TEXT NOT NULL DEFAULT 'workbook' CHECK (ruleSet IN ('workbook', 'vda'));
ALTER TABLE audits ADD COLUMN elements TEXT;
ALTER TABLE audits ADD COLUMN onlySlots TEXT;
ALTER TABLE audits ADD COLUMN incomplete INTEGER NOT NULL DEFAULT 0;
ALTER TABLE audits ADD COLUMN reportNumber TEXT NOT NULL DEFAULT '';
ALTER TABLE audits ADD COLUMN lastDay TEXT;
ALTER TABLE audits ADD COLUMN shifts TEXT NOT NULL DEFAULT '';
ALTER TABLE audits ADD COLUMN certificates TEXT NOT NULL DEFAULT '';
ALTER TABLE audits ADD COLUMN actionPlanDue TEXT;
UPDATE audits SET history = (SELECT json_group_array(json_set(value, '$.ruleSet', 'workbook')) FROM json_each(history))
WHERE history <> '[]';
`,
};

/** After a migration, since today's search may read other fields, and fold them in another way. */
export async function renewSearchTexts(sql: Sql): Promise<void> {
  for (const audit of await sql.all<Audit>('SELECT * FROM audits')) {
    await sql.run('UPDATE audits SET searchText = ? WHERE id = ?', searchTextOf(audit), audit.id);
  }
}
