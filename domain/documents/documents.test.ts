import { identify, kindOf, storedEnding, typeLabel } from './fileTypes';
import { filterDocuments, NO_FILTER } from './listing';
import { offsetOf, pagesBetween, pageTops, placeAt } from './pageLayout';
import { csvTable, findRows, sheetTable } from './shownTable';

describe('file types', () => {
  test.each([
    ['scan', '', '%PDF-1.7', 'pdf', 'PDF', 'pdf'],
    ['photo.pdf', 'application/pdf', '\xff\xd8\xff\xe0', 'image', 'JPG', 'jpg'],
    ['IMG_1', '', '\0\0\0\x18ftypheic', 'image', 'HEIC', 'heic'],
    ['Cut.PDF', '', 'junk', 'pdf', 'PDF', 'pdf'],
    ['Werte.csv', 'application/vnd.ms-excel', 'BMW;1', 'csv', 'CSV', 'csv'],
    ['Werte', 'text/comma-separated-values', 'a;b', 'csv', 'CSV', 'csv'],
    ['Plan.xlsx', 'application/zip', 'PK\x03\x04', 'spreadsheet', 'XLSX', 'xlsx'],
    ['Scan.tiff', '', 'II*', 'other', 'TIF', 'tif'],
    ['Logo.svg', 'image/svg+xml', '<svg', 'other', 'SVG', 'bin'],
    ['unknown', 'no type\r\n', 'abc', 'other', '', 'bin'],
  ])('%s, declared as %j', (name, declared, start, kind, label, ending) => {
    const mime = identify({ name, mime: declared }, Buffer.from(start, 'latin1'));
    expect([kindOf(mime), typeLabel({ name, mime }), storedEnding(mime)]).toEqual([kind, label, ending]);
  });
});

describe('the list', () => {
  const all = [
    { name: 'Öl 10.pdf', mime: 'application/pdf', sizeBytes: 5, addedAt: '2027-01-03T08:00:00Z', auditId: 'a' },
    { name: 'Öl 9.csv', mime: 'text/csv', sizeBytes: 1, addedAt: '2027-01-01T08:00:00Z', auditId: 'a' },
    { name: 'Plan.pdf', mime: 'application/pdf', sizeBytes: 9, addedAt: '2027-01-02T08:00:00Z', auditId: 'a' },
    { name: 'Norm.pdf', mime: 'application/pdf', sizeBytes: 2, addedAt: '2027-01-04T08:00:00Z', auditId: null },
  ];
  test.each([
    [{}, ['Öl 10.pdf', 'Plan.pdf', 'Öl 9.csv']],
    [{ order: 'oldest' }, ['Öl 9.csv', 'Plan.pdf', 'Öl 10.pdf']],
    [{ order: 'name' }, ['Öl 9.csv', 'Öl 10.pdf', 'Plan.pdf']],
    [{ order: 'size' }, ['Plan.pdf', 'Öl 10.pdf', 'Öl 9.csv']],
    [{ search: 'ol', kind: 'pdf' }, ['Öl 10.pdf']],
    [{ widened: true, kind: 'pdf' }, ['Norm.pdf', 'Öl 10.pdf', 'Plan.pdf']],
  ])('%j', (filter, names) => {
    expect(filterDocuments(all, 'a', { ...NO_FILTER, ...filter }, 'de').map(({ name }) => name)).toEqual(names);
  });
});

describe('pages', () => {
  const tops = pageTops([1.5, 0.5, 1.5], 100);

  test('lie one below the other', () => expect(tops).toEqual([0, 162, 224, 386]));

  test('a place outlasts zooming', () => {
    expect(placeAt(tops, 193)).toBe(1.5);
    expect(offsetOf(pageTops([1.5, 0.5, 1.5], 200), 1.5)).toBe(312 + 56);
  });

  test('only pages that exist are in view', () => {
    expect(pagesBetween(tops, -500, 161)).toEqual([0]);
    expect(pagesBetween(tops, 162, 5000)).toEqual([1, 2]);
  });
});

describe('a CSV table', () => {
  const tableOf = (text, isCut = false) => csvTable(Buffer.from(text), isCut);
  const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);

  test('drops the row that a cut went through, quoted or not', () => {
    expect(cellsOf(tableOf('a,b\n1,2\n3,4', true))).toEqual([['1', '2']]);
    expect(tableOf('a,b\n1,2\n3,"x\ny', true)).toMatchObject({ rows: [{ line: 2 }], misquotedLine: undefined });
  });

  test('a title is no head row, and a lone row is no head', () => {
    expect(tableOf('Report\na;b\n1;2')).toMatchObject({ head: null, rows: { length: 3 }, lengths: [6, 1] });
    expect(tableOf('1;2')).toMatchObject({ head: null, rows: [{ cells: ['1', '2'] }] });
  });

  test('a row that is longer than the head loses no cell', () => {
    expect(tableOf('a,b\n1,2\n3,4\n5,6,seven').lengths).toEqual([1, 1, 5]);
  });

  test('bounds its columns, and names an open quotation mark', () => {
    expect(tableOf(`${'a,'.repeat(499)}a`)).toMatchObject({ columnCount: 500, lengths: { length: 100 } });
    expect(tableOf('a,b\n1,2\n3,"4\n5,6').misquotedLine).toBe(3);
  });
});

test('the filters find a TIFF and a workbook, also one that was stored without its type', () => {
  const types = { 'a.tif': 'image/tiff', 'b.tiff': 'application/octet-stream', 'c.xlsx': 'application/zip' };
  const all = Object.entries(types).map(([name, mime]) => ({ name, mime, auditId: null }));
  const namesOf = (kind) =>
    filterDocuments(all, null, { ...NO_FILTER, kind, order: 'name' }, 'en').map(({ name }) => name);
  expect(['image', 'spreadsheet', 'other'].map(namesOf)).toEqual([['a.tif', 'b.tiff'], ['c.xlsx'], []]);
});

test('a sheet is shown without what it hides, and a merged title widens no column by itself', () => {
  const rows = [
    { line: 1, cells: ['Control plan'] },
    { line: 3, cells: ['Step', 'Cost', 'Method'] },
    { line: 4, cells: ['10', '9', 'Old'], isHidden: true },
  ];
  const merges = [{ firstLine: 1, lastLine: 1, firstColumn: 0, lastColumn: 2 }];
  expect(sheetTable({ rows, merges, hiddenColumns: [1] })).toMatchObject({
    head: ['A', 'C'],
    rows: [{ spans: [2, 0] }, { line: 3, cells: ['Step', 'Method'] }],
    lengths: [4, 6],
    hasHidden: true,
  });
});

test('a search finds the rows that hold all its words, however they are typed', async () => {
  const { rows } = csvTable(Buffer.from('a;b\nPrüfung;Łódź\nPrüfung;Ulm\nMaß;Łódź'), false);
  expect((await findRows(rows, 'lodz pruefung', () => true)).map(({ line }) => line)).toEqual([2]);
});
