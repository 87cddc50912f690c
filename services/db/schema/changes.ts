import type { Schema } from './schema';

/** When the oldest work was done that the last backup lacks, as far as version 1 can tell. */
const OLDEST_WORK = `
WITH last (at) AS (SELECT coalesce((SELECT value ->> '$' FROM settings WHERE id = 'lastBackupAt'), ''))
SELECT min(since) FROM (
  SELECT iif(createdAt > at, createdAt, coalesce(
    (SELECT min(updatedAt) FROM answers WHERE auditId = audits.id AND answers.updatedAt > at), updatedAt)) AS since
  FROM audits, last WHERE updatedAt > at
  UNION ALL SELECT addedAt FROM documents, last WHERE addedAt > at
  UNION ALL SELECT createdAt FROM catalogues, last WHERE NOT builtIn AND createdAt > at)`;

export const changeSchema: Schema = {
  2: `
-- One row: who makes the changes to this database, and how many of them the last backup holds. Without it, nothing is recorded.
CREATE TABLE device (
  id TEXT PRIMARY KEY NOT NULL,
  counter INTEGER NOT NULL DEFAULT 0,
  backedUp INTEGER NOT NULL DEFAULT 0,
  waitingSince TEXT,
  author TEXT
) WITHOUT ROWID;
INSERT INTO device (id, waitingSince) VALUES (lower(hex(randomblob(8))), (${OLDEST_WORK}));

CREATE TABLE changes (
  tableName TEXT NOT NULL,
  rowKey TEXT NOT NULL,
  field TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  device TEXT NOT NULL,
  counter INTEGER NOT NULL,
  author TEXT NOT NULL,
  seen TEXT NOT NULL,
  PRIMARY KEY (tableName, rowKey, field)
) WITHOUT ROWID;
CREATE INDEX changesByOwner ON changes (ownerId);

-- An audit as it was before a file last changed it, and the files that this needs. Neither leaves the device.
CREATE TABLE auditUndos (
  withinAudit TEXT PRIMARY KEY NOT NULL REFERENCES audits ON DELETE CASCADE,
  kind TEXT NOT NULL,
  madeAt TEXT NOT NULL,
  content TEXT NOT NULL
);
CREATE TABLE auditUndoFiles (
  withinAudit TEXT NOT NULL REFERENCES auditUndos ON DELETE CASCADE,
  file TEXT NOT NULL,
  PRIMARY KEY (withinAudit, file)
) WITHOUT ROWID;
`,
};
