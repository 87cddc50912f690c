import type { ReactNode } from 'react';

import type { IconName } from '@/types/icons';

import { Button } from './Button';
import { choose } from './questions';
import type { Alternative } from './RadioGroup';

interface SelectProps<Value> {
  label: string;
  /** The first is the neutral one: while it is chosen, the button shows its label alone. */
  options: readonly Alternative<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
  className?: string;
}

/** A filter chip that opens its choices. */
export function Select<Value>({ label, options, value, onChange, ...button }: SelectProps<Value>): ReactNode {
  const chosen = options.slice(1).find((option) => option.value === value);

  async function open(): Promise<void> {
    const picked = await choose(label, options, value);
    if (picked) onChange(picked.value);
  }

  return (
    <Button
      label={chosen ? `${label}: ${chosen.label}` : label}
      variant={chosen ? 'selected' : 'secondary'}
      trailingIcon="chevron-down"
      onPress={() => void open()}
      {...button}
    />
  );
}
