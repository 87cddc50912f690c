import type { ReactNode } from 'react';

import type { SlotFinder } from '@/domain/audits/run';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { CameraButton, LibraryButton } from './CaptureButtons';

/** Icon buttons in a slot's row of tools. */
export function SlotPhotoButtons({ find }: { find: SlotFinder }): ReactNode {
  if (useIsCompleted()) return null;
  return (
    <>
      <CameraButton iconOnly placement={find} />
      <LibraryButton iconOnly placement={find} />
    </>
  );
}
