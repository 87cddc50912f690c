import type { Schema } from './schema';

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
};
