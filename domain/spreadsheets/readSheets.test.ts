import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';

import { limits } from '@/config/limits';
import { measurements, merged, sheetOf, xlsxOf } from '@/tests/support/spreadsheets';

import { openSpreadsheet, readSheets } from './readSheets';

const SHEET = 'xl/worksheets/sheet1.xml';
const cellsOf = ({ rows }) => rows.map(({ line, cells }) => [line, ...cells]);

function changed(bytes, changes: Record<string, (xml: string) => string>) {
  const files = unzipSync(bytes);
  for (const [path, change] of Object.entries(changes))
    files[path] = strToU8(change(files[path] ? strFromU8(files[path]) : ''));
  return Buffer.from(zipSync(files));
}

test('cells read as a spreadsheet in that language displays them', async () => {
  const day = new Date(Date.UTC(2027, 1, 3));
  const formatted = [
    [1.1, '0.00'],
    [1234.5, '#,##0.0 "mm"'],
    [0.1 + 0.2],
    [0.256, '0%'],
    [day, 'm/d/yyyy'],
    [7, '000'],
  ];
  const cells = new Map(formatted.map(([value, numFmt], column) => [`0,${column}`, { value, style: { numFmt } }]));
  const bytes = await xlsxOf(sheetOf('S', [[]], { cells }));
  const [[german], [english]] = [await readSheets(bytes, 'de'), await readSheets(bytes, 'en')];
  expect(german.rows[0].cells).toEqual(['1,10', '1.234,5 mm', '0,3', '26%', '03.02.2027', '007']);
  expect(english.rows[0].cells).toEqual(['1.10', '1,234.5 mm', '0.3', '26%', '3 Feb 2027', '007']);
  expect(english.rows[0].values[4]).toEqual(day);
});

test('sheets come with their row numbers, merged cells and what is hidden', async () => {
  const layout = {
    merges: [merged(1, 3, 0)],
    columns: [{}, { hidden: true }],
    rowDefs: new Map([[2, { hidden: true }]]),
  };
  const bytes = await xlsxOf(sheetOf('R&D', ['a|b', '', '|c'], layout), sheetOf('Maße', ['d'], { hidden: true }));
  expect(await readSheets(bytes)).toMatchObject([
    {
      name: 'R&D',
      isHidden: false,
      rows: [
        { line: 1, cells: ['a', 'b'], isHidden: false },
        { line: 3, cells: ['', 'c'], isHidden: true },
      ],
      merges: [{ firstLine: 1, lastLine: 3, firstColumn: 0, lastColumn: 0 }],
      hiddenColumns: [1],
      hasPictures: false,
    },
    { name: 'Maße', isHidden: true, rows: [{ cells: ['d'] }] },
  ]);
});

test('a picture is reported, and so is a sheet that is only a chart', async () => {
  const images = [{ data: new Uint8Array(8), type: 'png', anchor: { from: { row: 0, col: 0 } } }];
  const bytes = changed(await xlsxOf(sheetOf('Chart', ['a']), sheetOf('Logo', ['b'], { images })), {
    'xl/_rels/workbook.xml.rels': (xml) => xml.replace('/worksheet"', '/chartsheet"'),
  });
  expect(await readSheets(bytes)).toMatchObject([
    { rows: [], hasPictures: true },
    { rows: [{}], hasPictures: true },
  ]);
});

test('reads the XML of other programs: prefixes, indentation, no references, formats far beyond the content', async () => {
  const sheet = `<x:worksheet xmlns:x="m"><x:sheetData>
    <x:row>
      <x:c t='s'>
        <x:v>1</x:v>
      </x:c>
      <x:c t="inlineStr"><x:is><x:t>say r="A9" s="7"</x:t></x:is></x:c>
    </x:row>
    <x:row/>
    <x:row><x:c t="str"><x:f>A1</x:f><x:v>b</x:v></x:c></x:row>
    <x:row spans="1:2" r="900000"><x:c t="s" s="0" r="B900000"><x:v>0</x:v></x:c></x:row>
    <x:row r="1048576"><x:c r="XFD1048576" s="0"/></x:row>
  </x:sheetData><x:rowBreaks count="0"/></x:worksheet>`;
  const [read] = await readSheets(changed(await xlsxOf(sheetOf('S', ['a|b'])), { [SHEET]: () => sheet }));
  expect(cellsOf(read)).toEqual([
    [1, 'b', 'say r="A9" s="7"'],
    [3, 'b'],
    [900_000, '', 'a'],
  ]);
});

test('a sheet read in portions holds what the library reads from the whole file', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aä漢😀<>&"$1\n', '</row>'), maxLength: 30 })
    .map((part) => `x${part}`);
  const row = fc.array(fc.oneof(text, fc.integer(), fc.boolean(), fc.constant(null)), { minLength: 5, maxLength: 5 });
  const rows = fc.sample(row, { seed: 16, numRuns: 3000 }).map((cells, index) => (index % 7 ? [...cells, index] : []));
  const bytes = await xlsxOf(sheetOf('S', rows));
  const whole = (await readXlsx(bytes)).sheets[0].rows.flatMap((values, index) =>
    index % 7 ? [[index + 1, values]] : [],
  );
  expect((await readSheets(bytes))[0].rows.map(({ line, values }) => [line, values])).toEqual(whole);
});

test('reading stops at the number of cells asked for, and when nobody waits', async () => {
  const { read } = await openSpreadsheet(await measurements(500));
  expect(await read(0, { language: 'en', mostCells: 120 })).toMatchObject({ rows: { length: 10 }, isCut: true });
  expect(await read(0, { language: 'en', mostCells: 6000 })).toMatchObject({ rows: { length: 500 }, isCut: false });
  expect((await read(0, { language: 'en', mostCells: 6000, isWanted: () => false })).rows).toEqual([]);
});

describe('refuses', () => {
  const compound = (stream) => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(stream, 'utf16le')]);
  /** With another number in the sheet's entry of the zip's directory. */
  function declaring(bytes, offset, number) {
    bytes.writeUInt32LE(number, bytes.lastIndexOf(SHEET) - 46 + offset);
    return bytes;
  }

  test.each([
    ['an old XLS', () => compound('Workbook'), 'oldFormat'],
    ['a workbook with a password', () => compound('EncryptedPackage'), 'protected'],
    ['one that unpacks to too much', (bytes) => declaring(bytes, 24, limits.spreadsheetUnpackedBytes), 'tooLarge'],
    ['one that unpacks to more than it declares', (bytes) => declaring(bytes, 24, 10), 'damaged'],
    ['one with a wrong checksum', (bytes) => declaring(bytes, 16, 1), 'damaged'],
    ['one that is cut off', (bytes) => bytes.subarray(0, -100), 'damaged'],
    ['another zip', () => zipSync({ 'a.txt': strToU8('a') }), 'damaged'],
  ])('%s', async (_, spoil, cause) => {
    await expect(readSheets(spoil(await measurements(3)))).rejects.toThrow(`spreadsheets.errors.${cause}`);
  });
});
