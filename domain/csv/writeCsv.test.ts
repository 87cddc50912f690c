import { writeCsv } from './writeCsv';

test('starts with a byte order mark, ends lines with CRLF and takes the language’s delimiter', () => {
  const rows = [
    ['Frage', 'Punkte'],
    ['Maß zu groß', 4],
  ];
  expect(writeCsv(rows, 'de')).toBe('\ufeffFrage;Punkte\r\nMaß zu groß;4\r\n');
  expect(writeCsv(rows, 'en')).toBe('\ufeffFrage,Punkte\r\nMaß zu groß,4\r\n');
});

test('quotes line breaks, quotes and either delimiter', () => {
  expect(writeCsv([['a\nb', '5" pipe', 'a;b', 'a,b']], 'en')).toBe('\ufeff"a\nb","5"" pipe","a;b","a,b"\r\n');
});

test.each(['=1+1', '+49 30', '-0.2 mm', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])('keeps %j as text', (cell) => {
  expect(writeCsv([[cell]], 'en')).toBe(`\ufeff"'${cell}"\r\n`);
});

test('leaves formulas alone on request', () => {
  expect(writeCsv([['=1+1']], 'en', { guardFormulas: false })).toBe('\ufeff=1+1\r\n');
});
