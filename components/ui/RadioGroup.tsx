import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Labelled, type LabelledProps } from './Labelled';
import { Option } from './Option';

export interface Alternative<Value> {
  value: Value;
  label: string;
  caption?: string;
}

interface RadioGroupProps<Value> extends LabelledProps {
  options: readonly Alternative<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  disabled,
  ...labelled
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Option
            key={String(option.value)}
            role="radio"
            label={option.label}
            caption={option.caption}
            checked={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={option.caption ? 'grow basis-80' : 'grow'}
          />
        ))}
      </View>
    </Labelled>
  );
}
