import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';

import { limits } from '@/config/limits';
import { NOT_EVALUATED, rate, type AnswerChange } from '@/domain/audits/answer';
import { characterOf, ratingFor, startedWith, type KeyPress } from '@/domain/audits/keys';
import { currentSlot, otherTrack } from '@/domain/audits/run';
import { answerOf, lacksFinding } from '@/domain/audits/workbook';
import { useLive } from '@/hooks/useLive';
import { useWorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswer } from '@/services/audits/answers';
import { KeyListener, KEYS_ALWAYS_HEARD } from '@/services/device/keyListener';
import { readPreferences } from '@/services/settings';

import type { RunControls } from './useRun';

export function useShortcutsOn(): boolean {
  return useLive(readPreferences)?.keyboardShortcuts || KEYS_ALWAYS_HEARD;
}

/** Lets a whole audit be scored from a keyboard. Digits score, and other characters start the finding. */
export function Shortcuts({ run }: { run: RunControls }): ReactNode {
  const source = useWorkbookSource();
  const before = useRef<KeyPress>(undefined);
  // A phone moves the cursor later than a quick typist's next keys, which are text even if they are digits.
  const cursorOnWayTo = useRef('');
  const listening = [useIsFocused(), useShortcutsOn()].every(Boolean);
  const here = () => currentSlot(source.get());
  const isEditable = (): boolean => source.get().audit.state !== 'Completed';

  function change(answer: AnswerChange): void {
    if (isEditable()) changeAnswer(source.get().audit.id, here().key, answer);
  }

  function goToFinding(): void {
    if (!isEditable()) return;
    cursorOnWayTo.current = here().key;
    run.requestFinding(here());
  }

  function write(finding: string): void {
    if (finding.length <= limits.textLength) change({ finding });
    goToFinding();
  }

  function onKey(key: string): boolean {
    const workbook = source.get();
    const press = { key, slotKey: here().key, at: Date.now() };
    const rating = ratingFor(workbook.catalogue.scheme, press, before.current);
    const { finding } = answerOf(workbook, press.slotKey);
    const character = characterOf(key);
    before.current = press;

    if (character && cursorOnWayTo.current === press.slotKey) write(finding + character);
    else if (rating !== undefined) {
      change(rate(rating));
      if (lacksFinding(source.get(), press.slotKey)) goToFinding();
    } else if (character.trim()) write(startedWith(finding, character));
    else if (key === 'ArrowRight' || key === 'Enter') run.step(1);
    else if (key === 'ArrowLeft') run.step(-1);
    else {
      // An accent or an input method makes its character in the field.
      if (key === 'Dead' || key === 'Process') goToFinding();
      return false;
    }
    return true;
  }

  function onCommand(letter: string): boolean {
    const other = otherTrack(source.get(), here());
    if (letter === 'n') change(NOT_EVALUATED);
    else if (letter === 'm') change({ flagged: !answerOf(source.get(), here().key).flagged });
    else if (letter === 'f') goToFinding();
    else if (letter === 't' && other) run.turnTo(other);
    else return false;
    return true;
  }

  const onFieldFocus = (): void => void (cursorOnWayTo.current = '');
  return listening && <KeyListener {...{ onKey, onCommand, onFieldFocus }} onSubmit={() => run.step(1)} />;
}
