import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';

import { colors } from '@/config/tokens';
import { formatDay, fromDay, toDay, today } from '@/utils/dates';

import type { DayPickerProps } from './DayPicker.types';

export function DayPicker({ label, placeholder, language, value, onChange }: DayPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = value ? formatDay(value, language) : placeholder;

  function toggle(): void {
    Keyboard.dismiss();
    // The iOS calendar reports changes only, so the day that it opens on could never be chosen.
    if (!open && !value && Platform.OS === 'ios') onChange(today());
    setOpen(!open);
  }

  return (
    <View style={{ flex: 1 }}>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        onPress={toggle}
        style={{ minHeight: 48, justifyContent: 'center', paddingHorizontal: 12 }}
      >
        <Text style={{ fontSize: 16, color: value ? colors.title : colors.hint }}>{shown}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          value={fromDay(value ?? today())}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(toDay(date));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
