import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { NO_EDITS } from '@/domain/photos/edits';
import { completeAudit, deleteAudit, reopenAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { signaturesOfAudit, versionsOfAudit } from '@/services/db/reportRows';
import { fileStore } from '@/services/device/fileStore';
import { saveEdits } from '@/services/editor/saveEdits';
import { removeSignature } from '@/services/ink/signatures';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { deletePhotos, isAnySigned } from '@/services/photos/arrange';
import { changePoint } from '@/services/points/points';
import { setPreference } from '@/services/settings';
import { undoInAudit } from '@/services/transfer/auditUndo';
import { incomingFile } from '@/tests/standIns/picker';
import { backupBytes, importFrom, packageBytes, restoreFrom } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll } from '@/tests/support/device';
import { mark } from '@/tests/support/marks';
import { addTestPhoto, photosOf, plainPicture } from '@/tests/support/photos';
import { decode } from '@/tests/support/pixels';
import { release1Sample } from '@/tests/support/released';
import { answerAt, documentAt, inkAt, pointAt, printedText, sign } from '@/tests/support/reports';
import { rezipped, withSql } from '@/tests/support/zips';
import { formatInZone } from '@/utils/dates';

import { loadReport } from './exportReport';
import { removeLogo, setLogo } from './logo';
import { pdfFile } from './pdfFile';

let auditId, slot, photo;

const contentOf = (uri) => readFileSync(fileURLToPath(uri));
const htmlOf = async (id, language = 'en', versionId?) =>
  `${contentOf((await pdfFile(await loadReport(id, language, versionId))).uri)}`;
const textOf = async (id, versionId?) => printedText(await htmlOf(id, 'en', versionId));
const versionsOf = (id) => read((sql) => versionsOfAudit(sql, id));

/** The pages with their pictures' bytes, and the CSV, in both languages. */
async function papersOf(id) {
  const papers = [];
  for (const language of ['de', 'en']) papers.push(await htmlOf(id, language), (await loadReport(id, language)).csv);
  return papers;
}

const setClock = (now) =>
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'setTimeout'],
  });

beforeEach(async () => {
  setClock('2027-01-06T12:00');
  await freshDevice();
  await setPreference('companyName', 'Example Motors');
  await setLogo(await incomingFile('Logo.jpg', await plainPicture('#004488', 120, 40)));
  auditId = await addAudit({ kind: 'development', milestone: 'concept' });
  await rateAll(auditId);
  slot = await answerAt(auditId, '2.2', { ...rate(6), finding: 'No deputy is named' });
  await answerAt(auditId, '2.3', { finding: '=1+1; "two"\nlines' });
  photo = await addTestPhoto(auditId, slot, await plainPicture('#ffffff'));
  await inkAt(auditId, slot);
  await pointAt(auditId, slot, 'Name a deputy', { dueDate: '2027-02-01' });
  await completeAudit(auditId);
  await sign(auditId, 'auditee', 'Plant manager');
});

afterEach(() => jest.useRealTimers());

test('nothing that happens after signing changes a word or a picture', async () => {
  const signed = await papersOf(auditId);
  expect(await textOf(auditId)).toMatch(
    /Example Motors.*Signed by Plant manager \(Audited organisation\).*Name a deputy/,
  );

  const [point] = await read((sql) => pointsOfAudit(sql, auditId));
  await changePoint(point.id, { description: 'Something else', dueDate: '2027-03-01' });
  await pointAt(auditId, null, 'One more thing');
  await saveNoteText(newNote(auditId), 'Private');
  await documentAt(auditId, 'Later.pdf', [slot], auditId, true);
  await startNextMilestone(auditId, translator('en'));
  await setPreference('companyName', 'Renamed Motors');
  await setPreference('closingText', 'Another text');
  await removeLogo();
  setClock('2028-06-01T12:00');
  expect(await papersOf(auditId)).toEqual(signed);

  const [backup, auditPackage] = [await backupBytes(), await packageBytes(auditId)];
  expect(await papersOf(await importFrom(auditPackage, 'keepBoth'))).toEqual(signed);
  await freshDevice();
  expect(await papersOf(await importFrom(auditPackage))).toEqual(signed);
  await freshDevice();
  await restoreFrom(backup);
  expect(await papersOf(auditId)).toEqual(signed);
});

test.each([
  [60, '7 Jan 2027, 00:30 UTC+01:00'],
  [-210, '6 Jan 2027, 20:00 UTC-03:30'],
  [0, '6 Jan 2027, 23:30 UTC+00:00'],
])('a time is printed in the zone that it was signed in: %i minutes', (offset, printed) => {
  expect(formatInZone('2027-01-06T23:30:00.000Z', offset, 'en')).toBe(printed);
});

test('reopening keeps version 1 with its deleted photo, and the next is version 2', async () => {
  const { csv } = await loadReport(auditId, 'de');
  expect(csv).toContain(';Endgültig;');
  await reopenAudit(auditId);
  await answerAt(auditId, '2.2', { ...rate(8), finding: 'The deputy is new' });
  expect(await isAnySigned(auditId, [photo.id])).toBe(true);
  await (await deletePhotos(auditId, [photo.id])).settle();
  await completeAudit(auditId);
  await sign(auditId, 'leadAuditor', 'Second signer');

  const [second, first] = await versionsOf(auditId);
  expect([second.number, first.number]).toEqual([2, 1]);
  const earlier = await textOf(auditId, first.id);
  expect(earlier).toMatch(
    /version 1 of the report. It was superseded on 6 Jan 2027.*Plant manager.*No deputy is named.*Photo 1/,
  );
  expect(earlier).not.toMatch(/Second signer|is missing|lost/);
  expect((await loadReport(auditId, 'en', first.id)).name).toMatch(/ v1 \(superseded\)$/);
  expect((await loadReport(auditId, 'de', first.id)).csv).toBe(csv.replaceAll(';Endgültig;', ';Ersetzt;'));
  const current = await textOf(auditId);
  expect(current).toMatch(/Version 2.*Second signer.*The deputy is new/);
  expect(current).not.toMatch(/Plant manager|uperseded|Photo 1/);

  await deleteAudit(auditId);
  await removeLogo();
  expect(await fileStore.list()).toEqual([]);
});

test('removing one of two signatures keeps the version, and removing the last supersedes it', async () => {
  await sign(auditId, 'leadAuditor', 'Second signer');
  for (const supersededOn of [null, '2027-01-06']) {
    await removeSignature((await read((sql) => signaturesOfAudit(sql, auditId)))[0].id);
    expect(await versionsOf(auditId)).toMatchObject([{ number: 1, supersededOn }]);
  }
  expect(await textOf(auditId)).not.toContain('Signed by');
  expect(await textOf(auditId, (await versionsOf(auditId))[0].id)).toContain('Signed by');
});

describe('a black-out reaches a signed version, with its date', () => {
  /** Turned once, the photo's bottom left corner is at the top left. */
  async function blackOut(id) {
    await reopenAudit(id);
    const edits = { ...NO_EDITS, quarterTurns: 1, marks: [mark('blackout', [0, 0, 100, 100])] };
    await saveEdits((await photosOf(id))[0].id, edits);
  }

  async function expectBlackedOut(id) {
    const [{ id: versionId }] = await versionsOf(id);
    const [{ file, largeFile }] = (await loadReport(id, 'en', versionId)).handOver.photos;
    for (const copy of [file, largeFile]) {
      const picture = await decode(contentOf(await fileStore.uri(copy)));
      expect([picture.size, picture.colorAt(50, 250), picture.colorAt(50, 50)]).toEqual([[400, 300], 'black', 'white']);
    }
    expect(await textOf(id, versionId)).toContain('partly blacked out on 6 Jan 2027');
  }

  test('and leaves no earlier file', async () => {
    await blackOut(auditId);
    await expectBlackedOut(auditId);
    expect((await fileStore.list()).filter((file) => [photo.file, photo.reportFile].includes(file))).toEqual([]);
  });

  test('in a copy of the audit', async () => {
    const copy = await importFrom(await packageBytes(auditId), 'keepBoth');
    await blackOut(copy);
    await expectBlackedOut(copy);
  });

  test('that an undo brings back', async () => {
    await importFrom(await packageBytes(auditId), 'replace');
    await blackOut(auditId);
    await undoInAudit(auditId);
    await expectBlackedOut(auditId);
  });
});

test.each([0, 1])('a report signed with 1.0.0 is fixed as it stands, with its notice: %i', async (changed) => {
  const sample = await withSql(
    release1Sample('package'),
    `UPDATE audits SET changedAfterSigning = ${changed}`,
    rezipped,
  );
  const id = await importFrom(sample);
  const text = await textOf(id);
  expect(text).toMatch(/Signed by Lead auditor.*Name a project lead/);
  expect(text).not.toContain('Example Motors');
  expect(text.includes('changed after this report was signed')).toBe(changed === 1);
  await pointAt(id, null, 'One more thing');
  expect(await textOf(id)).toBe(text);
});
