import type { Instant } from '@/types/time';
import { now } from '@/utils/dates';

import type { Sql } from '../sql';

/** How far a database had got with its changes. */
export interface DeviceMark {
  id: string;
  counter: number;
}

export const readDeviceMark = (sql: Sql): Promise<DeviceMark | null> => sql.first('SELECT id, counter FROM device');

const NEW_ID = 'lower(hex(randomblob(8)))';

/** Due when work is thrown away. Under the old name, later changes would seem to have been made in knowledge of it. */
export async function renewIdentity(sql: Sql): Promise<void> {
  await sql.run(`UPDATE device SET id = ${NEW_ID}`);
}

/** Follows `stopRecording` when a backup goes live: a new device, all of whose work is in a backup. */
export async function becomeNewDevice(copy: Sql): Promise<void> {
  await copy.run(`INSERT INTO device (id) VALUES (${NEW_ID})`);
}

/** For an archive's database, where nothing that the app does is the user's work. */
export async function stopRecording(copy: Sql): Promise<void> {
  await copy.run('DELETE FROM device');
}

/** For a package from before the record. Under a name that stays the same, it is known again when it comes again. */
export async function nameBaseline(copy: Sql, name: string): Promise<void> {
  await copy.run('UPDATE changes SET device = ?, seen = json_object(?, 0) WHERE counter = 0', name, name);
}

/** Within a transaction: the changes that `work` makes bear this name in place of the auditor's. */
export async function recordedAs<Result>(sql: Sql, author: string, work: () => Promise<Result>): Promise<Result> {
  await sql.run('UPDATE device SET author = ?', author);
  const result = await work();
  await sql.run('UPDATE device SET author = NULL');
  return result;
}

/** Ends every transaction, and notes when the first change after the last backup was made. */
export async function noteWaitingWork(sql: Sql): Promise<void> {
  await sql.run('UPDATE device SET waitingSince = ? WHERE waitingSince IS NULL AND counter > backedUp', now());
}

/** What was changed after the mark has been waiting since the backup was made. */
export async function noteBackedUp(sql: Sql, { id, counter }: DeviceMark, madeAt: Instant): Promise<void> {
  await sql.run(
    'UPDATE device SET backedUp = ?, waitingSince = iif(counter > ?, ?, NULL) WHERE id = ?',
    ...[counter, counter, madeAt, id],
  );
}
