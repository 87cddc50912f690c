import { useState, type CSSProperties, type ReactNode } from 'react';

import { colors } from '@/config/tokens';
import { formatDay, isDay } from '@/utils/dates';

import type { DayPickerProps } from './types';

const FRAME: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flex: 1,
  minWidth: 0,
  font: '1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  padding: '0 12px',
  border: 0,
  borderRadius: 12,
  font: 'inherit',
  color: colors.title,
};
const COVER: CSSProperties = {
  position: 'absolute',
  inset: '4px 44px 4px 10px',
  display: 'flex',
  alignItems: 'center',
  paddingLeft: 2,
  background: colors.card,
  pointerEvents: 'none',
};

/** A browser writes dates in its own language's order, so at rest the field is covered with the app's. */
export function DayPicker({ label, placeholder, language, value, onChange }: DayPickerProps): ReactNode {
  const [editing, setEditing] = useState(false);
  return (
    <div style={FRAME}>
      <input
        type="date"
        lang={language}
        aria-label={label}
        max="2999-12-31"
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={INPUT}
      />
      {!editing && (value === null || isDay(value)) && (
        <span aria-hidden style={{ ...COVER, color: value ? colors.title : colors.hint }}>
          {value ? formatDay(value, language) : placeholder}
        </span>
      )}
    </div>
  );
}
