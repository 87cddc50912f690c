import { useState } from 'react';

import { currentSlot, TRACK_FINDERS } from '@/domain/audits/run';
import { useWorkbook } from '@/hooks/useWorkbook';

/**
 * Gives the key of the panel at a position. When two panels become one or one becomes two, the current track's panel
 * keeps its key, and with it its open dialog and its cursor.
 */
export function usePanelKeys(sideBySide: boolean): (position: number) => number {
  const current = useWorkbook((workbook) =>
    TRACK_FINDERS.findIndex((find) => find(workbook) === currentSlot(workbook)),
  );
  const [keys, setKeys] = useState({ sideBySide, offset: 0 });
  if (keys.sideBySide !== sideBySide) setKeys({ sideBySide, offset: keys.offset + current });
  return (position) => (position + keys.offset) % TRACK_FINDERS.length;
}
