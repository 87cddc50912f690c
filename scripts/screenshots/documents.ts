import { goBack } from '@/tests/e2e/support/documents';
import { button } from '@/tests/e2e/support/flows';
import { addAudit, workbookOf } from '@/tests/support/device';
import { addDocuments } from '@/tests/support/documents';
import { makePdf } from '@/tests/support/pdfs';

import { openApp, storeData } from '../bench/harness';
import { shoot } from './support/shoot';

export default async function documents() {
  const data = await storeData(async () => {
    const auditId = await addAudit({ title: 'Door module series audit', organisation: 'Example Plastics' });
    const [slot] = (await workbookOf(auditId)).slots;
    await addDocuments(auditId, {
      'Process FMEA.xlsx': Buffer.alloc(240_000, 1),
      'Capability study.csv': 'Characteristic;Cpk\nWall thickness;1,71\nClip force;1,42\n',
    });
    await addDocuments(auditId, { 'Control plan.pdf': await makePdf(12) }, { slot });
  });
  const page = await openApp({ data });
  await page.getByText('Door module series audit').click();
  await button(page, 'Documents').click();
  await button(page, 'Control plan.pdf').waitFor();
  await shoot(page, 'documents');

  await goBack(page);
  await button(page, 'Start').click();
  await button(page, 'Open Control plan.pdf').click();
  await page.locator('canvas').first().waitFor();
  await shoot(page, 'document-beside-question');
}
