import { readTimetable } from '@/domain/auditPlan/timetable';
import { rate } from '@/domain/audits/answer';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { addAudit, freshDevice } from '@/tests/support/device';
import { answerAt, documentAt } from '@/tests/support/reports';

import { loadAuditPlan, saveTimetable } from './auditPlan';

test.each([
  ['8:30 Opening meeting', '8:30', 'Opening meeting'],
  ['9–12 Uhr: Rundgang', '9–12 Uhr', 'Rundgang'],
  ['1 pm to 2:30 pm - Laboratory', '1 pm to 2:30 pm', 'Laboratory'],
  ['12.03.2027 Werk 2', '', '12.03.2027 Werk 2'],
  ['5 whys with the team', '', '5 whys with the team'],
])('the timetable line "%s"', (line, time, item) => {
  expect(readTimetable(`\n${line}\n`)).toEqual([{ time, item, isHeading: false }]);
});

test('the plan lists the evidence of each question in scope once, and nothing of the auditor’s work', async () => {
  await freshDevice();
  const steps = ['Pressing', 'Welding'].map((name) => ({ id: name, name }));
  const auditId = await addAudit({ elements: ['P6.3'], steps });
  await saveTimetable(auditId, 'Day 1:\n8:30 Opening meeting');
  await answerAt(auditId, '6.3.1', { ...rate(4), finding: 'Private suspicion' }, 'Welding');
  await saveNoteText(newNote(auditId), 'Private note');
  await documentAt(auditId, 'Private plan.pdf');

  const { sections } = await loadAuditPlan(auditId, 'en');
  const rows = (id) =>
    sections.find((section) => section.id === id).blocks[0].rows.map((row) => row.map(({ text }) => text));
  expect(rows('timetable')).toEqual([
    ['', 'Day 1'],
    ['8:30', 'Opening meeting'],
  ]);
  expect(rows('documents').map(([topic]) => topic.split(' ')[0])).toEqual(['P6.3', '6.3.1', '6.3.2', '6.3.3']);
  expect(JSON.stringify(sections)).toContain('Welding');
  expect(JSON.stringify(sections)).not.toContain('Private');
});
