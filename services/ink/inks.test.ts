import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { rate } from '@/domain/audits/answer';
import { answerOf, lacksFinding } from '@/domain/audits/workbook';
import { changeAnswer, liveWorkbook } from '@/services/audits/answers';
import { completeAudit } from '@/services/audits/lifecycle';
import { flushDrafts } from '@/services/autosave';
import { read } from '@/services/db/database';
import { inksBySlot } from '@/services/db/noteRows';
import { fileStore } from '@/services/device/fileStore';
import { disk } from '@/tests/standIns/disk';
import { reading } from '@/tests/standIns/recogniser';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { handwritten } from '@/tests/support/handwriting';

import { deleteInk, saveInk, transcribeInk } from './inks';

const GAP = handwritten('Gap');

let auditId, slot, otherTrack, target;
const storedInks = () => read((sql) => inksBySlot(sql, auditId));
const findingAt = ({ key }) => flushDrafts().then(async () => answerOf(await workbookOf(auditId), key).finding);
const writeAndRecognise = async () => transcribeInk(target, await saveInk(target, GAP), 'en');

beforeEach(async () => {
  await freshDevice();
  Object.assign(reading, { next: 'Gap', beforeAnswer: async () => {} });
  auditId = await addAudit({ kind: 'development' });
  [slot, otherTrack] = (await workbookOf(auditId)).slots.filter(({ scope }) => scope !== '');
  target = { auditId, slot };
});

test('"Gap" reaches the finding of its own track, and the ink is attached first', async () => {
  let inksWhileReading;
  reading.beforeAnswer = async () => void (inksWhileReading = await storedInks());
  expect(await writeAndRecognise()).toBe(true);
  expect([await findingAt(slot), await findingAt(otherTrack)]).toEqual(['Gap', '']);
  await restartApp();
  expect([...inksWhileReading.keys()]).toEqual([slot.key]);
  expect(await fileStore.list()).toEqual([inksWhileReading.get(slot.key)[0].file]);
});

test('the picture is black on white, of the stored size, with a clear margin', async () => {
  const ink = await saveInk(target, GAP);
  const picture = sharp(fileURLToPath(await fileStore.uri(ink.file)));
  const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: ink.width, height: ink.height });
  expect(data.includes(0)).toBe(true);
  expect(new Set(data.subarray(0, 20 * info.width))).toEqual(new Set([255]));
});

test.each([
  ['open', () => liveWorkbook(auditId).subscribe(() => {})],
  ['closed', () => () => {}],
])('text is appended to what was typed meanwhile, with the audit %s', async (_, show) => {
  const close = show();
  reading.next = 'Gap\n\nat flange\n';
  reading.beforeAnswer = async () => changeAnswer(auditId, slot.key, { finding: 'Typed first' });
  await writeAndRecognise();
  expect(await findingAt(slot)).toBe('Typed first\nGap\nat flange');
  close();
});

test.each(['', ' \n', '©)'])('with only %j recognised the ink is kept, and counts as a finding', async (text) => {
  reading.next = text;
  expect(await writeAndRecognise()).toBe(false);
  expect((await workbookOf(auditId)).audit.state).toBe('InProgress');
  changeAnswer(auditId, slot.key, rate(4));
  expect(await findingAt(slot)).toBe('');
  expect(lacksFinding(await workbookOf(auditId), slot.key)).toBe(false);
});

test('the ink outlives a failing recogniser and a finding that is full', async () => {
  reading.next = new Error('No engine');
  await expect(writeAndRecognise()).rejects.toThrow('No engine');
  reading.next = 'Gap';
  changeAnswer(auditId, slot.key, { finding: 'x'.repeat(20_000) });
  await expect(writeAndRecognise()).rejects.toMatchObject({ code: 'common.errors.textTooLong' });
  expect((await storedInks()).get(slot.key)).toHaveLength(2);
  expect(await findingAt(slot)).toHaveLength(20_000);
});

test('a full disk leaves neither a row nor a file', async () => {
  disk.beforeStep = (step) => void (step === 'move' && (disk.full = true));
  await expect(saveInk(target, GAP)).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  expect([await fileStore.list(), (await storedInks()).size]).toEqual([[], 0]);
});

test('a deleted ink can be brought back, and its file goes once that chance has passed', async () => {
  const ink = await saveInk(target, GAP);
  await (await deleteInk(target, ink)).undo();
  expect((await storedInks()).get(slot.key)).toEqual([ink]);
  expect(await fileStore.list()).toEqual([ink.file]);
  await (await deleteInk(target, ink)).settle();
  expect([await fileStore.list(), (await storedInks()).size]).toEqual([[], 0]);
});

test('a completed audit neither gains nor loses a finding’s ink', async () => {
  const [kept, deleted] = [await saveInk(target, GAP), await saveInk(target, GAP)];
  const deletion = await deleteInk(target, deleted);
  await rateAll(auditId);
  await completeAudit(auditId);
  for (const change of [() => saveInk(target, GAP), () => deleteInk(target, kept), deletion.undo]) {
    await expect(change()).rejects.toMatchObject({ code: 'audits.errors.completed' });
  }
  expect(await fileStore.list()).toEqual([kept.file]);
});
