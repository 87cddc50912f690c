import type { Schema } from './schema';

export const unsavedWorkSchema: Schema = {
  2: `
-- What was entered in a form, pad or editor and not saved yet. It never leaves the device.
CREATE TABLE unsavedWork (
  id TEXT PRIMARY KEY NOT NULL,
  -- Not named auditId, which marks the tables that travel with an audit.
  withinAudit TEXT REFERENCES audits ON DELETE CASCADE,
  content TEXT NOT NULL
);
`,
};
