import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useCommand } from '@/hooks/useCommand';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { Job } from '@/services/device/archive/types';
import { jobRunner } from '@/services/transfer/jobRunner';

import { JobProgress } from './JobProgress';
import { useDeliver, type MadeZip } from './useDeliver';

interface ExportDialogProps {
  subject: 'handOver' | 'package' | 'setAside';
  make: (job: Job) => Promise<MadeZip>;
  onClose: () => void;
  children: ReactNode;
}

/** Says what a zip will hold, makes it with progress, and sends it. Closing cancels. */
export function ExportDialog({ subject, make, onClose, children }: ExportDialogProps): ReactNode {
  const { t } = useTexts();
  const deliver = useDeliver();
  const [runner] = useState(jobRunner);
  useEffect(() => runner.cancel, [runner]);
  const percent = useObservable(runner.percent);
  const [start, busy] = useCommand(async () => {
    const made = await runner.run(make);
    if (made && (await deliver(made)) !== 'cancelled') onClose();
  });

  return (
    <Dialog
      title={t(`transfer.${subject}.title`)}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button variant="primary" label={t(`transfer.${subject}.make`)} disabled={busy} onPress={start} />
        </>
      }
    >
      {percent === null ? children : <JobProgress label={t(`transfer.${subject}.making`)} percent={percent} />}
    </Dialog>
  );
}
