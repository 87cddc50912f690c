import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { ScrollerContext } from '@/components/ui/FormScroll';
import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { SlotFinder } from '@/domain/audits/run';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';

import { PhotoTile, ShotTile, STRIP_BOX } from './StripTiles';
import { useAlbum, usePhotosAt } from './useAlbum';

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

/** Scrolls to the strip when the slot in view gains photos, also if that was behind the camera's screen. */
function useRevealOnArrival(slotKey: string, count: number): RefObject<View | null> {
  const strip = useRef<View>(null);
  const scroller = useContext(ScrollerContext);
  const isRead = useAlbum() !== undefined;
  const seen = useRef({ slotKey: '', count: 0 });
  useFocusEffect(
    useCallback(() => {
      if (seen.current.slotKey === slotKey && count > seen.current.count) scroller?.reveal(strip.current);
      if (isRead) seen.current = { slotKey, count };
    }, [slotKey, count, isRead, scroller]),
  );
  return strip;
}

/** A slot's thumbnails; nothing where it has none. */
export function SlotPhotos({ find }: { find: SlotFinder }): ReactNode {
  const slot = useWorkbook(find);
  const { photos, shots } = usePhotosAt(slot);
  const count = photos.length + shots.length;
  const strip = useRevealOnArrival(slot.key, count);
  if (count === 0) return null;
  const shown = photos.length > MOST_SHOWN + 1 ? photos.slice(0, MOST_SHOWN) : photos;
  const firstHidden = photos[shown.length];
  return (
    <View ref={strip} collapsable={false} className="flex-row flex-wrap gap-2">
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
