import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { AppError } from '@/domain/errors';
import { listenForDrops } from '@/services/device/drop';
import type { IncomingFile } from '@/services/device/files/types';
import { reportProblem } from '@/services/problems';

/**
 * Takes files that are dropped or pasted while the screen is in front, and shows a failure of `onFiles`.
 * Returns whether files are being held over the window.
 */
export function useDroppedFiles(onFiles: (files: IncomingFile[]) => unknown, enabled = true): boolean {
  const listening = useIsFocused() && enabled;
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(async (files: IncomingFile[]) => {
    if (files.length === 0) throw new AppError('documents.errors.folderDropped');
    await onFiles(files);
  });
  useLayoutEffect(() => {
    if (!listening) return;
    return listenForDrops({ onFiles: (files) => void take(files).catch(reportProblem), onHover: setHovering });
  }, [listening]);
  return listening && hovering;
}
