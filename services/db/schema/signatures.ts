import { utcOffsetAt } from '@/utils/dates';

import type { Sql } from '../sql';
import type { Schema } from './schema';

/** Each signed audit gets a version, whose `content` holds only its notice until `fixMigratedReports` fills it. */
const VERSIONS = `
CREATE TABLE reportVersions (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  number INTEGER NOT NULL,
  fixedAt TEXT NOT NULL,
  supersededOn TEXT,
  content TEXT NOT NULL
);
CREATE INDEX reportVersionsByAudit ON reportVersions (auditId);

CREATE TABLE reportPictures (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  versionId TEXT NOT NULL REFERENCES reportVersions ON DELETE CASCADE,
  position INTEGER NOT NULL,
  file TEXT NOT NULL,
  photoId TEXT,
  largeFile TEXT,
  edits TEXT,
  blackedOutOn TEXT
);
CREATE INDEX reportPicturesByAudit ON reportPictures (auditId);
CREATE INDEX reportPicturesByVersion ON reportPictures (versionId);

INSERT INTO reportVersions
SELECT min(signatures.id), auditId, 1, min(signedAt), NULL, iif(changedAfterSigning, 'changed', '')
FROM signatures JOIN audits ON audits.id = auditId GROUP BY auditId;
ALTER TABLE audits DROP COLUMN changedAfterSigning;

ALTER TABLE signatures RENAME TO formerSignatures;
CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('leadAuditor', 'coAuditor', 'auditee')),
  name TEXT NOT NULL,
  file TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  signedAt TEXT NOT NULL,
  utcOffset INTEGER NOT NULL,
  versionId TEXT NOT NULL REFERENCES reportVersions ON DELETE CASCADE,
  UNIQUE (versionId, role)
);
CREATE INDEX signaturesByAudit ON signatures (auditId);
INSERT INTO signatures
SELECT former.*, 0, reportVersions.id FROM formerSignatures former JOIN reportVersions USING (auditId)
ORDER BY former.rowid;
DROP TABLE formerSignatures;
`;

async function addVersions(sql: Sql): Promise<void> {
  await sql.script(VERSIONS);
  for (const { id, signedAt } of await sql.all<{ id: string; signedAt: string }>('SELECT * FROM signatures')) {
    await sql.run('UPDATE signatures SET utcOffset = ? WHERE id = ?', utcOffsetAt(signedAt), id);
  }
}

export const signatureSchema: Schema = {
  1: `
CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('leadAuditor', 'coAuditor', 'auditee')),
  name TEXT NOT NULL,
  file TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  signedAt TEXT NOT NULL,
  UNIQUE (auditId, role)
);
`,
  2: addVersions,
};
