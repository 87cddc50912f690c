import { searchIndex } from '@/domain/keywords/keywordIndex';
import { replaceCatalogue } from '@/services/catalogues/catalogueFiles';
import { setCatalogueArchived } from '@/services/catalogues/customCatalogues';
import { read, write } from '@/services/db/database';
import { audits } from '@/services/db/tables';
import { addCatalogue, element } from '@/tests/support/catalogues';
import { addAudit, freshDevice } from '@/tests/support/device';

import { readKeywordIndex } from './keywordIndex';
import { addTags, listTags, removeTag } from './tags';

beforeEach(freshDevice);

const indexIn = (language, auditId) => read((sql) => readKeywordIndex(sql, language, auditId));
const find = async (query, language = 'en') => searchIndex((await indexIn(language)).entries, query);
const numbers = ({ hits }) => hits.map(({ question }) => question.number);

test('sorts by the language, and finds without case and accents', async () => {
  await addCatalogue('Dies', [element('A', { a1: ['Xy Zange', 'xy Öl', 'Xy Ofen', 'Xy Prüfung', 'Xy 10', 'Xy 9'] })]);
  const labels = (await find('xy ', 'de')).map(({ label }) => label).filter((label) => /^xy /i.test(label));
  expect(labels).toEqual(['Xy 9', 'Xy 10', 'Xy Ofen', 'xy Öl', 'Xy Prüfung', 'Xy Zange']);
  expect(await find('XY prufung')).toMatchObject([{ label: 'Xy Prüfung' }]);
});

test('one keyword lists its questions across catalogues, tagged ones too, each once', async () => {
  await addCatalogue('Dies', [element('A', { a1: ['Gießmaße', 'GIESSMASSE'], a2: [] })]);
  await addCatalogue('Moulds', [element('B', { b1: ['gießmaße'] })]);
  await addTags('process', '5.1', 'Gießmaße');
  const [entry, ...others] = await find('giessmasse');
  expect([entry.label, numbers(entry), others]).toEqual(['Gießmaße / GIESSMASSE', ['5.1', 'a1', 'b1'], []]);
});

test('built-in keywords follow the language', async () => {
  expect(await find('Projektorganisation')).toEqual([]);
  expect(numbers((await find('Projektorganisation', 'de'))[0])).toContain('2.1');
});

test('a tag is stored once, and leaves the index when removed', async () => {
  await addTags('process', '2.1', ' Press  4 | press 4');
  await addTags('process', '2.1', 'PRESS 4');
  await expect(addTags('process', '2.1', ' | ')).rejects.toThrow('tagRequired');
  const tags = await read((sql) => listTags(sql, 'process'));
  expect(tags).toMatchObject([{ word: 'Press 4' }]);
  await removeTag(tags[0].id);
  expect(await find('press 4')).toEqual([]);
});

test('an audit sees its own version, even when the catalogue is replaced and archived', async () => {
  const { id, familyId } = await addCatalogue('Dies', [element('A', { a1: ['Xy old'] })]);
  const auditId = await addAudit({ kind: 'generic', catalogueId: id });
  await replaceCatalogue(familyId, [element('A', { a1: ['Xy new'] })]);
  expect([await find('xy old'), await find('xy new')]).toMatchObject([[], [{ label: 'Xy new' }]]);
  await setCatalogueArchived(familyId, true);
  expect(await find('xy new')).toEqual([]);

  const { entries, slotKeys } = await indexIn('en', auditId);
  const [{ question }] = searchIndex(entries, 'xy old')[0].hits;
  expect(slotKeys.get(question)).toBe(`${question.id}@`);
});

test('in a step audit a question opens in the step last worked on, and others are only read', async () => {
  const steps = ['s1', 's2', 's3'].map((id) => ({ id, name: id }));
  const auditId = await addAudit({ kind: 'processStep', productGroupId: 'g', steps });
  await write((sql) => audits.update(sql, auditId, { lastSlot: '6.1.1@s2' }));
  for (const number of ['6.2.1', '2.1']) await addTags('process', number, 'Xyz');
  await addTags('potential', '6.2.1', 'Xyz');
  const { entries, slotKeys } = await indexIn('en', auditId);
  const opened = searchIndex(entries, 'xyz')[0].hits.map(({ question }) => slotKeys.get(question));
  expect(opened).toEqual([undefined, '6.2.1@s2', undefined]);
});
