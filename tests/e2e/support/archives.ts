import { expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { rowsOf, workOf } from '../../support/zips';
import { downloadOf } from './downloads';
import { button, shown } from './flows';

const SAMPLES = path.join(__dirname, '../../samples');
const newest = readdirSync(SAMPLES).findLast((name) => name.startsWith('format-'))!;

export const sampleBytes = (name: 'backup' | 'package') => readFileSync(path.join(SAMPLES, newest, `${name}.zip`));
export const zipFile = (buffer, name = 'Audit backup.zip') => ({ name, buffer, mimeType: 'application/zip' });

/** Taps the button, and answers the file picker that it opens with a path or a `zipFile`. */
export async function pickWith(page: Page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** Taps the button, and returns the zip that it downloads once `unzip -t` has passed it. */
export async function zipFrom(page: Page, buttonName) {
  const { name, path, bytes } = await downloadOf(page, () => button(page, buttonName).click());
  expect(String(execFileSync('unzip', ['-tq', path]))).toContain('No errors detected');
  return zipFile(bytes, name);
}

/** Up to the question whether to restore. */
export async function offerBackup(page: Page, file) {
  await page.goto('/settings');
  await pickWith(page, 'Restore', file);
}

export async function restore(page: Page, file = zipFile(sampleBytes('backup'))) {
  await offerBackup(page, file);
  await button(page, 'Restore and replace').click();
  await expect(shown(page, 'Backup restored')).toBeVisible();
}

/** Runs in the page. expo-sqlite keeps the database in one of a pool of files, after a header with its path. */
async function readStorage() {
  const root = await navigator.storage.getDirectory();
  const filesIn = async (name) => {
    const handles = await Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).values());
    return Promise.all(handles.map((handle) => handle.getFile()));
  };
  let database = '';
  for (const file of await filesIn('expo-sqlite')) {
    if (!(await file.slice(0, 512).text()).includes('/audits.db\0')) continue;
    const bytes = new Uint8Array(await file.slice(4096).arrayBuffer());
    database = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }
  const files = {};
  for (const file of await filesIn('media')) {
    const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
    files[file.name] = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }
  return { database, files };
}

/** Every row and every file's hash in the browser's storage, read again if the app is just changing them. */
export async function storedWork(page: Page) {
  let work;
  await expect(async () => {
    const { database, files } = await page.evaluate(readStorage);
    work = workOf({ rows: rowsOf(Buffer.from(database, 'base64')), files });
    expect(work.rows.shots).toEqual([]);
    expect(Object.keys(work.files).filter((name) => !JSON.stringify(work.rows).includes(name))).toEqual([]);
  }).toPass({ timeout: 30_000 });
  return work;
}
