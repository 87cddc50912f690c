import fc from 'fast-check';

import { translator } from '@/config/texts';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { originLabel } from '@/domain/points/labels';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { deletePoint } from '@/services/points/deletePoint';
import { addPoint, changePoint, setPointStatus } from '@/services/points/points';
import { verifyPoint } from '@/services/points/verify';
import { importFrom, packageBytes, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';

import { auditCounts } from './auditCounts';
import { auditTotals } from './auditList';
import { updateHead } from './editHead';
import { startFollowUp } from './followUps';
import { completeAudit, deleteAudit, reopenAudit } from './lifecycle';
import { startNextMilestone } from './milestones';

const t = translator('en');
const TODAY = '2027-01-06';
const PROCESS_SLOT = { questionId: '3.2', scope: 'process' };

const raise = (auditId, description, status = 'Open', place = WHOLE_AUDIT) =>
  addPoint(auditId, place, { description, owner: '', dueDate: '2020-01-01', status });
const pointsOf = (id) => read((sql) => pointsOfAudit(sql, id));
const listOf = async (id) =>
  (await pointsOf(id)).map(({ seq, description, status }) => `${seq} ${description} ${status}`);
const overdue = () => read(async (sql) => (await auditTotals(sql, TODAY)).overduePoints);
const changeHead = async (id, change) => updateHead(id, { ...(await workbookOf(id)).audit, ...change });

/** Leaves a deviation for a follow-up to ask. */
async function finish(id) {
  if ((await workbookOf(id)).audit.state !== 'Completed') await rateAll(id, (_, index) => (index === 0 ? 8 : 10));
  await completeAudit(id);
  return id;
}

const next = async (id) => startNextMilestone(await finish(id), t);

let concept;
async function startProject() {
  await freshDevice();
  concept = await addAudit({ kind: 'development', title: 'Door module', milestone: 'concept' });
}
beforeEach(startProject);

test('a point that is raised or reopened late reaches the next milestone, and outlives its audit', async () => {
  await raise(concept, 'Gauge', 'Done');
  const freeze = await next(concept);
  await raise(freeze, 'Tool');
  await reopenAudit(concept);
  await raise(concept, 'Plan');
  await setPointStatus((await pointsOf(concept))[0].id, 'Open');
  await deleteAudit(concept);
  expect(await listOf(freeze)).toEqual(['1 Gauge Open', '2 Tool Open', '3 Plan Open']);
});

test('a point that was finished stays so when that milestone is deleted', async () => {
  await raise(concept, 'Gauge');
  const freeze = await next(concept);
  await setPointStatus((await pointsOf(freeze))[0].id, 'Done');
  const prototype = await next(freeze);
  await deleteAudit(freeze);
  expect([await listOf(concept), await listOf(prototype), await overdue()]).toEqual([['1 Gauge Done'], [], 0]);
});

test('a point names the audit that raised it, as that was last corrected', async () => {
  await raise(concept, 'Gauge');
  const preSeries = await next(await next(await next(concept)));
  await reopenAudit(concept);
  await changeHead(concept, { date: '2026-09-15' });
  await deleteAudit(concept);
  expect(originLabel((await pointsOf(preSeries))[0], t, 'en')).toBe('From Concept (15 Sep 2026), no. 1');
});

test('removing a track moves the point only in that audit', async () => {
  await raise(concept, 'Gauge', 'Open', PROCESS_SLOT);
  const freeze = await next(concept);
  await changeHead(freeze, { tracks: ['product'] });
  expect([await pointsOf(concept), await pointsOf(freeze)]).toMatchObject([[PROCESS_SLOT], [WHOLE_AUDIT]]);
});

test('the first milestone keeps its type while it has a later one', async () => {
  const freeze = await next(concept);
  await reopenAudit(concept);
  await expect(changeHead(concept, { kind: 'process' })).rejects.toMatchObject({
    code: 'development.errors.kindFixed',
  });
  await deleteAudit(freeze);
  await changeHead(concept, { kind: 'process' });
});

test('a package opens alone, and its points join those of a package that comes later', async () => {
  await raise(concept, 'Gauge');
  const freeze = await next(concept);
  const early = await packageBytes(concept);
  await changePoint((await pointsOf(freeze))[0].id, { description: 'Calibrate the gauge', status: 'Done' });
  const late = await packageBytes(freeze);
  for (const packages of [
    [late, early],
    [early, late],
  ]) {
    await freshDevice();
    for (const bytes of packages) await importFrom(bytes);
    expect([await listOf(concept), await listOf(freeze)]).toEqual(Array(2).fill(['1 Calibrate the gauge Done']));
  }
  await freshDevice();
  await importFrom(late);
  expect(originLabel((await pointsOf(freeze))[0], t, 'en')).toBe('From Concept (6 Jan 2027), no. 1');
  expect((await workbookOf(freeze)).audit.history).toMatchObject([{ percent: 99.4 }]);
});

const STATUSES = ['Open', 'InProgress', 'Done'];
const PLACES = [WHOLE_AUDIT, PROCESS_SLOT, { questionId: '2.1', scope: '' }];
const ACTIONS = {
  raise: (id, _point, roll) => raise(id, `Point ${roll}`, STATUSES[roll % 3], PLACES[roll % 4]),
  status: (_id, point, roll) => point && setPointStatus(point.id, STATUSES[roll % 3]),
  remove: (_id, point) => point && deletePoint(point.id),
  removeAndUndo: async (_id, point) => point && (await deletePoint(point.id)).undo(),
  next,
  followUp: async (id, _point, roll) => startFollowUp(await finish(id), roll % 3 ? 'deviations' : 'whole', t),
  verify: (id, point) => point && verifyPoint(point.id, id, 'effective', t),
  askAll: (id) => reopenAudit(id).then(() => changeHead(id, { onlySlots: null })),
  reopen: reopenAudit,
  deleteAudit: (id) => deleteAudit(id),
  replace: async (id) => importFrom(await packageBytes(id), 'replace'),
  keepBoth: async (id) => importFrom(await packageBytes(id), 'keepBoth'),
};

async function expectAligned() {
  const { audits, openPoints, shownPoints } = storedState().rows;
  const unfinished = openPoints.filter(({ status }) => status !== 'Done');
  let counted = 0;
  for (const audit of audits) {
    counted += (await read((sql) => auditCounts(sql, audit.id, TODAY))).overduePoints;
    const own = await pointsOf(audit.id);
    expect(new Set(own.map(({ seq }) => seq)).size).toBe(own.length);
    const due = own.filter(({ status }) => status !== 'Done').map(({ id }) => id);
    for (const later of audits.filter((other) => other.seriesId === audit.seriesId)) {
      if (JSON.parse(later.history).length <= JSON.parse(audit.history).length) continue;
      expect((await pointsOf(later.id)).map(({ id }) => id)).toEqual(expect.arrayContaining(due));
    }
  }
  expect([counted, await overdue()]).toEqual([unfinished.length, unfinished.length]);
  expect(new Set(shownPoints.map(({ pointId }) => pointId)).size).toBe(openPoints.length);
}

test('nothing done to one audit loses, doubles or revives a point that another shows', async () => {
  const names = [...Object.keys(ACTIONS), 'raise', 'raise', 'next', 'followUp', 'followUp', 'status'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(999)), { minLength: 15, maxLength: 25 });
  const property = fc.asyncProperty(steps, async (chosen) => {
    await startProject();
    for (const [name, roll] of chosen) {
      const { audits, shownPoints } = storedState().rows;
      if (audits.length === 0) return;
      const { id } = audits[roll % audits.length];
      const own = await pointsOf(id);
      const point = own[roll % own.length];
      const standing = async (auditId) =>
        (await pointsOf(auditId)).map(({ id, originId, seq, status }) => ({ id, originId, seq, status }));
      const others = audits.filter((audit) => name !== 'deleteAudit' || audit.id !== id);
      const before = await Promise.all(others.map((audit) => standing(audit.id)));

      await ACTIONS[name](id, point, roll);

      const status = { status: STATUSES[roll % 3], verify: 'Done' }[name];
      for (const [at, audit] of others.entries()) {
        const kept = before[at]
          .filter((one) => name !== 'remove' || one.id !== point?.id)
          .map((one) => (status && one.id === point?.id ? { ...one, status } : one));
        const found = await standing(audit.id);
        expect(found).toEqual(['raise', 'status'].includes(name) ? expect.arrayContaining(kept) : kept);
        expect(found.length).toBeLessThanOrEqual(shownPoints.filter((row) => row.auditId === audit.id).length + 1);
      }
      await expectAligned();
    }
  });
  await fc.assert(property, { seed: 12, numRuns: 20 });
}, 60_000);
