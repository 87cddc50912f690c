import { AppError } from '@/domain/errors';

import type { Archive, ArchiveSource, Job } from './archive.types';
import type { ArchiveJobs, GivenSource, GivenZip } from './archiveJobs';
import type { WorkerOrder, WorkerReply } from './archiveWorker';
import { blobOf, urlFor } from './blobUrls';
import { opfsFolder } from './fileStore.web';
import { newId } from './ids';

const WORKER_IDLE_MS = 5000;
/** A download reads its zip from our storage, and does not say when it has ended. */
const DOWNLOAD_GRACE_MS = 30 * 60_000;

let worker: Worker | undefined;
let running = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function stopWorker(): void {
  worker?.terminate();
  worker = undefined;
}

async function inWorker<Name extends keyof ArchiveJobs>(
  name: Name,
  input: Parameters<ArchiveJobs[Name]>[0],
  { onProgress, signal }: Job = {},
): Promise<Awaited<ReturnType<ArchiveJobs[Name]>>> {
  if (signal?.aborted) throw new AppError('transfer.errors.cancelled');
  clearTimeout(idleTimer);
  running += 1;
  worker ??= new Worker(new URL('./archiveWorker', window.location.href));
  const { port1, port2 } = new MessageChannel();
  const listening = new AbortController();
  try {
    worker.postMessage({ name, input } satisfies WorkerOrder, [port2]);
    signal?.addEventListener('abort', () => port1.postMessage('cancel'), { signal: listening.signal });
    return await new Promise<Awaited<ReturnType<ArchiveJobs[Name]>>>((resolve, reject) => {
      function fail(event: ErrorEvent): void {
        stopWorker();
        reject(new Error(event.message ?? 'The zip worker did not load'));
      }
      worker?.addEventListener('error', fail, { signal: listening.signal });
      port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
        if ('done' in data) onProgress?.(data.done);
        else if ('failure' in data) reject(new AppError(data.failure.code, data.failure.values));
        else resolve(data.result as Awaited<ReturnType<ArchiveJobs[Name]>>);
      };
    });
  } finally {
    listening.abort();
    port1.close();
    running -= 1;
    if (running === 0) idleTimer = setTimeout(stopWorker, WORKER_IDLE_MS);
  }
}

/** What cannot be removed now goes with the scratch folder at the next start. */
async function removeWorkFolder(work: string): Promise<void> {
  await Promise.allSettled([opfsFolder('scratch').then((folder) => folder.removeEntry(work, { recursive: true }))]);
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

const zipAt = (uri: string): GivenZip => ({ uri, blob: blobOf(uri) });

const forWorker = (source: ArchiveSource): GivenSource =>
  'uri' in source ? { path: source.path, blob: blobOf(source.uri) } : source;

export const archive: Archive = {
  pack: (_name, sources, job) =>
    inWorkFolder(async (work) => {
      const file = await inWorker('pack', { work, sources: sources.map(forWorker) }, job);
      setTimeout(() => removeWorkFolder(work), DOWNLOAD_GRACE_MS);
      return urlFor(file);
    }),
  list: (uri) => inWorker('list', { zip: zipAt(uri) }),
  read: (uri, entry) => inWorker('read', { zip: zipAt(uri), entry }),
  unpack: (uri, folder, entries, job) =>
    inWorkFolder(async (work) => {
      await inWorker('unpack', { work, zip: zipAt(uri), folder, entries }, job);
      return {
        differing: (names) => inWorker('differing', { work, names }),
        keep: (pairs) => inWorker('keep', { work, pairs }),
        discard: () => removeWorkFolder(work),
      };
    }),
};
