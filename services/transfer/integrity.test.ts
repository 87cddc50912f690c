import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { separateArchives } from '@/services/documents/separateArchives';
import { disk } from '@/tests/standIns/disk';
import { incomingFile } from '@/tests/standIns/picker';
import { backupBytes, importFrom, packageBytes, restoreFrom, storedState, withArchive } from '@/tests/support/archives';
import { zippedOnDesktop } from '@/tests/support/desktop';
import { addAudit, freshDevice } from '@/tests/support/device';
import { fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto } from '@/tests/support/photos';
import { release1Sample } from '@/tests/support/released';
import { rezipped, sha256, unzipped, withByteChanged, withManifest, withSql, workOf } from '@/tests/support/zips';
import { explorerShaped, finderShaped, powerShellShaped, zip4jShaped } from '@/tests/support/zipShapes';

const pathIn = async (bytes, pattern) => Object.keys(await unzipped(bytes)).find((name) => pattern.test(name));
const withFile = (bytes, file, change) => rezipped(bytes, (files) => (files[file] = change(files[file])));
const withScoreEdited = (bytes) => withSql(bytes, 'UPDATE answers SET rating = 10 WHERE rating = 6', rezipped);

let backup, auditPackage, backedUp, before;

beforeAll(async () => {
  await freshDevice();
  const { freeze } = await fillDevice();
  [backup, auditPackage] = [await backupBytes(), await packageBytes(freeze)];
  backedUp = workOf(storedState());
  disk.destroy();
});

beforeEach(async () => {
  await freshDevice();
  before = storedState();
});

async function expectRefusal(work, cause, values = {}) {
  await expect(work).rejects.toMatchObject({ code: `transfer.errors.${cause}`, values });
  expect(storedState()).toEqual(before);
}

test('the manifest has the size and SHA-256 of every other entry', async () => {
  const { 'manifest.json': manifest, ...others } = await unzipped(backup);
  const found = Object.entries(others).map(([name, bytes]) => [name, { size: bytes.length, sha256: sha256(bytes) }]);
  expect(JSON.parse(manifest).entries).toEqual(Object.fromEntries(found));
});

test('a file that was changed and zipped again is refused by name', async () => {
  for (const [bytes, open] of [
    [backup, restoreFrom],
    [auditPackage, importFrom],
  ]) {
    const file = await pathIn(bytes, /\.jpg$/);
    for (const change of [() => '', (photo) => withByteChanged(photo, 500)]) {
      await expectRefusal(open(await withFile(bytes, file, change)), 'changed', { file });
    }
    await expectRefusal(open(await withScoreEdited(bytes)), 'changed', { file: 'audits.db' });
  }
});

test('format 1 is refused where its rows contradict it', async () => {
  for (const [bytes, open] of [
    [release1Sample('backup'), restoreFrom],
    [release1Sample('package'), importFrom],
  ]) {
    for (const [pattern, change] of [
      [/\.jpg$/, () => ''],
      [/\.png$/, () => 'No picture'],
      [/\.bin$/, (text) => `${text}!`],
    ]) {
      const file = await pathIn(bytes, pattern);
      await expectRefusal(open(await withFile(bytes, file, change)), 'changed', { file });
    }
    await expectRefusal(open(await withScoreEdited(bytes)), 'scoresChanged');
  }
});

test('a file that the device has emptied is told as lost, and not vouched for', async () => {
  const { thumbFile } = await addTestPhoto(await addAudit());
  writeFileSync(path.join(disk.folder('data/media'), thumbFile), '');
  expect(await withArchive(await backupBytes(), ({ manifest }) => manifest.missingFiles)).toEqual([thumbFile]);
});

const shaped = (shape) => async (bytes) => shape(await unzipped(bytes));
const byCommand = (command) => async (bytes) => zippedOnDesktop(bytes, command);

describe.each([
  ['Android', shaped(zip4jShaped)],
  ['Explorer', shaped(explorerShaped)],
  ['PowerShell', shaped(powerShellShaped)],
  ['Finder', shaped(finderShaped)],
  ['zip, with Zip64', byCommand('zip -qr -fz again.zip Sicherung')],
  ['zip, with a comment', byCommand('echo Copy | zip -qrz again.zip Sicherung')],
])('zipped again as by %s', (_tool, zipAgain) => {
  test('a backup restores', async () => {
    await restoreFrom(await zipAgain(backup));
    expect(workOf(storedState())).toEqual(backedUp);
  });

  test('half of it is recognised under any name', async () => {
    const again = await zipAgain(backup);
    expect(await isTakenAsArchive('download', again.subarray(0, again.length / 2))).toBe(true);
  });
});

const isTakenAsArchive = async (name, bytes) =>
  (await separateArchives([await incomingFile(name, bytes)])).archives.length === 1;

test('a package that holds a workbook or another package is cut off wherever it ends early', async () => {
  const workbook = zip4jShaped({ 'xl/workbook.xml': '<workbook/>' });
  for (const inner of [workbook, release1Sample('package')]) {
    const whole = await rezipped(auditPackage, (files) => (files['media/plan.xlsx'] = inner));
    for (const length of [whole.length - 1, Math.floor(whole.length * 0.999), whole.indexOf(inner) + inner.length]) {
      await expectRefusal(importFrom(whole.subarray(0, length)), 'cutOff');
      expect(await isTakenAsArchive('Renamed.zip', whole.subarray(0, length))).toBe(true);
    }
  }
});

test('an archive is recognised under any name, also a newer one or one with a password', async () => {
  const locked = zippedOnDesktop(backup, 'zip -qr -P example again.zip Sicherung');
  for (const bytes of [backup, await withManifest(backup, { format: 3 }), locked]) {
    expect(await isTakenAsArchive('download', bytes)).toBe(true);
  }
  expect(await isTakenAsArchive('Audit-Sicherung 2027-01-06 0900.zip', backup.subarray(0, 10))).toBe(true);
});

test('other zips stay documents: whole, cut off, with a password, or with a backup inside', async () => {
  const other = zip4jShaped({ 'manifest.json': '{"name":"Other"}', 'media/image1.png': 'x'.repeat(900) });
  const locked = zippedOnDesktop(other, 'zip -qr -P example again.zip Sicherung');
  for (const bytes of [
    other,
    other.subarray(0, 500),
    locked,
    zip4jShaped({ 'Backup.zip': backup }).subarray(0, 9000),
  ]) {
    expect(await isTakenAsArchive('Drawings.zip', bytes)).toBe(false);
  }
  expect(await isTakenAsArchive('Audit backup notes.txt', 'PK')).toBe(false);
});
