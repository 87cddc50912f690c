import type { ReactNode } from 'react';

/** Back up and restore, for Documents and Settings. */
export function BackupCard(): ReactNode {
  return null;
}
