import { pixelSize, type Scene } from '@/domain/drawing/scene';
import {
  burntScene,
  flattenedScene,
  lastingEdits,
  turnedBackScene,
  underBlackouts,
  type BasePicture,
} from '@/domain/editor/flatten';
import { AppError } from '@/domain/errors';
import type { Blackout } from '@/domain/photos/blackout';
import { areValidEdits, NO_EDITS, type PhotoEdits } from '@/domain/photos/edits';
import { filesOf, type Photo } from '@/domain/photos/photo';
import type { ReportPicture } from '@/domain/report/signed/version';
import { requireEditable, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { signedPicturesOf } from '@/services/db/reportRows';
import type { Sql } from '@/services/db/sql';
import { blackouts, photos, reportPictures } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { rasteriser } from '@/services/device/rasteriser';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import {
  addReducedCopies,
  FLATTENED_QUALITY,
  keepJpeg,
  reportCopyOf,
  withPicture,
  type AddFile,
} from '@/services/photos/reducedCopies';
import { reportProblem } from '@/services/problems';
import { keepPictureInUndo } from '@/services/transfer/auditUndo';
import { keptFiles, readRestoreUndo } from '@/services/transfer/restoreUndo';
import { today } from '@/utils/dates';

/** A black-out replaces the base, which later edits start from. */
const BASE_QUALITY = 1;

export const readPhoto = (sql: Sql, photoId: string): Promise<Photo | null> => photos.find(sql, photoId);

/** Whether undoing the last restore may bring back an earlier state of the photo, which a black-out cannot prevent. */
export const isKeptForUndo = ({ takenAt }: Photo): Promise<boolean> =>
  read(async (sql) => {
    const undo = await readRestoreUndo(sql);
    // The earlier database is always among the kept files.
    return undo !== null && takenAt < undo.restoredAt && (await keptFiles(sql)).length > 1;
  });

async function addScene(scene: Scene, quality: number, add: AddFile): Promise<string> {
  const uri = await rasteriser.render(scene, { format: 'jpg', quality });
  return keepJpeg({ uri, ...pixelSize(scene), bytes: await fileStore.sizeOf(uri) }, add);
}

/** A new base with the black-outs in it; null if there are none. */
async function addBurntBase(edits: PhotoEdits, base: BasePicture, add: AddFile): Promise<string | null> {
  const burnt = burntScene(edits, base);
  if (!burnt || edits.quarterTurns === 0) return burnt && addScene(burnt, BASE_QUALITY, add);
  const turned = await rasteriser.render(burnt, { format: 'png' });
  return addScene(turnedBackScene(edits, base, turned), BASE_QUALITY, add).finally(() => fileStore.release(turned));
}

async function editablePhoto(sql: Sql, photoId: string): Promise<Photo> {
  const photo = await photos.get(sql, photoId);
  await requireEditable(sql, photo.auditId);
  return photo;
}

const baseOf = async ({ baseFile, baseWidth, baseHeight }: Photo): Promise<BasePicture> => ({
  uri: await fileStore.uri(baseFile),
  width: baseWidth,
  height: baseHeight,
});

/** Makes the photo's files for these edits, and returns what changes in its row. */
export async function develop(photo: Photo, edits: PhotoEdits, add: AddFile): Promise<Partial<Photo>> {
  const base = await baseOf(photo);
  if (!areValidEdits(edits, base)) throw new AppError('editor.errors.invalid');
  const [flattened, lasting] = [flattenedScene(edits, base), lastingEdits(edits, base)];
  const baseFile = (await addBurntBase(edits, base, add)) ?? photo.baseFile;
  const file = lasting ? await addScene(flattened, FLATTENED_QUALITY, add) : baseFile;
  const copies = await addReducedCopies(await fileStore.uri(file), add);
  return { baseFile, file, edits: lasting, ...pixelSize(flattened), ...copies };
}

export async function addSignedFiles(scene: Scene, add: AddFile): Promise<Pick<ReportPicture, 'file' | 'largeFile'>> {
  const largeFile = await addScene(scene, FLATTENED_QUALITY, add);
  return { largeFile, file: await keepJpeg(await withPicture(await fileStore.uri(largeFile), reportCopyOf), add) };
}

function blackoutOf(
  { id: photoId, auditId, baseWidth: width, baseHeight: height }: Photo,
  edits: PhotoEdits,
): Blackout {
  const { marks } = underBlackouts(NO_EDITS, edits, { width, height });
  return { id: newId(), auditId, photoId, marks, width, height, madeOn: today() };
}

/** The photo as each signed version shows it, drawn again from the base that has the black-outs. */
async function redrawSigned(photo: Photo, edits: PhotoEdits, add: AddFile): Promise<ReportPicture[]> {
  const base = await baseOf(photo);
  const redrawn: ReportPicture[] = [];
  for (const picture of await read((sql) => signedPicturesOf(sql, photo.auditId, [photo.id]))) {
    const covered = underBlackouts(picture.edits ?? NO_EDITS, edits, base);
    const files = await addSignedFiles(flattenedScene(covered, base), add);
    redrawn.push({ ...picture, ...files, edits: lastingEdits(covered, base), blackedOutOn: today() });
  }
  return redrawn;
}

/** Stores the edits, with black-outs burnt into the base, and removes every earlier file of the photo. */
export async function saveEdits(photoId: string, edits: PhotoEdits): Promise<void> {
  const photo = await read((sql) => editablePhoto(sql, photoId));
  const replaced = await withNewFiles(async (add) => {
    const change = await develop(photo, edits, add);
    const hasBlackout = change.baseFile !== photo.baseFile;
    const redrawn = hasBlackout ? await redrawSigned({ ...photo, ...change }, edits, add) : [];
    return write(async (sql) => {
      const current = await editablePhoto(sql, photoId);
      // Files made from an older base would bring back what was blacked out since.
      if (current.baseFile !== photo.baseFile) throw new AppError('editor.errors.changedMeanwhile');
      await photos.update(sql, photoId, change);
      await touchAudit(sql, photo.auditId);
      if (!hasBlackout) return filesOf(current);
      const signed = await signedPicturesOf(sql, photo.auditId, [photoId]);
      await reportPictures.upsert(sql, redrawn);
      await blackouts.insert(sql, blackoutOf(photo, edits));
      const keptForUndo = await keepPictureInUndo(sql, photo.auditId, photoId);
      return [
        ...filesOf(current),
        ...signed.flatMap(({ file, largeFile }) => [file, largeFile ?? file]),
        ...keptForUndo,
      ];
    });
  });
  // The edits are saved by now. What cannot be removed is reported, and goes with the next sweep.
  await discardFiles(replaced).catch(reportProblem);
}
