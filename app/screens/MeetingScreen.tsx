import type { ReactNode } from 'react';

import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { Meeting } from '@/components/meeting/Meeting';
import type { ScreenProps } from '@/types/routes';

export default function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <Meeting />
    </WorkbookGate>
  );
}
