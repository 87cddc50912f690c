import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

/** A phone's own screens and dialogs take the focus, hide what is behind them, and give the focus back. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function useDialogLayer(): Ref<View> {
  return null;
}
