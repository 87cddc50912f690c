import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { button, field } from '@/tests/e2e/support/flows';

import { openApp, storeData } from '../bench/harness';
import { ROOT } from '../lib/project';
import { addExampleAudit } from './support/exampleReport';
import { saveImage } from './support/shoot';

const SAMPLE = path.join(ROOT, 'docs/sample-report.pdf');

export default async function report() {
  let auditId = '';
  const data = await storeData(async () => (auditId = await addExampleAudit()));
  const page = await openApp({ data, viewport: { width: 1280, height: 1000 } });
  await page.goto(`/report?auditId=${auditId}`);
  await field(page, 'Strengths').waitFor();
  await page.evaluate('document.fonts.ready');
  // `shoot` would wait for the photos further down, which load only when they come into view.
  await saveImage(await page.screenshot(), 'report-preview');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export PDF').click()]);
  await download.saveAs(SAMPLE);
  await saveImage(execFileSync('pdftoppm', ['-png', '-r', '100', '-l', '1', SAMPLE]), 'report-page-one');
}
