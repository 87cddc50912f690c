import type { Schema } from './schema';

export const settingSchema: Schema = {
  1: `
CREATE TABLE settings (
  id TEXT PRIMARY KEY NOT NULL,
  value TEXT
);
`,
};
