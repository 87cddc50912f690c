import { limits, MEGABYTE } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { DATABASE_PATH, MEDIA_PATH } from '@/domain/transfer/layout';
import type { Manifest } from '@/domain/transfer/manifest';
import { openImage } from '@/services/db/copies';
import type { Connection } from '@/services/db/sql';
import { archive } from '@/services/device/archive';
import type { Job, MediaPair, Unpacked } from '@/services/device/archive/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { holdFiles, presentFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import { splitEnding } from '@/utils/fileNames';

import { checkDatabase } from './checkDatabase';
import { checkFormat1 } from './checkFormat1';
import { entryAt, readContents, type Contents } from './contents';

/** A backup or package that has passed every check, and has changed nothing yet. It can be applied once. */
export interface IncomingArchive {
  manifest: Manifest;
  /** Its database, in memory and in the current schema. */
  copy: Connection;
  files: string[];
  unpacked: Unpacked;
  discard(): Promise<void>;
}

async function checkSizes(contents: Contents): Promise<void> {
  const needed = [...contents.entries.values()].reduce((sum, { size }) => sum + size, 0);
  const { free } = await fileStore.space();
  if (needed > free) {
    const sizes = { needed: Math.ceil(needed / MEGABYTE), free: Math.floor(free / MEGABYTE) };
    throw new AppError('transfer.errors.tooLarge', sizes);
  }
  const { size } = entryAt(contents, DATABASE_PATH);
  if (size === 0) throw new AppError('transfer.errors.invalidData');
  if (size > limits.archiveDatabaseBytes) {
    throw new AppError('transfer.errors.databaseTooLarge', { limit: limits.archiveDatabaseBytes / MEGABYTE });
  }
}

/** Checks the whole of a backup or package, unpacking its files to a temporary place. */
export async function openArchive(uri: string, job?: Job): Promise<IncomingArchive> {
  const contents = await readContents(uri);
  const { manifest, root } = contents;
  await checkSizes(contents);
  const copy = await openImage(await archive.read(uri, entryAt(contents, DATABASE_PATH)));
  let unpacked: Unpacked | undefined;
  const discard = async (): Promise<void> => void (await Promise.all([unpacked?.discard(), copy.close()]));
  try {
    const lost = new Set(manifest.missingFiles);
    const files = (await checkDatabase(copy)).filter((file) => !lost.has(file));
    const entries = new Map(files.map((file) => [file, entryAt(contents, MEDIA_PATH + file)]));
    unpacked = await archive.unpack(uri, root + MEDIA_PATH, [...entries.values()], job);
    if (!manifest.entries) await checkFormat1(copy, entries, unpacked);
    return { manifest, copy, files, unpacked, discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

/**
 * File first, row second: moves the archive's files into the media folder, then has `commit` store the rows. A file
 * that is there already is used as it is; one whose name is taken by other bytes gets a new name, as all do with
 * `renameAll`. Whatever no row names afterwards is removed again.
 */
export async function withArchiveFiles<Result>(
  { files, unpacked }: IncomingArchive,
  { renameAll }: { renameAll: boolean },
  commit: (renamed: Map<string, string>) => Promise<Result>,
): Promise<Result> {
  const releases = [holdFiles(files)];
  try {
    const present = new Set(await presentFiles());
    const clashing = renameAll ? files : await unpacked.differing(files.filter((file) => present.has(file)));
    const renamed = new Map(clashing.map((file) => [file, newId() + splitEnding(file)[1]]));
    releases.push(holdFiles([...renamed.values()]));
    const moving = files.filter((file) => renamed.has(file) || !present.has(file));
    await unpacked.keep(moving.map((file): MediaPair => [file, renamed.get(file) ?? file]));
    return await commit(renamed);
  } finally {
    await Promise.all(releases.map((release) => release())).catch(reportProblem);
  }
}
