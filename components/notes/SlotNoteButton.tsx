import { useState, type ReactNode } from 'react';

import { useSlotAtTap } from '@/components/questions/useAnswer';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/questions';
import type { SlotFinder } from '@/domain/audits/run';
import type { NoteRef } from '@/domain/notes/note';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { countNotesBySlot } from '@/services/db/noteRows';
import { newNote, notesAt } from '@/services/notes/notes';
import { formatInstant } from '@/utils/dates';
import { shorten } from '@/utils/text';

import { NoteDialog } from './NoteDialog';

/** Opens a slot's private note. Its text stays out of sight until then, since the supplier may be watching. */
export function SlotNoteButton({ find }: { find: SlotFinder }): ReactNode {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const slotAtTap = useSlotAtTap(find);
  const bySlot = useLive(countNotesBySlot, auditId);
  const stored = useWorkbook((workbook) => bySlot?.get(find(workbook).key) ?? 0);
  const [opened, setOpened] = useState<NoteRef | null>(null);

  async function open(): Promise<void> {
    const slot = slotAtTap();
    const notes = await notesAt(auditId, slot);
    const choices = notes.map(({ text, ...ref }) => ({
      value: ref,
      label: t('notes.dated', { time: formatInstant(ref.createdAt, language) }),
      caption: shorten(text, 80),
    }));
    if (choices.length > 1) setOpened(await ask({ title: t('notes.privateNote'), choices, layout: 'list' }));
    else setOpened(choices[0]?.value ?? newNote(auditId, slot));
  }

  return (
    <>
      <Button
        icon="lock"
        iconOnly={stored === 0}
        variant={stored > 0 ? 'selected' : 'secondary'}
        label={stored > 1 ? `${t('notes.privateNote')} (${stored})` : t('notes.privateNote')}
        onPress={open}
      />
      {opened && <NoteDialog noteRef={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
