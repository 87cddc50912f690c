import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';

/** A slot's thumbnails; nothing where it has none. */
export function SlotPhotos(_props: { slot: Slot }): ReactNode {
  return null;
}
