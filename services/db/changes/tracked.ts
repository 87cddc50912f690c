import { groupBy } from '@/utils/collections';

import type { Sql } from '../sql';
import { readColumns } from '../structure';

/** Tables that stay on the device, hold copies, or change only together with a row of another table. */
const UNTRACKED_TABLES = [
  ...['changes', 'device', 'settings', 'logos', 'keptFiles', 'unsavedWork', 'auditUndos', 'auditUndoFiles'],
  ...['earlierAnswers', 'elements', 'questions'],
];

/** Columns that are computed from others, or that say how this device is getting on. */
const UNTRACKED_COLUMNS: Partial<Record<string, string[]>> = {
  audits: [
    ...['percent', 'grade', 'band', 'answered', 'evaluated', 'total', 'scopeResults', 'incomplete'],
    ...['history', 'searchText', 'lastSlot', 'pointCounter', 'updatedAt'],
  ],
  answers: ['updatedAt'],
  openPoints: ['origin'],
  shots: ['resumptions', 'cleaned'],
};

/** Columns that make sense only together, and so are one field. */
const JOINT_COLUMNS: Partial<Record<string, Record<string, string[]>>> = {
  audits: { state: ['state', 'completedAt'], productGroup: ['productGroupId', 'productGroupName'] },
  answers: { rating: ['rating', 'notEvaluated', 'notYetDue'] },
  photos: {
    place: ['questionId', 'scope'],
    picture: ['baseFile', 'baseWidth', 'baseHeight', 'edits', 'file', 'width', 'height', 'reportFile', 'thumbFile'],
  },
  reportPictures: { picture: ['file', 'largeFile', 'edits', 'blackedOutOn'] },
  shownPoints: { place: ['questionId', 'scope'] },
  inks: { place: ['questionId', 'scope', 'noteId'] },
  notes: { place: ['questionId', 'scope'] },
  documents: { content: ['file', 'mime', 'sizeBytes', 'addedAt'] },
};

/** A table whose changes are recorded: any, with each column as a field, unless this file says otherwise. */
export interface TrackedTable {
  name: string;
  key: string[];
  owner: Owner | null;
  fields: Record<string, string[]>;
}

export interface Owner {
  kind: 'audit' | 'point';
  column: string;
}

/** What a table's rows are parts of, and the column that names it. */
export function ownerOf(table: string, columns: string[]): Owner | null {
  if (table === 'audits') return { kind: 'audit', column: 'id' };
  if (table === 'openPoints') return { kind: 'point', column: 'id' };
  if (columns.includes('auditId')) return { kind: 'audit', column: 'auditId' };
  return columns.includes('pointId') ? { kind: 'point', column: 'pointId' } : null;
}

export async function readTracked(sql: Sql): Promise<Map<string, TrackedTable>> {
  const keyColumns = await sql.all<{ owner: string; name: string }>(
    `SELECT tables.name AS owner, columns.name FROM sqlite_master tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND pk ORDER BY pk`,
  );
  const keys = groupBy(keyColumns, ({ owner }) => owner);
  const tracked = new Map<string, TrackedTable>();
  for (const [name, columns] of await readColumns(sql)) {
    const key = keys.get(name)?.map((column) => column.name);
    if (!key || UNTRACKED_TABLES.includes(name)) continue;
    const joint = JOINT_COLUMNS[name] ?? {};
    const taken = [...key, ...(UNTRACKED_COLUMNS[name] ?? []), ...Object.values(joint).flat()];
    const single = columns.filter((column) => !taken.includes(column)).map((column) => [column, [column]]);
    tracked.set(name, {
      name,
      key,
      owner: ownerOf(name, columns),
      fields: { ...joint, ...Object.fromEntries(single) },
    });
  }
  return tracked;
}
