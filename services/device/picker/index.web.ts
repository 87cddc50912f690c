import { getDocumentAsync } from 'expo-document-picker';

import { asIncoming } from '../files/web/blobUrls';
import type { IncomingFile } from '../files/types';

export async function pickFiles({ multiple = false, type = '*/*' } = {}): Promise<IncomingFile[]> {
  // `base64` would load each file.
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return asIncoming(file as File);
  });
}
