import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DayPicker } from './DayPicker';
import { KeyListener } from './KeyListener';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

test.each([0, 23])('the day picked at %i:30 local time is the day stored', (hour) => {
  const onChange = jest.fn();
  render(<DayPicker label="Datum" placeholder="" language="de" value="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Datum, 06.01.2027' }));
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.value).toEqual(new Date(2027, 0, 6));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 1, hour, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('a hardware keyboard is heard without the soft one showing', () => {
  const [onKey, onSubmit] = [jest.fn(), jest.fn()];
  render(<KeyListener onKey={onKey} onSubmit={onSubmit} />);
  const input = screen.getByTestId('key-listener', { includeHiddenElements: true });
  fireEvent.changeText(input, '8');
  fireEvent(input, 'submitEditing');
  expect([onKey.mock.calls, onSubmit.mock.calls.length, input.props.showSoftInputOnFocus]).toEqual([[['8']], 1, false]);
});
