import fc from 'fast-check';

import { translator } from '@/config/texts';
import { blankSettings } from '@/domain/catalogues/draft';
import { assertValidDraft } from '@/domain/catalogues/draftRules';
import { openCatalogueFile } from '@/domain/catalogues/openCatalogueFile';
import { describeProblem } from '@/domain/catalogues/problems';
import { customerChecklist, longChecklist, merged, sheetOf, xlsxOf } from '@/tests/support/spreadsheets';

import { ROLES, ROW_KINDS, withRole } from './layout';
import { layoutOf, proposeLayout } from './proposeLayout';
import { readChecklist } from './readChecklist';

const csv = (...lines) => Buffer.from(lines.join('\n'));
const xlsx = (rows, more?) => xlsxOf(sheetOf('Sheet', rows, more));
const styled = (styles) => ({ cells: new Map(Object.entries(styles).map(([cell, style]) => [cell, { style }])) });
const BOLD = { font: { bold: true } };

async function preview(file, correct = (layout, _sheets) => layout) {
  const { sheets } = await openCatalogueFile(await file);
  const { elements, rows, problems } = readChecklist(sheets, correct(proposeLayout(sheets), sheets));
  const numbersOf = (questions) => questions.map(({ number, isStar }) => number + (isStar ? '★' : '')).join(' ');
  return {
    outline: elements.map(({ code, title, questions }) => `[${code}|${title}] ${numbersOf(questions)}`).join(' '),
    questions: elements.flatMap(({ questions }) => questions),
    leftOut: rows.filter(({ kind }) => kind === 'leftOut').map(({ row }) => row.line),
    problems: problems.map((problem) => describeProblem(problem, translator('en'))),
  };
}

test.each([
  ['a cover, titles and merged elements', customerChecklist, '[1|Presswerk] 1.1★ 1.10 [2|Lackierung] 2.1★ 2.2', [9]],
  [
    'a form above, numbered headings, stars at the numbers and totals',
    () =>
      xlsx([
        'Lieferant:||Datum:||Bericht-Nr.:',
        'Nr.|Frage|Mindestanforderungen|Bewertung',
        '|||0|4|6|8|10',
        'P2|Projekt',
        'P2.1|Gibt es ein Team?|Rollen sind benannt.',
        'P2.2*|Sind Mittel geplant?|Budget liegt vor.',
        '|Erfüllungsgrad P2||90',
        'P6|Produktion',
        'P6.1|Was geht hinein? Eingabe',
        'P6.1.1|Ist übergeben?|Protokoll',
      ]),
    '[P2|Projekt] P2.1 P2.2★ [P6.1|Was geht hinein? Eingabe] P6.1.1',
    [3, 7, 8],
  ],
  [
    'merged heading rows, numbers that start again and a repeated header',
    () => {
      const header = 'Item|Description|Yes|No|Remarks';
      const rows = ['Section A - Management', '1|A policy is posted', '2|Goals are measured', 'Section B - Purchasing'];
      return xlsx([header, ...rows, '1|Suppliers are approved', header, '2|Orders are reviewed'], {
        merges: [merged(2, 2, 0, 4), merged(5, 5, 0, 4)],
      });
    },
    '[A|Management] 1 2 [B|Purchasing] 1 2',
    [7],
  ],
  [
    'bold headings and no header',
    () =>
      xlsx(['|Dock', '|Floor is clean', '|Labels', '|Store', '|Racks are whole'], styled({ '0,1': BOLD, '3,1': BOLD })),
    '[1|Dock] 1.1 1.2 [2|Store] 2.1',
    [],
  ],
  [
    'a header for each element',
    () =>
      xlsx([
        'Area:|Date:',
        '1. Sort|Score|Comments',
        'Only needed tools are here',
        'Subtotal|0',
        '2. Shine|Score|Comments',
        'The floor is clean',
      ]),
    '[1|Sort] 1.1 [2|Shine] 2.1',
    [4],
  ],
  [
    'a sheet for each element',
    () =>
      xlsxOf(
        ...['A. Quality', 'Safety'].map((name) =>
          sheetOf(name, ['No|Requirement|Critical', `1|${name} has an owner.|Y`]),
        ),
      ),
    '[A|Quality] 1★ [2|Safety] 1★',
    [],
  ],
  [
    'numbers as displayed, and those that became dates',
    () => {
      const numbers = [1.1, ...['2027-02-01', '2013-01-01', '2003-02-01'].map((day) => new Date(day)), 2.1];
      const formats = ['0.00', 'd-mmm', 'mmm-yy', 'm/d/yyyy'].map((numFmt, row) => [`${row + 1},0`, { numFmt }]);
      const rows = numbers.map((number, index) => [number, `Ist Punkt ${index} erfüllt?`, index === 0]);
      return xlsx(['Nr|Prüfpunkt|K.O.', ...rows], styled(Object.fromEntries(formats)));
    },
    '[1|] 1.10★ 1.2 1.13 1.2.3 2.1',
    [],
  ],
  [
    'an element’s code and title in two columns',
    () =>
      csv(
        'Kap.;Thema;Lfd. Nr.;Frage / Question;*',
        '4;Kontext;1;Themen?;',
        ';;2;Parteien?;*',
        '5;Führung;3;Politik?;',
        ';;4;Rollen?;',
      ),
    '[4|Kontext] 1 2★ [5|Führung] 3 4',
    [],
  ],
  [
    'a header in another language',
    () =>
      csv(
        'Zone,Réf,Libellé',
        'Quai,Q1,Le sol est propre',
        'Quai,Q2,Les allées sont libres',
        'Labo,L1,Les cales sont étalonnées',
        'Labo,L2,Tout est noté',
      ),
    '[1|Quai] Q1 Q2 [2|Labo] L1 L2',
    [],
  ],
  [
    'headings without any format, and missing numbers',
    () =>
      csv('Nr;Frage', ';Eingang', '1;Geprüft?', ';Gesperrt?', '2;Gebucht?', ';Versand', '3;Verpackt?', ';Verladen?'),
    '[1|Eingang] 1 1.1 2 [2|Versand] 3 4',
    [],
  ],
  [
    'numbers in front of the text',
    () => csv('1 In', '1.1 Checked?', '2 Out', '2.1 Packed?'),
    '[1|In] 1.1 [2|Out] 2.1',
    [],
  ],
  [
    'bare sentences with commas',
    () => csv('Is it clean, dry and free?', 'Is it marked, too?', 'Is it lit?'),
    '[1|] 1 2 3',
    [],
  ],
  [
    'some of the template’s columns',
    () => csv('element_code;element_title;question_no;question_text', 'A;In;1;Q', 'B;Out;1;R'),
    '[A|In] 1 [B|Out] 1',
    [],
  ],
  [
    'abbreviations among numbered rows',
    () =>
      csv(
        'No;Deliverable',
        '1;PLAN',
        '1.1;DFMEA',
        '1.2;Design review',
        '1.3;Drawings',
        '2;PROVE',
        '2.1;Trial run',
        '2.2;PSW',
      ),
    '[1|PLAN] 1.1 1.2 1.3 [2|PROVE] 2.1 2.2',
    [],
  ],
  [
    'statements that look like a heading, a total or a line to sign',
    () => {
      const inbound = [
        'Eingang',
        'Ergebnis wird dokumentiert',
        'FIFO',
        'Bewertung der Lieferanten erfolgt',
        'Ergebnis Eingang',
      ];
      const lab = ['Labor', 'Unterschrift des Prüfers liegt stets vor', 'Erfüllungsgrad EP5 in Prozent (gerundet)'];
      return xlsx(['Prüfpunkt|i.O.', ...inbound, ...lab, 'Unterschrift Auditor'], styled({ '1,0': BOLD, '6,0': BOLD }));
    },
    '[1|Eingang] 1.1 1.2 1.3 [2|Labor] 2.1',
    [6, 9, 10],
  ],
  [
    'sheets whose headers name their element',
    () => xlsxOf(...['P2', 'P3'].map((name) => sheetOf(name, [`Nr.|Fragen zu ${name}`, `1|Ist ${name} geplant?`]))),
    '[P2|] 1 [P3|] 1',
    [],
  ],
  [
    'a header that starts with 5S',
    () => csv('5S;Nr.;Frage', 'Sortieren;1;Nur Nötiges?', ';2;Aktuell?', 'Säubern;3;Sauber?', ';4;Trocken?'),
    '[1|Sortieren] 1 2 [2|Säubern] 3 4',
    [],
  ],
  [
    'elements whose letter the questions’ numbers lack',
    () => csv('P2;Projekt', '2.1;Geplant?', '2.2;Besetzt?', 'P6.1;Was geht ein?', '6.1.1;Übergeben?', '6.1.2;Bereit?'),
    '[P2|Projekt] 2.1 2.2 [P6.1|Was geht ein?] 6.1.1 6.1.2',
    [],
  ],
  [
    'a section’s total and the auditor’s signature',
    () => csv('Item,Question', 'A,STORE', '1,Is it dry?', '2,Is it tidy?', ',Section total', ',Auditor signature: ___'),
    '[A|STORE] 1 2',
    [5, 6],
  ],
])('understands %s', async (_, file, outline, leftOut) => {
  expect(await preview(file())).toMatchObject({ outline, leftOut, problems: [] });
});

test('guidance comes from several columns, from rows of its own and from merged cells', async () => {
  const rows = [
    'Question|Guidance|Evidence|Tags',
    'Is A done?|Look|Log|Oil, Die',
    '|Ask',
    'Is B done?|Both',
    'Is C done?',
  ];
  expect((await preview(xlsx(rows, { merges: [merged(4, 5, 1)] }))).questions).toMatchObject([
    { info: 'Guidance: Look\nEvidence: Log\nGuidance: Ask', keywords: ['Oil', 'Die'] },
    { info: 'Guidance: Both' },
    { info: 'Guidance: Both' },
  ]);
});

test('the findings of a filled-in list are not guidance, and the levels of a maturity model are', async () => {
  const file = csv('Kriterium;Stufe 1;Feststellungen / Nachweise', 'EDI;Aufträge werden abgetippt.;Fa. Meier fehlt');
  expect((await preview(file)).questions).toMatchObject([{ text: 'EDI', info: 'Aufträge werden abgetippt.' }]);
});

test('the user corrects a column, a row and the sheet', async () => {
  const corrected = (layout) => ({ ...withRole(layout, 5, 'number'), kinds: { '1:4': 'leftOut' } });
  expect(await preview(customerChecklist(), corrected)).toMatchObject({
    outline: '[1|Presswerk] 4712 [2|Lackierung] 4720★ 4721',
    leftOut: [4, 9],
  });
  expect((await preview(customerChecklist(), (_, sheets) => layoutOf(sheets, 0, 0))).questions[0].text).toBe(
    'Prozessbegehung',
  );
});

test('errors name the row as a spreadsheet numbers it', async () => {
  const file = csv('Audit', '', 'No,Question,Key', '1,"Two\nlines?",x', '1,Again?,no', '01. Feb,Dated?,perhaps');
  expect((await preview(file)).problems).toEqual([
    expect.stringContaining('Row 5: Number 1 appears twice in its element, first in row 4.'),
    expect.stringContaining('Row 6: The number is the date “01. Feb”.'),
    expect.stringContaining('Row 6: “perhaps” does not say'),
  ]);
});

test('takes 500 questions and refuses 501', async () => {
  expect(await preview(longChecklist(500))).toMatchObject({ questions: { length: 500 }, problems: [] });
  expect((await preview(longChecklist(501))).problems).toEqual(['Row 503: A catalogue holds at most 500 questions.']);
  expect((await preview(longChecklist(2001))).problems).toEqual([expect.stringContaining('at most 500 questions')]);
});

test('a workbook in the template’s form is refused as its CSV would be', async () => {
  const header = 'element_code|element_title|question_no|question_text|info|keywords|key_question';
  const { problems } = await openCatalogueFile(await xlsx([header, 'A|T|1|Q', '', 'A|T|2']));
  expect(problems.map((problem) => describeProblem(problem, translator('en')))).toEqual([
    'Row 4: question_text is empty.',
  ]);
});

test('under any layout every row is accounted for, and what has no problem is a valid catalogue', () => {
  const cell = fc.constantFrom(
    '',
    '',
    '1',
    '1.1',
    '1.',
    '2*',
    '*',
    'A',
    'a',
    '1 In',
    'Out:',
    'Is it so?',
    'Total',
    'x',
    'Frage',
  );
  const row = fc.array(cell, { minLength: 4, maxLength: 4 }).filter((cells) => cells.some(Boolean));
  const changes = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(null, ...ROLES)), { maxLength: 3 });
  const kinds = fc.dictionary(
    fc.nat(8).map((line) => `0:${line}`),
    fc.constantFrom(...ROW_KINDS),
    { maxKeys: 3 },
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 8 }), changes, kinds, (table, roles, chosen) => {
      const sheets = [
        { name: 'S', merges: [], rows: table.map((cells, at) => ({ line: at + 1, cells, values: cells })) },
      ];
      const layout = roles.reduce((last, change) => withRole(last, ...change), proposeLayout(sheets));
      const { rows, elements, problems } = readChecklist(sheets, { ...layout, kinds: chosen });
      expect(rows.filter((entry) => entry.row.line > layout.headerLine)).toHaveLength(table.length - layout.headerLine);
      expect(rows.filter(({ kind }) => kind === 'question')).toHaveLength(
        elements.flatMap(({ questions }) => questions).length,
      );
      if (problems.length === 0) assertValidDraft({ ...blankSettings('N', 'en'), elements }, []);
    }),
    { seed: 16, numRuns: 1500 },
  );
});
