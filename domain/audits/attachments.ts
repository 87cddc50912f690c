import type { Day, Instant } from '@/types/time';

import type { Placement, SlotRef } from './slots';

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

/** A picture in the media folder. */
export interface StoredImage {
  file: string;
  width: number;
  height: number;
}

/** Handwriting that belongs to a slot's finding or, with no question, to a note. */
export interface Ink extends Placement, StoredImage {
  id: string;
  auditId: string;
  noteId: string | null;
  createdAt: Instant;
}

export const SIGNER_ROLES = ['leadAuditor', 'coAuditor', 'auditee'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export interface Signature extends StoredImage {
  id: string;
  auditId: string;
  role: SignerRole;
  name: string;
  signedAt: Instant;
}

export interface AuditDocument {
  id: string;
  /** Null for a global document. */
  auditId: string | null;
  name: string;
  mime: string;
  file: string;
  sizeBytes: number;
  addedAt: Instant;
}

/** A document cited as evidence at a slot. */
export interface DocumentLink extends SlotRef {
  id: string;
  auditId: string;
  documentId: string;
}
