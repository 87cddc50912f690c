import type { Archive, ArchiveSource } from './types';
import { holding } from './web/holding';
import type { ArchiveJobs, GivenSource } from './web/jobs';
import { blobOf } from '../files/web/blobUrls';
import { opfsFolder, removeWorkFolder, temporaryUrl } from '../fileStore/index.web';
import { newId } from '../ids';
import { workerClient, type WorkerClient } from '../worker/web/workerClient';

/** Each job has a worker of its own, since only ending a worker gives its memory back at once. */
const inWorker: WorkerClient<ArchiveJobs>['run'] = (name, input, job) => {
  const worker = workerClient<ArchiveJobs>(() => new Worker(new URL('./web/archiveWorker', window.location.href)));
  return worker.run(name, input, job).finally(worker.stop);
};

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
      const { zip } = await inWorker('pack', { work, sources: sources.map(forWorker) }, job);
      return temporaryUrl(zip, work);
    }),
  packWithManifest: (_name, sources, manifest, job) =>
    inWorkFolder(async (work) => {
      const packed = await inWorker('pack', { work, sources: sources.map(forWorker), manifest }, job);
      return { uri: temporaryUrl(packed.zip, work), manifest: packed.manifest! };
    }),
  list: (uri) => inWorker('list', { zip: blobOf(uri) }),
  read: (uri, entry) => inWorker('read', { zip: blobOf(uri), entry }),
  unpack: (uri, folder, entries, job) =>
    inWorkFolder(async (work) => {
      await inWorker('unpack', { work, zip: blobOf(uri), folder, entries }, job);
      return {
        async readStart(name, length) {
          const unpacked = await (await opfsFolder('scratch')).getDirectoryHandle(work);
          const handle = await unpacked.getFileHandle(name);
          return new Uint8Array(await (await holding(handle, handle.getFile())).slice(0, length).arrayBuffer());
        },
        differing: (names) => inWorker('differing', { work, names }),
        keep: (pairs) => inWorker('keep', { work, pairs }),
        discard: () => removeWorkFolder(work),
      };
    }),
};
