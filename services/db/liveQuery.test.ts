import { readPreferences, setPreference } from '@/services/settings';
import { freshDevice, restartApp } from '@/tests/support/device';

import { closeDatabase, openDatabase, read } from './database';
import { liveQuery } from './liveQuery';

const preferences = liveQuery(readPreferences);
const queueDrained = () => read(async () => {});

async function nextView() {
  const first = preferences.get();
  const stop = preferences.subscribe(() => {});
  await queueDrained();
  const later = preferences.get();
  stop();
  return { first, later };
}

beforeEach(freshDevice);

test('a query asked while the database opens waits for it', async () => {
  await setPreference('language', 'de');
  await closeDatabase();
  void openDatabase();
  expect((await nextView()).later.value.language).toBe('de');
});

test('a result that nobody waited for is not shown later', async () => {
  void setPreference('language', 'de');
  preferences.subscribe(() => {})();
  await setPreference('language', 'en');
  expect(await nextView()).toEqual({ first: {}, later: { value: expect.objectContaining({ language: 'en' }) } });
});

test('nor is a failure', async () => {
  void closeDatabase();
  preferences.subscribe(() => {})();
  await restartApp();
  expect((await nextView()).first).toEqual({});
});
