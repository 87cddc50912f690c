import type { Instant } from '@/types/time';

import type { PointEntry } from './entry';

export type Party = 'auditor' | 'supplier';

/**
 * `evidence` holds a file's name. `claimReason` is why the auditor rejected the supplier's "done". `dueDateText` and
 * `statusText` are what the supplier wrote in place of a day or a status.
 */
export type HistoryField = keyof PointEntry | 'claim' | 'claimReason' | 'evidence' | 'dueDateText' | 'statusText';

/** Null stands for nothing: an empty text too. */
export interface FieldChange {
  field: HistoryField;
  from: string | null;
  to: string | null;
}

/** What was changed in a point at one time. It is only ever added, so the histories of two devices simply add up. */
export interface PointEvent {
  id: string;
  pointId: string;
  at: Instant;
  party: Party;
  /** The auditor's name, or what the supplier's word came in. May be empty. */
  source: string;
  changes: FieldChange[];
}
