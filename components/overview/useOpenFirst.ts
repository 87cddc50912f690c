import { isAnswered } from '@/domain/audits/answer';
import type { Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useWorkbookSource } from '@/hooks/useWorkbook';

/** Opens the first unanswered slot of an element or step, or else its first. */
export function useOpenFirst(): (belongs: (slot: Slot) => boolean) => void {
  const openQuestion = useOpenQuestion();
  const source = useWorkbookSource();
  return (belongs) => {
    const workbook = source.get();
    const slots = workbook.slots.filter(belongs);
    openQuestion(workbook.audit.id, (slots.find(({ key }) => !isAnswered(answerOf(workbook, key))) ?? slots[0])?.key);
  };
}
