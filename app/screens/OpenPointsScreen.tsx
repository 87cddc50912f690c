import type { ReactNode } from 'react';

import { AuditFrame } from '@/components/frame/AuditFrame';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { PointList } from '@/components/points/PointList';
import { ReopenedPoint } from '@/components/points/ReopenedPoint';
import type { ScreenProps } from '@/types/routes';

export default function OpenPointsScreen({ route }: ScreenProps<'OpenPoints'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditFrame body="fill">
        <PointList />
      </AuditFrame>
      <ReopenedPoint />
    </WorkbookGate>
  );
}
