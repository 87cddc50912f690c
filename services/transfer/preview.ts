import type { Audit } from '@/domain/audits/audit';
import { workOf, type Difference } from '@/domain/changes/differences';
import { subjectOf } from '@/domain/changes/summary';
import { AppError } from '@/domain/errors';
import type { MergePlan } from '@/domain/merge/planMerge';
import { flushDrafts } from '@/services/autosave';
import { unlessDamaged } from '@/services/db/damage';
import { read } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { pointsOfOthers, readMergePlan } from '@/services/merge/readMergePlan';

import { comparePackage } from './comparePackage';
import type { IncomingArchive } from './incoming';
import { readRestoreUndo } from './restoreUndo';
import { workNotInBackup, type WorkNotInBackup } from './workNotInBackup';

export type Holdings = Record<'audits' | 'answers' | 'photos' | 'documents' | 'points' | 'catalogues', number>;

export interface BackupPreview {
  kind: 'backup';
  incoming: Holdings;
  /** Null if the device's data is damaged. */
  present: Holdings | null;
  atStake: WorkNotInBackup | null;
  /** Only the last restore can be undone. */
  endsEarlierUndo: boolean;
}

export interface AuditPreview {
  audit: Audit;
  holdings: Holdings;
}

export interface PackagePreview {
  kind: 'package';
  incoming: AuditPreview;
  /** The same audit on this device. */
  present: AuditPreview | null;
  /** `ours` is the device, and `theirs` the package. */
  differences: Difference[];
  /** The device's work that Replace removes. Points that other audits show are joined instead. */
  lostByReplace: Difference[];
  /** Null if there is nothing to merge the package with, or it cannot be merged. */
  merge: MergePlan | null;
}

/** Of everything, or of one audit. Counting a column that no index holds reads the rows, and so finds their damage. */
async function countHoldings(sql: Sql, auditId: string | null = null): Promise<Holdings> {
  const owned = '(wanted.id IS NULL OR auditId = wanted.id)';
  const row = await sql.first<Holdings>(
    `SELECT (SELECT count(title) FROM audits) AS audits,
       (SELECT count(*) FROM answers WHERE ${owned} AND (rating IS NOT NULL OR notEvaluated)) AS answers,
       (SELECT count(*) FROM photos WHERE ${owned}) + (SELECT count(*) FROM shots WHERE ${owned}) AS photos,
       (SELECT count(*) FROM documents
         WHERE ${owned} OR id IN (SELECT documentId FROM documentLinks WHERE auditId = wanted.id)) AS documents,
       (SELECT count(status) FROM openPoints
         WHERE wanted.id IS NULL OR id IN (SELECT pointId FROM shownPoints WHERE auditId = wanted.id)) AS points,
       (SELECT count(*) FROM catalogues WHERE NOT builtIn AND status <> 'superseded') AS catalogues
     FROM (SELECT ? AS id) wanted`,
    auditId,
  );
  return row as Holdings;
}

async function previewBackup(copy: Sql, live: Sql): Promise<BackupPreview> {
  const atStake = await unlessDamaged(workNotInBackup(live, copy));
  return {
    kind: 'backup',
    incoming: await countHoldings(copy),
    present: atStake && (await unlessDamaged(countHoldings(live))),
    atStake,
    endsEarlierUndo: (await readRestoreUndo(live)) !== null,
  };
}

export async function packagedAudit(copy: Sql): Promise<Audit> {
  const [audit, another] = await audits.select(copy, 'LIMIT 2');
  if (!audit || another) throw new AppError('transfer.errors.invalidData');
  return audit;
}

async function previewPackage(archive: IncomingArchive, live: Sql): Promise<PackagePreview> {
  const { copy } = archive;
  const audit = await packagedAudit(copy);
  const present = await audits.find(live, audit.id);
  const merge = present && (await readMergePlan(live, archive, audit.id));
  const differences = present ? await comparePackage(live, copy, audit.id) : [];
  const shared = new Set(await pointsOfOthers(live, audit.id));
  return {
    kind: 'package',
    incoming: { audit, holdings: await countHoldings(copy, audit.id) },
    present: present && { audit: present, holdings: await countHoldings(live, audit.id) },
    differences,
    lostByReplace: workOf('ours', differences).filter((one) => !shared.has(one.ownerId) && !shared.has(subjectOf(one))),
    merge,
  };
}

/** What an archive holds, beside what it would replace. */
export async function previewArchive(archive: IncomingArchive): Promise<BackupPreview | PackagePreview> {
  await flushDrafts();
  return read<BackupPreview | PackagePreview>((live) =>
    archive.manifest.kind === 'backup' ? previewBackup(archive.copy, live) : previewPackage(archive, live),
  );
}
