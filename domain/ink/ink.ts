import type { Placement } from '@/domain/audits/slots';
import type { StoredImage } from '@/types/storedImage';
import type { Instant } from '@/types/time';

/** Handwriting that belongs to a slot's finding or, with no question, to a note. */
export interface Ink extends Placement, StoredImage {
  id: string;
  auditId: string;
  noteId: string | null;
  createdAt: Instant;
}
