import { unlessDamaged } from '@/services/db/damage';
import type { Sql } from '@/services/db/sql';
import { isFileColumn, readColumns } from '@/services/db/structure';
import { fileStore } from '@/services/device/fileStore';

/** Every media file that a row names. They come as one row, since thousands of rows are slow to hand over. */
export async function namedFiles(sql: Sql): Promise<string[]> {
  const found = await sql.first<{ files: string }>('SELECT json_group_array(DISTINCT file) AS files FROM mediaFiles');
  return JSON.parse(found?.files ?? '[]') as string[];
}

/** Where damage hides which files are meant, all of them are. */
export const orAllFiles = async (named: Promise<string[]>): Promise<string[]> =>
  (await unlessDamaged(named)) ?? fileStore.list();

/** Makes the rows name other files. */
export async function renameFiles(sql: Sql, renamed: Map<string, string>): Promise<void> {
  if (renamed.size === 0) return;
  for (const [table, columns] of await readColumns(sql)) {
    for (const column of columns.filter(isFileColumn)) {
      await sql.run(
        `WITH renamed AS MATERIALIZED (SELECT value ->> 0 AS old, value ->> 1 AS new FROM json_each(?))
         UPDATE ${table} SET ${column} = renamed.new FROM renamed WHERE ${column} = renamed.old`,
        JSON.stringify([...renamed]),
      );
    }
  }
}
