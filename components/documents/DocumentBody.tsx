import type { ReactNode } from 'react';

import { EmptyCard } from '@/components/ui/EmptyCard';
import type { AuditDocument } from '@/domain/documents/document';
import { lazyLibrary } from '@/hooks/lazyLibrary';
import { useTexts } from '@/hooks/useTexts';

import { Waiting } from './Waiting';

const useViewer = lazyLibrary(() => import('./viewer/DocumentView'));

/** A document's content, in the room that it is given. Undefined while it is read, and null if it is gone. */
export function DocumentBody({ document }: { document: AuditDocument | null | undefined }): ReactNode {
  const { t } = useTexts();
  const viewer = useViewer();
  if (document === null) return <EmptyCard icon="slash" title={t('documents.gone')} />;
  return viewer && document ? <viewer.DocumentView key={document.file} document={document} /> : <Waiting />;
}
