import { Fragment, type ReactNode } from 'react';

import { ArchiveDialog } from '@/components/transfer/ArchiveDialog';
import { whenNoDialog } from '@/components/ui/Overlays';
import { afterDialogCloses } from '@/components/ui/questions';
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

export async function takeIn(files: IncomingFile[], given: Destination | undefined, host: Host): Promise<void> {
  try {
    const { archives, ordinary } = await separateArchives(files);
    const destination = ordinary.length > 0 && (given ?? (await askForPlace(host, ordinary)));
    if (destination) {
      const run = startImport(ordinary, destination);
      await show(host, (close) => <ImportDialog run={run} onClose={close} />);
      await run.finished;
    }
    for (const file of archives) await show(host, (close) => <ArchiveDialog file={file} onClose={close} />);
  } finally {
    await Promise.all(files.map(({ uri }) => fileStore.release(uri)));
  }
}
