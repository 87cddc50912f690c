import { knows, refKey, WHOLE_ROW } from '@/domain/changes/change';
import type { Difference } from '@/domain/changes/differences';

import { FIXED_TABLES, MINOR_FIELDS } from './fieldRules';
import { auditEntryOf, holderOf, otherThan, PARTIES, refTo, rowChangeOf, type Pair, type Party } from './merge';

/** The `refKey`s of the rows that one side's values refer to. */
export function parentsOf(pair: Pair, difference: Difference, party: Party): string[] {
  return (pair.shapes.get(difference.tableName)?.references ?? []).flatMap(({ column, target }) => {
    const id = difference[party].values?.[column];
    return id ? refKey(refTo(target, id)) : [];
  });
}

/** Whether that side has done something to the thing that the other side has not seen. */
export function hasNewWork(difference: Difference, party: Party): boolean {
  const work = difference[party].changes.filter(({ field }) => !MINOR_FIELDS.includes(field));
  return difference[party].values !== null && !knows(difference[otherThan(party)].changes, work);
}

/** A general document, or one of another audit. A merge does not take it off the device. */
export const isFiledElsewhere = ({ auditId }: Pair, { tableName, ours }: Difference): boolean =>
  tableName === 'documents' && ours.values !== null && ours.values.auditId !== auditId;

const isPrivateNote = ({ tableName, ours }: Difference): boolean =>
  tableName === 'notes' || Boolean(ours.values?.noteId);

/** If so, each side's record tells all that it ever deleted of the other's rows, however old they are. */
function shareRecord(pair: Pair): boolean {
  const [ours, theirs] = PARTIES.map((party) => rowChangeOf(auditEntryOf(pair, party))?.device);
  return ours === theirs;
}

/**
 * For a row that only one side has: the side that has its way, or null if the user has to decide. `parts` are the
 * differences in the rows that refer to it.
 */
export function settleRow(pair: Pair, difference: Difference, parts: Difference[]): Party | null {
  const { tableName, ahead } = difference;
  const holder = holderOf(difference);
  const other = otherThan(holder);
  const [deletion] = difference[other].changes;
  if (tableName === 'signatures' && ahead === 'ours') return 'ours';
  if (FIXED_TABLES.includes(tableName) || tableName === 'pointEvents') return holder;
  if (isFiledElsewhere(pair, difference) || ahead === holder) return holder;
  if (!deletion) {
    const isLeftOut = pair.withoutNotes && holder === 'ours' && isPrivateNote(difference);
    return isLeftOut || shareRecord(pair) ? holder : null;
  }
  // An undo removes a row without knowledge of anyone's work on it.
  const devices = difference[holder].changes.flatMap(({ seen }) => Object.keys(seen));
  if (ahead === 'both' && !devices.some((device) => device in deletion.seen)) return holder;

  const isOverruled = knows(difference[holder].changes, [deletion]);
  const isChanged = [difference, ...parts].some((part) => hasNewWork(part, holder));
  return isOverruled || isChanged || pair.seriesPoints.has(refKey(difference)) ? null : other;
}

export const isOfRow = ({ field }: Difference): boolean => field === WHOLE_ROW;
