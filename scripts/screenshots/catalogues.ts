import { translator } from '@/config/texts';
import { templateElements } from '@/domain/catalogues/template';
import { completeAudit } from '@/services/audits/lifecycle';
import { saveGroup } from '@/services/steps/productGroups';
import { choose } from '@/tests/e2e/support/catalogues';
import { button, shown } from '@/tests/e2e/support/flows';
import { addCatalogue } from '@/tests/support/catalogues';
import { addAudit, rateAll } from '@/tests/support/device';

import { openApp, storeData } from '../bench/harness';
import { shoot } from './support/shoot';

async function addExamples() {
  await addCatalogue('Warehouse check', templateElements(translator('en')));
  const steps = ['Injection moulding', 'Painting', 'Assembly'].map((name) => ({ id: name, name }));
  await saveGroup({ id: 'trims', name: 'Door trims', note: 'Example Plastics, Plant 2', steps });
  const auditId = await addAudit({
    kind: 'processStep',
    title: 'Trim line',
    organisation: 'Example Plastics',
    productGroupId: 'trims',
    productGroupName: 'Door trims',
    steps: steps.slice(0, 2),
  });
  await rateAll(auditId, ({ scope }, index) => (index % 4 === 0 || (scope === 'Painting' && index % 4 < 3) ? 8 : 10));
  await completeAudit(auditId);
}

export default async function catalogues() {
  const page = await openApp({ data: await storeData(addExamples), viewport: { width: 1280, height: 720 } });
  await button(page, 'Product groups').click();
  await shown(page, 'Assembly').waitFor();
  await shoot(page, 'product-groups');

  await button(page, 'Catalogues').click();
  await button(page, 'Warehouse check').waitFor();
  await shoot(page, 'catalogues');

  await choose(page, 'Warehouse check', 'Edit');
  await button(page, '3').hover();
  await shoot(page, 'catalogue-editor');
}
