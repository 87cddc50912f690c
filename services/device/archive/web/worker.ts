import { toAppError, type AppError } from '@/domain/errors';

import type { Job } from '../types';
import { archiveJobs, type ArchiveJobs } from './jobs';

/** A worker does one job, which a second message may cancel. */
export type WorkerOrder = { name: keyof ArchiveJobs; input: unknown } | 'cancel';

export type WorkerReply = { done: number } | { result: unknown } | { failure: Pick<AppError, 'code' | 'values'> };

const PROGRESS_EVERY_MS = 100;

const cancelling = new AbortController();
let reportedAt = 0;

const reply = (message: WorkerReply): void => self.postMessage(message);

function onProgress(done: number): void {
  if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
  reportedAt = performance.now();
  reply({ done });
}

self.onmessage = async ({ data: order }: MessageEvent<WorkerOrder>) => {
  if (order === 'cancel') return cancelling.abort();
  try {
    const run = archiveJobs[order.name] as (input: unknown, job: Job) => Promise<unknown>;
    reply({ result: await run(order.input, { onProgress, signal: cancelling.signal }) });
  } catch (error) {
    const { code, values } = toAppError(error);
    reply({ failure: { code, values } });
  }
};
