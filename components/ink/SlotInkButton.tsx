import type { ReactNode } from 'react';

import { useSlotAtTap } from '@/components/questions/useAnswer';
import type { SlotFinder } from '@/domain/audits/run';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';

import { InkButton } from './InkButton';

/** An icon button in a slot's row of tools. */
export function SlotInkButton({ find }: { find: SlotFinder }): ReactNode {
  const auditId = useAuditId();
  const slotAtTap = useSlotAtTap(find);
  return !useIsCompleted() && <InkButton iconOnly target={() => ({ auditId, slot: slotAtTap() })} />;
}
