import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Option } from '@/components/ui/Option';
import type { AuditDocument } from '@/domain/documents/document';
import { useTexts } from '@/hooks/useTexts';
import { formatBytes } from '@/utils/numbers';

interface DocumentTicksProps {
  label: string;
  hint?: string;
  documents: AuditDocument[];
  /** May also hold the ids of other lists, which stay as they are. */
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

export function DocumentTicks({ label, hint, documents, ticked, onChange }: DocumentTicksProps): ReactNode {
  const { t, language } = useTexts();
  const allIds = documents.map(({ id }) => id);
  const allTicked = allIds.every((id) => ticked.includes(id));
  const tick = (ids: string[], on: boolean): void =>
    onChange([...ticked.filter((id) => !ids.includes(id)), ...(on ? ids : [])]);
  return (
    <Labelled label={label} hint={hint}>
      {documents.map(({ id, name, sizeBytes }) => (
        <Option
          key={id}
          role="checkbox"
          label={name}
          caption={formatBytes(sizeBytes, language)}
          checked={ticked.includes(id)}
          onPress={() => tick([id], !ticked.includes(id))}
        />
      ))}
      {documents.length > 1 && (
        <Button
          variant="quiet"
          className="self-start"
          label={t(allTicked ? 'documents.selectNone' : 'documents.selectAll')}
          onPress={() => tick(allIds, !allTicked)}
        />
      )}
    </Labelled>
  );
}
