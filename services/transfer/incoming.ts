import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { limits, MEGABYTE } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { DATABASE_PATH, MEDIA_PATH } from '@/domain/transfer/layout';
import type { Manifest } from '@/domain/transfer/manifest';
import { nameBaseline } from '@/services/db/changes/device';
import { openImage } from '@/services/db/copies';
import { read } from '@/services/db/database';
import type { Connection, Sql } from '@/services/db/sql';
import { archive } from '@/services/device/archive';
import type { ArchiveEntry, Job, MediaPair, Unpacked } from '@/services/device/archive/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { holdFiles, presentFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import { splitEnding } from '@/utils/fileNames';

import { checkDatabase } from './checkDatabase';
import { checkFormat1 } from './checkFormat1';
import { entryAt, readContents, type Contents } from './contents';

interface Batch {
  files: string[];
  unpacked: Unpacked;
}

/** A backup or package that has passed every check, and has changed nothing yet. It can be applied once. */
export interface IncomingArchive {
  manifest: Manifest;
  /** Its database, in memory and in the current schema. */
  copy: Connection;
  files: string[];
  /** Unpacks and checks those of the files that are not unpacked yet. Returns all that are. */
  unpack(files: string[], job?: Job): Promise<Batch[]>;
  /** One small file, to show it. */
  readFile(file: string): Promise<Uint8Array>;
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

/** The files that the device has of a package's audit. A merge does without their copies in the package. */
async function filesAtHand(copy: Sql, { kind, entries }: Manifest): Promise<Set<string>> {
  const audit = kind === 'package' && entries && (await copy.first<{ id: string }>('SELECT id FROM audits'));
  if (!audit) return new Set();
  const own = await read((sql) => sql.all<{ file: string }>('SELECT file FROM mediaFiles WHERE auditId = ?', audit.id));
  return new Set(own.map(({ file }) => file));
}

/** Checks a backup or package, unpacking its files to a temporary place. Those at hand wait until they are needed. */
export async function openArchive(uri: string, job?: Job): Promise<IncomingArchive> {
  const contents = await readContents(uri);
  const { manifest, root } = contents;
  await checkSizes(contents);
  const image = await archive.read(uri, entryAt(contents, DATABASE_PATH));
  const baseline = manifest.kind === 'package' && !manifest.entries && bytesToHex(sha256(image)).slice(0, 16);
  const copy = await openImage(image);
  const entryOf = (file: string): ArchiveEntry => entryAt(contents, MEDIA_PATH + file);
  const batches: Batch[] = [];

  async function unpack(wanted: string[], progress?: Job): Promise<Batch[]> {
    const done = new Set(batches.flatMap(({ files }) => files));
    const files = wanted.filter((file) => !done.has(file));
    if (files.length > 0 || batches.length === 0) {
      batches.push({ files, unpacked: await archive.unpack(uri, root + MEDIA_PATH, files.map(entryOf), progress) });
    }
    return batches;
  }

  async function discard(): Promise<void> {
    await Promise.all([...batches.map(({ unpacked }) => unpacked.discard()), copy.close()]);
  }

  try {
    const lost = new Set(manifest.missingFiles);
    const files = (await checkDatabase(copy)).filter((file) => !lost.has(file));
    const entries = new Map(files.map((file) => [file, entryOf(file)]));
    const atHand = await filesAtHand(copy, manifest);
    const [{ unpacked }] = (await unpack(
      files.filter((file) => !atHand.has(file)),
      job,
    )) as [Batch];
    if (!manifest.entries) await checkFormat1(copy, entries, unpacked);
    if (baseline) await nameBaseline(copy, baseline);
    return { manifest, copy, files, unpack, readFile: async (file) => archive.read(uri, entryOf(file)), discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

/**
 * What to do about a file whose name the media folder has: `trust` that it is the same, or `compare` the bytes and
 * give it a new name if they differ. With `renameAll` every file gets one.
 */
type Naming = 'trust' | 'compare' | 'renameAll';

/**
 * File first, row second: moves the archive's files into the media folder, then has `commit` store the rows. Whatever
 * no row names afterwards is removed again.
 */
export async function withArchiveFiles<Result>(
  incoming: IncomingArchive,
  naming: Naming,
  commit: (renamed: Map<string, string>) => Promise<Result>,
): Promise<Result> {
  const releases = [holdFiles(incoming.files)];
  try {
    const present = new Set(await presentFiles());
    const needed = incoming.files.filter((file) => naming !== 'trust' || !present.has(file));
    const renamed = new Map<string, string>();
    for (const { files, unpacked } of await incoming.unpack(needed)) {
      const taken = naming === 'compare' ? files.filter((file) => present.has(file)) : [];
      const differing = taken.length > 0 ? await unpacked.differing(taken) : [];
      for (const file of naming === 'renameAll' ? files : differing) renamed.set(file, newId() + splitEnding(file)[1]);
      releases.push(holdFiles([...renamed.values()]));
      const moving = files.filter((file) => renamed.has(file) || !present.has(file));
      await unpacked.keep(moving.map((file): MediaPair => [file, renamed.get(file) ?? file]));
    }
    return await commit(renamed);
  } finally {
    await Promise.all(releases.map((release) => release())).catch(reportProblem);
  }
}
