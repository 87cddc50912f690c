import type { ReactNode } from 'react';

import type { TouchSorter } from '@/domain/drawing/touches';

export interface TouchLayerProps {
  /** Gets every touch on the layer. It must stay the same. */
  sorter: TouchSorter;
  children: ReactNode;
}
