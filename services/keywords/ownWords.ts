import type { OwnWords } from '@/domain/search/searchSlots';
import type { Sql } from '@/services/db/sql';

import { listTags } from './tags';

export const readOwnWords = async (sql: Sql, auditId: string, familyId: string): Promise<OwnWords> => ({
  tags: await listTags(sql, familyId),
  notes: await sql.all(
    'SELECT questionId, scope, text FROM notes WHERE auditId = ? AND questionId IS NOT NULL',
    auditId,
  ),
});
