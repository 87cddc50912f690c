import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Meter } from '@/components/ui/Meter';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { Observable } from '@/utils/observable';

export function ZipDialog({ progress, onCancel }: { progress: Observable<number>; onCancel: () => void }): ReactNode {
  const { t } = useTexts();
  const percent = Math.round(useObservable(progress) * 100);
  return (
    <Dialog
      title={t('documents.zipping')}
      onClose={onCancel}
      footer={<Button label={t('common.cancel')} onPress={onCancel} />}
    >
      <Meter label={t('documents.zipping')} value={percent} total={100} />
    </Dialog>
  );
}
