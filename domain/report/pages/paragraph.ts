import { LineBreaker } from 'linebreak';

import type { Paragraph } from '../paper/boxes';
import { LINE_HEIGHT, TAB_SIZE } from '../paper/sheet';
import { readsRightToLeft, SHARE_LEFT_OF_LINE, textShapes } from './runs';
import { gap, restyled, totalWidth, type Column, type Strip } from './strips';
import { lettersOf, widthOf } from './widths';

/** Where Roboto's baseline lies below the middle of a line, in font sizes. */
const BASELINE = 0.34;
const BLANKS = ' \n';

/** The positions in a text from `start` up to `end`. */
type Range = [start: number, end: number];

/** The part of a line that is in one weight. */
interface Piece {
  text: string;
  bold: boolean;
  width: number;
}

/** Breaks where Unicode allows it, and inside a word only if that is wider than a line. */
function wrap(text: string, room: number, measure: (...range: Range) => number): Range[] {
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
    const word = measure(wordStart, wordEnd);
    if (word <= room) add(wordStart, wordEnd, word);
    else {
      let from = wordStart;
      for (const { length } of lettersOf(text.slice(wordStart, wordEnd))) {
        add(from, from + length, measure(from, from + length));
        from += length;
      }
    }
    if (position === text.length || text[position - 1] === '\n') {
      lines.push([start, end]);
      [start, used] = [position, 0];
    } else used += measure(wordEnd, position);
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
  const parts = spans.map((span) => {
    const offset = whole.length;
    whole += span.text.replaceAll('\t', ' '.repeat(TAB_SIZE));
    return { offset, limit: whole.length, bold: span.bold ?? bold };
  });
  const piecesOf = (start: number, end: number): Piece[] =>
    parts.map(({ offset, limit, bold }) => {
      const text = whole.slice(Math.max(start, offset), Math.min(end, limit));
      return { text, bold, width: widthOf(text, bold) * size };
    });
  const measure = (start: number, end: number): number => totalWidth(piecesOf(start, end));
  const isOneLine = !whole.includes('\n') && !whole.endsWith(' ') && measure(0, whole.length) <= room;
  const ranges: Range[] = isOneLine ? [[0, whole.length]] : wrap(whole, room, measure);

  let rightToLeft = false;
  const lines = ranges.map(([start, end], index): Strip => {
    if (start === 0 || whole[start - 1] === '\n') rightToLeft = readsRightToLeft(whole.slice(start, end));
    const pieces = piecesOf(start, end);
    let next = column.left + left + (room - totalWidth(pieces)) * SHARE_LEFT_OF_LINE[align];
    const shapes = pieces.flatMap(({ text, bold, width }) => {
      const x = next;
      next += width;
      return textShapes(text, x, height / 2 + size * BASELINE, { size, bold, color, align: 'left' }, rightToLeft);
    });
    const after = ranges.length - 1 - index;
    // Neither the first line nor the last stands alone on a page.
    const holdsNext = after > 0 && (index === 0 || after === 1);
    return { height: height + ((after === 0 && bottom) || 0), shapes, holdsNext };
  });
  return [...gap(top), ...lines];
}
