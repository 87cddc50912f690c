import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { cameraPermission } from '@/services/device/camera';
import type { CameraAccess } from '@/services/device/camera/types';
import { reportProblem } from '@/services/problems';

interface CameraAccessControl {
  /** Undefined while the user is being asked. */
  access: CameraAccess | undefined;
  lose: (access: CameraAccess) => void;
  retry: () => void;
}

export function useCameraAccess(): CameraAccessControl {
  const [access, setAccess] = useState<CameraAccess>();

  useEffect(() => {
    if (access !== undefined) return;
    cameraPermission.request().then(setAccess, (error: unknown) => {
      setAccess('unavailable');
      reportProblem(error);
    });
  }, [access]);

  useEffect(() => {
    if (access !== 'denied') return;
    // Coming back from Settings only checks: Android's prompt counts as leaving the app, and would ask without end.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      cameraPermission.isGranted().then((granted) => granted && setAccess('granted'), reportProblem);
    });
    return () => subscription.remove();
  }, [access]);

  return { access, lose: setAccess, retry: () => setAccess(undefined) };
}
