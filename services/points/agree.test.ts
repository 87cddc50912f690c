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

test('owner and date, stored as they are typed, are one line of the history', async () => {
  const auditId = await addAudit();
  await pointAt(auditId, null, 'Send the certificate');
  const before = await read((sql) => pointEvents.select(sql));
  const agree = agreePoint((await exhibitsOf(auditId)).points[0].id);
  for (const change of [{ owner: 'Q' }, { owner: 'Quality' }, { dueDate: '2027-02-01' }]) await agree(change);
  expect((await exhibitsOf(auditId)).points).toMatchObject([{ owner: 'Quality', dueDate: '2027-02-01' }]);
  expect(await read((sql) => pointEvents.select(sql))).toHaveLength(before.length + 1);
});
