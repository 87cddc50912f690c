import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipped } from './zips';

/** An archive that version 1.0.0 wrote. */
export const release1Sample = (name: 'backup' | 'package') =>
  readFileSync(path.join(__dirname, `../samples/format-1-schema-1/${name}.zip`));

/** Lays out the storage in `root` as version 1.0.0 left it: its database file and media, which a backup holds as they are. */
export async function installRelease1(root) {
  const { 'manifest.json': _manifest, ...files } = await unzipped(release1Sample('backup'));
  mkdirSync(path.join(root, 'data/media'), { recursive: true });
  for (const [name, bytes] of Object.entries(files)) writeFileSync(path.join(root, 'data', name), bytes);
}
