import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { limits } from '@/config/limits';
import { colors } from '@/config/tokens';
import { useTexts } from '@/hooks/useTexts';
import { withWordSigns } from '@/utils/wordSigns';

import { Labelled, type LabelledProps } from './Labelled';

export interface FieldProps extends LabelledProps, Omit<TextInputProps, 'className' | 'editable'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, className, onChangeText, ...input }: FieldProps): ReactNode {
  const { t } = useTexts();
  const [refusedAt, setRefusedAt] = useState<string | null>(null);
  const problem = refusedAt === input.value ? t('common.errors.textTooLong') : error;

  function change(text: string): void {
    const tooLong = text.length > limits.textLength;
    setRefusedAt(tooLong ? input.value : null);
    if (!tooLong) onChangeText(withWordSigns(text));
  }

  return (
    <Labelled label={label} error={problem} hint={hint} errorAbove={input.multiline} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        autoComplete="off"
        placeholderTextColor={colors.hint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onChangeText={change}
        className={`rounded-control border px-3 py-2.5 text-field text-title ${input.multiline ? 'min-h-24' : 'min-h-12'} ${problem ? 'border-bad-text' : 'border-edge'} ${input.readOnly ? 'bg-inset' : 'native:max-h-48 bg-card'}`}
        {...input}
      />
    </Labelled>
  );
}
