import { limits } from '@/config/limits';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { placementOf } from '@/domain/photos/album';
import type { Shot } from '@/domain/photos/photo';
import { hasPlace, touchAudit } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { photos, shots } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { withNewFiles } from '@/services/media/mediaFiles';
import { linkPhotos } from '@/services/points/pointPhotos';
import { bothFinished } from '@/utils/promises';

import { nextPosition } from './arrange';
import { addCopiesOf, keepJpeg, PHOTO_QUALITY, withPicture } from './reducedCopies';

/** Turns a raw shot into a photo. One transaction swaps their rows, so a kill leaves exactly one of the two. */
export async function developShot({ id, file: shotFile, takenAt, openSlot }: Shot): Promise<void> {
  const uri = await fileStore.uri(shotFile);
  await withNewFiles(async (add) => {
    const [{ file, width, height }, copies] = await withPicture(uri, (picture) =>
      bothFinished(
        picture
          .jpeg(limits.photoLongSide, PHOTO_QUALITY)
          .then(async (jpeg) => ({ ...jpeg, file: await keepJpeg(jpeg, add) })),
        addCopiesOf(picture, add),
      ),
    );
    await write(async (sql) => {
      // The audit may have been completed since: the photo was taken before that, and still belongs to it.
      const { auditId, ...shot } = await shots.get(sql, id);
      const destination = { auditId, ...((await hasPlace(sql, auditId, shot)) ? placementOf(shot) : WHOLE_AUDIT) };
      await photos.insert(sql, {
        id,
        ...destination,
        baseFile: file,
        baseWidth: width,
        baseHeight: height,
        edits: null,
        file,
        width,
        height,
        ...copies,
        caption: '',
        position: await nextPosition(sql, destination),
        inReport: false,
        takenAt,
        openSlot,
      });
      if (shot.pointId) await linkPhotos(sql, [{ photoId: id, auditId, pointId: shot.pointId }]);
      await shots.remove(sql, id);
      await touchAudit(sql, auditId);
    });
  });
}
