import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { confirmAction } from '@/components/ui/questions';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { readAuditUndo } from '@/services/transfer/auditUndoRows';
import { weekAfter } from '@/services/transfer/restoreUndo';
import { forgetAuditUndo } from '@/services/transfer/undoExpiry';
import { formatInstant } from '@/utils/dates';

import { useAuditUndo } from './useAuditUndo';

/** Offers the audit's state from before a file last changed it. */
export function AuditUndoNotice(): ReactNode {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const takeBack = useAuditUndo(auditId);
  const undo = useLive(readAuditUndo, auditId);
  if (!undo) return null;
  const times = { time: formatInstant(undo.madeAt, language), until: formatInstant(weekAfter(undo.madeAt), language) };

  async function forget(): Promise<void> {
    const question = { title: t('auditUndo.forgetTitle'), message: t('auditUndo.forgetWarning'), destructive: true };
    if (await confirmAction({ ...question, action: t('common.delete') })) await forgetAuditUndo(auditId);
  }

  return (
    <Notice icon="clock" message={t(`auditUndo.${undo.kind}.offer`, times)}>
      <ButtonRow className="max-w-full grow">
        <Button label={t(`auditUndo.${undo.kind}.action`)} onPress={() => takeBack(undo.madeAt)} />
        <Button variant="quiet" label={t('auditUndo.forget')} onPress={forget} />
      </ButtonRow>
    </Notice>
  );
}
