import type { Schema } from './schema';

export const noteSchema: Schema = {
  1: `
CREATE TABLE notes (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX notesByAudit ON notes (auditId, createdAt);
`,
  2: `
ALTER TABLE notes ADD COLUMN questionId TEXT;
ALTER TABLE notes ADD COLUMN scope TEXT NOT NULL DEFAULT '';
`,
};
