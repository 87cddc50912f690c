import { translator } from '@/config/texts';
import { chooseTarget, countChosen, decisionsOf, firstChoices, tickAll } from '@/domain/actionPlan/choices';
import { planPaper } from '@/domain/actionPlan/planPaper';
import { rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { writeCsv } from '@/domain/csv/writeCsv';
import { startFollowUp } from '@/services/audits/followUps';
import { completeAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { documentsIn } from '@/services/documents/documentRows';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { deletePoint } from '@/services/points/deletePoint';
import { changePoint, judgeClaim } from '@/services/points/points';
import { loadReport } from '@/services/report/exportReport';
import { undoInAudit } from '@/services/transfer/auditUndo';
import { makeHandOver } from '@/services/transfer/handOver';
import { incomingFile } from '@/tests/standIns/picker';
import { bytesOf, importFrom, packageBytes, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { answerAt, pointAt, sign, slotAt } from '@/tests/support/reports';
import { filledIn, tableOf } from '@/tests/support/supplier';
import { unzipped } from '@/tests/support/zips';

import { applyPlan } from './applyPlan';
import { loadPlan, planWorkbookFile } from './exportPlan';
import { openIfPlan, openPlan } from './openPlan';
import { planPoints } from './planPoints';

const ID = 'Row ID (do not change)';
const CAUSES = { 1: { 'Root cause': 'No schedule' }, 2: { 'Root cause': 'No trainer' } };

let auditId;
const points = (id = auditId) => read((sql) => planPoints(sql, id));
const causes = async (id?) => (await points(id)).map(({ rootCause }) => rootCause);
const sent = async (language = 'en', id = auditId) => bytesOf(await planWorkbookFile(await loadPlan(id, language)));
const open = async (bytes, at = auditId) => openPlan(await incomingFile('Reply.xlsx', bytes), at);
const documentCount = async () => (await read((sql) => documentsIn(sql, auditId))).length;
const cautions = ({ review }) => review.rows.flatMap(({ offers }) => offers.map(({ caution }) => caution));

async function takeBack(bytes, choose = (choices, _review) => choices, at = auditId) {
  const plan = await open(bytes, at);
  if (plan.error) throw plan.error;
  await applyPlan(plan, decisionsOf(choose(firstChoices(plan.review), plan.review)));
  return plan;
}

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit({ actionPlanDue: '2027-01-20' });
  await answerAt(auditId, '6.2.3', { ...rate(4), finding: 'The gauge is out of date' });
  await pointAt(auditId, await slotAt(auditId, '6.2.3'), 'Calibrate the gauge', { owner: 'QM', dueDate: '2027-02-01' });
  await pointAt(auditId, WHOLE_AUDIT, '=Train the\nnight shift', { owner: '', dueDate: null });
  await pointAt(auditId, WHOLE_AUDIT, 'Label the bins', { owner: '', dueDate: null });
});

describe('going out', () => {
  test('the workbook names audit and deadline, has a row a point, and holds no private note', async () => {
    await saveNoteText(newNote(auditId), 'Secret');
    const table = await tableOf(await sent());
    expect(table.head.flat().join()).toMatch(/Brake line series audit.*Example Tubes.*return it by 20 Jan 2027/);
    expect(table.rows).toHaveLength(3);
    expect(table.rows[0]).toMatchObject({
      'No.': 1,
      Question: expect.stringMatching(/^6\.2\.3 /),
      Score: 4,
      Finding: 'The gauge is out of date',
      Deviation: 'Calibrate the gauge',
      Owner: 'QM',
      'Due date': new Date('2027-02-01'),
      Status: 'Open',
    });
    expect(JSON.stringify(table)).not.toContain('Secret');
  });

  test('the hand-over holds it in the report’s language, and its numbers then count as sent', async () => {
    expect((await points()).map((point) => point.sent)).toEqual([0, 0, 0]);
    const files = await unzipped(bytesOf(await makeHandOver({ auditId, language: 'de', documentIds: [] })));
    const name = Object.keys(files).find((path) => /^Maßnahmenplan - .*\.xlsx$/.test(path));
    await takeBack(await filledIn(files[name], { 2: { Ursache: 'Kein Trainer', Status: 'in Bearbeitung' } }));
    expect(await points()).toMatchObject([
      { sent: 1 },
      { rootCause: 'Kein Trainer', status: 'InProgress' },
      { sent: 1 },
    ]);
  });

  test('a follow-up’s finding goes out with the earlier point that stands for it', async () => {
    await pointAt(auditId, await slotAt(auditId, '6.2.3'), 'Clean the gauge', { status: 'Done' });
    await rateAll(auditId);
    await completeAudit(auditId);
    const followUp = await startFollowUp(auditId, 'whole', translator('en'));
    await answerAt(followUp, '6.2.3', { ...rate(0), finding: 'Now three gauges are out of date' });
    const { rows } = await tableOf(await sent('en', followUp));
    expect(rows.map((row) => row.Finding || '')).toEqual(['Now three gauges are out of date', '', '', '']);
  });

  test('a rejected "done" is named until the point is done after all', async () => {
    await takeBack(await filledIn(await sent(), { 1: { Status: 'Done' } }));
    const [{ id }] = await points();
    const verification = async () => (await loadPlan(auditId, 'en')).lines[0].verification;
    await judgeClaim(id, 'rejected', 'No certificate');
    expect(await verification()).toBe('“Done” rejected: No certificate');
    await changePoint(id, { status: 'Done' });
    expect(await verification()).toBe('');
  });

  test('later work shows in the PDF, and leaves the signed report as it is', async () => {
    await rateAll(auditId);
    await completeAudit(auditId);
    await sign(auditId, 'leadAuditor', 'Ada');
    const signed = await loadReport(auditId, 'en');
    await takeBack(await filledIn(await sent(), { 1: { 'Root cause': 'No schedule', Status: 'Done' } }));
    await judgeClaim((await points())[0].id, 'rejected', 'No certificate');
    const printed = JSON.stringify(planPaper(await loadPlan(auditId, 'en')));
    expect(printed).toMatch(/As of .*Root cause: No schedule.*rejected: No certificate/);
    expect(await loadReport(auditId, 'en')).toEqual(signed);
    await undoInAudit(auditId);
    expect(await loadReport(auditId, 'en')).toEqual(signed);
  });
});

describe('coming back', () => {
  test('answers are stored as the supplier’s, "done" is a claim, the file is kept, and undo takes all back', async () => {
    const cells = { ...CAUSES, 3: { Owner: 'Łucja', 'Due date': new Date('2027-03-28'), Status: 'Done' } };
    const reply = await filledIn(await sent(), cells);
    const before = await points();
    await takeBack(reply);
    expect(await points()).toMatchObject([
      { rootCause: 'No schedule', events: [{ party: 'supplier', source: 'Reply.xlsx' }] },
      { rootCause: 'No trainer' },
      { owner: 'Łucja', dueDate: '2027-03-28', status: 'Open', claim: 'pending' },
    ]);
    expect(await documentCount()).toBe(1);

    await undoInAudit(auditId);
    expect([await points(), await documentCount()]).toEqual([before, 0]);
    await takeBack(reply, (choices) => choices.slice(1, 2));
    expect(await causes()).toEqual(['', 'No trainer', '']);
  });

  test('the same file twice changes nothing, also after the auditor rejected its "done"', async () => {
    const reply = await filledIn(await sent(), { ...CAUSES, 3: { 'Due date': 'asap', Status: 'Done' } });
    await takeBack(reply);
    expect((await open(reply)).review.rows).toEqual([]);
    await judgeClaim((await points())[2].id, 'rejected');
    const stored = storedState();
    await takeBack(reply);
    expect(storedState()).toEqual(stored);

    await takeBack(await filledIn(await sent(), { 3: { Status: 'Done' } }));
    expect((await points())[2].claim).toBe('pending');
  });

  test('an empty cell deletes nothing, and the auditor’s columns and verification stay', async () => {
    await changePoint((await points())[1].id, { effect: 'effective' });
    const cells = {
      1: { Owner: null, 'Due date': ' ', Status: null, Score: 10, Deviation: 'All is well' },
      2: { Status: 'Open', 'Auditor’s verification': 'Not needed' },
    };
    const reply = await filledIn(await sent(), cells);
    const before = await points();
    const { review } = await takeBack(reply, (choices) => tickAll(choices, true));
    expect(review.rows.map(({ refusals }) => refusals.map(({ column }) => column))).toEqual([
      ['deviation', 'score'],
      ['verification', 'status'],
    ]);
    expect(await points()).toEqual(before);
  });

  test('the auditor’s newer work gives way only to a tick, and not at all to a cell that was left alone', async () => {
    const reply = await filledIn(await sent(), { 1: { Owner: 'Plant manager' } });
    await changePoint((await points())[0].id, { owner: 'Ms Roth', dueDate: '2027-05-01', description: 'Reworded' });
    expect(cautions(await takeBack(reply))).toEqual(['changed']);
    expect((await points())[0].owner).toBe('Ms Roth');
    await takeBack(reply, (choices) => tickAll(choices, true));
    expect((await points())[0]).toMatchObject({ owner: 'Plant manager', dueDate: '2027-05-01' });
  });

  test('an older file does not overwrite a newer one, whether it was imported before or not', async () => {
    const original = await sent();
    const first = await filledIn(original, CAUSES);
    await takeBack(first);
    await takeBack(await filledIn(await sent(), { 1: { 'Root cause': 'No owner' } }));
    expect(cautions(await takeBack(first))).toEqual(['older']);
    expect(cautions(await takeBack(await filledIn(original, { 1: { 'Root cause': 'Unknown' } })))).toEqual([
      'answered',
    ]);
    expect(await causes()).toEqual(['No owner', 'No trainer', '']);
  });

  test('what is no clear day or status is never guessed, and stays in the history', async () => {
    const cells = {
      1: { 'Due date': 'CW 14', Status: '50 %' },
      2: { 'Due date': '03/04/2027' },
      3: { 'Due date': '3.4.27' },
    };
    await takeBack(await filledIn(await sent(), cells), ([one, two, three]) => [
      one,
      { ...two, day: two.offers[0].readings[0] },
      three,
    ]);
    const [one, two, three] = await points();
    expect(one).toMatchObject({
      dueDate: '2027-02-01',
      status: 'Open',
      events: [{ changes: [{ to: 'CW 14' }, { to: '50 %' }] }],
    });
    expect(two).toMatchObject({ dueDate: '2027-03-04', events: [{ party: 'supplier' }, { party: 'auditor' }] });
    expect(three.dueDate).toBe('2027-04-03');
  });

  test('"asap" over a day that the auditor has set since is shown again, once', async () => {
    const offered = async (bytes) => (await takeBack(bytes)).review.rows.flatMap(({ offers }) => offers);
    const first = await filledIn(await sent(), { 1: { 'Due date': 'asap' } });
    await takeBack(first);
    await changePoint((await points())[0].id, { dueDate: '2027-03-01' });
    expect(await offered(first)).toEqual([]);
    const second = await filledIn(await sent(), { 1: { 'Due date': 'asap' } });
    expect(await offered(second)).toMatchObject([{ before: '2027-03-01', text: 'asap' }]);
    expect(await offered(second)).toEqual([]);
  });

  test('an added row that is undone and imported again stays one point in the follow-up', async () => {
    await rateAll(auditId);
    await completeAudit(auditId);
    const followUp = await startFollowUp(auditId, 'whole', translator('en'));
    const reply = await filledIn(await sent(), {}, ({ rows }) => rows.push({ Deviation: 'No scanner', Owner: 'IT' }));
    const asNew = ([{ source }], review) => [chooseTarget(source, 'new', review)];
    await takeBack(reply, asNew);
    await undoInAudit(auditId);
    await takeBack(reply, asNew);
    for (const id of [auditId, followUp]) {
      expect((await points(id)).slice(3)).toMatchObject([{ seq: 4, description: 'No scanner', owner: 'IT' }]);
    }
  });

  test('another device takes the answers to a plan that it did not send', async () => {
    const packed = await packageBytes(auditId);
    const reply = await filledIn(await sent(), CAUSES);
    await freshDevice();
    expect((await open(reply, null)).error.code).toBe('actionPlan.errors.unknownAudit');
    await importFrom(packed);
    await takeBack(reply, undefined, null);
    expect(await causes()).toEqual(['No schedule', 'No trainer', '']);
  });

  test('nothing is applied once a reviewed point has changed', async () => {
    const plan = await open(await filledIn(await sent(), CAUSES));
    await changePoint((await points())[1].id, { rootCause: 'Mine' });
    const stored = storedState();
    await expect(applyPlan(plan, decisionsOf(firstChoices(plan.review)))).rejects.toThrow('outdated');
    expect(storedState()).toEqual(stored);
  });
});

describe('matching rows', () => {
  const without = (table, ...names) => (table.columns = table.columns.filter((name) => !names.includes(name)));

  test.each(
    Object.entries({
      'rows sorted': ({ rows }) => rows.reverse(),
      'rows sorted without the hidden column': ({ rows }) => {
        const ids = rows.map((row) => row[ID]);
        rows.reverse().forEach((row, at) => (row[ID] = ids[at]));
      },
      'rows numbered anew': ({ rows }) => rows.reverse().forEach((row, at) => (row['No.'] = at + 1)),
      'a row deleted and an empty one added': ({ rows }) => rows.splice(2, 1) && rows.unshift({}),
      'columns moved and added': ({ columns }) => columns.reverse().splice(2, 0, 'Cost'),
      'a title on top': ({ head }) => head.unshift(['Our reply', 'Status'], []),
      'no hidden column': (table) => without(table, ID),
      'no hidden column and no head': (table) => without(table, ID) && (table.head = []),
      'only numbers under the head': (table) => without(table, ID, 'Deviation'),
    }),
  )('%s', async (_name, change) => {
    await pointAt(await addAudit({ title: 'Another' }), WHOLE_AUDIT, 'Something else');
    await takeBack(await filledIn(await sent(), CAUSES, change), undefined, null);
    expect(await causes()).toEqual(['No schedule', 'No trainer', '']);
  });

  test.each(['de', 'en'])('a CSV with the delimiter of %s', async (language) => {
    const { head, columns, rows } = await tableOf(
      await filledIn(await sent(), { ...CAUSES, 1: { 'Due date': '15.03.2027' } }),
    );
    const cells = [...head, columns, ...rows.map(Object.values)].map((row) => row.map((cell) => cell ?? ''));
    await takeBack(writeCsv(cells, language, { guardFormulas: false }));
    expect(await points()).toMatchObject([{ dueDate: '2027-03-15' }, { rootCause: 'No trainer' }, {}]);
  });

  test('added, doubled and orphaned rows wait for the auditor', async () => {
    const reply = await filledIn(await sent(), { ...CAUSES, 3: { Owner: 'Stores' } }, ({ rows }) =>
      rows.push({ ...rows[0], 'Root cause': 'No budget' }, { 'No.': 4, 'Corrective action': 'Buy a scanner' }),
    );
    await deletePoint((await points())[2].id);
    const { review } = await takeBack(reply);
    expect(review.rows.map(({ doubt }) => doubt)).toEqual(['gone', 'added', 'twice', 'twice', null]);
    expect(await causes()).toEqual(['', 'No trainer']);

    await takeBack(reply, (choices, again) =>
      choices.map(({ source }) => chooseTarget(source, source.doubt === 'added' ? 'new' : source.point, again)),
    );
    expect(await points()).toMatchObject([
      { rootCause: 'No schedule\nNo budget' },
      {},
      { seq: 4, correctiveAction: 'Buy a scanner' },
    ]);
    expect((await open(reply)).review.rows.map(({ doubt }) => doubt)).not.toContain('added');
  });

  test('bare numbers in a file that names no audit are asked about', async () => {
    const { review } = await open('No.;Root cause\n1;No schedule');
    expect(review.rows).toMatchObject([{ doubt: 'numberOnly', point: { seq: 1 } }]);
    expect(countChosen(firstChoices(review))).toBe(0);
  });

  test('another audit’s plan is known for that, also where its rows read the same', async () => {
    const other = await addAudit({ title: 'Another' });
    await pointAt(other, WHOLE_AUDIT, 'Calibrate the gauge');
    for (const change of [() => {}, (table) => without(table, ID)]) {
      const plan = await open(await filledIn(await sent('en', other), CAUSES, change));
      expect(plan).toMatchObject({ isElsewhere: true, audit: { id: other } });
    }
  });
});

describe('refusals', () => {
  test.each(
    Object.entries({
      'spreadsheets.errors.damaged': async () => (await sent()).subarray(0, 2000),
      'actionPlan.errors.tooLarge': () => Buffer.alloc(5 * 1024 * 1024 + 1),
      'actionPlan.errors.tooManyRows': () => `No.,Owner\n${'1,QM\n'.repeat(2001)}`,
      'actionPlan.errors.textTooLong': () => `No.,Owner\n1,${'x'.repeat(20_001)}`,
      'actionPlan.errors.noHeader': () => 'Part,Price\n1,2',
      'actionPlan.errors.noRows': () => 'No.,Owner',
      'actionPlan.errors.isPdf': () => '%PDF-1.7',
      'actionPlan.errors.columnTwice': () => 'No.,Owner,owner\n1,A,B',
      'actionPlan.errors.misquoted': () => 'No.,Owner\n1,"A\n2,B',
      'actionPlan.errors.shifted': async () =>
        `No.,Owner,${ID}\n1,Roth,Eva,${(await tableOf(await sent())).rows[0][ID]}`,
      'catalogues.errors.notUtf8': () => Buffer.from('No.,Owner\n1,Müller', 'latin1'),
    }),
  )('%s', async (code, content) => expect((await open(await content())).error.code).toBe(code));

  test('among other files, only a plan of this app is taken for one', async () => {
    const among = async (name, content) => openIfPlan(await incomingFile(name, content), null);
    expect((await among('x.xlsx', await sent())).audit.id).toBe(auditId);
    expect(await among('Their own list.csv', 'No.,Owner\n1,QM')).toBeNull();
    expect(await among('Broken.xlsx', 'PK\x03\x04')).toBeNull();
    expect((await among('Action plan - Tubes.xlsx', 'PK\x03\x04')).error.code).toBe('spreadsheets.errors.damaged');
  });
});
