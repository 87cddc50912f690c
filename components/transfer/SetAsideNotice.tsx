import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { confirmAction } from '@/components/ui/questions';
import { Body } from '@/components/ui/Type';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import { deleteSetAsideData, hasSetAsideData, packSetAsideData } from '@/services/transfer/setAside';

import { ExportDialog } from './ExportDialog';

/** Offers to export or delete a damaged database that was set aside. */
export function SetAsideNotice(): ReactNode {
  const { t } = useTexts();
  const isThere = useLoaded(hasSetAsideData).value;
  const [step, setStep] = useState<'offered' | 'exporting' | 'deleted'>('offered');
  if (!isThere || step === 'deleted') return null;

  async function remove(): Promise<void> {
    const question = { title: t('transfer.setAside.deleteTitle'), message: t('transfer.setAside.deleteWarning') };
    if (!(await confirmAction({ ...question, action: t('common.delete'), destructive: true }))) return;
    await deleteSetAsideData();
    setStep('deleted');
  }

  return (
    <>
      <Notice icon="alert-triangle" message={t('transfer.setAside.offer')}>
        <ButtonRow className="max-w-full grow">
          <Button label={t('transfer.setAside.title')} onPress={() => setStep('exporting')} />
          <Button variant="quiet" label={t('transfer.setAside.delete')} onPress={remove} />
        </ButtonRow>
      </Notice>
      {step === 'exporting' && (
        <ExportDialog
          subject="setAside"
          make={async (job) => ({ file: await packSetAsideData(t, job) })}
          onClose={() => setStep('offered')}
        >
          <Body>{t('transfer.setAside.about')}</Body>
        </ExportDialog>
      )}
    </>
  );
}
