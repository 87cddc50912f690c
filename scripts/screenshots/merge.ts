import { rate } from '@/domain/audits/answer';
import { setPreference } from '@/services/settings';
import { button, radio } from '@/tests/e2e/support/flows';
import { importFrom, packageBytes } from '@/tests/support/archives';
import { addAudit, rateAll } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { answerAt, pointAt } from '@/tests/support/reports';

import { openApp, storeData } from '../bench/harness';
import { shoot } from './support/shoot';

export default async function merge() {
  let buffer!: Buffer;
  const data = await storeData(async () => {
    await setPreference('auditorName', 'Lead auditor');
    const auditId = await addAudit();
    buffer = await packageBytes(auditId);
    const slot = await answerAt(auditId, '2.1', { ...rate(8), finding: 'The project lead has no deputy.' });
    await pointAt(auditId, slot, 'Name a deputy');
  });
  await storeData(async () => {
    await setPreference('auditorName', 'Co-auditor');
    const auditId = await importFrom(buffer);
    await rateAll(auditId, (_slot, index) => (index > 35 ? 10 : undefined));
    const slot = await answerAt(auditId, '2.1', { ...rate(6), finding: 'The organisation chart is two years old.' });
    await pointAt(auditId, slot, 'Renew the organisation chart');
    await addTestPhoto(auditId, slot);
    buffer = await packageBytes(auditId);
  });

  const page = await openApp({ data });
  await page.goto('/documents');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import files').click()]);
  await chooser.setFiles({ name: 'Audit package.zip', mimeType: 'application/zip', buffer });
  await button(page, 'Merge').click();
  await radio(page, 'In the package, by Co-auditor: 6').click();
  await radio(page, 'Keep both').click();
  await shoot(page.getByRole('dialog').getByRole('heading').locator('../..'), 'merge');
}
