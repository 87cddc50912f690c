import { expect, test } from './support/app';
import { pickWith, storedWork, zipFrom } from './support/archives';
import { seriousFindings } from './support/axe';
import { button, createAudit, field, radio, saved, score, shown } from './support/flows';

async function openAs(profile, name) {
  const page = await profile.open();
  await button(page, 'Settings').click();
  await field(page, 'Default auditor name').fill(name);
  await page.keyboard.press('Tab');
  await expect.poll(async () => JSON.stringify((await storedWork(page)).rows.settings)).toContain(name);
  return page;
}

/** From an audit's overview on one device up to the choice on the other. */
async function send(from, to, { withNotes = true } = {}) {
  await button(from, 'More actions').click();
  await button(from.getByRole('dialog'), 'Audit package').click();
  if (!withNotes) await from.getByRole('checkbox', { name: 'Include private notes (1)' }).click();
  const file = await zipFrom(from, 'Make package');
  await to.goto('/documents');
  await pickWith(to, 'Import files', file);
}

async function answerFirst(page, rating, finding, point) {
  await button(page, 'Start').click();
  await score(page, rating, finding);
  await button(page, 'Add open point').click();
  await field(page, 'Description').fill(point);
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saved(page);
}

test('two auditors work on one audit, merge both ways and agree', async ({ profile, secondProfile }) => {
  const [lead, second] = [await openAs(profile, 'Anna'), await openAs(secondProfile, 'Ben')];
  await createAudit(lead);
  await send(lead, second);
  await button(second, 'Import audit').click();

  await answerFirst(lead, 6, 'No deputy is named.', 'Name a deputy');
  await answerFirst(second, 4, 'The plan is out of date.', 'Renew the plan');
  await button(second, 'Private note').click();
  await second.getByRole('dialog').getByRole('textbox').fill('Ask about the night shift');
  await button(second.getByRole('dialog'), 'Done').click();
  await button(second, 'Next').click();
  await score(second, 10);
  await saved(second);
  for (const page of [lead, second]) await button(page, 'Back').click();

  await send(second, lead, { withNotes: false });
  await expect(shown(lead, 'made without private notes')).toBeVisible();
  await button(lead, 'Merge').click();
  await expect(shown(lead, 'Open point no. 1 “Renew the plan” becomes no. 2')).toBeVisible();
  await expect(button(lead, 'Merge')).toBeDisabled();
  await expect(radio(lead, 'On this device, by Anna: 6')).toBeVisible();
  await radio(lead, 'In the package, by Ben: 4').click();
  await radio(lead, 'Keep both').click();
  expect(await seriousFindings(lead)).toEqual([]);
  await button(lead, 'Merge').click();
  await expect(button(lead, 'Undo Merge')).toBeVisible();
  const merged = (await storedWork(lead)).rows;
  expect(merged).toMatchObject({
    audits: [{ percent: 70 }],
    answers: [{ rating: 4, finding: 'No deputy is named.\nThe plan is out of date.' }, { rating: 10 }],
    notes: [],
  });

  await send(lead, second);
  await button(second, 'Merge').click();
  await expect(shown(second, 'Package merged')).toBeVisible();
  expect((await storedWork(second)).rows).toMatchObject({
    answers: merged.answers.map(({ updatedAt, ...answer }) => answer),
    openPoints: merged.openPoints.toReversed(),
    notes: [{ text: 'Ask about the night shift' }],
  });

  await button(lead, 'Undo Merge').click();
  await expect(shown(lead, 'The earlier state of the audit is back.')).toBeVisible();
  expect((await storedWork(lead)).rows).toMatchObject({ answers: [{ rating: 6 }], openPoints: [{ seq: 1 }] });
});
