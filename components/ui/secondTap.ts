import type { GestureResponderEvent } from 'react-native';

/** What Android takes for a double tap, and how far a finger strays in one. */
const MOST_PAUSE_MS = 300;
const SAME_SPOT = 24;

let last = { control: '', x: NaN, y: NaN, time: 0 };

/**
 * Notes a tap, and tells where it fell if it is the second of a double tap. It falls `elsewhere` when the first has
 * opened or closed something, and then hits a control that the user never aimed at. A browser still counts a tap that
 * follows after half a second; on the same control, one past a phone's limit is `againSlowly`.
 */
export function secondTap(
  control: string,
  event?: GestureResponderEvent,
): 'again' | 'againSlowly' | 'elsewhere' | null {
  const first = last;
  const { pageX, pageY, detail }: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no spot.
  last = { control, x: pageX || NaN, y: pageY || NaN, time: event?.timeStamp ?? 0 };
  const isSoon = last.time - first.time < MOST_PAUSE_MS;
  const isNear = Math.hypot(last.x - first.x, last.y - first.y) <= SAME_SPOT && isSoon;
  // A browser counts the taps itself.
  if (detail === undefined ? !isNear : detail < 2) return null;
  if (control !== first.control) return 'elsewhere';
  return isSoon ? 'again' : 'againSlowly';
}
