import type { Schema } from './schema';

const RATING = `NUMERIC CHECK (rating IN (10, 8, 6, 4, 0, 'green', 'yellow', 'red'))`;

export const answerSchema: Schema = {
  1: `
CREATE TABLE answers (
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  scope TEXT NOT NULL,
  rating ${RATING},
  notEvaluated INTEGER NOT NULL CHECK (NOT notEvaluated OR rating IS NULL),
  notYetDue INTEGER NOT NULL,
  reason TEXT NOT NULL,
  finding TEXT NOT NULL,
  flagged INTEGER NOT NULL,
  evidence TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (auditId, questionId, scope)
) WITHOUT ROWID;

CREATE TABLE earlierAnswers (
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  scope TEXT NOT NULL,
  rating ${RATING},
  notEvaluated INTEGER NOT NULL,
  notYetDue INTEGER NOT NULL,
  finding TEXT NOT NULL,
  PRIMARY KEY (auditId, questionId, scope)
) WITHOUT ROWID;
`,
};
