import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppError } from '@/domain/errors';
import { saveInk, transcribeInk } from '@/services/ink/inks';

import { HandwritingDialog } from './HandwritingDialog';

jest.mock('@/services/ink/inks', () => ({ saveInk: jest.fn(), transcribeInk: jest.fn() }));
jest.mock('@/services/ink/recognitionConsent', () => ({ mayRecognise: async () => true }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: () => {},
  useNavigation: () => ({}),
}));

const TARGET = { auditId: 'audit', slot: { questionId: '3.2', scope: 'process' } };
const INK = { id: 'ink' };

const onClose = jest.fn();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function resizePad(width, height) {
  fireEvent(screen.getByLabelText('Handwriting pad'), 'layout', { nativeEvent: { layout: { width, height } } });
}

function stroke(from, to) {
  const { handlers } = getByGestureTestId('strokes');
  const touch = (point) => ({ changedTouches: [{ id: 0, ...point }] });
  act(() => {
    handlers.onTouchesDown(touch(from));
    handlers.onTouchesUp(touch(to));
  });
  return [from, to];
}

beforeEach(async () => {
  jest.useFakeTimers();
  for (const mock of [onClose, saveInk, transcribeInk]) mock.mockReset();
  saveInk.mockResolvedValue(INK);
  render(<HandwritingDialog target={TARGET} onClose={onClose} />);
  await act(async () => resizePad(800, 400));
});

afterEach(() => act(() => jest.runOnlyPendingTimers()));

test('on a full disk the strokes stay on the pad, and the next try saves them', async () => {
  const written = stroke({ x: 10, y: 10 }, { x: 90, y: 50 });
  saveInk.mockRejectedValueOnce(new AppError('common.errors.storageFull'));
  await press('Recognise');
  expect(screen.getByText(/the storage is full/)).toBeVisible();
  expect([onClose.mock.calls, transcribeInk.mock.calls]).toEqual([[], []]);

  transcribeInk.mockResolvedValue(false);
  await press('Recognise');
  expect(saveInk).toHaveBeenLastCalledWith(TARGET, [written]);
  expect(transcribeInk).toHaveBeenCalledWith(TARGET, INK, 'en');
  expect(screen.getByText('No text recognised – ink saved as image')).toBeVisible();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('after the tablet is turned, new strokes land where they are seen beside the shrunken ones', async () => {
  const before = stroke({ x: 10, y: 10 }, { x: 900, y: 10 });
  resizePad(400, 800);
  stroke({ x: 50, y: 100 }, { x: 200, y: 100 });
  await press('Keep as image');
  expect(saveInk.mock.calls[0][1]).toEqual([
    [before[0], { x: 800, y: 10 }],
    [
      { x: 100, y: 200 },
      { x: 400, y: 200 },
    ],
  ]);
  expect(transcribeInk).not.toHaveBeenCalled();
});
