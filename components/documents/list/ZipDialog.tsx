import type { ReactNode } from 'react';

import { JobProgress } from '@/components/transfer/JobProgress';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { JobRunner } from '@/services/transfer/jobRunner';

export function ZipDialog({ runner: { percent, cancel } }: { runner: JobRunner }): ReactNode {
  const { t } = useTexts();
  const done = useObservable(percent) ?? 100;
  return (
    <Dialog
      title={t('documents.exportZip')}
      onClose={cancel}
      footer={<Button label={t('common.cancel')} onPress={cancel} />}
    >
      <JobProgress label={t('documents.zipping')} percent={done} />
    </Dialog>
  );
}
