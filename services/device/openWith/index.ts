import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Linking } from 'react-native';

import { storedEnding } from '@/domain/documents/fileTypes';
import { AppError } from '@/domain/errors';
import { today } from '@/utils/dates';
import { safeFileName, splitEnding } from '@/utils/fileNames';

import type { IncomingFile } from '../files/types';
import { newId } from '../ids';

/** Asking for a file's name loads it whole. */
const MOST_BYTES_TO_ASK_NAME = 25 * 2 ** 20;

/** Apart from the other temporary files, since the file that caused a start could pass for a leftover. */
const arrivals = (): Directory => new Directory(Paths.cache, 'arrivals');

const isFile = (url: string | null): url is string => /^(content|file):/.test(url ?? '');
const isInInbox = (url: string): boolean =>
  /^file:.*\/Documents\/Inbox\/[^/]+$/.test(url) && !/\/(\.|%2e){2}\//i.test(url);

let startedWith: Promise<string | null> | undefined;

/** Only React Native's blobs tell what an Android app calls its file without also using that name as a path. */
function nameGivenTo(url: string): Promise<string | undefined> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onloadend = () => {
      const blob = request.response as { data: { name?: string }; close(): void } | null;
      resolve(blob?.data.name);
      blob?.close();
    };
    request.send();
  });
}

/** Many apps' addresses end in the file's name, and others in a number. */
function nameInAddress(url: string, mime: string): string {
  const tail = new File(url).name.split(/[/:]/).at(-1) ?? '';
  return splitEnding(tail)[1] ? tail : `${today()}.${storedEnding(mime)}`;
}

export async function copyFromProvider(source: File, copy: File): Promise<void> {
  await source.copy(copy);
  // A mail app may send through a pipe, which has no size and of which `copy` takes nothing.
  if (copy.size === 0) await copyAsync({ from: source.uri, to: copy.uri });
}

async function takeOver(url: string): Promise<IncomingFile> {
  // iOS hands over its own copy in the inbox. A path to anything else would lead into this app's data.
  if (url.startsWith('file:') && !isInInbox(url)) throw new AppError('documents.errors.notHandedOver');
  const source = new File(url);
  const mime = source.type ?? '';
  arrivals().create({ idempotent: true });
  const copy = new File(arrivals(), newId());
  let name: string | undefined;
  if (isInInbox(url)) {
    name = source.name;
    await source.move(copy);
  } else {
    await copyFromProvider(source, copy);
    if (copy.size <= MOST_BYTES_TO_ASK_NAME) name = await nameGivenTo(url);
  }
  return { uri: copy.uri, name: safeFileName(name || nameInAddress(url, mime)), mime, size: copy.size };
}

/** Files that another app opens with this one, the one that started it included. */
export function listenForOpenedFiles(onFile: (file: Promise<IncomingFile>) => void): () => void {
  const take = (url: string | null): void => {
    if (isFile(url)) onFile(takeOver(url));
  };
  if (!startedWith) {
    if (arrivals().exists) arrivals().delete();
    startedWith = Linking.getInitialURL();
    startedWith.then(take, (error: unknown) => onFile(Promise.reject(error)));
  }
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}
