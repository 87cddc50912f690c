import fc from 'fast-check';

import { grid, keep, lead, line, picture, strong, td } from '../paper/boxes';
import { CONTENT_WIDTH, PAGE } from '../paper/sheet';
import { layOutPages } from './pages';

/** At size 10 a letter is 5 points wide and a line 13 high: 101 letters to a line, 57 lines to a page. */
const typeface = { drawable: (text) => text, widthOf: (text, { size }) => (text.length * size) / 2 };
const SIZE = { size: 10 };
const BOTTOM = PAGE.height - PAGE.margins.bottom;

const layOut = (...content) => layOutPages(content.flat(), { name: '', pageLabel: '' }, typeface);
const textsOf = (pages) => pages.map((shapes) => shapes.flatMap(({ text }) => text ?? []));
const pagesOf = (...content) => textsOf(layOut(...content));
const names = (name, count) => Array.from({ length: count }, (_, index) => `${name}${index + 1}`);
const lines = (name, count) => line(names(name, count).join('\n'), SIZE);
const cell = (text, look = {}) => td({ ...SIZE, ...look }, line(text));
const table = (rows, frame = {}) => grid({ look: 'bare', widths: [50, 50], ...frame }, rows);

describe('a paragraph', () => {
  const [a, b] = ['a'.repeat(50), 'b'.repeat(50)];

  test.each([
    ['fills its line', `${a} ${b} c`, [`${a} ${b}`, 'c']],
    ['breaks before a word that does not fit', `${a} ${b}b`, [a, `${b}b`]],
    ['breaks after a hyphen', `${a}-${b}b`, [`${a}-`, `${b}b`]],
    ['keeps a figure with its unit', `${a}${a.slice(3)} 80\u00a0%`, [`${a}${a.slice(3)}`, '80\u00a0%']],
    ['breaks a word that is wider than a line', `${a}${b}cd`, [`${a}${b}c`, 'd']],
    ['keeps indents', 'a\r\n  - b\n\tc', ['a', '  - b', '    c']],
  ])('%s', (_, text, expected) => expect(pagesOf(line(text, SIZE))).toEqual([expected]));

  test('keeps its empty lines', () => {
    const [[first, second]] = layOut(line('a\n\n\nb', SIZE));
    expect(second.y - first.y).toBeCloseTo(3 * 13);
  });

  test('is aligned as a whole, with its bold part', () => {
    const [shapes] = layOut(line([strong('ab'), 'cde '], { ...SIZE, align: 'right', right: 10 }));
    expect(shapes).toMatchObject([
      { text: 'ab', bold: true, x: 520 },
      { text: 'cde', bold: false, x: 530 },
    ]);
  });

  test('leaves neither its first nor its last line alone on a page', () => {
    expect(pagesOf(lines('a', 56), lines('b', 4))[1]).toEqual(names('b', 4));
    expect(pagesOf(lines('a', 58))[1]).toEqual(['a57', 'a58']);
  });
});

describe('at the end of a page', () => {
  test('what is kept together moves to the next, unless it fits on none', () => {
    expect(pagesOf(lines('a', 50), keep(lines('b', 8)))).toEqual([names('a', 50), names('b', 8)]);
    expect(pagesOf(lines('a', 50), keep(lines('b', 60))).map(({ length }) => length)).toEqual([57, 53]);
  });

  test('a heading goes with its text', () => {
    expect(pagesOf(lines('a', 55), lead(line('Heading', SIZE)), lines('b', 9))[1][0]).toBe('Heading');
  });

  test('a table’s head is repeated, and never stands alone', () => {
    const rows = names('r', 3).map((name) => [cell(name), cell('')]);
    const headed = table(rows, { title: line('Title', SIZE), head: [cell('Head'), cell('')] });
    expect(pagesOf(lines('a', 53), headed)[1]).toEqual(['Title', 'Head', 'r3']);
    expect(pagesOf(lines('a', 55), headed)).toEqual([names('a', 55), ['Title', 'Head', 'r1', 'r2', 'r3']]);
  });

  test('a row stays whole, unless it is about a page tall', () => {
    const row = (count) => table([[td({}, lines('b', count)), cell('c')]]);
    expect(pagesOf(lines('a', 50), row(8))[1]).toEqual([...names('b', 8), 'c']);
    expect(pagesOf(lines('a', 50), row(70)).map((texts) => texts.at(-1))).toEqual(['b7', 'b64', 'b70']);
  });
});

test('a cell has its padding, its paint and its row’s height', () => {
  const paint = { fill: '#111111', text: '#ffffff' };
  const [[fill, mark, first]] = layOut(
    table([[cell('x', { paint, middle: true, align: 'center' }), cell('a\nb\nc')]], { look: 'panel' }),
  );
  expect(fill).toMatchObject({ x: 48, y: 40, width: CONTENT_WIDTH / 2, height: 3 * 13 + 18, color: paint.fill });
  expect(mark).toMatchObject({ x: 48 + CONTENT_WIDTH / 4 - 2.5, color: paint.text });
  expect(first.x).toBe(48 + CONTENT_WIDTH / 2 + 12);
  expect(mark.y - first.y).toBeCloseTo(13);
});

test('each page has the name and its number', () => {
  const pages = layOutPages([lines('a', 60)], { name: 'Report {page}', pageLabel: '{page} of {pages}' }, typeface);
  expect(textsOf(pages).map((texts) => texts.slice(-2))).toEqual([
    ['Report {page}', '1 of 2'],
    ['Report {page}', '2 of 2'],
  ]);
});

test('whatever the text, every letter and picture is printed once, in order and inside the margins', () => {
  const textOf = (letters) =>
    fc
      .array(fc.tuple(fc.constantFrom(...letters, ' ', '\n', 'word ', '\t'), fc.integer({ min: 1, max: 150 })))
      .map((parts) => parts.map(([part, count]) => part.repeat(count)).join(''));
  const part = fc.record({ text: textOf('xy'), note: textOf('12'), title: textOf('T'), form: fc.nat(3) });
  const boxOf = ({ text, note, title, form }, index) => {
    const photo = picture({ file: `${index}`, width: 4, height: 3 }, '', { width: 222, height: 167 });
    const words = line(text, { top: 5, left: 40 });
    const row = [td({}, words, photo), td({}, line(note))];
    return [
      keep(words, line(note), photo),
      lead(words, line(note), photo),
      table([row], { look: 'ruled', title: line(title.replace(/word/g, '')) }),
      keep(table([row], { look: 'panel' })),
    ][form];
  };
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 5 }), (parts) => {
      const shapes = layOut(parts.map(boxOf)).flat();
      const printed = shapes.map(({ text }) => text ?? '').join('');
      const given = parts.map(({ text, note }) => text + note).join('');
      for (const others of [/[^xy]/g, /[^12]/g]) expect(printed.replace(others, '')).toBe(given.replace(others, ''));
      expect(printed.replace(/[\sT]/g, '')).toHaveLength(given.replace(/\s/g, '').length);
      expect(shapes.flatMap(({ file }) => file ?? [])).toEqual(parts.map((_, index) => `${index}`));
      const outside = shapes.filter(({ x, y, height = 0, width, text, size }) => {
        const right = x + (width ?? typeface.widthOf(text.trimEnd(), { size }));
        return x < PAGE.margins.left || right > PAGE.width - PAGE.margins.right + 0.01 || y + height > BOTTOM + 0.01;
      });
      expect(outside).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});
