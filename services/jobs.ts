import { AppError } from '@/domain/errors';
import type { Job } from '@/services/device/archive/types';

/** Work that has run this long lets a tap and a redraw through. */
const SLICE_MS = 40;

export function stopIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
}

/** The job for one stage of a longer one, whose progress goes from `start` to `end`. */
export const partOf = ({ signal, onProgress }: Job, start: number, end: number): Job => ({
  signal,
  onProgress: (done) => onProgress?.(start + done * (end - start)),
});

/** Runs a computation that yields its progress from 0 to 1, without freezing its thread. */
export async function runInSteps<Result>(steps: Generator<number, Result>, job: Job): Promise<Result> {
  for (let sliceEnd = Date.now() + SLICE_MS; ;) {
    stopIfCancelled(job);
    const step = steps.next();
    if (step.done) return step.value;
    job.onProgress?.(step.value);
    if (Date.now() < sliceEnd) continue;
    await new Promise((resume) => setTimeout(resume));
    sliceEnd = Date.now() + SLICE_MS;
  }
}
