import { rectAround, type Rect } from '@/domain/drawing/geometry';
import type { Mark } from '@/domain/photos/edits';
import { remembered } from '@/utils/remember';

// All lengths are in font sizes.
const LONGEST_LINE = 16;
const LINE_HEIGHT = 1.2;
const PADDING = { x: 0.4, y: 0.15 };
const BASELINE = 0.95;

/**
 * The widest letter of each group in Arial Bold, which is wider than Android's Roboto. A table gives a label the same
 * lines on every device, where measuring would not.
 */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ .,'|/ijlI]/, 0.28],
  [/[-:;!()[\]ft]/, 0.34],
  [/[r*°]/, 0.4],
  [/[0-9aceksvxyzJ]/, 0.56],
  [/[w&]/, 0.78],
  [/[mM%]/, 0.89],
  [/[a-z+<=>?FLTZß±µ]/, 0.61],
  [/[A-FHKNPR-VXY]/, 0.72],
  [/[GOQØ]/, 0.78],
  [/\p{Extended_Pictographic}/u, 1.3],
];

function widthOf(text: string): number {
  const letters = [...text.normalize('NFD')];
  return letters.reduce((sum, letter) => sum + (LETTER_WIDTHS.find(([group]) => group.test(letter))?.[1] ?? 1), 0);
}

/** Single spaces only: a canvas and SVG treat other white space differently. */
export const tidyLabel = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function wrap(text: string): string[] {
  const lines: string[] = [];
  for (const word of tidyLabel(text).split(' ')) {
    const fitsAlone = widthOf(word) <= LONGEST_LINE;
    for (const [index, piece] of (fitsAlone ? [word] : [...word]).entries()) {
      const longer = `${lines.at(-1)}${index === 0 ? ' ' : ''}${piece}`;
      if (lines.length > 0 && widthOf(longer) <= LONGEST_LINE) lines[lines.length - 1] = longer;
      else lines.push(piece);
    }
  }
  return lines;
}

export interface LabelLayout {
  plate: Rect;
  lines: { text: string; baseline: number }[];
}

/** Its plate is the square around its disc. */
function layOutMarker({ text = '', size, points }: Mark): LabelLayout {
  const side = (Math.max(widthOf(text), 1) + 2 * PADDING.x) * size;
  const baseline = points[0]!.y + (BASELINE - LINE_HEIGHT / 2) * size;
  return { plate: rectAround(points[0]!, { width: side, height: side }), lines: [{ text, baseline }] };
}

export const layOutLabel = remembered((mark: Mark): LabelLayout => {
  if (mark.kind === 'marker') return layOutMarker(mark);
  const { text = '', size, points } = mark;
  const lines = wrap(text);
  const plate = rectAround(points[0]!, {
    width: (Math.max(...lines.map(widthOf)) + 2 * PADDING.x) * size,
    height: (lines.length * LINE_HEIGHT + 2 * PADDING.y) * size,
  });
  const baselineOf = (line: number): number => plate.y + (PADDING.y + BASELINE + line * LINE_HEIGHT) * size;
  return { plate, lines: lines.map((line, index) => ({ text: line, baseline: baselineOf(index) })) };
});
