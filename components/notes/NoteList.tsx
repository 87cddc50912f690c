import { useState, type ReactNode } from 'react';

import { PageHead } from '@/components/frame/PageHead';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PagedList, usePaging } from '@/components/ui/PagedList';
import { Caption } from '@/components/ui/Type';
import type { NoteRef } from '@/domain/notes/note';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { notesOfAudit } from '@/services/db/noteRows';
import { newNote } from '@/services/notes/notes';

import { NoteCard } from './NoteCard';
import { NoteDialog } from './NoteDialog';

export function NoteList(): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const paging = usePaging();
  const notes = useLatest(useLive(notesOfAudit, auditId, paging.limit));
  const [opened, setOpened] = useState<NoteRef | null>(null);

  const head = (
    <>
      <PageHead title={t('common.places.notes')}>
        <Button variant="primary" icon="plus" label={t('notes.add')} onPress={() => setOpened(newNote(auditId))} />
      </PageHead>
      <Caption>{t('notes.private')}</Caption>
    </>
  );

  return (
    <>
      <PagedList
        items={notes}
        paging={paging}
        head={head}
        empty={<EmptyCard icon="edit" title={t('notes.empty')} message={t('notes.emptyHint')} />}
        renderItem={(note) => <NoteCard note={note} onEdit={setOpened} />}
      />
      {opened && <NoteDialog noteRef={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
