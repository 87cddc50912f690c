import { translator } from '@/config/texts';
import { NO_EDITS } from '@/domain/photos/edits';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { flushDrafts } from '@/services/autosave';
import { openDatabase, read } from '@/services/db/database';
import { deletePhotos } from '@/services/photos/arrange';
import { photoFiles } from '@/services/photos/photoFiles';
import { makePackage } from '@/services/transfer/makePackage';
import { undoRestore } from '@/services/transfer/restore';
import { backupBytes, bytesOf, restoreFrom } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { slotAt } from '@/tests/support/reports';
import { unzipped } from '@/tests/support/zips';

import { photoEditsWork } from './blackouts';
import { dropOrphanedWork, endWork, keepWork, readUnsavedWork } from './unsavedWork';

const t = translator('en');
const SECRET = 'Not for anyone else';
const BLACKOUT = {
  kind: 'blackout',
  color: 'black',
  size: 1,
  points: [
    { x: 10, y: 10 },
    { x: 90, y: 90 },
  ],
};

function keep(work, auditId?, value: unknown = SECRET) {
  keepWork({ label: 'points.add', route: { name: 'Question', params: { auditId } }, value, ...work });
  return flushDrafts();
}

const keptIds = async () => [...(await read(readUnsavedWork)).keys()].sort();

async function auditWithPhoto() {
  const auditId = await addAudit();
  return { auditId, photo: await addTestPhoto(auditId, await slotAt(auditId, '2.1')) };
}

beforeEach(freshDevice);

test('it is there at the next start, until it is ended with the dialogs within it', async () => {
  for (const id of ['catalogue:1', 'catalogue:1/part', 'catalogue:12']) await keep({ id });
  await openDatabase();
  expect((await read(readUnsavedWork)).get('catalogue:1/part').value).toBe(SECRET);
  endWork('catalogue:1');
  await flushDrafts();
  expect(await keptIds()).toEqual(['catalogue:12']);
});

test('no byte of it is in a backup or a package', async () => {
  const auditId = await addAudit();
  await keep({ id: 'point:1' }, auditId);
  await keep({ id: 'head:new' });
  for (const archive of [await backupBytes(), bytesOf((await makePackage(auditId, t)).file)]) {
    expect((await unzipped(archive))['audits.db'].includes(SECRET)).toBe(false);
  }
  expect(await keptIds()).toEqual(['head:new', 'point:1']);
});

test('it goes with its audit, also when that is deleted before it is stored', async () => {
  const auditId = await addAudit();
  await keep({ id: 'point:1' }, auditId);
  await deleteAudit(auditId);
  await keep({ id: 'point:2' }, auditId);
  expect(await keptIds()).toEqual([]);
});

test('it goes with the data that a restore replaces, and comes back with them', async () => {
  const auditId = await addAudit();
  const backup = await backupBytes();
  await keep({ id: 'point:1' }, auditId);
  await restoreFrom(backup);
  expect(await keptIds()).toEqual([]);
  await undoRestore();
  expect(await keptIds()).toEqual(['point:1']);
});

test('it goes and comes back with a deleted photo, until the next start', async () => {
  const { auditId, photo } = await auditWithPhoto();
  await keep(photoEditsWork(photo.id), auditId, { edits: NO_EDITS });
  const deletion = await deletePhotos(auditId, [photo.id]);
  expect(await keptIds()).toEqual([]);
  await deletion.undo();
  expect(await keptIds()).toHaveLength(1);
  await deletePhotos(auditId, [photo.id]);
  await dropOrphanedWork();
  expect(await read((sql) => sql.all('SELECT * FROM unsavedWork'))).toEqual([]);
});

test('an unsaved black-out stops its audit from being completed or shared, but not a backup or another audit', async () => {
  const [{ auditId, photo }, other] = [await auditWithPhoto(), await auditWithPhoto()];
  await rateAll(auditId);
  const work = photoEditsWork(photo.id);
  await keep(work, auditId, { edits: { ...NO_EDITS, marks: [BLACKOUT] } });
  const refusal = { code: 'unsaved.errors.blackout' };
  await expect(completeAudit(auditId)).rejects.toMatchObject(refusal);
  await expect(photoFiles(auditId, [photo.id], t)).rejects.toMatchObject(refusal);
  await expect(makePackage(auditId, t)).rejects.toMatchObject(refusal);
  await backupBytes();
  expect(await photoFiles(other.auditId, [other.photo.id], t)).toHaveLength(1);
  endWork(work.id);
  expect(await photoFiles(auditId, [photo.id], t)).toHaveLength(1);
});
