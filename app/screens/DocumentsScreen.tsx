import type { ReactNode } from 'react';

import { AuditExportCard } from '@/components/documents/list/AuditExportCard';
import { DocumentList } from '@/components/documents/list/DocumentList';
import { ReopenedRename } from '@/components/documents/list/RenameDialog';
import { SpaceCard } from '@/components/documents/list/SpaceCard';
import { AuditFrame } from '@/components/frame/AuditFrame';
import { Screen } from '@/components/frame/Screen';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { BackupCard } from '@/components/transfer/BackupCard';
import type { ScreenProps } from '@/types/routes';

export default function DocumentsScreen({ route }: ScreenProps<'Documents'>): ReactNode {
  const auditId = route.params?.auditId ?? null;
  const list = (
    <>
      <DocumentList place={auditId}>
        {auditId && <AuditExportCard />}
        <BackupCard />
        <SpaceCard />
      </DocumentList>
      <ReopenedRename />
    </>
  );
  if (!auditId) return <Screen body="fill">{list}</Screen>;
  return (
    <WorkbookGate auditId={auditId}>
      <AuditFrame body="fill">{list}</AuditFrame>
    </WorkbookGate>
  );
}
