import { useRef, useState } from 'react';

import { reportProblem } from '@/services/problems';

/** The second tap of a double tap comes within this time. */
export const DOUBLE_TAP_MS = 500;

/** Runs an action, shows its failure, and ignores taps while it runs and for `restMs` from its start. */
export function useCommand<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  restMs = 0,
): [run: (...args: Args) => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const gate = useRef({ running: false, restsUntil: 0 });

  function finish(): void {
    gate.current.running = false;
    setBusy(false);
  }

  function run(...args: Args): void {
    if (gate.current.running || performance.now() < gate.current.restsUntil) return;
    gate.current.restsUntil = performance.now() + restMs;
    let result: unknown;
    try {
      result = action(...args);
    } catch (error) {
      reportProblem(error);
    }
    if (typeof (result as Promise<unknown> | undefined)?.then !== 'function') return;
    gate.current.running = true;
    setBusy(true);
    void (result as Promise<unknown>).catch(reportProblem).finally(finish);
  }

  return [run, busy];
}
