import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import sharp from 'sharp';

import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { readPhoto, saveEdits } from '@/services/editor/saveEdits';
import { makeHandOver } from '@/services/transfer/handOver';
import { addAudit, freshDevice } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { inkAt, printedText, sign, slotAt } from '@/tests/support/reports';

import { findLostPictures } from './lostPictures';

const LOST = 'the picture is no longer on this device.';

let auditId, slot, photo;

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
  slot = await slotAt(auditId, '2.1');
  photo = await addTestPhoto(auditId, slot);
});

const pathOf = async (file) => fileURLToPath(await fileStore.uri(file));
const bytesOf = async (file) => readFileSync(await pathOf(file));
const lose = async (...files) => (await Promise.all(files.map(pathOf))).forEach((path) => rmSync(path));

async function handOver() {
  const { uri } = await makeHandOver({ auditId, language: 'en', documentIds: [] });
  const zip = await JSZip.loadAsync(readFileSync(fileURLToPath(uri)));
  const html = await zip.file(/\.pdf$/)[0].async('string');
  const [entry] = zip.file(/^Photos\//);
  return {
    text: printedText(html),
    pictures: html.split('<image').length - 1,
    name: entry.name,
    bytes: await entry.async('nodebuffer'),
  };
}

test.each([
  ['missing', lose],
  ['empty', async (file) => writeFileSync(await pathOf(file), '')],
  ['no picture', async (file) => writeFileSync(await pathOf(file), Buffer.alloc(900))],
])('a report copy that is %s holds up no export, and is made again once it is needed', async (_, damage) => {
  const size = async () =>
    sharp(await bytesOf(photo.reportFile))
      .metadata()
      .then(({ width, height }) => [width, height]);
  const before = await size();
  await damage(photo.reportFile);
  const { text, pictures } = await handOver();
  expect([pictures, text.includes(LOST)]).toEqual([1, false]);
  expect([await findLostPictures([photo.reportFile]), await size()]).toEqual([new Set(), before]);
});

test('the copies of an edited photo are made again with its edits, never as the bare picture', async () => {
  await saveEdits(photo.id, { quarterTurns: 1, crop: null, marks: [] });
  const edited = await read((sql) => readPhoto(sql, photo.id));
  const before = await bytesOf(edited.file);
  await lose(edited.file, edited.reportFile);
  const { pictures, bytes } = await handOver();
  expect([pictures, bytes.equals(before)]).toEqual([1, true]);
});

test('a photo of which only the report copy is left is handed over as that', async () => {
  await lose(photo.file);
  const { pictures, bytes } = await handOver();
  expect([pictures, bytes]).toEqual([1, await bytesOf(photo.reportFile)]);
});

test('a lost photo, handwriting and signature each get a placeholder that names them', async () => {
  await lose(photo.file, photo.reportFile, await inkAt(auditId, slot), await sign(auditId, 'auditee', 'Jo Example'));
  const { text, pictures, name, bytes } = await handOver();
  expect(pictures).toBe(0);
  expect(text.split(LOST)).toHaveLength(4);
  expect(text).toContain(`Photo 1: ${LOST}`);
  expect(`${bytes}`).toBe(`${name.replace(/\.txt$/, '')}: ${LOST}`);
});
