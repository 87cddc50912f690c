import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Strong } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { findDocument } from '@/services/documents/documentRows';

import { DocumentBody } from './DocumentBody';
import { ExportButton } from './ExportButton';

/** A document beside the question. It fills the room that it is given. */
export function DocumentPane({ documentId, onClose }: { documentId: string; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const document = useLive(findDocument, documentId);
  return (
    <View className="flex-1 bg-inset">
      <View className="flex-row items-center border-b border-line bg-card py-1 pl-4 pr-1">
        <Strong numberOfLines={2} className="flex-1">
          {document?.name}
        </Strong>
        {document && <ExportButton variant="quiet" document={document} />}
        <Button iconOnly variant="quiet" icon="x" label={t('documents.viewer.close')} onPress={onClose} />
      </View>
      <View className="flex-1">
        <DocumentBody document={document} />
      </View>
    </View>
  );
}
