import type { ReactNode } from 'react';

import { CameraAction } from '@/components/photos/CameraAction';
import { WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { useWorkbook } from '@/hooks/useWorkbook';

import { Screen, type ScreenFrameProps } from './Screen';

interface AuditFrameProps extends ScreenFrameProps {
  /** Where the top bar's camera puts its photos. */
  photoPlacement?: Placement;
}

/** A screen inside an audit: its title and the camera are in the top bar. Needs a `WorkbookGate` above it. */
export function AuditFrame({ actions, photoPlacement = WHOLE_AUDIT, ...frame }: AuditFrameProps): ReactNode {
  const title = useWorkbook(({ audit }) => audit.title);
  return (
    <Screen
      title={title}
      {...frame}
      actions={
        <>
          {actions}
          <CameraAction placement={photoPlacement} />
        </>
      }
    />
  );
}
