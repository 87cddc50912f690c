import { useState, type ReactNode } from 'react';

import { SaveWarning } from '@/components/frame/SaveWarning';
import { InkButton } from '@/components/ink/InkButton';
import { InkStrip } from '@/components/ink/InkStrip';
import { usePlaceLabel } from '@/components/points/usePlaceLabel';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Type';
import type { Placement } from '@/domain/audits/slots';
import type { InkedNote, NoteRef } from '@/domain/notes/note';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readNote } from '@/services/db/noteRows';
import { noteDraftKey, saveNoteText } from '@/services/notes/notes';
import { formatInstant } from '@/utils/dates';

import { NoteActions } from './NoteActions';

interface NoteEditorProps {
  note: InkedNote;
  onPlaced: (place: Placement) => void;
  onClose: () => void;
}

function NoteEditor({ note, onPlaced, onClose }: NoteEditorProps): ReactNode {
  const { t, language } = useTexts();
  const place = usePlaceLabel(note);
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
      <Notice icon="lock" message={t('notes.private')} />
      {place ? <Caption>{place}</Caption> : null}
      <Field
        multiline
        autoFocus={text === '' && note.inks.length === 0}
        label={t('notes.note')}
        style={{ minHeight: 180 }}
        value={text}
        onChangeText={setText}
      />
      {note.inks.length > 0 && <InkStrip target={{ note }} inks={note.inks} />}
      <NoteActions note={{ ...note, text }} onPlaced={onPlaced} onTurned={onClose} />
    </Dialog>
  );
}

/** A note is stored while it is typed, so there is nothing to save or to discard. */
export function NoteDialog({ noteRef, onClose }: { noteRef: NoteRef; onClose: () => void }): ReactNode {
  // An emptied note has no row, and must still know its place.
  const [place, setPlace] = useState<Placement>();
  const note = useLatest(useLive(readNote, { ...noteRef, ...place }));
  return note && <NoteEditor note={note} onPlaced={setPlace} onClose={onClose} />;
}
