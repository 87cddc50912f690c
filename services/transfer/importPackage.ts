import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { searchTextOf } from '@/domain/audits/head';
import type { Catalogue } from '@/domain/catalogues/catalogue';
import { alignSeries } from '@/services/audits/series';
import { flushDrafts } from '@/services/autosave';
import { dropUnusedVersions } from '@/services/catalogues/unusedVersions';
import { readCatalogue } from '@/services/db/catalogueRows';
import { write } from '@/services/db/database';
import { dropUnshownPoints } from '@/services/db/pointRows';
import type { Sql, SqlValue } from '@/services/db/sql';
import { readReferences } from '@/services/db/structure';
import { audits, documents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { discardFiles, surrenderFilesOf } from '@/services/media/mediaFiles';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';

import { insertRecords, readRecords, type AuditRecords, type Row } from './auditRecords';
import { withArchiveFiles, type IncomingArchive } from './incoming';
import { joinPoints } from './joinPoints';
import { renameFiles } from './namedFiles';
import { placeCatalogue } from './packageCatalogue';
import { packagedAudit } from './preview';

/** `add` is for an audit that this device lacks; should it be there after all, both are kept. */
export type ImportChoice = 'add' | 'replace' | 'keepBoth';

/** The cited documents that this device has among its global ones. They are cited there again, and not doubled. */
async function knownDocuments(copy: Sql, live: Sql): Promise<Set<SqlValue>> {
  const globalFiles = new Map(
    (await documents.select(live, 'WHERE auditId IS NULL')).map(({ id, file }) => [id, file]),
  );
  const cited = await documents.select(copy, 'WHERE id IN (SELECT documentId FROM documentLinks)');
  return new Set(cited.filter(({ id, file }) => globalFiles.get(id) === file).map(({ id }) => id));
}

/** Gives new ids to all rows, or only to those whose id is taken, and mends the references to them. */
async function renewIds(live: Sql, records: AuditRecords, all: boolean): Promise<void> {
  const renewed = new Map<string, Map<SqlValue | undefined, string>>();
  for (const [table, rows] of records) {
    const ids = rows.flatMap((row) => row.id ?? []);
    if (ids.length === 0) continue;
    const taken = `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;
    const stale = all ? ids : (await live.all<{ id: string }>(taken, JSON.stringify(ids))).map(({ id }) => id);
    renewed.set(table, new Map(stale.map((id) => [id, newId()])));
  }
  for (const [table, rows] of records) {
    for (const { column, target } of [{ column: 'id', target: table }, ...(await readReferences(live, table))]) {
      for (const row of rows) {
        const id = renewed.get(target)?.get(row[column]);
        if (id) row[column] = id;
      }
    }
  }
}

/** A copy starts a project of its own, so that the original's milestones and their open points stay as they are. */
function detach(records: AuditRecords, row: Row, audit: Audit, t: Translate): void {
  const title = t('transfer.package.copyTitle', { title: audit.title });
  Object.assign(row, { title, searchText: searchTextOf({ ...audit, title }), seriesId: row.id });
  for (const point of records.get('openPoints') ?? []) if (point.originId === audit.id) point.originId = row.id ?? null;
}

/** Adds the package's audit in one transaction, and returns its id on this device. */
export async function importPackage(incoming: IncomingArchive, choice: ImportChoice, t: Translate): Promise<string> {
  const { copy } = incoming;
  const audit = await packagedAudit(copy);
  // The check of the foreign keys has found it.
  const catalogue = (await readCatalogue(copy, audit.catalogueId)) as Catalogue;
  await flushDrafts();

  async function store(live: Sql, renamed: Map<string, string>): Promise<{ id: string; replacedFiles: string[] }> {
    const present = await audits.find(live, audit.id);
    const asCopy = present !== null && choice !== 'replace';
    const replaces = present !== null && !asCopy;
    const replacedFiles = replaces ? await surrenderFilesOf(live, audit.id) : [];
    if (replaces) {
      await audits.remove(live, audit.id);
      await dropUnshownPoints(live);
    }

    const known = await knownDocuments(copy, live);
    await renameFiles(copy, renamed);
    const records = await readRecords(copy, audit.id);
    records.set('documents', records.get('documents')?.filter(({ id }) => !known.has(id ?? null)) ?? []);
    if (!asCopy) await joinPoints(live, records, audit);
    await renewIds(live, records, asCopy);
    const row = records.get('audits')?.[0] as Row;
    row.catalogueId = await placeCatalogue(live, catalogue);
    if (replaces) row.pointCounter = Math.max(audit.pointCounter, present.pointCounter);
    if (asCopy) detach(records, row, audit, t);
    await insertRecords(live, records);
    if (replaces) await dropUnusedVersions(live);
    await alignSeries(live, row.id as string);
    return { id: row.id as string, replacedFiles };
  }

  const renameAll = choice === 'keepBoth';
  const { id, replacedFiles } = await withArchiveFiles(incoming, { renameAll }, (renamed) =>
    write((live) => store(live, renamed)),
  );
  await discardFiles(replacedFiles).catch(reportProblem);
  resumeShots().catch(reportProblem);
  return id;
}
