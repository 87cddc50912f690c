import { translator } from '@/config/texts';
import { NOT_EVALUATED } from '@/domain/audits/answer';
import { slotKey } from '@/domain/audits/slots';
import { lastAskedIn } from '@/domain/followUps/lastTime';
import { NO_EDITS } from '@/domain/photos/edits';
import { picturesIn } from '@/domain/report/edition';
import { read, write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { fileStore } from '@/services/device/fileStore';
import { saveEdits } from '@/services/editor/saveEdits';
import { changePoint, revisePoint } from '@/services/points/points';
import { verifyPoint } from '@/services/points/verify';
import { loadReport } from '@/services/report/exportReport';
import { importFrom, mergeFrom, packageBytes } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { devices } from '@/tests/support/devices';
import { addDocuments, textsIn } from '@/tests/support/documents';
import { mark } from '@/tests/support/marks';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { addCustomAudit, addStepAudit, answerAt, inkAt, pointAt, sign } from '@/tests/support/reports';
import { unzipped } from '@/tests/support/zips';
import { today } from '@/utils/dates';

import { earlierExhibits } from './earlierExhibits';
import { updateHead } from './editHead';
import { startFollowUp } from './followUps';
import { completeAudit, deleteAudit, reopenAudit } from './lifecycle';
import { startNextMilestone } from './milestones';

const t = translator('en');
const at = (questionId) => ({ questionId, scope: '' });
const auditOf = async (id) => (await workbookOf(id)).audit;
const keysOf = async (id) => (await workbookOf(id)).slots.map(({ key }) => key);
const pointsOf = (id) => read((sql) => pointsOfAudit(sql, id));
const changeHead = async (id, change) => updateHead(id, { ...(await auditOf(id)), ...change });
const follow = (id, scope = 'whole') => startFollowUp(id, scope, t);

/** Completes the audit with these scores by question number, and 10 elsewhere. */
async function finish(id, scores = {}) {
  await rateAll(id, ({ question }) => scores[question.number] ?? 10);
  expect(await completeAudit(id)).toEqual([]);
  return id;
}

/** By section: its paragraphs, and its table rows with their cells and notes joined. */
async function reportOf(id) {
  const lines = ({ kind, text, advice, tags, rows }) =>
    kind === 'table'
      ? rows.map((row) =>
          row
            .flatMap((cell) => [cell.text, cell.note])
            .filter(Boolean)
            .join(' | '),
        )
      : (tags ?? text ?? advice ?? []);
  const { sections } = await loadReport(id, 'en');
  return Object.fromEntries(
    sections.map((section) => [section.id, section.blocks.flatMap(lines).map((line) => line.replace(/\s/g, ' '))]),
  );
}

let first;
beforeEach(async () => {
  await freshDevice();
  first = await addAudit({ title: 'Tubes', date: '2026-03-02', elements: ['P5'], auditors: 'R. Weber' });
});

describe('starting a follow-up', () => {
  test.each([
    [
      'process',
      () =>
        addAudit({
          ruleSet: 'vda',
          elements: ['P3', 'P6.2'],
          tracks: ['process'],
          steps: [{ id: 's', name: 'Welding' }],
        }),
    ],
    ['potential', () => addAudit({ kind: 'potential' })],
    ['development', () => addAudit({ kind: 'development', milestone: 'prototype', project: 'Falcon' })],
    ['processStep', () => addStepAudit(3)],
    ['generic', () => addCustomAudit(6)],
  ])('of a %s audit takes over its head, and no score', async (kind, add) => {
    const [good, poor] = kind === 'potential' ? ['green', 'yellow'] : [10, 8];
    for (const scope of ['whole', 'deviations']) {
      await freshDevice();
      const id = await add();
      await rateAll(id, (_, index) => (index % 4 === 1 && index < 12 ? poor : good));
      await completeAudit(id);
      const before = await workbookOf(id);
      const { audit, slots, answers, earlier } = await workbookOf(await follow(id, scope));
      const { organisation, catalogueId, ruleSet, elements, tracks, steps, milestone, project, title } = before.audit;
      expect(audit).toMatchObject({
        kind,
        organisation,
        catalogueId,
        ruleSet,
        elements,
        tracks,
        steps,
        milestone,
        project,
      });
      expect(audit).toMatchObject({ title: `Follow-up audit: ${title}`, date: today(), state: 'Draft', grade: null });
      expect(answers.size).toBe(0);
      expect(slots).toEqual(
        before.slots.filter(({ key }) => scope === 'whole' || before.answers.get(key).rating === poor),
      );
      expect(earlier.get(before.slots[1].key).rating).toBe(poor);
      await rateAll(audit.id, () => good);
      await completeAudit(audit.id);
      expect((await reportOf(audit.id)).repeated).toEqual(['No deviation was found again.']);
    }
  });

  test('needs a completed audit and something to ask, and happens once', async () => {
    await expect(follow(first)).rejects.toMatchObject({ code: 'followUps.errors.notCompleted' });
    await finish(first);
    await expect(follow(first, 'deviations')).rejects.toMatchObject({ code: 'followUps.errors.noDeviations' });
    expect(new Set(await Promise.all([follow(first), follow(first)])).size).toBe(1);
  });

  test('gives it the documents as its own, and cites none of them', async () => {
    await addDocuments(first, { 'Control plan.txt': 'Issue 4' }, { slot: at('5.1') });
    const texts = await textsIn(first);
    const second = await follow(await finish(first));
    expect(JSON.stringify(await loadReport(second, 'en'))).not.toContain('Control plan.txt');
    const packages = [await packageBytes(first), await packageBytes(second)];
    await freshDevice();
    for (const bytes of packages) await importFrom(bytes);
    await deleteAudit(first);
    await restartApp();
    expect(JSON.stringify(texts)).toContain('Issue 4');
    expect(await textsIn(second)).toEqual(texts);
  });

  test('after one of only the deviations, shows each question as it was last asked', async () => {
    const second = await follow(await finish(first, { 5.1: 4, 5.2: 6, 5.3: 8 }), 'deviations');
    await rateAll(second, ({ questionId }) => (questionId === '5.1' ? 8 : 10));
    await answerAt(second, '5.3', NOT_EVALUATED);
    await completeAudit(second);
    const narrow = await follow(second, 'deviations');
    expect(await keysOf(narrow)).toEqual(['5.1@', '5.3@']);
    await deleteAudit(narrow);

    const third = await follow(second);
    const lastTime = async () => {
      const { audit, earlier } = await workbookOf(third);
      return ['5.1@', '5.4@'].flatMap((key) => [earlier.get(key).rating, lastAskedIn(audit, key).id]);
    };
    expect(await auditOf(third)).toMatchObject({ title: 'Follow-up audit 2: Tubes', total: 7 });
    expect(await lastTime()).toEqual([8, second, 10, first]);
    await reopenAudit(first);
    await finish(first, { 5.4: 8 });
    expect(await lastTime()).toEqual([8, second, 8, first]);
    expect(JSON.stringify(await loadReport(third, 'en'))).toContain('is from the latest audit that did');
  });

  test('leaves the next milestone its whole scope and its title', async () => {
    const concept = await addAudit({ kind: 'development', title: 'Door, concept', milestone: 'concept' });
    const again = await finish(await follow(await finish(concept, { 3.2: 4 }), 'deviations'));
    const next = await startNextMilestone(again, t);
    expect(await auditOf(next)).toMatchObject({ title: 'Door, Design freeze', total: 33 });
    expect((await reportOf(next)).trend.map((row) => row.split(' | ')[0])).toEqual([
      'Concept',
      'Concept, Follow-up audit',
      'Design freeze',
    ]);
  });
});

describe('the points in a follow-up', () => {
  test('include finished ones, until they have been found effective', async () => {
    await pointAt(first, at('5.1'), 'Accepted', { status: 'Done' });
    await pointAt(first, at('5.1'), 'Verified at the desk', { status: 'Done', effect: 'effective' });
    const second = await follow(await finish(first));
    expect(await pointsOf(second)).toMatchObject(Array(2).fill({ status: 'Done', questionId: '5.1' }));
    expect(await pointsOf(await follow(await finish(second)))).toMatchObject([{ description: 'Accepted' }]);
  });

  test('go back to their question when it is asked after all', async () => {
    await pointAt(first, at('5.2'), 'At a 10');
    const second = await follow(await finish(first, { 5.1: 6 }), 'deviations');
    expect((await pointsOf(second)).map(slotKey)).toEqual(['@']);
    await changeHead(second, { onlySlots: null });
    expect((await pointsOf(second)).map(slotKey)).toEqual(['5.2@']);
  });

  test('are verified with one call, a second time too, and that can be undone', async () => {
    const failed = {
      effect: 'ineffective',
      verifiedOn: '2026-06-01',
      verifiedBy: 'A colleague',
      verifiedHow: 'Records',
    };
    await pointAt(first, at('5.1'), 'Gauge', failed);
    const second = await follow(await finish(first));
    const [{ id }] = await pointsOf(second);
    await write((sql) => revisePoint(sql, id, { status: 'Done' }, { party: 'supplier' }));
    const before = await pointsOf(first);
    const fresh = { verifiedOn: today(), verifiedBy: 'R. Weber', verifiedHow: 'Checked on site' };
    for (const [effect, status, claim] of [
      ['ineffective', 'Open', 'rejected'],
      ['effective', 'Done', 'accepted'],
    ]) {
      const { undo } = await verifyPoint(id, second, effect, t);
      expect(await pointsOf(first)).toMatchObject([{ effect, status, claim, ...fresh }]);
      await undo();
      expect(await pointsOf(first)).toEqual(before);
    }
  });

  test.each([
    ['ours', { effect: 'effective', status: 'Done' }],
    ['theirs', { effect: 'ineffective', status: 'Open' }],
  ])('that two devices verified differently get the status of the chosen side: %s', async (side, expected) => {
    const on = await devices('Lead');
    const earlier = await addAudit({ elements: ['P5'] });
    await pointAt(earlier, at('5.1'), 'Gauge');
    const second = await follow(await finish(earlier));
    const [[{ id }], sent] = [await pointsOf(second), await packageBytes(second)];
    await verifyPoint(id, second, 'effective', t);
    await on('Second');
    await importFrom(sent);
    await verifyPoint(id, second, 'ineffective', t);
    const returned = await packageBytes(second);
    await on('Lead');
    await mergeFrom(returned, () => side);
    expect(await pointsOf(second)).toMatchObject([expected]);
  });

  test('return to their questions when another device widens the scope', async () => {
    const on = await devices('Lead');
    const earlier = await addAudit({ elements: ['P5'] });
    await pointAt(earlier, at('5.1'), 'Gauge');
    const second = await follow(await finish(earlier, { 5.2: 8 }), 'deviations');
    const sent = await packageBytes(second);
    await on('Second');
    await importFrom(sent);
    await changeHead(second, { onlySlots: null });
    const returned = await packageBytes(second);
    await on('Lead');
    expect(await pointsOf(second)).toMatchObject([{ questionId: null }]);
    await mergeFrom(returned);
    expect(await pointsOf(second)).toMatchObject([at('5.1')]);
  });
});

describe('the earlier audit’s photos and handwriting', () => {
  let second, photo;
  beforeEach(async () => {
    await addTestPhoto(first, at('5.1'));
    [photo] = await photosOf(first);
    await inkAt(first, at('5.1'));
    await pointAt(first, at('5.1'), 'Gauge');
    await changePoint((await pointsOf(first))[0].id, {}, { auditId: first, photoIds: [photo.id] });
    second = await finish(await follow(await finish(first, { 5.1: 4 })), { 5.1: 4 });
    await sign(second, 'leadAuditor', 'R. Weber');
  });
  const shown = () => read((sql) => earlierExhibits(sql, first));

  test('are shown, and enter none of the follow-up’s exports', async () => {
    const { photos, inks } = await shown();
    expect([photos.get('5.1@').length, inks.get('5.1@').length]).toEqual([1, 1]);
    const [signature, ...others] = picturesIn(await loadReport(second, 'en'));
    const packed = Object.keys(await unzipped(await packageBytes(second))).filter((name) => /^media\/./.test(name));
    expect([others, packed]).toEqual([[], [`media/${signature.file}`]]);
  });

  test('follow a black-out, and go with their audit', async () => {
    await reopenAudit(first);
    await saveEdits(photo.id, { ...NO_EDITS, marks: [mark('blackout', [0, 0, 100, 100])] });
    const files = await fileStore.list();
    expect(files).toContain((await shown()).photos.get('5.1@')[0].thumbFile);
    expect([photo.file, photo.reportFile, photo.thumbFile].filter((file) => files.includes(file))).toEqual([]);
    await deleteAudit(first);
    expect(await shown()).toBeNull();
    expect((await workbookOf(second)).earlier.get('5.1@')).toMatchObject({ rating: 4, finding: 'Gap at 5.1' });
  });
});

describe('the report of a follow-up', () => {
  test('has the trend, why a grade was lowered, what was found again, and which actions worked', async () => {
    await pointAt(first, at('5.4'), 'No check', { correctiveAction: 'Check each lot', status: 'Done' });
    await pointAt(first, at('5.1'), 'No approval');
    await pointAt(first, null, 'No plan');
    // 58 of 70 is a B, and 5.4 is a key question.
    const second = await follow(await finish(first, { 5.1: 8, 5.4: 0 }));
    const [check, approval] = await pointsOf(second);
    await verifyPoint(check.id, second, 'ineffective', t);
    await verifyPoint(approval.id, second, 'effective', t);
    const report = await reportOf(await finish(second, { 5.2: 8, 5.4: 6 }));
    expect(report.cover.slice(1)).toEqual([
      'Last audit, 2 Mar 2026: C · 82.9 %. Scores since then: 2 better, 1 worse.',
      'Repeated deviations: 1. Actions on earlier points: 1 effective, 1 not effective, 1 not verified.',
    ]);
    expect(report.auditTrend).toEqual([
      expect.stringMatching(/^Tubes \| .*B to C.*5\.4.* \| 2 Mar 2026 \| C · 82\.9 %$/),
      expect.stringMatching(/^Follow-up audit \| this audit \| .* \| A · 91\.4 %$/),
    ]);
    expect(report.repeated).toEqual([expect.stringMatching(/^5\.4 .* \| 0 \| 6 \| Gap at 5\.4$/)]);
    expect(report.findings).toEqual(['Key question · Repeated deviation', '']);
    expect(report.actions).toEqual([
      expect.stringMatching(
        /^1 \| No check \| 5\.4 \| Check each lot \| Checked on site \| R\. Weber, .* \| Not effective \| Open$/,
      ),
      expect.stringMatching(/^2 .* Effective \| Done$/),
      '3 | No plan | – | – | Not verified | Open',
    ]);

    await sign(second, 'leadAuditor', 'R. Weber');
    await verifyPoint(check.id, await follow(second), 'effective', t);
    expect((await reportOf(second)).actions).toEqual(report.actions);
  });

  test('of only the deviations compares those alone', async () => {
    const second = await follow(await finish(first, { 5.1: 4, 5.2: 8 }), 'deviations');
    const { cover, auditTrend } = await reportOf(await finish(second, { 5.1: 8, 5.2: 8 }));
    expect(cover[0]).toContain('no grade for the whole scope');
    expect(cover[0]).not.toMatch(/capable|requirements are/i);
    expect(cover[1]).toMatch(
      /B · 88\.6 %\..* cannot be compared .*other scope.* 2 answers scored both times went from 60\.0 % to 80\.0 %/,
    );
    expect(auditTrend).toEqual([
      expect.stringContaining('Not comparable: other scope'),
      expect.stringContaining('selected questions only'),
    ]);
    const { csv, mail } = await loadReport(second, 'en');
    for (const text of [csv, mail.body]) expect(text).toContain('selected questions only');
    const unrelated = await addAudit({ elements: ['P5'], date: '2099-01-01' });
    expect((await reportOf(unrelated)).cover.at(-1)).toBe('Last result here: B · 88.6 % (Process audit, 2 Mar 2026).');
  });

  test('under other rules scores last time’s answers by them', async () => {
    const second = await follow(await finish(first, { 5.1: 4 }));
    await changeHead(second, { ruleSet: 'vda' });
    const { cover, auditTrend } = await reportOf(await finish(second));
    expect(cover[1]).toMatch(/91\.4 %\..* cannot be compared .*Workbook rules.* went from 91 % to 100 %/);
    expect(auditTrend[0]).toContain('Not comparable: Workbook rules');
  });

  test.each([true, false])('and of a milestone knows other tracks (copy of database 1: %s)', async (isOld) => {
    const next = await startNextMilestone(await finish(await addAudit({ kind: 'development' })), t);
    if (isOld) await write((sql) => sql.run(`UPDATE audits SET history = json_remove(history, '$[0].comparisonKey')`));
    expect((await reportOf(next)).trend[0]).not.toContain('Not comparable');
    await changeHead(next, { tracks: ['product'] });
    expect((await reportOf(next)).trend[0]).toContain('Not comparable: other scope');
  });
});
