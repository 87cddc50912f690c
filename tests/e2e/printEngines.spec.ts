import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { hasWebKit } from '../../scripts/lib/systemTools';
import { expect, test } from './support/app';
import { downloads } from './support/downloads';
import { button, createAudit, field, saved, score } from './support/flows';
import { printInChromium, printInWebKit, watchPrinting } from './support/phonePrint';
import { chooseFromLibrary, jpegFile } from './support/photos';
import { pdfPages, pdfPageSize, pdfPictures, pdfSearchText, pdfWords, searchForm } from './support/reportFiles';

const SIGNS = 'Crack → lot held. Stamp ✓, torque ✗, Cmk 1.2 ⇒ sort. Bath 60 ℃, ⊥ 0.1, ⌀ 8, fine';
const NAMES = ['東和金型工業株式会社', '한빛부품 공장', 'โรงงาน ทดสอบ', 'مصنع النور للقطع', 'नमन उपकरण'];
const WORD_LIST = '\uf0b7\tOil on the floor\n\uf0a7\tGuard open';
const MARKED = 'Ring \u202a+49 1\u202c on \u200e03/\u200e02, bin\u2060 7, Auf\u200ctrag';
const LONG_WORD = 'Spritzgießwerkzeuginstandhaltung'.repeat(8);
const FINDING = [
  '<b>Burr</b> & "flash"',
  `${SIGNS} 👍`,
  ...NAMES,
  WORD_LIST,
  MARKED,
  `Made at ${NAMES[3]} 12 (line 4).`,
  'وجدنا خدوشا على السطح في الخط ABC رقم 12، ويجب فرز القطع. '.repeat(5),
  '检具已超过校准期限，操作员未记录扭矩。'.repeat(8),
  LONG_WORD,
  `${'The gate was not trimmed. '.repeat(300)}The end.`,
].join('\n');

/** The browser's PDF, and the HTML that a phone prints of the same pages. */
async function exportAwkwardReport(page) {
  const phoneHtml = await watchPrinting(page);
  await createAudit(page, { organisation: `A "quoted" </style> ${NAMES[0]}` });
  await button(page, 'Start').click();
  await score(page, 4, FINDING);
  await expect(field(page, 'Finding')).toHaveValue(/•\tOil on the floor\n▪\tGuard open/);
  const tall = sharp({ create: { width: 1200, height: 1600, channels: 3, background: 'teal' } });
  await chooseFromLibrary(page, [jpegFile('tall.jpg', await tall.jpeg().toBuffer())]);
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await button(page, 'Add open point').click();
  await field(page.getByRole('dialog'), 'Description').fill('Trim the gate and check it.\n'.repeat(90));
  await button(page.getByRole('dialog'), 'Save').click();
  await saved(page);
  await button(page, 'Back').click();
  await button(page, 'Report').click();
  const [{ bytes }] = await downloads(page, 1, () => button(page, 'Export PDF').click());
  writeFileSync(test.info().outputPath('browser.pdf'), bytes);
  return { pdf: bytes, html: await phoneHtml() };
}

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1.5 && Math.abs(a.bottom - b.bottom) < 2.5;

function expectWhole(pdf) {
  const pages = pdfPages(pdf);
  expect(pdfPageSize(pdf)).toEqual([595, 842]);
  pages.forEach((text, index) => {
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).toContain('Audit report - A "quoted" </style>');
  });
  // Its 90 lines stand at the deviation, and again in the list.
  expect(pages.join().match(/Trim the gate/g)).toHaveLength(180);
  const fromList = pages.slice(pages.findIndex((text) => text.includes('Open points list')));
  const withPoint = fromList.filter((text) => text.includes('Trim the gate'));
  expect(withPoint.length).toBeGreaterThan(1);
  for (const text of withPoint) expect(text).toMatch(/Open points list.*Owner.*Status.*Trim the gate/);
  expect(pages.find((text) => text.includes('Photo 1'))).toContain('2.1 Project team and authority Photo 1');

  const found = pdfSearchText(pdf);
  const plain = ['<b>Burr</b> & "flash"', '• Oil on the floor', 'Ring +49 1 on 03/02, bin 7, Auftrag', LONG_WORD];
  expect([SIGNS, '👍', ...NAMES, ...plain].filter((text) => !found.includes(searchForm(text)))).toEqual([]);

  for (const words of pdfWords(pdf)) {
    expect(
      words.filter(({ left, right, top, bottom }) => left < 47 || right > 556 || top < 35 || bottom > 835),
    ).toEqual([]);
    expect(words.filter((word, index) => words.slice(0, index).some((other) => overlap(word, other)))).toEqual([]);
  }
  const photo = pdfPictures(pdf).find(({ height }) => height === 1600);
  expect(photo.width).toBe(1200);
  expect(Math.abs(photo.ppi[0] - photo.ppi[1])).toBeLessThan(3);
}

/** Engines differ in the order in which they store joined scripts, so this is each page's stock of characters. */
const charactersOf = (pdf) => pdfPages(pdf).map((text) => [...searchForm(text)].sort().join(''));

function expectSamePages(printed, pdf) {
  expectWhole(printed);
  expect(charactersOf(printed)).toEqual(charactersOf(pdf));
}

test('the browser’s PDF is whole, and Android’s engine prints the same pages', async ({ page }) => {
  const { pdf, html } = await exportAwkwardReport(page);
  const printed = await printInChromium(page, html);
  writeFileSync(test.info().outputPath('chromium.pdf'), printed);
  expectWhole(pdf);
  expectSamePages(printed, pdf);
});

test('the engine of iOS prints the same pages', async ({ page }) => {
  test.skip(!process.env.CI && !hasWebKit(), 'WebKitGTK is not installed.');
  const { pdf, html } = await exportAwkwardReport(page);
  expectSamePages(printInWebKit(html, test.info().outputPath('webkit.pdf')), pdf);
});
