import { ignoreFailure } from '@/utils/promises';

import { blobOf, releaseUrl, urlFor } from '../files/web/blobUrls';
import type { FileStore } from './types';

type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterableIterator<string> };

const mediaUrls = new Map<string, Promise<string>>();
const openedUrls = new Set<string>();
const workFolders = new Map<string, string>();
const folders = new Map<string, Promise<Folder>>();

/** A failure is not kept. */
function once<Value>(
  known: Map<string, Promise<Value>>,
  name: string,
  open: (name: string) => Promise<Value>,
): Promise<Value> {
  const value = known.get(name) ?? open(name);
  known.set(name, value);
  value.catch(() => known.delete(name));
  return value;
}

/** Finding a folder takes two trips to another process, as many as reading a file in it. */
export function opfsFolder(name: 'media' | 'scratch'): Promise<Folder> {
  return once(folders, name, async () => {
    const root = await navigator.storage.getDirectory();
    return (await root.getDirectoryHandle(name, { create: true })) as Folder;
  });
}

async function removeIfPresent(folder: FileSystemDirectoryHandle, name: string): Promise<void> {
  try {
    await folder.removeEntry(name, { recursive: true });
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') throw error;
  }
}

/** Removes a folder of the scratch folder. What cannot be removed now is dropped after the next start. */
export const removeWorkFolder = (name: string): Promise<void> =>
  ignoreFailure(opfsFolder('scratch').then((folder) => removeIfPresent(folder, name)));

/** For a file in such a folder. Releasing the URL removes the folder. */
export function temporaryUrl(file: File, workFolder: string): string {
  const url = urlFor(file);
  workFolders.set(url, workFolder);
  return url;
}

/** For a file that a download has taken over. One that lies in the storage is still being read from there. */
export function releaseFromMemory(uri: string): void {
  if (!openedUrls.has(uri) && !workFolders.has(uri)) releaseUrl(uri);
}

async function openUrl(name: string): Promise<string> {
  const url = urlFor(await (await (await opfsFolder('media')).getFileHandle(name)).getFile());
  openedUrls.add(url);
  return url;
}

export const fileStore: FileStore = {
  async put(name, sourceUri) {
    const blob = blobOf(sourceUri);
    const folder = await opfsFolder('media');
    // A writable stream fills a swap file, which takes the file's place on closing.
    const writable = await (await folder.getFileHandle(name, { create: true })).createWritable();
    try {
      await writable.write(blob);
      await writable.close();
    } catch (error) {
      await ignoreFailure(writable.abort());
      // The file may stay locked a moment after the abort, which must not hide why writing failed. The sweep takes it.
      await ignoreFailure(removeIfPresent(folder, name));
      throw error;
    }
    return blob.size;
  },
  uri: (name) => once(mediaUrls, name, openUrl),
  async list() {
    const names: string[] = [];
    for await (const name of (await opfsFolder('media')).keys()) names.push(name);
    return names;
  },
  async remove(name) {
    void ignoreFailure(mediaUrls.get(name)?.then(releaseUrl));
    mediaUrls.delete(name);
    await removeIfPresent(await opfsFolder('media'), name);
  },
  sizeOf: async (uri) => blobOf(uri).size,
  readBytes: async (uri, length, start = 0) =>
    new Uint8Array(await blobOf(uri).slice(start).slice(0, length).arrayBuffer()),
  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(blobOf(uri));
    await new Promise((resolve, reject) => {
      reader.onload = resolve;
      reader.onerror = () => reject(reader.error);
    });
    const dataUri = reader.result as string;
    return dataUri.slice(dataUri.lastIndexOf(',') + 1);
  },
  scratch: async (_name, content, mime) => urlFor(new Blob([content as BlobPart], { type: mime })),
  async release(uri) {
    if (!openedUrls.has(uri)) releaseUrl(uri);
    const folder = workFolders.get(uri);
    workFolders.delete(uri);
    if (folder) await removeWorkFolder(folder);
  },
  async findLeftovers() {
    const folder = await opfsFolder('scratch');
    const found: string[] = [];
    for await (const name of folder.keys()) found.push(name);
    return async () => void (await Promise.all(found.map((name) => removeIfPresent(folder, name))));
  },
  async space() {
    const { usage = 0, quota = 0 } = await navigator.storage.estimate();
    return { used: usage, free: quota - usage };
  },
};
