import type { Catalogue } from '@/domain/catalogues/catalogue';
import { refKey, WHOLE_ROW, type Change, type RowRef } from '@/domain/changes/change';
import type { Difference, Entry, Side, Values } from '@/domain/changes/differences';

/** `ours` is the device, and `theirs` the package. */
export const PARTIES = ['ours', 'theirs'] as const;
export type Party = (typeof PARTIES)[number];

/** `both` stands for a value that is made of the two. */
export type Winner = Party | 'both';

export interface TableShape {
  references: { column: string; target: string }[];
  unique: string[][];
  /** Whether a row is deleted when its slot leaves the audit's scope. */
  needsSlot: boolean;
}

/** One audit as two databases have it. Both list the same rows, by `refKey`, whether they have them or not. */
export interface Pair extends Record<Party, Map<string, Entry>> {
  auditId: string;
  catalogue: Catalogue;
  shapes: Map<string, TableShape>;
  /** The open points that other audits of the series show on the device. */
  seriesPoints: Map<string, Entry>;
  /** The package was made without private notes. */
  withoutNotes: boolean;
}

export interface Decision {
  difference: Difference;
  winner: Winner;
  /** What the thing is afterwards. Null if its row is gone. */
  values: Values | null;
}

/** One question to the user. */
export interface Conflict {
  id: string;
  /** Several only for the audit's scope and the verdict on a point, whose fields are decided together. */
  differences: [Difference, ...Difference[]];
  /** For a deleted row: the differences in the rows that stand or fall with it. */
  parts?: Difference[];
  /** What keeping both gives; null where that makes no sense. */
  both: Values | null;
  /** Ticked at first. Only an answer that loses nothing is. */
  preset: Winner | null;
}

/** By the conflict's id. */
export type Choices = Partial<Record<string, Winner>>;

export const otherThan = (party: Party): Party => (party === 'ours' ? 'theirs' : 'ours');

/** Of a row that only one side has. */
export const holderOf = ({ ours }: Difference): Party => (ours.values ? 'ours' : 'theirs');

export const refTo = (tableName: string, id: unknown): RowRef => ({ tableName, rowKey: JSON.stringify([id]) });

export const rowOf = (pair: Pair, party: Party, ref: RowRef): Values | null =>
  pair[party].get(refKey(ref))?.values ?? null;

export const auditEntryOf = (pair: Pair, party: Party): Entry =>
  pair[party].get(refKey(refTo('audits', pair.auditId))) as Entry;

/** The change that added the row, or deleted it. */
export const rowChangeOf = ({ changes }: Side): Change | undefined => changes.find(({ field }) => field === WHOLE_ROW);

export const decide = (difference: Difference, winner: Party): Decision => ({
  difference,
  winner,
  values: difference[winner].values,
});

/** Gives a field the values that it has in `row`. */
export function decideAs(difference: Difference, row: Values): Decision {
  const columns = Object.keys(difference.ours.values ?? {});
  const party = PARTIES.find((one) => columns.every((column) => difference[one].values?.[column] === row[column]));
  const values = Object.fromEntries(columns.map((column) => [column, row[column] ?? null]));
  return { difference, winner: party ?? 'both', values };
}

/** Where either side's value will do: the one that the other device would take too. */
export const eitherSide = ({ ours, theirs }: Difference): Party =>
  JSON.stringify(ours.values) <= JSON.stringify(theirs.values) ? 'ours' : 'theirs';

/** A table's rows as they are once the decisions are carried out. */
export function mergedRows(pair: Pair, decisions: Decision[], tableName: string): Values[] {
  const entries = [...pair.ours.values()].filter((entry) => entry.tableName === tableName);
  const rows = new Map(entries.map(({ rowKey, values }) => [rowKey, values]));
  for (const { difference, values } of decisions) {
    const { rowKey } = difference;
    if (difference.tableName === tableName) rows.set(rowKey, values && { ...rows.get(rowKey), ...values });
  }
  return [...rows.values()].filter((row) => row !== null);
}
