import type { Sql } from '../sql';
import { readTracked, type TrackedTable } from './tracked';

const SAME_ROW = 'tableName = new.tableName AND rowKey = new.rowKey';

/**
 * Inserting into the view `newChanges` records a change. It has seen all that the thing's last change had. Adding or
 * deleting a row stands for all its fields.
 */
const RECORDER = `
CREATE VIEW newChanges AS SELECT tableName, rowKey, ownerId, field FROM changes WHERE false;
CREATE TRIGGER recordChange INSTEAD OF INSERT ON newChanges WHEN EXISTS (SELECT 1 FROM device) BEGIN
  UPDATE device SET counter = counter + 1;
  INSERT INTO changes
  SELECT new.tableName, new.rowKey, new.field, new.ownerId, id, counter,
    coalesce(author, (SELECT value ->> '$' FROM settings WHERE settings.id = 'auditorName'), ''),
    json_patch((
      SELECT json_group_object(key, latest) FROM (
        SELECT key, max(value) AS latest FROM changes, json_each(seen)
        WHERE ${SAME_ROW} AND (new.field = '' OR field IN ('', new.field)) GROUP BY key)
    ), json_object(id, counter))
  FROM device WHERE true
  ON CONFLICT DO UPDATE SET device = excluded.device, counter = excluded.counter, author = excluded.author, seen = excluded.seen;
  DELETE FROM changes WHERE new.field = '' AND ${SAME_ROW} AND field <> '';
  UPDATE changes SET ownerId = new.ownerId WHERE ${SAME_ROW} AND ownerId <> new.ownerId;
END;
CREATE TRIGGER forgetPartsOfAudit AFTER DELETE ON audits BEGIN
  DELETE FROM changes WHERE ownerId = old.id AND tableName <> 'audits';
END;`;

const listed = (row: string, columns: string[]): string => columns.map((column) => `${row}."${column}"`).join();
const differs = (columns: string[]): string => `(${listed('old', columns)}) IS NOT (${listed('new', columns)})`;

/** The first three columns of `newChanges`. */
const refOf = ({ name, key, owner }: TrackedTable, row: string): string =>
  `'${name}', json_array(${listed(row, key)}), ${owner ? `coalesce(${row}.${owner.column}, '')` : `''`}`;

/** The built-in catalogues come with the app, and are nobody's work. */
const isWork = ({ name }: TrackedTable, row: string): string => (name === 'catalogues' ? `NOT ${row}.builtIn` : 'true');

function triggersOf(table: TrackedTable): string {
  const { name, key, fields } = table;
  const changed = Object.entries({ '': key, ...fields }).map(
    ([field, own]) => `iif(${differs(own)}, '${field}', NULL)`,
  );
  const watched = [...key, ...Object.values(fields).flat()].map((column) => `"${column}"`);
  return `
CREATE TRIGGER ${name}Added AFTER INSERT ON ${name} WHEN ${isWork(table, 'new')} BEGIN
  INSERT INTO newChanges VALUES (${refOf(table, 'new')}, '');
END;
CREATE TRIGGER ${name}Changed AFTER UPDATE OF ${watched.join()} ON ${name} WHEN ${isWork(table, 'new')} BEGIN
  INSERT INTO newChanges SELECT ${refOf(table, 'old')}, '' WHERE ${differs(key)};
  INSERT INTO newChanges SELECT ${refOf(table, 'new')}, value FROM json_each(json_array(${changed.join()}))
  WHERE value IS NOT NULL;
END;
CREATE TRIGGER ${name}Deleted AFTER DELETE ON ${name} WHEN ${isWork(table, 'old')} BEGIN
  INSERT INTO newChanges VALUES (${refOf(table, 'old')}, '');
END;`;
}

/** Rows without a record get one that no other device has seen. */
const baselineOf = (table: TrackedTable): string => `
INSERT OR IGNORE INTO changes (tableName, rowKey, ownerId, field, device, counter, author, seen)
SELECT ${refOf(table, 'own')}, '', device.id, 0, '', json_object(device.id, 0)
FROM ${table.name} own, device WHERE ${isWork(table, 'own')};`;

/** Ends a migration: from now on the database records each change to the tables that it has. */
export async function startRecording(sql: Sql): Promise<void> {
  const tables = [...(await readTracked(sql)).values()];
  await sql.script([RECORDER, ...tables.map(triggersOf), ...tables.map(baselineOf)].join(''));
}
