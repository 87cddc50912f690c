import type { FieldChange, Party } from '@/domain/points/history';
import type { Sql } from '@/services/db/sql';
import { pointEvents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { readPreferences } from '@/services/settings';
import { now } from '@/utils/dates';

export interface Speaker {
  party: Party;
  /** What the supplier's word came in, such as a file's name. For the auditor it is the name in Settings. */
  source?: string;
}

export const AUDITOR: Speaker = { party: 'auditor' };

export async function addToHistory(
  sql: Sql,
  pointId: string,
  changes: FieldChange[],
  speaker: Speaker,
  id = newId(),
): Promise<void> {
  const { party, source = party === 'auditor' ? (await readPreferences(sql)).auditorName : '' } = speaker;
  await pointEvents.insert(sql, { id, pointId, at: now(), party, source, changes });
}
