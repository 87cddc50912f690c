import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { readAttachments } from '@/services/report/attachments';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addDocuments, documentNamed, textsIn } from '@/tests/support/documents';

import { listLinks, sumDocumentBytes } from './documentRows';
import { linkDocument } from './links';
import { moveDocuments, setDocumentInReport } from './manageDocuments';

beforeEach(freshDevice);

const replace = (place, text) => addDocuments(place, { 'Plan.txt': text }, { clash: 'replace' });
const citedBy = async (auditId) => (await read((sql) => listLinks(sql, auditId))).map(({ documentId }) => documentId);
const printedIn = async (auditId) =>
  (await read((sql) => readAttachments(sql, auditId))).documents.map(({ name }) => name);

async function auditCiting(documentId, { completed }) {
  const auditId = await addAudit();
  for (const slot of (await workbookOf(auditId)).slots.slice(0, 2)) await linkDocument(auditId, slot, documentId);
  if (completed) await rateAll(auditId).then(() => completeAudit(auditId));
  return auditId;
}

test('completed audits keep the revision that they cited, and running ones get the new one', async () => {
  await replace(null, 'rev A');
  const { id } = await documentNamed(null, 'Plan.txt');
  const first = await auditCiting(id, { completed: true });
  const second = await auditCiting(id, { completed: true });
  const running = await auditCiting(id, { completed: false });
  const before = (await workbookOf(first)).audit;

  await replace(null, 'rev B');
  await replace(null, 'rev C');
  expect(await Promise.all([null, first, second, running].map(textsIn))).toEqual([
    { 'Plan.txt': 'rev C' },
    { 'Plan.txt': 'rev A' },
    { 'Plan.txt': 'rev A' },
    {},
  ]);
  const kept = await documentNamed(first, 'Plan.txt');
  expect([await citedBy(first), await citedBy(running)]).toEqual([
    [kept.id, kept.id],
    [id, id],
  ]);
  expect((await workbookOf(first)).audit).toEqual(before);
  expect(await read(sumDocumentBytes)).toBe(10);

  await deleteAudit(first);
  expect(await textsIn(second)).toEqual({ 'Plan.txt': 'rev A' });
  await deleteAudit(second);
  expect(await fileStore.list()).toHaveLength(1);
});

test('an uncited document is named only while it is marked, and the mark stays with its audit', async () => {
  const [auditId, otherId] = [await addAudit(), await addAudit()];
  await replace(auditId, 'rev A');
  const { id } = await documentNamed(auditId, 'Plan.txt');
  expect(await printedIn(auditId)).toEqual([]);

  await setDocumentInReport(id, true);
  await replace(auditId, 'rev B');
  expect(await printedIn(auditId)).toEqual(['Plan.txt']);

  await moveDocuments([id], otherId);
  expect([await printedIn(auditId), await printedIn(otherId)]).toEqual([[], []]);
  await moveDocuments([id], null);
  await expect(setDocumentInReport(id, true)).rejects.toThrow('gone');
});
