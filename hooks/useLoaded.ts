import { useEffect, useState } from 'react';

export interface Loaded<Value> {
  value?: Value;
  error?: unknown;
}

/** The outcome of a module-level async function; empty until it is known, and again when the arguments change. */
export function useLoaded<Args extends (string | number)[], Value>(
  load: (...args: Args) => Promise<Value>,
  ...args: Args
): Loaded<Value> {
  const key = JSON.stringify(args);
  const [known, setKnown] = useState<Loaded<Value> & { key: string }>();
  useEffect(() => {
    let wanted = true;
    load(...(JSON.parse(key) as Args)).then(
      (value) => wanted && setKnown({ key, value }),
      (error: unknown) => wanted && setKnown({ key, error }),
    );
    return () => {
      wanted = false;
    };
  }, [load, key]);
  return known?.key === key ? known : {};
}
