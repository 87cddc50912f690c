import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { Slot } from '@/domain/audits/slots';
import { answerOf, lacksFinding } from '@/domain/audits/workbook';
import { isLow } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';

import { useAnswerChange, useAnswerField } from './useAnswer';
import type { FindingRequest } from './useRun';

interface FindingFieldProps {
  slot: Slot;
  request: FindingRequest | null;
  onFocus: () => void;
}

/** Give it the slot's key: a field that is used again would carry its undo history and half-typed word along. */
export function FindingField({ slot, request, onFocus }: FindingFieldProps): ReactNode {
  const { t } = useTexts();
  const input = useRef<TextInput>(null);
  const completed = useIsCompleted();
  const finding = useAnswerField(slot, 'finding');
  const required = useWorkbook((workbook) => isLow(answerOf(workbook, slot.key).rating));
  const lacking = useWorkbook((workbook) => lacksFinding(workbook, slot.key));
  const change = useAnswerChange(slot);

  useEffect(() => {
    if (request) input.current?.focus();
  }, [request]);

  function type(text: string): void {
    // A phone's hardware keyboard types Tab into the field, where a browser's leaves it.
    if (text === `${finding}\t`) input.current?.blur();
    else change({ finding: text });
  }

  return (
    <Field
      ref={input}
      multiline
      label={t(required ? 'question.findingRequired' : 'question.finding')}
      placeholder={lacking ? t('question.findingPlaceholder') : undefined}
      error={lacking && request?.blocked ? t('question.findingPrompt') : undefined}
      readOnly={completed}
      value={finding}
      onChangeText={type}
      onFocus={onFocus}
    />
  );
}
