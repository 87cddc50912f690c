import { searchSlots, type SlotHit } from '@/domain/search/searchSlots';
import { readOwnWords } from '@/services/keywords/ownWords';

import { useLive } from './useLive';
import { useTexts } from './useTexts';
import { useWorkbook } from './useWorkbook';

const NOT_READ_YET = { tags: [], notes: [] };

/** The open audit's slots that match the query, best first. */
export function useSlotSearch(query: string): SlotHit[] {
  const { t, language } = useTexts();
  const workbook = useWorkbook((whole) => whole);
  const own = useLive(readOwnWords, workbook.audit.id, workbook.catalogue.familyId);
  return searchSlots(workbook, own ?? NOT_READ_YET, query, t, language);
}
