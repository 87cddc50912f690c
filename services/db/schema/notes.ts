export const noteSchema = `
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

CREATE TABLE notes (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX notesByAudit ON notes (auditId, createdAt);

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
`;
