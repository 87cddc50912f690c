import { PROPOSED_FIELDS, type EarlierHead } from '@/domain/audits/proposals';
import type { Sql } from '@/services/db/sql';

/** Several years' worth, and few enough to search at every keystroke. */
const MOST_HEADS = 500;

/** The latest first. */
export const readEarlierHeads = (sql: Sql): Promise<EarlierHead[]> =>
  sql.all(`SELECT date, ${PROPOSED_FIELDS.join()} FROM audits ORDER BY rowid DESC LIMIT ${MOST_HEADS}`);
