import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { setCaption, setInReport } from '@/services/photos/arrange';
import { addAudit, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { shopFloorPicture } from './shopFloor';

const CAPTIONS = ['Lot label without a date', 'Blocked parts beside the line', '', 'Calibration overdue', ''];

/** An audit with two photos of its own and five at one question. */
export async function addPhotoAudit() {
  const auditId = await addAudit({ title: 'Housing series audit', organisation: 'Example Plastics' });
  const slot = (await workbookOf(auditId)).slots.find(({ question }) => question.number === '6.4.4')!;
  const general = await addTestPhoto(auditId, WHOLE_AUDIT, await shopFloorPicture(7));
  await setInReport(auditId, general.id, true);
  await addTestPhoto(auditId, WHOLE_AUDIT, await shopFloorPicture(9));
  for (const [index, caption] of CAPTIONS.entries()) {
    const { id } = await addTestPhoto(auditId, slot, await shopFloorPicture(index));
    await setCaption(auditId, id, caption);
  }
  return auditId;
}
