import fc from 'fast-check';

import { limits } from '@/config/limits';
import { DATABASE_PATH } from '@/domain/transfer/layout';
import { fileStore } from '@/services/device/fileStore';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, importFrom, restoreFrom, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice } from '@/tests/support/device';
import { zippedOnDesktop } from '@/tests/support/desktop';
import { fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto } from '@/tests/support/photos';
import {
  insidePhoto,
  resealed,
  rezipped,
  unzipped,
  withByteChanged,
  withManifest,
  withSql,
  workOf,
} from '@/tests/support/zips';

let backup, backedUp, before;

beforeAll(async () => {
  await freshDevice();
  await fillDevice();
  backup = await backupBytes();
  backedUp = workOf(storedState());
  disk.destroy();
});

beforeEach(async () => {
  await freshDevice();
  await addTestPhoto(await addAudit({ title: 'Own work' }));
  before = storedState();
});

afterEach(() => jest.restoreAllMocks());

const withEntry = (name, content) => () => rezipped(backup, (files) => (files[name] = content));
const withDatabase = (content) => () => resealed(backup, (files) => (files['audits.db'] = content));
const without = (pattern) => () =>
  rezipped(backup, (files) => delete files[Object.keys(files).find((name) => pattern.test(name))]);
const changed = (statements) => () => withSql(backup, statements);

const withPassword = () => zippedOnDesktop(backup, 'zip -qr -P example again.zip Sicherung');

/** The entry unpacks to more than both of its headers declare. */
async function withUnderstatedSize() {
  const name = `media/${Object.keys(backedUp.files)[0]}`;
  const bytes = await rezipped(backup, (files) => (files[name] = Buffer.alloc(2 ** 22)), 'DEFLATE');
  bytes.writeUInt32LE(100, bytes.indexOf(name) - 8);
  bytes.writeUInt32LE(100, bytes.lastIndexOf(name) - 22);
  return bytes;
}

test.each([
  ['an empty file', 'notAnArchive', () => Buffer.alloc(0)],
  ['a text', 'notAnArchive', () => Buffer.from('Not a zip')],
  ['a zip with no manifest', 'notAnArchive', without(/manifest/)],
  ['another app’s manifest', 'notAnArchive', withEntry('manifest.json', '{"name":"Other"}')],
  ['a manifest that is not JSON', 'notAnArchive', withEntry('manifest.json', '{')],
  ['half a backup', 'cutOff', () => backup.subarray(0, backup.length / 2)],
  ['a backup without its last byte', 'cutOff', () => backup.subarray(0, -1)],
  ['a changed byte in a photo', 'changed', () => withByteChanged(backup, insidePhoto(backup))],
  ['a changed byte in the database', 'changed', () => withByteChanged(backup, backup.indexOf('Door module'))],
  ['a changed byte in the manifest', 'changed', () => withByteChanged(backup, backup.indexOf('"format"'))],
  ['more bytes than declared', 'changed', withUnderstatedSize],
  ['a missing photo', 'fileMissing', without(/\.jpg$/)],
  ['a missing database', 'fileMissing', without(/\.db$/)],
  ['a newer format', 'newer', () => withManifest(backup, { format: 3, kind: 'unheard of' })],
  ['a newer database', 'newer', changed('PRAGMA user_version = 999')],
  ['a password', 'encrypted', withPassword],
  ['an entry above the folder', 'unsafePath', withEntry('media/../../note.txt', 'x')],
  ['an entry above the folder, as Windows writes it', 'unsafePath', withEntry('..\\note.txt', 'x')],
  ['an absolute entry', 'unsafePath', withEntry('/note.txt', 'x')],
  ['a row that names a file above the folder', 'unsafePath', changed(`UPDATE documents SET file = '../audits.db'`)],
  ['a row that names an absolute file', 'unsafePath', changed(`UPDATE photos SET thumbFile = '/note.txt'`)],
  ['a row that names an encoded path', 'invalidData', changed(`UPDATE inks SET file = '%2e%2e%2faudits.db'`)],
  ['a manifest without a time', 'invalidData', () => withManifest(backup, { createdAt: 'today' })],
  ['a manifest without checksums', 'invalidData', () => withManifest(backup, { entries: undefined })],
  ['a checksum that is none', 'invalidData', () => withManifest(backup, { entries: { 'audits.db': null } })],
  ['an empty database', 'invalidData', withDatabase('')],
  ['a database that is none', 'invalidData', withDatabase('x'.repeat(5000))],
  ['a database without a version', 'invalidData', changed('PRAGMA user_version = 0')],
  ['a damaged page', 'invalidData', () => resealed(backup, (files) => files['audits.db'].fill(7, 40960, 45056))],
  ['a trigger', 'invalidData', changed('CREATE TRIGGER t AFTER INSERT ON answers BEGIN DELETE FROM notes; END')],
  [
    'another view',
    'invalidData',
    changed('DROP VIEW mediaFiles; CREATE VIEW mediaFiles (auditId, file) AS SELECT 1, 2 WHERE 0'),
  ],
  ['a missing table', 'invalidData', changed('DROP TABLE tags')],
  ['a score that does not exist', 'invalidData', changed('UPDATE answers SET rating = 7')],
  ['answers without their audit', 'invalidData', changed('DELETE FROM audits')],
  ['broken JSON in a row', 'invalidData', changed(`UPDATE photos SET edits = '{'`)],
  ['a date that is none', 'invalidData', changed(`UPDATE audits SET date = 'soon'`)],
  ['an unknown language', 'invalidData', changed(`INSERT INTO settings VALUES ('language', '"xx"')`)],
])('%s is refused as %s, and nothing changes', async (_what, cause, make) => {
  await expect(restoreFrom(await make())).rejects.toMatchObject({ code: `transfer.errors.${cause}` });
  expect(storedState()).toEqual(before);
});

test('a package with several audits is refused', async () => {
  const refusal = importFrom(await withManifest(backup, { kind: 'package' }));
  await expect(refusal).rejects.toMatchObject({ code: 'transfer.errors.invalidData' });
  expect(storedState()).toEqual(before);
});

test('a backup that a restore would refuse is not written', async () => {
  const contents = await unzipped(await backupBytes());
  const needs = { archiveEntries: Object.keys(contents).length, archiveDatabaseBytes: contents[DATABASE_PATH].length };
  for (const [limit, needed] of Object.entries(needs)) {
    jest.replaceProperty(limits, limit, needed - 1);
    await expect(backupBytes()).rejects.toMatchObject({ code: 'transfer.errors.tooMuchToPack' });
    jest.replaceProperty(limits, limit, needed);
  }
  await restoreFrom(await backupBytes());
});

test('each limit lets its own value pass and refuses one more', async () => {
  const entries = Object.keys(backedUp.files).length + 2;
  jest.replaceProperty(limits, 'archiveEntries', entries - 1);
  await expect(restoreFrom(backup)).rejects.toMatchObject({ code: 'transfer.errors.tooManyEntries' });
  jest.replaceProperty(limits, 'archiveEntries', entries);

  const space = jest.spyOn(fileStore, 'space').mockResolvedValue({ used: 0, free: 1000 });
  await expect(restoreFrom(backup)).rejects.toMatchObject({
    code: 'transfer.errors.tooLarge',
    values: { needed: 1, free: 0 },
  });
  space.mockRestore();

  const database = jest.replaceProperty(limits, 'archiveDatabaseBytes', 1000);
  await expect(restoreFrom(backup)).rejects.toMatchObject({ code: 'transfer.errors.databaseTooLarge' });
  database.restore();

  expect(storedState()).toEqual(before);
  await restoreFrom(backup);
  expect(workOf(storedState())).toEqual(backedUp);
});

test('cancelling the check changes nothing', async () => {
  const cancelling = new AbortController();
  const job = { signal: cancelling.signal, onProgress: () => cancelling.abort() };
  await expect(restoreFrom(backup, job)).rejects.toMatchObject({ code: 'transfer.errors.cancelled' });
  expect(storedState()).toEqual(before);
});

test('whichever byte changes, the backup is refused with a cause or restores exactly', async () => {
  const directory = backup.indexOf('PK\x01\x02', backup.lastIndexOf('PK\x03\x04'));
  const anywhere = fc.nat(backup.length - 1);
  const inHeaders = fc.oneof(fc.nat(80), fc.integer({ min: directory, max: backup.length - 1 }));
  await restoreFrom(backup);
  await fc.assert(
    fc.asyncProperty(fc.oneof(anywhere, inHeaders), async (position) => {
      await restoreFrom(withByteChanged(backup, position)).catch(({ code }) => expect(code).toMatch(/^transfer\./));
      expect(workOf(storedState())).toEqual(backedUp);
    }),
    { seed: 5, numRuns: 60 },
  );
});
