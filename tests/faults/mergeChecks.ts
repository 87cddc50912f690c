/** What a merge promises, read from the rows with none of the app's code. */
import { hasSlot } from './oracle';
import { byId } from './world';

const ENTERED = {
  audits: ['title', 'strengths', 'ruleSet'],
  auditPlans: ['timetable'],
  answers: ['rating', 'finding'],
  notes: ['text'],
  inks: ['file'],
  photos: ['takenAt', 'caption'],
  openPoints: ['description', 'status', 'rootCause'],
  pointEvidence: ['file'],
  documents: ['file'],
};

const keyOf = (row) => row.id ?? `${row.questionId}@${row.scope}`;
const rowIn = (rows, table, key) => rows[table].find((row) => keyOf(row) === key);

/** Two sides went on from `base`. What either of them changed is so in `merged`, unless the user was asked. */
export function checkNothingLost(base, sides, { rows: merged, world }, conflicts) {
  const asked = conflicts.map(
    ({ differences: [{ rowKey, field }] }) => `${JSON.parse(rowKey).slice(-2).join('@')} ${field}`,
  );
  for (const [table, columns] of Object.entries(ENTERED)) {
    for (const key of new Set([base, ...sides].flatMap((rows) => rows[table].map(keyOf)))) {
      const [before, after, ...both] = [base, merged, ...sides].map((rows) => rowIn(rows, table, key));
      const kept = both.find(Boolean);
      const needsSlot = ['answers', 'inks'].includes(table) && kept?.questionId;
      if (needsSlot && !hasSlot(world.audits[0], `${kept.questionId}@${kept.scope}`)) continue;
      if (!kept) expect([table, key, after]).toEqual([table, key, undefined]);
      for (const column of columns) {
        const valueIn = (row) => (row?.[column] === '' ? null : (row?.[column] ?? null));
        const changed = both.filter((row) => row && valueIn(row) !== valueIn(before));
        if (asked.includes(`${key} ${column}`)) continue;
        for (const row of changed)
          expect([table, key, column, valueIn(after)]).toEqual([table, key, column, valueIn(row)]);
      }
    }
  }
}

export function checkSignedKept(before, after) {
  const fixed = ({ supersededOn, ...row }) => row;
  for (const table of ['reportVersions', 'signatures']) {
    expect(before[table].map(({ id }) => fixed(byId(after[table], id) ?? {}))).toEqual(before[table].map(fixed));
  }
  for (const picture of before.reportPictures) {
    const isCovered = after.blackouts.some(
      ({ id, photoId }) => photoId === picture.photoId && !byId(before.blackouts, id),
    );
    expect(byId(after.reportPictures, picture.id).file === picture.file).toBe(!isCovered);
  }
}

const ON_DEVICE_ONLY = /^(settings|keptFiles|unsavedWork|auditUndo.*|catalogues|signatures)$/;

/** The rows that two devices must agree on. Each draws its own files for a photo that either has blacked out. */
export function sharedRows(rows) {
  const isRedrawn = (row) => rows.blackouts.some(({ photoId }) => [row.id, row.photoId].includes(photoId));
  const shared = ({ updatedAt, lastSlot, ...row }) =>
    JSON.stringify(Object.entries(row).filter(([column]) => !isRedrawn(row) || !/^file$|File$/.test(column)));
  const tables = Object.entries(rows).filter(([table]) => !ON_DEVICE_ONLY.test(table));
  return Object.fromEntries(tables.map(([table, own]) => [table, own.map(shared).sort()]));
}
