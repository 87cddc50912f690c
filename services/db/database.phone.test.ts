import { File } from 'expo-file-system';

import { phoneDisk } from '@/tests/native/expoFileSystem';

import { closeDatabase, openDatabase, read, write } from './database';

const store = (value) => write((sql) => sql.run('INSERT INTO probe VALUES (?)', value));
const stored = async () => (await read((sql) => sql.all('SELECT value FROM probe'))).map(({ value }) => value);

beforeEach(async () => {
  await openDatabase();
  await write((sql) => sql.script('CREATE TABLE probe (value UNIQUE)'));
});

afterEach(closeDatabase);

test('the database lies in the folder that is kept out of backups, and outlasts a restart', async () => {
  await store('Maß 🔧');
  await closeDatabase();
  expect(await openDatabase()).toEqual({ isNew: false });
  expect(await stored()).toEqual(['Maß 🔧']);
  expect(new File(phoneDisk.folder('Documents/data'), 'audits.db').exists).toBe(true);
});

test('a kept statement works again after a refusal and after a full disk, which is named', async () => {
  await store('first');
  await expect(store('first')).rejects.toMatchObject({ code: 'common.errors.unexpected' });
  phoneDisk.full = true;
  await expect(store('second')).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  phoneDisk.full = false;
  await store('third');
  expect(await stored()).toEqual(['first', 'third']);
});
