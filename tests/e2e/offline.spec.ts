import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveBuild } from '../../bin/server';
import { DIST } from '../../scripts/lib/project';
import { unzipped } from '../support/zips';
import { expect, test as base } from './support/app';
import { pickWith, zipFrom } from './support/archives';
import { downloadOf } from './support/downloads';
import { button } from './support/flows';
import { pressShutter, startAudit, tiles } from './support/photos';
import { pdfPages, pdfPictures } from './support/reportFiles';

/** A server of the test's own, on a copy of the build. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the needed fixtures from it
  server: async ({}, provide) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'audit-build-'));
    cpSync(DIST, folder, { recursive: true });
    const server = await serveBuild(0, folder);
    await provide({ ...server, folder });
    server.close();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ server }, provide) => provide(server.url),
  serviceWorkers: 'allow',
});

async function openAndKeep(profile) {
  const page = await profile.open();
  await page.waitForFunction('navigator.serviceWorker.controller', null, { timeout: 120_000 });
  return page;
}

test('with its server stopped, the app reloads, photographs, reports and backs up', async ({ profile, server }) => {
  const page = await openAndKeep(profile);
  server.close();

  await startAudit(page);
  const { search } = new URL(page.url());
  await page.reload();
  await button(page, 'Take photo').click();
  await pressShutter(page);
  await button(page, 'Done').click();
  await expect(tiles(page)).toHaveCount(1);

  await page.goto(`/report${search}`);
  const { bytes } = await downloadOf(page, () => button(page, 'Export PDF').click());
  expect(pdfPages(bytes)[0]).toContain('Example Tubes');
  expect(pdfPictures(bytes)).toHaveLength(1);

  await page.goto('/documents');
  await pickWith(page, 'Import files', { name: 'Report.pdf', mimeType: 'application/pdf', buffer: bytes });
  await button(page, 'Report.pdf').click();
  await expect(page.locator('[aria-label="Page 1"] canvas')).toBeVisible();

  await page.goto('/settings');
  const backup = await unzipped((await zipFrom(page, 'Back up')).buffer);
  expect(Object.keys(backup).filter((name) => name.endsWith('.jpg'))).toHaveLength(3);
});

test('a new build shows at the next start, and is then the one that is kept', async ({ profile, server }) => {
  let page = await openAndKeep(profile);
  const change = (name, from, to) => {
    const file = path.join(server.folder, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  };
  change('index.html', '<body>', '<body data-build="new">');
  change('serviceWorker.js', /(?<="index.html",revision:")\w+/, 'new');

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  const keptPage = async () => (await caches.match('/index.html', { ignoreSearch: true })).text();
  await expect.poll(() => page.evaluate(keptPage)).toContain('data-build');

  server.close();
  page = await profile.open();
  await expect(button(page, 'New audit')).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
});
