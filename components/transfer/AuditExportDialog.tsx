import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAuditId } from '@/hooks/useWorkbook';
import { auditCounts } from '@/services/audits/auditCounts';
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

function PackageDialog({ onClose }: Pick<AuditExportDialogProps, 'onClose'>): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const notes = useLive(auditCounts, auditId, useToday())?.notes ?? 0;
  const [withNotes, setWithNotes] = useState(true);
  return (
    <ExportDialog subject="package" make={(job) => makePackage(auditId, t, job, withNotes)} onClose={onClose}>
      <Body>{t('transfer.package.about')}</Body>
      <Notice tone="warning" icon="lock" message={t('transfer.package.private')} />
      {notes > 0 && (
        <Option
          role="checkbox"
          label={t('transfer.package.withNotes', { notes })}
          caption={t('transfer.package.withNotesHint')}
          checked={withNotes}
          onPress={() => setWithNotes(!withNotes)}
        />
      )}
    </ExportDialog>
  );
}

/** Makes the open audit's hand-over or package. */
export function AuditExportDialog({ kind, language, onClose }: AuditExportDialogProps): ReactNode {
  return kind === 'handOver' ? (
    <HandOverDialog preset={language} onClose={onClose} />
  ) : (
    <PackageDialog onClose={onClose} />
  );
}
