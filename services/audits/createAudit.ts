import type { Audit, AuditHead } from '@/domain/audits/audit';
import { searchTextOf, tidyHead } from '@/domain/audits/head';
import { assertValidHead } from '@/domain/audits/headSchema';
import { fitScope } from '@/domain/audits/scope';
import { listSlots, type Slot } from '@/domain/audits/slots';
import { storedResult } from '@/domain/audits/workbook';
import { AppError } from '@/domain/errors';
import { evaluate } from '@/domain/scoring/evaluate';
import { requireWorkbook } from '@/services/db/auditRows';
import { readCatalogue } from '@/services/db/catalogueRows';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { now } from '@/utils/dates';

const NO_RESULT = storedResult(evaluate([], { ruleSet: 'workbook', scheme: 'score0to10', downgrade: false }));

/** For changes to what an audit asks. */
export async function refreshResult(sql: Sql, auditId: string): Promise<void> {
  await audits.update(sql, auditId, storedResult((await requireWorkbook(sql, auditId)).result));
}

/** A head as it is stored, and what it asks. One that is not valid, or asks nothing, is refused. */
export async function settleHead(sql: Sql, given: AuditHead): Promise<{ head: AuditHead; slots: Slot[] }> {
  const tidied = tidyHead(given);
  assertValidHead(tidied);
  const catalogue = await readCatalogue(sql, tidied.catalogueId);
  if (!catalogue) throw new AppError('audits.errors.catalogueRequired');
  const head = fitScope(tidied, catalogue);
  const slots = listSlots(head, catalogue);
  if (slots.length === 0) throw new AppError('audits.errors.elementRequired');
  return { head, slots };
}

export async function insertAudit(sql: Sql, given: AuditHead, extra: Partial<Audit> = {}): Promise<string> {
  const { head } = await settleHead(sql, given);
  const id = newId();
  const createdAt = now();
  await audits.insert(sql, {
    ...head,
    ...NO_RESULT,
    id,
    state: 'Draft',
    strengths: '',
    improvements: '',
    seriesId: id,
    history: [],
    lastSlot: '',
    pointCounter: 0,
    searchText: searchTextOf(head),
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    ...extra,
  });
  await refreshResult(sql, id);
  return id;
}

export const createAudit = (head: AuditHead): Promise<string> => write((sql) => insertAudit(sql, head));
