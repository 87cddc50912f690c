import type { Placement } from '@/domain/audits/slots';
import type { Ink } from '@/domain/ink/ink';
import type { Instant } from '@/types/time';

/** Names a note, which is stored only while it has text or ink. Its place here counts until it is stored. */
export interface NoteRef extends Partial<Placement> {
  id: string;
  auditId: string;
  createdAt: Instant;
}

export interface Note extends Required<NoteRef> {
  text: string;
}

export interface InkedNote extends Note {
  inks: Ink[];
}
