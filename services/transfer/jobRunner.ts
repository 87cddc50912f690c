import { hasCode } from '@/domain/errors';
import type { Job } from '@/services/device/archive/types';
import { observable, type Observable } from '@/utils/observable';

/** Long work with its progress, one piece at a time. */
export interface JobRunner {
  /** Whole per cent; null while nothing runs. */
  percent: Observable<number | null>;
  /** Null if the work was cancelled, or other work still runs. */
  run<Result>(work: (job: Job) => Promise<Result>): Promise<Result | null>;
  cancel(): void;
}

export function jobRunner(): JobRunner {
  const percent = observable<number | null>(null);
  let running: AbortController | undefined;
  return {
    percent,
    cancel: () => running?.abort(),
    async run(work) {
      if (running) return null;
      const own = (running = new AbortController());
      percent.set(0);
      // A native library may still report after it was cancelled.
      const onProgress = (done: number): void => void (running === own && percent.set(Math.floor(done * 100)));
      try {
        const result = await work({ signal: own.signal, onProgress });
        return own.signal.aborted ? null : result;
      } catch (error) {
        if (hasCode(error, 'transfer.errors.cancelled')) return null;
        throw error;
      } finally {
        running = undefined;
        percent.set(null);
      }
    },
  };
}
