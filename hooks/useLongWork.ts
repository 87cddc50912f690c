import { useEffect, useState } from 'react';

export interface Loaded<Value> {
  value?: Value;
  error?: unknown;
}

/** Long work asks `isWanted` now and then, and stops once nobody waits for it. */
type LongWork<Value> = (isWanted: () => boolean) => Promise<Value>;

/** The outcome of a memoised function; empty until it is known, and again when the function changes. */
export function useLongWork<Value>(work: LongWork<Value>): Loaded<Value> {
  const [known, setKnown] = useState<Loaded<Value> & { work: LongWork<Value> }>();
  useEffect(() => {
    let wanted = true;
    work(() => wanted).then(
      (value) => wanted && setKnown({ work, value }),
      (error: unknown) => wanted && setKnown({ work, error }),
    );
    return () => {
      wanted = false;
    };
  }, [work]);
  return known?.work === work ? known : {};
}
