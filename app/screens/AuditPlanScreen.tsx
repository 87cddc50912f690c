import type { ReactNode } from 'react';

import { AuditPlanForm } from '@/components/auditPlan/AuditPlanForm';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import type { ScreenProps } from '@/types/routes';

export default function AuditPlanScreen({ route }: ScreenProps<'AuditPlan'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditPlanForm />
    </WorkbookGate>
  );
}
