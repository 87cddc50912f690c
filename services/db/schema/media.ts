import type { Schema } from './schema';

export const mediaSchema: Schema = {
  1: `
-- Files that undoing the last restore needs.
CREATE TABLE keptFiles (
  file TEXT PRIMARY KEY NOT NULL
) WITHOUT ROWID;
`,
};

/** Every file of the user's data, with the audit that it belongs to. A file can appear more than once. */
export const mediaFilesView = `
CREATE VIEW mediaFiles (auditId, file) AS
  SELECT auditId, baseFile FROM photos
  UNION ALL SELECT auditId, file FROM photos
  UNION ALL SELECT auditId, reportFile FROM photos
  UNION ALL SELECT auditId, thumbFile FROM photos
  UNION ALL SELECT auditId, file FROM shots
  UNION ALL SELECT auditId, file FROM inks
  UNION ALL SELECT auditId, file FROM signatures
  UNION ALL SELECT auditId, file FROM pointEvidence JOIN shownPoints USING (pointId)
  UNION ALL SELECT auditId, thumbFile FROM pointEvidence JOIN shownPoints USING (pointId) WHERE thumbFile IS NOT NULL
  UNION ALL SELECT auditId, file FROM reportPictures
  UNION ALL SELECT auditId, largeFile FROM reportPictures WHERE largeFile IS NOT NULL
  UNION ALL SELECT NULL, file FROM logos
  UNION ALL SELECT withinAudit, file FROM auditUndoFiles
  UNION ALL SELECT auditId, file FROM documents;
`;
