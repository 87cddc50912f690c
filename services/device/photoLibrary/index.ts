import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { AppState, Platform } from 'react-native';

import { copyFromProvider } from '../files/providerCopy';
import { scratchFile } from '../fileStore';
import type { PhotoLibrary, PickedPicture } from './types';

async function pictureOf({ uri, fileName }: ImagePickerAsset): Promise<PickedPicture> {
  const name = fileName || uri.slice(uri.lastIndexOf('/') + 1);
  if (uri.startsWith('file:')) return { uri, name };
  // Android hands over the user's own file if its app names no picture type. Releasing that could delete it.
  const copy = scratchFile('picked');
  await copyFromProvider(new File(uri), copy);
  return { uri: copy.uri, name };
}

const picturesOf = ({ assets }: ImagePickerResult): Promise<PickedPicture[]> =>
  Promise.all((assets ?? []).map(pictureOf));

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
