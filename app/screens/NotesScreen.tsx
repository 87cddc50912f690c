import type { ReactNode } from 'react';

import { AuditFrame } from '@/components/frame/AuditFrame';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { ReopenedPad } from '@/components/ink/ReopenedPad';
import { NoteList } from '@/components/notes/NoteList';
import type { ScreenProps } from '@/types/routes';

export default function NotesScreen({ route }: ScreenProps<'Notes'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditFrame body="fill">
        <NoteList />
      </AuditFrame>
      <ReopenedPad />
    </WorkbookGate>
  );
}
