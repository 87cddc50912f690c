import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { Placement } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';

import { PhotoTile, ShotTile } from '../StripTiles';
import { usePhotosAt } from '../useAlbum';

const MOST_SHOWN = 30;

interface ShotStripProps {
  placement: Placement;
  upright: boolean;
  /** Also while empty, so that the first shot does not move the preview. */
  keepsRoom: boolean;
}

/** The latest photos of the camera's destination, newest first. */
export function ShotStrip({ placement, upright, keepsRoom }: ShotStripProps): ReactNode {
  const { t } = useTexts();
  const { photos, shots } = usePhotosAt(placement);
  const skipped = Math.max(0, photos.length - MOST_SHOWN);
  const tiles = [
    ...photos.slice(skipped).map((photo, index) => <PhotoTile key={photo.id} photo={photo} index={skipped + index} />),
    ...shots.slice(-MOST_SHOWN).map((shot) => <ShotTile key={shot.id} shot={shot} />),
  ].reverse();
  if (tiles.length === 0 && !keepsRoom) return null;
  return (
    <View role="group" aria-label={t('photos.camera.taken')} className={`justify-center ${upright ? 'w-36' : 'h-28'}`}>
      {tiles.length === 0 ? (
        <Caption color={colors.edge} className="p-3 text-center">
          {t('photos.camera.noneYet')}
        </Caption>
      ) : (
        <ScrollView horizontal={!upright} contentContainerClassName="gap-2 p-2">
          {tiles}
        </ScrollView>
      )}
    </View>
  );
}
