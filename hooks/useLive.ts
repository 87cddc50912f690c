import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore, type ContextType } from 'react';

import { liveQuery, type LiveQuery, type Query } from '@/services/db/liveQuery';

type Navigation = NonNullable<ContextType<typeof NavigationContext>>;

function followInFront<Value>(live: LiveQuery<Value>, navigation: Navigation, listener: () => void): () => void {
  let inFront = navigation.isFocused();
  let unsubscribe: (() => void) | undefined;

  function pause(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  // A screen that opens behind another still reads once, to have something to show.
  const isWanted = (): boolean => inFront || !('value' in live.get());

  function resume(): void {
    unsubscribe ??= live.subscribe(() => {
      listener();
      if (!isWanted()) pause();
    });
  }

  const stops = [
    live.retain(),
    pause,
    navigation.addListener('focus', () => {
      inFront = true;
      resume();
      listener();
    }),
    navigation.addListener('blur', () => {
      inFront = false;
      if (!isWanted()) pause();
    }),
  ];
  if (isWanted()) resume();
  return () => stops.forEach((stop) => stop());
}

/** Follows a query while its screen is in front. A screen behind keeps what it shows, and catches up on return. */
export function useLiveSubscription<Value>(live: LiveQuery<Value>): (listener: () => void) => () => void {
  const navigation = useContext(NavigationContext);
  return useCallback(
    (listener) => (navigation ? followInFront(live, navigation, listener) : live.subscribe(listener)),
    [live, navigation],
  );
}

function useLiveValue<Value>(live: LiveQuery<Value>): Value | undefined {
  const state = useSyncExternalStore(useLiveSubscription(live), live.get);
  if ('error' in state) throw state.error;
  return state.value;
}

/** The query's result, kept up to date; undefined until it is first read. */
export function useLive<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): Value | undefined {
  const live = liveQuery(query, ...args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the query and its arguments
  return useLiveValue(useMemo(() => live, [live.key]));
}
