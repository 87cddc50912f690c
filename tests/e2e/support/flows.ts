import { expect, type Locator, type Page } from '@playwright/test';

const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![\\p{L}\\d])`, 'u');

/** The button, radio button or field whose name starts with these words. */
export const button = (within: Page | Locator, name) => within.getByRole('button', { name: startingWith(name) });
export const radio = (within: Page | Locator, name) => within.getByRole('radio', { name: startingWith(String(name)) });
export const field = (within: Page | Locator, name) => within.getByRole('textbox', { name: startingWith(name) });

/** Text on the screen in front; those behind it stay in the page, hidden. */
export const shown = (page: Page, text) => page.getByText(text).filter({ visible: true });

/** From Home, which it opens, to the new audit's overview. `fill` sets whatever else the form needs. */
export async function createAudit(
  page: Page,
  {
    title = 'Brake line series audit',
    organisation = 'Example Tubes',
    kind = 'Process audit',
    fill = async () => {},
  } = {},
) {
  await page.goto('/');
  await button(page, 'New audit').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Audited organisation').fill(organisation);
  await radio(page, kind).click();
  await fill();
  await button(page, 'Save').click();
  await expect(button(page, 'Start')).toBeVisible();
}

/** Scores the slot in view, or within one track's panel. A low score gets a finding. */
export async function score(within: Page | Locator, rating, finding = 'A gap was found.') {
  await radio(within, rating).click();
  if ([6, 4, 0, 'Yellow', 'Red'].includes(rating)) await field(within, 'Finding').fill(finding);
}

/** Scores one question after another from the one in view. Next on the audit's last leads to the overview. */
export async function scoreAll(page: Page, ratings) {
  for (const rating of ratings) {
    await score(page, rating);
    await button(page, 'Next').click();
  }
}

/** On the question screen. */
export const saved = (page: Page) => expect(shown(page, /^Saved$/)).toBeVisible();

/** From the overview of an audit in which everything is answered. */
export async function complete(page: Page) {
  await button(page, 'Complete').click();
  await expect(button(page, 'Reopen').or(button(page, 'Complete anyway'))).toBeVisible();
  if (await button(page, 'Complete anyway').isVisible()) await button(page, 'Complete anyway').click();
  await expect(button(page, 'Reopen')).toBeVisible();
}

/** Makes every screen that sorts names fail, until the page is loaded again. */
export const breakSorting = (page: Page) => page.evaluate(() => void Object.assign(Intl, { Collator: undefined }));
