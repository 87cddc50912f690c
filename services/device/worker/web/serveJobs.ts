import { toAppError } from '@/domain/errors';

import type { Order, Reply, WorkerJobs } from './protocol';

const PROGRESS_EVERY_MS = 100;

async function answer(jobs: WorkerJobs, { name, input }: Order, port: MessagePort): Promise<void> {
  const reply = (message: Reply): void => port.postMessage(message);
  const cancelling = new AbortController();
  port.onmessage = () => cancelling.abort();

  let reportedAt = -Infinity;
  function onProgress(done: number): void {
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    reply({ done });
  }

  try {
    reply({ result: await jobs[name]!(input as never, { onProgress, signal: cancelling.signal }) });
  } catch (error) {
    // An error loses its class and its own fields on the way to the page.
    const { code, values } = toAppError(error);
    reply({ failure: { code, values } });
  }
}

/** A worker's entry calls this once. The page reaches the jobs through `workerClient`. */
export function serveJobs(jobs: WorkerJobs): void {
  self.onmessage = ({ data, ports: [port] }: MessageEvent<Order>) => answer(jobs, data, port!);
}
