import type { Translate } from '@/config/texts';
import { scopeLabel } from '@/domain/audits/labels';
import { slotKey } from '@/domain/audits/slots';
import { requireWorkbook } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { zipFiles } from '@/services/transfer/zipFiles';
import { refuseUnsavedBlackout } from '@/services/unsaved/blackouts';
import { safeFileName, uniqueNamer } from '@/utils/fileNames';
import { joinFilled } from '@/utils/text';

import { readPhotos } from './album';

/** A share sheet takes one file at a time, so more than this leave as one zip. */
const MOST_LOOSE_FILES = 4;

/** The flattened copies, never the pictures under the marks, named after audit, question and caption. */
export async function photoFiles(auditId: string, ids: string[], t: Translate): Promise<LabelledFile[]> {
  await refuseUnsavedBlackout(auditId);
  const [{ audit, slotByKey }, photos] = await read(
    async (sql) => [await requireWorkbook(sql, auditId), await readPhotos(sql, auditId, ids)] as const,
  );
  const title = audit.title.slice(0, 60);
  const unique = uniqueNamer();
  const entries = photos.map((photo) => {
    const number = slotByKey.get(slotKey(photo))?.number;
    const stem = joinFilled([title, number, scopeLabel(audit, photo.scope, t), photo.caption.slice(0, 60)], ' - ');
    return { path: unique(safeFileName(`${stem}.jpg`)), mediaFile: photo.file };
  });
  if (entries.length > MOST_LOOSE_FILES) {
    return [await zipFiles(safeFileName(`${title} - ${t('common.places.photos')}.zip`), entries)];
  }
  return Promise.all(
    entries.map(async ({ path, mediaFile }) => ({
      name: path,
      mime: 'image/jpeg',
      uri: await fileStore.uri(mediaFile),
    })),
  );
}
