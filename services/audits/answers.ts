import type { AnswerChange } from '@/domain/audits/answer';
import { assertEditable } from '@/domain/audits/audit';
import { reversal } from '@/domain/audits/reversal';
import { slotRef } from '@/domain/audits/slots';
import {
  answerOf,
  changesResult,
  storedResult,
  withChanges,
  type AnswerChanges,
  type Workbook,
} from '@/domain/audits/workbook';
import { RATINGS } from '@/domain/scoring/ratings';
import { autosave, draftValue } from '@/services/autosave';
import { readWorkbook, requireWorkbook } from '@/services/db/auditRows';
import { onCommit, read, write } from '@/services/db/database';
import { liveQuery, queryKey, type LiveQuery } from '@/services/db/liveQuery';
import type { Sql } from '@/services/db/sql';
import { assertFits } from '@/services/db/table';
import { answers, audits } from '@/services/db/tables';
import type { Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

const draftKey = (auditId: string): string => `answers:${auditId}`;
const placeKey = (auditId: string): string => `place:${auditId}`;
const unsavedChanges = (auditId: string): AnswerChanges => draftValue(draftKey(auditId)) ?? new Map();

const withPlace = (workbook: Workbook, lastSlot: string): Workbook => ({
  ...workbook,
  audit: { ...workbook.audit, lastSlot },
});

/** The audit as the user sees it: what is stored, and on top what is still to be stored. */
function withUnsaved(stored: Workbook | null): Workbook | null {
  if (!stored) return null;
  const { id, lastSlot, state } = stored.audit;
  const placed = withPlace(stored, draftValue<string>(placeKey(id)) ?? lastSlot);
  return state === 'Completed' ? placed : withChanges(placed, unsavedChanges(id));
}

const shownWorkbook = Object.assign((sql: Sql, auditId: string) => readWorkbook(sql, auditId), {
  present: withUnsaved,
});

export const liveWorkbook = (auditId: string): LiveQuery<Workbook | null> => liveQuery(shownWorkbook, auditId);

/** The stored state after the latest save, so that a keystroke need not read the audit again. */
let lastSaved: { origin: string; workbook: Workbook } | null = null;
onCommit(({ origin }) => {
  if (origin !== lastSaved?.origin) lastSaved = null;
});

/** Within a transaction: stores the answers, the audit's state and its result. Returns the workbook as it is then. */
export async function storeAnswers(sql: Sql, before: Workbook, changes: AnswerChanges): Promise<Workbook> {
  assertEditable(before.audit);
  const auditId = before.audit.id;
  const workbook = withChanges(before, changes);
  const slots = [...changes.keys()].flatMap((key) => workbook.slotByKey.get(key) ?? []);
  const updatedAt = now();
  await answers.upsert(
    sql,
    slots.map((slot) => ({ auditId, ...slotRef(slot), ...answerOf(workbook, slot.key), updatedAt })),
  );
  const result = changesResult(changes) ? storedResult(workbook.result) : {};
  await audits.update(sql, auditId, { ...result, state: workbook.audit.state, updatedAt });
  return workbook;
}

async function saveAnswers(auditId: string, changes: AnswerChanges): Promise<void> {
  const origin = queryKey(shownWorkbook, auditId);
  try {
    await write(async (sql) => {
      const before = lastSaved?.origin === origin ? lastSaved.workbook : await requireWorkbook(sql, auditId);
      lastSaved = { origin, workbook: await storeAnswers(sql, before, changes) };
    }, origin);
  } catch (error) {
    lastSaved = null;
    throw error;
  }
}

function check(workbook: Workbook | null | undefined, { rating, finding = '', reason = '' }: AnswerChange): void {
  [finding, reason].forEach(assertFits);
  if (!workbook) return;
  assertEditable(workbook.audit);
  if (rating != null && !RATINGS[workbook.catalogue.scheme].includes(rating)) throw new RangeError(String(rating));
}

/** The one way to change answers: shown at once, and stored in one transaction by `autosave`. */
export function changeAnswers(auditId: string, changes: AnswerChanges): void {
  const live = liveWorkbook(auditId);
  const shown = live.get().value;
  const unsaved = new Map(unsavedChanges(auditId));
  for (const [key, change] of changes) {
    check(shown, change);
    unsaved.set(key, { ...unsaved.get(key), ...change });
  }
  if (shown) live.set({ value: withChanges(shown, changes) });
  autosave<AnswerChanges>(draftKey(auditId), unsaved, (all) => saveAnswers(auditId, all));
}

export const changeAnswer = (auditId: string, key: string, change: AnswerChange): void =>
  changeAnswers(auditId, new Map([[key, change]]));

/** Like `changeAnswers`. Undo takes back only what has not been changed again since. */
export function changeAnswersUndoably(workbook: Workbook, changes: AnswerChanges): Undoable {
  const auditId = workbook.audit.id;
  changeAnswers(auditId, changes);
  return {
    async undo() {
      const current = withUnsaved(await read((sql) => readWorkbook(sql, auditId)));
      if (current) changeAnswers(auditId, reversal(workbook, changes, current));
    },
  };
}

/** Moves the question screen, and notes where Resume is to lead. */
export function rememberPlace(auditId: string, lastSlot: string): void {
  const live = liveWorkbook(auditId);
  const shown = live.get().value;
  if (!shown || shown.audit.lastSlot === lastSlot) return;
  live.set({ value: withPlace(shown, lastSlot) });
  const store = () => write((sql) => audits.update(sql, auditId, { lastSlot }), queryKey(shownWorkbook, auditId));
  autosave(placeKey(auditId), lastSlot, store, { unannounced: true });
}
