import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { translator } from '@/config/texts';
import { draftOf } from '@/domain/catalogues/draft';
import { deleteAudit } from '@/services/audits/lifecycle';
import { milestonesOf } from '@/services/audits/milestones';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { isFileColumn } from '@/services/db/structure';
import { disk } from '@/tests/standIns/disk';
import { bytesOf, importFrom, packageBytes, storedState, withArchive } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto } from '@/tests/support/photos';
import { addCustomAudit } from '@/tests/support/reports';
import { rowsOf, unzipped, withSql } from '@/tests/support/zips';

import { makePackage } from './makePackage';
import { previewArchive } from './preview';
import { forgetAuditUndo } from './undoExpiry';

const t = translator('en');
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(-\d+)?/g;

function isOf(auditId, { shownPoints } = storedState().rows) {
  const owners = [auditId, ...shownPoints.filter((shown) => shown.auditId === auditId).map(({ pointId }) => pointId)];
  return (row) => owners.includes(row.auditId ?? row.pointId ?? row.id);
}
const isNotOf =
  (auditId, isOwn = isOf(auditId)) =>
  (row) =>
    !isOwn(row);
const filtered = (rows, keep) =>
  Object.fromEntries(Object.entries(rows).map(([table, own]) => [table, own.filter(keep)]));
const filledTables = (rows) => Object.keys(rows).filter((table) => rows[table].length > 0);

/** An audit's rows, with the hash of each file in place of its name. */
function contentOf(auditId) {
  const { rows, files } = storedState();
  return JSON.parse(JSON.stringify(filtered(rows, isOf(auditId))), (_key, value) => files[value] ?? value);
}

let ids;

beforeEach(async () => {
  await freshDevice();
  ids = await fillDevice();
});

test('every table is either part of an audit or known to stay behind, and every file column is known as one', () => {
  const { rows, files } = storedState();
  const others = Object.keys(rows).filter((table) => !filledTables(filtered(rows, isOf(ids.freeze))).includes(table));
  expect(others.join(' ')).toBe(
    'auditUndoFiles auditUndos catalogues elements keptFiles logos processSteps productGroups questions settings shots tags unsavedWork',
  );
  const cells = Object.values(rows).flat().flatMap(Object.entries);
  const naming = cells.filter(([, value]) => Object.keys(files).some((file) => String(value).includes(file)));
  expect(naming).toEqual(cells.filter(([column, value]) => isFileColumn(column) && value !== null));
});

test('a package is labelled private, and holds one audit with its catalogue and nothing else', async () => {
  const { file } = await makePackage(ids.freeze, t);
  expect(file.name).toMatch(/^Audit package \(private\) [\d-]{10} Example Plastics\.zip$/);
  expect(String(execFileSync('unzip', ['-t', fileURLToPath(file.uri)]))).toContain('No errors detected');

  const bytes = bytesOf(file);
  const files = await unzipped(bytes);
  const rows = rowsOf(files['audits.db']);
  expect(filledTables(filtered(rows, isNotOf(ids.freeze)))).toEqual(['catalogues', 'elements', 'questions']);
  expect(rows.catalogues.map(({ id }) => id)).toEqual(['process-2']);
  expect(rows.documents.map(({ name }) => name)).toEqual(['Prüfplan.txt', 'Customer requirements.txt']);
  // Manifest and database, photos, drawings, documents, evidence, and the logo of the signed report.
  expect(Object.keys(files)).toHaveLength(2 + 10 + 3 + 2 + 3 + 1);
  expect(['Bending', 'Workplace check', 'Travel plan', 'Tidiness'].filter((word) => bytes.includes(word))).toEqual([]);
});

test('importing adds that audit complete, and touches nothing else', async () => {
  const bytes = await packageBytes(ids.freeze);
  const original = contentOf(ids.freeze);
  await freshDevice();
  await addTestPhoto(await addAudit());
  const before = storedState();

  expect(await withArchive(bytes, previewArchive)).toMatchObject({
    incoming: { holdings: { photos: 3, documents: 2, points: 1 } },
    present: null,
  });
  expect(await importFrom(bytes)).toBe(ids.freeze);
  const cited = expect.objectContaining({ name: 'Customer requirements.txt' });
  expect(contentOf(ids.freeze)).toEqual({ ...original, documents: [...original.documents, cited] });
  expect(filtered(storedState().rows, isNotOf(ids.freeze))).toEqual(before.rows);

  await deleteAudit(ids.freeze);
  expect(storedState()).toEqual(before);
});

test('replacing gives the package’s state, removes later files, and does not double a general document', async () => {
  const bytes = await packageBytes(ids.custom);
  const before = storedState();
  const original = contentOf(ids.custom);
  await rateAll(ids.custom, () => 0);
  await addTestPhoto(ids.custom);

  await importFrom(bytes, 'replace');
  expect(contentOf(ids.custom)).toEqual(original);
  await importFrom(await packageBytes(ids.freeze), 'replace');
  for (const id of [ids.custom, ids.freeze]) await forgetAuditUndo(id);
  const sorted = ({ rows, files }) => [
    Object.values(rows).map((own) => own.map((row) => JSON.stringify(row)).sort()),
    files,
  ];
  expect(sorted(storedState())).toEqual(sorted(before));
});

test.each(['concept', 'freeze'])('keeping both of the %s milestone leaves the project as it was', async (milestone) => {
  const auditId = ids[milestone];
  const before = storedState();
  const standing = () =>
    read(async (sql) => [
      await pointsOfAudit(sql, ids.concept),
      await pointsOfAudit(sql, ids.freeze),
      await milestonesOf(sql, ids.concept),
    ]);
  const project = await standing();

  const copyId = await importFrom(await packageBytes(auditId), 'keepBoth');
  expect(await standing()).toEqual(project);
  expect(await read((sql) => pointsOfAudit(sql, copyId))).toMatchObject([{ seq: 1, carriedTo: null }]);
  const [original, copy] = [contentOf(auditId), contentOf(copyId)];
  expect(copy.audits[0]).toMatchObject({ title: `${original.audits[0].title} (copy)`, seriesId: copyId });
  const plain = (content) => JSON.stringify(content).replace(UUID, 'id').replaceAll(' (copy)', '');
  expect(plain(copy)).toBe(plain(original));

  const filesOf = (id) => JSON.stringify(filtered(storedState().rows, isOf(id))).match(/[\w-]{36}\.\w+/g) ?? [];
  expect(filesOf(copyId).filter((file) => file in before.files)).toEqual([]);
  await deleteAudit(copyId);
  expect(storedState()).toEqual(before);
});

test('a failure at any step of replacing leaves the device as it was', async () => {
  const bytes = await packageBytes(ids.custom);
  await addTestPhoto(ids.custom);
  const before = storedState();
  let failures = 0;
  for (; ; failures += 1) {
    let count = 0;
    disk.beforeStep = (step) => (disk.full ||= !/^\s*SELECT/.test(step) && count++ === failures);
    const failed = await importFrom(bytes, 'replace').then(
      () => false,
      () => true,
    );
    disk.full = false;
    if (!failed) break;
    expect(storedState()).toEqual(before);
  }
  expect([failures > 10, contentOf(ids.custom).photos.length]).toEqual([true, 1]);
});

describe('a custom catalogue', () => {
  const versions = () =>
    storedState()
      .rows.catalogues.filter(({ builtIn }) => !builtIn)
      .map(({ version, status }) => `${version} ${status}`);

  async function reword(auditId) {
    const { catalogue } = await workbookOf(auditId);
    const draft = draftOf(catalogue, 'en', t);
    draft.elements[0].questions.pop();
    await saveCatalogue(draft, catalogue.familyId);
  }

  test('that the device lacks joins its list, once', async () => {
    const bytes = await packageBytes(ids.custom);
    const original = await workbookOf(ids.custom);
    await freshDevice();
    await importFrom(bytes);
    await importFrom(bytes, 'keepBoth');
    expect(await workbookOf(ids.custom)).toEqual(original);
    expect(versions()).toEqual(['1 active']);
  });

  test('of which the device has another version serves only its audit', async () => {
    const bytes = await packageBytes(ids.custom);
    await reword(ids.custom);
    await deleteAudit(ids.custom);
    await importFrom(bytes);
    expect(versions().sort()).toEqual(['1 superseded', '2 active']);
    expect((await workbookOf(ids.custom)).result.overall).toMatchObject({ percent: 80, grade: 'B', total: 3 });
  });

  test('that differs under the same id is added beside it', async () => {
    const bytes = await withSql(await packageBytes(ids.custom), `UPDATE questions SET isStar = 1`);
    const copyId = await importFrom(bytes, 'keepBoth');
    const stars = async (id) => (await workbookOf(id)).slots.map(({ question }) => question.isStar);
    expect([await stars(ids.custom), await stars(copyId)]).toEqual([
      [true, false, false],
      [true, true, true],
    ]);
    expect(versions()).toEqual(['1 active', '1 superseded']);
  });

  test('whose name is taken does not displace its namesake', async () => {
    const bytes = await packageBytes(ids.custom);
    await freshDevice();
    await addCustomAudit(3);
    await importFrom(bytes);
    expect(versions()).toEqual(['1 active', '1 superseded']);
  });
});
