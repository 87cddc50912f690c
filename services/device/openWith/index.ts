import { Directory, File, Paths } from 'expo-file-system';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Linking, Platform, RootTagContext, type RootTag } from 'react-native';

import { storedEnding } from '@/domain/documents/fileTypes';
import { AppError } from '@/domain/errors';
import { today } from '@/utils/dates';
import { safeFileName, splitEnding } from '@/utils/fileNames';

import { copyFromProvider } from '../files/providerCopy';
import type { IncomingFile } from '../files/types';
import { newId } from '../ids';

type OnFile = (file: Promise<IncomingFile>) => void;

/** Asking for a file's name loads it whole. */
const MOST_BYTES_TO_ASK_NAME = 25 * 2 ** 20;

/** Apart from the other temporary files, since the file that caused a start could pass for a leftover. */
const arrivals = (): Directory => new Directory(Paths.cache, 'arrivals');

const isFile = (url: string | null): url is string => /^(content|file):/.test(url ?? '');
const isInInbox = (url: string): boolean =>
  /^file:.*\/Documents\/Inbox\/[^/]+$/.test(url) && !/\/(\.|%2e){2}\//i.test(url);

/** The root view whose waiting files were taken. A new Android activity or iOS scene gets a new one, in the same runtime. */
let servedRoot: RootTag | undefined;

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
    // At once, so that a second report of the same file finds it gone.
    source.moveSync(copy);
  } else {
    await copyFromProvider(source, copy);
    if (copy.size <= MOST_BYTES_TO_ASK_NAME) name = await nameGivenTo(url);
  }
  return { uri: copy.uri, name: safeFileName(name || nameInAddress(url, mime)), mime, size: copy.size };
}

/** What was handed over before anything listened. On iOS the initial URL is that of the first scene, for good. */
async function waitingFiles(): Promise<(string | null)[]> {
  if (Platform.OS === 'android') return [await Linking.getInitialURL()];
  const inbox = new Directory(Paths.document, 'Inbox');
  return inbox.exists ? inbox.list().map(({ uri }) => uri) : [];
}

function listen(root: RootTag, onFile: OnFile): () => void {
  const announced = new Set<string | null>();
  function take(url: string | null): void {
    if (!isFile(url) || (isInInbox(url) && !new File(url).exists)) return;
    onFile(takeOver(url));
  }
  const subscription = Linking.addEventListener('url', ({ url }) => {
    announced.add(url);
    take(url);
  });
  if (servedRoot === undefined && arrivals().exists) arrivals().delete();
  if (servedRoot !== root) {
    servedRoot = root;
    waitingFiles().then(
      (urls) => urls.filter((url) => !announced.has(url)).forEach(take),
      (error: unknown) => onFile(Promise.reject(error)),
    );
  }
  return () => subscription.remove();
}

/** Hands on each file that another app opens with this one, once, the one that started it included. */
export function useOpenedFiles(onFile: OnFile): void {
  const root = useContext(RootTagContext);
  const onArrival = useEffectEvent(onFile);
  useEffect(() => listen(root, (file) => onArrival(file)), [root]);
}
