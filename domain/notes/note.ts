import type { Ink } from '@/domain/ink/ink';
import type { Instant } from '@/types/time';

/** Names a note, which is stored only while it has text or ink. */
export interface NoteRef {
  id: string;
  auditId: string;
  createdAt: Instant;
}

export interface Note extends NoteRef {
  text: string;
}

export interface InkedNote extends Note {
  inks: Ink[];
}
