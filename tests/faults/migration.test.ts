import { readFileSync } from 'node:fs';
import path from 'node:path';

import { installRelease1, release1Sample } from '../support/released';
import { rowsOf, workOf } from '../support/zips';
import { Tablet } from './tablet';

const databaseOf = (tablet) => readFileSync(path.join(tablet.root, 'data/audits.db'));

/** Ids and times that the migration makes differ from run to run. */
const withoutNewValues = (rows, released) =>
  JSON.stringify(rows)
    .replace(/[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g, (value) =>
      released.includes(value) ? value : '…',
    )
    .split('},{')
    .sort();

async function open(tablet, fault?) {
  await tablet.load();
  return tablet.attempt((app) => app.openDatabase(), fault);
}

test('the database and media of version 1.0.0 start, and hold what its backup restores', async () => {
  const [updated, restored] = [new Tablet(), new Tablet()];
  await installRelease1(updated.root);
  const found = [];
  for (const tablet of [updated, restored]) {
    expect((await tablet.start()).error).toBeUndefined();
    if (tablet === restored) await tablet.attempt((app) => app.restoreFrom(release1Sample('backup')));
    const { rows, files } = workOf(tablet.app.storedState());
    const { audits, answers, openPoints, notes, inks, signatures, documents, documentLinks, tags } = rows;
    found.push({
      rows: {
        audits: audits.map(({ updatedAt: _byTheWaitingShot, ...audit }) => audit),
        answers,
        openPoints,
        notes,
        inks,
        signatures,
        documents,
        documentLinks,
        tags,
      },
      photos: rows.photos.map(({ file }) => files[file]),
      files: Object.values(files).sort(),
    });
    await tablet.dispose();
  }
  expect(found[0]).toEqual(found[1]);
  expect([found[0].rows.audits.length, found[0].photos.length]).toEqual([4, 5]);
});

test.each(['kill', 'full disk'])(
  'a %s at any step of the first migration leaves the old data, which then migrates whole',
  async (kind) => {
    const unharmed = new Tablet();
    await installRelease1(unharmed.root);
    const old = rowsOf(databaseOf(unharmed));
    const released = JSON.stringify(old);
    const { steps } = await open(unharmed);
    const migrated = withoutNewValues(rowsOf(databaseOf(unharmed)), released);
    await unharmed.dispose();

    const stride = process.env.FAULTS ? 1 : Math.ceil(steps / 6);
    for (let step = 0; step < steps; step += stride) {
      const tablet = new Tablet();
      await installRelease1(tablet.root);
      const { struck, error } = await open(tablet, { kind, step });
      expect(struck).toBe(kind);
      if (kind === 'full disk' && error) expect(error.code).toBe('common.errors.storageFull');
      // The file's header has the version, which the migration's commit raises.
      if (databaseOf(tablet).readUInt32BE(60) === 1) expect(rowsOf(databaseOf(tablet))).toEqual(old);
      expect((await open(tablet)).error).toBeUndefined();
      expect(withoutNewValues(rowsOf(databaseOf(tablet)), released)).toEqual(migrated);
      await tablet.dispose();
    }
  },
  600_000,
);
