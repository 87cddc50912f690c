import { format } from 'date-fns/format';

import type { Translate } from '@/config/texts';
import { unlessDamaged } from '@/services/db/damage';
import { readDeviceMark, type DeviceMark } from '@/services/db/changes/device';
import type { Sql } from '@/services/db/sql';
import type { Job } from '@/services/device/archive/types';
import { prepareShotsForBackup } from '@/services/photos/archivedShots';
import { settingRows, type Preferences } from '@/services/settings';

import { removeAllAuditUndos } from './auditUndoRows';
import { dropUnconfirmedBackup } from './lastBackup';
import { packArchive, type MadeArchive } from './outgoing';
import { clearRestoreUndo } from './restoreUndo';

/** Every other setting, such as consent to crash reports, belongs to a device and neither leaves nor arrives. */
const TRAVELLING: (keyof Preferences)[] = ['language', 'auditorName', 'lastBackupAt'];
const OF_THE_DEVICE = `WHERE id NOT IN ('${TRAVELLING.join("', '")}')`;

async function removeDeviceState(copy: Sql): Promise<void> {
  await clearRestoreUndo(copy);
  await copy.run(`DELETE FROM settings ${OF_THE_DEVICE}`);
}

/** Gives a database that is about to go live this device's own settings, and nothing to undo. */
export async function adoptDeviceState(copy: Sql, live: Sql): Promise<void> {
  await removeDeviceState(copy);
  await settingRows.insert(copy, await settingRows.select(live, OF_THE_DEVICE));
  await clearRestoreUndo(copy);
}

export interface MadeBackup extends MadeArchive {
  /** How much of the device's work it holds. */
  mark: DeviceMark | null;
}

export async function makeBackup(t: Translate, job?: Job): Promise<MadeBackup> {
  await unlessDamaged(prepareShotsForBackup());
  await dropUnconfirmedBackup();
  const name = `${t('transfer.names.backup', { time: format(new Date(), 'yyyy-MM-dd HHmm') })}.zip`;
  let mark: DeviceMark | null = null;
  async function narrow(copy: Sql): Promise<void> {
    mark = await readDeviceMark(copy);
    await removeAllAuditUndos(copy);
    await removeDeviceState(copy);
  }
  return { ...(await packArchive({ kind: 'backup', name, narrow }, job)), mark };
}
