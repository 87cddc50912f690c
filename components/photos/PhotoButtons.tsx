import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Placement } from '@/domain/audits/slots';
import { useCommand } from '@/hooks/useCommand';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { PlacementPicker } from './PlacementPicker';
import { usePhotoActions } from './usePhotoActions';

interface PhotoButtonsProps {
  ids: string[];
  /** Where the photos are now, if in one place. */
  current?: Placement;
  onMoved?: () => void;
  onDeleted?: () => void;
}

/** Assign, Share and Delete, for one photo or several. */
export function PhotoButtons({ ids, current, onMoved, onDeleted }: PhotoButtonsProps): ReactNode {
  const { t } = useTexts();
  const editable = !useIsCompleted();
  const look = { iconOnly: useLayout() === 'phone', disabled: ids.length === 0 };
  const { move, remove, share } = usePhotoActions();
  const [assigning, setAssigning] = useState(false);
  const [moveTo] = useCommand((target: Placement) => move(ids, target).then(onMoved));
  return (
    <>
      {editable && <Button {...look} icon="link" label={t('photos.assign')} onPress={() => setAssigning(true)} />}
      <Button {...look} icon="share-2" label={t('common.share')} onPress={() => share(ids)} />
      {editable && (
        <Button
          {...look}
          once
          variant="danger"
          icon="trash-2"
          label={t('common.delete')}
          onPress={() => remove(ids).then((deleted) => deleted && onDeleted?.())}
        />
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
