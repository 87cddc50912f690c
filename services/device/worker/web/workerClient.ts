import { AppError } from '@/domain/errors';

import type { JobControls, Order, Reply, WorkerJobs } from './protocol';

interface RunOptions extends JobControls {
  /** Parts of the input that move to the worker instead of being copied. */
  transfer?: Transferable[];
}

export interface WorkerClient<Jobs extends WorkerJobs> {
  /** Cancelling waits for the job to close its files and throw, and then rejects with `transfer.errors.cancelled`. */
  run<Name extends keyof Jobs & string>(
    name: Name,
    input: Parameters<Jobs[Name]>[0],
    options?: RunOptions,
  ): Promise<Awaited<ReturnType<Jobs[Name]>>>;
  /** Ends the worker at once, which gives its memory back. Running jobs reject as cancelled. */
  stop(): void;
}

const cancelled = (): AppError => new AppError('transfer.errors.cancelled');

/** The first job starts the worker. A crash fails the jobs that are running, and the next job starts a new one. */
export function workerClient<Jobs extends WorkerJobs>(create: () => Worker): WorkerClient<Jobs> {
  let worker: Worker | undefined;
  const running = new Set<(error: Error) => void>();

  function end(reason: Error): void {
    worker?.terminate();
    worker = undefined;
    for (const reject of running) reject(reason);
  }

  function start(): Worker {
    const started = create();
    started.onerror = (event) => {
      event.preventDefault();
      // Only an error in a script that has loaded has a message.
      end(event.message ? new Error(event.message) : new AppError('common.errors.notLoaded'));
    };
    return started;
  }

  async function run(name: string, input: unknown, options: RunOptions = {}): Promise<unknown> {
    const { onProgress, signal, transfer = [] } = options;
    if (signal?.aborted) throw cancelled();
    const { port1: port, port2: workersPort } = new MessageChannel();
    const cancel = (): void => port.postMessage('cancel');
    let fail!: (error: Error) => void;
    try {
      return await new Promise((resolve, reject) => {
        running.add((fail = reject));
        signal?.addEventListener('abort', cancel);
        port.onmessage = ({ data }: MessageEvent<Reply>) => {
          if ('done' in data) onProgress?.(data.done);
          else if ('result' in data) resolve(data.result);
          else reject(signal?.aborted ? cancelled() : new AppError(data.failure.code, data.failure.values));
        };
        (worker ??= start()).postMessage({ name, input } satisfies Order, [workersPort, ...transfer]);
      });
    } finally {
      running.delete(fail);
      signal?.removeEventListener('abort', cancel);
      port.close();
    }
  }

  return { run: run as WorkerClient<Jobs>['run'], stop: () => end(cancelled()) };
}
