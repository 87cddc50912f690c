import fc from 'fast-check';

import { translator } from '@/config/texts';
import { slotKey, slotRef, WHOLE_AUDIT } from '@/domain/audits/slots';
import { goesIntoReport, gridRows, groupPhotos } from '@/domain/photos/album';
import { filesOf } from '@/domain/photos/photo';
import { afterAssigning, proposedSlots } from '@/domain/photos/sorting';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { read, write } from '@/services/db/database';
import { audits, photos } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto, photosOf } from '@/tests/support/photos';

import { readAlbum } from './album';
import { deletePhotos, movePhotos, placePhoto, setCaption, setInReport } from './arrange';
import { photoFiles } from './photoFiles';

let auditId, product, process;

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit({ kind: 'development', title: 'Door/module' });
  [product, process] = (await workbookOf(auditId)).slots
    .filter(({ question }) => question.number === '3.2')
    .map(slotRef);
});

/** One photo per letter, with the letter as its caption. Returns their ids. */
async function add(placement, letters) {
  const ids = [];
  for (const letter of letters) {
    ids.push((await addTestPhoto(auditId, placement)).id);
    await setCaption(auditId, ids.at(-1), letter);
  }
  return ids;
}

const groups = async () => groupPhotos(await read((sql) => readAlbum(sql, auditId)), await workbookOf(auditId));

/** The captions by group, those that the report leaves out in lower case. */
async function layout() {
  const letter = (photo, index) => (goesIntoReport(photo, index) ? photo.caption : photo.caption.toLowerCase());
  return (await groups()).map((group) => group.photos.map(letter).join(''));
}

test('groups follow the questions with the unassigned first, and tracks stay apart', async () => {
  await add(process, 'A');
  await add(product, 'BCDEF');
  const [, ticked] = await add(WHOLE_AUDIT, 'GH');
  await setInReport(auditId, ticked, true);
  expect(await layout()).toEqual(['gH', 'BCDEf', 'A']);
  const rows = gridRows(await groups(), 3).map((row) =>
    row.kind === 'heading' ? '#' : `${row.start}+${row.photos.length}`,
  );
  expect(rows).toEqual(['#', '0+2', '#', '0+3', '3+2', '#', '0+1']);
});

test('moved photos go last and lose their tick, and undo keeps a caption typed since', async () => {
  const [a, b, c] = await add(WHOLE_AUDIT, 'ABC');
  const [d] = await add(product, 'D');
  await setInReport(auditId, a, true);
  const { undo } = await movePhotos(auditId, [a, c, d], product);
  expect(await layout()).toEqual(['b', 'DAC']);
  await setCaption(auditId, c, 'X');
  await undo();
  expect(await layout()).toEqual(['Abx', 'D']);

  await movePhotos(auditId, [a, b], process);
  await movePhotos(auditId, [a], WHOLE_AUDIT);
  expect(await layout()).toEqual(['xa', 'D', 'B']);
  await expect(movePhotos(auditId, [a], { ...product, scope: '' })).rejects.toThrow('common.errors.gone');
});

test('after any moves, reorderings and late undos every photo is there once, at a place of its own', async () => {
  const ids = await add(product, 'ABCDE');
  const step = fc.record({ kind: fc.nat(3), which: fc.nat(4), target: fc.nat(5) });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const undos = [];
    for (const { kind, which, target } of steps) {
      const id = ids[which];
      if (kind === 0) undos.push(await movePhotos(auditId, [id], [product, process, WHOLE_AUDIT][target % 3]));
      if (kind === 1) undos.push(await deletePhotos(auditId, [id]));
      if (kind === 2 && (await read((sql) => photos.find(sql, id)))) await placePhoto(auditId, id, target);
      if (kind === 3) await undos.shift()?.undo();
    }
    for (const { undo } of undos) await undo();
    const stored = await photosOf(auditId);
    expect(stored.map(({ id }) => id).sort()).toEqual([...ids].sort());
    expect(new Set(stored.map((photo) => `${slotKey(photo)}:${photo.position}`)).size).toBe(5);
    expect(await fileStore.list()).toHaveLength(15);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

test('no file outlives its photo or its audit, and another audit keeps its own', async () => {
  const kept = await addTestPhoto(await addAudit());
  const [a, b] = await add(product, 'ABC');
  await (await deletePhotos(auditId, [a, kept.id])).settle();
  expect(await fileStore.list()).toHaveLength(9);
  await deletePhotos(auditId, [b]);
  await deleteAudit(auditId);
  expect(new Set(await fileStore.list())).toEqual(new Set(filesOf(kept)));
});

test('the photos of a completed audit cannot be changed', async () => {
  const [a] = await add(product, 'AB');
  await rateAll(auditId);
  await completeAudit(auditId);
  const before = await photosOf(auditId);
  for (const change of [
    () => movePhotos(auditId, [a], process),
    () => placePhoto(auditId, a, 1),
    () => deletePhotos(auditId, [a]),
    () => setCaption(auditId, a, 'Z'),
    () => setInReport(auditId, a, true),
  ]) {
    await expect(change()).rejects.toThrow('audits.errors.completed');
  }
  expect(await photosOf(auditId)).toEqual(before);
});

test('sharing hands out the flattened copy under a safe name of its own', async () => {
  const ids = await add(process, 'AA');
  const [{ thumbFile }] = await photosOf(auditId);
  await write((sql) => photos.update(sql, ids[0], { file: thumbFile }));
  const files = await photoFiles(auditId, ids, translator('en'));
  expect(files.map(({ name }) => name)).toEqual([
    'Door_module - 3.2 - Process development - A.jpg',
    'Door_module - 3.2 - Process development - A (2).jpg',
  ]);
  expect(files[0].uri).toBe(await fileStore.uri(thumbFile));
});

test('a move counts only the photos that were elsewhere', async () => {
  const [[there], [elsewhere]] = [await add(product, 'AB'), await add(WHOLE_AUDIT, 'C')];
  expect((await movePhotos(auditId, [there], product)).count).toBe(0);
  expect((await movePhotos(auditId, [there, elsewhere], product)).count).toBe(1);
  expect(await layout()).toEqual(['ABC']);
});

test('a deletion counts only the photos that were still there', async () => {
  const [first, second] = await add(product, 'ABC');
  expect((await deletePhotos(auditId, [first])).count).toBe(1);
  expect((await deletePhotos(auditId, [first])).count).toBe(0);
  expect((await deletePhotos(auditId, [first, second])).count).toBe(1);
  expect(await layout()).toEqual(['C']);
});

test('sorting goes on with the next unsorted photo, past ticked ones and round to the first', async () => {
  const [, ticked] = await add(WHOLE_AUDIT, 'ABC');
  await add(product, 'D');
  await setInReport(auditId, ticked, true);
  const all = (await groups()).flatMap((group) => group.photos);
  expect(all.map((photo) => afterAssigning(all, photo).caption)).toEqual(['C', 'C', 'A', 'D']);
  expect(afterAssigning(all.slice(1), all[2])).toBe(all[2]);
});

test('the question that was open at the shot is proposed first, then the last ones used', async () => {
  const turnTo = (lastSlot) => write((sql) => audits.update(sql, auditId, { lastSlot }));
  await turnTo('3.2@process');
  const { openSlot } = await addTestPhoto(auditId, WHOLE_AUDIT);
  await turnTo('2.5@');
  const workbook = await workbookOf(auditId);
  const proposed = (...given) => proposedSlots(workbook, ...given).map(({ key }) => key);
  expect(proposed(openSlot, ['2.2@', '3.2@process', '9.9@', '2.3@', '2.4@'])).toEqual(['3.2@process', '2.2@', '2.3@']);
  expect([proposed('', []), proposed(null, [])]).toEqual([['2.1@'], []]);
});
