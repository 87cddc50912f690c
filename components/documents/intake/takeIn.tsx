import { Fragment, type ReactNode } from 'react';

import { RefusalDialog } from '@/components/actionPlan/RefusalDialog';
import { ReviewDialog } from '@/components/actionPlan/ReviewDialog';
import { ArchiveDialog } from '@/components/transfer/ArchiveDialog';
import { whenNoDialog } from '@/components/ui/Overlays';
import { afterDialogCloses } from '@/components/ui/questions';
import { openIfPlan, openPlan, type OpenedPlan, type RefusedPlan } from '@/services/actionPlan/openPlan';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import type { Destination } from '@/services/documents/importFiles';
import { startImport } from '@/services/documents/importRun';
import { separateArchives } from '@/services/documents/separateArchives';

import { PlaceDialog } from '../PlaceDialog';
import { ImportDialog } from './ImportDialog';

type Host = (dialog: ReactNode) => void;

let shownCount = 0;

async function show<Answer = void>(
  host: Host,
  dialog: (answer: (value: Answer) => void) => ReactNode,
): Promise<Answer> {
  await whenNoDialog();
  shownCount += 1;
  const answer = await new Promise<Answer>((resolve) => host(<Fragment key={shownCount}>{dialog(resolve)}</Fragment>));
  host(null);
  await afterDialogCloses();
  return answer;
}

const askForPlace = (host: Host, files: IncomingFile[]): Promise<Destination | null> =>
  show(host, (answer) => (
    <PlaceDialog purpose="import" files={files} onChoose={(place) => answer({ place })} onClose={() => answer(null)} />
  ));

async function takeInDocuments(host: Host, files: IncomingFile[], given: Destination | undefined): Promise<void> {
  const destination = files.length > 0 && (given ?? (await askForPlace(host, files)));
  if (!destination) return;
  const run = startImport(files, destination);
  await show(host, (close) => <ImportDialog run={run} onClose={close} />);
  await run.finished;
}

/** Returns whether the user wants it as an ordinary document instead. */
async function showPlan(host: Host, plan: OpenedPlan | RefusedPlan): Promise<boolean> {
  const explain = (): Promise<boolean> => show(host, (answer) => <RefusalDialog plan={plan} onAnswer={answer} />);
  if ('error' in plan) return explain();
  if (!plan.isElsewhere || (await explain())) await show(host, (close) => <ReviewDialog plan={plan} onClose={close} />);
  return false;
}

/** Returns the files that are documents. One that is added at a question is evidence, whatever it holds. */
async function takeInPlans(host: Host, files: IncomingFile[], given: Destination | undefined): Promise<IncomingFile[]> {
  if (given?.slot) return files;
  const documents: IncomingFile[] = [];
  for (const file of files) {
    // A file that cannot be read fails again in the import, which names the cause beside it.
    const plan = await openIfPlan(file, given?.place ?? null).catch(() => null);
    if (!plan || (await showPlan(host, plan))) documents.push(file);
  }
  return documents;
}

export async function takeInPlan(file: IncomingFile, auditId: string, host: Host): Promise<void> {
  try {
    if (await showPlan(host, await openPlan(file, auditId))) await takeInDocuments(host, [file], { place: auditId });
  } finally {
    await fileStore.release(file.uri);
  }
}

export async function takeIn(files: IncomingFile[], given: Destination | undefined, host: Host): Promise<void> {
  try {
    const { archives, ordinary } = await separateArchives(files);
    await takeInDocuments(host, await takeInPlans(host, ordinary, given), given);
    for (const file of archives) await show(host, (close) => <ArchiveDialog file={file} onClose={close} />);
  } finally {
    await Promise.all(files.map(({ uri }) => fileStore.release(uri)));
  }
}
