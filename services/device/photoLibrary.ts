import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { AppState, Platform } from 'react-native';

import type { PhotoLibrary, PickedPicture } from './photoLibrary.types';

const picturesOf = ({ assets }: ImagePickerResult): PickedPicture[] =>
  (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName || uri.slice(uri.lastIndexOf('/') + 1) }));

const interrupted: PhotoLibrary['interrupted'] = {
  async take() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result ? picturesOf(result) : [];
  },
  onReturn: (listener) => void AppState.addEventListener('change', (state) => state === 'active' && listener()),
};

export const photoLibrary: PhotoLibrary = {
  // The system's picker needs no permission. At quality 1 it copies a file instead of compressing it once more.
  pick: async () =>
    picturesOf(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        quality: 1,
      }),
    ),
  interrupted: Platform.OS === 'android' ? interrupted : undefined,
};
