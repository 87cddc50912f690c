import { observable, type Observable } from '@/utils/observable';

import { onCommit, withConnection } from './database';
import type { Connection, Sql } from './sql';
import { affects, recording, type Statements } from './touchedTables';

/** A module-level function that only reads, with arguments that survive JSON. */
export interface Query<Args extends unknown[], Value> {
  (sql: Sql, ...args: Args): Promise<Value>;
  /** Lays unsaved changes over the result. It runs just as the result is published, so it misses none of them. */
  present?(stored: Value): Value;
}

export interface QueryState<Value> {
  value?: Value;
  error?: unknown;
}

/** A query's latest result, shared by all who show it and read again when its tables change. */
export interface LiveQuery<Value> extends Observable<QueryState<Value>> {
  /** The same for the same query and arguments. */
  key: string;
  /** Keeps the result in memory, without reading it again, until the returned function is called. */
  retain: () => () => void;
}

interface Entry {
  state: Observable<QueryState<unknown>>;
  /** Subscribers. Without any, the result is not read again. */
  viewers: number;
  /** Subscribers, and those who retain it. Without any, the entry is dropped. */
  holders: number;
  refresh(): void;
  stopListening(): void;
}

const UNREAD = {};

const entries = new Map<string, Entry>();

function createEntry(key: string, run: (sql: Sql) => Promise<unknown>, present = (stored: unknown) => stored): Entry {
  /** What gave the current result, if there is one. */
  let reads: Statements | undefined;
  /** What was committed since. */
  let writes: Statements = new Map();
  let queued = false;

  async function update(sql: Connection): Promise<void> {
    const [lastReads, newWrites] = [reads, writes];
    queued = false;
    writes = new Map();
    if (lastReads && !(await affects(sql, newWrites, lastReads))) return;
    reads = new Map();
    entry.state.set({ value: present(await run(recording(sql, reads))) });
  }

  const entry: Entry = {
    state: observable<QueryState<unknown>>(UNREAD),
    viewers: 0,
    holders: 0,
    refresh() {
      if (queued || entry.viewers === 0 || (reads && writes.size === 0)) return;
      queued = true;
      withConnection(update).catch((error: unknown) => {
        queued = false;
        reads = undefined;
        entry.state.set({ error });
      });
    },
    stopListening: onCommit(({ origin, statements }) => {
      if (origin === key) return;
      for (const [text, parameters] of statements) writes.set(text, parameters);
      entry.refresh();
    }),
  };
  return entry;
}

function release(key: string, entry: Entry): void {
  entry.holders -= 1;
  // React ends a subscription and starts its successor in one go, and the result should outlast that.
  queueMicrotask(() => {
    if (entry.holders > 0 || entries.get(key) !== entry) return;
    entry.stopListening();
    entries.delete(key);
  });
}

const queryIds = new WeakMap<object, number>();
let lastQueryId = 0;

/** Also the `origin` of a write whose change this query shows already. */
export function queryKey<Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args): string {
  if (!queryIds.has(query)) queryIds.set(query, (lastQueryId += 1));
  return `${queryIds.get(query)}:${JSON.stringify(args)}`;
}

/** Nothing is read or kept until someone subscribes or retains. */
export function liveQuery<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): LiveQuery<Value> {
  const key = queryKey(query, ...args);

  function hold(): Entry {
    const present = query.present as ((stored: unknown) => unknown) | undefined;
    const entry = entries.get(key) ?? createEntry(key, (sql) => query(sql, ...args), present);
    entries.set(key, entry);
    entry.holders += 1;
    return entry;
  }

  return {
    key,
    get: () => (entries.get(key)?.state.get() ?? UNREAD) as QueryState<Value>,
    set: (state) => entries.get(key)?.state.set(state),
    retain() {
      const entry = hold();
      return () => release(key, entry);
    },
    subscribe(listener) {
      const entry = hold();
      const unsubscribe = entry.state.subscribe(listener);
      entry.viewers += 1;
      entry.refresh();
      return () => {
        entry.viewers -= 1;
        unsubscribe();
        release(key, entry);
      };
    },
  };
}
