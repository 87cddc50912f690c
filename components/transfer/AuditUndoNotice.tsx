import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { hasLaterWork, undoInAudit } from '@/services/transfer/auditUndo';
import { readAuditUndo } from '@/services/transfer/auditUndoRows';
import { weekAfter } from '@/services/transfer/restoreUndo';
import { forgetAuditUndo } from '@/services/transfer/undoExpiry';
import { formatInstant } from '@/utils/dates';

import { useDataSwitch } from './useDataSwitch';

/** Offers the audit's state from before a file last changed it. */
export function AuditUndoNotice(): ReactNode {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const dataSwitch = useDataSwitch();
  const undo = useLive(readAuditUndo, auditId);
  if (!undo) return null;
  const times = { time: formatInstant(undo.madeAt, language), until: formatInstant(weekAfter(undo.madeAt), language) };

  async function takeBack(): Promise<void> {
    const question = { title: t('auditUndo.title'), message: t('auditUndo.warning', times), destructive: true };
    const action = t('transfer.undo.confirm');
    if ((await hasLaterWork(auditId)) && !(await confirmAction({ ...question, action }))) return;
    dataSwitch.before();
    await undoInAudit(auditId);
    dataSwitch.after(auditId);
    notify(t('auditUndo.done'));
  }

  async function forget(): Promise<void> {
    const question = { title: t('auditUndo.forgetTitle'), message: t('auditUndo.forgetWarning'), destructive: true };
    if (await confirmAction({ ...question, action: t('common.delete') })) await forgetAuditUndo(auditId);
  }

  return (
    <Notice icon="clock" message={t(`auditUndo.${undo.kind}.offer`, times)}>
      <ButtonRow className="max-w-full grow">
        <Button label={t(`auditUndo.${undo.kind}.action`)} onPress={takeBack} />
        <Button variant="quiet" label={t('auditUndo.forget')} onPress={forget} />
      </ButtonRow>
    </Notice>
  );
}
