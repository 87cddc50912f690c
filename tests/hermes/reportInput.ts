import { read } from '@/services/db/database';
import { inlinePictures } from '@/services/device/printer/inlinePictures';
import { readAttachments } from '@/services/report/attachments';

import { workbookOf } from '../support/device';

/** What `reportJob` needs of a stored audit. It holds nothing that scoring works out. */
export async function reportInput(auditId, language) {
  const { result: _result, slots: _slots, slotByKey: _slotByKey, ...stored } = await workbookOf(auditId);
  const attachments = await read((sql) => readAttachments(sql, auditId));
  const dataUris = await inlinePictures(attachments.photos.map(({ reportFile }) => reportFile));
  return { stored, attachments, language, dataUris };
}
