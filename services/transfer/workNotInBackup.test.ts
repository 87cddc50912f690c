import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { read, write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { setPointStatus } from '@/services/points/points';
import { saveGroup } from '@/services/steps/productGroups';
import { backupBytes, restoreFrom, withArchive } from '@/tests/support/archives';
import { freshDevice, rateAll } from '@/tests/support/device';
import { fillDevice } from '@/tests/support/fullDevice';
import { addCustomAudit, documentAt } from '@/tests/support/reports';

import { previewArchive } from './preview';

const NOTHING = { audits: [], documents: [], catalogues: [], productGroups: [], tags: [] };
const atStake = async (bytes) => (await withArchive(bytes, previewArchive)).atStake;

beforeEach(freshDevice);
afterEach(() => jest.useRealTimers());

test('later work is named although the clock was set back, and a newer backup lacks nothing', async () => {
  const { steps, freeze } = await fillDevice();
  const backup = await backupBytes();
  expect(await atStake(backup)).toEqual({ lacking: NOTHING, unclear: NOTHING });

  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
  jest.setSystemTime(Date.now() - 7_200_000);
  await rateAll(steps);
  await setPointStatus((await read((sql) => pointsOfAudit(sql, freeze)))[0].id, 'Done');
  expect((await atStake(backup)).lacking.audits).toEqual([
    'Bending cell',
    'Door module, Design freeze',
    'Door module, concept',
  ]);

  const newer = await backupBytes();
  await restoreFrom(backup);
  expect(await atStake(newer)).toEqual({ lacking: NOTHING, unclear: NOTHING });
});

test('documents, catalogues and product groups are named too', async () => {
  const backup = await backupBytes();
  await documentAt(null, 'Terms.txt');
  await addCustomAudit(3);
  await saveGroup({ id: randomUUID(), name: 'Hoses', note: '', steps: [{ id: randomUUID(), name: 'Crimping' }] });
  expect((await atStake(backup)).lacking).toMatchObject({
    documents: ['Terms.txt'],
    catalogues: [expect.stringContaining('Workplace check')],
    productGroups: ['Hoses'],
  });
});

test('against a backup of the first release, a difference is named as unclear', async () => {
  const backup = readFileSync(path.join(__dirname, '../../tests/samples/format-1-schema-1/backup.zip'));
  await restoreFrom(backup);
  await write((sql) => sql.run(`UPDATE notes SET text = 'Changed'`));
  expect((await atStake(backup)).unclear).toEqual({ ...NOTHING, audits: ['Door module, Design freeze'] });
});
