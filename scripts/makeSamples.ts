import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ARCHIVE_FORMAT } from '@/domain/transfer/manifest';
import { closeDatabase } from '@/services/db/database';
import { SCHEMA_VERSION } from '@/services/db/migrations';
import { stuckShots } from '@/services/photos/shots';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, packageBytes } from '@/tests/support/archives';
import { freshDevice } from '@/tests/support/device';
import { addWaitingShot, fillDevice } from '@/tests/support/fullDevice';
import { rezipped } from '@/tests/support/zips';

/** Writes the samples of the current format and schema. Those of a released version are never made again. */
async function main() {
  const folder = path.join(__dirname, `../tests/samples/format-${ARCHIVE_FORMAT}-schema-${SCHEMA_VERSION}`);
  mkdirSync(folder, { recursive: true });
  // Deflated, to keep them small.
  const store = async (name: string, bytes: Buffer) =>
    writeFileSync(path.join(folder, name), await rezipped(bytes, () => {}, 'DEFLATE'));

  await freshDevice();
  const { freeze, steps } = await fillDevice();
  await store('package.zip', await packageBytes(freeze));
  stuckShots.set(new Set([await addWaitingShot(steps)]));
  await store('backup.zip', await backupBytes());
  await closeDatabase();
  disk.destroy();
  console.log(`Wrote ${path.relative(process.cwd(), folder)}`);
}

void main();
