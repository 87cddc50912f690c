import type { Schema } from './schema';

export const photoSchema: Schema = {
  1: `
CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT,
  scope TEXT NOT NULL,
  baseFile TEXT NOT NULL,
  baseWidth INTEGER NOT NULL,
  baseHeight INTEGER NOT NULL,
  edits TEXT,
  file TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  reportFile TEXT NOT NULL,
  thumbFile TEXT NOT NULL,
  caption TEXT NOT NULL,
  position INTEGER NOT NULL,
  inReport INTEGER NOT NULL,
  takenAt TEXT NOT NULL
);
CREATE INDEX photosByAudit ON photos (auditId, questionId, scope, position);

-- Shots that are safe but not yet processed.
CREATE TABLE shots (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT,
  scope TEXT NOT NULL,
  file TEXT NOT NULL,
  name TEXT NOT NULL,
  resumptions INTEGER NOT NULL DEFAULT 0,
  takenAt TEXT NOT NULL
);
`,
  2: `
ALTER TABLE shots ADD COLUMN cleaned INTEGER NOT NULL DEFAULT 0;
ALTER TABLE shots ADD COLUMN pointId TEXT;
ALTER TABLE shots ADD COLUMN openSlot TEXT;
ALTER TABLE photos ADD COLUMN openSlot TEXT;

CREATE TABLE blackouts (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  photoId TEXT NOT NULL,
  marks TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  madeOn TEXT NOT NULL
);
CREATE INDEX blackoutsByAudit ON blackouts (auditId);
`,
};
