import type { Schema } from './schema';

export const inkSchema: Schema = {
  1: `
CREATE TABLE inks (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT,
  scope TEXT NOT NULL,
  noteId TEXT REFERENCES notes ON DELETE CASCADE,
  file TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  CHECK ((questionId IS NULL) <> (noteId IS NULL))
);
CREATE INDEX inksByAudit ON inks (auditId);
CREATE INDEX inksByNote ON inks (noteId);
`,
};
