import { AppError } from '@/domain/errors';
import type { FieldChange } from '@/domain/points/history';
import type { SupplierChange } from '@/domain/points/revise';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';

import type { SupplierField } from './columns';
import { subjectOf } from './matchRows';
import { noteField, type Comparison, type Offer } from './offers';
import type { PlanPoint } from './planPoint';
import { compareWith, type Review, type ReviewRow } from './review';

/** A point, a point yet to be raised, or nothing: the row is left out. */
export type Target = PlanPoint | 'new' | null;

/** What the auditor makes of one row. */
export interface RowChoice extends Comparison {
  source: ReviewRow;
  target: Target;
  ticked: SupplierField[];
  /** The auditor's reading of an unclear due date. */
  day: Day | null;
}

/** Ticks what needs no second look. */
export function chooseTarget(source: ReviewRow, target: Target, { marks }: Review): RowChoice {
  const point = target === 'new' ? null : target;
  const { offers, refusals } = point === source.point ? source : compareWith(source.row, point, marks);
  const ticked = offers.filter(({ caution }) => target && !caution).map(({ field }) => field);
  return { source, target, offers, refusals, ticked, day: null };
}

export const firstChoices = (review: Review): RowChoice[] =>
  review.rows.map((row) => chooseTarget(row, row.doubt ? null : row.point, review));

export const tickAll = (choices: RowChoice[], on: boolean): RowChoice[] =>
  choices.map((choice) => ({ ...choice, ticked: on && choice.target ? choice.offers.map(({ field }) => field) : [] }));

export const countChosen = (choices: RowChoice[]): number =>
  choices.reduce((sum, { target, ticked }) => sum + ticked.length + Number(target === 'new'), 0);

/** All that is to be stored about one point. */
export interface Decision {
  /** As it was reviewed. Null raises a point with the description. */
  point: PlanPoint | null;
  description: string;
  change: SupplierChange;
  /** The supplier's words that are neither a day nor a status. */
  notes: FieldChange[];
  day: Day | null;
}

const tickedOffers = ({ offers, ticked }: RowChoice): Offer[] => offers.filter(({ field }) => ticked.includes(field));

/** Several rows can be about one point. Their texts add up, but it has only one due date and one status. */
function decisionOf(rows: RowChoice[]): Decision {
  const { target, source } = rows[0] as RowChoice;
  const point = target === 'new' ? null : target;
  const offers = rows.flatMap(tickedOffers);
  const days = rows.flatMap(({ day, ticked }) => (day && ticked.includes('dueDate') ? day : []));
  const change: Partial<Record<SupplierField, string>> = {};
  for (const [field, own] of groupBy(offers, (offer) => offer.field)) {
    const values = [...new Set(own.flatMap(({ after }) => after ?? []))];
    const rivals = field === 'dueDate' ? new Set([...values, ...days]).size : field === 'status' ? values.length : 0;
    if (rivals > 1) throw new AppError('actionPlan.errors.twoValues', { seq: point?.seq ?? '' });
    if (values.length > 0) change[field] = values.join(field === 'owner' ? ', ' : '\n');
  }
  const notes = offers.flatMap(({ field, after, text }) =>
    after === null ? { field: noteField(field), from: null, to: text } : [],
  );
  return { point, description: subjectOf(source.row), change: change as SupplierChange, notes, day: days[0] ?? null };
}

export function decisionsOf(choices: RowChoice[]): Decision[] {
  const chosen = choices.filter(({ target, ticked }) => target === 'new' || (target && ticked.length > 0));
  return [...groupBy(chosen, ({ target, source }) => (target === 'new' ? source : target)).values()].map(decisionOf);
}
