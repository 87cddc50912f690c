import type { ReactNode } from 'react';

import { Reopen } from '@/components/unsaved/Reopen';
import { useLive } from '@/hooks/useLive';
import { openPoints } from '@/services/db/tables';

import { RejectDialog, REJECTION, type Rejected } from './ClaimNotice';
import { PointDialog, type PointTarget } from './PointDialog';

/** A stored point may have changed since its dialog was open, in this audit or another of its series. */
function PointAsItIs({ target, onClose }: { target: PointTarget; onClose: () => void }): ReactNode {
  const stored = useLive(openPoints.find, 'id' in target ? target.id : '');
  if (stored === undefined) return null;
  return <PointDialog target={{ ...target, ...stored }} onClose={onClose} />;
}

export function ReopenedPoint(): ReactNode {
  return (
    <>
      <Reopen<PointTarget> prefix="point:">{(target, close) => <PointAsItIs target={target} onClose={close} />}</Reopen>
      <Reopen<Rejected> prefix={REJECTION}>{(point, close) => <RejectDialog point={point} onClose={close} />}</Reopen>
    </>
  );
}
