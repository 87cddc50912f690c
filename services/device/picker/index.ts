import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '../files/types';
import { fileStore } from '../fileStore';
import { onceClosed } from '../systemSheet';

/** Empty if the user cancels. Hand each URI to `fileStore.release` when done with it. */
export async function pickFiles({ multiple = false } = {}): Promise<IncomingFile[]> {
  // Android's apps disagree on a CSV's type, so any file is offered.
  const { assets } = await onceClosed(getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true }));
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, mimeType = '' }) => ({
      uri,
      name,
      mime: mimeType,
      size: await fileStore.sizeOf(uri),
    })),
  );
}
