import type { Catalogue } from '@/domain/catalogues/catalogue';
import { evaluate, type AuditResult } from '@/domain/scoring/evaluate';
import { isLow } from '@/domain/scoring/ratings';
import type { ScoredItem } from '@/domain/scoring/tally';
import { isBlank } from '@/utils/text';

import { BLANK_ANSWER, isAnswered, type Answer, type AnswerChange, type EarlierAnswer } from './answer';
import type { Audit, Outcome, StoredResult } from './audit';
import { listSlots, type Slot } from './slots';

interface WorkbookParts {
  audit: Audit;
  catalogue: Catalogue;
  /** By slot key, as are the next two. */
  answers: ReadonlyMap<string, Answer>;
  earlier: ReadonlyMap<string, EarlierAnswer>;
  /** Slots whose finding has handwriting. */
  inked: ReadonlySet<string>;
}

/** An audit with its questions, answers and result: what every screen and the report read their figures from. */
export interface Workbook extends WorkbookParts {
  slots: Slot[];
  slotByKey: ReadonlyMap<string, Slot>;
  result: AuditResult;
}

/** By slot key. */
export type AnswerChanges = ReadonlyMap<string, AnswerChange>;

export const answerOf = ({ answers }: Pick<Workbook, 'answers'>, key: string): Answer =>
  answers.get(key) ?? BLANK_ANSWER;

/** The result of the workbook's answers under its own rule set, or under another. */
export function score(workbook: Omit<Workbook, 'result'>, ruleSet = workbook.audit.ruleSet): AuditResult {
  const items = workbook.slots.map((slot): ScoredItem => {
    const { key, scope, element, question, questionId } = slot;
    const { rating, notEvaluated, notYetDue } = answerOf(workbook, key);
    return {
      element: element.code,
      group: element.group?.code ?? null,
      scope,
      questionId,
      question: slot.number,
      isStar: question.isStar,
      rating,
      notEvaluated,
      notYetDue,
    };
  });
  const { scheme, downgrade } = workbook.catalogue;
  return evaluate(items, { ruleSet, scheme, downgrade });
}

export function buildWorkbook(parts: WorkbookParts): Workbook {
  const slots = listSlots(parts.audit, parts.catalogue);
  const unscored = { ...parts, slots, slotByKey: new Map(slots.map((slot) => [slot.key, slot])) };
  return { ...unscored, result: score(unscored) };
}

export const changesResult = (changes: AnswerChanges): boolean =>
  [...changes.values()].some((change) => 'rating' in change || 'notEvaluated' in change || 'notYetDue' in change);

/** A bookmark is no work on the audit yet. */
const startsWork = (changes: AnswerChanges): boolean =>
  [...changes.values()].some((change) => Object.keys(change).some((field) => field !== 'flagged'));

/** The workbook after the changes. The first entry moves a Draft to InProgress. Unchanged parts stay the same objects. */
export function withChanges(workbook: Workbook, changes: AnswerChanges): Workbook {
  if (changes.size === 0) return workbook;
  const answers = new Map(workbook.answers);
  for (const [key, change] of changes) answers.set(key, { ...answerOf(workbook, key), ...change });
  const starts = workbook.audit.state === 'Draft' && startsWork(changes);
  const audit: Audit = starts ? { ...workbook.audit, state: 'InProgress' } : workbook.audit;
  const next = { ...workbook, audit, answers };
  return changesResult(changes) ? { ...next, result: score(next) } : next;
}

export function hasFinding(workbook: Workbook, key: string): boolean {
  return !isBlank(answerOf(workbook, key).finding) || workbook.inked.has(key);
}

export function lacksFinding(workbook: Workbook, key: string): boolean {
  return isLow(answerOf(workbook, key).rating) && !hasFinding(workbook, key);
}

export interface Gap {
  slot: Slot;
  lacks: 'answer' | 'finding';
}

/** What is still missing before the audit can be completed. */
export function listGaps(workbook: Workbook): Gap[] {
  return workbook.slots.flatMap((slot): Gap[] => {
    if (!isAnswered(answerOf(workbook, slot.key))) return [{ slot, lacks: 'answer' }];
    return lacksFinding(workbook, slot.key) ? [{ slot, lacks: 'finding' }] : [];
  });
}

export const outcomeOf = ({ percent, grade, evaluated, total }: Outcome): Outcome => ({
  percent,
  grade,
  evaluated,
  total,
});

export function storedResult({ overall, scopes }: AuditResult): StoredResult {
  return {
    ...outcomeOf(overall),
    answered: overall.answered,
    band: overall.band,
    incomplete: overall.incomplete,
    scopeResults: Object.fromEntries([...scopes].map(([scope, verdict]) => [scope, outcomeOf(verdict)])),
  };
}
