import { randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import {
  insidePhoto,
  resealed,
  rezipped,
  unzipped,
  withByteChanged,
  withManifest,
  withSql,
  workIn,
} from '../support/zips';
import { zip4jShaped } from '../support/zipShapes';
import { expect, test } from './support/app';
import { offerBackup, pickWith, restore, sampleBytes, storedWork, zipFile, zipFrom } from './support/archives';
import { button, createAudit, saved, score, shown } from './support/flows';

const MEGABYTE = 2 ** 20;

async function addOwnWork(page) {
  await createAudit(page, { title: 'Own work' });
  await button(page, 'Start').click();
  await score(page, 4, 'Burr on the flange');
  await saved(page);
  await page.goto('/documents');
  await pickWith(page, 'Import files', { name: 'Own.bin', mimeType: '', buffer: randomBytes(3 * MEGABYTE) });
  await expect.poll(async () => (await storedWork(page)).rows.documents.at(-1)?.name).toBe('Own.bin');
  return storedWork(page);
}

/** The sample without its waiting shot, and with further documents of a megabyte each. */
async function largeBackup(count) {
  const names = Array.from({ length: count }, () => `${randomUUID()}.bin`);
  const rows = names.map((file) => `('${file}', '${file}', '', '${file}', ${MEGABYTE}, '2027-01-06T09:00:00.000Z')`);
  const insert = `INSERT INTO documents (id, name, mime, file, sizeBytes, addedAt) VALUES ${rows}`;
  const bytes = await withSql(sampleBytes('backup'), `DELETE FROM shots; ${insert}`);
  const buffer = await resealed(bytes, (files) =>
    names.forEach((name) => (files[`media/${name}`] = randomBytes(MEGABYTE))),
  );
  // As a file, since Playwright is slow to pass a large buffer.
  const path = test.info().outputPath('Audit backup.zip');
  writeFileSync(path, buffer);
  return { path, buffer };
}

/** Returns a function that lowers the site's quota until only so many bytes are free. */
async function storageLimiter(page) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return async (bytes) => {
    const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
    await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
  };
}

test('a backup carries every row and file to an empty profile', async ({ profile, secondProfile }) => {
  const first = await profile.open();
  await restore(first);
  const original = await addOwnWork(first);
  expect([original.rows.audits.length, original.rows.photos.length]).toEqual([5, 5]);
  await first.goto('/settings');
  const backup = await zipFrom(first, 'Back up');
  expect(backup.name).toMatch(/^Audit backup .*\.zip$/);
  await button(first, 'Yes, it is stored').click();
  await expect(shown(first, 'Last backup made')).toBeVisible();

  let second = await secondProfile.open();
  await offerBackup(second, backup);
  await expect(second.getByRole('row', { name: /^Audits/ }).getByRole('cell')).toHaveText(['5', '0']);
  await button(second, 'Restore and replace').click();
  await expect(shown(second, 'Own work')).toBeVisible();
  await secondProfile.kill();
  second = await secondProfile.open();
  await expect(shown(second, 'Door module, concept')).toBeVisible();
  expect(await storedWork(second)).toEqual(original);

  // Over the same files again: none is doubled or renamed.
  await restore(second, backup);
  expect(await storedWork(second)).toEqual(original);
});

test('a large backup can be cancelled, and then runs to its end', async ({ profile }) => {
  const large = await largeBackup(48);
  const page = await profile.open();
  await restore(page, large.path);

  await page.goto('/settings');
  const workerRequest = new Promise((resolve) => page.context().route('**/archiveWorker*', resolve, { times: 1 }));
  await button(page, 'Back up').click();
  const heldBack = await workerRequest;
  await expect(page.getByRole('progressbar', { name: 'Making the backup' })).toBeVisible();
  await button(page, 'Cancel').click();
  await heldBack.continue();
  await expect(button(page, 'Back up')).toBeVisible();
  await expect(shown(page, 'Download started')).toHaveCount(0);

  expect(await workIn((await zipFrom(page, 'Back up')).buffer)).toEqual(await workIn(large.buffer));
});

test('a restore warns of newer work, and can be undone after a kill', async ({ profile }) => {
  let page = await profile.open();
  const own = await addOwnWork(page);
  await offerBackup(page, zipFile(sampleBytes('backup')));
  await expect(shown(page, 'The backup lacks the latest work on 1 audit: Own work')).toBeVisible();
  await button(page, 'Cancel').click();
  expect(await storedWork(page)).toEqual(own);
  await restore(page);
  await expect(shown(page, 'Bending cell')).toBeVisible();
  await expect(shown(page, 'Own work')).toHaveCount(0);

  await profile.kill();
  page = await profile.open();
  await button(page, 'Settings').click();
  await button(page, 'Undo last restore').click();
  await expect(shown(page, 'All work done since then is lost')).toBeVisible();
  await button(page, 'Undo and lose later work').click();
  await expect(shown(page, 'Own work')).toBeVisible();
  expect(await storedWork(page)).toEqual(own);
});

test('each refusal says its cause and changes nothing', async ({ page }) => {
  const own = await addOwnWork(page);
  const good = await rezipped(sampleBytes('backup'), () => {});
  for (const [bytes, cause] of [
    [Buffer.from('Not a zip'), 'is not a backup'],
    [good.subarray(0, good.length - 500), 'is cut off'],
    [withByteChanged(good, insidePhoto(good)), 'has changed since it was made'],
    [await withSql(good, 'UPDATE answers SET rating = 10', rezipped), '“audits.db” in it has changed'],
    [await withManifest(good, { format: 3 }), 'newer version of the app'],
    [await rezipped(good, (files) => (files['../note.txt'] = 'x')), 'outside the app’s folder: “../note.txt”'],
    [await withSql(good, `UPDATE inks SET file = '../note.txt'`), 'outside the app’s folder: “../note.txt”'],
    [await withSql(good, 'UPDATE answers SET rating = 7'), 'was changed outside the app'],
    [await resealed(good, (files) => (files['audits.db'] = 'x'.repeat(5000))), 'was changed outside the app'],
  ]) {
    await offerBackup(page, zipFile(bytes));
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(shown(page, 'Nothing on this device has been changed.')).toBeVisible();
  }
  expect(await storedWork(page)).toEqual(own);
});

test('a backup that was zipped again is recognised by "Import files" and restores', async ({ page }) => {
  const again = await rezipped(
    sampleBytes('backup'),
    (files) => {
      for (const name of Object.keys(files)) {
        files[`Sicherung/${name}`] = files[name];
        files[`__MACOSX/Sicherung/._${name}`] = 'extra';
        delete files[name];
      }
    },
    'DEFLATE',
  );
  await page.goto('/documents');
  await pickWith(page, 'Import files', zipFile(again, 'Archive.zip'));
  await button(page, 'Restore and replace').click();
  await expect(shown(page, 'Bending cell')).toBeVisible();
  expect((await storedWork(page)).rows.photos).toHaveLength(5);
});

test('a backup as Android writes it restores', async ({ page }) => {
  await restore(page, zipFile(zip4jShaped(await unzipped(sampleBytes('backup')))));
  expect((await storedWork(page)).rows.photos).toHaveLength(5);
});

test('a kill during the check or the switch leaves the old data or the new', async ({ profile }) => {
  const backup = await largeBackup(12);
  let page = await profile.open();
  const own = await addOwnWork(page);
  const moments = [
    () => expect(page.getByRole('dialog')).toBeVisible(),
    () => button(page, 'Restore and replace').click(),
    async () => {
      await button(page, 'Restore and replace').click();
      // The earlier database is the last file before the switch.
      await page.evaluate(async () => {
        const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
        while (!(await Array.fromAsync(media.keys())).some((name) => name.endsWith('.db')));
      });
    },
  ];
  for (const moment of moments) {
    await offerBackup(page, backup.path);
    await moment();
    await profile.kill();
    page = await profile.open();
    await expect(shown(page, /^(Own work|Bending cell)$/)).toBeVisible();
    const found = await storedWork(page);
    if (found.rows.audits.length > 1) {
      expect(found).toEqual(await workIn(backup.buffer));
      await button(page, 'Settings').click();
      await button(page, 'Undo last restore').click();
      await button(page, 'Undo and lose later work').click();
      await expect(shown(page, 'Own work')).toBeVisible();
    }
    expect(await storedWork(page)).toEqual(own);
  }
});

test('a full disk stops a restore or a backup with its cause, and loses nothing', async ({ profile }) => {
  const backup = await largeBackup(20);
  const page = await profile.open();
  const own = await addOwnWork(page);
  const leaveFree = await storageLimiter(page);

  await leaveFree(MEGABYTE);
  await offerBackup(page, backup.path);
  await expect(page.getByRole('alert')).toContainText(/the file needs 21 MB|storage is full/);
  await button(page, 'Close').click();
  await button(page, 'Back up').click();
  await expect(page.getByRole('alert')).toContainText('the storage is full');
  await expect(shown(page, 'No backup made yet')).toBeVisible();

  await leaveFree(200 * MEGABYTE);
  await offerBackup(page, backup.path);
  await expect(button(page, 'Restore and replace')).toBeVisible();
  await leaveFree(1);
  await button(page, 'Restore and replace').click();
  await expect(page.getByRole('alert')).toContainText('the storage is full');
  expect(await storedWork(page)).toEqual(own);
});

test('with room for one backup a second is made, and with none an audit can be deleted', async ({ profile }) => {
  const page = await profile.open();
  await restore(page, (await largeBackup(6)).path);
  await page.goto('/settings');
  const reserved = async () =>
    (await (await (await navigator.storage.getDirectory()).getFileHandle('reserve')).getFile()).size;
  await expect.poll(() => page.evaluate(reserved).catch(() => 0)).toBeGreaterThan(0);
  const leaveFree = await storageLimiter(page);
  // Chromium grants room in powers of two, so the zip takes 8 MB while it is written. SQLite's journals take 5.
  await leaveFree(14 * MEGABYTE);
  await zipFrom(page, 'Back up');
  await zipFrom(page, 'Back up');

  await leaveFree(1);
  await button(page, 'Audits').click();
  await button(page, 'Delete audit: Bending cell').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'Bending cell')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Home reminds after a week without a backup, until one is made', async ({ page }) => {
  await createAudit(page);
  await page.goto('/');
  await expect(shown(page, 'Brake line series audit')).toBeVisible();
  await expect(shown(page, 'is in no backup')).toHaveCount(0);
  // Chromium grants a new site no lasting storage.
  await expect(shown(page, 'This browser may delete your audits')).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 8 * 24 * 3_600_000);
  await page.goto('/');
  await expect(shown(page, 'is in no backup')).toBeVisible();
  await button(page, 'Go to backup').click();
  await zipFrom(page, 'Back up');
  await button(page, 'It is not stored').click();
  await expect(shown(page, 'No backup made yet')).toBeVisible();
  await zipFrom(page, 'Back up');
  await button(page, 'Yes, it is stored').click();
  await expect(shown(page, 'Last backup made')).toBeVisible();
  await button(page, 'Audits').click();
  await expect(shown(page, 'Brake line series audit')).toBeVisible();
  await expect(shown(page, 'is in no backup')).toHaveCount(0);
});

test('clearing up after a start spares a restore that has begun', async ({ page }) => {
  await createAudit(page);
  const scratch = (make?) =>
    page.evaluate(async (name) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('scratch', { create: true });
      if (name) await folder.getDirectoryHandle(name, { create: true });
      return Array.fromAsync(folder.keys());
    }, make);
  await scratch('leftover');
  // Housekeeping is the first thing that waits 300 ms after a start.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, delay, ...rest) => {
      if (delay !== 300 || window.startClearing) return setTimeout(work, delay, ...rest);
      window.startClearing = work;
    };
  });

  await offerBackup(page, zipFile(sampleBytes('backup')));
  await expect(button(page, 'Restore and replace')).toBeVisible();
  expect(await scratch()).toHaveLength(2);
  await page.evaluate(() => window.startClearing());
  await expect.poll(scratch).not.toContain('leftover');
  await button(page, 'Restore and replace').click();
  await expect(shown(page, 'Backup restored')).toBeVisible();
});
