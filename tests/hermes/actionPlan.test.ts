import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { planPoints } from '@/services/actionPlan/planPoints';
import { read } from '@/services/db/database';

import { addAudit, freshDevice, workbookOf } from '../support/device';
import { pointAt } from '../support/reports';
import { filledIn } from '../support/supplier';
import actionPlanJob from './actionPlanJob';
import { hasHermes, onHermes } from './runOnHermes';

(hasHermes || process.env.CI ? test : test.skip)(
  'an action plan is written and read on Hermes as on Node',
  async () => {
    await freshDevice();
    const auditId = await addAudit();
    for (const text of ['Maß ⌀ 12\n東和 👩‍🔧', '=Cafe\u0301'])
      await pointAt(auditId, WHOLE_AUDIT, text, { dueDate: '2027-03-28' });
    const input = { workbook: await workbookOf(auditId), points: await read((sql) => planPoints(sql, auditId)) };
    const run = onHermes(require.resolve('./actionPlanJob'));

    const cells = { 1: { Owner: 'Łucja', Status: 'Läuft' }, 2: { 'Due date': '15. März 2027' } };
    const reply = new Uint8Array(await filledIn(run(input).result, cells));
    const { result } = run({ ...input, reply });
    expect(result.offers.flat().map(({ after }) => after)).toEqual(['Łucja', 'InProgress', '2027-03-15']);
    expect(result).toEqual(await actionPlanJob({ ...input, reply }));
  },
);
