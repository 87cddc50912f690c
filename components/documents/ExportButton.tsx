import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import type { AuditDocument } from '@/domain/documents/document';
import { useTexts } from '@/hooks/useTexts';
import { documentFile } from '@/services/documents/documentFile';

import { useSendFiles } from './useSendFiles';

export function ExportButton({ document, variant }: { document: AuditDocument; variant: ButtonVariant }): ReactNode {
  const { t } = useTexts();
  const send = useSendFiles();
  return (
    <Button
      iconOnly
      variant={variant}
      icon="share"
      label={t('documents.exportNamed', { name: document.name })}
      onPress={async () => send(await documentFile(document))}
    />
  );
}
