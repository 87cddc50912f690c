import { useCallback } from 'react';

import { useLongWork, type Loaded } from './useLongWork';

/** The outcome of a module-level async function; empty until it is known, and again when the arguments change. */
export function useLoaded<Args extends (string | number)[], Value>(
  load: (...args: Args) => Promise<Value>,
  ...args: Args
): Loaded<Value> {
  const key = JSON.stringify(args);
  return useLongWork(useCallback(() => load(...(JSON.parse(key) as Args)), [load, key]));
}
