import type { Schema } from './schema';

/** Version 1 held a copy of a point in each audit. A chain of copies becomes one point, under the id of the first. */
const JOIN_COPIES = `
INSERT INTO openPoints (id, originId, origin, seq, description, owner, dueDate, status, createdAt)
SELECT chainId, coalesce(raised ->> 'id', auditId),
  json_object('title', coalesce(raised ->> 'title', title), 'milestone', coalesce(raised ->> 'milestone', milestone),
    'date', coalesce(raised ->> 'date', date)),
  coalesce(first.origin ->> 'seq', first.seq), description, owner, dueDate, status, first.createdAt
FROM (
  SELECT chainId, auditId, origin, seq, copies.createdAt, title, milestone, date, min(generation),
    CASE WHEN generation > 0 THEN history -> ('$[#-' || generation || ']') END AS raised
  FROM copies JOIN audits ON audits.id = auditId GROUP BY chainId
) first JOIN (
  SELECT chainId, description, owner, dueDate, status,
    row_number() OVER (PARTITION BY chainId ORDER BY generation DESC, createdAt DESC, id) AS rank
  FROM copies
) USING (chainId) WHERE rank = 1;

INSERT INTO shownPoints
SELECT auditId, chainId, questionId, scope, iif(former = '{}', '[]', json_array(json(former))) FROM (
  SELECT auditId, chainId, questionId, scope, json_patch('{}', json_object(
    'seq', nullif(copy.seq, point.seq),
    'description', nullif(copy.description, point.description),
    'owner', nullif(nullif(copy.owner, point.owner), ''),
    'dueDate', nullif(copy.dueDate, point.dueDate))) AS former
  FROM copies copy JOIN openPoints point ON point.id = chainId
);`;

/** A point that was raised or reopened after the next milestone had begun never got there. */
const CARRY_LATE_POINTS = `
INSERT OR IGNORE INTO shownPoints
SELECT auditId, pointId, iif(isAsked, questionId, NULL), iif(isAsked, scope, ''), '[]' FROM (
  SELECT later.id AS auditId, pointId, questionId, shown.scope AS scope,
    shown.scope = '' OR shown.scope IN (SELECT value FROM json_each(later.tracks)) AS isAsked
  FROM shownPoints shown
  JOIN openPoints point ON point.id = pointId AND status <> 'Done'
  JOIN audits own ON own.id = shown.auditId
  JOIN audits later ON later.seriesId = own.seriesId AND later.kind = own.kind
    AND json_array_length(later.history) > json_array_length(own.history)
  WHERE later.id NOT IN (SELECT auditId FROM signatures)
);

UPDATE audits SET pointCounter = max(
  (SELECT max(pointCounter) FROM audits other WHERE other.seriesId = audits.seriesId),
  (SELECT coalesce(max(seq), 0) FROM shownPoints JOIN openPoints point ON point.id = pointId WHERE auditId = audits.id));`;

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
  2: `
CREATE TABLE copies AS SELECT * FROM openPoints;
DROP TABLE openPoints;

CREATE TABLE openPoints (
  id TEXT PRIMARY KEY NOT NULL,
  originId TEXT NOT NULL,
  origin TEXT NOT NULL,
  seq INTEGER NOT NULL,
  description TEXT NOT NULL,
  owner TEXT NOT NULL,
  dueDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('Open', 'InProgress', 'Done')),
  claim TEXT CHECK (claim IN ('pending', 'accepted', 'rejected')),
  immediateAction TEXT NOT NULL DEFAULT '',
  rootCause TEXT NOT NULL DEFAULT '',
  correctiveAction TEXT NOT NULL DEFAULT '',
  effect TEXT CHECK (effect IN ('effective', 'ineffective')),
  verifiedBy TEXT NOT NULL DEFAULT '',
  verifiedOn TEXT,
  verifiedHow TEXT NOT NULL DEFAULT '',
  sent INTEGER NOT NULL DEFAULT 0 CHECK (sent IN (0, 1)),
  createdAt TEXT NOT NULL
);
CREATE INDEX openPointsByDueDate ON openPoints (dueDate, id, status) WHERE status <> 'Done';
CREATE INDEX openPointsByUrgency ON openPoints (status = 'Done', dueDate IS NULL, dueDate, originId, seq);

CREATE TABLE shownPoints (
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  pointId TEXT NOT NULL REFERENCES openPoints ON DELETE CASCADE,
  questionId TEXT,
  scope TEXT NOT NULL,
  former TEXT NOT NULL,
  PRIMARY KEY (auditId, pointId)
) WITHOUT ROWID;
CREATE INDEX shownPointsByPoint ON shownPoints (pointId);
${JOIN_COPIES}
${CARRY_LATE_POINTS}
DROP TABLE copies;

CREATE TABLE pointEvents (
  id TEXT PRIMARY KEY NOT NULL,
  pointId TEXT NOT NULL REFERENCES openPoints ON DELETE CASCADE,
  at TEXT NOT NULL,
  party TEXT NOT NULL CHECK (party IN ('auditor', 'supplier')),
  source TEXT NOT NULL,
  changes TEXT NOT NULL
);
CREATE INDEX pointEventsByPoint ON pointEvents (pointId, at);

CREATE TABLE pointEvidence (
  id TEXT PRIMARY KEY NOT NULL,
  pointId TEXT NOT NULL REFERENCES openPoints ON DELETE CASCADE,
  name TEXT NOT NULL,
  mime TEXT NOT NULL,
  file TEXT NOT NULL,
  thumbFile TEXT,
  sizeBytes INTEGER NOT NULL,
  addedAt TEXT NOT NULL
);
CREATE INDEX pointEvidenceByPoint ON pointEvidence (pointId);

CREATE TABLE pointPhotos (
  photoId TEXT PRIMARY KEY NOT NULL REFERENCES photos ON DELETE CASCADE,
  auditId TEXT NOT NULL REFERENCES audits ON DELETE CASCADE,
  pointId TEXT NOT NULL REFERENCES openPoints ON DELETE CASCADE
) WITHOUT ROWID;
CREATE INDEX pointPhotosByPoint ON pointPhotos (pointId);
CREATE INDEX pointPhotosByAudit ON pointPhotos (auditId);
`,
};
