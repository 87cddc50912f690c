import { readXlsx } from 'hucre/xlsx';
import JSZip from 'jszip';

import { writeSheets, type OutSheet } from './writeSheets';

const part = async (bytes: Uint8Array, name: string) => (await JSZip.loadAsync(bytes)).file(name)!.async('string');

test('text stays the same text, whatever it looks like', async () => {
  const texts = [
    '=1+1',
    '+49 30',
    '-x',
    '@a',
    '#N/A',
    '1.10',
    '007',
    '_x0041_',
    'a\nb',
    ' <b>&amp; ',
    'Łódź 😀',
    'a\u0001',
  ];
  const sheet = { name: 'Texts', columns: [{ header: 'Text', width: 20 }], rows: texts.map((text) => [text]) };
  const bytes = await writeSheets([sheet], 'en');

  expect((await readXlsx(bytes)).sheets[0]!.rows.flat()).toEqual(['Text', ...texts]);
  expect(await part(bytes, 'xl/worksheets/sheet1.xml')).not.toMatch(/<f[ >]|t="e"/);
});

test('a row is as high as its text, and can still grow', async () => {
  const sheet = { name: 'Texts', columns: [{ header: 'Text', width: 20 }], rows: [['one\ntwo\nthree']] };
  const xml = await part(await writeSheets([sheet], 'en'), 'xl/worksheets/sheet1.xml');
  expect(xml.match(/ ht="\d+" customHeight="."/g)).toEqual([' ht="16" customHeight="0"', ' ht="42" customHeight="0"']);
});

test('a table under a head has real dates, a drop-down, and a header that stays in view and on each page', async () => {
  const sheet: OutSheet = {
    name: 'Action plan',
    head: ['Title', 'Line'],
    columns: [
      { header: 'No.', width: 5, type: 'number' },
      { header: 'Due', width: 12, type: 'day' },
      { header: 'Status', width: 12, choices: ['Open', 'Done'], toFillIn: true },
    ],
    rows: [
      [1, '2027-03-28', 'Open'],
      [2, null, ''],
    ],
  };
  const bytes = await writeSheets([sheet], 'de');

  const read = (await readXlsx(bytes)).sheets[0]!;
  expect(read.rows.slice(3)).toEqual([
    ['No.', 'Due', 'Status'],
    [1, new Date('2027-03-28T00:00:00Z'), 'Open'],
    [2, null, null],
  ]);
  expect(read).toMatchObject({
    freezePane: { rows: 4 },
    dataValidations: [{ values: ['Open', 'Done'], range: 'C5:C6' }],
    pageSetup: { paperSize: 'a4', orientation: 'landscape' },
  });
  expect(await part(bytes, 'xl/workbook.xml')).toContain("'Action plan'!$4:$4");
});
