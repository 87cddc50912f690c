import type { TextKey } from '@/config/texts';
import { autosave, drafts } from '@/services/autosave';
import { write } from '@/services/db/database';
import { liveQuery, queryKey } from '@/services/db/liveQuery';
import type { Sql } from '@/services/db/sql';
import { table } from '@/services/db/table';
import { audits } from '@/services/db/tables';

/** Which form, pad or editor is meant. All of it must survive JSON. */
export interface Work {
  /** The kind of form and what it is for, as `point:<id>`. A dialog within an editor is `<the editor's id>/<name>`. */
  id: string;
  /** What it is offered as. */
  label: TextKey;
  /** The row that is being edited. The work goes when that does. */
  row?: { table: string; id: string; column?: string };
  /** What it takes to open its dialog again. */
  target?: unknown;
}

export interface UnsavedWork extends Work {
  /** The screen that it was entered on. */
  route: { name: string; params?: { auditId?: string } };
  value: unknown;
}

type WorkById = ReadonlyMap<string, UnsavedWork>;

const DRAFT = 'unsaved:';
const NONE: WorkById = new Map();
const rows = table<{ id: string; withinAudit: string | null; content: UnsavedWork }>('unsavedWork', {
  json: ['content'],
});

const isOrphan = async (sql: Sql, { row }: Work): Promise<boolean> =>
  row !== undefined && !(await sql.first(`SELECT 1 FROM ${row.table} WHERE ${row.column ?? 'id'} = ?`, row.id));

/** Leaves out work whose row is gone. That is kept until the next start, since the deletion may be undone. */
async function readStored(sql: Sql): Promise<WorkById> {
  const found = new Map<string, UnsavedWork>();
  for (const { id, content } of await rows.select(sql)) if (!(await isOrphan(sql, content))) found.set(id, content);
  return found;
}

function withChange(all: WorkById, id: string, work: UnsavedWork | null): WorkById {
  const changed = new Map(all);
  if (work) changed.set(id, work);
  else changed.delete(id);
  return changed;
}

const withDrafts = (stored: WorkById): WorkById =>
  [...drafts.get()]
    .filter(([key]) => key.startsWith(DRAFT))
    .reduce((all, [key, { value }]) => withChange(all, key.slice(DRAFT.length), value as UnsavedWork | null), stored);

const shownWork = Object.assign((sql: Sql) => readStored(sql), { present: withDrafts });
const live = liveQuery(shownWork);
// Ending work goes by what is known here, also while no screen shows it.
live.retain();

export const readUnsavedWork = async (sql: Sql): Promise<WorkById> => withDrafts(await readStored(sql));

/** Followed from the start on, so that a form has its entries in its first render. */
export const unsavedWork = { subscribe: live.subscribe, get: (): WorkById => live.get().value ?? NONE };

async function store(sql: Sql, id: string, content: UnsavedWork | null): Promise<void> {
  if (!content) return rows.remove(sql, id);
  const auditId = content.route.params?.auditId;
  await rows.upsert(sql, { id, withinAudit: auditId ? (await audits.get(sql, auditId)).id : null, content });
}

function change(id: string, work: UnsavedWork | null): void {
  live.set({ value: withChange(unsavedWork.get(), id, work) });
  autosave(DRAFT + id, work, () => write((sql) => store(sql, id, work), queryKey(shownWork)), { unannounced: true });
}

export const keepWork = (work: UnsavedWork): void => change(work.id, work);

export function forgetWork(id: string): void {
  if (unsavedWork.get().has(id)) change(id, null);
}

/** Forgets it together with the dialogs within it. */
export function endWork(id: string): void {
  for (const other of unsavedWork.get().keys()) if (`${other}/`.startsWith(`${id}/`)) forgetWork(other);
}

export function dropOrphanedWork(): Promise<void> {
  return write(async (sql) => {
    for (const { id, content } of await rows.select(sql)) if (await isOrphan(sql, content)) await rows.remove(sql, id);
  });
}

/** For a copy of the database that leaves the device. */
export const removeUnsavedWork = (copy: Sql): Promise<unknown> => copy.run('DELETE FROM unsavedWork');
