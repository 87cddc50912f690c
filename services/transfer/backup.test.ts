import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { NO_EDITS } from '@/domain/photos/edits';
import { changeAnswer } from '@/services/audits/answers';
import { deleteAudit } from '@/services/audits/lifecycle';
import { write } from '@/services/db/database';
import { archive } from '@/services/device/archive';
import { fileStore } from '@/services/device/fileStore';
import { saveEdits } from '@/services/editor/saveEdits';
import { deletePhotos } from '@/services/photos/arrange';
import { finishShots, stuckShots } from '@/services/photos/shots';
import { setPreference } from '@/services/settings';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, bytesOf, restoreFrom, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, workbookOf } from '@/tests/support/device';
import { addWaitingShot, fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { rowsOf, sha256, unzipped, workOf } from '@/tests/support/zips';

import { makeBackup } from './backup';

const t = translator('en');
const mediaIn = (files) => Object.keys(files).flatMap((path) => (path.startsWith('media/') ? path.slice(6) : []));
const scratchFiles = () =>
  readdirSync(disk.folder('scratch'), { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

beforeEach(freshDevice);
afterEach(() => {
  jest.restoreAllMocks();
  stuckShots.set(new Set());
});

test('a backup passes unzip -t, and holds the manifest, every row and every file', async () => {
  await fillDevice();
  const { file, manifest } = await makeBackup(t);
  expect(file.name).toMatch(/^Audit backup \d{4}-\d\d-\d\d \d{4}\.zip$/);
  expect(String(execFileSync('unzip', ['-t', fileURLToPath(file.uri)]))).toContain('No errors detected');

  const { 'manifest.json': written, 'audits.db': database, ...media } = await unzipped(bytesOf(file));
  expect(JSON.parse(written)).toEqual({
    app: 'vehicle-audit-checklist',
    kind: 'backup',
    format: 2,
    salvaged: false,
    entries: expect.any(Object),
    appVersion: '1.0.0',
    createdAt: manifest.createdAt,
    missingFiles: [],
  });
  const files = Object.fromEntries(Object.entries(media).map(([path, bytes]) => [path.slice(6), sha256(bytes)]));
  expect({ rows: rowsOf(database), files }).toEqual(storedState());
});

test('the last keystroke is in it', async () => {
  const auditId = await addAudit();
  changeAnswer(auditId, (await workbookOf(auditId)).slots[0].key, { ...rate(4), finding: 'Typed just now' });
  const { answers } = rowsOf((await unzipped(await backupBytes()))['audits.db']);
  expect(answers).toMatchObject([{ rating: 4, finding: 'Typed just now' }]);
});

test('it holds the moment at which it began, although the user deletes an audit meanwhile', async () => {
  const { freeze } = await fillDevice();
  const before = storedState();
  const { packWithManifest } = archive;
  jest.spyOn(archive, 'packWithManifest').mockImplementation(async (...order) => {
    await deleteAudit(freeze);
    await addAudit({ title: 'Begun meanwhile' });
    return packWithManifest(...order);
  });
  const bytes = await backupBytes();
  // the deleted audit's files go as soon as the backup has let go of them.
  expect(await fileStore.list()).toHaveLength(3 + 2 + 3 + 1);

  await freshDevice();
  await restoreFrom(bytes);
  expect(workOf(storedState())).toEqual(workOf(before));
});

test('it reveals nothing deleted, blacked out, awaiting an undo or from before a restore', async () => {
  const empty = await backupBytes();
  await addTestPhoto(await addAudit({ title: 'SECRET before the restore' }));
  await restoreFrom(empty);
  await setPreference('crashReports', true);
  await write((sql) => sql.script('PRAGMA secure_delete = OFF'));
  await deleteAudit(await addAudit({ title: `SECRET deleted ${'long '.repeat(3000)}` }));

  const auditId = await addAudit();
  const removal = await deletePhotos(auditId, [(await addTestPhoto(auditId)).id]);
  const photo = await addTestPhoto(auditId);
  const revealing = readFileSync(fileURLToPath(await fileStore.uri(photo.baseFile)));
  const points = [0, 200].map((at) => ({ x: at, y: at }));
  await saveEdits(photo.id, { ...NO_EDITS, marks: [{ kind: 'blackout', color: 'red', size: 1, points }] });

  const bytes = await backupBytes();
  await removal.settle();
  const files = await unzipped(bytes);
  const [{ baseFile, reportFile, thumbFile }] = await photosOf(auditId);
  expect(mediaIn(files).sort()).toEqual([baseFile, reportFile, thumbFile].sort());
  expect([bytes.includes('SECRET'), bytes.includes('secret'), bytes.includes(revealing)]).toEqual([
    false,
    false,
    false,
  ]);
  const { keptFiles, settings } = rowsOf(files['audits.db']);
  expect([keptFiles, settings.map(({ id }) => id)]).toEqual([[], ['lastBackupAt']]);
});

test('a lost file is named in the manifest, and everything else is backed up and restored', async () => {
  const { thumbFile, file } = await addTestPhoto(await addAudit());
  await fileStore.remove(thumbFile);
  const made = await makeBackup(t);
  expect(made.manifest.missingFiles).toEqual([thumbFile]);
  const bytes = bytesOf(made.file);
  await freshDevice();
  await restoreFrom(bytes);
  expect(await fileStore.list()).toContain(file);
});

test('a waiting shot becomes a photo first; a stuck one travels and becomes a photo there', async () => {
  const auditId = await addAudit();
  await addWaitingShot(auditId);
  expect(rowsOf((await unzipped(await backupBytes()))['audits.db'])).toMatchObject({ shots: [], photos: [{}] });

  stuckShots.set(new Set([await addWaitingShot(auditId)]));
  const bytes = await backupBytes();
  expect(rowsOf((await unzipped(bytes))['audits.db']).shots).toHaveLength(1);
  await freshDevice();
  await restoreFrom(bytes);
  await finishShots();
  expect(await photosOf(auditId)).toHaveLength(2);
});

test('progress rises to the end, and cancelling or a full disk leaves no file behind', async () => {
  await fillDevice();
  const progress = [];
  await backupBytes({ onProgress: (done) => progress.push(done) });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect([progress.length > 10, progress.at(-1)]).toEqual([true, 1]);

  await fileStore.findLeftovers().then((drop) => drop());
  const cancelling = new AbortController();
  const job = { signal: cancelling.signal, onProgress: (done) => done > 0.5 && cancelling.abort() };
  await expect(makeBackup(t, job)).rejects.toMatchObject({ code: 'transfer.errors.cancelled' });
  await expect(makeBackup(t, { onProgress: () => (disk.full = true) })).rejects.toMatchObject({
    code: 'common.errors.storageFull',
  });
  expect(scratchFiles()).toEqual([]);
});
