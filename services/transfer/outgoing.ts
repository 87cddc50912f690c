import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { DATABASE_PATH, MEDIA_PATH } from '@/domain/transfer/layout';
import { APP_MARK, ARCHIVE_FORMAT, type ArchiveKind, type Manifest } from '@/domain/transfer/manifest';
import { flushDrafts } from '@/services/autosave';
import { imageOf, withImage } from '@/services/db/copies';
import { unlessDamaged } from '@/services/db/damage';
import { withConnection } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { appVersion } from '@/services/device/appInfo';
import { archive } from '@/services/device/archive';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { withRoomOfExportCopies } from '@/services/media/exportCopies';
import { holdFiles } from '@/services/media/mediaFiles';
import { dropRawShots } from '@/services/photos/archivedShots';
import { reportProblem } from '@/services/problems';
import { removeUnsavedWork } from '@/services/unsaved/unsavedWork';
import { now } from '@/utils/dates';

import { namedFiles, orAllFiles } from './namedFiles';
import { soundImage } from './soundImage';

export interface MadeArchive {
  file: LabelledFile;
  manifest: Manifest;
}

interface Order extends Pick<Manifest, 'withoutNotes'> {
  kind: ArchiveKind;
  name: string;
  /** Removes from a copy of the database what the archive must not hold. */
  narrow: (copy: Sql) => Promise<void>;
}

/** The database at one moment. Its files stay until `release`, whatever the user deletes meanwhile. */
const takeSnapshot = (): Promise<{ image: Uint8Array; createdAt: string; release: () => Promise<void> }> =>
  withConnection(async (live) => ({
    image: await imageOf(live),
    createdAt: now(),
    release: holdFiles(await orAllFiles(namedFiles(live))),
  }));

const narrowed = (image: Uint8Array, narrow: Order['narrow']): Promise<{ image: Uint8Array; files: string[] }> =>
  withImage(image, async (copy) => {
    await copy.script('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;');
    await removeUnsavedWork(copy);
    await narrow(copy);
    await dropRawShots(copy);
    // Rebuilds the file, so that no free page holds a removed row.
    await copy.script('VACUUM');
    return { image: await imageOf(copy), files: await namedFiles(copy) };
  });

/** Zips a manifest, the database and the files that it names. */
export async function packArchive({ kind, name, narrow, withoutNotes }: Order, job?: Job): Promise<MadeArchive> {
  await unlessDamaged(flushDrafts());
  const snapshot = await takeSnapshot();
  let database: string | undefined;
  try {
    const sound = await soundImage(snapshot.image);
    const { image, files } = await narrowed(sound.image, narrow);
    // An archive that no restore takes must not pass for a second copy.
    if (files.length + 2 > limits.archiveEntries || image.length > limits.archiveDatabaseBytes) {
      throw new AppError('transfer.errors.tooMuchToPack');
    }
    const present = new Set(await fileStore.list());
    const manifest: Manifest = {
      app: APP_MARK,
      kind,
      format: ARCHIVE_FORMAT,
      appVersion: appVersion(),
      createdAt: snapshot.createdAt,
      // One lost file must not stand between the user and a copy of all the others.
      missingFiles: files.filter((file) => !present.has(file)),
      salvaged: sound.salvaged,
      withoutNotes,
    };
    database = await fileStore.scratch(DATABASE_PATH, image, 'application/octet-stream');
    const sources = [
      { path: DATABASE_PATH, uri: database },
      ...files.filter((file) => present.has(file)).map((file) => ({ path: MEDIA_PATH + file, mediaFile: file })),
    ];
    const packed = await withRoomOfExportCopies(() => archive.packWithManifest(name, sources, manifest, job));
    return { manifest: packed.manifest, file: { name, mime: 'application/zip', uri: packed.uri } };
  } finally {
    await Promise.all([snapshot.release(), database && fileStore.release(database)]).catch(reportProblem);
  }
}
