import { NOT_EVALUATED, NOT_YET_DUE, rate } from '@/domain/audits/answer';
import { setInReport } from '@/services/photos/arrange';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { answerAt, inkAt, pointAt } from '@/tests/support/reports';

import { takeLastLook } from './lastLook';
import { completeAudit } from './lifecycle';

let auditId;
const doubts = async () =>
  (await takeLastLook(auditId)).doubts.map(({ kind, slot, count }) => `${kind} ${slot?.question.number ?? count}`);
const numbersIn = async (code) =>
  (await workbookOf(auditId)).slots
    .filter(({ element }) => element.code === code)
    .map(({ question }) => question.number);

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
});

test('each doubt is listed with its place, and none blocks', async () => {
  await rateAll(auditId);
  await answerAt(auditId, '2.1', { ...rate(8), finding: ' ' });
  await answerAt(auditId, '2.2', { ...rate(6), finding: 'No plan', flagged: true });
  await answerAt(auditId, '2.3', NOT_EVALUATED);
  await addTestPhoto(auditId);
  expect(await doubts()).toEqual(['unsortedPhotos 1', 'noPoint 2.2', 'noRemark 2.1', 'noReason 2.3', 'bookmark 2.2']);
  expect(await completeAudit(auditId)).toEqual([]);
});

test('an audit in which all that is seen to is clean', async () => {
  await rateAll(auditId);
  await inkAt(auditId, await answerAt(auditId, '2.1', { ...rate(8), finding: '' }));
  await pointAt(auditId, await answerAt(auditId, '2.2', { ...rate(6), finding: 'No plan' }), 'Make a plan');
  await answerAt(auditId, '2.3', { ...NOT_EVALUATED, reason: 'No such process' });
  for (const number of await numbersIn('P3')) await answerAt(auditId, number, NOT_YET_DUE);
  await setInReport(auditId, (await addTestPhoto(auditId)).id, true);
  expect(await takeLastLook(auditId)).toEqual({ gaps: [], doubts: [] });
});

test('too few evaluated questions lead into the thin element, under the workbook rules too', async () => {
  await answerAt(auditId, '2.1', { ...NOT_EVALUATED, reason: 'No project' });
  expect(await doubts()).toEqual([]);
  await rateAll(auditId);
  for (const number of ['2.1', ...(await numbersIn('P5'))]) {
    await answerAt(auditId, number, { ...NOT_EVALUATED, reason: 'No time' });
  }
  expect(await doubts()).toEqual(['fewEvaluated 5.1']);
});
