import type { ReactNode } from 'react';

import type { SlotFinder } from '@/domain/audits/run';
import { useLive } from '@/hooks/useLive';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { inksBySlot } from '@/services/db/noteRows';

import { InkStrip } from './InkStrip';

/** A finding's handwriting; nothing where it has none. */
export function SlotInks({ find }: { find: SlotFinder }): ReactNode {
  const auditId = useAuditId();
  const slot = useWorkbook(find);
  const isCompleted = useIsCompleted();
  const inks = useLive(inksBySlot, auditId)?.get(slot.key);
  return inks && <InkStrip key={slot.key} target={{ auditId, slot }} inks={inks} readOnly={isCompleted} />;
}
