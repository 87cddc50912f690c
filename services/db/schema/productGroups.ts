import type { Schema } from './schema';

export const productGroupSchema: Schema = {
  1: `
CREATE TABLE productGroups (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  note TEXT NOT NULL,
  archived INTEGER NOT NULL
);

CREATE TABLE processSteps (
  id TEXT PRIMARY KEY NOT NULL,
  groupId TEXT NOT NULL REFERENCES productGroups ON DELETE CASCADE,
  name TEXT NOT NULL,
  position INTEGER NOT NULL,
  archived INTEGER NOT NULL
);
CREATE INDEX processStepsByGroup ON processSteps (groupId, position);
`,
};
