import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Keyboard, Platform, Pressable, Text, View, type ViewStyle } from 'react-native';

import { colors } from '@/config/tokens';
import { formatDay, fromDay, PLAUSIBLE_DAYS, toDay, today } from '@/utils/dates';

import type { DayPickerProps } from './types';

const FIELD: ViewStyle = { flex: 1, minHeight: 48, justifyContent: 'center', paddingHorizontal: 12 };
const LOCALES = { de: 'de-DE', en: 'en-GB' };

export function DayPicker({ label, placeholder, language, value, onChange }: DayPickerProps): ReactNode {
  const shown = value ? formatDay(value, language) : placeholder;
  const picker = {
    mode: 'date',
    value: fromDay(value || today()),
    minimumDate: fromDay(PLAUSIBLE_DAYS.first),
    maximumDate: fromDay(PLAUSIBLE_DAYS.last),
    onValueChange: (_event: unknown, date: Date) => onChange(toDay(date)),
  } as const;

  // This form opens its calendar in a popover. The inline one is wider than a field in a dialog.
  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[FIELD, { alignItems: 'flex-start' }]}>
        <DateTimePicker {...picker} display="compact" locale={LOCALES[language]} accessibilityLabel={label} />
      </View>
    );
  }

  function choose(): void {
    Keyboard.dismiss();
    // The iOS picker cannot be empty, so it begins with today.
    if (Platform.OS === 'ios') onChange(today());
    else DateTimePickerAndroid.open(picker);
  }

  return (
    <Pressable role="button" aria-label={`${label}, ${shown}`} onPress={choose} style={FIELD}>
      <Text style={{ fontSize: 16, color: value ? colors.title : colors.hint }}>{shown}</Text>
    </Pressable>
  );
}
