import { slotLabel } from '@/domain/audits/labels';
import { slotKey, type Placement } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

/** Names the question that something belongs to; empty for the audit as a whole. */
export function usePlaceLabel(placement: Placement): string {
  const { t, language } = useTexts();
  return useWorkbook(({ audit, slotByKey }) => {
    const slot = slotByKey.get(slotKey(placement));
    return slot ? slotLabel(audit, slot, t, language) : '';
  });
}
