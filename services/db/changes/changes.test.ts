import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { rate } from '@/domain/audits/answer';
import { verdictOf } from '@/domain/changes/summary';
import { changeAnswer, rememberPlace } from '@/services/audits/answers';
import { deleteAudit } from '@/services/audits/lifecycle';
import { flushDrafts } from '@/services/autosave';
import { read, write } from '@/services/db/database';
import { changes } from '@/services/db/tables';
import { deleteNote, newNote, saveNoteText } from '@/services/notes/notes';
import { previewArchive } from '@/services/transfer/preview';
import { backupBytes, importFrom, packageBytes, restoreFrom, withArchive } from '@/tests/support/archives';
import { addAudit } from '@/tests/support/device';
import { devices } from '@/tests/support/devices';
import { fillDevice } from '@/tests/support/fullDevice';
import { unzipped, withSql } from '@/tests/support/zips';

import { changesOfAudit } from './changeRows';
import { readDeviceMark, recordedAs } from './device';
import { readTracked } from './tracked';

const released = (name) => readFileSync(path.join(__dirname, '../../../tests/samples/format-1-schema-1', name));
const recordOf = (table) => read((sql) => changes.select(sql, 'WHERE tableName = ?', table));
const verdict = async (bytes) => verdictOf((await withArchive(bytes, previewArchive)).differences);

let on, auditId;
async function answer(key, change) {
  changeAnswer(auditId, key, change);
  await flushDrafts();
}

async function start() {
  on = await devices('Lead');
  auditId = await addAudit();
}
beforeEach(start);
afterEach(() => jest.useRealTimers());

test('a change is recorded for its field alone, with its author; moving on is no change', async () => {
  await answer('2.1@', rate(10));
  const before = await read(readDeviceMark);
  await answer('2.1@', rate(8));
  rememberPlace(auditId, '2.2@');
  await flushDrafts();
  await write((sql) => recordedAs(sql, 'Supplier', () => sql.run(`UPDATE answers SET reason = 'Late'`)));
  const { id, counter } = before;
  expect(await recordOf('answers')).toMatchObject([
    { field: '', author: 'Lead', ownerId: auditId },
    { field: 'rating', author: 'Lead', device: id, counter: counter + 1, seen: { [id]: counter + 1 } },
    { field: 'reason', author: 'Supplier', counter: counter + 2 },
  ]);
});

test('a deletion leaves a marker with no content, and an audit leaves only its own', async () => {
  const note = newNote(auditId);
  await saveNoteText(note, 'WITHDRAWN');
  await saveNoteText(note, 'WITHDRAWN, longer');
  await deleteNote(note);
  expect(await recordOf('notes')).toMatchObject([{ field: '', rowKey: JSON.stringify([note.id]) }]);
  expect((await unzipped(await packageBytes(auditId)))['audits.db'].includes('WITHDRAWN')).toBe(false);
  await deleteAudit(auditId);
  expect(await read((sql) => changes.select(sql))).toMatchObject([{ tableName: 'audits', field: '' }]);
});

test.each([
  ['made here', fillDevice],
  ['from the first release', () => restoreFrom(released('backup.zip'))],
])('every row of the user’s, %s, has a record', async (_name, fill) => {
  await fill();
  for (const { name, key } of (await read(readTracked)).values()) {
    const unrecorded = await read((sql) =>
      sql.all(
        `SELECT * FROM ${name} WHERE json_array(${key}) NOT IN (SELECT rowKey FROM changes WHERE tableName = ?)`,
        name,
      ),
    );
    expect(unrecorded.filter(({ builtIn }) => !builtIn)).toEqual([]);
  }
});

test('a package takes the audit’s record along, and nothing of another audit’s', async () => {
  const otherId = await addAudit();
  await answer('2.1@', rate(10));
  const [record, bytes] = [await read((sql) => changesOfAudit(sql, auditId)), await packageBytes(auditId)];
  expect(bytes.includes(otherId)).toBe(false);
  await on('Second');
  await importFrom(bytes);
  expect(await read((sql) => changes.select(sql))).toEqual(record);
});

test('a restored device does not claim to know the work that it lost', async () => {
  await answer('2.1@', rate(10));
  const backup = await backupBytes();
  await answer('2.1@', rate(8));
  const lost = await packageBytes(auditId);
  await restoreFrom(backup);
  expect(await verdict(lost)).toBe('packageNewer');
  for (const rating of [6, 4, 0]) await answer('2.1@', rate(rating));
  expect(await verdict(lost)).toBe('both');
});

test('rows from before the record are the same or of unknown order, until a package has linked them', async () => {
  auditId = await importFrom(released('package.zip'));
  expect(await verdict(released('package.zip'))).toBe('same');
  const linked = await packageBytes(auditId);
  await write((sql) => sql.run(`UPDATE notes SET text = 'Changed'`));
  const other = await withSql(released('package.zip'), `UPDATE notes SET text = 'Other'`);
  expect([await verdict(other), await verdict(linked)]).toEqual(['unknown', 'deviceNewer']);
  expect(await verdict(released('package.zip'))).toBe('deviceNewer');
});

test('whatever three devices do and their clocks say, a side is ahead if it has work that the other has not seen', async () => {
  const device = fc.constantFrom('Lead', 'Second', 'Third');
  const step = fc.tuple(device, fc.oneof(device, fc.constantFrom('2.1@', '2.2@')));
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 12 }), async (steps) => {
    await start();
    const first = await packageBytes(auditId);
    // For each device, the edits that went into its findings.
    const known = { Lead: [], Second: [], Third: [] };
    for (const name of ['Second', 'Third']) await on(name).then(() => importFrom(first));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
    for (const [at, [name, target]] of steps.entries()) {
      jest.setSystemTime(Date.now() - 7_200_000);
      await on(name);
      if (!(target in known)) {
        await answer(target, { finding: `Edit ${at}` });
        known[name] = [...known[name], at];
        continue;
      }
      const bytes = await packageBytes(auditId);
      await on(target);
      const lacks = (one, other) => known[other].some((edit) => !known[one].includes(edit));
      const verdicts = lacks(target, name) ? ['packageNewer', 'both'] : ['same', 'deviceNewer'];
      expect(await verdict(bytes)).toBe(verdicts[Number(lacks(name, target))]);
      await importFrom(bytes, 'replace');
      known[target] = known[name];
    }
    jest.useRealTimers();
  });
  await fc.assert(property, { seed: 12, numRuns: 8 });
}, 90_000);
