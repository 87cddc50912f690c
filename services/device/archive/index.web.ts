import { AppError } from '@/domain/errors';
import { ignoreFailure } from '@/utils/promises';

import type { Archive, ArchiveSource, Job } from './types';
import type { ArchiveJobs, GivenSource } from './web/jobs';
import type { WorkerOrder, WorkerReply } from './web/worker';
import { blobOf, urlFor } from '../files/web/blobUrls';
import { opfsFolder } from '../fileStore/index.web';
import { newId } from '../ids';

/** A download reads its zip from our storage, and does not say when it has ended. */
const DOWNLOAD_GRACE_MS = 30 * 60_000;

/** Each job has a worker of its own, since only ending a worker gives its memory back at once. */
async function inWorker<Name extends keyof ArchiveJobs>(
  name: Name,
  input: Parameters<ArchiveJobs[Name]>[0],
  { onProgress, signal }: Job = {},
): Promise<Awaited<ReturnType<ArchiveJobs[Name]>>> {
  if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
  const worker = new Worker(new URL('./web/worker', window.location.href));
  const listening = new AbortController();
  try {
    worker.postMessage({ name, input } satisfies WorkerOrder);
    signal?.addEventListener('abort', () => worker.postMessage('cancel' satisfies WorkerOrder), {
      signal: listening.signal,
    });
    return await new Promise<Awaited<ReturnType<ArchiveJobs[Name]>>>((resolve, reject) => {
      worker.onerror = (event) => reject(new Error(event.message ?? 'The zip worker did not load'));
      worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
        if ('done' in data) onProgress?.(data.done);
        else if ('failure' in data) reject(new AppError(data.failure.code, data.failure.values));
        else resolve(data.result as Awaited<ReturnType<ArchiveJobs[Name]>>);
      };
    });
  } finally {
    listening.abort();
    worker.terminate();
  }
}

/** What cannot be removed now is dropped after the next start. */
async function removeWorkFolder(work: string): Promise<void> {
  await ignoreFailure(opfsFolder('scratch').then((folder) => folder.removeEntry(work, { recursive: true })));
}

async function inWorkFolder<Result>(run: (work: string) => Promise<Result>): Promise<Result> {
  const work = newId();
  try {
    return await run(work);
  } catch (error) {
    await removeWorkFolder(work);
    throw error;
  }
}

const forWorker = (source: ArchiveSource): GivenSource =>
  'uri' in source ? { path: source.path, blob: blobOf(source.uri) } : source;

export const archive: Archive = {
  pack: (_name, sources, job) =>
    inWorkFolder(async (work) => {
      const file = await inWorker('pack', { work, sources: sources.map(forWorker) }, job);
      setTimeout(() => removeWorkFolder(work), DOWNLOAD_GRACE_MS);
      return urlFor(file);
    }),
  list: (uri) => inWorker('list', { zip: blobOf(uri) }),
  read: (uri, entry) => inWorker('read', { zip: blobOf(uri), entry }),
  unpack: (uri, folder, entries, job) =>
    inWorkFolder(async (work) => {
      await inWorker('unpack', { work, zip: blobOf(uri), folder, entries }, job);
      return {
        differing: (names) => inWorker('differing', { work, names }),
        keep: (pairs) => inWorker('keep', { work, pairs }),
        discard: () => removeWorkFolder(work),
      };
    }),
};
