import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { afterDialogCloses } from '@/components/ui/questions';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { Job } from '@/services/device/archive/types';
import { jobRunner, type JobRunner } from '@/services/transfer/jobRunner';

import { JobProgress } from './JobProgress';

/** Work that ends sooner needs no more than its button's spinner. */
const SHOWN_AFTER_MS = 500;

interface Wording {
  title: string;
  label: string;
}

/** Null if the user cancelled. */
type RunJob = <Result>(wording: Wording, work: (job: Job) => Promise<Result>) => Promise<Result | null>;

function JobDialog({ title, label, runner: { percent, cancel } }: Wording & { runner: JobRunner }): ReactNode {
  const { t } = useTexts();
  const done = useObservable(percent) ?? 100;
  return (
    <Dialog title={title} onClose={cancel} footer={<Button label={t('common.cancel')} onPress={cancel} />}>
      <JobProgress label={label} percent={done} />
    </Dialog>
  );
}

/** Runs work that may take long. Render the dialog: it shows the progress and offers Cancel. */
export function useJobDialog(): [run: RunJob, dialog: ReactNode] {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const run: RunJob = (wording, work) => {
    const runner = jobRunner();
    let opening: Promise<void> | undefined;
    const timer = setTimeout(() => {
      setDialog(<JobDialog {...wording} runner={runner} />);
      opening = afterDialogCloses();
    }, SHOWN_AFTER_MS);
    return runner.run(work).finally(async () => {
      clearTimeout(timer);
      if (!opening) return;
      // iOS cannot close a dialog that is still opening, nor open the next while it closes.
      await opening;
      setDialog(null);
      await afterDialogCloses();
    });
  };
  return [run, dialog];
}
