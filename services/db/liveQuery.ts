import { observable, type Observable } from '@/utils/observable';

import { onCommit, read } from './database';
import type { Sql } from './sql';
import { overlap, tablesRead, watching } from './touchedTables';

/** A module-level function that only reads, with arguments that survive JSON. */
export interface Query<Args extends unknown[], Value> {
  (sql: Sql, ...args: Args): Promise<Value>;
  /** Adds what is not stored yet, in the same step in which the result is shown, so that no change falls between. */
  present?(stored: Value): Value;
}

export interface QueryState<Value> {
  value?: Value;
  error?: unknown;
}

/** A query's latest result, shared by all who show it and read again when its tables change. */
export interface LiveQuery<Value> extends Observable<QueryState<Value>> {
  /** Keeps the result in memory until the returned function is called. */
  retain: () => () => void;
}

function createLiveQuery<Value>(
  run: (sql: Sql) => Promise<Value>,
  key: string,
  present = (stored: Value): Value => stored,
): LiveQuery<Value> {
  const state = observable<QueryState<Value>>({});
  let tables = new Set<string>();
  let stale = true;
  let queued = false;
  let viewers = 0;
  let holders = 0;
  let stopListening: (() => void) | undefined;

  /** An outcome that arrives after the last holder has left would be out of date by the time of the next. */
  function publish(outcome: QueryState<Value>): void {
    if (holders > 0) state.set(outcome);
    else stale = true;
  }

  function refresh(): void {
    if (!stale || queued || viewers === 0) return;
    queued = true;
    read(async (sql) => {
      stale = queued = false;
      tables = new Set();
      publish({ value: present(await run(watching(sql, tablesRead, tables))) });
    }).catch((error: unknown) => {
      stale = true;
      queued = false;
      publish({ error });
    });
  }

  function retain(): () => void {
    holders += 1;
    stopListening ??= onCommit((commit) => {
      if (commit.origin === key || !overlap(commit.tables, tables)) return;
      stale = true;
      refresh();
    });
    return () => {
      holders -= 1;
      // A screen that only loses focus lets go and takes hold again at once.
      queueMicrotask(() => {
        if (holders > 0) return;
        stopListening?.();
        stopListening = undefined;
        stale = true;
        state.set({});
      });
    };
  }

  return {
    ...state,
    retain,
    subscribe(listener) {
      const release = retain();
      const unsubscribe = state.subscribe(listener);
      viewers += 1;
      refresh();
      return () => {
        viewers -= 1;
        unsubscribe();
        release();
      };
    },
  };
}

const instances = new Map<string, LiveQuery<unknown>>();
const queryIds = new Map<unknown, number>();

/** Also the `origin` of a write whose change this query shows already. */
export function queryKey<Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args): string {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return `${queryIds.get(query)}:${JSON.stringify(args)}`;
}

export function liveQuery<Args extends unknown[], Value>(query: Query<Args, Value>, ...args: Args): LiveQuery<Value> {
  const key = queryKey(query, ...args);
  const instance =
    instances.get(key) ??
    createLiveQuery<unknown>((sql) => query(sql, ...args), key, query.present as (stored: unknown) => unknown);
  instances.set(key, instance);
  return instance as LiveQuery<Value>;
}
