import { rate } from '@/domain/audits/answer';
import { agendaOf } from '@/domain/meeting/agenda';
import { read } from '@/services/db/database';
import { readExhibits } from '@/services/db/reportRows';
import { pointEvents } from '@/services/db/tables';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { answerAt, inkAt, pointAt } from '@/tests/support/reports';

import { agreePoint } from './agree';

beforeEach(freshDevice);

const exhibitsOf = (auditId) => read((sql) => readExhibits(sql, auditId));

test('the closing meeting takes the worst deviation first, and has nothing private', async () => {
  const auditId = await addAudit();
  await rateAll(auditId, ({ question }) => ({ '2.1': 8, '5.3': 0, '7.2': 6 })[question.number] ?? 10);
  await answerAt(auditId, '3.1', { ...rate(10), finding: 'Exemplary' });
  await pointAt(auditId, null, 'Send the certificate');
  const note = newNote(auditId);
  await saveNoteText(note, 'Private note');
  const hidden = ['Private', await inkAt(auditId, { noteId: note.id }), (await addTestPhoto(auditId)).file];

  const agenda = agendaOf(await workbookOf(auditId), await exhibitsOf(auditId));
  expect(agenda.map(({ kind, topic }) => topic?.slot.question.number ?? kind).join(' ')).toBe(
    'result strengths 5.3 7.2 2.1 points end',
  );
  expect(hidden.filter((word) => JSON.stringify(agenda).includes(word))).toEqual([]);
});

test('the closing meeting has handwritten praise, and ends with what still lacks a point', async () => {
  const auditId = await addAudit();
  await inkAt(auditId, await answerAt(auditId, '3.1', rate(10)));
  await pointAt(auditId, await answerAt(auditId, '2.1', rate(8)), 'Name a deputy');
  await answerAt(auditId, '2.2', rate(8));
  const agenda = agendaOf(await workbookOf(auditId), await exhibitsOf(auditId));
  expect(agenda[1]).toMatchObject({ kind: 'strengths', praised: [{ slot: { number: '3.1' } }] });
  expect(agenda.at(-1)).toMatchObject({ deviations: 2, withoutPoint: 1 });
});

test('text, owner and date, stored as they are typed, are one line of the history', async () => {
  const auditId = await addAudit();
  await pointAt(auditId, null, 'Send the certificate');
  const before = await read((sql) => pointEvents.select(sql));
  const agree = agreePoint((await exhibitsOf(auditId)).points[0].id);
  for (const change of [{ description: 'Renew it' }, { owner: 'Q' }, { owner: 'Quality' }, { dueDate: '2027-02-01' }])
    await agree(change);
  expect((await exhibitsOf(auditId)).points).toMatchObject([
    { description: 'Renew it', owner: 'Quality', dueDate: '2027-02-01' },
  ]);
  expect(await read((sql) => pointEvents.select(sql))).toHaveLength(before.length + 1);
});
