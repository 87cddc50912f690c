import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import { colors } from '@/config/tokens';
import { pixelSize } from '@/domain/drawing/scene';
import { useObservable } from '@/hooks/useObservable';
import { stagedScene, type StagedScene } from '@/services/device/rasteriser/stagedScene';

import { FigureLayer } from './FigureLayer';
import { PictureLayer } from './PictureLayer';

function Stage({ scene, onDrawn, onFailed }: StagedScene): ReactNode {
  const view = useRef<View>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [loaded, setLoaded] = useState(!scene.picture);
  useEffect(() => {
    if (laidOut && loaded && view.current) onDrawn(view.current);
  }, [laidOut, loaded, onDrawn]);

  const density = PixelRatio.get();
  const pixels = pixelSize(scene);
  const [width, height] = [pixels.width / density, pixels.height / density];
  const shown = { area: scene.area, scale: scene.scale / density };
  return (
    <View aria-hidden style={{ position: 'absolute', left: -Math.ceil(width) - 1, pointerEvents: 'none' }}>
      <View
        ref={view}
        testID="raster-stage"
        collapsable={false}
        onLayout={() => setLaidOut(true)}
        style={{ width, height, overflow: 'hidden', backgroundColor: colors.card }}
      >
        {scene.picture && (
          <PictureLayer
            {...shown}
            picture={scene.picture}
            onLoad={() => setLoaded(true)}
            onError={({ nativeEvent }) => onFailed(nativeEvent.error)}
          />
        )}
        <FigureLayer {...shown} figures={scene.figures} />
      </View>
    </View>
  );
}

/** Lays out, beside the screen, the scene that the phone's rasteriser is about to capture. Mounted once, at the root. */
export function RasterStage(): ReactNode {
  const staged = useObservable(stagedScene);
  return staged && <Stage key={staged.id} {...staged} />;
}
