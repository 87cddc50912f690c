import { isAnswered, type AnswerChange } from '@/domain/audits/answer';
import { slotsOfQuestion } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { answerOf, type AnswerChanges, type Workbook } from '@/domain/audits/workbook';
import { isBlank } from '@/utils/text';

/** The slots that would take this one's answer: the question's unanswered ones, once it has an answer itself. */
export function stepsToFill(workbook: Workbook, slot: Slot): Slot[] {
  if (!isAnswered(answerOf(workbook, slot.key))) return [];
  return slotsOfQuestion(workbook, slot).filter(({ key }) => !isAnswered(answerOf(workbook, key)));
}

/** Text that was typed for a step stays as it is. */
export function sameForAllSteps(workbook: Workbook, slot: Slot): AnswerChanges {
  const { rating, notEvaluated, notYetDue, reason, finding } = answerOf(workbook, slot.key);
  return new Map(
    stepsToFill(workbook, slot).map(({ key }): [string, AnswerChange] => {
      const own = answerOf(workbook, key);
      const texts = { ...(isBlank(own.reason) && { reason }), ...(isBlank(own.finding) && { finding }) };
      return [key, { rating, notEvaluated, notYetDue, ...texts }];
    }),
  );
}
