import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import path from 'node:path';

import { deleteAudit } from '@/services/audits/lifecycle';
import { closeDatabase, read, write } from '@/services/db/database';
import { liveQuery } from '@/services/db/liveQuery';
import { audits } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { readPreferences, setPreference } from '@/services/settings';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, restoreFrom, storedState, withArchive } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp } from '@/tests/support/device';
import { fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { resealed, withSql, workOf } from '@/tests/support/zips';

import { previewArchive } from './preview';
import { undoRestore } from './restore';
import { readRestoreUndo } from './restoreUndo';
import { forgetRestoreUndo } from './undoExpiry';

const work = () => workOf(storedState());
const titles = async (sql) => (await audits.select(sql)).map(({ title }) => title);

// One test starts the app again for each step of a restore.
jest.setTimeout(180_000);

let backup, backedUp, ids;

beforeAll(async () => {
  await freshDevice();
  ids = await fillDevice();
  backup = await backupBytes();
  backedUp = work();
  disk.destroy();
});

beforeEach(freshDevice);
afterEach(() => jest.useRealTimers());

async function addOwnWork() {
  const auditId = await addAudit({ title: 'Own work' });
  await rateAll(auditId);
  await addTestPhoto(auditId);
  return work();
}

test('a restore brings back every row and file, also after a restart', async () => {
  await addOwnWork();
  await restoreFrom(backup);
  expect(work()).toEqual(backedUp);
  await restartApp();
  expect(work()).toEqual(backedUp);
  await deleteAudit(ids.custom);
  expect(storedState().rows.photos.map(({ auditId }) => auditId)).not.toContain(ids.custom);
});

test('the preview says what the backup holds and what it would replace, and changes nothing', async () => {
  await addOwnWork();
  const before = storedState();
  expect(await withArchive(backup, previewArchive)).toMatchObject({
    kind: 'backup',
    incoming: { audits: 4, photos: 4, documents: 3, points: 1, catalogues: 1 },
    present: { audits: 1, photos: 1, documents: 0, points: 0, catalogues: 0 },
    atStake: { lacking: { audits: ['Own work'] } },
    endsEarlierUndo: false,
  });
  expect(storedState()).toEqual(before);

  await restoreFrom(backup);
  await rateAll(ids.steps);
  const again = await withArchive(backup, previewArchive);
  expect(again).toMatchObject({ atStake: { lacking: { audits: ['Bending cell'] } }, endsEarlierUndo: true });
});

test('open screens read the new data', async () => {
  const shown = liveQuery(titles);
  const stop = shown.subscribe(() => {});
  await restoreFrom(backup);
  await read(async () => {});
  expect(shown.get().value).toContain('Bending cell');
  stop();
});

test('consent to crash reports stays as it is on this device, through a restore and its undo', async () => {
  const consent = async () => (await read(readPreferences)).crashReports;
  await restoreFrom(await withSql(backup, `INSERT INTO settings VALUES ('crashReports', 'true')`));
  expect(await consent()).toBe(false);
  await setPreference('crashReports', true);
  await restoreFrom(backup);
  expect(await consent()).toBe(true);
  await setPreference('crashReports', false);
  await undoRestore();
  expect(await consent()).toBe(false);
});

test('files that were spared beside a new database are still spared after a restore and its undo', async () => {
  await closeDatabase();
  fs.rmSync(path.join(disk.folder('data'), 'audits.db'));
  fs.writeFileSync(path.join(disk.folder('data/media'), 'stranded.jpg'), 'only copy');
  await restartApp();
  for (const step of [() => restoreFrom(backup), undoRestore]) {
    await step();
    await restartApp();
    expect(await fileStore.list()).toContain('stranded.jpg');
  }
});

test('a file that is there already is not doubled, and one with other bytes under its name is not trusted', async () => {
  await restoreFrom(backup);
  const [{ thumbFile }] = await photosOf(ids.custom);
  fs.writeFileSync(path.join(disk.folder('data/media'), thumbFile), 'damaged');
  const damaged = work();

  await restoreFrom(backup);
  const [mended] = await photosOf(ids.custom);
  expect(work().files[mended.thumbFile]).toBe(backedUp.files[thumbFile]);
  // Beside the backup's files: the damaged one and the earlier database, both for the undo.
  expect(await fileStore.list()).toHaveLength(Object.keys(backedUp.files).length + 2);
  await undoRestore();
  expect(work()).toEqual(damaged);
});

test('a backup that was unzipped and zipped again restores fully', async () => {
  const folder = disk.folder('desktop');
  fs.writeFileSync(path.join(folder, 'backup.zip'), backup);
  execFileSync('unzip', ['-q', 'backup.zip', '-d', 'Audit backup [1]'], { cwd: folder });
  for (const extra of ['__MACOSX/Audit backup [1]/._manifest.json', 'Audit backup [1]/media/.DS_Store']) {
    fs.mkdirSync(path.dirname(path.join(folder, extra)), { recursive: true });
    fs.writeFileSync(path.join(folder, extra), 'extra');
  }
  execFileSync('zip', ['-qr', 'again.zip', '.', '-x', 'backup.zip'], { cwd: folder });
  await restoreFrom(fs.readFileSync(path.join(folder, 'again.zip')));
  expect(work()).toEqual(backedUp);
});

test('a database that a tool has switched to WAL mode restores', async () => {
  await restoreFrom(await resealed(backup, (files) => files['audits.db'].fill(2, 18, 20)));
  expect(work()).toEqual(backedUp);
});

describe('undo', () => {
  test('brings back the earlier data with its photos after a restart, and drops what came since', async () => {
    await addOwnWork();
    const before = storedState();
    await restoreFrom(backup);
    await addTestPhoto(ids.steps);
    await restartApp();
    await undoRestore();
    expect(storedState()).toEqual(before);
    await expect(undoRestore()).rejects.toMatchObject({ code: 'transfer.errors.undoGone' });
  });

  test('lasts a week, and its files go with it', async () => {
    await addOwnWork();
    await restoreFrom(backup);
    const advance = (hours) => jest.setSystemTime(Date.now() + hours * 3_600_000);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
    advance(7 * 24 - 1);
    await restartApp();
    expect(await read(readRestoreUndo)).not.toBeNull();
    advance(2);
    await expect(undoRestore()).rejects.toMatchObject({ code: 'transfer.errors.undoGone' });
    await restartApp();
    expect([await read(readRestoreUndo), storedState().files]).toEqual([null, backedUp.files]);
  });

  test('reaches back one restore, and nothing older stays on the device', async () => {
    await addOwnWork();
    await restoreFrom(backup);
    await write((sql) => audits.update(sql, ids.steps, { title: 'Between two restores' }));
    const between = work();
    await restoreFrom(backup);
    await undoRestore();
    expect([work(), storedState().files, await read(readRestoreUndo)]).toEqual([between, between.files, null]);
  });

  test('can be given up to free its space', async () => {
    await addOwnWork();
    await restoreFrom(backup);
    await forgetRestoreUndo();
    expect(storedState().files).toEqual(backedUp.files);
  });
});

describe.each([
  ['restore', async () => {}, () => restoreFrom(backup)],
  ['undo', () => restoreFrom(backup), undoRestore],
])('at each step of a %s', (_name, prepare, act) => {
  let old, fresh, own, steps;

  const copyOfData = () => {
    const copy = fs.mkdtempSync(path.join(disk.folder('copies'), 'data-'));
    fs.cpSync(disk.folder('data'), copy, { recursive: true });
    return copy;
  };

  async function startOn(copy) {
    Object.assign(disk, { full: false, beforeStep() {} });
    await closeDatabase();
    fs.rmSync(disk.folder('data'), { recursive: true });
    fs.cpSync(copy, disk.folder('data'), { recursive: true });
    await restartApp();
  }

  /** Which data the device has, which must be whole; and if it is the backup's, the undo must work. */
  async function outcome() {
    const found = work();
    const isOld = found.rows.audits.length === old.rows.audits.length;
    expect(found).toEqual(isOld ? old : fresh);
    if (found.rows.audits.length > 1) {
      await undoRestore();
      expect(work()).toEqual(own);
    }
    return isOld ? 'old' : 'new';
  }

  beforeEach(async () => {
    own = await addOwnWork();
    await prepare();
    old = work();
    steps = [];
    disk.beforeStep = (step) => !/^\s*SELECT/.test(step) && steps.push(copyOfData());
    await act();
    disk.beforeStep = () => {};
    fresh = work();
  });

  test('a kill leaves the old data or the new', async () => {
    const outcomes = [];
    for (const copy of [...steps, copyOfData()]) {
      await startOn(copy);
      outcomes.push(await outcome());
    }
    expect(outcomes.join(' ')).toMatch(/^(old ){3,}(new )*new$/);
  });

  test.each([
    ['a full disk', () => (disk.full = true)],
    ['a failure', () => fs.readFileSync('/no such file')],
  ])('%s is told if and only if the old data stays', async (fault, strike) => {
    const outcomes = new Set();
    for (let at = 0; at < steps.length; at += 1) {
      await startOn(steps[0]);
      let count = 0;
      disk.beforeStep = (step) => !/^\s*SELECT/.test(step) && count++ === at && strike();
      const error = await act().catch((thrown) => thrown);
      Object.assign(disk, { full: false, beforeStep() {} });
      if (error && fault === 'a full disk') expect(`${error} ${error.code}`).toMatch(/ENOSPC|storageFull|tooLarge/);
      // A full disk gets its space back at once. What else could not be removed waits for the sweep.
      if (fault !== 'a full disk') await restartApp();
      outcomes.add(`${error ? 'told' : 'done'} ${await outcome()}`);
    }
    expect([...outcomes].filter((both) => both !== 'done new')).toEqual(['told old']);
  });
});
