import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Placement } from '@/domain/audits/slots';
import { useCommand } from '@/hooks/useCommand';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { PlacementPicker } from './PlacementPicker';
import { usePhotoActions, type PhotoEvents } from './usePhotoActions';

interface PhotoButtonsProps extends PhotoEvents {
  ids: string[];
  /** Where the photos are now, if in one place. */
  current?: Placement;
}

/** Assign, Share and Delete, for one photo or several. */
export function PhotoButtons({ ids, current, ...events }: PhotoButtonsProps): ReactNode {
  const { t } = useTexts();
  const editable = !useIsCompleted();
  const look = { iconOnly: useLayout() === 'phone', disabled: ids.length === 0 };
  const { move, remove, share } = usePhotoActions(events);
  const [assigning, setAssigning] = useState(false);
  const [moveTo] = useCommand((target: Placement) => move(ids, target));
  return (
    <>
      {editable && <Button {...look} icon="link" label={t('photos.assign')} onPress={() => setAssigning(true)} />}
      <Button {...look} icon="share-2" label={t('common.share')} onPress={() => share(ids)} />
      {editable && (
        <Button {...look} once variant="danger" icon="trash-2" label={t('common.delete')} onPress={() => remove(ids)} />
      )}
      {assigning && (
        <PlacementPicker
          title={t('photos.assignTitle')}
          current={current}
          onPick={moveTo}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
}
