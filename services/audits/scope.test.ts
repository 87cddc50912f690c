import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { describeLoss, hasWords } from '@/domain/audits/loss';
import { comparisonKey } from '@/domain/audits/comparison';
import { answerOf } from '@/domain/audits/workbook';
import { draftOf } from '@/domain/catalogues/draft';
import { underOtherRules } from '@/domain/scoring/otherRules';
import { sameForAllSteps } from '@/domain/steps/sameForAll';
import { flushDrafts } from '@/services/autosave';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { duplicateCatalogue, saveCatalogue } from '@/services/catalogues/customCatalogues';
import { readCatalogue } from '@/services/db/catalogueRows';
import { read, write } from '@/services/db/database';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { answerAt, documentAt, inkAt, pointAt, slotAt } from '@/tests/support/reports';

import { changeAnswersUndoably } from './answers';
import { previewLoss, updateHead } from './editHead';
import { placedTables } from './vacate';

const t = translator('en');
const steps = ['Pressing', 'Welding', 'Painting'].map((name) => ({ id: name.toLowerCase(), name }));
const SERIES = ['P5', 'P6.1', 'P6.2', 'P6.3', 'P6.4', 'P6.5', 'P6.6', 'P7'];
const addMixed = (head = {}) => addAudit({ elements: SERIES, steps, ...head });
const headOf = async (id, change = {}) => ({ ...(await workbookOf(id)).audit, ...change });

async function questionBefore(id, change) {
  const head = await headOf(id, change);
  const loss = await previewLoss(id, head);
  return loss && describeLoss(loss, await workbookOf(id), head, t);
}

beforeEach(freshDevice);

describe('a scope', () => {
  test.each([
    [{ elements: [] }, 'audits.errors.elementRequired'],
    [{ elements: ['P9'] }, 'audits.errors.elementRequired'],
    [{ steps: [...steps, { id: 'other', name: ' welding' }] }, 'audits.errors.stepsAlike'],
    [
      { steps: Array.from({ length: 51 }, (_, at) => ({ id: `s${at}`, name: `Step ${at}` })) },
      'audits.errors.tooManySteps',
    ],
  ])('is refused, case %#', async (head, code) => {
    await expect(addMixed(head)).rejects.toMatchObject({ code });
  });

  test('keeps no empty step, and no tracks or steps that nothing is asked for', async () => {
    const withBlank = await addMixed({ tracks: ['product'], steps: [...steps, { id: 'new', name: ' ' }] });
    expect(await headOf(withBlank)).toMatchObject({ tracks: [], steps, total: 91 });
    expect(await headOf(await addMixed({ elements: ['P5'] }))).toMatchObject({ steps: [], total: 7 });
  });

  test('is comparable only with the same questions under the same rules', async () => {
    const keyOf = (head) =>
      addMixed(head)
        .then(workbookOf)
        .then(({ audit, catalogue }) => comparisonKey(audit, catalogue));
    const renamed = steps.map(({ id }) => ({ id, name: id })).reverse();
    expect(await keyOf({ elements: [...SERIES].reverse(), steps: renamed })).toBe(await keyOf({}));
    const others = [{}, { ruleSet: 'vda' }, { steps: steps.slice(1) }, { elements: null }, { onlySlots: ['5.1@'] }];
    expect(new Set(await Promise.all(others.map(keyOf))).size).toBe(others.length);
  });

  test.each(['workbook', 'vda'])('of a custom catalogue asks and grades as the built-in one (%s)', async (ruleSet) => {
    const copy = await duplicateCatalogue(BUILT_IN_IDS.process, 'en');
    const edited = await saveCatalogue(
      draftOf(await read((sql) => readCatalogue(sql, copy.id)), 'en', t),
      copy.familyId,
    );
    const scope = { ruleSet, tracks: ['process'], elements: ['P3', ...SERIES] };
    const results = [];
    for (const id of [await addMixed(scope), await addMixed({ ...scope, kind: 'generic', catalogueId: edited.id })]) {
      await rateAll(id, ({ element }) => (element.code === 'P6.3' ? 6 : 10));
      results.push((await workbookOf(id)).result);
    }
    expect(results[1]).toEqual(results[0]);
    expect(results[1].overall).toMatchObject({ total: 96, grade: ruleSet === 'vda' ? 'B' : 'C' });
  });
});

describe('the question before slots go', () => {
  test('names everything at a step, and that its photos leave the report', async () => {
    const id = await addMixed();
    const slot = await answerAt(id, '6.1.1', { ...rate(8), flagged: true }, 'welding');
    await inkAt(id, slot);
    await addTestPhoto(id, slot);
    await pointAt(id, slot, 'Check the jig');
    await documentAt(id, 'Plan.txt', [slot]);
    expect(await questionBefore(id, { steps: steps.slice(0, 2) })).toBeNull();
    expect(await questionBefore(id, { steps: steps.slice(0, 1) })).toEqual({
      title: 'Remove Welding, Painting?',
      message: expect.stringMatching(
        /answers \(1\), bookmarks \(1\), handwriting \(1\), links to documents \(1\)\.\n.*\n.*whole: photos \(1\), open points \(1\)\.\nThese photos leave the report/,
      ),
      action: 'Remove',
    });
  });

  test.each([
    ['a bookmark', (id) => answerAt(id, '5.1', { flagged: true }), 'bookmarks (1)'],
    ['a link', async (id) => documentAt(id, 'Plan.txt', [await slotAt(id, '5.1')]), 'links to documents (1)'],
  ])('is asked for %s alone', async (_name, add, words) => {
    const id = await addMixed();
    await add(id);
    expect(await questionBefore(id, { elements: SERIES.slice(1) })).toMatchObject({
      title: 'Remove P5?',
      message: expect.stringContaining(words),
    });
  });

  test('says when answers do not carry over, and that another type leaves the audit', async () => {
    const id = await addAudit();
    await rateAll(id);
    expect(await questionBefore(id, { steps })).toMatchObject({
      title: 'Change the scope?',
      message: expect.stringMatching(/answered again: P6\.\n.*answers \(26\)/),
    });
    expect(await questionBefore(id, { kind: 'potential', catalogueId: BUILT_IN_IDS.potential })).toMatchObject({
      title: 'Change the audit type?',
      message: expect.stringMatching(/^The audit itself stays\./),
      action: 'Change type',
    });
  });

  test('covers any table with a place, and has words for those of the app', async () => {
    expect((await read(placedTables)).filter(({ table }) => !hasWords(table))).toEqual([]);
    const id = await addMixed();
    await write(async (sql) => {
      await sql.script('CREATE TABLE remarks (auditId TEXT, questionId TEXT, scope TEXT)');
      await sql.run(`INSERT INTO remarks VALUES (?, '5.1', '')`, id);
    });
    const change = { elements: ['P7'] };
    expect((await questionBefore(id, change)).message).toContain('whole: other entries (1)');
    await updateHead(id, await headOf(id, change));
    expect(await read((sql) => sql.all('SELECT questionId FROM remarks'))).toEqual([{ questionId: null }]);
  });
});

test('"Same for all steps" fills only the unanswered, keeps their text, and can be undone', async () => {
  const id = await addMixed({ steps: [...steps, { id: 'packing', name: 'Packing' }] });
  await answerAt(id, '6.1.1', { ...rate(6), finding: 'No label' }, 'pressing');
  await answerAt(id, '6.1.1', rate(10), 'welding');
  await answerAt(id, '6.1.1', { finding: 'Own words' }, 'painting');
  async function others() {
    await flushDrafts();
    const now = await workbookOf(id);
    return ['welding', 'painting', 'packing']
      .map((step) => answerOf(now, `6.1.1@${step}`))
      .map(({ rating, finding }) => [rating, finding]);
  }
  const [before, workbook] = [await others(), await workbookOf(id)];
  const { undo } = changeAnswersUndoably(workbook, sameForAllSteps(workbook, workbook.slotByKey.get('6.1.1@pressing')));
  expect(await others()).toEqual([
    [10, ''],
    [6, 'Own words'],
    [6, 'No label'],
  ]);
  await undo();
  expect(await others()).toEqual(before);
});

test.each([
  ['the same grade', {}, () => 10, null],
  [
    'a key question at 4',
    {},
    ({ key }) => (key === '5.1@' ? 4 : 10),
    /VDA 6.3 rules .* B · 98 %\. Lowered from A to B: Key question 5.1 scored 4/,
  ],
  [
    'a weak element in a B',
    {},
    ({ key }) => ({ '7.2@': 6, '5.2@': 10 })[key] ?? 8,
    /B · 80 %\. They are milder on this: P7 is at 76.7 %/,
  ],
  [
    'the same, seen from the VDA rules',
    { ruleSet: 'vda' },
    ({ key }) => ({ '7.2@': 6, '5.2@': 10 })[key] ?? 8,
    /Workbook rules .* C · 80.0 %\. Lowered from B to C: P7/,
  ],
  [
    'many yellows',
    { kind: 'potential', elements: null },
    (_, at) => (at < 13 ? 'yellow' : 'green'),
    /be Red\. Red, because 13 of 35 .* more than 12/,
  ],
])('the other rule set with %s', async (_name, head, ratingOf, words) => {
  const id = await addAudit({ elements: SERIES, ...head });
  await rateAll(id, ratingOf);
  const other = underOtherRules(await workbookOf(id), t, 'en');
  const text = other && [other.headline, ...other.reasons].join(' ').replaceAll('\u00a0', ' ');
  expect(text).toEqual(words && expect.stringMatching(words));
});
