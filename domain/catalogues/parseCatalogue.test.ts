import fc from 'fast-check';
import { unparse } from 'papaparse';

import { limits } from '@/config/limits';
import { translator } from '@/config/texts';
import { writeCsv } from '@/domain/csv/writeCsv';

import { catalogueTable, COLUMNS } from './csvColumns';
import { identity } from './draft';
import { openCatalogueFile } from './openCatalogueFile';
import { describeProblem } from './problems';
import { templateElements } from './template';

const HEADER = COLUMNS.join(';');
const parse = (text) => openCatalogueFile(Buffer.from(text));
const problemsOf = async (content) =>
  (await parse(content)).problems?.map((problem) => describeProblem(problem, translator('en')));
const file = (...rows) => [HEADER, ...rows].join('\n');

const TABLE = [
  COLUMNS,
  ['T1', 'Tooling', '1.1', 'Is the die "ready"?', 'Look; ask,\nthen measure', 'Die|Maße', '1'],
  ['T1', 'Tooling', '1.10', 'Is wear recorded?', '', '', '0'],
  ['T2', 'Öl', '1.1', 'Is oil changed?', 'At 40 °C', 'Öl', '0'],
];
const ELEMENTS = [
  {
    code: 'T1',
    title: 'Tooling',
    questions: [
      {
        number: '1.1',
        text: 'Is the die "ready"?',
        info: 'Look; ask,\nthen measure',
        keywords: ['Die', 'Maße'],
        isStar: true,
      },
      { number: '1.10', text: 'Is wear recorded?', info: '', keywords: [], isStar: false },
    ],
  },
  {
    code: 'T2',
    title: 'Öl',
    questions: [{ number: '1.1', text: 'Is oil changed?', info: 'At 40 °C', keywords: ['Öl'], isStar: false }],
  },
];
const saved = (rows, options = {}) => unparse(rows, { delimiter: ';', newline: '\n', ...options });
const CLEAN = saved(TABLE);

test.each([
  ['the clean file', CLEAN],
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['commas', saved(TABLE, { delimiter: ',' })],
  ['tabs', saved(TABLE, { delimiter: '\t' })],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['bare CR', CLEAN.replaceAll('\n', '\r')],
  ['every cell quoted', saved(TABLE, { quotes: true })],
  ['a sep= line', `sep=;\n${CLEAN}`],
  ['titles above the header', `Die shop, rev. 3, draft\ninfo;;\n\n${CLEAN}`],
  ['empty rows', saved(TABLE.flatMap((row) => [row, [''], ['', ' ', '']]))],
  [
    'header names in other spellings',
    CLEAN.replace(HEADER, COLUMNS.map((name) => ` ${name.toUpperCase().replace('_', ' ')} `).join(';')),
  ],
  ['columns in another order', saved(TABLE.map((row) => [...row].reverse()))],
  ['extra columns', saved(TABLE.map((row, index) => [index ? 'x' : 'owner', ...row, '']))],
  ['a delimiter after every row', saved(TABLE.map((row, index) => (index ? [...row, ''] : row)))],
  ['an empty key_question', CLEAN.replaceAll(';0', ';')],
  ['empty cells left off the end', CLEAN.replace(';;;0', '')],
  ['key marks with decimals', CLEAN.replace('Maße;1', 'Maße;1,00').replaceAll(';0', ';0.0')],
  ['element cells on the first row only', CLEAN.replace('T1;Tooling;1.10', ';;1.10')],
  ['an element whose rows are apart', saved([0, 1, 3, 2].map((index) => TABLE[index]))],
  ['decomposed umlauts', CLEAN.normalize('NFD')],
  ['padded and repeated keywords', CLEAN.replace('Die|Maße', ' Die || Maße |Die')],
])('reads %s', async (_, text) => {
  expect(await parse(text)).toEqual({ elements: ELEMENTS });
});

test.each(['\n', '\r\n', '\r'])('lists every error with its line, where lines end in %j', async (ending) => {
  const text = file('A;Dies;1;"Two\nlines";;;1', '', 'A;Dies;1;Again;;;0', 'A;Dies;;;;;yes', 'B;Oil;1;Fine;;;0');
  expect(await problemsOf(text.replaceAll('\n', ending))).toEqual([
    'Line 5: question_no 1 appears twice in element A, first on line 2.',
    'Line 6: question_no is empty.',
    'Line 6: question_text is empty.',
    'Line 6: key_question must be 0, 1 or empty, not “yes”.',
  ]);
});

test.each([
  ['an empty file', '\n;;\n', 'The file is empty.'],
  ['a header alone', HEADER, 'Line 1: There is no question below the header.'],
  [
    'a template without its questions’ column',
    'Title\nelement_code;element_title;question_no;info;keywords',
    'Line 2: The header lacks these columns: question_text, key_question.',
  ],
  ['a repeated column', `${HEADER};Info\nA;T;1;Q;;;0;`, 'Line 1: The header has these columns twice: info.'],
  ['another encoding', Buffer.from(CLEAN, 'latin1'), 'save it as “CSV UTF-8”'],
  ['an open quotation mark', file('A;T;1;Q;;;0', 'A;T;2;"Open;;;0', 'A;T;3;Q;;;0'), 'Line 3: A quotation mark'],
  [
    'a delimiter in bare text',
    file('A;T;1;Q;;;', 'A;T;2;Look; ask;Info;;'),
    'Line 3: The row has 8 cells and the header 7.',
  ],
  ['a key mark in the wrong column', file('A;T;1;Q;Die;1'), 'Line 2: The row has 6 cells and the header 7.'],
  ['no first element', file(';;1;Q;;;0'), 'Line 2: element_code is empty.'],
  ['a new title without a code', file('A;T;1;Q;;;0', ';Other;2;Q;;;0'), 'Line 3: element_code is empty.'],
  [
    'two titles for one code',
    file('A;T;1;Q;;;0', 'a;Other;2;Q;;;0'),
    'Line 3: Element A has a different title on line 2.',
  ],
  ['a number that became a German date', file('A;T;01. Feb;Q;;;0'), 'Line 2: question_no is the date “01. Feb”.'],
  ['a number that became a full date', file('A;T;06.01.2002;Q;;;0'), 'Line 2: question_no is the date “06.01.2002”.'],
  ['an overlong cell', file(`A;T;1;Q;${'x'.repeat(limits.textLength + 1)};;0`), 'Line 2: info has more than 20,000'],
  ['an overlarge file', CLEAN.padEnd(limits.catalogueBytes + 1), 'at most 5 MB'],
])('refuses %s with the cause', async (_, content, cause) => {
  expect(await problemsOf(content)).toEqual([expect.stringContaining(cause)]);
});

test('takes 500 questions and refuses 501', async () => {
  const rows = Array.from({ length: 501 }, (_, index) => `A;T;${index};Q;;;0`);
  expect((await parse(file(...rows.slice(1)))).elements[0].questions).toHaveLength(500);
  expect(await problemsOf(file(...rows))).toEqual(['Line 502: A catalogue holds at most 500 questions.']);
});

test.each(['de', 'en'])(
  'the %s template reads as it is, and has no number that a spreadsheet would change',
  async (language) => {
    const elements = templateElements(translator(language));
    expect(await parse(writeCsv(catalogueTable(elements), language))).toEqual({ elements });
    expect(elements.map(({ questions }) => questions.map(({ number }) => number))).toEqual([
      ['1', '2', '3'],
      ['4', '5'],
    ]);
  },
);

test('any catalogue written as CSV reads back the same', async () => {
  const textOf = (units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 12 }).map((text) => text.trim());
  const plain = [...'aZ019.äßÖ€漢😀;,"\'=+-<>\\', 'sep=', 'info'];
  const text = textOf([...plain, ...' |\t\n']);
  const filled = text.filter(Boolean);
  const question = fc.record({
    number: filled,
    text: filled,
    info: text,
    keywords: fc.uniqueArray(textOf(plain).filter(Boolean), { maxLength: 3 }),
    isStar: fc.boolean(),
  });
  const questions = fc.uniqueArray(question, {
    minLength: 1,
    maxLength: 5,
    selector: ({ number }) => identity(number),
  });
  const element = fc.record({ code: filled, title: text, questions });
  const catalogue = fc.uniqueArray(element, { minLength: 1, maxLength: 4, selector: ({ code }) => identity(code) });
  const form = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(catalogue, form, fc.constantFrom('de', 'en'), async (elements, options, language) => {
      const table = catalogueTable(elements);
      expect(await parse(saved(table, options))).toEqual({ elements });
      expect(await parse(writeCsv(table, language, { guardFormulas: false }))).toEqual({ elements });
    }),
    { seed: 63, numRuns: 500 },
  );
});
