import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Body } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { makePackage } from '@/services/transfer/makePackage';
import type { Language } from '@/types/language';

import { ExportDialog } from './ExportDialog';
import { HandOverDialog } from './HandOverDialog';

interface AuditExportDialogProps {
  kind: 'handOver' | 'package';
  /** The language that a hand-over starts with; by default the app's. */
  language?: Language;
  onClose: () => void;
}

/** Makes the open audit's hand-over or package. */
export function AuditExportDialog({ kind, language, onClose }: AuditExportDialogProps): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  if (kind === 'handOver') return <HandOverDialog preset={language} onClose={onClose} />;
  return (
    <ExportDialog subject="package" make={(job) => makePackage(auditId, t, job)} onClose={onClose}>
      <Body>{t('transfer.package.about')}</Body>
      <Notice tone="warning" icon="lock" message={t('transfer.package.private')} />
    </ExportDialog>
  );
}
