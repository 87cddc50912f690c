import { translator } from '@/config/texts';
import { NOT_YET_DUE } from '@/domain/audits/answer';
import { changeAnswer } from '@/services/audits/answers';
import { completeAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { flushDrafts } from '@/services/autosave';
import { addPoint } from '@/services/points/points';
import { addAudit, rateAll } from '@/tests/support/device';

const CAPACITY = 'The capacity study leaves out the second shift; no cycle time was measured.';

async function doorModule() {
  const first = await addAudit({
    kind: 'development',
    title: 'Door module, Concept',
    organisation: 'Example Plastics',
    site: 'Plant 2',
    date: '2026-09-15',
    project: 'Door module',
    partNumber: 'DM-4410',
    milestone: 'concept',
    productionStart: '2027-11-01',
  });
  await rateAll(first, ({ key, scope }, index) =>
    key === '3.2@process' ? 4 : scope === 'process' || index % 4 === 0 ? 8 : 10,
  );
  changeAnswer(first, '3.2@process', { finding: 'No capacity study yet; the quote assumes three shifts.' });
  changeAnswer(first, '4.7@process', NOT_YET_DUE);
  const point = {
    description: 'Measure the cycle time on both shifts',
    owner: 'Production engineering',
    dueDate: '2026-12-15',
    status: 'Open' as const,
  };
  await addPoint(first, { questionId: '3.2', scope: 'process' }, point);
  await completeAudit(first);

  const second = await startNextMilestone(first, translator('en'));
  await rateAll(second, ({ key, scope, element }, index) => {
    if (index > 26) return undefined;
    if (key === '3.2@process') return 6;
    return scope === 'process' && element.code === 'P3' ? 8 : 10;
  });
  changeAnswer(second, '3.2@process', { finding: CAPACITY, evidence: { 0: 'seen', 1: 'missing', 2: 'seen' } });
  await flushDrafts();
  return second;
}

/** A development project at its second milestone, a completed process audit and a potential analysis to come. */
export async function addExampleAudits() {
  const development = await doorModule();
  const process = await addAudit({ site: 'Main works', date: '2026-12-14' });
  await rateAll(process, (_, index) => (index === 33 ? 6 : index % 4 === 1 ? 8 : 10));
  await completeAudit(process);
  const potential = await addAudit({
    kind: 'potential',
    title: 'New casting supplier',
    organisation: 'Example Foundry',
    date: '2026-12-20',
  });
  return { development, process, potential };
}
