import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { addPoint } from '@/services/points/points';
import { button } from '@/tests/e2e/support/flows';
import { drawStrokes } from '@/tests/e2e/support/pen';
import { addAudit, workbookOf } from '@/tests/support/device';
import { handwritten } from '@/tests/support/handwriting';

import { openApp, storeData } from '../bench/harness';
import { shoot } from './support/shoot';

const POINTS = [
  ['Name a deputy for the project lead', 'Plant manager', '2026-12-18', 'Open'],
  ['Calibrate the gauge at press 4 and check the parts made since', 'Quality manager', '2027-02-12', 'InProgress'],
  ['Send the current organisation chart', 'Customer service', null, 'Done'],
] as const;

export default async function points() {
  let auditId = '';
  const data = await storeData(async () => {
    auditId = await addAudit();
    const { slots } = await workbookOf(auditId);
    const places = [slots[0], slots[38]];
    for (const [index, [description, owner, dueDate, status]] of POINTS.entries()) {
      await addPoint(auditId, places[index] ?? WHOLE_AUDIT, { description, owner, dueDate, status });
    }
  });
  const page = await openApp({ data });
  await page.clock.setFixedTime('2027-01-06T10:00:00');
  await page.goto(`/open-points?auditId=${auditId}`);
  await button(page, 'Edit open point 3').waitFor();
  await shoot(page, 'open-points');

  await page.goto(`/question?auditId=${auditId}`);
  await button(page, 'Write by hand').click();
  await drawStrokes(page, handwritten('Burr on shell', { slant: 0.1, unsteady: 0.04 }));
  await shoot(page, 'handwriting');
}
