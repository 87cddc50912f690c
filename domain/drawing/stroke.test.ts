import { distanceToStroke, extendStroke, strokePath } from './stroke';
import { TouchSorter } from './touches';

const stroke = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

describe('a stroke', () => {
  it('takes only points that are a step away, to a tenth', () => {
    const start = extendStroke([], { x: 1.234, y: 2 });
    expect(start).toEqual([{ x: 1.2, y: 2 }]);
    expect(extendStroke(start, { x: 1.9, y: 2 })).toBe(start);
    expect(extendStroke(start, { x: 4, y: 2 })).toEqual(stroke([1.2, 2], [4, 2]));
  });

  it('is drawn as nothing, a dot, a line or a curve through its ends', () => {
    expect(strokePath([])).toBe('');
    expect(strokePath(stroke([3, 4]))).toBe('M3 4h0.1');
    expect(strokePath(stroke([0, 0], [9, 0]))).toBe('M0 0L9 0');
    expect(strokePath(stroke([0, 0], [10, 0], [10, 10], [0, 10]))).toBe('M0 0L5 0Q10 0 10 5Q10 10 5 10L0 10');
  });

  it('keeps the corner between two long runs', () => {
    expect(strokePath(stroke([0, 0], [100, 0], [100, 100]), 4)).toBe('M0 0L96 0Q100 0 100 4L100 100');
  });

  it('is as far from a point as its nearest segment', () => {
    expect(distanceToStroke({ x: 5, y: 3 }, stroke([0, 0], [10, 0], [10, 10]))).toBe(3);
    expect(distanceToStroke({ x: 3, y: 4 }, stroke([0, 0]))).toBe(5);
  });
});

describe('sorting touches', () => {
  function sorter({ pinches = true } = {}) {
    const log = [];
    const touches = new TouchSorter({
      onStart: ({ x }) => log.push(`start ${x}`),
      onMove: ({ x }) => log.push(`move ${x}`),
      onEnd: () => log.push('end'),
      onCancel: () => log.push('cancel'),
      onPinch: pinches ? ({ from, to, factor }) => log.push(`pinch ${from.x}→${to.x} ×${factor}`) : undefined,
    });
    return { touches, log };
  }
  const finger = (id, x) => [{ id, x, y: 0 }];

  it('reports a tap as a stroke, once', () => {
    const { touches, log } = sorter();
    touches.down(finger(0, 5));
    touches.up(finger(0, 5));
    touches.finish();
    touches.cancel();
    expect(log).toEqual(['start 5', 'move 5', 'end']);
  });

  it('turns a stroke into a pinch, and draws nothing with the finger that stays', () => {
    const { touches, log } = sorter();
    touches.down(finger(0, 0));
    touches.down(finger(1, 10));
    touches.move(finger(1, 30));
    touches.up(finger(1, 30));
    touches.move(finger(0, 4));
    touches.up(finger(0, 4));
    touches.down(finger(0, 7));
    expect(log).toEqual(['start 0', 'cancel', 'pinch 5→15 ×3', 'start 7']);
  });

  it.each([
    ['beside a stylus', true, true],
    ['where nothing zooms', false, false],
  ])('ignores a resting hand %s', (_, pinches, isStylus) => {
    const { touches, log } = sorter({ pinches });
    touches.down(finger(0, 0), isStylus);
    touches.down(finger(1, 90), isStylus);
    touches.move([...finger(0, 2), ...finger(1, 95)]);
    touches.up(finger(1, 95));
    touches.up(finger(0, 3));
    expect(log).toEqual(['start 0', 'move 2', 'move 3', 'end']);
  });

  it.each([
    ['on a pad', false],
    ['where two fingers zoom', true],
  ])('lets a stylus draw after the hand has come down %s', (_, pinches) => {
    const { touches, log } = sorter({ pinches });
    touches.down([...finger(0, 90), ...finger(1, 95)]);
    for (const x of [1, 5]) {
      touches.down(finger(2, x), true);
      touches.move(finger(0, 120 + x));
      touches.cancel([1]);
      touches.up(finger(2, x + 1));
    }
    touches.up(finger(0, 130));
    expect(log).toEqual(['start 90', 'cancel', 'start 1', 'move 2', 'end', 'start 5', 'move 6', 'end']);
  });

  it('follows the touch that moves first, where a stylus counts as a finger', () => {
    const { touches, log } = sorter({ pinches: false });
    touches.down([...finger(0, 90), ...finger(1, 0), ...finger(2, 70)]);
    touches.move([...finger(0, 93), ...finger(1, 20)]);
    touches.move([...finger(0, 150), ...finger(2, 150)]);
    touches.up(finger(1, 30));
    expect(log).toEqual(['start 90', 'move 93', 'cancel', 'start 0', 'move 20', 'move 30', 'end']);
  });

  it('ends a stroke whose lifting was not reported, and drops one that the system took', () => {
    const { touches, log } = sorter();
    touches.down(finger(0, 1));
    touches.finish();
    touches.down(finger(0, 2));
    touches.cancel();
    expect(log).toEqual(['start 1', 'move 1', 'end', 'start 2', 'cancel']);
  });
});
