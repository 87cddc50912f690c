type Line = [x: number, y: number][];

/** Part of an ellipse; angles in degrees, clockwise from the right. */
function arc(x: number, y: number, rx: number, ry: number, from: number, to: number): Line {
  const steps = Math.ceil(Math.abs(to - from) / 20);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
    return [x + rx * Math.cos(angle), y + ry * Math.sin(angle)];
  });
}

const line = (...xy: number[]): Line => xy.flatMap((x, index) => (index % 2 ? [] : [[x, xy[index + 1]!]])) as Line;
const bowl = arc(3, 7, 3, 3, 0, -360);

/** Printed letters as pen strokes: capitals from 0 to 10, small letters from 4 to 10. */
const LETTERS: Record<string, Line[]> = {
  B: [
    line(0, 10, 0, 0),
    [[0, 0], ...arc(3, 2.4, 2.6, 2.4, -90, 90), [0, 4.8], ...arc(3.4, 7.4, 2.8, 2.6, -90, 90), [0, 10]],
  ],
  G: [[...arc(4.5, 5, 4.5, 5, -40, -360), [5, 5]]],
  L: [line(0, 0, 0, 10, 5.5, 10)],
  O: [arc(4.5, 5, 4.5, 5, -90, -450)],
  T: [line(0, 0, 7, 0), line(3.5, 0, 3.5, 10)],
  a: [bowl, line(6, 4, 6, 10)],
  b: [line(0, 0, 0, 10), bowl],
  c: [arc(3, 7, 3, 3, -40, -320)],
  d: [bowl, line(6, 0, 6, 10)],
  e: [[[0, 7], ...arc(3, 7, 3, 3, 0, -320)]],
  h: [line(0, 0, 0, 10), [...arc(2.5, 6.5, 2.5, 2.5, 180, 360), [5, 10]]],
  i: [line(0, 4, 0, 10), line(0, 1.4, 0, 1.8)],
  k: [line(0, 0, 0, 10), line(4.5, 4, 0, 7.5), line(1.4, 6.4, 5, 10)],
  l: [line(0, 0, 0, 10)],
  n: [line(0, 4, 0, 10), [...arc(2.5, 6.5, 2.5, 2.5, 180, 360), [5, 10]]],
  o: [bowl],
  p: [line(0, 4, 0, 13.5), bowl],
  r: [line(0, 4, 0, 10), arc(2.5, 6.5, 2.5, 2.5, 180, 300)],
  s: [[...arc(2.4, 5.5, 2.2, 1.5, -20, -270), ...arc(2.4, 8.5, 2.4, 1.5, -90, 160)]],
  t: [[[1.4, 1.5], ...arc(3, 8.6, 1.6, 1.4, 180, 70)], line(0, 4, 3.8, 4)],
  u: [[[0, 4], ...arc(2.5, 7.5, 2.5, 2.5, 180, 0)], line(5, 4, 5, 10)],
  w: [line(0, 4, 2, 10, 4, 4.5, 6, 10, 8, 4)],
};

export interface Hand {
  /** The height of a capital, in points. */
  size?: number;
  /** How far the top leans to the right, as a share of the height. */
  slant?: number;
  /** How far letters stray from their place and size, as a share of the height. */
  unsteady?: number;
  /** The pen is not lifted within a word. */
  joined?: boolean;
}

/** The strokes of a line of text, from near the top left. The same arguments give the same strokes. */
export function handwritten(text: string, { size = 70, slant = 0, unsteady = 0, joined = false }: Hand = {}) {
  let left = 3;
  const words = text.split(' ').map((word) => {
    const lines = [...word].flatMap((letter) => {
      const start = left;
      const stray = (salt: number) => unsteady * Math.sin(start * salt);
      left += 2 + Math.max(...LETTERS[letter]!.flat().map(([x]) => x));
      return LETTERS[letter]!.map((points) =>
        points.map(([x, y]) => ({
          x: ((start + x + (10 - y) * (slant + stray(7))) * size) / 10,
          y: ((4 + y * (1 + stray(3)) + 10 * stray(11)) * size) / 10,
        })),
      );
    });
    left += 5;
    return joined ? [lines.flat()] : lines;
  });
  return words.flat();
}
