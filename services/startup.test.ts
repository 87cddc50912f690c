import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, restartApp } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { closeDatabase, DATABASE_NAME, read, withConnection } from './db/database';
import { catalogues } from './db/tables';
import { fileStore } from '@/services/device/fileStore';

const databasePath = () => path.join(disk.folder('data'), DATABASE_NAME);
const addStrayFile = () => writeFileSync(path.join(disk.folder('data/media'), 'stray.jpg.part'), 'x');

beforeEach(freshDevice);

test('the two catalogues are seeded once', async () => {
  await restartApp();
  expect(await read((sql) => catalogues.select(sql))).toMatchObject([
    { kind: 'process', builtIn: true },
    { kind: 'potential', builtIn: true },
  ]);
});

test.each([
  ['from a newer version', () => withConnection((sql) => sql.script('PRAGMA user_version = 99')), 'databaseNewer'],
  [
    'that is damaged',
    () => closeDatabase().then(() => writeFileSync(databasePath(), 'x'.repeat(9000))),
    'databaseDamaged',
  ],
])('a database %s is reported, and it and its files are left alone', async (_name, spoil, code) => {
  addStrayFile();
  await spoil();
  await closeDatabase();
  const before = readFileSync(databasePath());
  await expect(restartApp()).rejects.toMatchObject({ code: `common.errors.${code}` });
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
  expect(await fileStore.list()).toEqual(['stray.jpg.part']);
});

test('the sweep removes what no row names, and nothing else', async () => {
  await addTestPhoto(await addAudit());
  const named = await fileStore.list();
  addStrayFile();
  await restartApp();
  expect(named).toHaveLength(3);
  expect(await fileStore.list()).toEqual(named);
});

test('files beside a new database are spared, also on later starts', async () => {
  await addTestPhoto(await addAudit());
  const orphans = await fileStore.list();
  await closeDatabase();
  writeFileSync(databasePath(), '');
  await restartApp();
  await restartApp();
  expect(await fileStore.list()).toEqual(orphans);
});
