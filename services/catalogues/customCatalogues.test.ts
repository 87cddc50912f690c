import { limits } from '@/config/limits';
import { translator } from '@/config/texts';
import { draftOf } from '@/domain/catalogues/draft';
import { moved, withQuestionIn } from '@/domain/catalogues/draftEdits';
import { deleteAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { addTags, listTags } from '@/services/keywords/tags';
import { disk } from '@/tests/standIns/disk';
import { incomingFile } from '@/tests/standIns/picker';
import { addCatalogue, element } from '@/tests/support/catalogues';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';

import { BUILT_IN_IDS } from './builtIn';
import {
  exportCatalogue,
  findByName,
  makeSpreadsheetTemplate,
  makeTemplate,
  previewReplacement,
  proposeSettings,
  readCatalogueFile,
  replaceCatalogue,
} from './catalogueFiles';
import { inListOrder, listVersions, readLatest } from './catalogueList';
import { deleteCatalogue, duplicateCatalogue, saveCatalogue, setCatalogueArchived } from './customCatalogues';

beforeEach(freshDevice);

const latest = (familyId) => read((sql) => readLatest(sql, familyId));
const draftFor = async (familyId) => draftOf(await latest(familyId), 'en', translator('en'));
const auditOn = ({ id }) => addAudit({ kind: 'generic', catalogueId: id });
const tagsOf = async (familyId) => (await read((sql) => listTags(sql, familyId))).map(({ word }) => word);

async function stored() {
  const custom = inListOrder(await read(listVersions), 'en').filter(({ builtIn }) => !builtIn);
  return custom.map(({ wording, version, status }) => `${Object.values(wording)[0].name} ${version} ${status}`).sort();
}

test('a fresh install has the two built-in catalogues, which cannot be changed', async () => {
  const listed = inListOrder(await read(listVersions), 'en');
  expect(listed.map(({ familyId, questionCount }) => [familyId, questionCount])).toEqual([
    ['process', 60],
    ['potential', 35],
  ]);
  const refusal = 'catalogues.errors.builtIn';
  await expect(saveCatalogue(await draftFor('process'), 'process')).rejects.toThrow(refusal);
  await expect(deleteCatalogue('process')).rejects.toThrow(refusal);
  await expect(setCatalogueArchived('potential', true)).rejects.toThrow(refusal);
});

test('a copy of a built-in catalogue is editable, in one language, with the evidence in its information', async () => {
  await duplicateCatalogue(BUILT_IN_IDS.process, 'de');
  const copy = await draftFor((await duplicateCatalogue(BUILT_IN_IDS.process, 'de')).familyId);
  const questions = copy.elements.flatMap((part) => part.questions);
  expect(copy).toMatchObject({ name: 'Prozessaudit (P2 bis P7) (Kopie) (2)', language: 'de', scheme: 'score0to10' });
  expect([questions.length, questions.filter(({ isStar }) => isStar).length]).toEqual([60, 19]);
  expect(questions[0].info).toContain('\nNachweise: Projektorganigramm mit Namen; ');
});

test('an audit keeps its version through edits, and the version goes with the audit', async () => {
  const first = await addCatalogue('Dies');
  const auditId = await auditOn(first);
  await rateAll(auditId, (_, index) => [10, 8][index]);
  const before = await workbookOf(auditId);

  const draft = await draftFor(first.familyId);
  await saveCatalogue({ ...draft, scheme: 'traffic' }, first.familyId);
  const elements = [{ ...draft.elements[0], questions: moved(draft.elements[0].questions, 0, 1) }];
  await saveCatalogue({ ...draft, name: 'Moulds', elements }, first.familyId);

  expect(await stored()).toEqual(['Dies 1 superseded', 'Moulds 3 active']);
  expect((await draftFor(first.familyId)).elements).toEqual(elements);
  const after = await workbookOf(auditId);
  expect([after.slots, after.result]).toEqual([before.slots, before.result]);
  expect(after.result.overall.percent).toBe(90);

  await deleteAudit(auditId);
  expect(await stored()).toEqual(['Moulds 3 active']);
});

test('a catalogue is not deleted while an audit has any of its versions, but can be archived', async () => {
  const { id, familyId } = await addCatalogue('Dies');
  const auditId = await auditOn({ id });
  await saveCatalogue(await draftFor(familyId), familyId);
  await addTags(familyId, (await draftFor(familyId)).elements[0].questions[0].id, 'Press 4');

  await expect(deleteCatalogue(familyId)).rejects.toThrow('catalogues.errors.inUse');
  await setCatalogueArchived(familyId, true);
  await saveCatalogue(await draftFor(familyId), familyId);
  expect(await stored()).toEqual(['Dies 1 superseded', 'Dies 3 archived']);
  expect(await tagsOf(familyId)).toEqual(['Press 4']);

  await deleteAudit(auditId);
  await deleteCatalogue(familyId);
  expect([await stored(), await tagsOf(familyId)]).toEqual([[], []]);
});

test('replacing keeps the scheme and language, unless the user changes them', async () => {
  const { familyId } = await addCatalogue('Dies', undefined, { scheme: 'traffic', language: 'de' });
  const content = [element('A', { a1: [] })];
  expect(await proposeSettings('dies', 'en')).toMatchObject({ scheme: 'traffic', language: 'de' });
  expect(await proposeSettings('Moulds', 'en')).toMatchObject({ scheme: 'score0to10', language: 'en' });
  expect(await replaceCatalogue(familyId, content)).toMatchObject({ scheme: 'traffic', language: 'de' });
  expect(await replaceCatalogue(familyId, content, { language: 'en' })).toMatchObject({
    scheme: 'traffic',
    language: 'en',
  });
});

test('a tag follows a renumbered question, and one that would be lost is named beforehand', async () => {
  const { familyId } = await addCatalogue('Dies');
  const [first, second] = (await draftFor(familyId)).elements[0].questions;
  await addTags(familyId, first.id, 'Goes|Too');
  await addTags(familyId, second.id, 'Follows');
  const content = [{ code: 'A', title: '', questions: [{ ...second, number: 'a1' }] }];

  expect((await previewReplacement(familyId, content)).lostTags).toEqual([{ number: 'a1', words: ['Goes', 'Too'] }]);
  await replaceCatalogue(familyId, content);
  expect((await draftFor(familyId)).elements[0].questions).toMatchObject([{ id: second.id, number: 'a1' }]);
  expect(await tagsOf(familyId)).toEqual(['Follows']);
});

test('replacing keeps the tags of questions that are still there, and the downgrade setting', async () => {
  const { familyId } = await addCatalogue('Dies', undefined, { downgrade: false });
  const [kept, dropped] = (await draftFor(familyId)).elements[0].questions;
  await addTags(familyId, kept.id, 'Stays');
  await addTags(familyId, dropped.id, 'Goes');
  await setCatalogueArchived(familyId, true);

  expect((await findByName(' dies ')).familyId).toBe(familyId);
  await replaceCatalogue(familyId, [element('A', { a0: [], a1: [] })]);
  const draft = await draftFor(familyId);
  expect(draft).toMatchObject({ downgrade: false, elements: [{ questions: [{ number: 'a0' }, { id: kept.id }] }] });
  expect([await stored(), await tagsOf(familyId)]).toEqual([['Dies 2 active'], ['Stays']]);
});

test('keeping both numbers the second, also beside a built-in name', async () => {
  for (const name of ['Dies', 'dies', 'Potenzialanalyse (P1)']) await addCatalogue(name);
  expect(await stored()).toEqual(['Dies 1 active', 'Potenzialanalyse (P1) (2) 1 active', 'dies (2) 1 active']);
});

test.each([
  ['nameRequired', { name: ' ' }],
  ['nameTaken', { name: 'MOULDS' }],
  ['noQuestions', { elements: [] }],
  ['emptyElement', { elements: [element('A', { a1: [] }), element('B', {})] }],
  ['codeTaken', { elements: [element('A', { a1: [] }), element('a', { a2: [] })] }],
  ['numberTaken', { elements: [element('A', { a1: [], A1: [] })] }],
  ['numberRequired', { elements: [element('A', { '': [] })] }],
  ['tooManyQuestions', { elements: [element('A', { ...Array(501).fill([]) })] }],
])('refuses an edit with %s, and keeps the stored version', async (code, change) => {
  await addCatalogue('Moulds');
  const { familyId } = await addCatalogue('Dies');
  await expect(saveCatalogue({ ...(await draftFor(familyId)), ...change }, familyId)).rejects.toThrow(code);
  expect(await stored()).toEqual(['Dies 1 active', 'Moulds 1 active']);
});

test('a question moves to another element unless its number is taken there', async () => {
  const { familyId } = await addCatalogue('Dies', [element('A', { q1: [], q2: [] }), element('B', { q1: [] })]);
  const { elements } = await draftFor(familyId);
  const [first, second] = elements[0].questions;
  expect(() => withQuestionIn(elements, first, elements[1])).toThrow('numberTaken');
  expect(withQuestionIn(elements, second, elements[1]).map(({ questions }) => questions)).toEqual([
    [first],
    [elements[1].questions[0], second],
  ]);
});

test('on a full disk an import stores nothing', async () => {
  disk.full = true;
  await expect(addCatalogue('Dies', [element('A', { ...Array(500).fill(['Die']) })])).rejects.toThrow('storageFull');
  disk.full = false;
  expect(await stored()).toEqual([]);
});

test.each([makeTemplate, makeSpreadsheetTemplate])('the template of %p imports as it is', async (make) => {
  const template = await make('de');
  const { elements } = await readCatalogueFile(
    await incomingFile(template.name, await fileStore.readBytes(template.uri)),
  );
  expect(elements.map(({ title, questions }) => [title, questions.length])).toEqual([
    ['Wareneingang', 3],
    ['Versand', 2],
  ]);
});

test('an exported workbook imports again unchanged', async () => {
  const texts = ['=1+1', '#N/A', 'Two\nlines & <tags>', '_x0041_ $1 $&', 'Maß 漢 😀', '007', 'say r="A1" s="1" t="s"'];
  const questions = texts.map((text, index) => ({
    number: `1.${index}0`,
    text,
    info: index % 2 ? '' : text,
    keywords: ['Öl, alt', '8D'],
    isStar: index === 1,
  }));
  const elements = [
    { code: '01', title: '', questions },
    { code: 'P6.1', title: '+Öl', questions },
  ];
  const { name, uri } = await exportCatalogue((await addCatalogue('Dies: A/B', elements)).familyId);
  expect(name).toBe('Dies_ A_B.xlsx');
  expect(await readCatalogueFile(await incomingFile(name, await fileStore.readBytes(uri)))).toEqual({ elements });
});

test('a file above the limit is refused by its size alone', async () => {
  const file = { ...(await incomingFile('Big.csv', '')), size: limits.catalogueBytes + 1 };
  expect((await readCatalogueFile(file)).problems[0].error.code).toBe('catalogues.errors.fileTooLarge');
});
