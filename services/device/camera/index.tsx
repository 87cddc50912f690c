import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Linking, Platform, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { containedSize } from '@/domain/photos/sizes';

import type { CameraPermission, ViewfinderProps } from './types';

const SHOT_QUALITY = 0.92;

/** iOS raises its largest factor, often over 100, to the power of the value. Android multiplies its own by it. */
function nativeZoom(zoom: number): number {
  if (Platform.OS === 'ios') return zoom * 0.35;
  return zoom === 0 ? 0 : 0.15 + zoom * 0.6;
}

/** iOS crops the photo to the preview's shape, and in an upside-down window takes its width for its height. */
function previewShape({ width, height }: Size, upsideDown: boolean): Size {
  if (width > height) return { width: 4, height: 3 };
  return upsideDown ? { width: 1, height: 1 } : { width: 3, height: 4 };
}

/** An iPhone's window never turns upside down. */
const isIpad = (): boolean => Platform.OS === 'ios' && Platform.isPad;

async function takePicture(camera: CameraView): Promise<string> {
  // `skipProcessing` would be faster, but can leave the photo on its side.
  const { uri } = await camera.takePictureAsync({ quality: SHOT_QUALITY, exif: false });
  // iOS reports success even if it could not write.
  if (!uri) throw new AppError('common.errors.storageFull');
  return uri;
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
  const [upsideDown, setUpsideDown] = useState(false);
  const shape = previewShape(useWindowDimensions(), upsideDown);

  useImperativeHandle(ref, () => ({ release: () => takePicture(camera.current!) }));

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
          onResponsiveOrientationChanged={({ orientation }) =>
            setUpsideDown(isIpad() && orientation === 'portraitUpsideDown')
          }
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
