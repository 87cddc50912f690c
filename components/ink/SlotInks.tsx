import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';
import { useLive } from '@/hooks/useLive';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { inksBySlot } from '@/services/db/noteRows';

import { InkStrip } from './InkStrip';

/** A finding's handwriting; nothing where it has none. */
export function SlotInks({ slot }: { slot: Slot }): ReactNode {
  const auditId = useAuditId();
  const isCompleted = useIsCompleted();
  const inks = useLive(inksBySlot, auditId)?.get(slot.key);
  return inks && <InkStrip key={slot.key} target={{ auditId, slot }} inks={inks} readOnly={isCompleted} />;
}
