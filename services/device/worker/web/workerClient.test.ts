import { AppError } from '@/domain/errors';

import { serveJobs } from './serveJobs';
import { workerClient } from './workerClient';

const jobs = {
  double: (value: number) => value * 2,
  refuse() {
    throw new AppError('common.errors.unexpected', { detail: 'refused' });
  },
  fillDisk: () => Promise.reject(new Error('QuotaExceededError')),
  untilCancelled(_: null, { onProgress, signal }: { onProgress(done: number): void; signal: AbortSignal }) {
    onProgress(0.5);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  },
};

function connect() {
  const scope = { onmessage: (_event: unknown) => {} };
  Object.assign(globalThis, { self: scope });
  serveJobs(jobs);
  const workers: { onerror(event: unknown): void; terminate: jest.Mock }[] = [];
  const client = workerClient<typeof jobs>(() => {
    const worker = {
      onerror() {},
      terminate: jest.fn(),
      postMessage: (data: unknown, ports: unknown[]) => scope.onmessage({ data, ports }),
    };
    workers.push(worker);
    return worker as unknown as Worker;
  });
  return { client, workers };
}

test('jobs share one worker, and each gets its own result', async () => {
  const { client, workers } = connect();
  expect(await Promise.all([client.run('double', 1), client.run('double', 2)])).toEqual([2, 4]);
  expect(workers).toHaveLength(1);
});

test('a failure keeps its code and values', async () => {
  const { client } = connect();
  await expect(client.run('refuse', undefined)).rejects.toMatchObject({ values: { detail: 'refused' } });
  await expect(client.run('fillDisk', undefined)).rejects.toMatchObject({ code: 'common.errors.storageFull' });
});

test('a job reports progress and can be cancelled, also before it starts', async () => {
  const { client } = connect();
  const cancelling = new AbortController();
  const options = { signal: cancelling.signal, onProgress: jest.fn(() => cancelling.abort()) };
  const cancelled = { code: 'transfer.errors.cancelled' };
  await expect(client.run('untilCancelled', null, options)).rejects.toMatchObject(cancelled);
  await expect(client.run('untilCancelled', null, options)).rejects.toMatchObject(cancelled);
  expect(options.onProgress.mock.calls).toEqual([[0.5]]);
});

test.each([
  ['out of memory', 'out of memory'],
  [undefined, 'common.errors.notLoaded'],
])(
  'an error event with the message %s fails the running job, and the next gets a new worker',
  async (message, told) => {
    const { client, workers } = connect();
    const job = client.run('untilCancelled', null);
    workers[0]!.onerror({ message, preventDefault() {} });
    await expect(job).rejects.toThrow(told);
    expect(workers[0]!.terminate).toHaveBeenCalled();
    expect(await client.run('double', 4)).toBe(8);
    expect(workers).toHaveLength(2);
  },
);

test('stopping ends the worker and cancels its jobs', async () => {
  const { client, workers } = connect();
  const job = client.run('untilCancelled', null);
  client.stop();
  await expect(job).rejects.toMatchObject({ code: 'transfer.errors.cancelled' });
  expect(workers[0]!.terminate).toHaveBeenCalled();
});
