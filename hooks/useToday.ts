import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/types/time';
import { today } from '@/utils/dates';

const CHECK_EVERY_MS = 30_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local day, also when the app stays open past midnight or changes time zone. */
export const useToday = (): Day => useSyncExternalStore(subscribe, today);
