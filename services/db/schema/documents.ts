import type { Schema } from './schema';

export const documentSchema: Schema = {
  1: `
CREATE TABLE documents (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT REFERENCES audits ON DELETE CASCADE,
  name TEXT NOT NULL,
  mime TEXT NOT NULL,
  file TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  addedAt TEXT NOT NULL
);
CREATE INDEX documentsByAudit ON documents (auditId);

CREATE TABLE documentLinks (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  scope TEXT NOT NULL,
  documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  UNIQUE (auditId, questionId, scope, documentId)
);
CREATE INDEX documentLinksByDocument ON documentLinks (documentId);
`,
  2: 'ALTER TABLE documents ADD COLUMN inReport INTEGER NOT NULL DEFAULT 0;',
};
