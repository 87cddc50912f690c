import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Touch } from '@/components/ui/Touch';
import { useTexts } from '@/hooks/useTexts';
import { Viewfinder } from '@/services/device/camera';
import type { Lens, Shutter, ViewfinderProps } from '@/services/device/camera/types';

import { useShutter, type Aim } from './useShutter';

/** The height that messages keep clear of. */
export const SHUTTER_BAR = 112;

const ZOOM_STEP = 0.25;
const WIDE_OPEN: Omit<Lens, 'facing'> = { torch: false, zoom: 0 };

interface LiveCameraProps extends Pick<ViewfinderProps, 'onFailed'> {
  aim: Aim;
  /** The button that leads to the library. */
  children: ReactNode;
  /** The controls stand at the right instead of below. */
  sideways: boolean;
}

function ShutterButton({ ready, busy, onPress }: { ready: boolean; busy: boolean; onPress: () => void }): ReactNode {
  const { t } = useTexts();
  return (
    <Touch
      once="ifQuick"
      aria-label={t('photos.take')}
      aria-busy={busy}
      disabled={!ready}
      onPress={onPress}
      className={`h-20 w-20 rounded-full border-4 border-white p-1 ${ready ? '' : 'opacity-50'}`}
    >
      <View className={`flex-1 rounded-full ${busy ? 'bg-accent' : 'bg-white'}`} />
    </Touch>
  );
}

export function LiveCamera({ aim, sideways, onFailed, children }: LiveCameraProps): ReactNode {
  const { t } = useTexts();
  const shutter = useRef<Shutter>(null);
  const [shoot, exposing] = useShutter(shutter, aim);
  const [lens, setLens] = useState<Lens>({ facing: 'back', ...WIDE_OPEN });
  const [camera, setCamera] = useState<{ hasTorch: boolean } | null>(null);
  // Behind the viewer or the editor, the camera and its torch are off.
  const running = useIsFocused() || exposing;
  if (!running && camera) setCamera(null);

  const zoomBy = (step: number): void =>
    setLens((before) => ({ ...before, zoom: Math.min(1, Math.max(0, before.zoom + step)) }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange) / 2));

  function turn(): void {
    setCamera(null);
    setLens({ facing: lens.facing === 'back' ? 'front' : 'back', ...WIDE_OPEN });
  }

  return (
    <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
      <View className="flex-1 bg-black">
        <GestureDetector gesture={pinch}>
          <View collapsable={false} className="flex-1">
            {running && (
              <Viewfinder key={lens.facing} ref={shutter} {...lens} onReady={setCamera} onFailed={onFailed} />
            )}
          </View>
        </GestureDetector>
        <View className="absolute bottom-3 flex-row self-center rounded-full bg-black/60 px-1">
          <Button
            iconOnly
            variant="onBrand"
            icon="zoom-out"
            label={t('photos.zoomOut')}
            disabled={lens.zoom === 0}
            onPress={() => zoomBy(-ZOOM_STEP)}
          />
          <Button
            iconOnly
            variant="onBrand"
            icon="zoom-in"
            label={t('photos.zoomIn')}
            disabled={lens.zoom === 1}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
          <Button
            iconOnly
            role="switch"
            aria-checked={lens.torch}
            variant={lens.torch ? 'warning' : 'onBrand'}
            icon={lens.torch ? 'zap' : 'zap-off'}
            label={t('photos.camera.torch')}
            disabled={!camera?.hasTorch}
            onPress={() => setLens({ ...lens, torch: !lens.torch })}
          />
        </View>
      </View>
      <View className={`items-center justify-evenly p-3 ${sideways ? 'flex-col-reverse' : 'flex-row'}`}>
        {children}
        <ShutterButton ready={camera !== null} busy={exposing} onPress={shoot} />
        <Button
          iconOnly
          variant="onBrand"
          icon="refresh-cw"
          label={t('photos.camera.turn')}
          disabled={exposing}
          onPress={turn}
        />
      </View>
    </View>
  );
}
