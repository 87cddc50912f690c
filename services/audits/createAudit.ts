import type { Audit, AuditHead } from '@/domain/audits/audit';
import { searchTextOf, tidyHead } from '@/domain/audits/head';
import { assertValidHead } from '@/domain/audits/headSchema';
import { storedResult } from '@/domain/audits/workbook';
import { evaluate } from '@/domain/scoring/evaluate';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { now } from '@/utils/dates';

const NO_RESULT = storedResult(evaluate([], { scheme: 'score0to10', downgrade: false }));

/** For changes to what an audit asks. */
export async function refreshResult(sql: Sql, auditId: string): Promise<void> {
  await audits.update(sql, auditId, storedResult((await requireWorkbook(sql, auditId)).result));
}

export async function insertAudit(sql: Sql, given: AuditHead, extra: Partial<Audit> = {}): Promise<string> {
  const head = tidyHead(given);
  assertValidHead(head);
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
    changedAfterSigning: false,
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
