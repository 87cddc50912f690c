import { useLayoutEffect, useRef } from 'react';

/** One function for the component's life, which calls the latest handler. A control given it need not be redrawn. */
export function useStableHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...args) => latest.current(...args);
}
