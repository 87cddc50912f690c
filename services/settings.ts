import type { StepOrder } from '@/domain/audits/run';
import type { RuleSetId } from '@/domain/scoring/ruleSets';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { table } from '@/services/db/table';
import type { Language } from '@/types/language';
import type { Instant } from '@/types/time';

export interface Preferences {
  language: Language | 'device';
  auditorName: string;
  companyName: string;
  companyAddress: string;
  /** Null for the default text, in the report's language. */
  closingText: string | null;
  /** For new audits. */
  ruleSet: RuleSetId;
  stepOrder: StepOrder;
  /** Whether the phone listens for a hardware keyboard; a browser always does. */
  keyboardShortcuts: boolean;
  crashReports: boolean;
  lastBackupAt: Instant | null;
}

const DEFAULTS: Preferences = {
  language: 'device',
  auditorName: '',
  companyName: '',
  companyAddress: '',
  closingText: null,
  ruleSet: 'workbook',
  stepOrder: 'byStep',
  keyboardShortcuts: false,
  crashReports: false,
  lastBackupAt: null,
};

export const settingRows = table<{ id: string; value: unknown }>('settings', { json: ['value'] });

export async function readPreferences(sql: Sql): Promise<Preferences> {
  const rows = await settingRows.select(sql);
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ id, value }) => [id, value])) };
}

export function setPreference<Key extends keyof Preferences>(id: Key, value: Preferences[Key]): Promise<void> {
  return write((sql) => settingRows.upsert(sql, { id, value }));
}
