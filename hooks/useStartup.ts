import * as SplashScreen from 'expo-splash-screen';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { flushDrafts, saveState } from '@/services/autosave';
import { read } from '@/services/db/database';
import { liveQuery } from '@/services/db/liveQuery';
import { keepForOffline, warnBeforeClosing } from '@/services/device/page';
import { dropOldExportCopies } from '@/services/media/exportCopies';
import { reportProblem } from '@/services/problems';
import { readPreferences, type Preferences } from '@/services/settings';
import { openStorage } from '@/services/startup';
import { unsavedWork } from '@/services/unsaved/unsavedWork';
import { observable } from '@/utils/observable';
import { ignoreFailure } from '@/utils/promises';

import { useObservable } from './useObservable';

/** Lets the first screen have the database to itself. */
const HOUSEKEEPING_DELAY_MS = 300;

type Startup =
  { status: 'opening' } | { status: 'ready'; preferences: Preferences } | { status: 'failed'; error: unknown };

const startup = observable<Startup>({ status: 'opening' });

void SplashScreen.preventAutoHideAsync();

/** Drafts that could not be stored get another try when the app leaves or returns; the warning shows the outcome. */
export function guardDrafts(): () => void {
  const subscription = AppState.addEventListener('change', () => {
    void ignoreFailure(flushDrafts());
    dropOldExportCopies().catch(reportProblem);
  });
  const stopWarning = warnBeforeClosing(() => saveState.get().status === 'failed');
  return () => {
    subscription.remove();
    stopWarning();
  };
}

/** Called before the first render, so that the database opens while the first screen is being prepared. */
export function startApp(): void {
  startup.set({ status: 'opening' });
  const opening = openStorage();
  const stopFollowing = unsavedWork.subscribe(() => undefined);
  const preferences = liveQuery(readPreferences);
  // This queues the query ahead of any screen's, and reports again whenever a preference changes.
  const stop = preferences.subscribe(() => void report().finally(SplashScreen.hide));

  async function report(): Promise<void> {
    try {
      const housekeeping = await opening;
      const isFirst = startup.get().status === 'opening';
      // Home's queries are in the queue by now. Waiting for them saves painting it empty first.
      if (isFirst) await read(async () => undefined);
      const { value, error } = preferences.get();
      if (!value) throw error;
      startup.set({ status: 'ready', preferences: value });
      if (!isFirst) return;
      setTimeout(() => {
        housekeeping().catch(reportProblem);
        // Fails while the server is stopped, and in a browser that keeps no builds.
        void ignoreFailure(keepForOffline());
      }, HOUSEKEEPING_DELAY_MS);
    } catch (error) {
      stop();
      stopFollowing();
      startup.set({ status: 'failed', error });
    }
  }
}

export const useStartup = (): Startup => useObservable(startup);

export const useIsStarted = (): boolean =>
  useSyncExternalStore(startup.subscribe, () => startup.get().status === 'ready');
