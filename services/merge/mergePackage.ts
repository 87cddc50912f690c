import { AppError } from '@/domain/errors';
import { rowOf, type Choices, type Pair } from '@/domain/merge/merge';
import { chosen, outcomeOf, takenIn, type MergeOutcome } from '@/domain/merge/outcome';
import { flushDrafts } from '@/services/autosave';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { blackoutsOnlyIn, coverPictures } from '@/services/editor/coverPictures';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import type { AddFile } from '@/services/photos/reducedCopies';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { undoably } from '@/services/transfer/auditUndo';
import { withArchiveFiles, type IncomingArchive } from '@/services/transfer/incoming';
import { packagedAudit } from '@/services/transfer/preview';

import { readMergePlan } from './readMergePlan';
import { storeDecisions } from './storeDecisions';
import { tidyUp } from './tidyUp';

/** What the user has said. */
export interface MergeAnswers {
  choices: Choices;
  mayReopen: boolean;
}

/** Within a transaction. Returns the files to discard. */
async function carryOut(live: Sql, copy: Sql, pair: Pair, outcome: MergeOutcome, add: AddFile): Promise<string[]> {
  const { auditId } = pair;
  const takenIds = new Set(takenIn(outcome).map(({ difference }) => rowOf(pair, 'theirs', difference)?.id));
  // With nothing to take, the device only notes what it has seen, and an earlier merge can still be undone.
  if (takenIds.size === 0) return storeDecisions(live, pair, outcome).then(() => []);

  // Before the earlier state is kept, so that no undo uncovers anything.
  const released = await coverPictures(live, await blackoutsOnlyIn(copy, live, auditId), add);
  async function merge(): Promise<void> {
    await storeDecisions(live, pair, outcome);
    released.push(...(await coverPictures(live, await blackoutsOnlyIn(live, copy, auditId), add, takenIds)));
    await tidyUp(live, pair, outcome);
  }
  const general = [...pair.ours.values()].filter(({ values }) => values?.auditId === null);
  return (await undoably(live, auditId, 'merge', merge, general)).concat(released);
}

/** Takes the package's work into the device's audit, in one transaction. Returns the audit's id. */
export async function mergePackage(incoming: IncomingArchive, { choices, mayReopen }: MergeAnswers): Promise<string> {
  const { id: auditId } = await packagedAudit(incoming.copy);
  await flushDrafts();

  async function store(live: Sql, add: AddFile): Promise<string[]> {
    const plan = await readMergePlan(live, incoming, auditId);
    if (!plan) throw new AppError('merge.errors.otherCatalogue');
    if (plan.conflicts.some((conflict) => !chosen(conflict, choices))) throw new AppError('merge.errors.undecided');
    const outcome = outcomeOf(plan, choices);
    if (outcome.reopened.includes('ours') && !mayReopen) throw new AppError('audits.errors.completed');
    return carryOut(live, incoming.copy, plan.pair, outcome, add);
  }

  const released = await withArchiveFiles(incoming, 'trust', () =>
    withNewFiles((add) => write((live) => store(live, add))),
  );
  await discardFiles(released).catch(reportProblem);
  resumeShots().catch(reportProblem);
  return auditId;
}
