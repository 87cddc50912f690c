import type { ReactNode } from 'react';

import { EditAuditForm } from '@/components/audits/EditAuditForm';
import { NewAuditForm } from '@/components/audits/NewAuditForm';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import type { ScreenProps } from '@/types/routes';

export default function AuditFormScreen({ route }: ScreenProps<'AuditForm'>): ReactNode {
  const auditId = route.params?.auditId;
  if (!auditId) return <NewAuditForm />;
  return (
    <WorkbookGate auditId={auditId}>
      <EditAuditForm />
    </WorkbookGate>
  );
}
