import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { liveQuery, type LiveQuery, type Query } from '@/services/db/liveQuery';

/** Follows a query while its screen is in front. A screen behind keeps what it shows, and catches up on return. */
export function useLiveSubscription<Value>(live: LiveQuery<Value>): (listener: () => void) => () => void {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (listener) => {
      if (!navigation) return live.subscribe(listener);
      const release = live.retain();
      let unsubscribe = navigation.isFocused() || !('value' in live.get()) ? live.subscribe(listener) : undefined;
      const pause = (): void => {
        unsubscribe?.();
        unsubscribe = undefined;
      };
      const stops = [
        navigation.addListener('blur', pause),
        navigation.addListener('focus', () => {
          unsubscribe ??= live.subscribe(listener);
          listener();
        }),
      ];
      return () => [...stops, pause, release].forEach((stop) => stop());
    },
    [live, navigation],
  );
}

export function useLiveValue<Value>(live: LiveQuery<Value>): Value | undefined {
  const state = useSyncExternalStore(useLiveSubscription(live), live.get);
  if ('error' in state) throw state.error;
  return state.value;
}

/** The query's result, kept up to date; undefined until it is first read. */
export function useLive<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): Value | undefined {
  return useLiveValue(liveQuery(query, ...args));
}
