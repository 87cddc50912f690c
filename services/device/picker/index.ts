import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { copyFromProvider } from '../files/providerCopy';
import type { IncomingFile } from '../files/types';
import { fileStore, scratchFile } from '../fileStore';
import { onceClosed } from '../systemSheet';

/** Android hands over the user's own file. iOS has made a copy, in a folder that the app never clears. */
async function takeOver({ uri, name, mimeType = '' }: DocumentPickerAsset): Promise<IncomingFile> {
  const copy = scratchFile('picked');
  await (Platform.OS === 'ios' ? new File(uri).move(copy) : copyFromProvider(new File(uri), copy));
  return { uri: copy.uri, name, mime: mimeType, size: copy.size };
}

/** Empty if the user cancels. Hand each URI to `fileStore.release` when done with it. */
export async function pickFiles({ multiple = false } = {}): Promise<IncomingFile[]> {
  // Android's apps disagree on a CSV's type, so any file is offered. The library would copy on the main thread.
  const { assets } = await onceClosed(getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: false }));
  const files: IncomingFile[] = [];
  try {
    for (const asset of assets ?? []) files.push(await takeOver(asset));
  } catch (error) {
    await Promise.all(files.map(({ uri }) => fileStore.release(uri)));
    throw error;
  }
  return files;
}
