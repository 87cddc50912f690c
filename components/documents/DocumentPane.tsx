import type { ReactNode } from 'react';

/** A document beside the question. It fills the room that it is given. */
export function DocumentPane(_props: { documentId: string; onClose: () => void }): ReactNode {
  return null;
}
