import { lastLook, type LastLook } from '@/domain/audits/lastLook';
import { requireWorkbook } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';

import { catchUp } from './catchUp';

/** A photo of the whole audit that is ticked for the report has been given its place. */
const UNSORTED_PHOTOS = 'SELECT 1 FROM photos WHERE auditId = ? AND questionId IS NULL AND NOT inReport';

/** What blocks Complete, and what a reviewer would ask. */
export async function takeLastLook(auditId: string): Promise<LastLook> {
  await catchUp(auditId);
  return read(async (sql) => {
    const unsorted = await sql.all(UNSORTED_PHOTOS, auditId);
    return lastLook(await requireWorkbook(sql, auditId), await pointsOfAudit(sql, auditId), unsorted.length);
  });
}
