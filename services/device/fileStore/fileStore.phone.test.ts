import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { phoneDisk } from '@/tests/native/expoFileSystem';
import { fileStoreContract } from '@/tests/support/fileStoreContract';

import { claimDataFolder } from '../dataFolder';
import { fileStore } from './index';

beforeEach(async () => {
  jest.clearAllMocks();
  await claimDataFolder();
});

fileStoreContract(fileStore, (full) => (phoneDisk.full = full));

test('SQLite gets the folder as a URL, and iCloud is kept out of the same folder', async () => {
  const uri = phoneDisk.folder('Documents/data');
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls.map(([path]) => `file://${path}`)).toEqual(
    Platform.OS === 'ios' ? [uri] : [],
  );
  expect(await claimDataFolder()).toBe(uri);
});

test('clearing removes what the libraries left in the cache, and nothing else there', async () => {
  const picked = phoneDisk.write('Caches/DocumentPicker/1.pdf', 'x');
  const other = phoneDisk.write('Caches/fonts/icons.ttf', 'x');
  await fileStore.findLeftovers().then((drop) => drop());
  expect([new File(picked).exists, new File(other).exists]).toEqual([false, true]);
});
