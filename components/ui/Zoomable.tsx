import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Size } from '@/domain/drawing/geometry';
import { containedSize } from '@/domain/photos/sizes';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';

const MOST_ZOOM = 6;
const ZOOM_STEP = 2;

interface ZoomableProps {
  /** The content's size, of which only the shape counts. Without it the content gets the whole frame. */
  shape?: Size;
  /** Fills the room that it is given. */
  children: ReactNode;
}

/** Fills its parent. Pinch, double tap or the buttons zoom, and dragging pans. */
export function Zoomable({ shape, children }: ZoomableProps): ReactNode {
  const { t } = useTexts();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState<Size>();
  const zoomBy = (factor: number): void => zoom.current?.zoom(zoom.current.getState().scale * factor);
  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && (
        <>
          <ResumableZoom ref={zoom} maxScale={MOST_ZOOM} extendGestures>
            <View pointerEvents="none" style={containedSize(shape ?? frame, frame)}>
              {children}
            </View>
          </ResumableZoom>
          <View className="absolute bottom-3 right-3 flex-row gap-2">
            <Button iconOnly icon="zoom-out" label={t('photos.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
            <Button iconOnly icon="zoom-in" label={t('photos.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
          </View>
        </>
      )}
    </View>
  );
}
