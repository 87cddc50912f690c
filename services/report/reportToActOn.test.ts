import { translator } from '@/config/texts';
import { NOT_EVALUATED, NOT_YET_DUE, rate } from '@/domain/audits/answer';
import { slotLabel } from '@/domain/audits/labels';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { addPoint } from '@/services/points/points';
import { incomingFile } from '@/tests/standIns/picker';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto, plainPicture } from '@/tests/support/photos';
import { answerAt, pointAt } from '@/tests/support/reports';

import { loadReport } from './exportReport';
import { setLogo } from './logo';

beforeEach(freshDevice);

const blocksOf = async (auditId) =>
  Object.fromEntries((await loadReport(auditId, 'en')).sections.map(({ id, blocks }) => [id, blocks]));
const rowsOf = ([table]) => table.rows.map((cells) => cells.map(({ text }) => text));
const ENTRY = { description: 'Mend it', owner: '', dueDate: null, status: 'Open' };

test('where numbers restart, report and screens name a question with its element', async () => {
  const elements = ['A', 'B'].map((code) => ({
    id: code,
    code,
    title: `Area ${code}`,
    questions: [{ id: `${code}1`, number: '1', text: 'Is it clean?', info: '', keywords: [], isStar: false }],
  }));
  const catalogue = await saveCatalogue({
    name: '5S',
    language: 'en',
    scheme: 'score0to10',
    downgrade: true,
    elements,
  });
  const auditId = await addAudit({ kind: 'generic', catalogueId: catalogue.id });
  await rateAll(auditId, () => 6);
  const { audit, slots } = await workbookOf(auditId);
  for (const slot of slots) await pointAt(auditId, slot, 'Sweep');

  const { findings, points } = await blocksOf(auditId);
  const names = ['A/1 Is it clean?', 'B/1 Is it clean?'];
  expect(findings.map(({ title }) => title)).toEqual(names);
  expect(rowsOf(points).map((row) => row[2])).toEqual(['A/1', 'B/1']);
  expect(slots.map((slot) => slotLabel(audit, slot, translator('en'), 'en'))).toEqual(names);
});

test('each point is printed with its own photos, and none takes all the room', async () => {
  const auditId = await addAudit();
  const slot = await answerAt(auditId, '5.3', { ...rate(4), finding: 'Two gaps' });
  const photos = [];
  for (let count = 0; count < 5; count++) photos.push(await addTestPhoto(auditId, slot));
  const [ids, files] = [photos.map(({ id }) => id), photos.map(({ reportFile }) => reportFile)];
  await addPoint(auditId, slot, ENTRY, ids.slice(0, 4));
  await addPoint(auditId, slot, ENTRY, ids.slice(4));
  const [finding] = (await blocksOf(auditId)).findings;
  expect(finding.points.map((point) => point.photos.map(({ file }) => file))).toEqual([files.slice(0, 3), [files[4]]]);
  expect(finding.morePhotos).toBe('One more photo is not shown.');
});

test('evidence that was seen is printed once: with its finding, or else in a list', async () => {
  const auditId = await addAudit();
  await answerAt(auditId, '6.4.2', { ...rate(10), evidence: { 1: 'seen' } });
  expect(rowsOf((await blocksOf(auditId)).evidenceSeen)[0][1]).toBe('Traceable calibration certificates');
  await answerAt(auditId, '6.4.2', rate(8));
  const { findings, evidenceSeen } = await blocksOf(auditId);
  expect(findings[0].references).toEqual([{ label: 'Evidence seen', value: 'Traceable calibration certificates' }]);
  expect(evidenceSeen).toBeUndefined();
});

test('both tracks share the matrix’s columns, and equal reasons a row after the action list', async () => {
  const auditId = await addAudit({ kind: 'development' });
  await answerAt(auditId, '4.9', NOT_YET_DUE, 'product');
  await answerAt(auditId, '4.9', { ...NOT_EVALUATED, reason: 'No time' }, 'process');
  await answerAt(auditId, '2.1', { ...NOT_EVALUATED, reason: 'no time ' });
  const all = await blocksOf(auditId);
  const ninth = all.matrix[0].rows.slice(-2).map(({ scores }) => `${scores[8].number} ${scores[8].label}`);
  expect(ninth).toEqual(['4.9 n/d', '4.9 n/e']);
  expect(rowsOf(all.notEvaluated)).toEqual([['no time', '2.1, 4.9 (Process development)']]);
  expect(Object.keys(all).join(' ')).toMatch(/points.* notYetDue notEvaluated/);
});

test('a logo that is no picture is refused, and the earlier one stays', async () => {
  await setLogo(await incomingFile('Logo.jpg', await plainPicture('#004488', 120, 40)));
  await expect(setLogo(await incomingFile('Logo.png', Buffer.from('no picture')))).rejects.toHaveProperty('code');
  expect((await blocksOf(await addAudit())).cover[0].logo).toMatchObject({ width: 120, height: 40 });
});
