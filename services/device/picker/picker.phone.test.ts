import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';

import { fileStore } from '../fileStore';
import { pickFiles } from './index';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** What the library gives when it is told not to copy. */
const asset = (name, options) => ({
  name,
  uri:
    Platform.OS === 'ios' ? phoneDisk.write(`tmp/app-Inbox/${name}`, 'a;b') : phoneDisk.provide(name, 'a;b', options),
});
const choose = (...assets) => getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
const cachedFiles = () =>
  readdirSync(fileURLToPath(phoneDisk.folder('Caches')), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

test('offers any file, leaves no copying to the main thread, and measures what the provider may not have', async () => {
  choose(asset('Maße.csv'), asset('Mail.csv', { piped: true }));
  const files = await pickFiles({ multiple: true });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', multiple: true, copyToCacheDirectory: false });
  expect(files).toMatchObject(['Maße.csv', 'Mail.csv'].map((name) => ({ name, mime: '', size: 3 })));
  expect(files.map(({ uri }) => `${phoneDisk.read(uri)}`)).toEqual(['a;b', 'a;b']);
});

test('releasing a file spares the original on Android, and leaves no copy on iOS', async () => {
  const picked = asset('Plan.pdf');
  choose(picked);
  const [{ uri }] = await pickFiles();
  await fileStore.release(uri);
  expect([new File(picked.uri).exists, cachedFiles()]).toEqual([Platform.OS === 'android', []]);
});

test('if one file cannot be read, no copy of another stays', async () => {
  const assets = [asset('First.pdf'), asset('Second.pdf')];
  new File(assets[1].uri).delete();
  choose(...assets);
  await expect(pickFiles({ multiple: true })).rejects.toThrow();
  expect(cachedFiles()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('on a full disk the part that fitted is dropped', async () => {
    choose(asset('Backup.zip'));
    phoneDisk.full = true;
    await expect(pickFiles()).rejects.toThrow('ENOSPC');
    expect(cachedFiles()).toEqual([]);
  });
}

test('on iOS it answers only once it has slid away, so that a dialog can follow', async () => {
  jest.useFakeTimers();
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  const answered = jest.fn();
  void pickFiles().then(answered);
  await jest.advanceTimersByTimeAsync(300);
  expect(answered).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(300);
  expect(answered).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('gives nothing when cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});
