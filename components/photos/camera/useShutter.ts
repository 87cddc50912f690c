import { usePreventRemove } from '@react-navigation/native';
import { useState, type RefObject } from 'react';

import { useNavigate } from '@/hooks/useNavigate';
import type { Shutter } from '@/services/device/camera/types';
import { hapticTick } from '@/services/device/haptics';
import { reportProblem } from '@/services/problems';
import { jobQueue } from '@/utils/jobQueue';

/** Asked at the tap. What it returns gets the picture, as a temporary file. */
export type Aim = () => (uri: string) => Promise<unknown>;

/** Each tap gives a photo. A camera makes one exposure at a time, so a tap during one waits its turn. */
export function useShutter(shutter: RefObject<Shutter | null>, aim: Aim): [shoot: () => void, exposing: boolean] {
  const navigation = useNavigate();
  const [exposures] = useState(jobQueue);
  const [waiting, setWaiting] = useState(0);

  async function expose(keep: ReturnType<Aim>): Promise<void> {
    const uri = await shutter.current?.release();
    if (uri) keep(uri).catch(reportProblem);
  }

  function shoot(): void {
    hapticTick();
    const keep = aim();
    setWaiting((count) => count + 1);
    void exposures
      .run(() => expose(keep))
      .catch(reportProblem)
      .finally(() => setWaiting((count) => count - 1));
  }

  // Closing the camera in the middle of an exposure would lose the photo.
  usePreventRemove(waiting > 0, ({ data }) => void exposures.idle().then(() => navigation.dispatch(data.action)));

  return [shoot, waiting > 0];
}
