import type { CameraOrientation } from 'expo-camera';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SENSOR = { interval: 200 };

/** Degrees anticlockwise from upright. */
const ANGLES: Record<CameraOrientation, number> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

interface Orientation {
  /** Degrees anticlockwise from upright. */
  screenAngle: number;
  /** By how many degrees the device is turned further, anticlockwise, than the camera takes it to be. */
  missedAngle: number;
  onTilted: (event: { orientation: CameraOrientation }) => void;
}

/** Before iOS 17 the camera follows the screen by itself, as Android's does. */
const knowsOnlyTilts = (): boolean => Platform.OS === 'ios' && parseInt(Platform.Version, 10) >= 17;

/**
 * expo-camera turns a photo by the last steep tilt, and takes a device that has lain flat all along to be upright. So
 * the screen's orientation counts, unless a tilt is newer, as it is where the user has locked the screen's.
 */
export function useOrientation(): Orientation {
  const [{ screen, tilt, isTiltNewer }, setAngles] = useState({ screen: 0, tilt: 0, isTiltNewer: false });
  const onScreenTurned = (angle: number): void => setAngles((last) => ({ ...last, screen: angle, isTiltNewer: false }));

  // React Native gives only the window's size, which is the same both ways round. Each sensor reading has the angle.
  const { sensor } = useAnimatedSensor(SensorType.ACCELEROMETER, SENSOR);
  useAnimatedReaction(
    () => sensor.get().interfaceOrientation,
    (angle, before) => {
      if (angle !== (before ?? 0)) scheduleOnRN(onScreenTurned, angle);
    },
  );

  return {
    screenAngle: screen,
    missedAngle: knowsOnlyTilts() && !isTiltNewer ? screen - tilt : 0,
    onTilted: ({ orientation }) => setAngles((last) => ({ ...last, tilt: ANGLES[orientation], isTiltNewer: true })),
  };
}
