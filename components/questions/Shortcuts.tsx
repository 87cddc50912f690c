import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';

import { NOT_EVALUATED, rate, type AnswerChange } from '@/domain/audits/answer';
import { currentSlot, otherTrack } from '@/domain/audits/run';
import { answerOf, lacksFinding } from '@/domain/audits/workbook';
import type { Rating, Scheme } from '@/domain/scoring/ratings';
import { useLive } from '@/hooks/useLive';
import { useWorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswer } from '@/services/audits/answers';
import { KeyListener, KEYS_ALWAYS_HEARD } from '@/services/device/keyListener';
import { readPreferences } from '@/services/settings';

import type { RunControls } from './useRun';

const RATING_KEYS: Record<Scheme, Record<string, Rating>> = {
  score0to10: { 1: 10, 8: 8, 6: 6, 4: 4, 0: 0 },
  traffic: { 1: 'green', 2: 'yellow', 3: 'red' },
};

export function useShortcutsOn(): boolean {
  return useLive(readPreferences)?.keyboardShortcuts || KEYS_ALWAYS_HEARD;
}

/** Lets a whole audit be scored from a keyboard. */
export function Shortcuts({ run }: { run: RunControls }): ReactNode {
  const source = useWorkbookSource();
  const previousKey = useRef('');
  const listening = [useIsFocused(), useShortcutsOn()].every(Boolean);

  function onKey(pressed: string): boolean {
    const key = pressed.toLowerCase();
    const workbook = source.get();
    const slot = currentSlot(workbook);
    const other = otherTrack(workbook, slot);
    // Whoever types "10" means 10, not 10 and then 0.
    const completesTen = key === '0' && previousKey.current === `1${slot.key}`;
    previousKey.current = key + slot.key;
    const rating = RATING_KEYS[workbook.catalogue.scheme][completesTen ? '1' : key];

    function change(answer: AnswerChange): void {
      if (workbook.audit.state === 'Completed') return;
      changeAnswer(workbook.audit.id, slot.key, answer);
      if ('rating' in answer && lacksFinding(source.get(), slot.key)) run.requestFinding(slot);
    }

    if (rating !== undefined) change(rate(rating));
    else if (key === 'n') change(NOT_EVALUATED);
    else if (key === 'm') change({ flagged: !answerOf(workbook, slot.key).flagged });
    else if (key === 'f') run.requestFinding(slot);
    else if (key === 't' && other) run.turnTo(other);
    else if (key === 'arrowright' || key === 'enter') run.step(1);
    else if (key === 'arrowleft' || key === 'p') run.step(-1);
    else return false;
    return true;
  }

  return listening && <KeyListener onKey={onKey} onSubmit={() => run.step(1)} />;
}
