import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** Icon buttons in a slot's row of tools. */
export function SlotPhotoButtons(_props: { slot: Slot }): ReactNode {
  return null;
}
