import type { Answer, AnswerChange } from '@/domain/audits/answer';
import type { Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { changeAnswer } from '@/services/audits/answers';

/** One field of a slot's answer, so that typing a finding redraws nothing else. */
export function useAnswerField<Name extends keyof Answer>({ key }: Slot, name: Name): Answer[Name] {
  return useWorkbook((workbook) => answerOf(workbook, key)[name]);
}

export function useAnswerChange({ key }: Slot): (change: AnswerChange) => void {
  const auditId = useAuditId();
  return (change) => changeAnswer(auditId, key, change);
}
