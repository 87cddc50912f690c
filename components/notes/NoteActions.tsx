import { useState, type ReactNode } from 'react';

import { PlacementPicker } from '@/components/photos/PlacementPicker';
import { PointDialog } from '@/components/points/PointDialog';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { notify } from '@/components/ui/toasts';
import type { Placement } from '@/domain/audits/slots';
import type { InkedNote } from '@/domain/notes/note';
import type { PointEntry } from '@/domain/points/entry';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';
import { noteToFinding } from '@/services/notes/noteToFinding';
import { deleteNote, placeNote } from '@/services/notes/notes';
import { reportProblem } from '@/services/problems';
import { isBlank } from '@/utils/text';

interface NoteActionsProps {
  /** With its text as typed. */
  note: InkedNote;
  onPlaced: (place: Placement) => void;
  /** The note has become a finding or an open point. */
  onTurned: () => void;
}

/** Gives a note a question, or turns it into something that the report shows. */
export function NoteActions({ note, onPlaced, onTurned }: NoteActionsProps): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const [opened, setOpened] = useState<'place' | 'finding' | 'point' | null>(null);
  const close = (): void => setOpened(null);
  const { questionId, scope, text, inks } = note;

  async function place(chosen: Placement): Promise<void> {
    await placeNote(note, chosen);
    onPlaced(chosen);
  }

  async function toFinding(chosen: Placement): Promise<void> {
    if (chosen.questionId === null) return setOpened('finding');
    const undoable = await noteToFinding(note, { questionId: chosen.questionId, scope: chosen.scope });
    onTurned();
    notify(t('notes.inFinding'), undoable);
  }

  /** The note stays if it holds anything that the point has not taken. */
  async function afterPoint({ description }: PointEntry): Promise<void> {
    if (inks.length === 0 && description.includes(text.trim())) await (await deleteNote(note)).settle?.();
    onTurned();
  }

  return (
    <ButtonRow>
      <Button
        icon="link"
        label={t(questionId ? 'notes.reassign' : 'notes.assign')}
        onPress={() => setOpened('place')}
      />
      {!completed && (
        <Button
          icon="corner-up-right"
          label={t('notes.toFinding')}
          disabled={isBlank(text) && inks.length === 0}
          onPress={() => toFinding(note)}
        />
      )}
      <Button icon="flag" label={t('notes.toPoint')} disabled={isBlank(text)} onPress={() => setOpened('point')} />
      {(opened === 'place' || opened === 'finding') && (
        <PlacementPicker
          title={t(opened === 'place' ? 'notes.assign' : 'notes.findingOf')}
          current={note}
          slotsOnly={opened === 'finding'}
          onPick={(chosen) => void (opened === 'place' ? place : toFinding)(chosen).catch(reportProblem)}
          onClose={close}
        />
      )}
      {opened === 'point' && (
        <PointDialog
          target={{ questionId, scope, description: text }}
          onSaved={(entry) => void afterPoint(entry).catch(reportProblem)}
          onClose={close}
        />
      )}
    </ButtonRow>
  );
}
