import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { deleteAudit } from '@/services/audits/lifecycle';
import { fileStore } from '@/services/device/fileStore';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

import { discardFiles, holdFiles } from './mediaFiles';

beforeEach(freshDevice);

test('a long removal lets other work through, and spares a file that is held meanwhile', async () => {
  const [other, ...many] = Array.from({ length: 1000 }, (_, at) => `${at}.jpg`);
  for (const file of [other, ...many]) writeFileSync(path.join(disk.folder('data/media'), file), 'x');

  const long = discardFiles(many);
  await discardFiles([other]);
  const release = holdFiles(['999.jpg']);
  await long;
  expect(await fileStore.list()).toEqual(['999.jpg']);
  await release();
  expect(await fileStore.list()).toEqual([]);
});

test('an audit is reported as gone before its files are removed', async () => {
  const auditId = await addAudit();
  await addTestPhoto(auditId);
  let filesThen;
  await deleteAudit(auditId, () => (filesThen = fileStore.list()));
  expect([(await filesThen).length, await fileStore.list()]).toEqual([3, []]);
});
