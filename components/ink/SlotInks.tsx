import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** A finding's handwriting; nothing where it has none. */
export function SlotInks(_props: { slot: Slot }): ReactNode {
  return null;
}
