import { useRef, useState } from 'react';

import { reportProblem } from '@/services/problems';

/** Runs an action, shows its failure, and ignores taps while it runs. */
export function useCommand<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [run: (...args: Args) => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function finish(): void {
    running.current = false;
    setBusy(false);
  }

  function run(...args: Args): void {
    if (running.current) return;
    let result: unknown;
    try {
      result = action(...args);
    } catch (error) {
      reportProblem(error);
    }
    if (typeof (result as Promise<unknown> | undefined)?.then !== 'function') return;
    running.current = true;
    setBusy(true);
    void (result as Promise<unknown>).catch(reportProblem).finally(finish);
  }

  return [run, busy];
}
