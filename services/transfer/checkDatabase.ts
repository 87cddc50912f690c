import { AppError, hasCode } from '@/domain/errors';
import { isMediaName, leavesFolder } from '@/domain/transfer/layout';
import { isInstant } from '@/domain/transfer/manifest';
import { read } from '@/services/db/database';
import { migrate } from '@/services/db/migrations';
import type { Sql } from '@/services/db/sql';
import { readDefinitions } from '@/services/db/structure';
import * as tables from '@/services/db/tables';
import { readPreferences } from '@/services/settings';
import { LANGUAGES } from '@/types/language';
import { isDay } from '@/utils/dates';

import { namedFiles } from './namedFiles';

const ROWS_AT_ONCE = 2000;

function insist(holds: boolean, what: string): void {
  if (!holds) throw new Error(what);
}

async function checkStructure(copy: Sql): Promise<void> {
  await copy.script('PRAGMA trusted_schema = OFF');
  const verdict = await copy.first<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  insist(verdict?.integrity_check === 'ok', 'Integrity check failed');
  // An empty database would be migrated into a valid one, and replace everything with nothing.
  insist((await migrate(copy)) > 0, 'No schema version');
  const [found, expected] = [await readDefinitions(copy), await read(readDefinitions)];
  insist(JSON.stringify(found) === JSON.stringify(expected), 'Another schema');
  insist((await copy.first('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')) === null, 'A row lacks its parent');
}

/** Values that would crash a screen at every start: JSON that does not parse, and invalid dates and settings. */
async function checkRows(copy: Sql): Promise<void> {
  for (const table of Object.values(tables)) {
    let offset = 0;
    while ((await table.select(copy, 'LIMIT ? OFFSET ?', ROWS_AT_ONCE, offset)).length > 0) offset += ROWS_AT_ONCE;
  }
  const dates = await copy.all<{ date: string; updatedAt: string }>('SELECT date, updatedAt FROM audits');
  insist(
    dates.every(({ date, updatedAt }) => isDay(date) && isInstant(updatedAt)),
    'An audit has no valid date',
  );
  const { language, auditorName } = await readPreferences(copy);
  insist(['device', ...LANGUAGES].includes(language) && typeof auditorName === 'string', 'A setting is not valid');
}

/** Brings an archive's database up to date and returns the files that it names, or refuses it. */
export async function checkDatabase(copy: Sql): Promise<string[]> {
  try {
    await checkStructure(copy);
    await checkRows(copy);
    const files = await namedFiles(copy);
    const escaping = files.find(leavesFolder);
    if (escaping) throw new AppError('transfer.errors.unsafePath', { path: escaping.slice(0, 200) });
    insist(files.every(isMediaName), 'A file name is not one of ours');
    return files;
  } catch (cause) {
    if (hasCode(cause, 'transfer.errors.unsafePath', 'common.errors.storageFull')) throw cause;
    const isNewer = hasCode(cause, 'common.errors.databaseNewer');
    throw new AppError(isNewer ? 'transfer.errors.newer' : 'transfer.errors.invalidData', {}, cause);
  }
}
