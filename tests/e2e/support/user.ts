import { test, type Locator, type Page } from '@playwright/test';

import { translator, type TextKey } from '../../../config/texts';
import { button, field, radio } from './flows';

/** Works the app by its texts' keys, so that one test runs in either language. With `touch` it taps. */
export function userOf(page: Page, language: 'de' | 'en', { touch = false } = {}) {
  const t = translator(language);
  const press = (control: Locator) => (touch ? control.first().tap() : control.first().click());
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
