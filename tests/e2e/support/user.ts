import { expect, test, type Locator, type Page } from '@playwright/test';

import { translator, type TextKey } from '../../../config/texts';
import { button, field, radio } from './flows';
import { middleOf } from './layout';

const DOUBLE_TAP = { ms: 600, pixels: 40 };

/** Looks again if the control is replaced meanwhile, as Back is when a screen has loaded. */
async function aimAt(control: Locator) {
  let middle;
  await expect(async () => {
    await control.scrollIntoViewIfNeeded();
    middle = await middleOf(control);
  }).toPass({ timeout: 30_000 });
  return middle;
}

/** Taps like a person, who does not hit one spot twice so fast that it counts as a double tap. */
function fingerOn(page: Page) {
  let last = { x: NaN, y: NaN, time: 0 };
  return async (control: Locator) => {
    const { x, y } = await aimAt(control);
    const isNear = Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.pixels;
    if (isNear) await page.waitForTimeout(Math.max(0, last.time + DOUBLE_TAP.ms - Date.now()));
    await control.tap();
    last = { x, y, time: Date.now() };
  };
}

/** Works the app by its texts' keys, so that one test runs in either language. With `touch` it taps. */
export function userOf(page: Page, language: 'de' | 'en', { touch = false } = {}) {
  const t = translator(language);
  const finger = fingerOn(page);
  const press = (control: Locator) => (touch ? finger(control.first()) : control.first().click());
  const tap = (key: TextKey, values?) => press(button(page, t(key, values)));
  return {
    t,
    press,
    tap,
    back: () => press(page.getByRole('button', { name: t('common.back'), exact: true })),
    choose: (key: TextKey) => press(radio(page, t(key))),
    type: (key: TextKey, text: string) => field(page, t(key)).first().fill(text),
    async pick(key: TextKey, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(key)]);
      await chooser.setFiles(files);
    },
  };
}

/** With E2E_PICTURES=1, keeps a screenshot in the test's folder under test-results/. */
export async function keepPicture(page: Page, name: string) {
  if (process.env.E2E_PICTURES) await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}
