import type { ReactNode } from 'react';

import { SaveWarning } from '@/components/frame/SaveWarning';
import { InkButton } from '@/components/ink/InkButton';
import { InkStrip } from '@/components/ink/InkStrip';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import type { InkedNote, NoteRef } from '@/domain/notes/note';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readNote } from '@/services/db/noteRows';
import { noteDraftKey, saveNoteText } from '@/services/notes/notes';
import { formatInstant } from '@/utils/dates';

function NoteEditor({ note, onClose }: { note: InkedNote; onClose: () => void }): ReactNode {
  const { t, language } = useTexts();
  const [text, setText] = useAutosavedText(noteDraftKey(note), note.text, (typed) => saveNoteText(note, typed));
  return (
    <Dialog
      size="wide"
      title={t('notes.dated', { time: formatInstant(note.createdAt, language) })}
      onClose={onClose}
      footer={
        <>
          <InkButton target={() => ({ note })} />
          <Button variant="primary" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SaveWarning />
      <Field
        multiline
        autoFocus={text === '' && note.inks.length === 0}
        label={t('notes.note')}
        style={{ minHeight: 180 }}
        value={text}
        onChangeText={setText}
      />
      {note.inks.length > 0 && <InkStrip target={{ note }} inks={note.inks} />}
    </Dialog>
  );
}

/** A note is stored while it is typed, so there is nothing to save or to discard. */
export function NoteDialog({ noteRef, onClose }: { noteRef: NoteRef; onClose: () => void }): ReactNode {
  const note = useLive(readNote, noteRef);
  return note && <NoteEditor note={note} onClose={onClose} />;
}
