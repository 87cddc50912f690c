import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { flushDrafts, saveState } from '@/services/autosave';
import { warnBeforeClosing } from '@/services/device/page';
import { reportProblem } from '@/services/problems';
import { openStorage } from '@/services/startup';

/** Lets the first screen have the database to itself. */
const HOUSEKEEPING_DELAY_MS = 300;

type Startup = { status: 'opening' | 'ready' } | { status: 'failed'; error: unknown; retry: () => void };

void SplashScreen.preventAutoHideAsync();

/** Drafts that could not be stored get another try when the app leaves or returns; the warning shows the outcome. */
function guardDrafts(): () => void {
  const subscription = AppState.addEventListener('change', () => void Promise.allSettled([flushDrafts()]));
  const stopWarning = warnBeforeClosing(() => saveState.get().status === 'failed');
  return () => {
    subscription.remove();
    stopWarning();
  };
}

async function open(report: (startup: Startup) => void): Promise<void> {
  try {
    const housekeeping = await openStorage();
    report({ status: 'ready' });
    setTimeout(() => housekeeping().catch(reportProblem), HOUSEKEEPING_DELAY_MS);
  } catch (error) {
    const retry = (): void => {
      report({ status: 'opening' });
      void open(report);
    };
    report({ status: 'failed', error, retry });
  }
  SplashScreen.hide();
}

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  useEffect(() => {
    void open(setStartup);
    return guardDrafts();
  }, []);
  return startup;
}
