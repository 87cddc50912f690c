import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { fileStore } from '@/services/device/fileStore';
import { freshDevice } from '@/tests/support/device';

import { recogniseArchive } from './recognise';
import { zipFiles } from './zipFiles';

beforeEach(freshDevice);

const entry = async (path, content) => ({ path, uri: await fileStore.scratch('source', content, 'text/plain') });

test('a zip holds each file under its path, and is not taken for a backup', async () => {
  const zip = await zipFiles('Papers.zip', [await entry('a.txt', 'first'), await entry('Plans/empty', '')]);
  const unzip = (flag, ...names) => String(execFileSync('unzip', [flag, fileURLToPath(zip.uri), ...names]));
  expect(unzip('-t')).toContain('No errors detected');
  expect(unzip('-Z1')).toBe('a.txt\nPlans/empty\n');
  expect(unzip('-p', 'a.txt')).toBe('first');
  expect(await recogniseArchive(zip)).toBe(false);
});
