import { translator } from '@/config/texts';
import { answerOf } from '@/domain/audits/workbook';
import { nextHead } from '@/domain/development/milestones';
import { dueRanges, markNotYetDue } from '@/domain/development/notYetDue';
import { flushDrafts } from '@/services/autosave';
import { auditTotals } from '@/services/audits/auditList';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { photos } from '@/services/db/tables';
import { addPoint } from '@/services/points/points';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { changeAnswersUndoably } from './answers';
import { previewLoss, updateHead } from './editHead';
import { completeAudit, deleteAudit, reopenAudit } from './lifecycle';
import { milestonesOf, startNextMilestone } from './milestones';

const t = translator('en');
const FEASIBILITY = { questionId: '3.2', scope: 'process' };
const point = (description, status = 'Open') => ({ description, owner: 'Quality', dueDate: '2020-01-01', status });
const pointsOf = (id) => read((sql) => pointsOfAudit(sql, id));
const overdue = () => read(async (sql) => (await auditTotals(sql, '2027-01-06')).overduePoints);

let first;
beforeEach(async () => {
  await freshDevice();
  first = await addAudit({ kind: 'development', title: 'Door module', project: 'Falcon', milestone: 'concept' });
});

async function completeWith(id, feasibility) {
  await rateAll(id, ({ key }) => (key === '3.2@process' ? feasibility : 10));
  expect(await completeAudit(id)).toEqual([]);
}

describe('the next milestone', () => {
  test('needs a completed audit', async () => {
    await expect(startNextMilestone(first, t)).rejects.toMatchObject({ code: 'development.errors.notCompleted' });
  });

  test('takes over the head and the earlier answers, prefills nothing, and is made once', async () => {
    await completeWith(first, 4);
    const [second, again] = await Promise.all([startNextMilestone(first, t), startNextMilestone(first, t)]);
    const { audit, answers, earlier } = await workbookOf(second);
    expect(again).toBe(second);
    expect(audit).toMatchObject({
      title: 'Door module, Design freeze',
      milestone: 'designFreeze',
      project: 'Falcon',
      state: 'Draft',
      total: 33,
    });
    expect(audit.history).toMatchObject([
      { id: first, percent: 98.2, grade: 'A', scopeResults: { process: { percent: 95.7 } } },
    ]);
    expect(answers.size).toBe(0);
    expect(earlier.get('3.2@process')).toMatchObject({ rating: 4, finding: 'Gap at 3.2' });
  });

  test('carries unfinished points, which count once whichever audits are deleted', async () => {
    await addPoint(first, FEASIBILITY, point('Finished', 'Done'));
    await addPoint(first, FEASIBILITY, point('Capacity study'));
    await completeWith(first, 4);
    const second = await startNextMilestone(first, t);
    expect(await pointsOf(second)).toMatchObject([
      { seq: 2, description: 'Capacity study', ...FEASIBILITY, origin: { milestone: 'concept' } },
    ]);
    expect((await pointsOf(first))[1].carriedTo).toMatchObject({ milestone: 'designFreeze' });
    expect(await overdue()).toBe(1);

    await completeWith(second, 8);
    const third = await startNextMilestone(second, t);
    await deleteAudit(second);
    expect((await pointsOf(first))[1].carriedTo).toMatchObject({ milestone: 'prototype' });
    expect(await overdue()).toBe(1);
    await deleteAudit(third);
    expect((await pointsOf(first))[1].carriedTo).toBeNull();
    expect(await overdue()).toBe(1);
  });

  test('is not damaged by reopening or deleting the earlier audit, and follows its correction', async () => {
    await completeWith(first, 4);
    const second = await startNextMilestone(first, t);
    const seen = async () => {
      const { audit, earlier } = await workbookOf(second);
      return [audit.history[0].percent, earlier.get('3.2@process').rating];
    };
    await reopenAudit(first);
    await rateAll(first, () => 0);
    expect(await seen()).toEqual([98.2, 4]);
    await completeWith(first, 6);
    expect(await seen()).toEqual([98.8, 6]);
    await deleteAudit(first);
    expect(await seen()).toEqual([98.8, 6]);
    expect((await read((sql) => milestonesOf(sql, first))).map(({ id }) => id)).toEqual([second]);
  });

  test('leaves a completed later audit as it was reported, until that is reopened', async () => {
    await completeWith(first, 4);
    const second = await startNextMilestone(first, t);
    await completeWith(second, 10);
    await reopenAudit(first);
    await completeWith(first, 6);
    expect((await workbookOf(second)).audit.history[0].percent).toBe(98.2);
    await reopenAudit(second);
    await completeWith(second, 10);
    const { audit, earlier } = await workbookOf(second);
    expect([audit.history[0].percent, earlier.get('3.2@process').rating]).toEqual([98.8, 6]);
  });

  test.each([
    ['Door, design freeze', 'designFreeze', 'Door, Prototype', 'prototype'],
    ['Preconcept', 'concept', 'Preconcept, Design freeze', 'designFreeze'],
    ['Door, Launch', 'launch', 'Door, Launch', ''],
    ['Door', 'Gate 4', 'Door', ''],
  ])('is named after “%s”', async (title, milestone, nextTitle, nextMilestone) => {
    const { audit } = await workbookOf(first);
    expect(nextHead({ ...audit, title, milestone }, '2027-03-01', t)).toMatchObject({
      title: nextTitle,
      milestone: nextMilestone,
      date: '2027-03-01',
    });
  });
});

test('removing a track says what is lost, keeps its photos and points, and scores the rest afresh', async () => {
  await rateAll(first, ({ scope }) => (scope === 'process' ? 4 : 10));
  await addPoint(first, FEASIBILITY, point('Capacity study'));
  await addTestPhoto(first, FEASIBILITY);
  const { audit } = await workbookOf(first);
  expect(await previewLoss(first, { ...audit, site: 'Plant 2' })).toBeNull();
  expect(await previewLoss(first, { ...audit, tracks: ['product'] })).toEqual({
    scopes: ['process'],
    elements: [],
    reshaped: [],
    deleted: { answers: 14 },
    kept: { photos: 1, shownPoints: 1 },
  });

  await updateHead(first, { ...audit, tracks: ['product'] });
  expect((await workbookOf(first)).audit).toMatchObject({ total: 19, percent: 100, grade: 'A' });
  expect(await pointsOf(first)).toMatchObject([{ questionId: null, scope: '' }]);
  expect(await read((sql) => photos.select(sql))).toMatchObject([{ questionId: null, inReport: false }]);

  await updateHead(first, audit);
  expect((await workbookOf(first)).audit).toMatchObject({ total: 33, answered: 19 });
});

test('changing to another scheme keeps no answer of the old one', async () => {
  await rateAll(first, () => 10);
  await updateHead(first, { ...(await workbookOf(first)).audit, kind: 'potential', catalogueId: 'potential-2' });
  expect((await workbookOf(first)).audit).toMatchObject({
    total: 35,
    answered: 0,
    grade: null,
    tracks: [],
    project: '',
  });
});

test('“not yet due” marks only the unanswered slots of a range, and can be undone', async () => {
  await rateAll(first, ({ key }) => (key === '4.1@process' ? 8 : undefined));
  const workbook = await workbookOf(first);
  const ranges = dueRanges(workbook, workbook.slotByKey.get('4.2@process'));
  expect(ranges.map(({ element, track, slots }) => [element, track, slots.length])).toEqual([
    ['P4', undefined, 15],
    ['P4', 'process', 8],
    [undefined, 'process', 13],
  ]);
  const { undo } = changeAnswersUndoably(workbook, markNotYetDue(ranges[1]));
  await flushDrafts();
  const marked = await workbookOf(first);
  expect(marked.audit).toMatchObject({ answered: 9, evaluated: 1, percent: 80 });
  expect(answerOf(marked, '4.9@process')).toMatchObject({ notEvaluated: true, notYetDue: true });
  await undo();
  await flushDrafts();
  expect((await workbookOf(first)).audit).toMatchObject({ answered: 1, percent: 80 });
});
