import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { sendsMetrics } from '@/services/device/recogniser';
import { settingRows } from '@/services/settings';

/** A setting of this device, which no backup carries. */
const CONSENT = 'recognitionMetrics';

export const readRecognitionConsent = async (sql: Sql): Promise<boolean> =>
  (await settingRows.find(sql, CONSENT))?.value === true;

export const setRecognitionConsent = (value: boolean): Promise<void> =>
  write((sql) => settingRows.upsert(sql, { id: CONSENT, value }));

/** An engine that can send usage metrics is started only once the user has agreed to that. */
export const mayRecognise = async (): Promise<boolean> => !sendsMetrics || read(readRecognitionConsent);
