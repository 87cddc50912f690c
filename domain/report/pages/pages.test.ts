import fc from 'fast-check';
import { execFileSync } from 'node:child_process';

import { grid, keep, lead, line, picture, strong, td } from '../paper/boxes';
import { paperOf } from '../paper/paper';
import { CONTENT_WIDTH, PAGE } from '../paper/sheet';
import { layOutPages } from './pages';
import { widthOf } from './widths';

/** At size 10 a figure is 5.62 points wide and a line 13 high: 90 figures to a line, 57 lines to a page. */
const SIZE = { size: 10 };
const BOTTOM = PAGE.height - PAGE.margins.bottom;

const layOut = (...content) => layOutPages(paperWith(content.flat())).pages;
const paperWith = (content) => ({
  name: '',
  content,
  pictures: [],
  pageLabel: () => '',
  lostLabel: (name) => `No ${name}`,
});
const textsOf = (pages) => pages.map((shapes) => shapes.flatMap(({ text }) => text ?? []));
const pagesOf = (...content) => textsOf(layOut(...content));
const names = (name, count) => Array.from({ length: count }, (_, index) => `${name}${index + 1}`);
const lines = (name, count) => line(names(name, count).join('\n'), SIZE);
const cell = (text, look = {}) => td({ ...SIZE, ...look }, line(text));
const table = (rows, frame = {}) => grid({ look: 'bare', widths: [50, 50], ...frame }, rows);

describe('a paragraph', () => {
  const [a, b] = ['1'.repeat(45), '2'.repeat(44)];

  test.each([
    ['fills its line', `${a} ${b} 3`, [`${a} ${b}`, '3']],
    ['breaks before a word that does not fit', `${a} ${b}2`, [a, `${b}2`]],
    ['breaks after a hyphen', `${a}a-b${b}`, [`${a}a-`, `b${b}`]],
    ['keeps a figure with its unit', `${a}${b.slice(2)} 80\u00a0%`, [`${a}${b.slice(2)}`, '80\u00a0%']],
    ['breaks a word that is wider than a line', `${a}${b}34`, [`${a}${b}3`, '4']],
    ['breaks Chinese between letters, but not before a full stop', `${'检'.repeat(50)}。`, ['检'.repeat(49), '检。']],
    ['never breaks inside a letter', `x${'กี่'.repeat(90)}`, [`x`, 'กี่'.repeat(83), 'กี่'.repeat(7)]],
    ['never breaks inside an emoji', '👩🏽‍🔧🇩🇪'.repeat(21), ['👩🏽‍🔧🇩🇪'.repeat(20), '👩🏽‍🔧🇩🇪']],
  ])('%s', (_, text, expected) => expect(pagesOf(line(text, SIZE))).toEqual([expected]));

  test('keeps indents', () => {
    const [shapes] = layOut(line('a\r\n  - b\n\tc', SIZE));
    const indents = shapes.map(({ text, x }) => [text, Math.round((x - 48) / (widthOf(' ', false) * 10))]);
    expect(indents).toEqual([
      ['a', 0],
      ['- b', 2],
      ['c', 4],
    ]);
  });

  test.each([
    [
      'Label ✓, gauge ✗',
      [
        ['Label', 'roboto'],
        ['✓', 'device'],
        [', gauge', 'roboto'],
        ['✗', 'device'],
      ],
    ],
    ['Győr, Тольятти ± 5 µm', [['Győr, Тольятти ± 5 µm', 'roboto']]],
    [
      'at مصنع 7 النور 12 (A)',
      [
        ['at', 'roboto'],
        ['مصنع 7 النور 12', 'device'],
        ['(A)', 'roboto'],
      ],
    ],
    [
      '1. مصنع ABC!\nABC',
      [
        ['1. مصنع ABC!', 'deviceRtl'],
        ['ABC', 'roboto'],
      ],
    ],
  ])('%s leaves to the device’s fonts what Roboto lacks, and direction in one piece', (text, expected) => {
    expect(layOut(line(text))[0].map(({ text, face }) => [text, face])).toEqual(expected);
  });

  test('keeps its empty lines', () => {
    const [[first, second]] = layOut(line('a\n\n\nb', SIZE));
    expect(second.y - first.y).toBeCloseTo(3 * 13);
  });

  test('is aligned as a whole, with its bold part', () => {
    const [shapes] = layOut(line([strong('ab'), 'cde '], { ...SIZE, align: 'right', right: 10 }));
    const [first, second] = shapes;
    expect(shapes).toMatchObject([
      { text: 'ab', bold: true },
      { text: 'cde', bold: false },
    ]);
    expect(first.x + first.width).toBeCloseTo(second.x);
    expect(second.x + second.width).toBeCloseTo(545);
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
  expect(mark.color).toBe(paint.text);
  expect(mark.x + mark.width / 2).toBeCloseTo(48 + CONTENT_WIDTH / 4);
  expect(first.x).toBe(48 + CONTENT_WIDTH / 2 + 12);
  expect(mark.y - first.y).toBeCloseTo(13);
});

test('each page has the name and its number', () => {
  const { pages } = layOutPages({
    ...paperOf({ name: 'Plan {{page}}', language: 'de', sections: [] }),
    content: [lines('a', 60)],
  });
  expect(textsOf(pages).map((texts) => texts.slice(-2))).toEqual([
    ['Plan {{page}}', 'Seite 1 von 2'],
    ['Plan {{page}}', 'Seite 2 von 2'],
  ]);
});

test('a chart of many rows goes on over pages, each with the scale', () => {
  const bars = [{ value: 85, series: 0, paint: { fill: '#111111', text: '#ffffff' } }];
  const rows = names('Area ', 60).map((label) => ({ label, lines: [{ bars, figure: '85 %', note: '' }] }));
  const chart = {
    kind: 'chart',
    scale: 'percent',
    max: 100,
    legend: [],
    thresholds: [{ value: 80, label: '80 %' }],
    rows,
  };
  const sections = [{ id: 'chart', title: 'Result', intro: '', blocks: [chart] }];
  const pages = textsOf(layOutPages(paperOf({ name: '', language: 'en', sections })).pages);
  expect(pages.map((texts) => texts.slice(0, 2))).toEqual(Array(2).fill(['Result', '80 %']));
  expect(pages.flat().filter((text) => text.startsWith('Area'))).toEqual(names('Area ', 60));
});

test('the table of widths is that of the font which the browser embeds', () => {
  const measured = execFileSync(process.execPath, [require.resolve('@/scripts/measureFont'), '--print']);
  expect(require('./robotoWidths.json')).toEqual(JSON.parse(measured));
});

test('whatever the text, every letter and picture is printed once, in order and inside the margins', () => {
  const textOf = (letters) =>
    fc
      .array(fc.tuple(fc.constantFrom(...letters, ' ', '\n', 'word ', '\t'), fc.integer({ min: 1, max: 150 })))
      .map((parts) => parts.map(([part, count]) => part.repeat(count)).join(''));
  const part = fc.record({ text: textOf('xy检✓م'), note: textOf('12'), title: textOf('T'), form: fc.nat(3) });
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
      for (const others of [/[^xy检✓م]/g, /[^12]/g])
        expect(printed.replace(others, '')).toBe(given.replace(others, ''));
      expect(printed.replace(/[\sT]/g, '')).toHaveLength(given.replace(/\s/g, '').length);
      expect(shapes.flatMap(({ file }) => file ?? [])).toEqual(parts.map((_, index) => `${index}`));
      const outside = shapes.filter(({ x, y, height = 0, width }) => {
        const right = x + width;
        return x < PAGE.margins.left || right > PAGE.width - PAGE.margins.right + 0.01 || y + height > BOTTOM + 0.01;
      });
      expect(outside).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});
