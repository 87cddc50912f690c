import { buildAuditPlan } from '@/domain/auditPlan/auditPlan';
import type { Printable } from '@/domain/report/paper/paper';
import { flushDrafts } from '@/services/autosave';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { auditPlans, audits } from '@/services/db/tables';
import { readLetterhead } from '@/services/report/attachments';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';

export const readTimetableText = async (sql: Sql, auditId: string): Promise<string> =>
  (await auditPlans.select(sql, 'WHERE auditId = ?', auditId))[0]?.timetable ?? '';

export function saveTimetable(auditId: string, timetable: string): Promise<void> {
  return write(async (sql) => {
    await audits.get(sql, auditId);
    await auditPlans.upsert(sql, { auditId, timetable });
    await touchAudit(sql, auditId);
  });
}

export async function loadAuditPlan(auditId: string, language: Language): Promise<Printable> {
  await flushDrafts();
  return read(async (sql) => {
    const parts = { timetable: await readTimetableText(sql, auditId), letterhead: await readLetterhead(sql) };
    return buildAuditPlan(await requireWorkbook(sql, auditId), parts, language, today());
  });
}
