import { completeAudit, reopenAudit, saveSummary } from '@/services/audits/lifecycle';
import { autosave } from '@/services/autosave';
import { read } from '@/services/db/database';
import { signaturesOfAudit } from '@/services/db/reportRows';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { handwritten } from '@/tests/support/handwriting';

import { signReport } from './signatures';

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

test('three people sign with name and time', async () => {
  const start = new Date().toISOString();
  for (const role of ['leadAuditor', 'coAuditor', 'auditee']) await sign(role, ` The ${role} `);
  const signatures = await signed();
  expect(signatures.map(({ name }) => name).sort()).toEqual(['The auditee', 'The coAuditor', 'The leadAuditor']);
  expect(signatures.every(({ signedAt }) => signedAt >= start)).toBe(true);
});

test('a summary that was still unsaved is stored before it is locked', async () => {
  disk.full = true;
  autosave('summary', 'Clean shop floor', (text) => saveSummary(auditId, 'strengths', text));
  await expect(sign('leadAuditor')).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  await sign('leadAuditor');
  expect((await audit()).strengths).toBe('Clean shop floor');
});

test('signing needs a name and a completed audit, and reopening asks for new signatures', async () => {
  await expect(sign('auditee', ' ')).rejects.toMatchObject({ code: 'ink.errors.nameRequired' });
  await sign('auditee');
  await reopenAudit(auditId);
  await expect(sign('auditee')).rejects.toMatchObject({ code: 'ink.errors.notCompleted' });
  expect(await signed()).toEqual([]);
});
