import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Body, Caption } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { handOverDocuments } from '@/services/transfer/handOverDocuments';
import { loadTransfers } from '@/services/transfer/loadTransfers';
import { LANGUAGES, type Language } from '@/types/language';
import { formatBytes } from '@/utils/numbers';

import { ExportDialog } from './ExportDialog';

export function HandOverDialog({ preset, onClose }: { preset?: Language; onClose: () => void }): ReactNode {
  const { t, language: spoken } = useTexts();
  const auditId = useAuditId();
  const isCompleted = useIsCompleted();
  const documents = useLive(handOverDocuments, auditId) ?? [];
  const [language, setLanguage] = useState(preset ?? spoken);
  const [documentIds, setDocumentIds] = useState<string[]>([]);
  const allTicked = documentIds.length === documents.length;

  const toggle = (id: string): void =>
    setDocumentIds(documentIds.includes(id) ? documentIds.filter((other) => other !== id) : [...documentIds, id]);

  return (
    <ExportDialog
      subject="handOver"
      make={async (job) => ({
        file: await (await loadTransfers()).makeHandOver({ auditId, language, documentIds }, job),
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
      <Labelled
        label={t('transfer.handOver.documents')}
        hint={documents.length ? '' : t('transfer.handOver.noDocuments')}
      >
        {documents.map(({ id, name, sizeBytes }) => (
          <Option
            key={id}
            role="checkbox"
            label={name}
            caption={formatBytes(sizeBytes, spoken)}
            checked={documentIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {documents.length > 1 && (
          <Button
            variant="quiet"
            className="self-start"
            label={t(allTicked ? 'documents.selectNone' : 'documents.selectAll')}
            onPress={() => setDocumentIds(allTicked ? [] : documents.map(({ id }) => id))}
          />
        )}
      </Labelled>
    </ExportDialog>
  );
}
