import type { ReactNode } from 'react';

import { Overlays } from './Overlays';
import { Sheet, type SheetProps } from './Sheet';

/** Open while it is mounted. */
export function Dialog(props: SheetProps): ReactNode {
  return <Sheet {...props} above={<Overlays />} />;
}
