import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import type { AuditDocument } from '@/domain/documents/document';
import { useTexts } from '@/hooks/useTexts';
import { documentFile } from '@/services/documents/documentFile';
import type { IconName } from '@/types/icons';

import { useSendFiles } from '../useSendFiles';

export interface ViewerProps {
  document: AuditDocument;
  uri: string;
}

interface UnshownProps {
  /** Left out if there is no file to pass on. */
  document?: AuditDocument;
  icon?: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Says why a document is not shown, and passes it on to an app that may show it. */
export function Unshown({ document, icon = 'file', title, message, children }: UnshownProps): ReactNode {
  const { t } = useTexts();
  const send = useSendFiles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="w-full max-w-form self-center p-4">
      <EmptyCard icon={icon} title={title} message={message ?? t('documents.viewer.keptUnchanged')}>
        {children}
        {document && (
          <Button
            variant={children ? 'secondary' : 'primary'}
            icon="external-link"
            label={t('documents.viewer.openElsewhere')}
            onPress={async () => send(await documentFile(document), { via: 'share' })}
          />
        )}
      </EmptyCard>
    </ScrollView>
  );
}
