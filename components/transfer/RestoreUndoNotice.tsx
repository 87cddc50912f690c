import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { undoRestore } from '@/services/transfer/restore';
import { readRestoreUndo, undoEnds } from '@/services/transfer/restoreUndo';
import { forgetRestoreUndo } from '@/services/transfer/undoExpiry';
import { formatInstant } from '@/utils/dates';

import { useDataSwitch } from './useDataSwitch';

export function RestoreUndoNotice(): ReactNode {
  const { t, language } = useTexts();
  const dataSwitch = useDataSwitch();
  const undo = useLive(readRestoreUndo);
  if (!undo) return null;
  const times = { time: formatInstant(undo.restoredAt, language), until: formatInstant(undoEnds(undo), language) };

  async function takeBack(): Promise<void> {
    const question = { title: t('transfer.undo.title'), message: t('transfer.undo.warning', times) };
    if (!(await confirmAction({ ...question, action: t('transfer.undo.confirm'), destructive: true }))) return;
    dataSwitch.before();
    await undoRestore(() => {
      dataSwitch.after();
      notify((translate) => translate('transfer.undo.done'));
    });
  }

  async function forget(): Promise<void> {
    const question = { title: t('transfer.undo.forgetTitle'), message: t('transfer.undo.forgetWarning') };
    if (await confirmAction({ ...question, action: t('common.delete'), destructive: true })) await forgetRestoreUndo();
  }

  return (
    <Notice icon="clock" message={t('transfer.undo.offer', times)}>
      <ButtonRow className="max-w-full grow">
        <Button label={t('transfer.undo.action')} onPress={takeBack} />
        <Button variant="quiet" label={t('transfer.undo.forget')} onPress={forget} />
      </ButtonRow>
    </Notice>
  );
}
