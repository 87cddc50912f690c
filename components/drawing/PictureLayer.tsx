import type { ReactNode } from 'react';
import { Image, PixelRatio, View, type ImageProps } from 'react-native';

import { minus, times, turnPoint } from '@/domain/drawing/geometry';
import type { Scene, ScenePicture } from '@/domain/drawing/scene';

interface PictureLayerProps extends Pick<Scene, 'area' | 'scale'>, Pick<ImageProps, 'onLoad' | 'onError'> {
  picture: ScenePicture;
}

/** Lies under a `FigureLayer` of the same area and scale. It is laid out pixel for pixel, so that it is decoded in full. */
export function PictureLayer({ picture, area, scale, onLoad, onError }: PictureLayerProps): ReactNode {
  const density = PixelRatio.get();
  const size = { width: picture.width / density, height: picture.height / density };
  const corner = times(minus(turnPoint({ x: 0, y: 0 }, picture, picture.quarterTurns), area), scale);
  return (
    <View
      style={{
        position: 'absolute',
        ...size,
        transformOrigin: 'left top',
        transform: [
          { translateX: corner.x },
          { translateY: corner.y },
          { rotate: `${picture.quarterTurns * 90}deg` },
          { scale: scale * density },
        ],
      }}
    >
      <Image
        aria-hidden
        source={{ uri: picture.uri }}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        onLoad={onLoad}
        onError={onError}
        style={size}
      />
    </View>
  );
}
