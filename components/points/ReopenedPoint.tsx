import type { ReactNode } from 'react';

import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { Reopen } from '@/components/unsaved/Reopen';
import { useLive } from '@/hooks/useLive';
import { openPoints } from '@/services/db/tables';

import { RejectDialog, REJECTION, type Rejected } from './ClaimNotice';
import { PointDialog, type PointTarget } from './PointDialog';

interface DialogProps {
  target: PointTarget;
  onClose: () => void;
}

/** A stored point brings its audit along, and so can be edited from a screen that has none. */
export function DialogInItsAudit({ target, onClose }: DialogProps): ReactNode {
  const dialog = <PointDialog target={target} onClose={onClose} />;
  if (!('id' in target)) return dialog;
  return (
    <WorkbookGate quiet auditId={target.auditId}>
      {dialog}
    </WorkbookGate>
  );
}

/** A stored point may have changed since its dialog was open, in this audit or another of its series. */
function PointAsItIs({ target, onClose }: DialogProps): ReactNode {
  const stored = useLive(openPoints.find, 'id' in target ? target.id : '');
  if (stored === undefined) return null;
  return <DialogInItsAudit target={{ ...target, ...stored }} onClose={onClose} />;
}

export function ReopenedPoint(): ReactNode {
  return (
    <>
      <Reopen<PointTarget> prefix="point:">{(target, close) => <PointAsItIs target={target} onClose={close} />}</Reopen>
      <Reopen<Rejected> prefix={REJECTION}>{(point, close) => <RejectDialog point={point} onClose={close} />}</Reopen>
    </>
  );
}
