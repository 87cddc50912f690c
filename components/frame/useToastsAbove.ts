import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { toastPlace, USUAL_PLACE, type ToastPlace } from '@/components/ui/toasts';

/** One row of buttons with its margins. */
const BUTTON_ROW = 72;

/** Keeps toasts off the controls at the bottom of the screen, while it is in front. */
export function useToastsAbove(above: ToastPlace['above'] = BUTTON_ROW, { floating = true } = {}): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) return;
    toastPlace.set({ above, floating });
    return () => toastPlace.set(USUAL_PLACE);
  }, [inFront, above, floating]);
}
