import { readFileSync } from 'node:fs';

import { searchIndex } from '@/domain/keywords/keywordIndex';
import { listAudits, NO_FILTER } from '@/services/audits/auditList';
import { read } from '@/services/db/database';
import { readKeywordIndex } from '@/services/keywords/keywordIndex';
import { restoreFrom, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, workbookOf } from '@/tests/support/device';

import { isCurrent, listVersions } from './catalogueList';

const evidenceOf = ({ slots }) => slots.find(({ questionId }) => questionId === '4.8').question.wording.de.evidence;
const titlesFound = async (search) =>
  (await read((sql) => listAudits(sql, { ...NO_FILTER, search }, 10))).map(({ title }) => title);

beforeEach(freshDevice);

test('audits of the first release keep their wording, new ones get today’s, and two catalogues are built in', async () => {
  await restoreFrom(readFileSync('tests/samples/format-1-schema-1/backup.zip'));
  const [stored] = storedState().rows.audits;
  expect(evidenceOf(await workbookOf(stored.id))).toContain('Maßnahmen bei Lieferantenverzug');
  expect(evidenceOf(await workbookOf(await addAudit()))).toContain('Maßnahmenliste zum Lieferantenverzug');

  const builtIn = (await read(listVersions)).filter((head) => head.builtIn);
  expect(builtIn.filter(isCurrent).map(({ id }) => id)).toEqual(['process-2', 'potential-2']);
  expect(builtIn.filter((head) => !isCurrent(head)).map(({ id }) => id)).toEqual(['process-1']);
});

test('the keyword index knows the trade’s abbreviations', async () => {
  const { entries } = await read((sql) => readKeywordIndex(sql, 'de'));
  const words = ['MSA', 'SPC', 'Cpk', '8D', 'PLP', '5S', 'ESD', 'Poka', 'Wartung', 'Erststück', 'erststueck'];
  expect(words.filter((word) => searchIndex(entries, word).length === 0)).toEqual([]);
});

test('Home finds auditors, and names as any keyboard types them', async () => {
  await addAudit({ title: 'Found', site: 'Łódź', auditors: 'A. Müller' });
  await addAudit({ title: 'Other' });
  for (const search of ['lodz', 'mueller', 'muller', 'MÜLLER lodz'])
    expect(await titlesFound(search)).toEqual(['Found']);
});
