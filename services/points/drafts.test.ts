import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { completeAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { addCustomAudit, answerAt, pointAt, slotAt } from '@/tests/support/reports';

import { draftPoints } from './drafts';
import { changePoint } from './points';

const ASSIGNMENT = { owner: ' Plant manager ', dueDate: '2027-03-01' };
const pointsOf = (auditId) => read((sql) => pointsOfAudit(sql, auditId));
const places = async (auditId) => (await pointsOf(auditId)).map(({ seq, questionId }) => `${seq} at ${questionId}`);

beforeEach(freshDevice);

test('every deviation without a point gets one, once, and undo takes back those that were left alone', async () => {
  const auditId = await addAudit();
  await answerAt(auditId, '2.1', rate(10));
  await pointAt(auditId, await answerAt(auditId, '2.2', { ...rate(4), finding: 'No plan' }), 'Make a plan');
  const eight = await answerAt(auditId, '2.3', rate(8));
  await answerAt(auditId, '2.4', { ...rate(0), finding: 'No deputy\n' });

  const drafted = await draftPoints(auditId, ASSIGNMENT, 'de');
  const [, first, second] = await pointsOf(auditId);
  expect(drafted.count).toBe(2);
  expect(first).toMatchObject({ seq: 2, description: eight.question.wording.de.text, status: 'Open' });
  expect(second).toMatchObject({ seq: 3, description: 'No deputy', owner: 'Plant manager', dueDate: '2027-03-01' });
  expect((await draftPoints(auditId, ASSIGNMENT, 'de')).count).toBe(0);

  await changePoint(second.id, { rootCause: 'Never named' });
  await drafted.undo();
  await draftPoints(auditId, ASSIGNMENT, 'de');
  expect(await places(auditId)).toEqual(['1 at 2.2', '3 at 2.4', '4 at 2.3']);
});

test('yellow and red are deviations, and an impossible date drafts nothing', async () => {
  const auditId = await addCustomAudit(3, { scheme: 'traffic' });
  await rateAll(auditId, (_slot, index) => ['green', 'yellow', 'red'][index]);
  await expect(draftPoints(auditId, { owner: '', dueDate: '' }, 'en')).rejects.toMatchObject({
    code: 'common.errors.dateInvalid',
  });
  await draftPoints(auditId, ASSIGNMENT, 'en');
  expect((await pointsOf(auditId)).map(({ seq }) => seq)).toEqual([1, 2]);
});

test('a point from an earlier audit covers a deviation only while it is unfinished', async () => {
  const concept = await addAudit({ kind: 'development', milestone: 'concept' });
  await rateAll(concept);
  for (const number of ['2.1', '2.2']) await pointAt(concept, await slotAt(concept, number), 'Earlier');
  await completeAudit(concept);
  const freeze = await startNextMilestone(concept, translator('en'));
  await changePoint((await pointsOf(freeze))[0].id, { status: 'Done' });
  for (const number of ['2.1', '2.2']) await answerAt(freeze, number, rate(8));
  await draftPoints(freeze, ASSIGNMENT, 'en');
  expect(await places(freeze)).toEqual(['1 at 2.1', '2 at 2.2', '3 at 2.1']);
});
