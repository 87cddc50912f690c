import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { startApp } from '@/hooks/useStartup';
import { closeDatabase, withConnection } from '@/services/db/database';
import { SCHEMA_VERSION } from '@/services/db/migrations';
import { keepHouse } from '@/services/housekeeping';
import { setPreference } from '@/services/settings';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice } from '@/tests/support/device';

import { AuditApp } from './AuditApp';

jest.mock('expo-sqlite', () => require('@/tests/standIns/expoSqlite'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/services/device/dataFolder', () => ({
  claimDataFolder: async () => undefined,
  reserveSpace: async () => {},
  mayBeEvicted: async () => false,
}));
jest.mock('@/services/housekeeping', () => ({ keepHouse: jest.fn() }));
jest.mock('@/services/media/sweep', () => ({ spareExistingFiles: async () => {} }));
jest.mock('./screenTable', () => ({ screens: { Home: () => require('./screens/HomeScreen').default } }));

const PATIENT = { timeout: 20_000 };

test('a start that failed can be tried again, and then shows the audits in the chosen language', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await freshDevice();
  await addAudit();
  await setPreference('language', 'de');
  await withConnection((sql) => sql.script('PRAGMA user_version = 99'));
  await closeDatabase();

  startApp();
  render(<AuditApp />);
  expect(screen.queryByText('Vehicle Audit Checklist')).toBeNull();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText(/saved by a newer version/, {}, PATIENT);
  expect(SplashScreen.hide).toHaveBeenCalled();

  const database = await require('expo-sqlite').openDatabaseAsync('audits.db');
  await database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  await database.closeAsync();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByRole('button', { name: 'Starten: Brake line series audit' }, PATIENT);

  await act(() => setPreference('language', 'en'));
  await screen.findByRole('button', { name: 'Start: Brake line series audit' }, PATIENT);
  await waitFor(() => expect(keepHouse).toHaveBeenCalledTimes(1), PATIENT);
  await closeDatabase();
  disk.destroy();
});
