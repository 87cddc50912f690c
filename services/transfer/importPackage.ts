import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { searchTextOf } from '@/domain/audits/head';
import { alignSeries } from '@/services/audits/series';
import { flushDrafts } from '@/services/autosave';
import { renewIdentity, stopRecording } from '@/services/db/changes/device';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { blackoutsOnlyIn, coverPictures } from '@/services/editor/coverPictures';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import type { AddFile } from '@/services/photos/reducedCopies';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';

import { undoably } from './auditUndo';
import { withArchiveFiles, type IncomingArchive } from './incoming';
import { joinPoints } from './joinPoints';
import { renameFiles } from './namedFiles';
import { knownDocuments, matchDocuments } from './packageDocuments';
import { packagedAudit } from './preview';
import { auditRowOf, insertWholeAudit, putAudit, readWholeAudit, renewIds, type WholeAudit } from './putAudit';

/** `add` is for an audit that this device lacks; should it be there after all, both are kept. */
export type ImportChoice = 'add' | 'replace' | 'keepBoth';

async function copyTitleOf(live: Sql, { title }: Audit, t: Translate): Promise<string> {
  for (let number = 1; ; number += 1) {
    const candidate = t(`transfer.package.${number === 1 ? 'copyTitle' : 'furtherCopyTitle'}`, { title, number });
    if (!(await live.first('SELECT 1 FROM audits WHERE title = ?', candidate))) return candidate;
  }
}

/** A copy starts a project of its own, so that the original's milestones and their open points stay as they are. */
async function addCopy(live: Sql, whole: WholeAudit, audit: Audit, t: Translate): Promise<string> {
  await renewIds(live, whole.records, true);
  const row = auditRowOf(whole);
  const id = row.id as string;
  const title = await copyTitleOf(live, audit, t);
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

  async function store(
    live: Sql,
    renamed: Map<string, string>,
    add: AddFile,
  ): Promise<{ id: string; released?: string[] }> {
    await matchDocuments(live, copy, null);
    const known = await knownDocuments(live, copy);
    await renameFiles(copy, renamed);
    const whole = await readWholeAudit(copy, audit.id);
    const { records } = whole;
    records.set('documents', records.get('documents')?.filter(({ id }) => !known.has(id)) ?? []);

    async function put(): Promise<void> {
      await joinPoints(live, copy, audit, await putAudit(live, whole));
      await alignSeries(live, audit.id);
    }

    if (!(await audits.find(live, audit.id))) return put().then(() => ({ id: audit.id }));
    if (choice !== 'replace') return { id: await addCopy(live, whole, audit, t) };
    await renewIdentity(live);
    const uncovered = await coverPictures(live, await blackoutsOnlyIn(copy, live, audit.id), add);
    return { id: audit.id, released: uncovered.concat(await undoably(live, audit.id, 'replace', put)) };
  }

  const naming = choice === 'keepBoth' ? 'renameAll' : 'compare';
  const { id, released = [] } = await withArchiveFiles(incoming, naming, (renamed) =>
    withNewFiles((add) => write((live) => store(live, renamed, add))),
  );
  await discardFiles(released).catch(reportProblem);
  resumeShots().catch(reportProblem);
  return id;
}
