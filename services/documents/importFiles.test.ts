import { limits } from '@/config/limits';
import { translator } from '@/config/texts';
import { deleteAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { makeBackup } from '@/services/transfer/backup';
import { disk } from '@/tests/standIns/disk';
import { incomingFile } from '@/tests/standIns/picker';
import { addAudit, freshDevice, restartApp, workbookOf } from '@/tests/support/device';
import { addDocuments, documentNamed, textsIn } from '@/tests/support/documents';

import { listLinks } from './documentRows';
import { importFiles } from './importFiles';
import { startImport } from './importRun';
import { separateArchives } from './separateArchives';
import { zipDocuments } from './zipDocuments';

const outcomes = (results) => results.map((result) => result.error?.code ?? result.status);

beforeEach(freshDevice);

test('a file keeps its name as a label, and is stored under a generated one', async () => {
  await addDocuments(null, { 'Prüfplan Öl': '%PDF-1.4', '../../x.sh': 'echo' });
  await restartApp();
  expect(await textsIn(null)).toEqual({ 'Prüfplan Öl': '%PDF-1.4', '_.._x.sh': 'echo' });
  expect(await documentNamed(null, 'Prüfplan Öl')).toMatchObject({
    mime: 'application/pdf',
    sizeBytes: 8,
    file: expect.stringMatching(/^[\da-f-]{36}\.pdf$/),
  });
});

test.each([
  ['keepBoth', 'numbered', { 'Plän.txt': 'old', 'PLÄN (2).txt': 'new' }],
  ['replace', 'replaced', { 'PLÄN.txt': 'new' }],
  ['skip', 'skipped', { 'Plän.txt': 'old' }],
])('a name that differs only in case and spelling: %s', async (clash, status, expected) => {
  await addDocuments(null, { 'Plän.txt': 'old' });
  expect(outcomes(await addDocuments(null, { 'PLA\u0308N.txt': 'new' }, { clash }))).toEqual([status]);
  expect(await textsIn(null)).toEqual(expected);
  expect(await fileStore.list()).toHaveLength(Object.keys(expected).length);
});

test('the same name in another place is no clash', async () => {
  const auditId = await addAudit();
  await addDocuments(null, { 'a.txt': 'general' });
  await addDocuments(auditId, { 'a.txt': 'own' }, { clash: 'replace' });
  expect([await textsIn(null), await textsIn(auditId)]).toEqual([{ 'a.txt': 'general' }, { 'a.txt': 'own' }]);
});

test('at a question, files are linked; replacing keeps links, and skipping links the stored file', async () => {
  const auditId = await addAudit();
  const [first, second, third] = (await workbookOf(auditId)).slots;
  await addDocuments(auditId, { 'a.txt': 'old' }, { slot: first });
  await addDocuments(auditId, { 'a.txt': 'new' }, { slot: second, clash: 'replace' });
  await addDocuments(auditId, { 'a.txt': 'newer' }, { slot: third, clash: 'skip' });
  const links = await read((sql) => listLinks(sql, auditId));
  expect(links.map(({ questionId }) => questionId)).toEqual([first, second, third].map(({ questionId }) => questionId));
  expect(await textsIn(auditId)).toEqual({ 'a.txt': 'new' });
});

test('limits hold from both sides, and a refused file does not stop the next', async () => {
  const sized = async (name, size) => ({ ...(await incomingFile(name, 'x')), size });
  const files = [
    await sized('over.pdf', limits.documentBytes + 1),
    await sized('at.pdf', limits.documentBytes),
    await sized('over.png', limits.imageBytes + 1),
    await sized('at.png', limits.imageBytes),
    await sized('empty.pdf', 0),
  ];
  expect(outcomes(await importFiles(files, { place: null }, {}))).toEqual([
    'documents.errors.tooLarge',
    'imported',
    'documents.errors.imageTooLarge',
    'imported',
    'documents.errors.empty',
  ]);
  expect(await fileStore.list()).toHaveLength(2);
});

test('a fault at any step of replacing leaves the old file or the new, whole', async () => {
  for (let failAt = 1, steps = Infinity; failAt <= steps; failAt++) {
    disk.destroy();
    await freshDevice();
    await addDocuments(null, { 'a.txt': 'old' });
    const file = await incomingFile('a.txt', 'new');
    let step = 0;
    disk.beforeStep = () => {
      if (++step === failAt) throw new Error('ENOSPC');
    };
    const [result] = await importFiles([file], { place: null }, { onClash: async () => 'replace' });
    if (step < failAt) steps = step;
    disk.beforeStep = () => {};
    await restartApp();
    expect([result.error?.code ?? result.status, await textsIn(null)]).toEqual(
      result.error ? ['common.errors.storageFull', { 'a.txt': 'old' }] : ['replaced', { 'a.txt': 'new' }],
    );
    expect(await fileStore.list()).toHaveLength(1);
  }
});

test('cancelling during a copy keeps the files before it and leaves nothing of the rest', async () => {
  const stop = new AbortController();
  let copies = 0;
  disk.beforeStep = (step) => void (step === 'put' && ++copies === 2 && stop.abort());
  const results = await addDocuments(null, { a: '1', b: '2', c: '3' }, { signal: stop.signal });
  expect(outcomes(results)).toEqual(['imported', 'cancelled', 'cancelled']);
  expect(await fileStore.list()).toHaveLength(1);
});

test('files for an audit that is gone are refused and leave nothing', async () => {
  const auditId = await addAudit();
  await deleteAudit(auditId);
  expect(outcomes(await addDocuments(auditId, { a: '1' }))).toEqual(['common.errors.gone']);
  expect(await fileStore.list()).toEqual([]);
});

test('one answer can stand for all clashes of a run, those within the run included', async () => {
  const files = await Promise.all(['1', '2', '3'].map((text) => incomingFile('scan.txt', text)));
  const run = startImport(files, { place: null });
  const asked = jest.fn(() => run.clash.get()?.answer('keepBoth', true));
  run.clash.subscribe(() => run.clash.get() && asked());
  expect(await run.finished).toEqual(run.results.get());
  expect(asked).toHaveBeenCalledTimes(1);
  expect(await textsIn(null)).toEqual({ 'scan.txt': '1', 'scan (2).txt': '2', 'scan (3).txt': '3' });
});

test('a backup is set apart under any name, and other zips are not', async () => {
  await addDocuments(null, { 'manifest.json': '{"format":"other"}' });
  const plain = await zipDocuments([await documentNamed(null, 'manifest.json')], 'Papers');
  const made = await makeBackup(translator('en'));
  const backup = await incomingFile('no ending', await fileStore.readBytes(made.file.uri));
  const files = [{ ...plain, size: 1 }, backup, await incomingFile('Cut.zip', 'PK\x03\x04')];
  expect(await separateArchives(files)).toEqual({ archives: [backup], ordinary: [files[0], files[2]] });
});
