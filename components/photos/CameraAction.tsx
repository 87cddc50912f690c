import type { ReactNode } from 'react';

import type { Placement } from '@/domain/audits/slots';

/** The top bar's camera button. */
export function CameraAction(_props: { placement: Placement }): ReactNode {
  return null;
}
