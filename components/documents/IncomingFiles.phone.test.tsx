import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { Overlays } from '@/components/ui/Overlays';
import { notify } from '@/components/ui/toasts';
import { fileStore } from '@/services/device/fileStore';
import { phoneDisk } from '@/tests/native/expoFileSystem';
import { addAudit, restartApp } from '@/tests/support/device';
import { textsIn } from '@/tests/support/documents';

import { IncomingFiles } from './IncomingFiles';
// Compiled here, outside the test's time limit.
import './intake/takeIn';

jest.mock('@/components/ui/toasts', () => ({ ...jest.requireActual('@/components/ui/toasts'), notify: jest.fn() }));

const PATIENT = { timeout: 30_000 };

test('a file opened from another app is imported only once the user says where it belongs', async () => {
  await restartApp();
  const auditId = await addAudit({ title: 'Door module' });
  Linking.getInitialURL.mockResolvedValue(
    Platform.OS === 'ios'
      ? phoneDisk.write('Documents/Inbox/Prüfplan.pdf', '%PDF-1.7')
      : phoneDisk.provide('Prüfplan.pdf', '%PDF-1.7'),
  );
  render(
    <NavigationContainer linking={{ enabled: false, prefixes: [] }}>
      <IncomingFiles />
      <Overlays />
    </NavigationContainer>,
  );

  await screen.findByText('Where does this file belong?', {}, PATIENT);
  expect(await fileStore.list()).toEqual([]);
  fireEvent.press(screen.getByText('Door module'));
  await waitFor(() => expect(notify).toHaveBeenCalledWith('Imported “Prüfplan.pdf”'), PATIENT);
  expect(await act(() => textsIn(auditId))).toEqual({ 'Prüfplan.pdf': '%PDF-1.7' });
});
