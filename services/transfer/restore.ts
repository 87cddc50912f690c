import { AppError } from '@/domain/errors';
import { flushDrafts } from '@/services/autosave';
import { seedCatalogues } from '@/services/catalogues/builtIn';
import { becomeNewDevice, stopRecording } from '@/services/db/changes/device';
import { copyOver, imageOf, withImage } from '@/services/db/copies';
import { withConnection } from '@/services/db/database';
import { migrate } from '@/services/db/migrations';
import type { Connection } from '@/services/db/sql';
import { fileStore } from '@/services/device/fileStore';
import { discardFiles, withNewFiles, type NewFile } from '@/services/media/mediaFiles';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { settingRows } from '@/services/settings';
import { now } from '@/utils/dates';

import { adoptDeviceState } from './backup';
import { withArchiveFiles, type IncomingArchive } from './incoming';
import { dropUnconfirmedBackup } from './lastBackup';
import { namedFiles, orAllFiles, renameFiles } from './namedFiles';
import { keptFiles, readRestoreUndo, undoEnds, writeRestoreUndo } from './restoreUndo';

/** No other write can fall between what `replace` reads and its switch. The rest is repeated at every start. */
async function switchData(
  replace: (live: Connection, liveFiles: string[]) => Promise<void>,
  onSwitched?: () => void,
): Promise<void> {
  await flushDrafts();
  const earlierFiles = await withConnection(
    async (live) => {
      const liveFiles = await orAllFiles(namedFiles(live));
      const files = [...liveFiles, ...(await orAllFiles(keptFiles(live)))];
      await replace(live, liveFiles);
      return files;
    },
    { replacesData: true },
  );
  onSwitched?.();
  await Promise.all([seedCatalogues(), discardFiles(earlierFiles), dropUnconfirmedBackup()]).catch(reportProblem);
  resumeShots().catch(reportProblem);
}

async function keepImage(live: Connection, add: (uri: string, extension: string) => Promise<NewFile>): Promise<string> {
  const uri = await fileStore.scratch('earlier.db', await imageOf(live), 'application/octet-stream');
  try {
    return (await add(uri, 'db')).file;
  } finally {
    await fileStore.release(uri);
  }
}

/** Replaces all data in one step, and keeps the earlier data for `undoRestore`. */
export function restoreBackup(backup: IncomingArchive): Promise<void> {
  const { copy, manifest } = backup;
  return withArchiveFiles(backup, 'compare', (renamed) =>
    withNewFiles((add) =>
      switchData(async (live, earlierFiles) => {
        await adoptDeviceState(copy, live);
        await stopRecording(copy);
        await renameFiles(copy, renamed);
        await becomeNewDevice(copy);
        await settingRows.upsert(copy, { id: 'lastBackupAt', value: manifest.createdAt });
        await writeRestoreUndo(copy, { file: await keepImage(live, add), restoredAt: now() }, earlierFiles);
        await copyOver(copy, live);
      }),
    ),
  );
}

/** Brings back the data from before the last restore. What was done since is lost; its files go after `onSwitched`. */
export function undoRestore(onSwitched?: () => void): Promise<void> {
  return switchData(async (live) => {
    const undo = await readRestoreUndo(live);
    if (!undo || undoEnds(undo) <= now()) throw new AppError('transfer.errors.undoGone');
    await withImage(await fileStore.readBytes(await fileStore.uri(undo.file)), async (earlier) => {
      // The app may have been updated since. An emptied file must not pass for a new database.
      if ((await migrate(earlier)) === 0) throw new AppError('transfer.errors.undoGone');
      await adoptDeviceState(earlier, live);
      await copyOver(earlier, live);
    });
  }, onSwitched);
}
