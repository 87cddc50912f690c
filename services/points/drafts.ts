import { slotRef } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { worded } from '@/domain/catalogues/catalogue';
import { deviationsWithoutPoint } from '@/domain/points/drafts';
import type { Assignment } from '@/domain/points/entry';
import { flushDrafts } from '@/services/autosave';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { pointsOfAudit, touchPoint } from '@/services/db/pointRows';
import { openPoints } from '@/services/db/tables';
import type { Undoable } from '@/services/media/mediaFiles';
import type { Language } from '@/types/language';

import { raisePoints } from './points';

/** A draft that has been worked on since is the user's own, and stays. */
function withdraw(ids: string[]): Promise<void> {
  return write(async (sql) => {
    const untouched = await sql.all<{ id: string }>(
      `SELECT value AS id FROM json_each(?)
       WHERE value NOT IN (SELECT pointId FROM pointEvents) AND value NOT IN (SELECT pointId FROM pointPhotos)`,
      JSON.stringify(ids),
    );
    for (const { id } of untouched) {
      await touchPoint(sql, id);
      await openPoints.remove(sql, id);
    }
  });
}

/** A point for every deviation that has none. It says what the finding says or, where none is typed, the question. */
export async function draftPoints(
  auditId: string,
  { owner, dueDate }: Assignment,
  language: Language,
): Promise<Undoable & { count: number }> {
  await flushDrafts();
  const points = await write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const entries = deviationsWithoutPoint(workbook, await pointsOfAudit(sql, auditId)).map((slot) => {
      const description = answerOf(workbook, slot.key).finding.trim() || worded(slot.question, language).text;
      return { ...slotRef(slot), description, owner, dueDate, status: 'Open' as const };
    });
    return entries.length > 0 ? raisePoints(sql, auditId, entries) : [];
  });
  return { count: points.length, undo: () => withdraw(points.map(({ id }) => id)) };
}
