import { AppError, hasCode } from '@/domain/errors';
import { startsAsArchive, ZIP_START_BYTES } from '@/domain/transfer/zipEnds';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';

import { readContents } from './contents';

/** The names that backups and packages are given, in either language. */
const OUR_NAMES = /^(Audit backup|Audit package|Audit-Sicherung|Auditpaket) /;

/** Whether the file belongs in `ArchiveDialog`: a backup or audit package, also one that will be refused there. */
export async function recogniseArchive(file: IncomingFile): Promise<boolean> {
  try {
    await readContents(file.uri);
    return true;
  } catch (error) {
    if (!(error instanceof AppError) || !error.code.startsWith('transfer.')) throw error;
    if (hasCode(error, 'transfer.errors.notAnArchive')) return false;
    if (hasCode(error, 'transfer.errors.newer', 'transfer.errors.invalidData', 'transfer.errors.encrypted'))
      return true;
    // Where the manifest cannot be read, only its name and its start tell ours from anyone's damaged zip.
    return OUR_NAMES.test(file.name) || startsAsArchive(await fileStore.readBytes(file.uri, ZIP_START_BYTES));
  }
}
