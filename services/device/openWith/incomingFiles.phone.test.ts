import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';
import { today } from '@/utils/dates';

import { fileStore } from '../fileStore';
import { listenForOpenedFiles } from './index';
import { pickFiles } from '../picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('the picker', () => {
  test('offers any file, and measures what the provider may not have', async () => {
    const uri = phoneDisk.write('Caches/DocumentPicker/1.csv', 'a;b');
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'Maße.csv' }] });
    expect(await pickFiles({ multiple: true })).toEqual([{ uri, name: 'Maße.csv', mime: '', size: 3 }]);
    expect(getDocumentAsync.mock.calls[0][0]).toMatchObject({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
  });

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
});

describe('Open with', () => {
  const handOver = (name) =>
    Platform.OS === 'ios' ? phoneDisk.write(`Documents/Inbox/${name}`, 'bytes') : phoneDisk.provide(name, 'bytes');

  function open(url) {
    const onFile = jest.fn();
    const stop = listenForOpenedFiles(onFile);
    Linking.addEventListener.mock.lastCall[1]({ url });
    stop();
    return onFile.mock.lastCall?.[0];
  }

  test('the file that starts the app arrives once, and outlasts the clearing of temporary files', async () => {
    const stale = phoneDisk.write('Caches/arrivals/1/old.pdf', 'x');
    Linking.getInitialURL.mockResolvedValue(handOver('Plan.pdf'));
    const file = await new Promise((resolve) => listenForOpenedFiles(resolve));
    await fileStore.findLeftovers().then((drop) => drop());
    expect(`${phoneDisk.read(file.uri)}`).toBe('bytes');
    expect(new File(stale).exists).toBe(false);
    listenForOpenedFiles(() => {});
    expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
  });

  test('a file arrives under its name; the other app keeps its own, and the inbox is emptied', async () => {
    const url = handOver('Prüfplan [B] 5%.pdf');
    const file = await open(url);
    expect(file).toMatchObject({ name: 'Prüfplan [B] 5%.pdf', mime: 'application/pdf', size: 5 });
    await fileStore.release(file.uri);
    expect([new File(url).exists, new File(file.uri).exists]).toEqual([Platform.OS === 'android', false]);
  });

  describe('from an Android provider', () => {
    test('its name is a label, never a path', async () => {
      const data = new Directory(phoneDisk.folder('Documents/data'));
      const file = await open(phoneDisk.provide('../../../../Documents/data/audits.db-journal', 'bytes'));
      expect([file.name, data.list()]).toEqual(['_.._.._Documents_data_audits.db-journal', []]);
      expect(new File(file.uri).parentDirectory.uri).toBe(new Directory(Paths.cache, 'arrivals').uri);
    });

    test('what comes through a pipe arrives whole', async () => {
      const file = await open(phoneDisk.provide('Plan.pdf', 'bytes', { piped: true }));
      expect([file.size, `${phoneDisk.read(file.uri)}`]).toEqual([5, 'bytes']);
    });

    test.each([
      ['primary%3ADownload%2FPr%C3%BCfplan.pdf', 'Prüfplan.pdf'],
      ['msf%3A1042', `${today()}.pdf`],
    ])('a file too large to load is named after its address: %s', async (tail, name) => {
      expect((await open(phoneDisk.provide('Unasked.pdf', Buffer.alloc(26 * 2 ** 20), { tail }))).name).toBe(name);
    });
  });

  test('a link is ignored, and a path into the app’s own data is refused', async () => {
    const database = phoneDisk.write('Documents/data/audits.db', 'x');
    expect(open('https://example.com/a.pdf')).toBeUndefined();
    await expect(open(database)).rejects.toMatchObject({ code: 'documents.errors.notHandedOver' });
    expect(new File(database).exists).toBe(true);
  });
});
