import { buildPlan, type ActionPlan } from '@/domain/actionPlan/plan';
import { planPaper } from '@/domain/actionPlan/planPaper';
import { writePlan } from '@/domain/actionPlan/planSheet';
import { flushDrafts } from '@/services/autosave';
import { requireWorkbook } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import type { Job } from '@/services/device/archive/types';
import type { LabelledFile } from '@/services/device/files/types';
import { spreadsheetFile } from '@/services/documents/spreadsheetFile';
import { pdfFile } from '@/services/report/pdfFile';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';

import { planPoints } from './planPoints';

/** The points as they are now, also where the report is signed. */
export async function loadPlan(auditId: string, language: Language): Promise<ActionPlan> {
  await flushDrafts();
  return read(async (sql) =>
    buildPlan(await requireWorkbook(sql, auditId), await planPoints(sql, auditId), language, today()),
  );
}

/** What becomes of a file is not known, so its numbers count as sent as soon as it is made. */
async function noteSent({ lines }: ActionPlan): Promise<void> {
  const ids = lines.flatMap(({ point }) => (point.sent ? [] : point.id));
  if (ids.length === 0) return;
  await write((sql) =>
    sql.run('UPDATE openPoints SET sent = 1 WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)),
  );
}

export async function planWorkbookFile(plan: ActionPlan): Promise<LabelledFile> {
  const bytes = await writePlan(plan);
  await noteSent(plan);
  return spreadsheetFile(plan.name, bytes);
}

export async function planPdfFile(plan: ActionPlan, job?: Job): Promise<LabelledFile> {
  await noteSent(plan);
  return pdfFile(planPaper(plan), job);
}
