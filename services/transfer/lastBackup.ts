import { noteBackedUp } from '@/services/db/changes/device';
import { write } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { setPreference } from '@/services/settings';
import { observable } from '@/utils/observable';

import type { MadeBackup } from './backup';

/** A backup that has gone to a share sheet, a mail or a download, none of which tells what became of it. */
export const unconfirmedBackup = observable<MadeBackup | null>(null);

/** Removes the app's own copy of it. It does not count as a backup. */
export async function dropUnconfirmedBackup(): Promise<void> {
  const made = unconfirmedBackup.get();
  unconfirmedBackup.set(null);
  if (made) await fileStore.release(made.file.uri);
}

/** For a backup that the system or the user has confirmed as stored. Nothing else counts as one. */
export async function confirmBackup({ file, manifest, mark }: MadeBackup): Promise<void> {
  // First, since the copy may have taken the room that the write needs.
  await fileStore.release(file.uri);
  await setPreference('lastBackupAt', manifest.createdAt);
  if (mark) await write((sql) => noteBackedUp(sql, mark, manifest.createdAt));
  unconfirmedBackup.set(null);
}
