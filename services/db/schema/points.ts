import type { Schema } from './schema';

export const pointSchema: Schema = {
  1: `
CREATE TABLE openPoints (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT,
  scope TEXT NOT NULL,
  seq INTEGER NOT NULL,
  description TEXT NOT NULL,
  owner TEXT NOT NULL,
  dueDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('Open', 'InProgress', 'Done')),
  chainId TEXT NOT NULL,
  generation INTEGER NOT NULL,
  origin TEXT,
  createdAt TEXT NOT NULL,
  UNIQUE (auditId, seq)
);
CREATE INDEX openPointsByChain ON openPoints (chainId, generation);
CREATE INDEX openPointsByDueDate ON openPoints (dueDate, chainId, generation, status) WHERE status <> 'Done';
`,
};
