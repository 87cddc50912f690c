import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';

import { fileStore } from '../fileStore';
import { photoLibrary } from './index';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));

const assets = [
  { uri: 'file:///cache/1.heic', fileName: 'IMG_1.HEIC' },
  { uri: 'file:///cache/2.png', fileName: null },
];
const pictures = [
  { uri: 'file:///cache/1.heic', name: 'IMG_1.HEIC' },
  { uri: 'file:///cache/2.png', name: '2.png' },
];

test('several pictures are picked, each with a name, and cancelling picks none', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await photoLibrary.pick()).toEqual(pictures);
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({ allowsMultipleSelection: true, quality: 1 });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await photoLibrary.pick()).toEqual([]);
});

test('a file that the picker did not copy is copied, so that releasing it spares the original', async () => {
  const original = phoneDisk.provide('scan', 'pixels', { tail: 17 });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ type: null, uri: original }] });
  const [{ uri, name }] = await photoLibrary.pick();
  expect([name, String(phoneDisk.read(uri))]).toEqual(['17', 'pixels']);
  await fileStore.release(uri);
  expect(String(phoneDisk.read(original))).toBe('pixels');
});

test('only Android keeps a pick for an app that it ended', async () => {
  const { interrupted } = photoLibrary;
  expect(interrupted !== undefined).toBe(Platform.OS === 'android');
  if (!interrupted) return;
  getPendingResultAsync
    .mockResolvedValueOnce({ canceled: false, assets })
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR', message: 'Failed to read' });
  expect([await interrupted.take(), await interrupted.take()]).toEqual([pictures, []]);
  await expect(interrupted.take()).rejects.toThrow('Failed to read');
});
