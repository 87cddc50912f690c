import { button, shown } from '@/tests/e2e/support/flows';

import { openApp, storeData } from '../bench/harness';
import { addExampleAudits } from './support/exampleAudits';
import { shoot } from './support/shoot';

export default async function audits() {
  const page = await openApp({ data: await storeData(addExampleAudits), viewport: { width: 1280, height: 880 } });
  await button(page, 'Resume').waitFor();
  await shoot(page, 'home');

  await button(page, 'In progress').click();
  await shown(page, 'Milestones of this project').waitFor();
  await shoot(page, 'overview');

  await button(page, 'P3 Planning').click();
  await button(page, 'Question 3.2').click();
  await shown(page, 'Found last time').waitFor();
  await shoot(page, 'question');
}
