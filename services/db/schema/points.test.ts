import { readFileSync } from 'node:fs';
import path from 'node:path';

import { translator } from '@/config/texts';
import { formerLabel, originLabel } from '@/domain/points/labels';
import { read } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { importFrom, restoreFrom, storedState } from '@/tests/support/archives';
import { freshDevice } from '@/tests/support/device';
import { withSql } from '@/tests/support/zips';

const t = translator('en');
const released = (name, change) =>
  withSql(readFileSync(path.join(__dirname, '../../../tests/samples/format-1-schema-1', name)), change);
const milestones = () =>
  Promise.all(
    storedState()
      .rows.audits.slice(0, 2)
      .map(({ id }) => read((sql) => pointsOfAudit(sql, id))),
  );

beforeEach(freshDevice);

test('copies become one point with the latest state, and each audit keeps what it said', async () => {
  await restoreFrom(
    await released(
      'backup.zip',
      `UPDATE openPoints SET seq = 3, dueDate = '2026-12-01' WHERE generation = 0;
       UPDATE openPoints SET description = 'Name a deputy', owner = '', status = 'Done' WHERE generation = 1`,
    ),
  );
  const [[raised], [carried]] = await milestones();
  expect(storedState().rows.openPoints).toMatchObject([{ seq: 3, description: 'Name a deputy', status: 'Done' }]);
  expect([raised, carried].map((point) => formerLabel(point, t, 'en'))).toEqual([
    'Listed here before as: Name a project lead · Quality manager · Due 1 Dec 2026',
    'Listed here before as: No. 1',
  ]);
  expect(originLabel(carried, t, 'en')).toBe('From Concept (6 Jan 2027), no. 3');
});

test.each([
  ['an unsigned', 'DELETE FROM signatures', [{ seq: 1, questionId: '2.1' }]],
  ['no signed', '', []],
])('a point that was left behind reaches %s later milestone', async (_name, change, shown) => {
  await restoreFrom(await released('backup.zip', `DELETE FROM openPoints WHERE generation = 1; ${change}`));
  expect((await milestones())[1]).toMatchObject(shown);
});

test('a copy that travels alone knows its origin, and joins the point on the device', async () => {
  await restoreFrom(await released('backup.zip', ''));
  const before = await milestones();
  const bytes = await released('package.zip', '');
  await importFrom(bytes, 'replace');
  expect(storedState().rows.openPoints).toHaveLength(1);
  await freshDevice();
  await importFrom(bytes);
  expect((await milestones())[0]).toEqual([{ ...before[1][0], createdAt: expect.any(String) }]);
});
