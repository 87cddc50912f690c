import { hasCode, toAppError, type AppError } from '@/domain/errors';
import { read } from '@/services/db/database';
import { observable } from '@/utils/observable';

import { reportProblem } from './problems';

interface Draft {
  value: unknown;
  store: () => Promise<unknown>;
}

export type SaveState = { status: 'saved' | 'saving' } | { status: 'failed'; error: AppError };

const SAVED: SaveState = { status: 'saved' };
const SAVING: SaveState = { status: 'saving' };

/** What the user has entered and the database does not have yet. It outlives the field that it was typed into. */
export const drafts = observable<ReadonlyMap<string, Draft>>(new Map());
export const saveState = observable<SaveState>(SAVED);

let running: Promise<AppError | null> | null = null;

export const draftValue = <Value>(key: string): Value | undefined => drafts.get().get(key)?.value as Value | undefined;

function forget(key: string, draft: Draft): void {
  if (drafts.get().get(key) !== draft) return;
  const rest = new Map(drafts.get());
  rest.delete(key);
  drafts.set(rest);
}

async function storeDraft(key: string, draft: Draft): Promise<AppError | null> {
  try {
    await draft.store();
    // This read queues behind the live queries, so the screens show the stored value before the draft is dropped.
    await read(async () => undefined);
  } catch (error) {
    if (!hasCode(error, 'common.errors.gone', 'audits.errors.completed', 'audits.errors.signed'))
      return toAppError(error);
    if (!hasCode(error, 'common.errors.gone')) reportProblem(error);
  }
  forget(key, draft);
  return null;
}

async function drain(): Promise<AppError | null> {
  const tried = new Set<Draft>();
  let failure: AppError | null = null;
  for (;;) {
    const next = [...drafts.get()].find(([, draft]) => !tried.has(draft));
    if (!next) break;
    tried.add(next[1]);
    failure = (await storeDraft(...next)) ?? failure;
  }
  running = null;
  const error = drafts.get().size > 0 ? failure : null;
  saveState.set(error ? { status: 'failed', error } : SAVED);
  return error;
}

function start(unannounced = false): Promise<AppError | null> {
  if (!unannounced && saveState.get().status === 'saved') saveState.set(SAVING);
  return (running ??= Promise.resolve().then(drain));
}

/**
 * Stores a value at once, with no delay in which the app could be killed. While a write is under way, only the newest value
 * of a key waits. A value that cannot be stored stays a draft, and is tried again with the next one.
 * `unannounced` is for what the user has not entered, and shows no "Saving".
 */
export function autosave<Value>(
  key: string,
  value: Value,
  store: (value: Value) => Promise<unknown>,
  { unannounced = false } = {},
): void {
  drafts.set(new Map(drafts.get()).set(key, { value, store: () => store(value) }));
  void start(unannounced);
}

/** Stores all drafts, or throws why it cannot. Whatever reads or freezes an audit as a whole calls this first. */
export async function flushDrafts(): Promise<void> {
  if (drafts.get().size === 0 && !running) return;
  const error = await start();
  if (error) throw error;
}
