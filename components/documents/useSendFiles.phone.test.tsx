import { renderHook } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openEnquiry } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { phoneDisk } from '@/tests/native/expoFileSystem';

import { useSendFiles } from './useSendFiles';

jest.mock('@/components/ui/toasts', () => ({ notify: jest.fn() }));
// The share sheet resolves alike when it is dismissed, and Android's mail always reports "sent".
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
}));

const NAME = 'Prüfplan [neu] 100%.pdf';
let file, send, asked, answers;

const contentsOf = (uris) => uris.map((uri) => [decodeURIComponent(uri.split('/').at(-1)), `${phoneDisk.read(uri)}`]);
const shared = () => contentsOf(shareAsync.mock.calls.map(([uri]) => uri));
const inFolder = () => contentsOf(new Directory(phoneDisk.pickedFolder).list().map(({ uri }) => uri));

// Taps the next of `answers` in each dialog, and dismisses it once they run out.
openEnquiry.subscribe(() => {
  const enquiry = openEnquiry.get();
  if (!enquiry) return;
  asked.push([enquiry.title, ...enquiry.choices.map(({ label }) => label)]);
  const wanted = answers.shift();
  enquiry.answer(enquiry.choices.find(({ label }) => label === wanted)?.value ?? null);
});

beforeEach(() => {
  jest.clearAllMocks();
  [asked, answers] = [[], []];
  file = { uri: phoneDisk.write('Documents/data/media/1234.pdf', 'bytes'), name: NAME, mime: 'application/pdf' };
  send = renderHook(useSendFiles).result.current;
});

test('Share passes on a copy under the document’s name, and claims nothing', async () => {
  answers = ['Share'];
  expect(await send(file)).toBe('handedOn');
  expect(asked).toEqual([[NAME, 'Share', 'Send by e-mail', 'Save to folder']]);
  expect(shared()).toEqual([[NAME, 'bytes']]);
  expect(shareAsync.mock.calls[0][1].mimeType).toBe('application/pdf');
  expect(notify).not.toHaveBeenCalled();
});

test('several files are shared one after the other', async () => {
  answers = ['b.csv', 'Share'];
  await send([file, { ...file, name: 'b.csv' }], { via: 'share' });
  expect(shared().map(([name]) => name)).toEqual(['b.csv', NAME]);
});

test('after a share sheet nothing is called saved', async () => {
  expect(await send(file, { via: 'share' })).toBe('handedOn');
  expect(notify).not.toHaveBeenCalled();
});

test('Save to folder overwrites nothing, and says which name it used', async () => {
  phoneDisk.write('Stick/a.pdf', 'theirs');
  phoneDisk.pickedFolder = phoneDisk.folder('Stick');
  await send({ ...file, name: 'a.pdf' }, { via: 'folder' });
  expect(Object.fromEntries(inFolder())).toEqual({ 'a.pdf': 'theirs', 'a (2).pdf': 'bytes' });
  expect(notify).toHaveBeenCalledWith('Saved to the folder: a (2).pdf');
});

if (Platform.OS === 'android') {
  test('nor in a folder whose listing hides the names', async () => {
    phoneDisk.write('Stick/a.pdf', 'theirs');
    phoneDisk.pickedFolder = phoneDisk.folder('Stick');
    jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce([]);
    await send({ ...file, name: 'a.pdf' }, { via: 'folder' });
    expect(Object.fromEntries(inFolder())).toEqual({ 'a.pdf': 'theirs', 'a (2).pdf': 'bytes' });
  });
}

test('a cancelled or failed save is not called saved, and leaves no part behind', async () => {
  expect(await send(file, { via: 'folder' })).toBe('cancelled');
  Object.assign(phoneDisk, { pickedFolder: phoneDisk.folder('Stick'), full: true });
  await expect(send({ ...file, name: '1234.pdf' }, { via: 'folder' })).rejects.toThrow(/space/);
  expect(inFolder()).toEqual([]);
  expect(notify).not.toHaveBeenCalled();
});

test('mail attaches the files under a subject of one line, and is never called sent', async () => {
  expect(await send(file, { via: 'mail', mail: { subject: 'Audit\r\nBcc: x', body: '<b>' } })).toBe('handedOn');
  const [[{ attachments, ...mail }]] = composeAsync.mock.calls;
  expect(mail).toEqual({ subject: 'Audit Bcc: x', body: '<b>', isHtml: false });
  expect(contentsOf(attachments)).toEqual([[NAME, 'bytes']]);
  expect(notify).not.toHaveBeenCalled();

  composeAsync.mockResolvedValueOnce({ status: 'cancelled' });
  expect(await send(file, { via: 'mail' })).toBe('cancelled');
});

test('with no mail account, Share is offered', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);
  answers = ['Share'];
  await send(file, { via: 'mail' });
  expect(asked).toEqual([['No mail account set up', 'Share']]);
  expect(shared()).toEqual([[NAME, 'bytes']]);
  expect(composeAsync).not.toHaveBeenCalled();
});
