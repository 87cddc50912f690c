import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { SlotFinder } from '@/domain/audits/run';
import { answerOf, lacksFinding } from '@/domain/audits/workbook';
import { isLow } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';

import { useAnswerChange, useAnswerField } from './useAnswer';
import type { FindingRequest } from './useRun';

interface FindingFieldProps {
  find: SlotFinder;
  request: FindingRequest | null;
  onFocus: () => void;
}

/** A field that turning brings back into view must not take the cursor again, and the current track with it. */
const granted = new WeakSet<FindingRequest>();

/**
 * A field that has held the cursor or a text would carry its undo history and half-typed word along, so the next slot
 * gets a new one. An untouched field is kept, which is quicker.
 */
function useFieldKey(slotKey: string, hasText: boolean): [key: number, markUsed: () => void] {
  const [field, setField] = useState({ key: 0, slotKey, used: hasText });
  if (field.slotKey !== slotKey) setField({ key: field.key + Number(field.used || hasText), slotKey, used: hasText });
  else if (hasText && !field.used) setField({ ...field, used: true });
  return [field.key, () => setField((current) => ({ ...current, used: true }))];
}

export function FindingField({ find, request, onFocus }: FindingFieldProps): ReactNode {
  const { t } = useTexts();
  const input = useRef<TextInput>(null);
  const completed = useIsCompleted();
  const slot = useWorkbook(find);
  const finding = useAnswerField(find, 'finding');
  const required = useWorkbook((workbook) => isLow(answerOf(workbook, slot.key).rating));
  const lacking = useWorkbook((workbook) => lacksFinding(workbook, slot.key));
  // A phone can report a field's last word after the move to the next question.
  const change = useAnswerChange(() => slot);
  const [fieldKey, markUsed] = useFieldKey(slot.key, finding !== '');
  const ownRequest = request?.slotKey === slot.key ? request : null;

  useEffect(() => {
    if (!ownRequest || granted.has(ownRequest)) return;
    granted.add(ownRequest);
    input.current?.focus();
  }, [ownRequest]);

  function type(text: string): void {
    // A phone's hardware keyboard types Tab into the field, where a browser's leaves it.
    if (text === `${finding}\t`) input.current?.blur();
    else change({ finding: text });
  }

  return (
    <Field
      key={fieldKey}
      ref={input}
      multiline
      label={t(required ? 'question.findingRequired' : 'question.finding')}
      placeholder={lacking ? t('question.findingPlaceholder') : undefined}
      error={lacking && ownRequest?.blocked ? t('question.findingPrompt') : undefined}
      readOnly={completed}
      value={finding}
      onChangeText={type}
      onFocus={() => {
        markUsed();
        onFocus();
      }}
    />
  );
}
