import type { ReactNode } from 'react';

import { DocumentBody } from '@/components/documents/DocumentBody';
import { ExportButton } from '@/components/documents/ExportButton';
import { Screen } from '@/components/frame/Screen';
import { useLive } from '@/hooks/useLive';
import { documentOrEvidence } from '@/services/points/evidence';
import type { ScreenProps } from '@/types/routes';

export default function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  const document = useLive(documentOrEvidence, route.params?.documentId ?? '');
  return (
    <Screen
      body="fill"
      title={document?.name ?? ''}
      actions={document && <ExportButton variant="onBrand" document={document} />}
    >
      <DocumentBody document={document} />
    </Screen>
  );
}
