import type { GestureResponderEvent } from 'react-native';

/** What Android takes for a double tap, and how far a finger strays in one. */
const MOST_PAUSE_MS = 300;
const SAME_SPOT = 24;

let last = { control: '', x: NaN, y: NaN, time: 0 };

/**
 * Notes a tap, and tells where it fell if it is the second of a double tap. It falls `elsewhere` when the first has
 * opened or closed something, and then hits a control that the user never aimed at.
 */
export function secondTap(control: string, event?: GestureResponderEvent): 'again' | 'elsewhere' | null {
  const first = last;
  const { pageX, pageY, detail }: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no spot.
  last = { control, x: pageX || NaN, y: pageY || NaN, time: event?.timeStamp ?? 0 };
  const isNear = Math.hypot(last.x - first.x, last.y - first.y) <= SAME_SPOT && last.time - first.time < MOST_PAUSE_MS;
  // A browser counts the taps itself.
  if (detail === undefined ? !isNear : detail < 2) return null;
  return control === first.control ? 'again' : 'elsewhere';
}
