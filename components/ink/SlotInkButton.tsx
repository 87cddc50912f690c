import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';

import { InkButton } from './InkButton';

/** An icon button in a slot's row of tools. */
export function SlotInkButton({ slot }: { slot: Slot }): ReactNode {
  const auditId = useAuditId();
  return !useIsCompleted() && <InkButton iconOnly target={{ auditId, slot }} />;
}
