import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';

import { ReportTick } from '../ReportTick';
import { photoName, Thumbnail, type ThumbnailProps } from '../Thumbnail';

interface GridTileProps extends ThumbnailProps {
  /** Undefined unless photos are being selected. */
  selected: boolean | undefined;
  onToggle: (ids: string[]) => void;
}

export function GridTile({ photo, index, selected, onToggle }: GridTileProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const auditId = useAuditId();
  const selecting = selected !== undefined;
  const toggle = (): void => onToggle([photo.id]);
  const open = (): void => navigation.navigate('PhotoViewer', { auditId, photoId: photo.id });
  const hasTick = photo.questionId === null;
  return (
    <View className="grow justify-between gap-1">
      <Touch
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        aria-label={photoName({ photo, index }, t)}
        onPress={selecting ? toggle : open}
        onLongPress={toggle}
        className={`gap-1 rounded-control border-2 p-0.5 ${selected ? 'border-brand bg-card' : 'border-transparent'}`}
      >
        <Thumbnail photo={photo} index={index} reportLabel={hasTick ? undefined : t('photos.inReport')} />
        {photo.caption ? <Caption numberOfLines={1}>{photo.caption}</Caption> : null}
        {selecting && (
          <View
            className={`absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full border-2 ${selected ? 'border-card bg-brand' : 'border-hint bg-card'}`}
          >
            {selected && <Icon name="check" size={16} color={colors.card} />}
          </View>
        )}
      </Touch>
      {hasTick && (
        <View className="px-1">
          <ReportTick photo={photo} />
        </View>
      )}
    </View>
  );
}
