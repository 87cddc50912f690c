import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** A slot's open points, and the button that adds one. */
export function SlotPoints(_props: { slot: Slot }): ReactNode {
  return null;
}
