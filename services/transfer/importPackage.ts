import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { searchTextOf } from '@/domain/audits/head';
import { alignSeries } from '@/services/audits/series';
import { flushDrafts } from '@/services/autosave';
import { renewIdentity, stopRecording } from '@/services/db/changes/device';
import { write } from '@/services/db/database';
import type { Sql, SqlValue } from '@/services/db/sql';
import { audits, documents } from '@/services/db/tables';
import { discardFiles } from '@/services/media/mediaFiles';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';

import { undoably } from './auditUndo';
import { withArchiveFiles, type IncomingArchive } from './incoming';
import { joinPoints } from './joinPoints';
import { renameFiles } from './namedFiles';
import { packagedAudit } from './preview';
import { auditRowOf, insertWholeAudit, putAudit, readWholeAudit, renewIds, type WholeAudit } from './putAudit';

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

/** A copy starts a project of its own, so that the original's milestones and their open points stay as they are. */
async function addCopy(live: Sql, whole: WholeAudit, audit: Audit, t: Translate): Promise<string> {
  await renewIds(live, whole.records, true);
  const row = auditRowOf(whole);
  const id = row.id as string;
  const title = t('transfer.package.copyTitle', { title: audit.title });
  Object.assign(row, { title, searchText: searchTextOf({ ...audit, title }), seriesId: id });
  for (const point of whole.records.get('openPoints') ?? []) if (point.originId === audit.id) point.originId = id;
  await insertWholeAudit(live, whole);
  await alignSeries(live, id);
  return id;
}

/** Adds the package's audit in one transaction, and returns its id on this device. */
export async function importPackage(incoming: IncomingArchive, choice: ImportChoice, t: Translate): Promise<string> {
  const { copy } = incoming;
  const audit = await packagedAudit(copy);
  await stopRecording(copy);
  await flushDrafts();

  async function store(live: Sql, renamed: Map<string, string>): Promise<{ id: string; released?: string[] }> {
    const known = await knownDocuments(copy, live);
    await renameFiles(copy, renamed);
    const whole = await readWholeAudit(copy, audit.id);
    const { records } = whole;
    records.set('documents', records.get('documents')?.filter(({ id }) => !known.has(id ?? null)) ?? []);

    async function put(): Promise<void> {
      await joinPoints(live, copy, audit, await putAudit(live, whole));
      await alignSeries(live, audit.id);
    }

    if (!(await audits.find(live, audit.id))) return put().then(() => ({ id: audit.id }));
    if (choice !== 'replace') return { id: await addCopy(live, whole, audit, t) };
    await renewIdentity(live);
    return { id: audit.id, released: await undoably(live, audit.id, 'replace', put) };
  }

  const renameAll = choice === 'keepBoth';
  const { id, released = [] } = await withArchiveFiles(incoming, { renameAll }, (renamed) =>
    write((live) => store(live, renamed)),
  );
  await discardFiles(released).catch(reportProblem);
  resumeShots().catch(reportProblem);
  return id;
}
