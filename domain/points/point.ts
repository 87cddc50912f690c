import type { Placement } from '@/domain/audits/slots';
import type { Day, Instant } from '@/types/time';

export const POINT_STATUSES = ['Open', 'InProgress', 'Done'] as const;
export type PointStatus = (typeof POINT_STATUSES)[number];

export const EFFECTS = ['effective', 'ineffective'] as const;
export type Effect = (typeof EFFECTS)[number];

/** The supplier's word that a point is done, and what the auditor made of it. */
export type Claim = 'pending' | 'accepted' | 'rejected';

export const ACTION_FIELDS = ['immediateAction', 'rootCause', 'correctiveAction'] as const;

/** What is done about a deviation, and the check that it worked. All of it is optional. */
export interface FollowUp extends Record<(typeof ACTION_FIELDS)[number], string> {
  effect: Effect | null;
  verifiedBy: string;
  verifiedOn: Day | null;
  verifiedHow: string;
}

/** Names an audit of the same series. */
export interface MilestoneRef {
  title: string;
  milestone: string;
  date: Day;
}

/** Belongs to a series, and lives while any of its audits shows it. */
export interface OpenPoint extends FollowUp {
  id: string;
  /** The audit that raised it, which may be deleted or on another device. */
  originId: string;
  origin: MilestoneRef;
  seq: number;
  /** 1 once its number has gone out in an action plan or a signed report. */
  sent: 0 | 1;
  description: string;
  owner: string;
  dueDate: Day | null;
  status: PointStatus;
  claim: Claim | null;
  createdAt: Instant;
}

/** What an audit said about a point, where that differed when two versions of the point became one. */
export type FormerWording = Partial<Pick<OpenPoint, 'seq' | 'description' | 'owner' | 'dueDate'>>;

/** Puts a point into an audit, at one of its questions or at none. */
export interface ShownPoint extends Placement {
  auditId: string;
  pointId: string;
  former: FormerWording[];
}

/** A point as one audit shows it. */
export interface ListedPoint extends OpenPoint, Omit<ShownPoint, 'pointId'> {
  /** The next audit that shows it too. */
  carriedTo: MilestoneRef | null;
}

export const milestoneRef = ({ title, milestone, date }: MilestoneRef): MilestoneRef => ({ title, milestone, date });

export const isUnfinished = ({ status }: OpenPoint): boolean => status !== 'Done';

/** Whether an earlier audit raised it. */
export const isCarried = ({ originId, auditId }: ListedPoint): boolean => originId !== auditId;

/** Whether the supplier's "done" waits for the auditor. */
export const claimsDone = (point: OpenPoint): boolean => isUnfinished(point) && point.claim === 'pending';

export const isOverdue = (point: OpenPoint, today: Day): boolean =>
  isUnfinished(point) && point.dueDate !== null && point.dueDate < today;
