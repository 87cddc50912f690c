import type { ReactNode } from 'react';

/** Takes the files that other apps open with this one. */
export function IncomingFiles(): ReactNode {
  return null;
}
