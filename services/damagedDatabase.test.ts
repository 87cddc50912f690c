import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fileStore } from '@/services/device/fileStore';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, restoreFrom, storedState, withArchive } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { isDatabaseDamaged } from './db/damage';
import { closeDatabase, DATABASE_NAME, openDatabase, read, setDatabaseAside, withConnection } from './db/database';
import { previewArchive } from './transfer/preview';
import { restoreBackup } from './transfer/restore';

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
    const roots = await read((sql) => sql.all('SELECT rootpage FROM sqlite_schema WHERE tbl_name = ?', table));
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
