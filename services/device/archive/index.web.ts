import { ignoreFailure } from '@/utils/promises';

import type { Archive, ArchiveSource } from './types';
import type { ArchiveJobs, GivenSource } from './web/jobs';
import { blobOf, urlFor } from '../files/web/blobUrls';
import { opfsFolder } from '../fileStore/index.web';
import { newId } from '../ids';
import { workerClient, type WorkerClient } from '../worker/web/workerClient';

/** A download reads its zip from our storage, and does not say when it has ended. */
const DOWNLOAD_GRACE_MS = 30 * 60_000;

/** Each job has a worker of its own, since only ending a worker gives its memory back at once. */
const inWorker: WorkerClient<ArchiveJobs>['run'] = (name, input, job) => {
  const worker = workerClient<ArchiveJobs>(() => new Worker(new URL('./web/archiveWorker', window.location.href)));
  return worker.run(name, input, job).finally(worker.stop);
};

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
