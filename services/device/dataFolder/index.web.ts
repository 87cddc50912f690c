import { deleteDatabaseAsync } from 'expo-sqlite';

import { AppError, toAppError } from '@/domain/errors';
import { ignoreFailure } from '@/utils/promises';

import { urlFor } from '../files/web/blobUrls';

// A reloading page may still hold the lock for a moment.
const LOCK_WAIT_MS = 2000;

/** expo-sqlite keeps a database in one of a pool of files, after a header that starts with its path. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

let claimed = false;

/** Whether the lock was granted. It is then held for as long as the page lives. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('vehicle-audit-checklist', options, (lock) => (lock ? new Promise(() => resolve(true)) : resolve(false)))
      .catch(() => resolve(false));
  });
}

async function waitForLock(): Promise<void> {
  if (await takeLock({ signal: AbortSignal.timeout(LOCK_WAIT_MS) })) return;
  // A busy machine lets the time run out too, with nobody holding the lock.
  if (!(await takeLock({ ifAvailable: true }))) throw new AppError('common.errors.otherTab');
}

/** Takes the browser's storage for this tab, since a second one cannot open the database. */
export async function claimDataFolder(): Promise<string | undefined> {
  if (claimed) return undefined;
  if (!navigator.locks || !navigator.storage?.getDirectory) throw new AppError('common.errors.browserUnsupported');
  // A private window, or a setting that blocks the data of sites, has these functions and refuses them.
  await navigator.storage.getDirectory().catch((cause: unknown) => {
    const error = toAppError(cause);
    throw error.code === 'common.errors.storageFull'
      ? error
      : new AppError('common.errors.browserUnsupported', {}, cause);
  });
  await waitForLock();
  claimed = true;
  // Not awaited, since Firefox asks the user.
  void ignoreFailure(navigator.storage.persist());
  return undefined;
}

async function storedDatabase(root: FileSystemDirectoryHandle, name: string): Promise<Blob> {
  const pool = await root.getDirectoryHandle(POOL.folder);
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    if ((await file.slice(0, POOL.headerBytes).text()).startsWith(`/${name}\0`)) return file.slice(POOL.headerBytes);
  }
  throw new Error(`${name} is not in the pool`);
}

/** Makes a closed database a file beside the media folder. The pool cannot rename, so it is deleted once copied whole. */
export async function moveDatabase(name: string, newName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const database = await storedDatabase(root, name);
  const copy = await root.getFileHandle(newName, { create: true });
  await database.stream().pipeTo(await copy.createWritable());
  await deleteDatabaseAsync(name);
}

export async function reserveSpace(name: string, bytes: number): Promise<void> {
  const file = await (await navigator.storage.getDirectory()).getFileHandle(name, { create: true });
  if ((await file.getFile()).size !== bytes)
    await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
}

export async function listDataFolder(): Promise<string[]> {
  const names: string[] = [];
  for await (const { name } of (await navigator.storage.getDirectory()).values()) names.push(name);
  return names;
}

export const dataFileUri = async (name: string): Promise<string> =>
  urlFor(await (await (await navigator.storage.getDirectory()).getFileHandle(name)).getFile());

export const deleteDataFile = async (name: string): Promise<void> =>
  (await navigator.storage.getDirectory()).removeEntry(name);

export const mayBeEvicted = async (): Promise<boolean> => !(await navigator.storage.persisted());
