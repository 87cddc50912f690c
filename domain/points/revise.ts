import { AppError } from '@/domain/errors';

import { validEntry, type PointEntry } from './entry';
import type { FieldChange, Party } from './history';
import { ACTION_FIELDS, claimsDone, type Claim, type Effect, type OpenPoint, type PointStatus } from './point';

/** All that can change in a point. */
export type PointState = PointEntry & Pick<OpenPoint, 'claim'>;
export type PointChange = Partial<PointState>;

export const SUPPLIER_FIELDS = [...ACTION_FIELDS, 'owner', 'dueDate', 'status'] as const;
export type SupplierChange = Partial<Pick<PointEntry, (typeof SUPPLIER_FIELDS)[number]>>;

/** An action that worked ends its point, and one that did not leaves it unfinished. */
export function statusAfter(effect: Effect | null | undefined, status: PointStatus): PointStatus {
  if (effect === 'effective') return 'Done';
  return effect === 'ineffective' && status === 'Done' ? 'Open' : status;
}

function bySupplier(point: OpenPoint, change: PointChange): PointChange {
  if (Object.keys(change).some((field) => !(SUPPLIER_FIELDS as readonly string[]).includes(field))) {
    throw new AppError('points.errors.auditorOnly');
  }
  const { status, ...rest } = change;
  if (status === 'Done') return point.status === 'Done' ? rest : { ...rest, claim: 'pending' };
  return status && (claimsDone(point) || point.status === 'Done') ? { ...change, claim: null } : change;
}

/** Ending a point accepts the supplier's claim, and finding the action ineffective rejects it. */
function claimAfter(point: OpenPoint, status: PointStatus, effect: Effect | null | undefined): Claim | null {
  if (!claimsDone(point)) return point.status === 'Done' && status !== 'Done' ? null : point.claim;
  if (status === 'Done') return 'accepted';
  return effect === 'ineffective' ? 'rejected' : 'pending';
}

/** Status and claim follow the rest, unless the change names them. */
function byAuditor(point: OpenPoint, change: PointChange): PointChange {
  const effect = change.effect === point.effect ? undefined : change.effect;
  const status = change.status ?? statusAfter(effect, point.status);
  return { status, claim: claimAfter(point, status, effect), ...change };
}

/** What really changes when this party says so; empty if nothing does. The supplier's "Done" becomes a claim. */
export function revised(point: OpenPoint, change: PointChange, party: Party): PointChange {
  const said = Object.fromEntries(Object.entries(change).filter(([, value]) => value !== undefined));
  const next = { ...point, ...(party === 'supplier' ? bySupplier : byAuditor)(point, said) };
  const state: PointState = { ...validEntry(next), claim: next.claim };
  return Object.fromEntries(
    Object.entries(state).filter(([field, value]) => point[field as keyof PointState] !== value),
  );
}

export const listChanges = (point: OpenPoint, change: PointChange): FieldChange[] =>
  (Object.keys(change) as (keyof PointState)[]).map((field) => ({
    field,
    from: point[field] || null,
    to: change[field] || null,
  }));
