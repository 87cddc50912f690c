import { expect, type Locator } from '@playwright/test';

/**
 * react-native-sortables ignores a touch until 100 ms after it has measured its items, which is sooner than a person
 * reaches for one. From then on it places the items absolutely.
 */
export async function untilDraggable(partOfItem: Locator) {
  await expect(
    partOfItem.locator('xpath=ancestor::*[contains(@style, "position: absolute")][contains(@style, "z-index")]'),
  ).toHaveCount(1);
}
