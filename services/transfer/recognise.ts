import { AppError, hasCode } from '@/domain/errors';
import type { IncomingFile } from '@/services/device/files/types';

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
    // Where the manifest cannot be read, only the name tells ours from anyone's damaged zip.
    return hasCode(error, 'transfer.errors.newer', 'transfer.errors.invalidData') || OUR_NAMES.test(file.name);
  }
}
