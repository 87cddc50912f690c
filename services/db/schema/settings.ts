import type { Schema } from './schema';

export const settingSchema: Schema = {
  1: `
CREATE TABLE settings (
  id TEXT PRIMARY KEY NOT NULL,
  value TEXT
);
`,
  2: `
-- At most one row.
CREATE TABLE logos (
  id TEXT PRIMARY KEY NOT NULL,
  file TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL
);
`,
};
