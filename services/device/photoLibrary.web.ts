import { getDocumentAsync } from 'expo-document-picker';

import type { PhotoLibrary } from './photoLibrary.types';

// expo-image-picker's browser version fails the whole choice over one file that is no picture.
export const photoLibrary: PhotoLibrary = {
  pick: async () => (await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })).assets ?? [],
};
