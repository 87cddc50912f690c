import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DIST } from '../../scripts/lib/project';
import { makePdf } from '../support/pdfs';
import { expect, test } from './support/app';
import { file, importAll } from './support/documents';
import { button, createAudit, radio, shown } from './support/flows';

const SCRIPTS = '/_expo/static/js/web/';
const MOST_BYTES_AT_START = 1_150_000;

/** Words that survive minifying. */
const HEAVY_LIBRARIES = {
  Reanimated: '[Reanimated]',
  'gesture-handler': 'GestureHandler',
  FlashList: 'FlashList',
  'react-native-svg': 'RNSVG',
  'react-hook-form': 'shouldUnregister',
  yup: 'ValidationError',
  papaparse: 'PAPA_WORKER',
  'the PDF writer': 'PDFKit',
  'the PDF viewer': 'pdf.worker',
  'the recogniser': 'tesseract',
  'zip.js': 'zip64',
  Sentry: '__SENTRY__',
};

const built = (file) => readFileSync(path.join(DIST, file), 'utf8');
const startScripts = () => [...built('index.html').matchAll(/<script src="([^"]+)"/g)].map(([, address]) => address);
const isLazyScript = ({ pathname }) =>
  pathname.startsWith(SCRIPTS) && !pathname.includes('/worker-') && !startScripts().includes(pathname);

function librariesIn(scripts) {
  const code = scripts.map(built).join();
  return Object.keys(HEAVY_LIBRARIES).filter((name) => code.includes(HEAVY_LIBRARIES[name]));
}

test('what loads before Home is small, and holds no heavy library', () => {
  const allScripts = readdirSync(path.join(DIST, SCRIPTS)).map((name) => SCRIPTS + name);
  expect(librariesIn(allScripts)).toEqual(Object.keys(HEAVY_LIBRARIES));
  expect(librariesIn(startScripts())).toEqual([]);
  expect(startScripts().map(built).join('').length).toBeLessThan(MOST_BYTES_AT_START);
});

test('Home works without any other script, and a screen that did not load can be tried again', async ({ page }) => {
  await createAudit(page);
  await page.route(isLazyScript, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('searchbox').fill('steering');
  await button(page, 'Clear search').click();
  await shown(page, 'Brake line series audit').click();
  await expect(page.getByRole('main')).toContainText('This part of the app could not be loaded');

  await page.unrouteAll();
  await button(page.getByRole('main'), 'Try again').click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(page).toHaveURL(/overview/);
});

test('a viewer that did not load can be tried again', async ({ page }) => {
  await page.route('**/DocumentView-*.js', (route) => route.abort());
  await page.goto('/documents');
  await importAll(page, [file('Plan.pdf', await makePdf(1))]);
  await button(page, 'Plan.pdf').click();
  await expect(page.getByRole('alert')).toContainText('This part of the app could not be loaded');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
});

test('the language of the device never shows in place of the chosen one', async ({ page }) => {
  await page.goto('/settings');
  await radio(page, 'Deutsch').click();
  await expect(button(page, 'Einstellungen')).toBeVisible();

  await page.addInitScript(() => {
    window.seen = new Set();
    new MutationObserver(() => {
      const menu = document.querySelector('nav');
      if (menu?.checkVisibility({ opacityProperty: true })) window.seen.add(menu.ariaLabel);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.goto('/');
  await expect(button(page, 'Einstellungen')).toBeVisible();
  expect(await page.evaluate(() => [...window.seen])).toEqual(['Menü']);
});
