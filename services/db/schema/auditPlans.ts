import type { Schema } from './schema';

export const auditPlanSchema: Schema = {
  2: `
CREATE TABLE auditPlans (
  auditId TEXT PRIMARY KEY NOT NULL REFERENCES audits ON DELETE CASCADE,
  timetable TEXT NOT NULL
) WITHOUT ROWID;
`,
};
