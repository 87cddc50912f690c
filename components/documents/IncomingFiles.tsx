import { useLayoutEffect, type ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { listenForDrops } from '@/services/device/drop';
import { useOpenedFiles } from '@/services/device/openWith';
import { reportProblem } from '@/services/problems';

import { intakeDialog, receiveFiles } from './receiveFiles';

/** Takes the files that other apps open with this one, and those dropped on a screen that has no use for them. */
export function IncomingFiles(): ReactNode {
  useOpenedFiles((file) => file.then((one) => receiveFiles([one])).catch(reportProblem));
  useLayoutEffect(
    () => listenForDrops({ lastResort: true, onFiles: (files) => receiveFiles(files).catch(reportProblem) }),
    [],
  );
  return useObservable(intakeDialog);
}
