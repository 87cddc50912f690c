import { expect, test } from './support/app';
import { button, radio } from './support/flows';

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

test('a browser that refuses to store data is named as the cause', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('Access is denied.', 'SecurityError'));
  });
  await page.goto('/');
  await expect(page.getByText(/^This browser cannot store the app’s data/)).toBeVisible();
});
