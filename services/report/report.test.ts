import { translator } from '@/config/texts';
import { NOT_EVALUATED, NOT_YET_DUE, rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { completeAudit, saveSummary } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { placePhoto, setCaption, setInReport } from '@/services/photos/arrange';
import { loadReport } from '@/services/report/exportReport';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { addCustomAudit, addStepAudit, answerAt, documentAt, inkAt, pointAt, slotAt } from '@/tests/support/reports';

import { previewItems } from '@/domain/report/previewItems';

beforeEach(freshDevice);

/** The report's blocks by section, with plain spaces. */
async function blocksOf(auditId, language = 'en') {
  const { sections } = await loadReport(auditId, language);
  const plain = JSON.parse(JSON.stringify(sections).replaceAll('\u00a0', ' '));
  return Object.fromEntries(plain.map(({ id, blocks }) => [id, blocks]));
}

const ofKind = (blocks, kind) => blocks.find((block) => block.kind === kind);
const textsOf = (blocks) => blocks.flatMap(({ text }) => text ?? []);
const rowsOf = ([table]) =>
  table.rows.map((cells) => cells.map(({ text, note }) => (note ? `${text} / ${note}` : text)));
const figuresOf = ([chart]) =>
  Object.fromEntries(chart.rows.map(({ code, lines }) => [code, lines.map(({ figure }) => figure)]));

describe('page one', () => {
  test('has the result, its meaning and why it was lowered', async () => {
    const auditId = await addAudit({ site: 'Plant 2' });
    await rateAll(auditId, ({ question }) => (question.number === '3.2' ? 0 : 10));
    await saveSummary(auditId, 'strengths', 'Tidy plant');
    await completeAudit(auditId);
    const { cover, summary } = await blocksOf(auditId);
    expect(cover[0]).toMatchObject({ subtitle: 'Example Tubes, Plant 2', state: 'Final' });
    // 590 of 600 points.
    expect(ofKind(cover, 'verdict')).toMatchObject({
      grade: { label: 'C' },
      headline: '98.3 % · Not capable',
      basis: 'Workbook rules · All 60 questions evaluated',
      explanation: { headline: 'Lowered from A to C:', reasons: ['Key question 3.2 scored 0.'] },
    });
    expect(ofKind(cover, 'counts').counts.map(({ count }) => count)).toEqual([59, 0, 0, 0, 1]);
    expect(summary[0].parts).toEqual([{ label: 'Strengths', value: 'Tidy plant' }]);
    expect(JSON.stringify(cover)).not.toMatch(/provisional/i);
  });

  test('says that a running audit is provisional, and what it rests on, in the report’s language', async () => {
    const auditId = await addAudit();
    await rateAll(auditId, (_, index) => [10, 8, 6][index]);
    expect(ofKind((await blocksOf(auditId, 'de')).cover, 'verdict')).toMatchObject({
      headline: '80,0 % · Bedingt qualitätsfähig',
      basis: 'Arbeitsbuch-Regeln · 3 von 60 bewertet · vorläufig',
    });
    expect((await loadReport(auditId, 'en')).mail).toEqual({
      subject: 'Audit report - Example Tubes - Brake line series audit - 2027-01-06 (provisional)',
      body: expect.stringContaining('Result: B · 80.0\u00a0%, 3 of 60 evaluated, provisional'),
    });
  });

  test('gives an audit with nothing evaluated no figure', async () => {
    const { cover, elements } = await blocksOf(await addAudit());
    expect(ofKind(cover, 'verdict')).toMatchObject({ grade: { label: '–' }, headline: 'Not rated' });
    expect(new Set(Object.values(figuresOf(elements)).flat())).toEqual(new Set(['–']));
  });
});

test('chart and matrix hold every figure and score, with key questions marked', async () => {
  const auditId = await addAudit();
  await rateAll(auditId, ({ element }) => (element.code === 'P6.3' ? 8 : 10));
  await answerAt(auditId, '6.3.3', { ...NOT_EVALUATED, reason: 'One shift only' });
  const { elements, matrix, notEvaluated } = await blocksOf(auditId);
  // P6 pools 246 of 250 points.
  expect(figuresOf(elements)).toMatchObject({ P2: ['100.0 %'], P6: ['98.4 %'], 'P6.3': ['80.0 %'] });
  expect(elements[0].thresholds.map(({ value }) => value)).toEqual([80, 90]);
  expect(matrix[0].rows.flatMap(({ scores }) => scores)).toHaveLength(60);
  const row = matrix[0].rows.find(({ label }) => label.text.startsWith('P6.3'));
  expect(row.scores.map(({ number, label }) => `${number} ${label}`)).toEqual(['6.3.1 8', '6.3.2* 8', '6.3.3 n/e']);
  expect(row.figure).toMatchObject({ text: '80.0 %', note: '2 of 3 evaluated' });
  expect(rowsOf(notEvaluated)).toEqual([['One shift only', '6.3.3 Shift staffing and cover']]);
});

describe('findings', () => {
  test('come worst first, key questions first among equals, and remarks apart', async () => {
    const auditId = await addAudit();
    await rateAll(auditId, ({ question }) => ({ '2.1': 6, '2.2': 6, '5.3': 0, '7.2': 4, '2.3': 8 })[question.number]);
    await answerAt(auditId, '4.4', rate(4));
    await answerAt(auditId, '3.1', { ...rate(10), finding: 'Exemplary' });
    await answerAt(auditId, '3.3', { finding: 'Seen in passing' });
    const { findings, goodPractice, remarks, mainFindings } = await blocksOf(auditId);
    expect(findings.map(({ title }) => title.split(' ')[0])).toEqual(['5.3', '4.4', '7.2', '2.2', '2.1', '2.3']);
    expect(findings[1].text).toBe('No finding has been recorded yet.');
    expect([textsOf(goodPractice), textsOf(remarks)]).toEqual([['Exemplary'], ['Seen in passing']]);
    expect(rowsOf(mainFindings).map(([score]) => score)).toEqual(['0', '4', '4']);
  });

  test('show a slot’s first four photos, and of the audit’s own only the ticked', async () => {
    const auditId = await addAudit();
    const slot = await answerAt(auditId, '5.3', { ...rate(4), finding: 'Gap' });
    const taken = [];
    for (let count = 0; count < 6; count++) taken.push(await addTestPhoto(auditId, slot));
    const [unticked, ticked] = [await addTestPhoto(auditId, WHOLE_AUDIT), await addTestPhoto(auditId, WHOLE_AUDIT)];
    await setInReport(auditId, ticked.id, true);
    await placePhoto(auditId, taken[5].id, 0);
    await setCaption(auditId, taken[5].id, 'The burr');
    const inOrder = [taken[5], ...taken.slice(0, 5)];

    const all = await blocksOf(auditId);
    expect(all.findings[0].photos.map(({ file }) => file)).toEqual(
      inOrder.slice(0, 4).map((photo) => photo.reportFile),
    );
    expect(all.findings[0].photos[0]).toMatchObject({ label: 'Photo 1', caption: 'The burr' });
    expect(all.findings[0].morePhotos).toBe('2 more photos are not shown.');
    expect(all.photos[0].photos).toMatchObject([{ label: 'Photo 5', file: ticked.reportFile }]);
    expect(JSON.stringify(all)).not.toContain(unticked.reportFile);
    expect((await loadReport(auditId, 'en')).handOver.photos.map(({ largeFile, name }) => [largeFile, name])).toEqual([
      ...inOrder.map(({ file }, index) => [file, `P5 5.3 - ${index < 4 ? `Photo ${index + 1}` : 'further photo'}.jpg`]),
      [ticked.file, 'Audit - Photo 5.jpg'],
    ]);
  });

  test('have their ink, points and documents, and nothing of notes or other audits', async () => {
    const [auditId, otherId] = [await addAudit(), await addAudit()];
    const slot = await answerAt(auditId, '5.3', rate(4));
    const ink = await inkAt(auditId, slot);
    await pointAt(auditId, slot, 'Rate the suppliers');
    await documentAt(auditId, 'Ratings.xlsx', [slot]);
    await documentAt(auditId, 'Agreement.pdf', [slot], null);
    await documentAt(auditId, 'Layout.pdf', [], auditId, true);
    await documentAt(auditId, 'Private phase-out plan.pdf');
    await documentAt(auditId, 'Private global.pdf', [], null);
    await documentAt(otherId, 'Private other.pdf');
    const note = newNote(auditId);
    await saveNoteText(note, 'Private note');
    const noteInk = await inkAt(auditId, { noteId: note.id });

    const all = await blocksOf(auditId);
    expect(all.findings[0]).toMatchObject({
      text: '',
      inks: [{ file: ink }],
      points: [{ label: 'Open point 1', text: 'Rate the suppliers' }],
      references: [{ label: 'Documents', value: 'Ratings.xlsx, Agreement.pdf' }],
    });
    expect(rowsOf(all.documents)).toEqual([
      ['Agreement.pdf', '5.3'],
      ['Layout.pdf', '–'],
      ['Ratings.xlsx', '5.3'],
    ]);
    expect(JSON.stringify(all)).not.toMatch(new RegExp(`Private|${noteInk}`));
  });
});

test('a development audit has its tracks, its gaps, and from the second milestone its trend', async () => {
  const first = await addAudit({ kind: 'development', project: 'G70', milestone: 'concept', date: '2026-05-04' });
  await rateAll(first, () => 8);
  await pointAt(first, await slotAt(first, '3.2', 'process'), 'Review again', { dueDate: '2020-01-01' });
  await completeAudit(first);
  expect((await blocksOf(first)).trend).toBeUndefined();
  const second = await startNextMilestone(first, translator('en'));
  await rateAll(second, ({ scope }) => (scope === 'product' ? 10 : 8));
  await answerAt(second, '3.2', { ...rate(4), finding: 'Not reviewed' }, 'process');
  await answerAt(second, '4.9', NOT_YET_DUE, 'process');
  await answerAt(second, '4.1', { evidence: { 0: 'missing', 1: 'seen' } }, 'product');

  const all = await blocksOf(second);
  // Process: 36 points of 50 in P3, and 100 of 130 in all. The audit: 56 + 120 + 100 of 320.
  expect(rowsOf(all.tracks)).toEqual([
    ['Product development', '100.0 %', 'A'],
    ['Process development', '76.9 % / 13 of 14 evaluated', 'C'],
  ]);
  expect(figuresOf(all.elements)).toEqual({ P2: ['80.0 %'], P3: ['100.0 %', '72.0 %'], P4: ['100.0 %', '80.0 %'] });
  expect(all.findings[0].tags).toBe('Process development · Key question · Repeated deviation');
  expect(rowsOf(all.missingEvidence)).toEqual([
    ['4.1 FMEA and its actions / Product development', expect.stringMatching(/^Design FMEA[^\n]*$/)],
  ]);
  expect(rowsOf(all.notYetDue)).toEqual([['Not yet due', '4.9 Handover for launch / Process development']]);
  expect(
    ofKind(all.cover, 'counts')
      .counts.slice(5)
      .map(({ label, count }) => [label, count]),
  ).toEqual([['Not yet due', 1]]);
  expect(ofKind(all.cover, 'keyFacts').facts[0].value).toMatch(/^1\D+1 overdue$/);
  expect(rowsOf(all.trend).map((row) => row.at(-1))).toEqual(['B · 80.0 %', 'C · 86.3 % / 32 of 33 evaluated']);
  expect(rowsOf(all.changes)[0]).toEqual(['3.2 Feasibility reviewed / Process development', '8', '4', 'Worse']);
  expect(textsOf(all.cover)).toContain('Last milestone, Concept: B · 80.0 %. Scores since then: 12 better, 1 worse.');
  expect(rowsOf(all.points)[0]).toEqual([
    '1',
    'Review again / From Concept (4 May 2026), no. 1',
    '3.2 / Process development',
    '–',
    '1 Jan 2020',
    'Overdue / Open',
  ]);
  const [carried] = rowsOf((await blocksOf(first)).points);
  expect([carried[1], carried[5]]).toEqual([expect.stringContaining('Carried to Design freeze'), 'Overdue / Open']);
});

describe('a process-step audit', () => {
  test('has each step’s result and the mean of the rated steps', async () => {
    const auditId = await addStepAudit(3);
    await rateAll(auditId, ({ scope }, index) => (scope === 's1' ? 10 : index === 26 ? 8 : undefined));
    const { cover, steps, matrix } = await blocksOf(auditId);
    expect(rowsOf(steps)).toEqual([
      ['Step 1', '100.0 %', 'A'],
      ['Step 2', '80.0 % / 1 of 26 evaluated', 'B'],
      ['Step 3', '–', '–'],
      ['Product group average / Brake lines', '90.0 %', ''],
    ]);
    expect(ofKind(cover, 'verdict').basis).toContain('Product group average: 90.0 %');
    expect(matrix.map(({ caption }) => caption)).toEqual(['Step 1', 'Step 2', 'Step 3']);
    const { sections } = await loadReport(auditId, 'en');
    expect(sections.find(({ id }) => id === 'elements').intro).toMatch(/^All steps together/);
  });

  test('with 50 steps keeps page one short, and still prints every reason and score', async () => {
    const auditId = await addStepAudit(50);
    await rateAll(auditId, ({ question }) => (question.number === '6.3.1' ? 0 : 10));
    const { cover, reasons, matrix } = await blocksOf(auditId);
    expect(ofKind(cover, 'verdict').explanation.reasons.slice(4)).toEqual([
      'P6.3 (Step 5) is at 66.7 %, below 70 %.',
      '45 more reasons are listed under “Why the grade was lowered”.',
    ]);
    expect(reasons).toHaveLength(50);
    expect(matrix.flatMap(({ rows }) => rows.flatMap(({ scores }) => scores))).toHaveLength(1300);
    const tableRows = previewItems((await loadReport(auditId, 'en')).sections)
      .filter(({ key }) => key.startsWith('steps:'))
      .map(({ block }) => block.rows.length);
    expect(tableRows).toEqual([8, 8, 8, 8, 8, 8, 3]);
  });
});

test('the rules printed are those of the catalogue', async () => {
  const rules = async (auditId) => textsOf((await blocksOf(auditId)).rules).join(' ');
  expect(await rules(await addAudit())).toMatch(/below 80 % lowers the grade.*not an official or licensed/);
  const undowngraded = await rules(await addCustomAudit(3, { downgrade: false }));
  expect(undowngraded).toContain('downgrading switched off');
  expect(undowngraded).not.toContain('lowers the grade');
  expect(await rules(await addAudit({ kind: 'potential' }))).toMatch(/^(?!.*Grade A).*Yellow if more than 20 %/);
});

test('under traffic lights the chart counts the lights', async () => {
  const auditId = await addCustomAudit(4, { scheme: 'traffic' });
  await rateAll(auditId, (_, index) => (index === 0 ? 'yellow' : 'green'));
  const { cover, elements } = await blocksOf(auditId);
  expect(ofKind(cover, 'verdict')).toMatchObject({ grade: { label: 'Yellow' }, headline: 'Approved with conditions' });
  expect(elements[0]).toMatchObject({ scale: 'count', rows: [{ lines: [{ bars: [{ value: 3 }, { value: 1 }] }] }] });
});
