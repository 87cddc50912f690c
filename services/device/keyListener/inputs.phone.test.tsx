import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { today } from '@/utils/dates';

import { DayPicker } from '../dayPicker';
import { KeyListener } from './index';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openedPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'Datum, 06.01.2027' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([0, 23])('the day picked at %i:30 local time is the day stored', (hour) => {
  const onChange = jest.fn();
  render(<DayPicker label="Datum" placeholder="" language="de" value="2027-01-06" onChange={onChange} />);
  const picker = openedPicker();
  expect(picker.value).toEqual(new Date(2027, 0, 6));
  picker.onValueChange({}, new Date(2027, 2, 1, hour, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});

test('an empty date begins with today on iOS, and stays empty on Android until a day is picked', () => {
  const onChange = jest.fn();
  render(<DayPicker label="Due date" placeholder="Choose" language="en" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due date, Choose' }));
  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [[today()]] : []);
});

test('a hardware keyboard is heard without the soft one showing', () => {
  const [onKey, onSubmit] = [jest.fn(), jest.fn()];
  render(<KeyListener onKey={onKey} onSubmit={onSubmit} />);
  const input = screen.getByTestId('key-listener', { includeHiddenElements: true });
  fireEvent.changeText(input, '8');
  fireEvent(input, 'submitEditing');
  expect([onKey.mock.calls, onSubmit.mock.calls.length, input.props.showSoftInputOnFocus]).toEqual([[['8']], 1, false]);
});
