import { SUPPLIER_FIELDS } from '@/domain/points/revise';

import { GUARDED_COLUMNS, type GuardedColumn, type SupplierField } from './columns';
import { changesTo, planValue, type Compared } from './planPoint';
import type { ReturnedRow, Said } from './readPlan';
import { isSameText, printOf, type RowMark } from './rowMark';

/**
 * Why a change is not ticked at first. `older`: the point has said this before. `answered` and `changed`: the supplier
 * or the auditor has changed the field since the file went out. `closed`: the auditor has ended the point.
 */
export type Caution = 'older' | 'answered' | 'changed' | 'closed';

/** One cell in which the supplier says something that the point does not. */
export interface Offer extends Said {
  field: SupplierField;
  before: string;
  /** Null if it is unclear. The text can then only be noted in the point's history. */
  after: string | null;
  caution: Caution | null;
}

/** What the supplier wrote where only the auditor may. */
export interface Refusal {
  column: GuardedColumn | 'status';
  text: string;
}

/** Where the history keeps a cell that could not be read. */
export const noteField = (field: SupplierField): 'dueDateText' | 'statusText' =>
  field === 'dueDate' ? 'dueDateText' : 'statusText';

/** The same words are news again in a file that went out after the field had moved on from them. */
function isNoted(point: Compared, cell: SupplierField, text: string, sentCount: number): boolean {
  const { events } = point;
  const at = events
    .map(({ changes }) => changes.some(({ field, to }) => field === noteField(cell) && to === text))
    .lastIndexOf(true);
  const countThen = changesTo({ ...point, events: events.slice(0, at + 1) }, cell).length;
  return at >= 0 && countThen >= Math.min(sentCount, changesTo(point, cell).length);
}

function offerOf(point: Compared, field: SupplierField, said: Said, mark: RowMark | undefined): Offer | null {
  const before = planValue(point, field);
  const after = said.readings.length === 1 ? (said.readings[0] as string) : null;
  const offer = (caution: Caution | null): Offer => ({ ...said, field, before, after, caution });
  const sentCount = mark?.counts[field] ?? 0;
  if (after === null) return isNoted(point, field, said.text, sentCount) ? null : offer(null);
  if (isSameText(before, after)) return null;

  const changes = changesTo(point, field);
  const unlessClosed = point.status === 'Done' ? 'closed' : null;
  if (changes.length === sentCount && (!mark || mark.prints[field] === printOf(before))) return offer(unlessClosed);

  const isSuppliers = changes.some(({ party, to }) => party === 'supplier' && to === before);
  const isAsSent = mark?.prints[field] === printOf(after);
  // The supplier left the cell alone, and the auditor has moved on.
  if (isAsSent && changes.length > sentCount && !isSuppliers) return null;
  if (changes.some(({ from, to }) => isSameText(from ?? '', after) || isSameText(to ?? '', after)))
    return offer('older');
  return offer(isSuppliers ? 'answered' : 'changed');
}

export interface Comparison {
  offers: Offer[];
  refusals: Refusal[];
}

/** Compares three states: the row as it went out (`mark`), the row as it came back, and the point as it is. */
export function compareRow(row: ReturnedRow, point: Compared, mark: RowMark | undefined): Comparison {
  const offers = SUPPLIER_FIELDS.flatMap((field) => {
    const said = row.said[field];
    return (said && offerOf(point, field, said, mark)) ?? [];
  });
  const refusals = GUARDED_COLUMNS.flatMap((column): Refusal | [] =>
    mark && row[column] && printOf(row[column]) !== mark.prints[column] ? { column, text: row[column] } : [],
  );
  const isVerified = point.status === 'Done' && point.effect === 'effective';
  const reopening = offers.find(({ field, after }) => isVerified && field === 'status' && after !== null);
  if (reopening) refusals.push({ column: 'status', text: reopening.text });
  return { offers: offers.filter((offer) => offer !== reopening), refusals };
}
