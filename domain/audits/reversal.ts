import type { Answer, AnswerChange } from './answer';
import { answerOf, type AnswerChanges, type Workbook } from './workbook';

/** The score and what explains it go back together or not at all. */
const FIELD_GROUPS: (keyof Answer)[][] = [['rating', 'notEvaluated', 'notYetDue'], ['reason'], ['finding']];

/** The changes that take `changes` back, sparing whatever the user has changed again since. */
export function reversal(before: Workbook, changes: AnswerChanges, current: Workbook): AnswerChanges {
  const back = new Map<string, AnswerChange>();
  for (const [key, change] of changes) {
    const old = answerOf(before, key);
    const made = { ...old, ...change };
    const untouched = FIELD_GROUPS.filter((fields) =>
      fields.every((field) => answerOf(current, key)[field] === made[field]),
    );
    back.set(key, Object.fromEntries(untouched.flat().map((field) => [field, old[field]])));
  }
  return back;
}
