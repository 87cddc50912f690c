import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfViewer } from './PdfViewer';

const mockNative = { props: null, setPage: jest.fn() };

jest.mock('react-native-pdf', () => {
  const { useImperativeHandle } = require('react');
  return function Pdf({ ref, ...props }) {
    useImperativeHandle(ref, () => Object.assign(mockNative, { props }));
    return null;
  };
});

const show = (file) => render(<PdfViewer document={{ file, name: 'Plan.pdf' }} uri={`file:///media/${file}`} />);
const report = (event, ...values) => act(() => mockNative.props[event](...values));

test('pages by command, and zooms on the page reached, since a changed property reopens the file at `page`', () => {
  show('a.pdf');
  report('onLoadComplete', 200);
  fireEvent.changeText(screen.getByLabelText('Page'), '150');
  fireEvent(screen.getByLabelText('Page'), 'blur');
  expect(mockNative.setPage).toHaveBeenCalledWith(150);
  report('onPageChanged', 151, 200);
  expect(screen.getByLabelText('Page').props.value).toBe('151');
  expect(mockNative.props.page).toBe(1);
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  expect(mockNative.props).toMatchObject({ source: { uri: 'file:///media/a.pdf' }, page: 151, scale: 1.5 });

  screen.unmount();
  show('a.pdf');
  report('onLoadComplete', 200);
  if (Platform.OS === 'ios') expect(mockNative.setPage).toHaveBeenLastCalledWith(151);
  else expect(mockNative.props.page).toBe(151);
});

test('a protected file asks for its password', () => {
  show('b.pdf');
  report('onError', new Error('Password required or incorrect password.'));
  fireEvent.changeText(screen.getByLabelText('Password'), 'geheim');
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(mockNative.props.password).toBe('geheim');
});

test('a damaged file says so and offers another app', () => {
  show('c.pdf');
  report('onError', new Error('Load pdf failed. path=/media/c.pdf'));
  expect(screen.getByText('This PDF is damaged and cannot be shown')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open in another app' })).toBeTruthy();
});
