import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { useKeptState } from '@/components/unsaved/useKeptWork';
import { claimsDone, type OpenPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import { openPoints } from '@/services/db/tables';
import { judgeClaim } from '@/services/points/points';

export const REJECTION = 'rejectClaim:';
export type Rejected = Pick<OpenPoint, 'id' | 'seq'>;

export function RejectDialog({ point: { id, seq }, onClose }: { point: Rejected; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const [reason, setReason, kept] = useKeptState(
    { id: REJECTION + id, label: 'points.claim.reason', row: { table: openPoints.name, id }, target: { id, seq } },
    '',
  );

  async function reject(): Promise<void> {
    const undoable = await judgeClaim(id, 'rejected', reason);
    kept.end();
    onClose();
    notify(t('points.claim.rejected', { seq }), undoable);
  }

  return (
    <GuardedDialog
      title={t('points.numbered', { seq })}
      hasChanges={reason !== ''}
      kept={kept}
      onClose={onClose}
      footer={<Button variant="primary" label={t('points.claim.reject')} onPress={reject} />}
    >
      <Field
        multiline
        autoFocus
        label={t('points.claim.reason')}
        hint={t('points.claim.reasonHint')}
        value={reason}
        onChangeText={setReason}
      />
    </GuardedDialog>
  );
}

/** The supplier's "done", while it waits for the auditor. */
export function ClaimNotice({ point }: { point: OpenPoint }): ReactNode {
  const { t } = useTexts();
  const { id, seq } = point;
  const [rejecting, setRejecting] = useState(false);
  const accept = async (): Promise<void> =>
    notify(t('points.changed', { seq, status: t('points.status.Done') }), await judgeClaim(id, 'accepted'));
  return (
    <>
      {claimsDone(point) && (
        <Notice tone="active" icon="inbox" message={t('points.claim.pending')}>
          <Button once icon="check" label={t('points.claim.accept')} onPress={accept} />
          <Button icon="x" label={t('points.claim.reject')} onPress={() => setRejecting(true)} />
        </Notice>
      )}
      {rejecting && <RejectDialog point={point} onClose={() => setRejecting(false)} />}
    </>
  );
}
