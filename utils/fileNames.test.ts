import fc from 'fast-check';

import { nameKey, safeFileName, splitEnding, uniqueName, uniqueNamer } from './fileNames';

test.each([
  ['Prüfplan Öl (neu).pdf', 'Prüfplan Öl (neu).pdf'],
  ['Pru\u0308fplan.pdf', 'Prüfplan.pdf'],
  ['no ending', 'no ending'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\plans\\a?.pdf', 'C_plans_a_.pdf'],
  ['line\r\nbreak.csv', 'line_break.csv'],
  ['invoice\u202efdp.exe', 'invoice_fdp.exe'],
  ['NUL.txt', '_NUL.txt'],
  [' dots... ', 'dots'],
  ['..', 'file'],
  ['', 'file'],
  [`${'ü'.repeat(300)}.pdf`, `${'ü'.repeat(98)}.pdf`],
  [`Start ${'x'.repeat(5000)}.pdf`, `Start ${'x'.repeat(190)}.pdf`],
])('safeFileName %#', (name, expected) => expect(safeFileName(name)).toBe(expected));

test('any text becomes a name that fits, can be encoded, and is safe as it stands', () => {
  const units = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom('.', ' ', '/', 'a', '\ud83d'));
  fc.assert(
    fc.property(fc.string({ unit: units, maxLength: 300, size: 'max' }), (text) => {
      const name = safeFileName(text);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
      expect(decodeURIComponent(encodeURIComponent(name))).toMatch(/^[^./\\][^/\\]*$/);
      expect(safeFileName(name)).toBe(name);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  ['Plan.v2.pdf', ['Plan.v2', '.pdf']],
  ['Papers.7z', ['Papers', '.7z']],
  ['Plan rev. B', ['Plan rev. B', '']],
  ['Minutes 06.01.2027', ['Minutes 06.01.2027', '']],
])('the ending of %s', (name, parts) => expect(splitEnding(name)).toEqual(parts));

test('a taken name gets the first free number, whatever its case', () => {
  expect(uniqueName('Plan.pdf', ['plan.PDF', 'Plan (2).pdf'])).toBe('Plan (3).pdf');
  expect(uniqueName('Plan', ['Other'])).toBe('Plan');
});

test('a name of the greatest length keeps its number when it is made safe again', () => {
  const longest = safeFileName(`${'x'.repeat(300)}.pdf`);
  expect(safeFileName(uniqueName(longest, [longest]))).toBe(`${'x'.repeat(192)} (2).pdf`);
});

test('a namer never repeats itself', () => {
  const names = ['a.pdf', 'A.pdf', 'a (2).pdf', 'docs/a.pdf', 'a.pdf'].map(uniqueNamer());
  expect(new Set(names.map(nameKey)).size).toBe(5);
});
