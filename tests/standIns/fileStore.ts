import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk } from './disk';

const mediaPath = (name) => path.join(disk.folder('data/media'), name);

function writing(step) {
  disk.beforeStep(step);
  if (disk.full) throw new Error('ENOSPC: no space left on device');
}

export const fileStore = {
  async put(name, sourceUri) {
    writing('put');
    fs.copyFileSync(fileURLToPath(sourceUri), mediaPath(`${name}.part`));
    disk.beforeStep('move');
    fs.renameSync(mediaPath(`${name}.part`), mediaPath(name));
    return fs.statSync(mediaPath(name)).size;
  },
  uri: async (name) => pathToFileURL(mediaPath(name)).href,
  list: async () => fs.readdirSync(mediaPath('')),
  async remove(name) {
    disk.beforeStep('remove');
    fs.rmSync(mediaPath(name), { force: true });
  },
  sizeOf: async (uri) => fs.statSync(fileURLToPath(uri)).size,
  readBytes: async (uri, length, start = 0) =>
    new Uint8Array(fs.readFileSync(fileURLToPath(uri)).subarray(start).subarray(0, length)),
  readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
  async scratch(name, content) {
    writing('scratch');
    const file = path.join(disk.folder(`scratch/${randomUUID()}`), name);
    fs.writeFileSync(file, content);
    return pathToFileURL(file).href;
  },
  async release(uri) {
    if (!fileURLToPath(uri).startsWith(disk.folder('data'))) fs.rmSync(fileURLToPath(uri), { force: true });
  },
  async findLeftovers() {
    const found = fs.readdirSync(disk.folder('scratch')).map((name) => path.join(disk.folder('scratch'), name));
    return async () => found.forEach((entry) => fs.rmSync(entry, { recursive: true, force: true }));
  },
  space: async () => ({
    used: fs.readdirSync(mediaPath('')).reduce((sum, name) => sum + fs.statSync(mediaPath(name)).size, 0),
    free: disk.full ? 0 : 64 * 2 ** 30,
  }),
};
