import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirmAction } from '@/components/ui/questions';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { discardShots, finishShots, stuckShots } from '@/services/photos/shots';

import { useAlbum } from '../useAlbum';

/** The audit's shots that are not photos yet. */
export function ShotsNotice(): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const shots = useAlbum()?.shots ?? [];
  const stuckIds = useObservable(stuckShots);
  const stuck = shots.filter(({ id }) => stuckIds.has(id));
  const underWay = shots.length - stuck.length;

  async function discard(): Promise<void> {
    const sure = await confirmAction({
      title: t('photos.discardStuck'),
      message: t('photos.discardStuckMessage'),
      action: t('common.discard'),
      destructive: true,
    });
    if (sure) await discardShots(stuck);
  }

  return (
    <>
      {underWay > 0 && <Notice tone="active" icon="clock" message={t('photos.storingCount', { count: underWay })} />}
      {stuck.length > 0 && (
        <Notice tone="warning" icon="alert-triangle" message={t('photos.stuck', { count: stuck.length })}>
          <Button label={t('common.discard')} onPress={discard} />
          <Button variant="primary" label={t('common.retry')} onPress={() => finishShots(auditId)} />
        </Notice>
      )}
    </>
  );
}
