import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** An icon button in a slot's row of tools. */
export function SlotDocumentButton(_props: { slot: Slot }): ReactNode {
  return null;
}
