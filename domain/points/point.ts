import type { Placement } from '@/domain/audits/slots';
import type { Day, Instant } from '@/types/time';

export const POINT_STATUSES = ['Open', 'InProgress', 'Done'] as const;
export type PointStatus = (typeof POINT_STATUSES)[number];

/** Names an audit of the same project. */
export interface MilestoneRef {
  title: string;
  milestone: string;
  date: Day;
}

export interface OpenPoint extends Placement {
  id: string;
  auditId: string;
  seq: number;
  description: string;
  owner: string;
  dueDate: Day | null;
  status: PointStatus;
  /** A point and its copies at later milestones share a chain; only the highest generation counts. */
  chainId: string;
  generation: number;
  origin: (MilestoneRef & { seq: number }) | null;
  createdAt: Instant;
}

export interface ListedPoint extends OpenPoint {
  carriedTo: MilestoneRef | null;
}

export const isUnfinished = ({ status, carriedTo }: ListedPoint): boolean => status !== 'Done' && !carriedTo;

export const isOverdue = (point: ListedPoint, today: Day): boolean =>
  isUnfinished(point) && point.dueDate !== null && point.dueDate < today;
