import JSZip from 'jszip';

import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { read, write } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { addDocuments, documentNamed, textsIn } from '@/tests/support/documents';

import { listDocuments, listLinks } from './documentRows';
import { linkDocument, unlinkDocument } from './links';
import { deleteDocuments, moveDocuments, renameDocument } from './manageDocuments';
import { zipDocuments } from './zipDocuments';

let audit, other, slot, own, general;

const cited = async (auditId) => (await read((sql) => listLinks(sql, auditId))).map(({ name }) => name);

beforeEach(async () => {
  await freshDevice();
  [audit, other] = [await addAudit({ title: 'First' }), await addAudit({ title: 'Second' })];
  [slot] = (await workbookOf(audit)).slots;
  await addDocuments(audit, { 'Plan.txt': 'own' }, { slot });
  await addDocuments(null, { 'Plan.txt': 'general' });
  [own, general] = [await documentNamed(audit, 'Plan.txt'), await documentNamed(null, 'Plan.txt')];
});

test.each([
  [' Prüfplan ', 'Prüfplan.txt'],
  ['plan.TXT', 'plan.TXT'],
  ['Plan.exe', 'Plan.exe.txt'],
  ['ä'.repeat(120), `${'ä'.repeat(120)}.txt`],
])('renaming to %j keeps the ending', async (typed, name) => {
  await renameDocument(own.id, typed);
  expect(await cited(audit)).toEqual([name]);
});

test.each([
  [' ', 'nameRequired'],
  ['a/b', 'nameUnsafe'],
  ['x'.repeat(201), 'nameUnsafe'],
  ['TAKEN', 'nameTaken'],
])('a bad name is refused (%#)', async (typed, code) => {
  await addDocuments(audit, { 'taken.txt': 'x' });
  await expect(renameDocument(own.id, typed)).rejects.toMatchObject({ code: `documents.errors.${code}` });
  expect(await cited(audit)).toEqual(['Plan.txt']);
});

test('moving to the general documents keeps links, and numbers a name that is taken', async () => {
  expect(await moveDocuments([own.id], null)).toEqual(['Plan (2).txt']);
  expect(await textsIn(null)).toEqual({ 'Plan.txt': 'general', 'Plan (2).txt': 'own' });
  expect(await cited(audit)).toEqual(['Plan (2).txt']);
});

test('evidence of one audit cannot move into another, and then nothing moves', async () => {
  await expect(moveDocuments([general.id, own.id], other)).rejects.toMatchObject({
    code: 'documents.errors.citedElsewhere',
    values: { name: 'Plan.txt', audit: 'First' },
  });
  expect(await textsIn(other)).toEqual({});
});

test('an audit cites general documents, once each, and none of another audit', async () => {
  await Promise.all([linkDocument(other, slot, general.id), linkDocument(other, slot, general.id)]);
  await expect(linkDocument(other, slot, own.id)).rejects.toMatchObject({ code: 'common.errors.gone' });
  expect(await read((sql) => listDocuments(sql, other))).toMatchObject([{ id: general.id, linkCount: 1 }]);
});

test('a completed audit’s documents and links stay editable', async () => {
  await rateAll(audit);
  await completeAudit(audit);
  const { undo } = await unlinkDocument(audit, slot, own.id);
  expect(await cited(audit)).toEqual([]);
  await undo();
  expect(await cited(audit)).toEqual(['Plan.txt']);
});

test('changing a general document counts as a change to the audits that cite it', async () => {
  await linkDocument(other, slot, general.id);
  await write((sql) => sql.run(`UPDATE audits SET updatedAt = 'before'`));
  await renameDocument(general.id, 'New');
  const untouched = await read((sql) => sql.all(`SELECT title FROM audits WHERE updatedAt = 'before'`));
  expect(untouched).toEqual([{ title: 'First' }]);
});

test('undo brings back documents and links, also if the name has been taken or a citing audit deleted', async () => {
  await linkDocument(other, slot, general.id);
  const { undo } = await deleteDocuments([own.id, general.id]);
  expect(await cited(audit)).toEqual([]);
  await addDocuments(audit, { 'Plan.txt': 'later' });
  await deleteAudit(other);
  await undo();
  expect(await textsIn(audit)).toEqual({ 'Plan.txt': 'later', 'Plan (2).txt': 'own' });
  expect(await textsIn(null)).toEqual({ 'Plan.txt': 'general' });
  expect(await cited(audit)).toEqual(['Plan (2).txt']);
});

test('a deleted document’s file goes once the chance to undo has passed', async () => {
  const { settle } = await deleteDocuments([own.id]);
  await restartApp();
  expect(await fileStore.list()).toHaveLength(2);
  await settle();
  expect(await fileStore.list()).toEqual([general.file]);
});

test('deleting an audit removes its files, those awaiting an undo included, and spares what it only cites', async () => {
  await linkDocument(audit, slot, general.id);
  await addDocuments(audit, { 'Second.txt': 'x' });
  const { undo } = await deleteDocuments([own.id]);
  await deleteAudit(audit);
  expect(await fileStore.list()).toEqual([general.file]);
  await expect(undo()).rejects.toMatchObject({ code: 'common.errors.gone' });
});

test('a zip holds each document under its name, namesakes numbered', async () => {
  const { uri, name } = await zipDocuments([own, general], 'Papers: A/B');
  const zip = await JSZip.loadAsync(await fileStore.readBytes(uri), { checkCRC32: true });
  expect(name).toBe('Papers_ A_B.zip');
  expect(Object.keys(zip.files)).toEqual(['Plan.txt', 'Plan (2).txt']);
  expect(await zip.file('Plan (2).txt').async('string')).toBe('general');
});
