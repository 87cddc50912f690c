import type { ReactNode } from 'react';

export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
