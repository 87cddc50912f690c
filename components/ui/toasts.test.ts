import { reportProblem } from '@/services/problems';

import { endLocalToasts, endToast, notify, toasts } from './toasts';

jest.useFakeTimers();
afterEach(() => jest.runAllTimers());

const undoable = () => ({ undo: jest.fn(async () => {}), settle: jest.fn(async () => {}) });
const messages = () => toasts.get().map(({ message }) => message);

test('each Undo has its ten seconds, whatever follows it', () => {
  const first = undoable();
  for (const deletion of [first, undoable(), undoable(), undoable()]) {
    notify('Photo deleted', deletion);
    notify('Saved');
    reportProblem(new Error('Something else'));
    jest.advanceTimersByTime(700);
  }
  jest.advanceTimersByTime(10_000 - 4 * 700 - 1);
  expect(first.settle).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect([first.settle.mock.calls.length, toasts.get().filter((toast) => toast.undoable).length]).toEqual([1, 3]);
});

test('undoing the latest gives the one behind it its time again', () => {
  notify('First', undoable());
  notify('Second', undoable());
  jest.advanceTimersByTime(9000);
  endToast(toasts.get()[1], { undo: true });
  jest.advanceTimersByTime(9000);
  expect(messages()).toEqual(['First']);
});

test('leaving a question ends its own Undo, and not that of a deletion', () => {
  notify('Photo deleted', undoable());
  notify('Copied', undoable(), { local: true });
  endLocalToasts();
  expect(messages()).toEqual(['Photo deleted']);
});
