import { usePreventRemove } from '@react-navigation/native';
import { useState, type RefObject } from 'react';

import type { Destination } from '@/domain/photos/photo';
import { useNavigate } from '@/hooks/useNavigate';
import type { Shutter } from '@/services/device/camera/types';
import { hapticTick } from '@/services/device/haptics';
import { takeIn } from '@/services/photos/shots';
import { reportProblem } from '@/services/problems';
import { jobQueue } from '@/utils/jobQueue';

/** Each tap gives a photo. A camera makes one exposure at a time, so a tap during one waits its turn. */
export function useShutter(
  shutter: RefObject<Shutter | null>,
  aim: () => Destination,
): [shoot: () => void, exposing: boolean] {
  const navigation = useNavigate();
  const [exposures] = useState(jobQueue);
  const [waiting, setWaiting] = useState(0);

  async function expose(destination: Destination): Promise<void> {
    const uri = await shutter.current?.release();
    if (uri) takeIn(destination, [{ uri, name: '' }]).catch(reportProblem);
  }

  function shoot(): void {
    hapticTick();
    const destination = aim();
    setWaiting((count) => count + 1);
    void exposures
      .run(() => expose(destination))
      .catch(reportProblem)
      .finally(() => setWaiting((count) => count - 1));
  }

  // Closing the camera in the middle of an exposure would lose the photo.
  usePreventRemove(waiting > 0, ({ data }) => void exposures.idle().then(() => navigation.dispatch(data.action)));

  return [shoot, waiting > 0];
}
