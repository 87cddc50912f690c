import type { Destination } from '@/domain/photos/photo';
import { flushDrafts } from '@/services/autosave';
import { read, write } from '@/services/db/database';
import { photoLibrary } from '@/services/device/photoLibrary';
import type { PickedPicture } from '@/services/device/photoLibrary/types';
import { reportProblem } from '@/services/problems';
import { settingRows } from '@/services/settings';

import { takeIn } from './shots';

const LAST_PICK = 'lastPickDestination';

let watchingReturns = false;

/** Android can destroy the activity behind the picker and keep the process, and then the app's start-up does not run again. */
function watchReturns(): void {
  if (watchingReturns) return;
  watchingReturns = true;
  photoLibrary.interrupted?.onReturn(() => void recoverPick().catch(reportProblem));
}

/** Adds what was picked while the app had been ended, to the slot for which the picker was opened. */
export async function recoverPick(): Promise<void> {
  watchReturns();
  const pictures = (await photoLibrary.interrupted?.take()) ?? [];
  if (pictures.length === 0) return;
  const { value } = await read((sql) => settingRows.get(sql, LAST_PICK));
  await takeIn(value as Destination, pictures);
}

/** Opens the device's picker. Hand the result to `takeIn`, with the same destination. */
export async function pickPictures(destination: Destination): Promise<PickedPicture[]> {
  if (photoLibrary.interrupted) {
    watchReturns();
    await flushDrafts();
    await write((sql) => settingRows.upsert(sql, { id: LAST_PICK, value: destination }));
  }
  return photoLibrary.pick();
}
