import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { listZip, readZip, readZipEntry, writeZip } from '@/services/device/archive/web/zipStreams';

import { disk } from './disk';

const mediaPath = (name) => path.join(disk.folder('data/media'), name);

const sourceOf = (file) => new Blob([fs.readFileSync(file)]);
const blobOf = ({ uri, mediaFile }) => sourceOf(uri ? fileURLToPath(uri) : mediaPath(mediaFile));

function sinkOf(file, step) {
  disk.beforeStep(step);
  fs.writeFileSync(file, '');
  return {
    write(chunk) {
      if (disk.full) throw new Error('ENOSPC: no space left on device');
      fs.appendFileSync(file, chunk);
    },
    close() {},
  };
}

async function inWorkFolder(work) {
  const folder = disk.folder(`scratch/${randomUUID()}`);
  const discard = async () => fs.rmSync(folder, { recursive: true, force: true });
  try {
    return await work((name) => path.join(folder, name), discard);
  } catch (error) {
    await discard();
    throw error;
  }
}

const packWithManifest = (name, sources, manifest, job) =>
  inWorkFolder(async (place) => {
    const inputs = sources.map((source) => ({ path: source.path, open: async () => blobOf(source) }));
    const listed = await writeZip({ inputs, manifest }, sinkOf(place(name), 'pack'), job);
    return { uri: pathToFileURL(place(name)).href, manifest: listed };
  });

/** The browser's zip code, on this machine's files. */
export const archive = {
  pack: async (name, sources, job) => (await packWithManifest(name, sources, undefined, job)).uri,
  packWithManifest,
  list: (uri) => listZip(sourceOf(fileURLToPath(uri))),
  read: (uri, entry) => readZipEntry(sourceOf(fileURLToPath(uri)), entry),
  unpack: (uri, folder, entries, job) =>
    inWorkFolder(async (place, discard) => {
      const open = async (entry) => sinkOf(place(entry.path.slice(folder.length)), 'unpack');
      await readZip(sourceOf(fileURLToPath(uri)), entries, open, job);
      return {
        readStart: async (name, length) => fs.readFileSync(place(name)).subarray(0, length),
        differing: async (names) =>
          names.filter((name) => !fs.readFileSync(place(name)).equals(fs.readFileSync(mediaPath(name)))),
        async keep(pairs) {
          for (const [name, mediaFile] of pairs) {
            disk.beforeStep('keep');
            fs.renameSync(place(name), mediaPath(mediaFile));
          }
        },
        discard,
      };
    }),
};
