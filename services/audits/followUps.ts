import type { Translate } from '@/config/texts';
import { AppError } from '@/domain/errors';
import { followUpHead, slotsToFollow, type FollowUpScope } from '@/domain/followUps/followUp';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { documentsIn } from '@/services/documents/documentRows';
import { today } from '@/utils/dates';

import { insertSuccessor } from './milestones';
import { showUnverified, successorOf } from './series';

/** The two audits share the files. A citation or a mark for the report was one visit's judgement, and stays with it. */
async function takeOverDocuments(sql: Sql, fromId: string, auditId: string): Promise<void> {
  const copies = (await documentsIn(sql, fromId)).map((one) => ({ ...one, id: newId(), auditId, inReport: false }));
  await documents.insert(sql, copies);
}

/** Returns the id of the next audit of the series, which is made if there is none. `t` words its title. */
export function startFollowUp(auditId: string, scope: FollowUpScope, t: Translate): Promise<string> {
  return write(async (sql) => {
    const workbook = await requireWorkbook(sql, auditId);
    const existing = await successorOf(sql, workbook.audit);
    if (existing) return existing.id;
    if (workbook.audit.state !== 'Completed') throw new AppError('followUps.errors.notCompleted');
    if (slotsToFollow(workbook, scope).length === 0) throw new AppError('followUps.errors.noDeviations');
    const id = await insertSuccessor(sql, workbook, followUpHead(workbook, scope, today(), t), { followedUp: true });
    await showUnverified(sql, id, auditId);
    await takeOverDocuments(sql, auditId, id);
    return id;
  });
}
