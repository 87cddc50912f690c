import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Button } from '@/components/ui/Button';
import { StoredPicture } from '@/components/ui/StoredPicture';
import type { Size } from '@/domain/drawing/geometry';
import { containedSize } from '@/domain/photos/sizes';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readPhoto } from '@/services/photos/album';

/** A double tap zooms this far too. */
const MOST_ZOOM = 4;

interface PhotoPagerProps {
  /** Must not change while it is mounted: the gallery counts by index. */
  ids: string[];
  index: number;
  onShow: (id: string) => void;
}

function Page({ id, frame, isShown }: { id: string; frame: Size; isShown: boolean }): ReactNode {
  const { t } = useTexts();
  const photo = useLive(readPhoto, id);
  if (!photo) return null;
  return (
    <View aria-hidden={!isShown} pointerEvents="none" style={containedSize(photo, frame)}>
      <StoredPicture
        file={photo.file}
        alt={photo.caption || t('photos.viewer.picture')}
        allowDownscaling={false}
        style={{ flex: 1 }}
      />
    </View>
  );
}

/** Swiping or the arrows turn the page; pinch and double tap zoom. */
export function PhotoPager({ ids, index, onShow }: PhotoPagerProps): ReactNode {
  const { t } = useTexts();
  const gallery = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<Size>();

  // The gallery waits for its frame, and then starts at the photo in view.
  const turnTo = (at: number): void => (gallery.current ? gallery.current.setIndex(at) : onShow(ids[at]!));
  const arrow = (step: -1 | 1): ReactNode =>
    ids[index + step] && (
      <View className={`absolute rounded-full bg-black/60 ${step < 0 ? 'left-2' : 'right-2'}`}>
        <Button
          iconOnly
          variant="onBrand"
          icon={step < 0 ? 'chevron-left' : 'chevron-right'}
          label={t(step < 0 ? 'photos.viewer.previous' : 'photos.viewer.next')}
          onPress={() => turnTo(index + step)}
        />
      </View>
    );
  return (
    <View className="flex-1 justify-center bg-black" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && (
        <Gallery
          ref={gallery}
          data={ids}
          initialIndex={index}
          keyExtractor={(id) => id}
          renderItem={(id, at) => <Page id={id} frame={frame} isShown={at === index} />}
          windowSize={3}
          gap={16}
          maxScale={MOST_ZOOM}
          tapOnEdgeToItem={false}
          onIndexChange={(at) => onShow(ids[at]!)}
        />
      )}
      {arrow(-1)}
      {arrow(1)}
    </View>
  );
}
