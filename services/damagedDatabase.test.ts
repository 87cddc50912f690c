import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { translator } from '@/config/texts';
import { fileStore } from '@/services/device/fileStore';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, bytesOf, restoreFrom, storedState, withArchive } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { sha256, unzipped } from '@/tests/support/zips';

import { completeAudit } from './audits/lifecycle';
import { isDatabaseDamaged } from './db/damage';
import { closeDatabase, DATABASE_NAME, openDatabase, read, setDatabaseAside, withConnection } from './db/database';
import { previewArchive } from './transfer/preview';
import { restoreBackup } from './transfer/restore';
import { deleteSetAsideData, hasSetAsideData, packSetAsideData } from './transfer/setAside';
import { forgetRestoreUndo } from './transfer/undoExpiry';

const PAGE = 4096;
const DAMAGES = {
  'overwritten header': (bytes) => bytes.fill('x', 0, 100),
  'missing end': (bytes) => bytes.subarray(0, 3 * PAGE),
  'broken list of tables': (bytes) => bytes.fill('x', 100, PAGE),
  'broken definition': (bytes) => bytes.fill('(', bytes.indexOf('TABLE answers'), bytes.indexOf('TABLE answers') + 9),
  'broken content': (bytes) => bytes.fill('x', PAGE),
};

const inData = (name) => path.join(disk.folder('data'), name);
const keptDatabases = () =>
  readdirSync(disk.folder('data'))
    .filter((name) => name.startsWith('damaged-'))
    .map((name) => readFileSync(inData(name), 'base64'));
const startFailure = () => restartApp().catch((error) => error);

async function damage(spoil = DAMAGES['missing end']) {
  await closeDatabase();
  writeFileSync(inData(DATABASE_NAME), spoil(readFileSync(inData(DATABASE_NAME))));
  return readFileSync(inData(DATABASE_NAME), 'base64');
}

let backup, backedUp, files;

beforeEach(async () => {
  await freshDevice();
  const auditId = await addAudit();
  await rateAll(auditId, () => 6);
  await addTestPhoto(auditId);
  backup = await backupBytes();
  backedUp = storedState().rows;
  await addTestPhoto(await addAudit({ title: 'In no backup' }));
  files = storedState().files;
});

test.each(Object.keys(DAMAGES))('a database (%s) is set aside, and a backup restores', async (name) => {
  const damaged = await damage(DAMAGES[name]);
  expect(isDatabaseDamaged(await startFailure())).toBe(true);
  await setDatabaseAside();
  await restartApp();
  expect(storedState().rows.audits).toEqual([]);

  await restoreFrom(backup);
  await restartApp();
  const { audits, answers, photos } = backedUp;
  expect(storedState()).toMatchObject({ rows: { audits, answers, photos }, files });
  expect(keptDatabases()).toEqual([damaged]);
});

test.each(['audits', 'answers', 'photos', 'documents', 'openPoints', 'keptFiles'])(
  'a backup restores over a database that opens, but whose %s are damaged',
  async (table) => {
    const roots = await read((sql) =>
      sql.all('SELECT rootpage FROM sqlite_schema WHERE rootpage AND tbl_name = ?', table),
    );
    await damage((bytes) =>
      roots.reduce((all, { rootpage }) => all.fill('x', (rootpage - 1) * PAGE, rootpage * PAGE), bytes),
    );
    await openDatabase();
    await expect(read((sql) => sql.all(`SELECT * FROM ${table}`))).rejects.toThrow();

    await withArchive(backup, async (archive) => {
      expect((await previewArchive(archive)).present === null).toBe(table !== 'keptFiles');
      await restoreBackup(archive);
    });
    await restartApp();
    const { audits, answers, photos } = backedUp;
    expect(storedState()).toMatchObject({ rows: { audits, answers, photos }, files });
  },
);

/** Overwrites the pages of the table that `choose` picks from its leaves, and starts the app on the result. */
async function damageLeaves(table, choose) {
  const leaves = await read((sql) =>
    sql.all(`SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path`, table),
  );
  await damage((bytes) =>
    choose(leaves).reduce((all, { pageno }) => all.fill('x', (pageno - 1) * PAGE, pageno * PAGE), bytes),
  );
  await openDatabase();
}

async function restoreSalvaged() {
  const salvaged = await backupBytes();
  await withArchive(salvaged, async (archive) => {
    expect(archive.manifest.salvaged).toBe(true);
    await restoreBackup(archive);
  });
  await restartApp();
  return storedState().rows;
}

test('a damaged page of answers costs a backup only those, and their audit’s grade and completion', async () => {
  const auditIds = [await addAudit({ title: 'First' }), await addAudit({ title: 'Second' })];
  for (const auditId of auditIds) {
    await rateAll(auditId, () => 4);
    await completeAudit(auditId);
  }
  const before = storedState().rows;
  await damageLeaves('answers', (leaves) => [leaves[leaves.length >> 1]]);
  const after = await restoreSalvaged();

  expect(before.answers).toEqual(expect.arrayContaining(after.answers));
  expect(before.answers.length - after.answers.length).toBeGreaterThan(0);
  expect(after.answers.length).toBeGreaterThan(before.answers.length / 2);
  expect([after.photos, storedState().files]).toMatchObject([before.photos, files]);
  for (const { id, answered, total, state } of after.audits) {
    expect(answered).toBe(after.answers.filter(({ auditId }) => auditId === id).length);
    expect(state === 'Completed').toBe(auditIds.includes(id) && answered === total);
  }
});

test.each([
  ['questions', { audits: 2, photos: 2 }],
  ['photosByAudit', { audits: 2, photos: 2 }],
  ['photos', { audits: 2, photos: 0 }],
  ['audits', { audits: 0, photos: 0 }],
])('with all of %s damaged, a backup holds the rest', async (table, counts) => {
  await damageLeaves(table, (leaves) => leaves);
  const { audits, photos } = await restoreSalvaged();
  expect({ audits: audits.length, photos: photos.length }).toEqual(counts);
});

test('set-aside data is exported whole, and deleting it spares what the restored data uses', async () => {
  const damaged = await damage();
  await setDatabaseAside();
  await restartApp();
  await restoreFrom(backup);
  await forgetRestoreUndo();

  const exported = Object.entries(await unzipped(bytesOf(await packSetAsideData(translator('en')))));
  const [[name, database], ...media] = exported;
  expect([name, database.toString('base64')]).toEqual([expect.stringMatching(/^damaged-/), damaged]);
  expect(Object.fromEntries(media.map(([file, bytes]) => [file.slice(6), sha256(bytes)]))).toEqual(files);

  await deleteSetAsideData();
  expect([await hasSetAsideData(), keptDatabases()]).toEqual([false, []]);
  const [{ file, reportFile, thumbFile }] = backedUp.photos;
  expect((await fileStore.list()).sort()).toEqual([file, reportFile, thumbFile].sort());
});

test('a second damaged database leaves the first one and its files', async () => {
  const damaged = [];
  for (let round = 0; round < 2; round++) {
    damaged.push(await damage());
    await setDatabaseAside();
    await restartApp();
  }
  await restartApp();
  expect([keptDatabases(), storedState().files]).toEqual([damaged, files]);
});

test('a kill at any step keeps the damaged database and every file', async () => {
  const damaged = await damage();
  const kills = [];
  disk.beforeStep = () => {
    kills.push(path.join(disk.root, `kill ${kills.length}`));
    cpSync(disk.folder('data'), kills.at(-1), { recursive: true });
  };
  await setDatabaseAside();
  await restartApp();
  disk.beforeStep = () => {};

  const stillDamaged = [];
  for (const kill of kills) {
    await closeDatabase();
    rmSync(disk.folder('data'), { recursive: true });
    cpSync(kill, disk.folder('data'), { recursive: true });
    if (isDatabaseDamaged(await startFailure())) {
      stillDamaged.push(kill);
      await setDatabaseAside();
    }
    await restartApp();
    await restartApp();
    expect([keptDatabases(), await fileStore.list()]).toEqual([[damaged], Object.keys(files)]);
    expect(storedState().rows.catalogues).toHaveLength(2);
  }
  expect(stillDamaged).toEqual([kills[0]]);
  expect(kills.length).toBeGreaterThan(10);
});

test('a newer database does not count as damaged, even with broken content', async () => {
  await withConnection((sql) => sql.script('PRAGMA user_version = 99'));
  await damage(DAMAGES['broken content']);
  const failure = await startFailure();
  expect([failure.code, isDatabaseDamaged(failure)]).toEqual(['common.errors.databaseNewer', false]);
});

test.each(['database is locked', 'disk I/O error', 'database or disk is full'])('"%s" is no damage', async (cause) => {
  disk.beforeStep = () => {
    throw new Error(cause);
  };
  const failure = await startFailure();
  expect([failure.values.detail, isDatabaseDamaged(failure)]).toEqual([`Error: ${cause}`, false]);
});
