import { act, renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform, RootTagContext } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';
import { today } from '@/utils/dates';
import { ignoreFailure } from '@/utils/promises';

import { fileStore } from '../fileStore';
import { useOpenedFiles } from './index';

describe('Open with', () => {
  const handOver = (name) =>
    Platform.OS === 'ios' ? phoneDisk.write(`Documents/Inbox/${name}`, 'bytes') : phoneDisk.provide(name, 'bytes');

  /** Each Android activity and iOS scene has a root view of its own. */
  function mountIn(rootTag) {
    const onFile = jest.fn(ignoreFailure);
    const wrapper = ({ children }) => <RootTagContext value={rootTag}>{children}</RootTagContext>;
    const { unmount } = renderHook(() => useOpenedFiles(onFile), { wrapper });
    return async () => {
      await act(async () => {});
      unmount();
      return Promise.all(onFile.mock.calls.map(([file]) => file));
    };
  }

  const announce = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
  const startWith = (name) => {
    const url = handOver(name);
    // iOS keeps the address that started the runtime.
    if (Platform.OS === 'android' || name === 'First.pdf') Linking.getInitialURL.mockResolvedValue(url);
    return url;
  };

  async function open(url) {
    const arrived = mountIn(41);
    announce(url);
    return (await arrived())[0];
  }

  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  test('the file that starts the app outlasts the clearing of temporary files', async () => {
    const stale = phoneDisk.write('Caches/arrivals/1/old.pdf', 'x');
    startWith('Plan.pdf');
    const [file] = await mountIn(1)();
    await fileStore.findLeftovers().then((drop) => drop());
    expect(`${phoneDisk.read(file.uri)}`).toBe('bytes');
    expect(new File(stale).exists).toBe(false);
  });

  test('a new activity or scene in a running process gets its own file, once, and the earlier one stays', async () => {
    startWith('First.pdf');
    const [first] = await mountIn(11)();
    expect(await mountIn(11)()).toEqual([]);
    startWith('Second.pdf');
    expect(await mountIn(21)()).toMatchObject([{ name: 'Second.pdf' }]);
    expect(new File(first.uri).exists).toBe(true);
  });

  test('a file that is both waiting and announced arrives once', async () => {
    const url = startWith('Plan.pdf');
    const arrived = mountIn(31);
    announce(url);
    expect(await arrived()).toHaveLength(1);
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
      const file = await open(phoneDisk.provide('../../../Documents/data/audits.db-journal', 'bytes'));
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
    expect(await open('https://example.com/a.pdf')).toBeUndefined();
    await expect(open(database)).rejects.toMatchObject({ code: 'documents.errors.notHandedOver' });
    expect(new File(database).exists).toBe(true);
  });
});
