import type { Schema } from './schema';

export const catalogueSchema: Schema = {
  1: `
CREATE TABLE catalogues (
  id TEXT PRIMARY KEY NOT NULL,
  familyId TEXT NOT NULL,
  version INTEGER NOT NULL,
  builtIn INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('process', 'potential', 'generic')),
  language TEXT NOT NULL CHECK (language IN ('de', 'en')),
  scheme TEXT NOT NULL CHECK (scheme IN ('score0to10', 'traffic')),
  downgrade INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'archived', 'superseded')),
  wording TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE elements (
  catalogueId TEXT NOT NULL REFERENCES catalogues ON DELETE CASCADE,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  code TEXT NOT NULL,
  "group" TEXT,
  wording TEXT NOT NULL,
  PRIMARY KEY (catalogueId, id),
  UNIQUE (catalogueId, code)
);

CREATE TABLE questions (
  catalogueId TEXT NOT NULL,
  elementId TEXT NOT NULL,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  number TEXT NOT NULL,
  isStar INTEGER NOT NULL,
  tracks TEXT NOT NULL,
  wording TEXT NOT NULL,
  PRIMARY KEY (catalogueId, id),
  FOREIGN KEY (catalogueId, elementId) REFERENCES elements ON DELETE CASCADE
);
CREATE INDEX questionsByElement ON questions (catalogueId, elementId);

CREATE TABLE tags (
  id TEXT PRIMARY KEY NOT NULL,
  familyId TEXT NOT NULL,
  questionId TEXT NOT NULL,
  word TEXT NOT NULL,
  UNIQUE (familyId, questionId, word)
);
`,
  2: `
ALTER TABLE elements ADD COLUMN askedPer TEXT CHECK (askedPer IN ('track', 'step'));
UPDATE elements SET askedPer = CASE WHEN code IN ('P3', 'P4') THEN 'track' WHEN code LIKE 'P6.%' THEN 'step' END
WHERE catalogueId IN (SELECT id FROM catalogues WHERE kind = 'process');
`,
};
