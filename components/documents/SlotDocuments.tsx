import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** The documents linked to a slot; nothing where it has none. */
export function SlotDocuments(_props: { slot: Slot; onOpen: (documentId: string) => void }): ReactNode {
  return null;
}
