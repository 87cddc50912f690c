import { toAppError, type AppError } from '@/domain/errors';

import type { Job } from './archive.types';
import { archiveJobs, type ArchiveJobs } from './archiveJobs';

/** Comes with a port of its own, on which the worker replies and any message cancels. */
export interface WorkerOrder {
  name: keyof ArchiveJobs;
  input: unknown;
}

export type WorkerReply = { done: number } | { result: unknown } | { failure: Pick<AppError, 'code' | 'values'> };

const PROGRESS_EVERY_MS = 100;

self.onmessage = async ({ data: { name, input }, ports: [port] }: MessageEvent<WorkerOrder>) => {
  if (!port) return;
  const reply = (message: WorkerReply): void => port.postMessage(message);
  const cancelling = new AbortController();
  port.onmessage = () => cancelling.abort();

  let reportedAt = 0;
  function onProgress(done: number): void {
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    reply({ done });
  }

  try {
    const run = archiveJobs[name] as (input: unknown, job: Job) => Promise<unknown>;
    reply({ result: await run(input, { onProgress, signal: cancelling.signal }) });
  } catch (error) {
    const { code, values } = toAppError(error);
    reply({ failure: { code, values } });
  }
};
