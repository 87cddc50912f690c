import { AppError } from '@/domain/errors';
import { isBlackout, type PhotoEdits } from '@/domain/photos/edits';
import { read } from '@/services/db/database';
import { photos } from '@/services/db/tables';

import { readUnsavedWork, type UnsavedWork, type Work } from './unsavedWork';

const EDITS = 'photoEdits:';

/** Its value holds `edits`. */
export const photoEditsWork = (photoId: string): Work => ({
  id: EDITS + photoId,
  label: 'editor.title',
  row: { table: photos.name, id: photoId },
});

export const holdsBlackout = ({ id, row, value }: UnsavedWork): boolean =>
  id === `${EDITS}${row?.id}` && (value as { edits: PhotoEdits }).edits.marks.some(isBlackout);

/** The user has seen the area covered and may think it gone, though only saving takes it out of the photo. */
export async function refuseUnsavedBlackout(auditId: string): Promise<void> {
  const all = [...(await read(readUnsavedWork)).values()];
  if (all.some((work) => work.route.params?.auditId === auditId && holdsBlackout(work))) {
    throw new AppError('unsaved.errors.blackout');
  }
}
