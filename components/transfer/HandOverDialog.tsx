import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Body, Caption } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { handOverDocuments } from '@/services/transfer/handOverDocuments';
import { makeHandOver } from '@/services/transfer/handOver';
import { LANGUAGES, type Language } from '@/types/language';

import { DocumentTicks } from './DocumentTicks';
import { ExportDialog } from './ExportDialog';

export function HandOverDialog({ preset, onClose }: { preset?: Language; onClose: () => void }): ReactNode {
  const { t, language: spoken } = useTexts();
  const auditId = useAuditId();
  const isCompleted = useIsCompleted();
  const documents = useLive(handOverDocuments, auditId) ?? [];
  const [language, setLanguage] = useState(preset ?? spoken);
  const [documentIds, setDocumentIds] = useState<string[]>([]);
  const own = documents.filter((document) => document.auditId !== null);
  const general = documents.filter((document) => document.auditId === null);
  const ticks = { ticked: documentIds, onChange: setDocumentIds };

  return (
    <ExportDialog
      subject="handOver"
      make={async (job) => ({
        file: await makeHandOver({ auditId, language, documentIds }, job),
      })}
      onClose={onClose}
    >
      <Body>{t('transfer.handOver.about')}</Body>
      <Caption>{t('transfer.handOver.leftOut')}</Caption>
      {!isCompleted && <Notice tone="warning" message={t('transfer.handOver.provisional')} />}
      <RadioGroup
        label={t('report.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`report.languageName.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <DocumentTicks
        label={t('transfer.handOver.documents')}
        hint={own.length > 0 ? '' : t('transfer.handOver.noDocuments')}
        documents={own}
        {...ticks}
      />
      {general.length > 0 && (
        <DocumentTicks
          label={t('transfer.handOver.general')}
          hint={t('transfer.handOver.generalHint')}
          documents={general}
          {...ticks}
        />
      )}
    </ExportDialog>
  );
}
