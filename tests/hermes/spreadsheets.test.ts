import { customerChecklist, measurements } from '../support/spreadsheets';
import { hasHermes, onHermes } from './runOnHermes';
import spreadsheetJob from './spreadsheetJob';

(hasHermes || process.env.CI ? test : test.skip)('a workbook reads on Hermes as it does on Node', async () => {
  const run = onHermes(require.resolve('./spreadsheetJob'));
  const checklist = { bytes: new Uint8Array(await customerChecklist()) };
  expect(await spreadsheetJob(checklist)).toHaveLength(2);
  expect(run(checklist).result).toEqual(await spreadsheetJob(checklist));
  const { lastRow } = run({ bytes: new Uint8Array(await measurements(300)), mostCells: 5000 }).result;
  expect(lastRow.slice(0, 3)).toEqual(['Part 300', '0', '29,9']);
});
