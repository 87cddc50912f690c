import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { colors } from '@/config/tokens';
import { formatDay, isDay, PLAUSIBLE_DAYS } from '@/utils/dates';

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
export function DayPicker({ label, placeholder, language, value, onChange, onTyping }: DayPickerProps): ReactNode {
  const [editing, setEditing] = useState(false);
  const input = useRef<HTMLInputElement>(null);

  // Half a date counts as the empty value too, so React would leave it standing.
  useLayoutEffect(() => {
    if (value === null && input.current) input.current.value = '';
  }, [value]);

  function report({ value: text, validity }: HTMLInputElement): void {
    const entered = text || (validity.badInput ? '' : null);
    if (entered !== value) onChange(entered);
  }

  function edit(typing: boolean): void {
    setEditing(typing);
    onTyping?.(typing);
  }

  return (
    <div style={FRAME}>
      <input
        ref={input}
        type="date"
        lang={language}
        aria-label={label}
        min={PLAUSIBLE_DAYS.first}
        max={PLAUSIBLE_DAYS.last}
        value={value ?? ''}
        onChange={({ target }) => report(target)}
        // No change is told while the entry is no day.
        onKeyUp={({ currentTarget }) => report(currentTarget)}
        onFocus={() => edit(true)}
        onBlur={({ target }) => {
          report(target);
          edit(false);
        }}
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
