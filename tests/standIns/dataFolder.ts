import { renameSync } from 'node:fs';
import path from 'node:path';

import { disk } from './disk';

export const claimDataFolder = async () => disk.folder('data');

export async function moveDatabase(name, newName) {
  disk.beforeStep(`move ${name}`);
  renameSync(path.join(disk.folder('data'), name), path.join(disk.folder('data'), newName));
}
