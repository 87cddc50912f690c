import { addLabel, drag, pick, placeOf } from '@/tests/e2e/support/editor';
import { addAudit } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { openApp, storeData } from '../bench/harness';
import { examplePart, PART_SIZE } from './support/examplePart';
import { shoot } from './support/shoot';

export default async function editor() {
  let address = '';
  const data = await storeData(async () => {
    const { id, auditId } = await addTestPhoto(await addAudit(), undefined, await examplePart());
    address = `/photo-editor?auditId=${auditId}&photoId=${id}`;
  });
  const page = await openApp({ data });
  await page.goto(address);
  const at = await placeOf(page, PART_SIZE);

  await drag(page, at(1180, 170), at(1440, 320));
  await addLabel(page, at(900, 140), 'Crack at hole 2, 12 mm long');
  await pick(page, 'Black out');
  await drag(page, at(755, 1040), at(1285, 1098));
  await pick(page, 'Ellipse');
  await pick(page, 'Yellow');
  await drag(page, at(1460, 270), at(1830, 610));
  await drag(page, at(1645, 440));
  await shoot(page, 'photo-editor');
}
