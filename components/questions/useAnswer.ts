import type { Answer, AnswerChange } from '@/domain/audits/answer';
import type { SlotFinder } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { useAuditId, useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswer } from '@/services/audits/answers';

/** For a handler: the slot at the time of the tap. */
export function useSlotAtTap(find: SlotFinder): () => Slot {
  const source = useWorkbookSource();
  return () => find(source.get());
}

/** One field of a slot's answer, so that typing a finding redraws nothing else. */
export function useAnswerField<Name extends keyof Answer>(find: SlotFinder, name: Name): Answer[Name] {
  return useWorkbook((workbook) => answerOf(workbook, find(workbook).key)[name]);
}

export function useRated(slot: Slot): Pick<Answer, 'rating' | 'notEvaluated'> {
  return { rating: useAnswerField(() => slot, 'rating'), notEvaluated: useAnswerField(() => slot, 'notEvaluated') };
}

export function useAnswerChange(find: SlotFinder): (change: AnswerChange) => void {
  const auditId = useAuditId();
  const slotAtTap = useSlotAtTap(find);
  return (change) => changeAnswer(auditId, slotAtTap().key, change);
}
