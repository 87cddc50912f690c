import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Linking, Platform, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { containedSize } from '@/domain/photos/sizes';

import { turnedShot } from './turnedShot';
import type { CameraPermission, ViewfinderProps } from './types';
import { useOrientation } from './useOrientation';

const SHOT_QUALITY = 0.92;

/** iOS raises its largest factor, often over 100, to the power of the value. Android multiplies its own by it. */
function nativeZoom(zoom: number): number {
  if (Platform.OS === 'ios') return zoom * 0.35;
  return zoom === 0 ? 0 : 0.15 + zoom * 0.6;
}

/** iOS crops the photo to the preview's shape, and on an upside-down screen takes its width for its height. */
function previewShape({ width, height }: Size, screenAngle: number): Size {
  if (Platform.OS === 'ios' && screenAngle === 180) return { width: 1, height: 1 };
  return width > height ? { width: 4, height: 3 } : { width: 3, height: 4 };
}

async function takePicture(camera: CameraView, clockwise: number): Promise<string> {
  // `skipProcessing` would be faster, but can leave the photo on its side.
  const { uri } = await camera.takePictureAsync({ quality: SHOT_QUALITY, exif: false });
  // iOS reports success even if it could not write.
  if (!uri) throw new AppError('common.errors.storageFull');
  return clockwise === 0 ? uri : turnedShot(uri, clockwise, SHOT_QUALITY);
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
  const { screenAngle, missedAngle, onTilted } = useOrientation();
  const shape = previewShape(useWindowDimensions(), screenAngle);

  // The front camera looks the other way, so to it the device has turned the other way.
  const clockwise = facing === 'back' ? -missedAngle : missedAngle;
  useImperativeHandle(ref, () => ({ release: () => takePicture(camera.current!, clockwise) }));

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
          onResponsiveOrientationChanged={onTilted}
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
