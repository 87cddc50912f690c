import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { SlotFinder } from '@/domain/audits/run';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';

import { PhotoTile, ShotTile, STRIP_BOX } from './StripTiles';
import { usePhotosAt } from './useAlbum';

const MOST_SHOWN = 5;

function FurtherTile({ count, photoId }: { count: number; photoId: string }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const auditId = useAuditId();
  return (
    <Touch
      aria-label={t('photos.furtherPhotos', { count })}
      className={STRIP_BOX}
      onPress={() => navigation.navigate('PhotoViewer', { auditId, photoId })}
    >
      <Strong color={colors.brand}>+{count}</Strong>
    </Touch>
  );
}

/** A slot's thumbnails; nothing where it has none. */
export function SlotPhotos({ find }: { find: SlotFinder }): ReactNode {
  const { photos, shots } = usePhotosAt(useWorkbook(find));
  if (photos.length + shots.length === 0) return null;
  const shown = photos.length > MOST_SHOWN + 1 ? photos.slice(0, MOST_SHOWN) : photos;
  const firstHidden = photos[shown.length];
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} index={index} />
      ))}
      {firstHidden && <FurtherTile count={photos.length - shown.length} photoId={firstHidden.id} />}
      {shots.slice(0, MOST_SHOWN).map((shot) => (
        <ShotTile key={shot.id} shot={shot} />
      ))}
    </View>
  );
}
