import type { Sql } from '@/services/db/sql';
import { settingRows } from '@/services/settings';
import type { Instant } from '@/types/time';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const SETTING = 'restoreUndo';

/** What undoing the last restore needs. It is written into the restored database before that goes live. */
export interface RestoreUndo {
  /** The earlier database, as a file of the media folder. */
  file: string;
  restoredAt: Instant;
}

export const weekAfter = (instant: Instant): Instant => new Date(Date.parse(instant) + WEEK_MS).toISOString();

export const undoEnds = ({ restoredAt }: RestoreUndo): Instant => weekAfter(restoredAt);

export const readRestoreUndo = async (sql: Sql): Promise<RestoreUndo | null> =>
  ((await settingRows.find(sql, SETTING))?.value as RestoreUndo | undefined) ?? null;

export async function writeRestoreUndo(sql: Sql, undo: RestoreUndo, earlierFiles: string[]): Promise<void> {
  await settingRows.upsert(sql, { id: SETTING, value: undo });
  await sql.run('INSERT INTO keptFiles SELECT value FROM json_each(?)', JSON.stringify([undo.file, ...earlierFiles]));
}

export const keptFiles = async (sql: Sql): Promise<string[]> =>
  (await sql.all<{ file: string }>('SELECT file FROM keptFiles')).map(({ file }) => file);

export async function clearRestoreUndo(sql: Sql): Promise<void> {
  await settingRows.remove(sql, SETTING);
  await sql.run('DELETE FROM keptFiles');
}
