import { whoIsAhead, WHOLE_ROW, type Ahead, type Change, type RowRef } from './change';

export type Values = Record<string, string | number | null>;

export interface Side {
  /** By column. Null if the row is not there. */
  values: Values | null;
  changes: Change[];
}

/** A row as one database has it. */
export interface Entry extends RowRef, Side {
  /** The columns of each thing that can be changed by itself. */
  fields: Record<string, string[]>;
}

/** One thing that two databases do not agree on. */
export interface Difference extends RowRef, Pick<Change, 'field' | 'ownerId'> {
  ahead: Ahead;
  ours: Side;
  theirs: Side;
}

export function sideOf({ values, changes, fields }: Entry, field: string): Side {
  if (field === WHOLE_ROW || !values) return { values, changes };
  const last = changes.find((change) => change.field === field) ?? changes.find((change) => change.field === WHOLE_ROW);
  return {
    values: Object.fromEntries((fields[field] ?? []).map((column) => [column, values[column] ?? null])),
    changes: last ? [{ ...last, field }] : [],
  };
}

function rowDifferences(our: Entry, their: Entry): Difference[] {
  const { tableName, rowKey } = our;
  const ownerId = (our.changes[0] ?? their.changes[0])?.ownerId ?? '';
  return (our.values && their.values ? Object.keys(our.fields) : [WHOLE_ROW]).flatMap((field) => {
    const [ours, theirs] = [sideOf(our, field), sideOf(their, field)];
    if (JSON.stringify(ours.values) === JSON.stringify(theirs.values)) return [];
    // The same change can have other values on another device, where a file or a catalogue got a new name.
    const ahead = whoIsAhead(ours.changes, theirs.changes);
    return ahead ? [{ tableName, rowKey, field, ownerId, ahead, ours, theirs }] : [];
  });
}

/** Both by `refKey`. A row that `theirs` does not list is one that they never had. */
export function listDifferences(ours: Map<string, Entry>, theirs: Map<string, Entry>): Difference[] {
  return [...ours].flatMap(([key, our]) =>
    rowDifferences(our, theirs.get(key) ?? { ...our, values: null, changes: [] }),
  );
}

/** What would be lost if that side gave way to the other. */
export const workOf = (side: 'ours' | 'theirs', differences: Difference[]): Difference[] =>
  differences.filter((difference) => [side, 'both'].includes(difference.ahead));
