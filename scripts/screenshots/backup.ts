import { importFiles } from '@/services/documents/importFiles';
import { button, shown } from '@/tests/e2e/support/flows';
import { incomingFile } from '@/tests/standIns/picker';
import { backupBytes } from '@/tests/support/archives';
import { addAudit } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { openApp, storeData } from '../bench/harness';
import { addExampleAudits } from './support/exampleAudits';
import { shoot } from './support/shoot';

export default async function backup() {
  let buffer!: Buffer;
  const data = await storeData(async () => {
    const { process, development } = await addExampleAudits();
    await addTestPhoto(development);
    const papers = [
      await incomingFile('Control plan.pdf', Buffer.alloc(412_000)),
      await incomingFile('Gauge list.xlsx', Buffer.alloc(38_000)),
    ];
    await importFiles(papers, { place: process }, { onClash: async () => 'keepBoth' });
    buffer = await backupBytes();
    await addAudit({ title: 'Paint shop follow-up' });
  });
  const page = await openApp({ data });
  const panel = page.getByRole('dialog').getByRole('heading').locator('../..');

  await shown(page, 'Brake line series audit').click();
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), 'Hand-over').click();
  await page.getByRole('checkbox', { name: 'Control plan' }).click();
  await shoot(panel, 'hand-over');

  await page.goto('/settings');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Restore').click()]);
  await chooser.setFiles({ name: 'Audit backup.zip', mimeType: 'application/zip', buffer });
  await button(page, 'Restore and replace').waitFor();
  await shoot(panel, 'restore');
}
