import type { ReactNode } from 'react';

/** A quiet reminder on Home. */
export function BackupReminder(): ReactNode {
  return null;
}
