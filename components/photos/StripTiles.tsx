import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colors, toneColors } from '@/config/tokens';
import type { Shot } from '@/domain/photos/photo';
import { useNavigate } from '@/hooks/useNavigate';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { stuckShots } from '@/services/photos/shots';

import { photoName, Thumbnail, type ThumbnailProps } from './Thumbnail';

export const STRIP_BOX = 'h-24 w-32 items-center justify-center rounded-chip border border-edge bg-inset';

/** Opens the viewer; the pen in its corner opens the editor. */
export function PhotoTile(props: ThumbnailProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const params = { auditId: useAuditId(), photoId: props.photo.id };
  const completed = useIsCompleted();
  return (
    <View className="w-32">
      <Touch aria-label={photoName(props, t)} onPress={() => navigation.navigate('PhotoViewer', params)}>
        <Thumbnail {...props} />
      </Touch>
      {!completed && (
        <Touch
          aria-label={t('photos.editNumbered', { number: props.index + 1 })}
          onPress={() => navigation.navigate('PhotoEditor', params)}
          className="absolute right-0 top-0 w-12 items-end p-1"
        >
          <View className="rounded-full border border-edge bg-card p-1.5">
            <Icon name="edit-2" size={16} />
          </View>
        </Touch>
      )}
    </View>
  );
}

/** Holds the place of a photo that is still being stored. If storing failed, a tap leads to Retry and Discard. */
export function ShotTile({ shot: { id, auditId } }: { shot: Shot }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  if (!useObservable(stuckShots).has(id)) {
    return (
      <View className={STRIP_BOX}>
        <ActivityIndicator aria-label={t('photos.storing')} color={colors.brand} />
      </View>
    );
  }
  return (
    <Touch
      aria-label={t('photos.notStored')}
      className={STRIP_BOX}
      onPress={() => navigation.navigate('Photos', { auditId }, { pop: true })}
    >
      <Icon name="alert-triangle" size={24} color={toneColors.warning.text} />
    </Touch>
  );
}
