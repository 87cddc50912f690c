import { pixelSize } from '@/domain/drawing/scene';

import { inkScene, padScale } from './inkScene';

const across = (x, y) => [
  [
    { x: 0, y: 0 },
    { x, y },
  ],
];

test('a single dot gives a picture with a margin', () => {
  expect(pixelSize(inkScene([[{ x: 300, y: 200 }]]))).toEqual({ width: 60, height: 60 });
});

test('the picture of a large pad is at most 1,400 pixels long', () => {
  expect(pixelSize(inkScene(across(2760, 1360)))).toEqual({ width: 1400, height: 700 });
});

test('writing shrinks to stay in view on a smaller pad, and is never enlarged', () => {
  expect(padScale(across(800, 100), { width: 400, height: 600 })).toBe(0.5);
  expect(padScale(across(100, 800), { width: 400, height: 200 })).toBe(0.25);
  expect(padScale(across(100, 100), { width: 400, height: 600 })).toBe(1);
  expect(padScale([], { width: 400, height: 600 })).toBe(1);
});
