/** For each device, the number of its latest change that went into something. */
export type Seen = Record<string, number>;

/** In place of a field's name: that the row was added or deleted. */
export const WHOLE_ROW = '';

export interface RowRef {
  tableName: string;
  /** The values of the primary key, as a JSON array. */
  rowKey: string;
}

/** The last change to one thing. A field that has none of its own is as it was when its row was added. */
export interface Change extends RowRef {
  field: string;
  /** The audit or the open point that the row belongs to; empty for a general one. */
  ownerId: string;
  device: string;
  /** Counts the device's changes. 0 stands for whatever happened before there was a record. */
  counter: number;
  author: string;
  /** Includes this change. */
  seen: Seen;
}

/** The side whose state was made in knowledge of the other's. `unknown` is for rows that are older than the record. */
export type Ahead = 'ours' | 'theirs' | 'both' | 'unknown';

export const refKey = ({ tableName, rowKey }: RowRef): string => tableName + rowKey;

export const knows = (later: Change[], earlier: Change[]): boolean =>
  earlier.every(({ device, counter }) => later.some(({ seen }) => (seen[device] ?? -1) >= counter));

const predatesRecord = (changes: Change[]): boolean =>
  changes.length > 0 && changes.every(({ counter }) => counter === 0);

const marksOf = (changes: Change[]): string =>
  [...new Set(changes.map(({ device, counter }) => `${device} ${counter}`))].sort().join();

/** Null if both sides' last changes are the same. */
export function whoIsAhead(ours: Change[], theirs: Change[]): Ahead | null {
  const [weKnow, theyKnow] = [knows(ours, theirs), knows(theirs, ours)];
  // Each side can have seen the other's change in a merge, and decided against it.
  if (weKnow && theyKnow) return marksOf(ours) === marksOf(theirs) ? null : 'both';
  const isRelated = (weKnow || theyKnow) && ours.length > 0 && theirs.length > 0;
  if (!isRelated && (predatesRecord(ours) || predatesRecord(theirs))) return 'unknown';
  if (weKnow) return 'ours';
  return theyKnow ? 'theirs' : 'both';
}
