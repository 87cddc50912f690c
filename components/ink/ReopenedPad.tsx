import type { ReactNode } from 'react';

import { usePlaceLabel } from '@/components/points/usePlaceLabel';
import { Reopen } from '@/components/unsaved/Reopen';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { useIsCompleted } from '@/hooks/useWorkbook';
import type { InkTarget } from '@/services/ink/inks';

import { HandwritingDialog } from './HandwritingDialog';

/** Names its question, which need not be the one in view. */
function PadWithPlace({ target, onClose }: { target: InkTarget; onClose: () => void }): ReactNode {
  const place = usePlaceLabel('slot' in target ? target.slot : WHOLE_AUDIT);
  return <HandwritingDialog target={target} place={place} onClose={onClose} />;
}

/** A finding's strokes wait while the audit is completed, since they could only be discarded. */
export function ReopenedPad(): ReactNode {
  return (
    <Reopen<InkTarget> prefix={useIsCompleted() ? 'ink:note:' : 'ink:'}>
      {(target, close) => <PadWithPlace target={target} onClose={close} />}
    </Reopen>
  );
}
