import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { completeAudit, reopenAudit, saveSummary } from '@/services/audits/lifecycle';
import { autosave } from '@/services/autosave';
import { read } from '@/services/db/database';
import { signaturesOfAudit } from '@/services/db/noteRows';
import { pointsOfAudit } from '@/services/db/pointRows';
import { fileStore } from '@/services/device/fileStore';
import { addPoint, changePoint } from '@/services/points/points';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { handwritten } from '@/tests/support/handwriting';

import { removeSignature, signReport } from './signatures';

const POINT = { description: 'Repair the gauge', owner: '', dueDate: null, status: 'Open' };

let auditId;
const sign = (role, name = 'Quality manager') => signReport(auditId, { role, name }, handwritten('Gap'));
const signed = () => read((sql) => signaturesOfAudit(sql, auditId));
const audit = async () => (await workbookOf(auditId)).audit;

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
  await rateAll(auditId);
  await completeAudit(auditId);
});

test('three people sign with name and time, which is no change after signing', async () => {
  const start = new Date().toISOString();
  for (const role of ['leadAuditor', 'coAuditor', 'auditee']) await sign(role, ` The ${role} `);
  const signatures = await signed();
  expect(signatures.map(({ name }) => name).sort()).toEqual(['The auditee', 'The coAuditor', 'The leadAuditor']);
  expect(signatures.every(({ signedAt }) => signedAt >= start)).toBe(true);
  expect((await audit()).changedAfterSigning).toBe(false);
});

test('a summary that was still unsaved is stored before it is locked', async () => {
  disk.full = true;
  autosave('summary', 'Clean shop floor', (text) => saveSummary(auditId, 'strengths', text));
  await expect(sign('leadAuditor')).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  await sign('leadAuditor');
  expect((await audit()).strengths).toBe('Clean shop floor');
});

test('a real change is noted until the last signature is removed', async () => {
  await addPoint(auditId, WHOLE_AUDIT, POINT);
  const [{ id }] = await read((sql) => pointsOfAudit(sql, auditId));
  await sign('leadAuditor');
  await changePoint(id, POINT);
  expect((await audit()).changedAfterSigning).toBe(false);
  await changePoint(id, { status: 'Done' });
  await sign('auditee');
  for (const signature of await signed()) {
    expect((await audit()).changedAfterSigning).toBe(true);
    await removeSignature(signature.id);
  }
  expect([(await audit()).changedAfterSigning, await fileStore.list()]).toEqual([false, []]);
});

test('signing needs a name and a completed audit, and reopening removes the signatures', async () => {
  await expect(sign('auditee', ' ')).rejects.toMatchObject({ code: 'ink.errors.nameRequired' });
  await sign('auditee');
  await reopenAudit(auditId);
  await expect(sign('auditee')).rejects.toMatchObject({ code: 'ink.errors.notCompleted' });
  expect([await signed(), await fileStore.list()]).toEqual([[], []]);
});
