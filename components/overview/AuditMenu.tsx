import { useState, type ReactNode } from 'react';

import { confirmDeletion } from '@/components/audits/confirmDeletion';
import { offerNotYetDue } from '@/components/development/offerNotYetDue';
import { AuditExportDialog } from '@/components/transfer/AuditExportDialog';
import { Button } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/questions';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbookSource } from '@/hooks/useWorkbook';
import { deleteAudit } from '@/services/audits/lifecycle';

export function AuditMenu(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const navigation = useNavigate();
  const source = useWorkbookSource();
  const [exporting, setExporting] = useState<'handOver' | 'package' | null>(null);

  function open(): Promise<void> {
    const { id: auditId, title, state, kind } = source.get().audit;
    const editable = state !== 'Completed';

    async function remove(): Promise<void> {
      if (!(await confirmDeletion(auditId, title, t))) return;
      await deleteAudit(auditId, () => navigation.popTo('Home'));
    }

    return showMenu(title, [
      editable && {
        icon: 'edit-2',
        label: t('audits.editHead'),
        run: () => navigation.navigate('AuditForm', { auditId }),
      },
      editable &&
        kind === 'development' && {
          icon: 'clock',
          label: t('development.markRest'),
          run: () => offerNotYetDue(source, texts),
        },
      state === 'InProgress' && {
        icon: 'calendar',
        label: t('auditPlan.name'),
        run: () => navigation.navigate('AuditPlan', { auditId }),
      },
      { icon: 'hash', label: t('common.places.keywords'), run: () => navigation.navigate('Keywords', { auditId }) },
      { icon: 'send', label: t('audits.handOver'), run: () => setExporting('handOver') },
      { icon: 'package', label: t('audits.auditPackage'), run: () => setExporting('package') },
      { icon: 'trash-2', label: t('audits.deleteAudit'), destructive: true, run: remove },
    ]);
  }

  return (
    <>
      <Button iconOnly variant="onBrand" icon="more-vertical" label={t('common.more')} onPress={open} />
      {exporting && <AuditExportDialog kind={exporting} onClose={() => setExporting(null)} />}
    </>
  );
}
