import fc from 'fast-check';

import { containedSize, reducedSize } from './sizes';

const side = fc.integer({ min: 1, max: 20_000 });
const size = fc.record({ width: side, height: side });

test('a reduced picture keeps its shape to the pixel, and is never enlarged or emptied', () => {
  const property = fc.property(size, (picture) => {
    const reduced = reducedSize(picture, 2048);
    const longSide = Math.max(picture.width, picture.height);
    expect(Math.max(reduced.width, reduced.height)).toBe(Math.min(2048, longSide));
    for (const key of ['width', 'height']) {
      expect(Number.isInteger(reduced[key]) && reduced[key] >= 1).toBe(true);
      expect(Math.abs(reduced[key] - (picture[key] * Math.min(2048, longSide)) / longSide)).toBeLessThan(1);
    }
  });
  fc.assert(property, { seed: 4 });
});

test('a contained picture keeps its shape and touches the frame from inside', () => {
  const property = fc.property(size, size, (picture, frame) => {
    const { width, height } = containedSize(picture, frame);
    expect(Math.max(width / frame.width, height / frame.height)).toBeCloseTo(1, 9);
    expect(width / picture.width / (height / picture.height)).toBeCloseTo(1, 9);
  });
  fc.assert(property, { seed: 4 });
});
