import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { translator } from '@/config/texts';
import { closeDatabase, DATABASE_NAME, read } from '@/services/db/database';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, importFrom, packageBytes, restoreFrom } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp } from '@/tests/support/device';
import { unzipped } from '@/tests/support/zips';

import { makeBackup } from './backup';
import { overdueSince } from './backupDue';
import { confirmBackup } from './lastBackup';

const at = (day) => `2027-03-${day}T12:00:00.000Z`;
const setDay = (day) => jest.setSystemTime(new Date(at(day)));
const dueOn = (day) => read((sql) => overdueSince(sql, day));
const backUp = () => makeBackup(translator('en'));

beforeEach(async () => {
  await freshDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
  setDay('01');
});
afterEach(() => jest.useRealTimers());

test('the reminder comes when work is a week old and in no backup, however work goes on', async () => {
  expect(await dueOn('2030-01-01')).toBeNull();
  const auditId = await addAudit();
  setDay('05');
  await rateAll(auditId);
  expect([await dueOn('2027-03-07'), await dueOn('2027-03-09')]).toEqual([null, at('01')]);
  setDay('09');
  await confirmBackup(await backUp());
  expect(await dueOn('2030-01-01')).toBeNull();
  setDay('02');
  await rateAll(auditId, () => 8);
  expect(await dueOn('2027-03-10')).toBe(at('02'));
});

test('work that is done between making a backup and confirming it is in no backup', async () => {
  const auditId = await addAudit();
  setDay('09');
  const made = await backUp();
  await rateAll(auditId);
  await confirmBackup(made);
  expect(await dueOn('2030-01-01')).toBe(at('09'));
});

test('an imported audit counts from its arrival, and a restored one does not', async () => {
  const [bytes, backup] = [await packageBytes(await addAudit()), await backupBytes()];
  await freshDevice();
  setDay('09');
  await confirmBackup(await backUp());
  await importFrom(bytes);
  expect(await dueOn('2027-03-17')).toBe(at('09'));
  await restoreFrom(backup);
  expect(await dueOn('2030-01-01')).toBeNull();
});

test('work that the first release never backed up is still due', async () => {
  const sample = readFileSync(path.join(__dirname, '../../tests/samples/format-1-schema-1/backup.zip'));
  await closeDatabase();
  writeFileSync(path.join(disk.folder('data'), DATABASE_NAME), (await unzipped(sample))['audits.db']);
  await restartApp();
  expect(await dueOn('2027-03-01')).toMatch(/^2027-01/);
});
