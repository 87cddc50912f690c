import type { TextLook } from '../paper/boxes';
import type { TextShape } from './shapes';
import { isInRoboto, lettersOf, widthOf } from './widths';

/** Hebrew, Arabic and their kin. */
const RIGHT_TO_LEFT = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
/** From the first such letter to the last, with the figures after it, which take its direction. */
const TURNED_PART = new RegExp(`[${RIGHT_TO_LEFT}](?:.*[${RIGHT_TO_LEFT}])?(?:[ .,:/-]*\\d+)*`);
const TURNED_LETTER = new RegExp(`[${RIGHT_TO_LEFT}]`);

export const SHARE_LEFT_OF_LINE = { left: 0, center: 0.5, right: 1 };

type Run = Pick<TextShape, 'text' | 'face'>;

/** A paragraph takes the direction of its first letter. */
export const readsRightToLeft = (text: string): boolean =>
  TURNED_LETTER.test(text) && TURNED_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');

function byFace(text: string): Run[] {
  const runs: Run[] = [];
  for (const letter of lettersOf(text)) {
    const face = isInRoboto(letter) ? 'roboto' : 'device';
    const last = runs[runs.length - 1];
    if (last?.face === face) last.text += letter;
    else runs.push({ text: letter, face });
  }
  return runs;
}

/** Text from right to left stays in one run, so that the engine that draws it joins and orders its letters. */
function runsOf(text: string, rightToLeft: boolean): Run[] {
  if (isInRoboto(text)) return [{ text, face: 'roboto' }];
  if (rightToLeft) return [{ text, face: 'deviceRtl' }];
  const turned = TURNED_PART.exec(text);
  if (!turned) return byFace(text);
  const after = text.slice(turned.index + turned[0].length);
  return [...byFace(text.slice(0, turned.index)), { text: turned[0], face: 'device' }, ...byFace(after)];
}

/** One line of text in one weight, on the baseline `y`. `x` is its left end, middle or right end, as it is aligned. */
export function textShapes(
  line: string,
  x: number,
  y: number,
  { size, bold, color, align }: Required<TextLook>,
  rightToLeft = readsRightToLeft(line),
): TextShape[] {
  const measure = (text: string): number => widthOf(text, bold) * size;
  const shapes: TextShape[] = [];
  let next = align === 'left' ? x : x - measure(line) * SHARE_LEFT_OF_LINE[align];
  for (const { text: padded, face } of runsOf(line, rightToLeft)) {
    // Engines differ in what they make of blanks at the ends of a run.
    const text = padded.trim();
    const start = padded.indexOf(text);
    const [left, width] = [next + measure(padded.slice(0, start)), measure(text)];
    if (width > 0) shapes.push({ kind: 'text', x: left, y, width, text, face, size, bold, color });
    next = left + width + measure(padded.slice(start + text.length));
  }
  return shapes;
}
