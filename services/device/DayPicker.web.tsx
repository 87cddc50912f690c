import type { ReactNode } from 'react';

import { colors } from '@/config/tokens';

import type { DayPickerProps } from './DayPicker.types';

const STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  padding: '0 12px',
  borderRadius: 12,
  fontSize: 16,
  color: colors.title,
  background: 'transparent',
};

export function DayPicker({ label, language, value, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      lang={language}
      aria-label={label}
      max="2999-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={STYLE}
    />
  );
}
