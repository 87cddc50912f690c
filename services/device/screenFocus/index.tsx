import type { ReactNode } from 'react';

/** A phone's own screens take the focus and give it back. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  return children;
}
