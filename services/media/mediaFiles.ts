import { toAppError } from '@/domain/errors';
import { read } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { jobQueue } from '@/utils/jobQueue';
import { forEachFile, ignoreFailure } from '@/utils/promises';

/** Files that must stay although no row may name them: on their way in, being exported, or awaiting an undo. */
const holds = new Set<{ files: Set<string>; undoOf?: string | null }>();

const isHeld = (file: string): boolean =>
  [...holds].some(({ files }) => files.has(file.replace(/\.(part|crswap)$/, '')));

/**
 * Removing a file takes time, in which a row can come to name it again. So a hold is released in this queue too: every
 * removal that was queued before the release still sees the hold.
 */
const removing = jobQueue();

/** Between two turns of a long removal, those of other work get theirs. */
const FILES_PER_TURN = 200;

async function unnamedAmong(files: string[]): Promise<string[]> {
  const unnamed = await read((sql) =>
    sql.all<{ file: string }>(
      `SELECT value AS file FROM json_each(?) EXCEPT SELECT file FROM mediaFiles EXCEPT SELECT file FROM keptFiles`,
      JSON.stringify(files.filter((file) => !isHeld(file))),
    ),
  );
  return unnamed.map(({ file }) => file);
}

const removeUnheld = (files: string[]): Promise<void> =>
  forEachFile(files, async (file) => isHeld(file) || fileStore.remove(file));

/** Removes those of the files that no row names and nothing holds. Call it after the rows are gone. */
export async function discardFiles(files: string[]): Promise<void> {
  const doubtful = files.length > FILES_PER_TURN ? await removing.run(() => unnamedAmong(files)) : files;
  for (let start = 0; start < doubtful.length; start += FILES_PER_TURN) {
    await removing.run(async () => removeUnheld(await unnamedAmong(doubtful.slice(start, start + FILES_PER_TURN))));
  }
}

/** The media folder's files, none of which is just being removed. */
export const presentFiles = (): Promise<string[]> => removing.run(() => fileStore.list());

/** Keeps files until the returned function is called, which discards those that no row names by then. */
export function holdFiles(files: string[], undoOf?: string | null): () => Promise<void> {
  const hold = { files: new Set(files), undoOf };
  holds.add(hold);
  return async () => {
    await removing.run(async () => holds.delete(hold));
    await discardFiles(files);
  };
}

export interface NewFile {
  file: string;
  size: number;
}

/**
 * File first, row second: `work` copies files into the media folder with `add`, then commits the rows that name them.
 * If it fails, the files are removed again.
 */
export async function withNewFiles<Result>(
  work: (add: (sourceUri: string, extension: string) => Promise<NewFile>) => Promise<Result>,
): Promise<Result> {
  const hold = { files: new Set<string>() };
  holds.add(hold);
  try {
    return await work(async (sourceUri, extension) => {
      const file = `${newId()}.${extension}`;
      hold.files.add(file);
      return { file, size: await fileStore.put(file, sourceUri) };
    });
  } catch (error) {
    holds.delete(hold);
    // What cannot be removed now goes with the next sweep.
    await ignoreFailure(discardFiles([...hold.files]));
    throw toAppError(error);
  } finally {
    holds.delete(hold);
  }
}

/** Like `withNewFiles`, for files that no row will name: they go when the work ends. */
export const withPassingFiles: typeof withNewFiles = async (work) => {
  const files: string[] = [];
  const result = await withNewFiles((add) =>
    work(async (...source) => {
      const added = await add(...source);
      files.push(added.file);
      return added;
    }),
  );
  await ignoreFailure(discardFiles(files));
  return result;
};

/** A change that can be taken back until it is settled. */
export interface Undoable {
  undo: () => Promise<void>;
  settle?: () => Promise<void>;
}

/** For deleted rows: their files stay until the chance to undo has passed, or their audit is deleted. */
export function undoableDeletion(auditId: string | null, files: string[], restore: () => Promise<unknown>): Undoable {
  const settle = holdFiles(files, auditId);
  return { undo: async () => void (await restore().finally(settle)), settle };
}

/** All files of an audit that is being deleted, those awaiting an undo included. */
export async function surrenderFilesOf(sql: Sql, auditId: string): Promise<string[]> {
  const files = (await sql.all<{ file: string }>('SELECT file FROM mediaFiles WHERE auditId = ?', auditId)).map(
    ({ file }) => file,
  );
  const undoHolds = [...holds].filter(({ undoOf }) => undoOf === auditId);
  for (const hold of undoHolds) holds.delete(hold);
  return [...files, ...undoHolds.flatMap((hold) => [...hold.files])];
}
