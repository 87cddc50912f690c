import { translator } from '../../config/texts';
import { expect, test } from './support/app';
import { seriousFindings } from './support/axe';
import { button, createAudit, field, radio } from './support/flows';
import { atRest, layoutFaults } from './support/layout';
import { ambiguousNames } from './support/names';
import { tour } from './support/tour';
import { keepPicture } from './support/user';

const PHONE = { width: 360, height: 740 };

/** Each audit's card and each track has controls of its own. */
const REPEATING = ['home', 'audits of a supplier', 'two tracks', 'question, unfolded'];

const SETUPS = [
  { name: 'English on a tablet', language: 'en', viewport: { width: 1280, height: 800 }, textSize: 16, axe: true },
  { name: 'German on a phone', language: 'de', viewport: PHONE, textSize: 16, axe: true },
  { name: 'German on a phone at 200 % text', language: 'de', viewport: PHONE, textSize: 32, axe: false },
] as const;

for (const { name, language, viewport, textSize, axe } of SETUPS) {
  test.describe(() => {
    test.use({ locale: language, viewport });

    test(`every screen and dialog is accessible and fits, in ${name}`, async ({ page }) => {
      test.slow();
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      let count = 0;
      await tour(page, language, async (place) => {
        await atRest(page);
        await keepPicture(page, `${String((count += 1)).padStart(2, '0')} ${place}`);
        // At 200 %, some German words are longer than a phone is wide.
        const faults = await layoutFaults(page, { wholeWords: textSize === 16 });
        expect.soft([...faults, ...(axe ? await seriousFindings(page) : [])], place).toEqual([]);
        if (language === 'en' && !REPEATING.includes(place)) expect.soft(await ambiguousNames(page), place).toEqual([]);
      });
      await expect(page.getByText(translator(language)('common.retry'), { exact: true })).toHaveCSS(
        'font-size',
        `${(textSize * 15) / 16}px`,
      );
    });
  });
}

test('a dialog has the keyboard from the moment that it shows', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Open points').click();
  await button(page, 'Add open point').click();
  await field(page, 'Description').fill('Label the crates');
  await button(page, 'Cancel').focus();

  // All in one task of the page, which leaves the app no time for a further render.
  const seen = await page.evaluate(async () => {
    const stops = [];
    for (let count = 0; count < 2; count++) {
      document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape', bubbles: true }));
      for (let turn = 0; turn < 20; turn++) await Promise.resolve();
      stops.push(document.activeElement.ariaLabel);
    }
    return stops;
  });
  expect(seen).toEqual(['Discard your changes?', 'Cancel']);
  await expect(field(page, 'Description')).toHaveValue('Label the crates');

  await page.keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(button(page, 'Add open point')).toBeFocused();
});

test('the keyboard finds its place on a new screen, on the way back and after a dialog', async ({ page }) => {
  await createAudit(page);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await expect(button(page, 'Back')).toHaveCSS('outline-width', '3px');

  await button(page, 'Open points').press('Enter');
  await button(page, 'Add open point').press('Enter');
  await field(page, 'Description').fill('Label the crates');
  await expect(button(page, 'Add open point')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Discard your changes?');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Description')).toBeFocused();
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'Add open point')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Open points')).toBeFocused();

  await button(page, 'Start').press('Enter');
  await radio(page, 8).press('Space');
  await expect(radio(page, 8)).toBeChecked();
});
