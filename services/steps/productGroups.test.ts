import { NOT_EVALUATED } from '@/domain/audits/answer';
import { activeSteps, groupMean, offeredChoices } from '@/domain/steps/productGroup';
import { changeAnswers } from '@/services/audits/answers';
import { completeAudit, reopenAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';

import { deleteGroup, lastStepResults, listGroups, readStepVerdicts, saveGroup, unarchiveGroup } from './productGroups';

const [MOULD, PAINT, PACK] = ['Moulding', 'Painting', 'Packing'].map((name) => ({ id: name.toLowerCase(), name }));
const GROUP = { id: 'g', name: 'Door trims', note: '', steps: [MOULD, PAINT, PACK] };
const groups = () => read((sql) => listGroups(sql, 'en'));
const choice = (steps) => ({ productGroupId: 'g', productGroupName: 'Door trims', steps });
const stepAudit = (steps, head = {}) => addAudit({ kind: 'processStep', ...choice(steps), ...head });

async function completed(scores, steps, head) {
  const auditId = await stepAudit(steps, head);
  await rateAll(auditId, ({ scope }) => scores[scope]);
  expect(await completeAudit(auditId)).toEqual([]);
  return auditId;
}

beforeEach(async () => {
  await freshDevice();
  await saveGroup(GROUP);
});

test('steps are renamed, reordered and removed', async () => {
  await saveGroup({ ...GROUP, note: ' Hall 2 ', steps: [PACK, { ...MOULD, name: ' Injection ' }] });
  expect(await groups()).toMatchObject([{ note: 'Hall 2', steps: [PACK, { id: MOULD.id, name: 'Injection' }] }]);
});

test.each([
  ['nameRequired', { name: ' ' }],
  ['groupNameTaken', { id: 'other', name: 'door TRIMS', steps: [] }],
  ['stepNameRequired', { steps: [{ id: 'x', name: ' ' }] }],
  ['stepNameTaken', { steps: [MOULD, { id: 'x', name: 'moulding ' }] }],
])('refuses a group with %s', async (code, change) => {
  await expect(saveGroup({ ...GROUP, ...change })).rejects.toThrow(code);
  expect(await groups()).toMatchObject([GROUP]);
});

test('each step shows its result in the latest completed audit that covered it', async () => {
  const later = await completed({ moulding: 8 }, [MOULD], { date: '2027-03-01', title: 'March' });
  await completed({ moulding: 10, painting: 6 }, [MOULD, PAINT], { date: '2027-01-01', title: 'January' });
  await rateAll(await stepAudit([MOULD, PACK], { date: '2027-05-01' }));
  const results = await read(lastStepResults);
  expect(results.size).toBe(2);
  expect(Object.fromEntries(results)).toMatchObject({
    moulding: { percent: 80, grade: 'B', title: 'March', date: '2027-03-01' },
    painting: { percent: 60, grade: 'C', title: 'January' },
  });

  await reopenAudit(later);
  expect((await read(lastStepResults)).get('moulding')).toMatchObject({ percent: 100, title: 'January' });
});

test('a later audit that rated nothing at a step leaves its result', async () => {
  await completed({ moulding: 8 }, [MOULD], { date: '2027-01-01' });
  const later = await stepAudit([MOULD, PAINT], { date: '2027-03-01' });
  changeAnswers(later, new Map((await workbookOf(later)).slots.map(({ key }) => [key, NOT_EVALUATED])));
  await rateAll(later, ({ scope }) => ({ painting: 10 })[scope]);
  expect(await completeAudit(later)).toEqual([]);
  expect(Object.fromEntries(await read(lastStepResults))).toMatchObject({
    moulding: { percent: 80, date: '2027-01-01' },
    painting: { percent: 100, date: '2027-03-01' },
  });
});

test('the average and the reasons come from each step’s last result', async () => {
  await completed({ moulding: 4, painting: 8 }, [MOULD, PAINT], { date: '2027-01-01' });
  const later = await stepAudit([MOULD], { date: '2027-03-01' });
  const { slots } = await workbookOf(later);
  const failed = slots.find(({ question }) => question.isStar);
  await rateAll(later, ({ key }) => (key === failed.key ? 0 : 10));
  await completeAudit(later);

  const sources = [...(await read(lastStepResults))].map(([stepId, { auditId }]) => ({ stepId, auditId }));
  const verdicts = await read((sql) => readStepVerdicts(sql, sources));
  expect(verdicts.get('moulding')).toMatchObject({ band: 'A', grade: 'C', points: 250, evaluated: 26 });
  expect(verdicts.get('moulding').reasons).toContainEqual(
    expect.objectContaining({ question: failed.question.number }),
  );
  expect(groupMean([...verdicts.values()])).toEqual({ percent: 88.1, ruleSet: 'workbook', rated: 2 });
  expect(groupMean([])).toBeNull();
});

test('a used step is archived, and returns when its name is added again', async () => {
  await stepAudit([PAINT]);
  await saveGroup({ ...GROUP, steps: [MOULD] });
  expect((await groups())[0].steps).toEqual([
    { ...MOULD, archived: false },
    { ...PAINT, archived: true },
  ]);
  await saveGroup({ ...GROUP, steps: [MOULD, { id: 'new', name: 'Painting' }] });
  expect(activeSteps((await groups())[0])).toEqual([MOULD, PAINT]);
});

test('an unused group is deleted and a used one archived', async () => {
  await saveGroup({ id: 'unused', name: 'Clips', note: '', steps: [{ id: 'clip', name: 'Stamping' }] });
  await stepAudit([MOULD]);
  await deleteGroup('unused');
  await deleteGroup('g');
  expect(await groups()).toMatchObject([{ id: 'g', archived: true }]);
  const none = { productGroupId: null, productGroupName: '', steps: [] };
  expect(offeredChoices(await groups(), none)).toEqual([]);
  await unarchiveGroup('g');
  expect(offeredChoices(await groups(), none)).toEqual([choice(GROUP.steps)]);
});

test('an audit keeps its names, and is offered its steps though they are renamed, archived or unknown', async () => {
  const auditId = await stepAudit([MOULD, PAINT]);
  await saveGroup({
    ...GROUP,
    name: 'Trims',
    steps: [
      { ...MOULD, name: 'Injection' },
      { id: 'x', name: 'Welding' },
    ],
  });
  await deleteGroup('g');
  const stored = choice([MOULD, PAINT]);
  expect((await workbookOf(auditId)).audit).toMatchObject(stored);
  expect(offeredChoices(await groups(), stored)).toEqual([choice([MOULD, PAINT, { id: 'x', name: 'Welding' }])]);
  expect(offeredChoices([], stored)).toEqual([stored]);
});
