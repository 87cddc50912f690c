import type { ReactNode } from 'react';

/** Makes the open audit's hand-over or package. */
export function AuditExportDialog(_props: { kind: 'handOver' | 'package'; onClose: () => void }): ReactNode {
  return null;
}
