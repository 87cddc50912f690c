import { translator } from '@/config/texts';
import { BLANK_ANSWER } from '@/domain/audits/answer';
import { blankHead } from '@/domain/audits/head';
import { buildWorkbook } from '@/domain/audits/workbook';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { bundledCatalogues } from '@/services/catalogues/bundled';

import { bestPerQuestion, searchSlots } from './searchSlots';

const [catalogue] = bundledCatalogues(BUILT_IN_IDS);
const steps = ['Bending', 'Löten'].map((name) => ({ id: `id-${name}`, name }));
const workbook = buildWorkbook({
  audit: { ...blankHead('2027-01-06', catalogue.id), steps },
  catalogue,
  answers: new Map([['6.3.3@id-Löten', { ...BLANK_ANSWER, finding: 'Rota seen. Nobody covers for Łukasz.' }]]),
  earlier: new Map(),
  inked: new Set(),
});
const own = {
  tags: [{ questionId: '7.2', word: 'Hotline' }],
  notes: [{ questionId: '5.3', scope: '', text: 'Ask about the Zwickau plant' }],
};
const search = (query, language = 'en') => searchSlots(workbook, own, query, translator(language), language);
const numbers = (query, language) =>
  bestPerQuestion(search(query, language), '').map(({ slot }) => slot.question.number);

describe.each(['en', 'de'])('shown in %s', (language) => {
  test.each([
    ['MSA', '6.4.2'],
    ['SPC', '6.2.4'],
    ['Cpk', '6.2.3'],
    ['8D', '7.4'],
    ['PLP', '6.2.1'],
    ['5S', '6.4.3'],
    ['ESD', '6.4.3'],
    ['Poka', '6.2.2'],
    ['Wartung', '6.4.1'],
    ['Erststück', '6.2.2'],
    ['erststueck', '6.2.2'],
    ['calibration', '6.4.2'],
    ['prufmittel kalibrierung', '6.4.2'],
  ])('%s finds %s among the first three', (query, number) => {
    expect(numbers(query, language).slice(0, 3)).toContain(number);
  });
});

test('a number finds its question, and the start of one its element', () => {
  expect(numbers('2.1')).toEqual(['2.1']);
  expect(numbers('6.3')).toEqual(['6.3.1', '6.3.2', '6.3.3']);
  expect(numbers('p7')).toHaveLength(6);
});

test('tags, findings and notes are found at their slot, with the sentence that matched', () => {
  const found = (query) => search(query).map(({ slot, reason }) => [slot.key, reason]);
  expect(found('hotline')).toEqual([['7.2@', 'Hotline']]);
  expect(found('lukasz')).toEqual([['6.3.3@id-Löten', 'Nobody covers for Łukasz.']]);
  expect(found('zwickau')).toEqual([['5.3@', 'Ask about the Zwickau plant']]);
  expect(found('zwickau hotline')).toEqual([]);
});

test('a question of several steps opens in the step that was named, else in the current one', () => {
  const first = (query, scope) => bestPerQuestion(search(query), scope)[0].slot.key;
  expect(first('wartung', 'id-Löten')).toBe('6.4.1@id-Löten');
  expect(first('wartung bending', 'id-Löten')).toBe('6.4.1@id-Bending');
});

test('an empty query lists every slot in its order', () => {
  expect(search(' ').map(({ slot }) => slot)).toEqual(workbook.slots);
});
