import { BLANK_ENTRY } from '@/domain/points/entry';
import { SUPPLIER_FIELDS } from '@/domain/points/revise';
import { groupBy } from '@/utils/collections';

import { rowMatcher, type Match } from './matchRows';
import { compareRow, type Comparison } from './offers';
import type { Compared, PlanPoint } from './planPoint';
import type { ReturnedPlan, ReturnedRow } from './readPlan';
import { printOf, type RowMark } from './rowMark';

const NO_POINT: Compared = { ...BLANK_ENTRY, claim: null, events: [] };

export interface ReviewRow extends Match, Comparison {
  id: string;
  row: ReturnedRow;
}

/** What a returned plan says that the audit's points do not. */
export interface Review {
  /** Those that need a look first, then by the point's number. */
  rows: ReviewRow[];
  points: PlanPoint[];
  /** By point. */
  marks: Map<string, RowMark>;
  unchangedRows: number;
  /** The numbers of the points that have no row. */
  absent: number[];
  otherColumns: string[];
}

/** With no point, all that the row says is new. */
export const compareWith = (row: ReturnedRow, point: PlanPoint | null, marks: Review['marks']): Comparison =>
  compareRow(row, point ?? NO_POINT, marks.get(point?.id ?? ''));

const isAsSent = ({ mark, said }: ReturnedRow): boolean =>
  SUPPLIER_FIELDS.every((field) => {
    const cell = said[field];
    return !cell || printOf(cell.readings.join() || cell.text) === mark?.prints[field];
  });

function hasNews({ row, point, doubt, offers, refusals }: ReviewRow): boolean {
  if (doubt === 'gone' && isAsSent(row)) return false;
  return !point || offers.length > 0 || refusals.length > 0;
}

/** Whether applying the row as it is first ticked would leave something of the supplier's out. */
export const needsLook = ({ doubt, offers, refusals }: ReviewRow): boolean =>
  doubt !== null || refusals.length > 0 || offers.some(({ after, caution }) => after === null || caution);

export function reviewPlan(plan: ReturnedPlan, points: PlanPoint[], isOfAudit: boolean): Review {
  const marks = new Map(plan.rows.flatMap(({ mark }) => (mark ? [[mark.pointId, mark]] : [])));
  const matchOf = rowMatcher(points, isOfAudit);
  const all = plan.rows.map((row, index): ReviewRow => {
    const match = matchOf(row);
    return { id: String(index), row, ...match, ...compareWith(row, match.point, marks) };
  });
  const rows = all.filter(hasNews);
  const certain = rows.filter(({ doubt, offers }) => !doubt && offers.length > 0);
  for (const rivals of groupBy(certain, ({ point }) => point).values()) {
    if (rivals.length > 1) for (const rival of rivals) rival.doubt = 'twice';
  }

  const order = (one: ReviewRow, other: ReviewRow): number =>
    Number(needsLook(other)) - Number(needsLook(one)) ||
    (one.point?.seq ?? 0) - (other.point?.seq ?? 0) ||
    Number(one.id) - Number(other.id);
  const present = new Set(all.map(({ point }) => point));
  return {
    rows: rows.sort(order),
    points,
    marks,
    unchangedRows: all.length - rows.length,
    absent: points.filter((point) => !present.has(point)).map(({ seq }) => seq),
    otherColumns: plan.otherColumns,
  };
}
