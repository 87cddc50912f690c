import { secondTap } from './secondTap';

const touch = (timeStamp, pageX = 100) => ({ timeStamp, nativeEvent: { pageX, pageY: 100 } });

test.each([
  ['soon, on another control', 'score', touch(1299, 124), 'elsewhere'],
  ['soon, on the same control', 'save', touch(1299), 'again'],
  ['later', 'score', touch(1300), null],
  ['soon, but further off', 'score', touch(1100, 125), null],
  ['by a screen reader', 'score', { timeStamp: 1100, nativeEvent: {} }, null],
])('on a phone, a tap %s', (_when, control, event, expected) => {
  secondTap('save', touch(1000));
  expect(secondTap(control, event)).toBe(expected);
});
