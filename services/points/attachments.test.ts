import sharp from 'sharp';

import { translator } from '@/config/texts';
import { slotRef } from '@/domain/audits/slots';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { read } from '@/services/db/database';
import { evidenceOf, historyOf, photosByPoint, seriesPhotosByPoint } from '@/services/db/pointPartRows';
import { pointsOfAudit } from '@/services/db/pointRows';
import { fileStore } from '@/services/device/fileStore';
import { deletePhotos, movePhotos } from '@/services/photos/arrange';
import { takeIn } from '@/services/photos/shots';
import { incomingFile } from '@/tests/standIns/picker';
import { importFrom, packageBytes, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { addTestPhoto, photosOf, plainPicture } from '@/tests/support/photos';
import { pointAt, slotAt } from '@/tests/support/reports';

import { deletePoint } from './deletePoint';
import { addEvidence, removeEvidence } from './evidence';
import { changePoint } from './points';

let concept, slot, photo, first, second;
const pointsOf = (auditId) => read((sql) => pointsOfAudit(sql, auditId));
const give = ({ id }, photoIds, auditId = concept) => changePoint(id, {}, { auditId, photoIds });
const photoIdsOf = async ({ id }, auditId = concept, query = photosByPoint) =>
  (await read((sql) => query(sql, auditId))).get(id)?.map((one) => one.id) ?? [];
const evidence = ({ id } = first) => read((sql) => evidenceOf(sql, id));
const add = async (name, content, { id } = first) => addEvidence(id, await incomingFile(name, content));
const bytesOf = async (file) => Buffer.from(await fileStore.readBytes(await fileStore.uri(file)));

async function nextMilestone() {
  await rateAll(concept);
  await completeAudit(concept);
  return startNextMilestone(concept, translator('en'));
}

beforeEach(async () => {
  await freshDevice();
  concept = await addAudit({ kind: 'development', milestone: 'concept' });
  slot = slotRef(await slotAt(concept, '2.1'));
  photo = await addTestPhoto(concept, slot);
  await pointAt(concept, slot, 'Burr');
  await pointAt(concept, slot, 'Label');
  [first, second] = await pointsOf(concept);
});

describe('own photos', () => {
  test('a photo belongs to one point, and one that is taken for a point is its own', async () => {
    await give(first, [photo.id]);
    await give(second, [photo.id]);
    await takeIn({ auditId: concept, ...slot, pointId: first.id }, [await incomingFile('a.jpg', await plainPicture())]);
    expect([await photoIdsOf(first), await photoIdsOf(second)]).toEqual([
      [(await photosOf(concept))[1].id],
      [photo.id],
    ]);
  });

  test('a photo that is taken for a point that has gone stays at the question', async () => {
    await deletePoint(first.id);
    await takeIn({ auditId: concept, ...slot, pointId: first.id }, [await incomingFile('a.jpg', await plainPicture())]);
    expect(await photosOf(concept)).toMatchObject([slot, slot]);
  });

  test.each([
    ['deleting the photo', () => deletePhotos(concept, [photo.id])],
    ['moving the photo', async () => movePhotos(concept, [photo.id], slotRef(await slotAt(concept, '2.2')))],
    ['deleting the point', () => deletePoint(first.id)],
  ])('%s parts the two, and undo joins them again', async (_, act) => {
    await give(first, [photo.id]);
    const { undo } = await act();
    expect(await photoIdsOf(first)).toEqual([]);
    await undo();
    expect(await photoIdsOf(first)).toEqual([photo.id]);
  });

  test('a completed audit keeps its points editable, and their photos as they are', async () => {
    await give(first, [photo.id]);
    await nextMilestone();
    await expect(give(first, [])).rejects.toMatchObject({ code: 'audits.errors.completed' });
    await changePoint(first.id, { owner: 'Tool shop' }, { auditId: concept, photoIds: [photo.id] });
    expect((await pointsOf(concept))[0].owner).toBe('Tool shop');
  });

  test('a later audit shows them by reference, cannot take them, and leaves them out of its package', async () => {
    await give(first, [photo.id]);
    const freeze = await nextMilestone();
    await give(second, [photo.id], freeze);
    expect(await photoIdsOf(first, freeze, seriesPhotosByPoint)).toEqual([photo.id]);
    expect((await read((sql) => photosByPoint(sql, freeze))).size).toBe(0);

    const bytes = await packageBytes(freeze);
    await freshDevice();
    await importFrom(bytes);
    expect(await pointsOf(freeze)).toHaveLength(2);
    expect([storedState().rows.photos, await fileStore.list()]).toEqual([[], []]);
  });
});

describe('evidence', () => {
  test('is added after completion, outlives the audit that raised the point, and goes with the last', async () => {
    const freeze = await nextMilestone();
    await add('Certificate.pdf', '%PDF-1.4 one');
    await add('Certificate.pdf', '%PDF-1.4 two');
    await deleteAudit(concept);
    const kept = await evidence();
    expect(kept.map(({ name }) => name)).toEqual(['Certificate.pdf', 'Certificate (2).pdf']);
    expect(`${await bytesOf(kept[1].file)}`).toBe('%PDF-1.4 two');
    await deleteAudit(freeze);
    expect(await fileStore.list()).toEqual([]);
  });

  test('a picture is kept without its metadata', async () => {
    const exif = { IFD0: { Copyright: 'Plant 7' } };
    await add(
      'New rack.png',
      await sharp(await plainPicture())
        .withExif(exif)
        .jpeg()
        .toBuffer(),
    );
    const [{ name, file, thumbFile }] = await evidence();
    expect(name).toBe('New rack.jpg');
    for (const one of [file, thumbFile]) expect((await sharp(await bytesOf(one)).metadata()).exif).toBeUndefined();
  });

  test.each([
    ['Empty.pdf', '', 'documents.errors.empty'],
    ['Broken.jpg', 'no picture', 'photos.errors.unreadable'],
  ])('%s is refused, and nothing stays', async (name, content, code) => {
    const before = storedState();
    await expect(add(name, content)).rejects.toMatchObject({ code });
    expect(storedState()).toEqual(before);
  });

  test.each([
    ['it', async () => removeEvidence((await evidence())[0].id)],
    ['its point', () => deletePoint(first.id)],
  ])('deleting %s can be undone, and else frees the file', async (_, remove) => {
    await add('Record.txt', 'Trained');
    const before = await evidence();
    await (await remove()).undo();
    expect(await evidence()).toEqual(before);
    expect(`${await bytesOf(before[0].file)}`).toBe('Trained');
    await (await remove()).settle();
    expect(await fileStore.list()).not.toContain(before[0].file);
  });
});

test('"Keep both" gives the copy its own history, evidence and photos', async () => {
  await give(first, [photo.id]);
  await add('Record.txt', 'Trained');
  const copy = await importFrom(await packageBytes(concept), 'keepBoth');
  await deleteAudit(concept);
  const [point] = await pointsOf(copy);
  expect(await photoIdsOf(point, copy)).toEqual([(await photosOf(copy))[0].id]);
  expect(`${await bytesOf((await evidence(point))[0].file)}`).toBe('Trained');
  expect(await read((sql) => historyOf(sql, point.id))).toHaveLength(1);
});

test('what two devices add to a point that another audit shows adds up', async () => {
  const freeze = await nextMilestone();
  const [earlier, later] = [await packageBytes(concept), await packageBytes(freeze)];
  await changePoint(first.id, { rootCause: 'Worn tool' });
  await add('Record.txt', 'Trained');
  const theirs = await packageBytes(freeze);

  await freshDevice();
  await importFrom(earlier);
  await importFrom(later);
  await changePoint(first.id, { owner: 'Tool shop' });
  await importFrom(theirs, 'replace');
  await importFrom(theirs, 'replace');
  expect((await pointsOf(concept))[0]).toMatchObject({ rootCause: 'Worn tool', owner: 'Tool shop' });
  const history = await read((sql) => historyOf(sql, first.id));
  expect(history.map(({ changes }) => changes[0].field)).toEqual(['rootCause', 'evidence', 'owner']);
  expect(`${await bytesOf((await evidence())[0].file)}`).toBe('Trained');
});
