import type { SlotRef } from '@/domain/audits/slots';
import type { Instant } from '@/types/time';

export interface AuditDocument {
  id: string;
  /** Null for a global document. */
  auditId: string | null;
  name: string;
  mime: string;
  file: string;
  sizeBytes: number;
  addedAt: Instant;
  /** Its audit's report names it even if no question cites it. Never so for a global document. */
  inReport: boolean;
}

/** A document cited as evidence at a slot. */
export interface DocumentLink extends SlotRef {
  id: string;
  auditId: string;
  documentId: string;
}
