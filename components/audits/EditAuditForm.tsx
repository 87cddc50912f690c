import type { ReactNode } from 'react';

import { confirmAction } from '@/components/ui/questions';
import type { AuditHead } from '@/domain/audits/audit';
import { tidyHead } from '@/domain/audits/head';
import { scopeLabel } from '@/domain/audits/labels';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { previewLoss, updateHead } from '@/services/audits/editHead';
import { isInSeries } from '@/services/audits/series';

import { HeadForm } from './HeadForm';

export function EditAuditForm(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const audit = useWorkbook((workbook) => workbook.audit);
  const inSeries = useLive(isInSeries, audit.id);

  async function acceptsLoss(head: AuditHead): Promise<boolean> {
    const loss = await previewLoss(audit.id, head);
    if (!loss) return true;
    const sameType = head.kind === audit.kind && head.catalogueId === audit.catalogueId;
    const scopes = loss.scopes.map((scope) => scopeLabel(audit, scope, t)).join(', ');
    return confirmAction({
      title: sameType ? t('audits.lossTitle', { scopes }) : t('audits.lossOfTypeTitle'),
      message: t('audits.lossMessage', { ...loss }),
      action: t('audits.lossConfirm'),
      destructive: true,
    });
  }

  async function update(head: AuditHead, saved: () => void): Promise<void> {
    if (!(await acceptsLoss(head))) return;
    await updateHead(audit.id, head);
    saved();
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
