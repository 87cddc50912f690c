import type { ReactNode } from 'react';

import { confirmAction } from '@/components/ui/questions';
import type { AuditHead } from '@/domain/audits/audit';
import { tidyHead } from '@/domain/audits/head';
import { describeLoss } from '@/domain/audits/loss';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { previewLoss, updateHead } from '@/services/audits/editHead';
import { isInSeries } from '@/services/audits/series';

import { HeadForm } from './HeadForm';

export function EditAuditForm(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const source = useWorkbookSource();
  const audit = useWorkbook((workbook) => workbook.audit);
  const inSeries = useLive(isInSeries, audit.id);

  async function acceptsLoss(head: AuditHead): Promise<boolean> {
    const loss = await previewLoss(audit.id, head);
    return !loss || confirmAction({ ...describeLoss(loss, source.get(), head, t), destructive: true });
  }

  async function update(head: AuditHead, saved: () => Promise<unknown>): Promise<void> {
    if (!(await acceptsLoss(head))) return;
    await updateHead(audit.id, head);
    await saved();
    navigation.popTo('Overview', { auditId: audit.id });
  }

  const initial = tidyHead(audit);
  return (
    <HeadForm
      title={t('audits.editHead')}
      initial={initial}
      kindFixed={inSeries ?? audit.history.length > 0}
      onSave={update}
    />
  );
}
