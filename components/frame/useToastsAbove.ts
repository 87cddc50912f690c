import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { toastClearance } from '@/components/ui/toasts';

/** One row of buttons with its margins. */
const BUTTON_ROW = 72;

/** Keeps toasts off the controls at the bottom of the screen, while it is in front. */
export function useToastsAbove(height = BUTTON_ROW): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    toastClearance.set(height);
    return () => toastClearance.set(0);
  }, [inFront, height]);
}
