import { readCsv } from './readCsv';

const bytes = (text) => new TextEncoder().encode(text);
const rowsOf = (text) => readCsv(bytes(text)).map(({ line, cells }) => [line, ...cells]);

test.each([';', ',', '\t'])('finds the delimiter %j below a title line', (delimiter) => {
  expect(rowsOf('Plant 2, hall 1; draft\n' + 'a|b|c\n1|2|3\n'.replaceAll('|', delimiter)).slice(1)).toEqual([
    [2, 'a', 'b', 'c'],
    [3, '1', '2', '3'],
  ]);
});

test('takes decimal commas for no delimiter', () => {
  expect(rowsOf('part;size\nA;1,5\nB;2,5')[2]).toEqual([3, 'B', '2,5']);
});

test('follows a sep= line, and counts it', () => {
  expect(rowsOf('\ufeffsep=|\r\na,b|c')).toEqual([[2, 'a,b', 'c']]);
});

test.each(['\n', '\r\n', '\r'])('counts empty lines and those inside cells, ended by %j', (ending) => {
  expect(rowsOf('a;b\n\n"x\ny";"say ""no"""\n;\n1;2\n'.replaceAll('\n', ending))).toEqual([
    [1, 'a', 'b'],
    [3, 'x\ny', 'say "no"'],
    [6, '1', '2'],
  ]);
});

test('marks the row whose quotation mark is not closed', () => {
  expect(readCsv(bytes('a;b\n\n1;2\n3;"open\n5;6')).filter((row) => row.misquoted)).toMatchObject([{ line: 4 }]);
});

test.each([
  ['Windows-1252', Buffer.from('Maß;Öl', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffa;b', 'utf16le')],
  ['UTF-16 without a mark', Buffer.from('a;b', 'utf16le')],
])('refuses %s', (_, content) => {
  expect(() => readCsv(content)).toThrow('catalogues.errors.notUtf8');
});

test('reads the start of a file that was cut inside a character', () => {
  expect(readCsv(bytes('a;Maß').slice(0, -1), { isCut: true })[0].cells).toEqual(['a', 'Ma']);
});
