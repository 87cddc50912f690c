import { rate } from '@/domain/audits/answer';
import { changeAnswers } from '@/services/audits/answers';
import { flushDrafts } from '@/services/autosave';

import { addAudit, freshDevice, workbookOf } from '../support/device';
import { addTestPhoto } from '../support/photos';
import { addStepAudit, documentAt, pointAt, sign } from '../support/reports';
import { toJson } from './json';
import { reportInput } from './reportInput';
import reportJob from './reportJob';
import { hasHermes, onHermes } from './runOnHermes';
import signingJob from './signingJob';

const FINDINGS = [
  'Maß ⌀ 12 ± 0,1 → „gesperrt“ ✗; Cafe\u0301 \u200e<b> & 👩‍🔧 🇩🇪\n\uf0b7\tÖl',
  `مصنع النور 12, 東和金型, โรงงาน, उपकरण ${'Spritzgießwerkzeug'.repeat(12)}`,
  'The gate was not trimmed. '.repeat(30),
];

const AUDITS = {
  process: [() => addAudit(), [10, 8, 6, 4, 0, 10, 10]],
  potential: [() => addAudit({ kind: 'potential' }), ['green', 'yellow', 'red']],
  development: [() => addAudit({ kind: 'development' }), [10, 8, 6]],
  'process-step': [() => addStepAudit(3), [10, 10, 8, 4]],
};

(hasHermes || process.env.CI ? describe : describe.skip)('on Hermes, the phone’s engine', () => {
  let run, runSigning;
  beforeAll(
    () => void ([run, runSigning] = ['./reportJob', './signingJob'].map((job) => onHermes(require.resolve(job)))),
  );
  beforeEach(freshDevice);

  test.each(Object.keys(AUDITS))('a %s audit gives the result, pages and CSV that it gives on Node', async (kind) => {
    const [add, ratings] = AUDITS[kind];
    const auditId = await add();
    const { slots } = await workbookOf(auditId);
    const answer = (index) => ({ ...rate(ratings[index % ratings.length]), finding: FINDINGS[index % 9] ?? '' });
    changeAnswers(auditId, new Map(slots.map(({ key }, index) => [key, answer(index)])));
    await flushDrafts();
    await addTestPhoto(auditId, slots[1]);
    await pointAt(auditId, slots[1], 'Trim it', { dueDate: '2027-01-05' });
    for (const name of ['Plan 10.pdf', 'plan 9.pdf']) await documentAt(auditId, name, [slots[1]]);
    await sign(auditId, 'auditee', 'Jo Example');

    for (const language of ['de', 'en']) {
      const input = await reportInput(auditId, language);
      const [there, here] = [run(input).result, reportJob(input)];
      expect(here.pageCount).toBeGreaterThan(3);
      for (const part of Object.keys(here)) expect(toJson(there[part])).toBe(toJson(here[part]));
    }
    const input = await reportInput(auditId, 'en');
    expect(toJson(runSigning(input).result)).toBe(toJson(signingJob(input)));
  });
});
