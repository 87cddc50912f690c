import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { translator } from '@/config/texts';
import { outcomeOf } from '@/domain/merge/outcome';
import { DATABASE_NAME } from '@/services/db/database';
import {
  importPackage,
  makeBackup,
  makePackage,
  mergePackage,
  openArchive,
  previewArchive,
  restoreBackup,
} from '@/services/transfer/transfers';

import { disk } from '../standIns/disk';
import { incomingFile } from '../standIns/picker';
import { rowsOf, sha256 } from './zips';

const t = translator('en');

export const bytesOf = ({ uri }) => readFileSync(fileURLToPath(uri));

export const backupBytes = async (job?) => bytesOf((await makeBackup(t, job)).file);
export const packageBytes = async (auditId, withNotes?) =>
  bytesOf((await makePackage(auditId, t, undefined, withNotes)).file);

/** Checks a backup or package, and drops what was unpacked after `use`. */
export async function withArchive(bytes, work, job?) {
  const archive = await openArchive((await incomingFile('archive.zip', bytes)).uri, job);
  try {
    return await work(archive);
  } finally {
    await archive.discard();
  }
}

export const restoreFrom = (bytes, job?) => withArchive(bytes, restoreBackup, job);
export const importFrom = (bytes, choice = 'add') => withArchive(bytes, (archive) => importPackage(archive, choice, t));

/** `choose` answers each conflict; by default there must be none without a preset. Returns the plan and its outcome. */
export const mergeFrom = (bytes, choose = (_conflict) => undefined, mayReopen = true) =>
  withArchive(bytes, async (archive) => {
    const { merge: plan } = await previewArchive(archive);
    const choices = Object.fromEntries(plan?.conflicts.map((conflict) => [conflict.id, choose(conflict)]) ?? []);
    await mergePackage(archive, { choices, mayReopen });
    return { ...plan, ...outcomeOf(plan, choices) };
  });

/** Every row, and every media file's hash, as they are on the disk. */
export function storedState() {
  const media = disk.folder('data/media');
  return {
    rows: rowsOf(readFileSync(path.join(disk.folder('data'), DATABASE_NAME))),
    files: Object.fromEntries(readdirSync(media).map((name) => [name, sha256(readFileSync(path.join(media, name)))])),
  };
}
