import type { ReactNode } from 'react';

import type { IncomingFile } from '@/services/device/files.types';

/** Leads a backup or audit package through its own flow. */
export function ArchiveDialog(_props: { file: IncomingFile; onClose: () => void }): ReactNode {
  return null;
}
