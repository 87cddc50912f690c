import Database from 'better-sqlite3';

import { greyPicture } from '../support/pixels';
import { release1Sample } from '../support/released';
import { rowsOf, unzipped } from '../support/zips';
import { expect, test } from './support/app';
import { pickWith, zipFrom } from './support/archives';
import { seriousFindings } from './support/axe';
import { button, createAudit, field, radio, saved, score, shown } from './support/flows';
import { layoutFaults } from './support/layout';
import { chooseFromLibrary, jpegFile, mediaFiles, tiles } from './support/photos';

const OFFER = 'Set damaged data aside';
const HEADER = { at: 0, bytes: Array(100).fill(7) };
/** The database then opens, and its first query fails. */
const CONTENT = { at: 4096, bytes: Array(200_000).fill(7) };
const VERSION_99 = { at: 60, bytes: [0, 0, 0, 99] };

/** Runs in the page. Changes the database in expo-sqlite's pool, and returns its bytes. */
async function overwrite({ at, bytes }) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).slice(0, 512).text()).startsWith('/audits.db\0')) continue;
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position: 4096 + at, data: new Uint8Array(bytes) });
    await writable.close();
    return new Uint8Array(await (await handle.getFile()).slice(4096).arrayBuffer());
  }
}

/** Ends the app, changes its database and starts it again. */
async function spoil(profile, change) {
  const page = await profile.launch();
  await page.route('/idle', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/idle');
  const spoilt = Buffer.from(await page.evaluate(overwrite, change)).toString('base64');
  await page.goto('/');
  return [page, spoilt];
}

/** The change that damages a table's first page. */
async function rootOf(profile, table) {
  const sound = Buffer.from((await spoil(profile, { at: 0, bytes: [] }))[1], 'base64');
  const root = new Database(sound).prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table);
  return { at: (root - 1) * sound.readUInt16BE(16), bytes: Array(100).fill(7) };
}

async function keptDatabases(page) {
  const kept = await page.evaluate(async () => {
    const entries = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    const files = entries.filter(({ name }) => name.startsWith('damaged-')).map((handle) => handle.getFile());
    return Promise.all(files.map(async (file) => new Uint8Array(await (await file).arrayBuffer())));
  });
  return kept.map((bytes) => Buffer.from(bytes).toString('base64'));
}

async function withOneAudit(profile) {
  const page = await profile.launch();
  await createAudit(page);
  return page;
}

async function setAside(page) {
  await button(page, OFFER).click();
  await button(page.getByRole('dialog'), 'Set aside').click();
}

for (const [part, change] of Object.entries({ header: HEADER, content: CONTENT })) {
  test(`a database whose ${part} is damaged is kept with its files, and a backup restores`, async ({ profile }) => {
    const before = await withOneAudit(profile);
    await button(before, 'Start').click();
    await score(before, 4, 'Burr on the flange');
    await saved(before);
    const question = before.url();
    await before.goto('/settings');
    const backup = await zipFrom(before, 'Back up');
    await before.goto(question);
    await chooseFromLibrary(before, jpegFile('in no backup.jpg', await greyPicture(64, 48)));
    await expect(tiles(before)).toHaveCount(1);
    await expect.poll(() => mediaFiles(before)).toHaveLength(3);
    const files = await mediaFiles(before);

    let [page, damaged] = await spoil(profile, change);
    await button(page, OFFER).click();
    await button(page.getByRole('dialog'), 'Cancel').click();
    await button(page, 'Try again').click();
    await expect(shown(page, 'The database is damaged')).toBeVisible();
    expect(await keptDatabases(page)).toEqual([]);

    await setAside(page);
    await button(page, 'I have a backup').click();
    await pickWith(page, 'Restore', backup);
    await button(page, 'Restore and replace').click();
    await expect(shown(page, 'Backup restored')).toBeVisible();
    await profile.kill();

    page = await profile.open();
    await page.goto(question);
    await expect(radio(page, 4)).toBeChecked();
    await expect(field(page, 'Finding')).toHaveValue('Burr on the flange');
    expect(await keptDatabases(page)).toEqual([damaged]);
    expect(await mediaFiles(page)).toEqual(expect.arrayContaining(files));
  });
}

test('neither a full disk nor a kill during the copy loses the damaged database', async ({ profile }) => {
  await withOneAudit(profile);
  let [page, damaged] = await spoil(profile, HEADER);
  await page.evaluate(() => {
    const write = () => Promise.reject(new DOMException('No room', 'QuotaExceededError'));
    FileSystemFileHandle.prototype.createWritable = async () => new WritableStream({ write });
  });
  await setAside(page);
  await expect(shown(page, 'the storage is full')).toBeVisible();

  await page.evaluate(() => {
    const write = () => new Promise(() => (window.isCopying = true));
    FileSystemFileHandle.prototype.createWritable = async () => new WritableStream({ write });
  });
  await setAside(page);
  await page.waitForFunction(() => window.isCopying);
  await profile.kill();

  page = await profile.open();
  await setAside(page);
  await expect(button(page, 'I have a backup')).toBeVisible();
  expect(await keptDatabases(page)).toContain(damaged);
});

test('set-aside data is exported and deleted in Settings', async ({ profile }) => {
  await withOneAudit(profile);
  const [page, damaged] = await spoil(profile, HEADER);
  await setAside(page);
  await button(page, 'I have a backup').click();
  await button(page, 'Export damaged data').click();
  const exported = await unzipped((await zipFrom(page, 'Make zip')).buffer);
  expect(Object.values(exported).map((bytes) => bytes.toString('base64'))).toEqual([damaged]);
  await button(page, 'Delete damaged data').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Export damaged data')).toHaveCount(0);
  expect(await keptDatabases(page)).toEqual([]);
});

test('the database of version 1.0.0 opens, and a backup is made of it although a table is damaged', async ({
  profile,
}) => {
  await withOneAudit(profile);
  const bytes = (await unzipped(release1Sample('backup')))['audits.db'];
  const [first] = await spoil(profile, { at: 0, bytes: [...bytes] });
  await expect(shown(first, 'Door module, concept')).toBeVisible();

  const [page] = await spoil(profile, await rootOf(profile, 'tags'));
  await button(page, 'Settings').click();
  const backup = await zipFrom(page, 'Back up');
  await expect(page.getByRole('dialog')).toContainText('all that could still be read');
  const rows = rowsOf((await unzipped(backup.buffer))['audits.db']);
  expect([rows.audits.length, rows.tags.length]).toEqual([4, 0]);
});

test('a database from a newer version gets no such offer', async ({ profile }) => {
  await withOneAudit(profile);
  const [page] = await spoil(profile, VERSION_99);
  await expect(shown(page, 'saved by a newer version')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Try again']);
});

test('the offer and its question fit a small phone in German', async ({ profile }) => {
  await withOneAudit(profile);
  const [page] = await spoil(profile, HEADER);
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: 'de-DE' }, languages: { value: ['de-DE'] } });
  });
  await page.setViewportSize({ width: 360, height: 740 });
  await page.reload();
  const faults = async () => [...(await seriousFindings(page)), ...(await layoutFaults(page, { wholeWords: true }))];
  await expect(shown(page, 'Die Datenbank ist beschädigt')).toBeVisible();
  expect(await faults()).toEqual([]);
  await button(page, 'Beschädigte Daten beiseitelegen').click();
  await expect(page.getByRole('dialog')).toContainText('Die App startet dann leer');
  await expect.poll(faults).toEqual([]);
});

test('a backup restores over a database that opens, but whose audits are damaged', async ({ profile }) => {
  const before = await withOneAudit(profile);
  await before.goto('/settings');
  const backup = await zipFrom(before, 'Back up');
  const [page] = await spoil(profile, await rootOf(profile, 'audits'));
  await expect(shown(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Settings').click();
  await pickWith(page, 'Restore', backup);
  await expect(shown(page, 'The data on this device is damaged')).toBeVisible();
  await button(page, 'Restore and replace').click();
  await expect(shown(page, 'Backup restored')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Draft')).toContainText('Brake line series audit');
});
