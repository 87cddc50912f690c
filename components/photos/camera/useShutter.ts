import { usePreventRemove } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';

import type { Destination } from '@/domain/photos/photo';
import { useCommand } from '@/hooks/useCommand';
import { useNavigate } from '@/hooks/useNavigate';
import type { Shutter } from '@/services/device/camera/types';
import { hapticTick } from '@/services/device/haptics';
import { takeIn } from '@/services/photos/shots';
import { reportProblem } from '@/services/problems';
import { ignoreFailure } from '@/utils/promises';

/** The shutter is free again as soon as the camera has handed over its picture. */
export function useShutter(
  shutter: RefObject<Shutter | null>,
  aim: () => Destination,
): [shoot: () => void, exposing: boolean] {
  const navigation = useNavigate();
  const exposure = useRef<Promise<unknown>>(undefined);

  const [shoot, exposing] = useCommand(() => {
    hapticTick();
    const destination = aim();
    exposure.current = shutter.current
      ?.release()
      .then((uri) => void takeIn(destination, [{ uri, name: '' }]).catch(reportProblem));
    return exposure.current;
  });

  // Closing the camera in the middle of an exposure would lose the photo.
  usePreventRemove(exposing, ({ data }) => {
    void ignoreFailure(exposure.current).then(() => navigation.dispatch(data.action));
  });

  return [shoot, exposing];
}
