import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Directory, File } from 'expo-file-system';

import { Overlays } from '@/components/ui/Overlays';
import { notify, toasts } from '@/components/ui/toasts';
import { translator } from '@/config/texts';
import { pickFiles } from '@/services/device/picker';
import { setPreference } from '@/services/settings';
import { phoneDisk } from '@/tests/native/expoFileSystem';

import { BackupCard } from './BackupCard';

const CREATED_AT = '2027-01-06T09:00:00.000Z';
const mockTransfers = {};
const mockNavigation = { reset: jest.fn() };

jest.mock('expo-sqlite', () => ({}));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('@/hooks/useLive', () => ({ useLive: () => null }));
jest.mock('@/hooks/useNavigate', () => ({ useNavigate: () => mockNavigation }));
jest.mock('@/services/device/picker', () => ({ pickFiles: jest.fn() }));
jest.mock('@/services/settings', () => ({ setPreference: jest.fn() }));
jest.mock('@/services/transfer/setAside', () => ({ hasSetAsideData: async () => false }));
jest.mock('@/services/transfer/backup', () => mockModule('makeBackup'));
jest.mock('@/services/transfer/incoming', () => mockModule('openArchive'));
jest.mock('@/services/transfer/preview', () => mockModule('previewArchive'));
jest.mock('@/services/transfer/restore', () => mockModule('restoreBackup'));

function mockModule(name) {
  return { [name]: (...args) => mockTransfers[name](...args) };
}

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }, { timeout: 20_000 }));
const until = (check) => waitFor(check, { timeout: 20_000 });
let file;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  toasts.set([]);
  file = { uri: phoneDisk.write('Caches/scratch/1/Backup.zip', 'zip'), name: 'Backup.zip', mime: 'application/zip' };
  mockTransfers.makeBackup = async () => ({ file, manifest: { createdAt: CREATED_AT, missingFiles: [] } });
  render(
    <>
      <BackupCard />
      <Overlays />
    </>,
  );
});

afterEach(() => jest.useRealTimers());

async function share() {
  await tap('Back up');
  await tap('Share');
  await until(() => expect(screen.getByText(/Has “Backup.zip” arrived/)).toBeTruthy());
  expect([shareAsync.mock.calls.length, toasts.get(), setPreference.mock.calls]).toEqual([1, [], []]);
}

test('after a share sheet a backup counts once it is in a folder', async () => {
  phoneDisk.pickedFolder = phoneDisk.folder('Stick');
  await share();
  await tap('Save to folder');
  await until(() => expect(setPreference).toHaveBeenCalledWith('lastBackupAt', CREATED_AT));
  expect(new Directory(phoneDisk.pickedFolder).list().map(({ name }) => name)).toEqual(['Backup.zip']);
});

test.each([
  ['Yes, it is stored', [['lastBackupAt', CREATED_AT]]],
  ['It is not stored', []],
])('after a share sheet, “%s” decides whether a backup counts, and removes the app’s copy', async (answer, stored) => {
  await share();
  await tap(answer);
  await until(() => expect(screen.queryByText(/arrived/)).toBeNull());
  expect([setPreference.mock.calls, new File(file.uri).exists]).toEqual([stored, false]);
});

test('a backup that never left the app does not count, and is removed', async () => {
  await tap('Back up');
  await tap('Close');
  await until(() => expect(new File(file.uri).exists).toBe(false));
  expect(setPreference).not.toHaveBeenCalled();
});

test('a restore first ends every Undo on offer, then closes the open screens', async () => {
  const events = [];
  const holdings = { audits: 1 };
  Object.assign(mockTransfers, {
    openArchive: async () => ({
      manifest: { createdAt: CREATED_AT, missingFiles: [] },
      discard: async () => events.push('discarded'),
    }),
    previewArchive: async () => ({ kind: 'backup', incoming: holdings, present: holdings, workNotInBackup: [] }),
    restoreBackup: async () => void events.push('restored'),
  });
  pickFiles.mockResolvedValue([file]);
  await tap('Restore');
  const confirm = await screen.findByRole('button', { name: 'Restore and replace' }, { timeout: 20_000 });
  await until(() => notify('Photo deleted', { undo: jest.fn(), settle: async () => void events.push('settled') }));
  fireEvent.press(confirm);

  await until(() => expect(events).toEqual(['settled', 'restored', 'discarded']));
  expect(mockNavigation.reset).toHaveBeenCalledWith({ index: 0, routes: [{ name: 'Home' }] });
  expect(toasts.get()).toMatchObject([{ undoable: undefined }]);
  expect(toasts.get()[0].message(translator('en'))).toContain('Backup restored');
});
