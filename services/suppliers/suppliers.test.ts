import { readXlsx } from 'hucre/xlsx';

import { translator } from '@/config/texts';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { read } from '@/services/db/database';
import { pointsOfAllAudits } from '@/services/db/pointRows';
import { addPoint } from '@/services/points/points';
import { bytesOf } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';

import { exportSuppliers } from './exportSuppliers';
import { auditsOfSupplier, listSuppliers } from './suppliers';

const TODAY = '2027-01-06';
const VIEW = { search: '', order: 'lastAudit', reversed: false, language: 'en', today: TODAY };

const suppliers = (view = {}, limit?) => read((sql) => listSuppliers(sql, { ...VIEW, ...view }, limit));
const names = async (view, limit?) => (await suppliers(view, limit)).map(({ latest }) => latest.organisation);
const raise = (auditId, description, dueDate, status = 'Open') =>
  addPoint(auditId, WHOLE_AUDIT, { description, owner: '', dueDate, status });

async function graded(head, ratingOf = () => 10) {
  const id = await addAudit(head);
  await rateAll(id, ratingOf);
  await completeAudit(id);
  return id;
}

beforeEach(freshDevice);

test('spellings of one name are one supplier, and each site is its own', async () => {
  const first = await addAudit({ organisation: 'GIESSEREI  Müller', site: 'lodz', date: '2025-03-01' });
  const second = await addAudit({ organisation: 'Gießerei Muller', site: 'Łódź', date: '2026-03-01' });
  await addAudit({ organisation: 'Gießerei Müller', site: 'Ulm', date: '2025-09-01' });
  const found = await suppliers();
  expect(found.map(({ latest, audits }) => [latest.site, audits])).toEqual([
    ['Łódź', 2],
    ['Ulm', 1],
  ]);
  expect(await suppliers({}, 1)).toEqual([found[0]]);
  expect(await suppliers({ search: 'mueller lodz' })).toEqual([found[0]]);
  expect(await read((sql) => auditsOfSupplier(sql, found[0].id, TODAY))).toMatchObject([{ id: second }, { id: first }]);
});

test('the trend compares only completed audits of the same scope and rules', async () => {
  const trend = async () => (await suppliers()).map(({ trend, before }) => [trend, before?.date])[0];
  await graded({ date: '2021-01-01' }, () => 8);
  expect(await trend()).toEqual([null, undefined]);
  await graded({ date: '2022-01-01', ruleSet: 'vda' });
  expect(await trend()).toEqual(['unlike', undefined]);
  await graded({ date: '2023-01-01', elements: ['P5'] });
  expect(await trend()).toEqual(['unlike', undefined]);
  await graded({ date: '2023-06-01', onlySlots: ['5.1@'] });
  expect(await suppliers()).toMatchObject([{ latest: { date: '2023-06-01' }, graded: { date: '2023-01-01' } }]);
  await graded({ date: '2024-01-01' });
  await rateAll(await addAudit({ date: '2025-01-01' }), () => 0);
  expect(await trend()).toEqual(['better', '2021-01-01']);
});

test('a lowered grade is worse, whatever the percentage', async () => {
  await graded({ date: '2025-01-01' }, () => 8);
  let keyQuestions = 0;
  await graded({ date: '2026-01-01' }, ({ question }) => (question.isStar && keyQuestions++ === 0 ? 0 : 10));
  expect(await suppliers()).toMatchObject([{ trend: 'worse', graded: { band: 'A', grade: 'C' } }]);
});

test('each order puts first what needs attention, and a supplier without a grade last', async () => {
  await raise(await graded({ organisation: 'Zinc', date: '2026-03-01' }), 'Late', '2020-01-01');
  await graded({ organisation: 'Ölwerk', date: '2026-02-01' }, () => 4);
  const draft = await addAudit({ organisation: 'Press', date: '2026-04-01' });
  for (const text of ['One', 'Two']) await raise(draft, text, null);
  expect(await names({})).toEqual(['Press', 'Zinc', 'Ölwerk']);
  expect(await names({ reversed: true }, 2)).toEqual(['Ölwerk', 'Zinc']);
  expect(await names({ order: 'name' })).toEqual(['Ölwerk', 'Press', 'Zinc']);
  expect(await names({ order: 'grade' })).toEqual(['Ölwerk', 'Zinc', 'Press']);
  expect(await names({ order: 'grade', reversed: true })).toEqual(['Zinc', 'Ölwerk', 'Press']);
  expect(await names({ order: 'openPoints' }, 1)).toEqual(['Press']);
  expect(await names({ order: 'overduePoints' }, 1)).toEqual(['Zinc']);
});

test('a point of a series counts and is listed once, in the latest audit that shows it', async () => {
  const first = await graded({ kind: 'development', date: '2020-01-01' });
  await raise(first, 'Finished', '2019-01-01', 'Done');
  await raise(first, 'Undated', null);
  await raise(first, 'Due today', TODAY, 'InProgress');
  await raise(first, 'Late', '2027-01-05');
  const second = await startNextMilestone(first, translator('en'));
  const listed = async (filter, limit = 20) =>
    (await read((sql) => pointsOfAllAudits(sql, { status: null, overdueOn: null, ...filter }, limit))).map(
      ({ description, audit }) => [description, audit.id],
    );
  expect(await listed({})).toEqual([
    ['Late', second],
    ['Due today', second],
    ['Undated', second],
    ['Finished', first],
  ]);
  expect(await listed({ status: 'InProgress' }, 1)).toEqual([['Due today', second]]);
  const [supplier] = await suppliers();
  expect(supplier).toMatchObject({ openPoints: 3, overduePoints: 1 });
  const cards = await read((sql) => auditsOfSupplier(sql, supplier.id, TODAY));
  expect(cards.map(({ overduePoints }) => overduePoints)).toEqual([1, 0]);
  await deleteAudit(second);
  expect(await listed({ overdueOn: TODAY })).toEqual([['Late', first]]);
});

test('the workbook has real dates and numbers, and a name stays text', async () => {
  await raise(
    await graded({ organisation: '=1+1', supplierNumber: '007', date: '2026-03-01' }, () => 8),
    'Late',
    '2026-04-01',
  );
  const file = await exportSuppliers(VIEW);
  const day = new Date('2026-03-01T00:00:00Z');
  expect(file.name).toBe('Suppliers 2027-01-06.xlsx');
  expect((await readXlsx(new Uint8Array(bytesOf(file)))).sheets[0].rows.at(-1).filter((cell) => cell !== null)).toEqual(
    ['=1+1', '007', 1, day, day, 'Process audit', 'Workbook rules', 'B', 80, 1, 1],
  );
});
