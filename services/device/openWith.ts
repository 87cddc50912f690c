import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { AppError } from '@/domain/errors';

import type { IncomingFile } from './files.types';
import { newId } from './ids';

/** Apart from the other temporary files, which are cleared just after the start that a file may have caused. */
const arrivals = (): Directory => new Directory(Paths.cache, 'arrivals');

const isFile = (url: string | null): url is string => /^(content|file):/.test(url ?? '');
const isInInbox = (url: string): boolean =>
  /^file:.*\/Documents\/Inbox\/[^/]+$/.test(url) && !/\/(\.|%2e){2}\//i.test(url);

let startedWith: Promise<string | null> | undefined;

async function takeOver(url: string): Promise<IncomingFile> {
  // iOS hands over its own copy in the inbox. A path to anything else would lead into this app's data.
  if (url.startsWith('file:') && !isInInbox(url)) throw new AppError('documents.errors.notHandedOver');
  const source = new File(url);
  const mime = source.type ?? '';
  const folder = new Directory(arrivals(), newId());
  folder.create({ intermediates: true });
  // Only by copying into a folder does Android reveal the file's name.
  await (isInInbox(url) ? source.move(folder) : source.copy(folder));
  const [copy] = folder.list();
  if (!(copy instanceof File)) throw new AppError('documents.errors.notHandedOver');
  return { uri: copy.uri, name: copy.name, mime, size: copy.size };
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
