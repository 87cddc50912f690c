import type { Track } from '@/domain/catalogues/catalogue';
import { AppError } from '@/domain/errors';
import type { Grade } from '@/domain/scoring/ratings';
import type { RuleSetId } from '@/domain/scoring/ruleSets';
import type { DowngradeReason } from '@/domain/scoring/verdict';
import type { Day, Instant } from '@/types/time';

export const AUDIT_KINDS = ['process', 'potential', 'development', 'processStep', 'generic'] as const;
export const AUDIT_STATES = ['Draft', 'InProgress', 'Completed'] as const;
export const MILESTONES = ['concept', 'designFreeze', 'prototype', 'preSeries', 'launch'] as const;

export type AuditKind = (typeof AUDIT_KINDS)[number];
export type AuditState = (typeof AUDIT_STATES)[number];
export type Milestone = (typeof MILESTONES)[number];

export const isMilestone = (text: string): text is Milestone => (MILESTONES as readonly string[]).includes(text);

/** A process step under the name that it had when the audit took it. */
export interface AuditStep {
  id: string;
  name: string;
}

/** What the auditor enters about an audit. */
export interface AuditHead {
  title: string;
  organisation: string;
  site: string;
  date: Day;
  auditors: string;
  kind: AuditKind;
  catalogueId: string;
  supplierNumber: string;
  product: string;
  reason: string;
  participants: string;
  distribution: string;
  reportNumber: string;
  /** Of an audit that takes several days. */
  lastDay: Day | null;
  shifts: string;
  certificates: string;
  actionPlanDue: Day | null;
  ruleSet: RuleSetId;
  /** The codes of the elements in scope; null for those that the type starts with. */
  elements: string[] | null;
  /** Narrows the scope to the slots with these keys. */
  onlySlots: string[] | null;
  /** Without tracks or steps, the elements that could be split by them are asked once. */
  tracks: Track[];
  project: string;
  partNumber: string;
  partName: string;
  customer: string;
  /** A `Milestone`, or the auditor's own words. */
  milestone: string;
  productionStart: Day | null;
  productGroupId: string | null;
  productGroupName: string;
  steps: AuditStep[];
}

export interface Outcome {
  percent: number | null;
  grade: Grade | null;
  evaluated: number;
  total: number;
}

/** The result as stored with every change, so that lists need not read answers. */
export interface StoredResult extends Outcome {
  answered: number;
  /** The grade before any downgrade. */
  band: Grade | null;
  incomplete: boolean;
  /** By track or step. */
  scopeResults: Record<string, Outcome>;
}

/** What a result rests on. Copies that database version 1 made lack it. */
interface ResultBasis extends Pick<Audit, 'band' | 'incomplete' | 'steps' | 'onlySlots'> {
  reasons: DowngradeReason[];
  comparisonKey: string;
}

/** An earlier audit of the same series, copied so that the later one needs nothing else. */
export interface EarlierMilestone
  extends
    Outcome,
    Pick<Audit, 'id' | 'title' | 'date' | 'milestone' | 'ruleSet' | 'scopeResults'>,
    Partial<ResultBasis> {
  /** Set where the audit after it is its follow-up, and not the next milestone. */
  followedUp?: true;
}

export interface Audit extends AuditHead, StoredResult {
  id: string;
  state: AuditState;
  strengths: string;
  improvements: string;
  /** Shared by an audit and its later milestones and follow-ups. */
  seriesId: string;
  /** Oldest first. */
  history: EarlierMilestone[];
  /** The key of the slot last worked on. */
  lastSlot: string;
  /** The highest open point number ever given. */
  pointCounter: number;
  /** Head data in its folded form, for search. */
  searchText: string;
  createdAt: Instant;
  updatedAt: Instant;
  completedAt: Instant | null;
}

export function assertEditable(audit: Pick<Audit, 'state'>): void {
  if (audit.state === 'Completed') throw new AppError('audits.errors.completed');
}
