import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { chooseTool, openSession } from '@/domain/editor/session';
import { NO_EDITS } from '@/domain/photos/edits';
import { observable } from '@/utils/observable';

import { EditorCanvas } from './EditorCanvas';
import { EditorContext } from './useEditor';

jest.useFakeTimers();

let session;

const send = (event, details) => act(() => getByGestureTestId('strokes').handlers[event](details));
const touch = (event, id, x, y, pointerType = PointerType.TOUCH) =>
  send(`onTouches${event}`, { changedTouches: [{ id, x, y }], pointerType });
const strokes = () => session.get().edits.marks.map(({ points }) => points.flatMap(({ x, y }) => [x, y]));

// The picture is shown at half its size, 20 points in from the corner.
beforeEach(async () => {
  session = observable(chooseTool(openSession({ width: 1000, height: 800 }, NO_EDITS), 'freehand'));
  render(
    <EditorContext value={session}>
      <EditorCanvas baseFile="base.jpg" />
    </EditorContext>,
  );
  const layout = { width: 540, height: 440 };
  await act(async () => fireEvent(screen.getByLabelText('Photo with 0 marks'), 'layout', { nativeEvent: { layout } }));
});

test('a stylus draws on the photo beside a resting hand', () => {
  touch('Down', 0, 70, 70, PointerType.STYLUS);
  touch('Down', 1, 400, 400, PointerType.STYLUS);
  touch('Move', 0, 120, 70);
  touch('Up', 0, 120, 70);
  expect(strokes()).toEqual([[100, 100, 200, 100]]);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/media\/base\.jpg$/);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toContain('M100 100L200 100');
});

test('a dot that ends the pan as failed counts, and a touch that the system cancels does not', () => {
  touch('Down', 0, 70, 70);
  send('onFinalize', { state: State.FAILED });
  touch('Down', 0, 300, 300);
  send('onFinalize', { state: State.CANCELLED });
  expect(strokes()).toEqual([[100, 100]]);
});
