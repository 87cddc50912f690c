import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Linking, Platform, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/domain/drawing/geometry';
import { containedSize } from '@/domain/photos/sizes';

import type { CameraPermission, ViewfinderProps } from './camera.types';

const SHOT_QUALITY = 0.92;

/** iOS raises its largest factor, often over 100, to the power of the value. Android multiplies its own by it. */
function nativeZoom(zoom: number): number {
  if (Platform.OS === 'ios') return zoom * 0.35;
  return zoom === 0 ? 0 : 0.15 + zoom * 0.6;
}

export const cameraPermission: CameraPermission = {
  request: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};

/** Fills its parent, with a preview in the shape of the photo so that neither shows more than the other. */
export function Viewfinder({ ref, facing, torch, zoom, onReady, onFailed }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [frame, setFrame] = useState<Size>();
  const screen = useWindowDimensions();
  const shape = screen.width > screen.height ? { width: 4, height: 3 } : { width: 3, height: 4 };

  useImperativeHandle(ref, () => ({
    // `skipProcessing` would be faster, but can leave the photo on its side.
    release: async () => (await camera.current!.takePictureAsync({ quality: SHOT_QUALITY, exif: false })).uri,
  }));

  return (
    <View
      testID="viewfinder"
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && (
        <CameraView
          ref={camera}
          style={containedSize(shape, frame)}
          ratio="4:3"
          responsiveOrientationWhenOrientationLocked
          facing={facing}
          enableTorch={torch}
          zoom={nativeZoom(zoom)}
          onCameraReady={() => onReady({ hasTorch: facing === 'back' })}
          onMountError={() => onFailed('unavailable')}
        />
      )}
    </View>
  );
}
