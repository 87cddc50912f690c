import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { dragUnlessScrolling } from '@/components/ui/dragStart';
import { Icon } from '@/components/ui/Icon';
import { notify } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { limits } from '@/config/limits';
import { colors } from '@/config/tokens';
import type { Placement } from '@/domain/audits/slots';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { placePhoto } from '@/services/photos/arrange';
import { reportProblem } from '@/services/problems';
import { joinFilled } from '@/utils/text';

import { photoName, Thumbnail, type ThumbnailProps } from '../Thumbnail';
import { usePhotosAt } from '../useAlbum';
import { usePlacementLabel } from '../usePhotoIntake';

/** Dragging needs every tile drawn at once. */
const MOST_ORDERED = 60;

interface OrderTileProps extends ThumbnailProps {
  isLast: boolean;
  onPlace: (id: string, index: number) => unknown;
}

function OrderTile({ photo, index, isLast, onPlace }: OrderTileProps): ReactNode {
  const { t } = useTexts();
  const number = index + 1;
  return (
    <View className="rounded-control border border-line bg-inset p-1">
      <Sortable.Handle>
        <View accessible role="img" aria-label={photoName({ photo, index }, t)}>
          <Thumbnail photo={photo} index={index} reportLabel={t('photos.inReport')} />
          <View className="absolute right-1 top-1 rounded-full bg-card p-1.5">
            <Icon name="move" size={16} color={colors.body} />
          </View>
        </View>
      </Sortable.Handle>
      <View className="flex-row justify-between">
        <Button
          iconOnly
          variant="quiet"
          icon="arrow-left"
          label={t('photos.order.earlier', { number })}
          disabled={index === 0}
          onPress={() => onPlace(photo.id, index - 1)}
        />
        <Button
          iconOnly
          variant="quiet"
          icon="arrow-right"
          label={t('photos.order.later', { number })}
          disabled={isLast}
          onPress={() => onPlace(photo.id, index + 1)}
        />
      </View>
    </View>
  );
}

/** Every step is stored at once. */
export function OrderDialog({ placement, onClose }: { placement: Placement; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const all = usePhotosAt(placement).photos;
  const photos = all.slice(0, MOST_ORDERED);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const most = limits.reportPhotosPerSlot;
  const columns = useLayout() === 'phone' ? 2 : most;
  const place = (id: string, index: number): Promise<void> => placePhoto(auditId, id, index);

  async function drop({ key, fromIndex, toIndex }: SortableGridDragEndParams<unknown>): Promise<void> {
    if (toIndex === fromIndex) return;
    await place(key, toIndex);
    notify(t('photos.order.placed', { number: toIndex + 1 }), { undo: () => place(key, fromIndex) });
  }

  const hints = [
    t('photos.order.hint'),
    placement.questionId !== null && t('photos.grid.firstHint', { most }),
    all.length > photos.length && t('photos.order.cut', { most: MOST_ORDERED }),
  ];
  return (
    <Dialog
      size="tall"
      title={usePlacementLabel(placement)}
      onClose={onClose}
      footer={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
    >
      <Caption className="px-1">{joinFilled(hints, ' ')}</Caption>
      <Animated.ScrollView ref={scroller}>
        <Sortable.Grid
          customHandle
          {...dragUnlessScrolling()}
          scrollableRef={scroller}
          columns={columns}
          rowGap={8}
          columnGap={8}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <OrderTile photo={item} index={index} isLast={index === photos.length - 1} onPlace={place} />
          )}
          onDragEnd={(drag) => void drop(drag).catch(reportProblem)}
        />
      </Animated.ScrollView>
    </Dialog>
  );
}
