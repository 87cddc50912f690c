import type { ReactNode } from 'react';

import type { Slot } from '@/domain/audits/slots';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { CameraButton, LibraryButton } from './CaptureButtons';

/** Icon buttons in a slot's row of tools. */
export function SlotPhotoButtons({ slot }: { slot: Slot }): ReactNode {
  if (useIsCompleted()) return null;
  return (
    <>
      <CameraButton iconOnly placement={slot} />
      <LibraryButton iconOnly placement={slot} />
    </>
  );
}
