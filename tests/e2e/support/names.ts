import type { Page } from '@playwright/test';

/** How the English names of the main controls start. Screen readers, voice control and tests rely on them. */
const FIXED_NAMES = {
  button:
    'New audit|Save|Start follow-up audit|Start|Resume|Previous|Next|Back up|Back|Complete|Reopen|Report|Export PDF|Export CSV|Photos|Take photo|Choose from library|Documents|Import files|Restore|Open points|Add open point|Suppliers|Settings',
  textbox: 'Title|Audited organisation|Finding|Description|Due date',
  radio: 'Process audit|Potential analysis|Development audit|Process-step audit|10|8|6|4|0',
};

/** The fixed names that find more than one control. */
export async function ambiguousNames(page: Page) {
  const tree = await page.locator('body').ariaSnapshot();
  const found = Object.entries(FIXED_NAMES).flatMap(([role, names]) =>
    [...tree.matchAll(new RegExp(`- '?${role} "(${names})\\b(?!:\\d)`, 'g'))].map(([, name]) => name),
  );
  return [...new Set(found.filter((name, index) => found.indexOf(name) !== index))];
}
