import { LineBreaker } from 'linebreak';

import type { Paragraph } from '../paper/boxes';
import { LINE_HEIGHT, TAB_SIZE } from '../paper/sheet';
import { gap, restyled, totalWidth, type Column, type Font, type Shape, type Strip } from './strips';

/** Where Roboto's baseline lies below the middle of a line, in font sizes. */
const BASELINE = 0.34;
const SHARE_LEFT_OF_LINE = { left: 0, center: 0.5, right: 1 };
const BLANKS = ' \n';

/** The positions in a text from `start` up to `end`. */
type Range = [start: number, end: number];

/** The part of a line that is in one font. */
interface Piece {
  text: string;
  font: Font;
  width: number;
}

/** Breaks where Unicode allows it, and inside a word only if that is wider than a line. */
function wrap(text: string, room: number, widthOf: (...range: Range) => number): Range[] {
  const lines: Range[] = [];
  let [start, end, used, wordStart] = [0, 0, 0, 0];
  const add = (from: number, to: number, width: number): void => {
    if (from > start && used + width > room) {
      lines.push([start, end]);
      [start, used] = [from, 0];
    }
    used += width;
    end = to;
  };
  for (const { position } of new LineBreaker(text)) {
    let wordEnd = position;
    while (wordEnd > wordStart && BLANKS.includes(text.charAt(wordEnd - 1))) wordEnd -= 1;
    // A word is measured with its blank, as it is drawn, so that the font shapes it only once.
    const blank = widthOf(wordEnd, position);
    const word = widthOf(wordStart, position) - blank;
    if (word <= room) add(wordStart, wordEnd, word);
    else
      for (let letter = wordStart; letter < wordEnd; letter += 1) add(letter, letter + 1, widthOf(letter, letter + 1));
    used += blank;
    if (position === text.length || text[position - 1] === '\n') {
      lines.push([start, end]);
      [start, used] = [position, 0];
    }
    wordStart = position;
  }
  return lines;
}

export function paragraphStrips({ spans, look }: Paragraph, column: Column): Strip[] {
  const { size, bold, color, align } = restyled(column.look, look);
  const { top, bottom, left = 0, right = 0 } = look;
  const room = column.width - left - right;
  const height = size * LINE_HEIGHT;

  let whole = '';
  const runs = spans.map((span) => {
    const offset = whole.length;
    whole += column.typeface.drawable(span.text).replaceAll('\t', ' '.repeat(TAB_SIZE));
    return { offset, limit: whole.length, font: { size, bold: span.bold ?? bold } };
  });
  const piecesOf = (start: number, end: number): Piece[] =>
    runs.flatMap(({ offset, limit, font }) => {
      const text = whole.slice(Math.max(start, offset), Math.min(end, limit));
      return text ? [{ text, font, width: column.typeface.widthOf(text, font) }] : [];
    });
  const widthOf = (...range: Range): number => totalWidth(piecesOf(...range));

  const lines = wrap(whole, room, widthOf).map((range, index, all): Strip => {
    const pieces = piecesOf(...range);
    let next = column.left + left + (room - totalWidth(pieces)) * SHARE_LEFT_OF_LINE[align];
    const shapes = pieces.map(({ text, font, width }): Shape => {
      const x = next;
      next += width;
      return { kind: 'text', x, y: height / 2 + size * BASELINE, text, color, ...font };
    });
    const after = all.length - 1 - index;
    // Neither the first line nor the last stands alone on a page.
    const holdsNext = after > 0 && (index === 0 || after === 1);
    return { height: height + ((after === 0 && bottom) || 0), shapes, holdsNext };
  });
  return [...gap(top), ...lines];
}
