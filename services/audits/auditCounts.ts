import { hasSignatures } from '@/services/db/auditRows';
import { read } from '@/services/db/database';
import { COUNTS_HERE, SHOWN, UNFINISHED } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import type { Day } from '@/types/time';

const UNFINISHED_POINTS = `${SHOWN} WHERE auditId = asked.id AND ${UNFINISHED}`;

const COUNTS = {
  openPoints: `${UNFINISHED_POINTS} AND ${COUNTS_HERE}`,
  overduePoints: `${UNFINISHED_POINTS} AND dueDate < asked.today AND ${COUNTS_HERE}`,
  carriedPoints: `${UNFINISHED_POINTS} AND NOT ${COUNTS_HERE}`,
  photos: 'photos WHERE auditId = asked.id',
  unassignedPhotos: 'photos WHERE auditId = asked.id AND questionId IS NULL',
  notes: 'notes WHERE auditId = asked.id',
  documents: 'documents WHERE auditId = asked.id',
};

export type AuditCounts = Record<keyof typeof COUNTS, number>;

export async function auditCounts(sql: Sql, auditId: string, today: Day): Promise<AuditCounts> {
  const columns = Object.entries(COUNTS).map(([name, source]) => `(SELECT count(*) FROM ${source}) AS ${name}`);
  const [counts] = await sql.all(`SELECT ${columns.join()} FROM (SELECT ? AS id, ? AS today) asked`, auditId, today);
  return counts as AuditCounts;
}

export const isSigned = (auditId: string): Promise<boolean> => read((sql) => hasSignatures(sql, auditId));
