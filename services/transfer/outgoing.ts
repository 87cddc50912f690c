import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { DATABASE_PATH, MANIFEST_PATH, MEDIA_PATH } from '@/domain/transfer/layout';
import { APP_MARK, ARCHIVE_FORMAT, type ArchiveKind, type Manifest } from '@/domain/transfer/manifest';
import { flushDrafts } from '@/services/autosave';
import { imageOf, withImage } from '@/services/db/copies';
import { withConnection } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { appVersion } from '@/services/device/appInfo';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { holdFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import { removeUnsavedWork } from '@/services/unsaved/unsavedWork';
import { now } from '@/utils/dates';

import { namedFiles } from './namedFiles';
import { zipFiles } from './zipFiles';

export interface MadeArchive {
  file: LabelledFile;
  manifest: Manifest;
}

interface Order {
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
    release: holdFiles(await namedFiles(live)),
  }));

const narrowed = (image: Uint8Array, narrow: Order['narrow']): Promise<{ image: Uint8Array; files: string[] }> =>
  withImage(image, async (copy) => {
    await copy.script('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;');
    await removeUnsavedWork(copy);
    await narrow(copy);
    // Rebuilds the file, so that no free page holds a removed row.
    await copy.script('VACUUM');
    return { image: await imageOf(copy), files: await namedFiles(copy) };
  });

/** Zips a manifest, the database and the files that it names. */
export async function packArchive({ kind, name, narrow }: Order, job?: Job): Promise<MadeArchive> {
  await flushDrafts();
  const snapshot = await takeSnapshot();
  const temporary: { path: string; uri: string }[] = [];
  async function addTemporary(path: string, content: Uint8Array | string): Promise<void> {
    temporary.push({ path, uri: await fileStore.scratch(path, content, 'application/octet-stream') });
  }
  try {
    const { image, files } = await narrowed(snapshot.image, narrow);
    const present = new Set(await fileStore.list());
    const manifest: Manifest = {
      app: APP_MARK,
      kind,
      format: ARCHIVE_FORMAT,
      appVersion: appVersion(),
      createdAt: snapshot.createdAt,
      // One lost file must not stand between the user and a copy of all the others.
      missingFiles: files.filter((file) => !present.has(file)),
    };
    await addTemporary(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    await addTemporary(DATABASE_PATH, image);
    const media = files
      .filter((file) => present.has(file))
      .map((file) => ({ path: MEDIA_PATH + file, mediaFile: file }));
    // An archive that no restore takes must not pass for a second copy.
    if (temporary.length + media.length > limits.archiveEntries || image.length > limits.archiveDatabaseBytes) {
      throw new AppError('transfer.errors.tooMuchToPack');
    }
    return { manifest, file: await zipFiles(name, [...temporary, ...media], job) };
  } finally {
    await Promise.all([snapshot.release(), ...temporary.map(({ uri }) => fileStore.release(uri))]).catch(reportProblem);
  }
}
