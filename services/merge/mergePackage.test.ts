import { readFileSync } from 'node:fs';
import path from 'node:path';

import { translator } from '@/config/texts';
import { decisionsOf, firstChoices } from '@/domain/actionPlan/choices';
import { rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { describeConflict } from '@/domain/merge/describeConflict';
import { changesLabel, consequencesOf } from '@/domain/merge/describeOutcome';
import { applyPlan } from '@/services/actionPlan/applyPlan';
import { loadPlan, planWorkbookFile } from '@/services/actionPlan/exportPlan';
import { openPlan } from '@/services/actionPlan/openPlan';
import { updateHead } from '@/services/audits/editHead';
import { startFollowUp } from '@/services/audits/followUps';
import { completeAudit, reopenAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { read, write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { readSignedEdition } from '@/services/db/reportRows';
import { linkDocument } from '@/services/documents/links';
import { deleteDocuments, moveDocuments, renameDocument } from '@/services/documents/manageDocuments';
import { saveEdits } from '@/services/editor/saveEdits';
import { removeSignature } from '@/services/ink/signatures';
import { deleteNote, newNote, saveNoteText } from '@/services/notes/notes';
import { deletePhotos, setCaption } from '@/services/photos/arrange';
import { deletePoint } from '@/services/points/deletePoint';
import { changePoint, judgeClaim, setPointStatus } from '@/services/points/points';
import { verifyPoint } from '@/services/points/verify';
import { undoInAudit } from '@/services/transfer/auditUndo';
import { previewArchive } from '@/services/transfer/preview';
import { disk } from '@/tests/standIns/disk';
import { incomingFile } from '@/tests/standIns/picker';
import {
  backupBytes,
  bytesOf,
  importFrom,
  mergeFrom,
  packageBytes,
  restoreFrom,
  storedState,
  withArchive,
} from '@/tests/support/archives';
import { addAudit, rateAll, workbookOf } from '@/tests/support/device';
import { devices, roundTrip } from '@/tests/support/devices';
import { addDocuments, documentNamed, textsIn } from '@/tests/support/documents';
import { editsWith, mark } from '@/tests/support/marks';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { decode, greyPicture } from '@/tests/support/pixels';
import { release1Sample } from '@/tests/support/released';
import { answerAt, inkAt, pointAt, sign, slotAt } from '@/tests/support/reports';
import { filledIn } from '@/tests/support/supplier';
import { rezipped, withManifest, withSql } from '@/tests/support/zips';

const t = translator('en');

let on, auditId;
beforeEach(async () => {
  on = await devices('Lead');
  auditId = await addAudit();
});

const rows = () => storedState().rows;
const editHead = async (change) => updateHead(auditId, { ...(await workbookOf(auditId)).audit, ...change });
const pointsOf = (id = auditId) => read((sql) => pointsOfAudit(sql, id));
const numbered = async (id?) => (await pointsOf(id)).map(({ seq, description }) => `${seq} ${description}`);
const signedReport = (versionId?) => read((sql) => readSignedEdition(sql, auditId, 'en', versionId));

const asked = ({ pair, conflicts }) =>
  conflicts.map((conflict) => {
    const { subject, aspect, ours, theirs } = describeConflict(pair, conflict, 'en');
    return [subject, aspect, `${ours.authors}: ${ours.text}`, `${theirs.authors}: ${theirs.text}`];
  });

async function completeAndSign(role = 'leadAuditor') {
  await rateAll(auditId);
  await completeAudit(auditId);
  await sign(auditId, role, role);
}

const fromSecond = (work, withNotes?) => roundTrip(on, auditId, work, withNotes);

async function mergeBack() {
  const bytes = await packageBytes(auditId);
  await on('Second');
  return mergeFrom(bytes);
}

test('what only one side changed is taken in without a question, and an undo takes it out again', async () => {
  const [kept, unwanted] = [await addTestPhoto(auditId), await addTestPhoto(auditId)];
  const bytes = await fromSecond(async () => {
    await answerAt(auditId, '2.1', rate(8));
    await setCaption(auditId, kept.id, 'Press 4');
    await deletePhotos(auditId, [unwanted.id]);
    await editHead({ site: 'Plant 2' });
  });
  await answerAt(auditId, '2.1', { finding: 'No deputy' });
  await answerAt(auditId, '2.2', rate(10));
  const before = storedState();

  const merged = await mergeFrom(bytes);
  expect(merged.conflicts).toEqual([]);
  expect(changesLabel(merged, t)).toBe(
    'From the package: the audit’s details, 1 answer, 1 photo\nDeleted, as in the package: 1 photo',
  );
  expect(rows()).toMatchObject({
    audits: [{ site: 'Plant 2', percent: 90, searchText: expect.stringContaining('plant 2') }],
    answers: [{ rating: 8, finding: 'No deputy' }, { rating: 10 }],
    photos: [{ caption: 'Press 4' }],
  });
  expect(changesLabel(await mergeFrom(bytes), t)).toBe('Nothing in this audit changes.');
  await undoInAudit(auditId);
  expect(storedState()).toEqual(before);
  await mergeFrom(bytes, () => 'theirs');
  expect(rows()).toMatchObject({ audits: [{ site: 'Plant 2', percent: 90 }], photos: [{ caption: 'Press 4' }] });
});

test('what both changed is asked with its authors, and nothing happens until it is decided', async () => {
  const note = newNote(auditId);
  await saveNoteText(note, 'Night shift');
  const bytes = await fromSecond(async () => {
    await answerAt(auditId, '2.1', { ...rate(6), finding: 'No plan' });
    await inkAt(auditId, { noteId: note.id });
  });
  await answerAt(auditId, '2.1', { ...rate(8), finding: 'No deputy' });
  await deleteNote(note);
  const before = storedState();
  await expect(mergeFrom(bytes)).rejects.toMatchObject({ code: 'merge.errors.undecided' });
  expect(storedState()).toEqual(before);

  const question = expect.stringMatching(/^2\.1 /);
  expect(asked(await mergeFrom(bytes, ({ both }) => (both ? 'both' : 'theirs')))).toEqual([
    [question, 'Score', 'Lead: 8', 'Second: 6'],
    [question, 'Finding', 'Lead: No deputy', 'Second: No plan'],
    ['Private note', '', 'Lead: Deleted', 'Lead, Second: Keep it\nNight shift'],
  ]);
  expect(rows()).toMatchObject({
    answers: [{ rating: 6, finding: 'No deputy\nNo plan' }],
    inks: [{ noteId: note.id }],
  });
});

test('only the files that the device lacks are unpacked, and Replace still checks the others', async () => {
  const { file } = await addTestPhoto(auditId);
  const bytes = await rezipped(
    await fromSecond(() => addTestPhoto(auditId)),
    (files) => (files[`media/${file}`][9] ^= 1),
  );
  const before = storedState();
  await expect(importFrom(bytes, 'replace')).rejects.toMatchObject({ code: 'transfer.errors.changed' });
  expect(storedState()).toEqual(before);
  await mergeFrom(bytes);
  expect([rows().photos.length, storedState().files[file]]).toEqual([2, before.files[file]]);
});

test('what a damaged device has lost is not taken for deleted', async () => {
  const { id } = await addTestPhoto(auditId);
  const bytes = await fromSecond(async () => (await deletePhotos(auditId, [id])).undo());
  await mergeFrom(await withManifest(await withSql(bytes, 'DELETE FROM photos'), { salvaged: true }));
  expect(rows().photos).toMatchObject([{ id }]);
});

test('a restored device gets its later work back, and is asked where it has answered anew', async () => {
  const backup = await backupBytes();
  await answerAt(auditId, '2.1', rate(8));
  await answerAt(auditId, '2.2', rate(8));
  const bytes = await fromSecond(() => answerAt(auditId, '2.3', rate(10)));
  await restoreFrom(backup);
  await answerAt(auditId, '2.1', rate(10));
  expect(asked(await mergeFrom(bytes, () => 'ours'))).toEqual([
    [expect.stringMatching(/^2\.1 /), 'Score', 'Lead: 10', 'Lead: 8'],
  ]);
  expect((await workbookOf(auditId)).audit).toMatchObject({ answered: 3, percent: 93.3 });
});

test('an audit that has changed its catalogue is not merged', async () => {
  const bytes = await fromSecond(() => editHead({ kind: 'potential', catalogueId: BUILT_IN_IDS.potential }));
  await expect(mergeFrom(bytes)).rejects.toMatchObject({ code: 'merge.errors.otherCatalogue' });
});

test('private notes can be left out, and no merge deletes them for that', async () => {
  const note = newNote(auditId);
  await saveNoteText(note, 'SECRET');
  await inkAt(auditId, { noteId: note.id });
  const sent = await packageBytes(auditId, false);
  expect(['SECRET', note.id, rows().inks[0].file].filter((word) => sent.includes(word))).toEqual([]);
  await mergeFrom(await fromSecond(() => saveNoteText(newNote(auditId), 'Theirs'), false));
  await mergeFrom(sent);
  expect(rows()).toMatchObject({ notes: [{ text: 'SECRET' }, { text: 'Theirs' }], inks: [{ noteId: note.id }] });
});

test('a package of the first release has every difference asked, once', async () => {
  await restoreFrom(release1Sample('backup'));
  const changes = `UPDATE audits SET site = 'Plant 9'; UPDATE answers SET finding = 'Other' WHERE rating = 6;
    DELETE FROM photos WHERE inReport; INSERT INTO notes SELECT 'new', auditId, 'Added', createdAt FROM notes`;
  const bytes = await withSql(release1Sample('package'), changes, rezipped);
  const merged = await mergeFrom(bytes, ({ differences }) =>
    differences[0].tableName === 'audits' ? 'theirs' : 'ours',
  );
  expect(merged.conflicts.map(({ differences }) => differences[0].tableName)).toEqual([
    'audits',
    'answers',
    'notes',
    'photos',
  ]);
  const after = storedState();
  expect([after.rows.audits[1].site, after.rows.notes.length]).toEqual(['Plant 9', 1]);
  expect([(await mergeFrom(bytes)).conflicts, storedState()]).toEqual([[], after]);
});

describe('steps', () => {
  const [bending, flaring, testing] = ['Bending', 'Flaring', 'Testing'].map((name) => ({ id: name, name }));
  beforeEach(() => editHead({ steps: [bending, flaring] }));

  test('that each side added are all kept', async () => {
    const bytes = await fromSecond(() => editHead({ steps: [bending, flaring, { ...testing, id: 'other' }] }));
    await editHead({ steps: [bending, flaring, testing] });
    await mergeFrom(bytes);
    expect((await workbookOf(auditId)).audit.steps.map(({ name }) => name)).toEqual([
      'Bending',
      'Flaring',
      'Testing',
      'Testing (2)',
    ]);
  });

  test.each([
    [undefined, 2],
    ['ours', 0],
  ])('that one side removed and the other answered are asked about: %s', async (choice, answered) => {
    await answerAt(auditId, '6.1.1', rate(10), 'Flaring');
    const bytes = await fromSecond(() => answerAt(auditId, '6.1.2', rate(8), 'Flaring'));
    await editHead({ steps: [bending] });
    const [[, aspect, ours], ...others] = asked(await mergeFrom(bytes, () => choice));
    expect([aspect, ours, others]).toEqual([
      'Scope',
      expect.stringContaining('Deletes what was entered for 2 questions'),
      [],
    ]);
    expect([rows().answers.length, rows().audits[0].answered]).toEqual([answered, answered]);
  });
});

describe('open points', () => {
  test('with the same number are told apart in the same way on both devices', async () => {
    const theirs = await fromSecond(() => pointAt(auditId, WHOLE_AUDIT, 'Gauge'));
    await pointAt(auditId, WHOLE_AUDIT, 'Labels');
    const ours = await packageBytes(auditId);
    expect(consequencesOf(await mergeFrom(theirs), t)).toEqual([
      'Open point no. 1 “Gauge” becomes no. 2, since its number was given twice.',
    ]);
    const points = await pointsOf();
    expect(points).toMatchObject([
      { seq: 1, former: [] },
      { seq: 2, former: [{ seq: 1 }] },
    ]);
    await on('Second');
    await mergeFrom(ours);
    expect(await pointsOf()).toEqual(points);
    await pointAt(auditId, WHOLE_AUDIT, 'Oil');
    expect(await numbered()).toEqual(['1 Labels', '2 Gauge', '3 Oil']);
  });

  test.each([
    ['sent', () => write((sql) => sql.run('UPDATE openPoints SET sent = 1'))],
    ['signed', () => completeAndSign()],
  ])('keep a number that was %s', async (_how, release) => {
    const bytes = await fromSecond(() => pointAt(auditId, WHOLE_AUDIT, 'Gauge').then(release));
    await pointAt(auditId, WHOLE_AUDIT, 'Labels');
    await mergeFrom(bytes);
    expect(await numbered()).toEqual(['1 Gauge', '2 Labels']);
  });

  test('of a series are neither doubled nor lost, and Replace does not claim to remove work on them', async () => {
    auditId = await addAudit({ kind: 'development', milestone: 'concept' });
    await pointAt(auditId, WHOLE_AUDIT, 'Gauge');
    await rateAll(auditId);
    await completeAudit(auditId);
    const [{ id }] = await pointsOf();
    const bytes = await fromSecond(() => deletePoint(id).then(() => pointAt(auditId, WHOLE_AUDIT, 'Oil')));
    const nextId = await startNextMilestone(auditId, t);
    await pointAt(nextId, WHOLE_AUDIT, 'Labels');
    const unchanged = await packageBytes(auditId);
    expect((await mergeFrom(bytes)).conflicts).toMatchObject([{ preset: 'ours' }]);
    expect(await numbered(nextId)).toEqual(['1 Gauge', '2 Labels', '3 Oil']);

    await changePoint(id, { owner: 'Quality' });
    await saveNoteText(newNote(auditId), 'Night shift');
    expect((await withArchive(unchanged, previewArchive)).lostByReplace).toMatchObject([{ tableName: 'notes' }]);
  });
});

describe('after the audit', () => {
  let pointId;
  beforeEach(async () => {
    await rateAll(auditId);
    await pointAt(auditId, await answerAt(auditId, '2.1', { ...rate(4), finding: 'No gauge' }), 'Gauge');
    await completeAudit(auditId);
    await sign(auditId, 'leadAuditor', 'Lead');
    [{ id: pointId }] = await pointsOf();
  });

  async function importReply() {
    const sent = bytesOf(await planWorkbookFile(await loadPlan(auditId, 'en')));
    const reply = await filledIn(sent, { 1: { 'Root cause': 'No schedule', Status: 'Done' } });
    const plan = await openPlan(await incomingFile('Reply.xlsx', reply), auditId);
    await applyPlan(plan, decisionsOf(firstChoices(plan.review)));
  }

  test('a supplier’s reply that the other side imported is taken in, and the signed report stays', async () => {
    const signed = await signedReport();
    const bytes = await fromSecond(importReply);
    await setPointStatus(pointId, 'InProgress');
    expect((await mergeFrom(bytes, undefined, false)).conflicts).toEqual([]);
    expect(await pointsOf()).toMatchObject([{ status: 'InProgress', claim: 'pending', rootCause: 'No schedule' }]);
    expect(await signedReport()).toEqual(signed);
  });

  test('a point stays open if the rejection of the supplier’s “done” is picked', async () => {
    await importReply();
    const bytes = await fromSecond(() => judgeClaim(pointId, 'accepted'));
    await judgeClaim(pointId, 'rejected');
    await mergeFrom(bytes, () => 'ours');
    expect(await pointsOf()).toMatchObject([{ status: 'Open', claim: 'rejected' }]);
  });

  test('a point whose action did not work is not ended unasked', async () => {
    const bytes = await fromSecond(() => setPointStatus(pointId, 'Done'));
    await verifyPoint(pointId, auditId, 'ineffective', t);
    await expect(mergeFrom(bytes)).rejects.toMatchObject({ code: 'merge.errors.undecided' });
  });

  test('a verdict that was given in knowledge of the earlier one replaces it', async () => {
    await verifyPoint(pointId, auditId, 'ineffective', t);
    await mergeFrom(await fromSecond(() => verifyPoint(pointId, auditId, 'effective', t)));
    expect(await pointsOf()).toMatchObject([{ status: 'Done', effect: 'effective' }]);
  });

  test.each([
    ['ours', { status: 'Open', effect: 'ineffective', verifiedBy: 'Lead' }],
    ['theirs', { status: 'Done', effect: 'effective', verifiedBy: 'Second' }],
  ])('opposite verdicts in a follow-up audit are one question, and %s holds as a whole', async (pick, verdict) => {
    const [firstId, signed] = [auditId, await signedReport()];
    auditId = await startFollowUp(firstId, 'deviations', t);
    const bytes = await fromSecond(async () => {
      await verifyPoint(pointId, auditId, 'effective', t);
      await answerAt(auditId, '2.1', rate(8));
    });
    await verifyPoint(pointId, auditId, 'ineffective', t);
    expect(asked(await mergeFrom(bytes, () => pick))).toEqual([
      [
        'Open point · No. 1 Gauge',
        'Status',
        'Lead: Open\nEffectiveness: Not effective\nVerified by: Lead',
        'Second: Done\nEffectiveness: Effective\nVerified by: Second',
      ],
    ]);
    expect((await mergeFrom(bytes)).conflicts).toEqual([]);
    expect([await pointsOf(), await pointsOf(firstId)]).toMatchObject([[verdict], [verdict]]);
    expect((await workbookOf(auditId)).audit.percent).toBe(80);
    expect(await read((sql) => readSignedEdition(sql, firstId, 'en'))).toEqual(signed);
    expect((await mergeBack()).conflicts).toEqual([]);
    expect(await pointsOf()).toMatchObject([verdict]);
  });
});

describe('a signed report', () => {
  test('stays valid when points come, and becomes an earlier version only once the user reopens for answers', async () => {
    const withPoint = await fromSecond(() => pointAt(auditId, WHOLE_AUDIT, 'Gauge'));
    await completeAndSign();
    const signed = await signedReport();
    await mergeFrom(withPoint, undefined, false);
    expect([await signedReport(), await numbered()]).toEqual([signed, ['1 Gauge']]);

    await on('Second');
    await answerAt(auditId, '2.1', { finding: 'No deputy' });
    const withAnswer = await packageBytes(auditId);
    await on('Lead');
    const [version] = rows().reportVersions;
    await expect(mergeFrom(withAnswer, undefined, false)).rejects.toMatchObject({ code: 'audits.errors.completed' });
    await mergeFrom(withAnswer);
    expect(rows()).toMatchObject({
      audits: [{ state: 'InProgress' }],
      reportVersions: [{ ...version, supersededOn: expect.any(String) }],
    });
    await undoInAudit(auditId);
    expect(await signedReport()).toEqual(signed);
  });

  test('of each device is kept, and each goes on showing its own', async () => {
    let theirs;
    const bytes = await fromSecond(async () => {
      await completeAndSign('coAuditor');
      theirs = await signedReport();
    });
    await completeAndSign();
    const ours = await signedReport();
    await mergeFrom(bytes, undefined, false);
    expect([await signedReport(), await signedReport(rows().reportVersions[1].id)]).toEqual([ours, theirs]);
    await mergeBack();
    expect(await signedReport()).toEqual(theirs);
  });

  test('gains signatures, and loses none', async () => {
    await completeAndSign();
    const bytes = await fromSecond(async () => {
      await sign(auditId, 'coAuditor', 'Second');
      await removeSignature(rows().signatures[0].id);
      await sign(auditId, 'leadAuditor', 'Someone else');
    });
    expect(consequencesOf(await mergeFrom(bytes), t)).toEqual([t('merge.signaturesStay')]);
    expect(rows().signatures.map(({ name }) => name)).toEqual(['leadAuditor', 'Second']);
  });
});

describe('a black-out', () => {
  const [LEFT, RIGHT, ALL] = [
    [90, 90, 200, 210],
    [190, 90, 310, 210],
    [90, 90, 310, 210],
  ].map((area) => mark('blackout', area));
  const ARROW = mark('arrow', [10, 10, 60, 60]);
  let photo;
  beforeEach(async () => {
    photo = await addTestPhoto(
      auditId,
      await slotAt(auditId, '2.1'),
      await greyPicture(400, 300, [100, 100, 200, 100]),
    );
  });

  async function filesWithSecret() {
    const names = Object.keys(storedState().files);
    const pictures = await Promise.all(
      names.map((name) => decode(readFileSync(path.join(disk.folder('data/media'), name)))),
    );
    return pictures.filter((picture) => picture.count('secret') > 0).length;
  }

  test('of each side covers the other’s picture, whose marks stay', async () => {
    const bytes = await fromSecond(() => saveEdits(photo.id, editsWith(LEFT, ARROW)));
    await saveEdits(photo.id, editsWith(RIGHT));
    expect(await filesWithSecret()).toBeGreaterThan(0);
    expect((await mergeFrom(bytes)).conflicts).toEqual([]);
    expect([await filesWithSecret(), (await photosOf(auditId))[0].edits.marks]).toEqual([0, [ARROW]]);
    await mergeBack();
    expect(await filesWithSecret()).toBe(0);
  });

  test.each(['here', 'there'])(
    'reaches a version that was signed %s with the photo turned, cropped and since deleted',
    async (where) => {
      async function signAndDelete() {
        await saveEdits(photo.id, { quarterTurns: 1, crop: { x: 50, y: 70, width: 220, height: 300 }, marks: [] });
        await completeAndSign();
        await reopenAudit(auditId);
        await (await deletePhotos(auditId, [photo.id])).settle();
      }
      const cover = () => saveEdits(photo.id, editsWith(ALL));
      const bytes = await fromSecond(where === 'here' ? cover : signAndDelete);
      await (where === 'here' ? signAndDelete : cover)();
      await mergeFrom(bytes, () => (where === 'here' ? 'ours' : 'theirs'));
      expect(rows()).toMatchObject({ photos: [], reportPictures: [{ blackedOutOn: expect.any(String) }] });
      expect(await filesWithSecret()).toBe(0);
    },
  );

  test('outlasts an undo, and wins again afterwards', async () => {
    const bytes = await fromSecond(() => saveEdits(photo.id, editsWith(ARROW)));
    await mergeFrom(bytes);
    await saveEdits(photo.id, editsWith(ALL));
    await undoInAudit(auditId);
    await mergeFrom(bytes, () => 'theirs');
    expect(await filesWithSecret()).toBe(0);
  });

  test('that comes with Replace reaches the state that is kept for undo', async () => {
    await importFrom(await fromSecond(() => saveEdits(photo.id, editsWith(ALL))), 'replace');
    expect(await filesWithSecret()).toBe(0);
  });
});

describe('a general document', () => {
  let id;
  const cite = async (by) => linkDocument(by, await slotAt(by, '2.1'), id);
  beforeEach(async () => {
    await addDocuments(null, { 'Terms.txt': 'first' });
    ({ id } = await documentNamed(null, 'Terms.txt'));
  });

  test.each([
    ['Merge', (bytes) => mergeFrom(bytes)],
    ['Replace', (bytes) => importFrom(bytes, 'replace')],
    ['Keep both', (bytes) => importFrom(bytes, 'keepBoth')],
  ])('that two audits cite comes back once: %s', async (_name, takeIn) => {
    const otherId = await addAudit();
    for (const by of [auditId, otherId]) await cite(by);
    const other = await packageBytes(otherId);
    await on('Second');
    await importFrom(other);
    await on('Lead');
    await takeIn(await fromSecond(() => answerAt(auditId, '2.1', rate(8))));
    expect(rows().documents).toMatchObject([{ id, auditId: null }]);
    expect(rows().documentLinks.filter((link) => link.auditId === auditId)).toMatchObject([{ documentId: id }]);
  });

  test('takes the other side’s name and content until an undo, and stays if the other side deletes it', async () => {
    await cite(auditId);
    const changed = await fromSecond(async () => {
      await addDocuments(auditId, { 'Terms.txt': 'second' }, { clash: 'replace' });
      await renameDocument(id, 'Conditions');
    });
    await mergeFrom(changed);
    expect(await textsIn(null)).toEqual({ 'Conditions.txt': 'second' });
    await undoInAudit(auditId);
    expect(await textsIn(null)).toEqual({ 'Terms.txt': 'first' });

    await on('Second');
    await deleteDocuments([id]);
    const deleted = await packageBytes(auditId);
    await on('Lead');
    await mergeFrom(deleted);
    expect([await textsIn(null), rows().documentLinks]).toEqual([{ 'Terms.txt': 'first' }, []]);
  });

  test('that was moved into the audit after a Replace is general again after the undo', async () => {
    await importFrom(await packageBytes(auditId), 'replace');
    await moveDocuments([id], auditId);
    await undoInAudit(auditId);
    expect(await textsIn(null)).toEqual({ 'Terms.txt': 'first' });
  });
});

test('each further copy gets a title of its own', async () => {
  const bytes = await packageBytes(auditId);
  for (let copy = 0; copy < 2; copy += 1) await importFrom(bytes, 'keepBoth');
  expect(rows().audits.map(({ title }) => title.replace('Brake line series audit', ''))).toEqual([
    '',
    ' (copy)',
    ' (copy 2)',
  ]);
});
