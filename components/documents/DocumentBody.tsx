import type { ReactNode } from 'react';

import { EmptyCard } from '@/components/ui/EmptyCard';
import type { AuditDocument } from '@/domain/documents/document';
import { useTexts } from '@/hooks/useTexts';

import { DocumentView } from './viewer/DocumentView';
import { Waiting } from './Waiting';

/** A document's content, in the room that it is given. Undefined while it is read, and null if it is gone. */
export function DocumentBody({ document }: { document: AuditDocument | null | undefined }): ReactNode {
  const { t } = useTexts();
  if (document === null) return <EmptyCard icon="slash" title={t('documents.gone')} />;
  return document ? <DocumentView key={document.file} document={document} /> : <Waiting />;
}
