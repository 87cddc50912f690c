import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { drawScene } from '../../scripts/screenshots/support/shopFloorScenes';
import { handwritten } from '../support/handwriting';
import { makePdf } from '../support/pdfs';
import { filledIn, savedByLibreOffice } from '../support/supplier';
import { expect, test } from './support/app';
import { zipFile } from './support/archives';
import { seriousFindings } from './support/axe';
import { file } from './support/documents';
import { downloadOf, downloadedPdfText } from './support/downloads';
import { canvas, drag } from './support/editor';
import { button, field, radio, shown } from './support/flows';
import { atRest } from './support/layout';
import { drawStrokes, standInRecogniser } from './support/pen';
import { jpegFile } from './support/photos';
import { keepPicture, userOf } from './support/user';

const DAYS = [
  { language: 'de', device: 'a tablet', viewport: { width: 1280, height: 800 }, percent: '91,8' },
  { language: 'de', device: 'an upright tablet', viewport: { width: 800, height: 1280 }, percent: '91,8' },
  { language: 'en', device: 'a phone', viewport: { width: 360, height: 740 }, percent: '91.8' },
] as const;

const FINDING = 'The capacity study leaves out the second shift.';
const ACTION = 'Repeat the study for both shifts.';

// P2: 70 of 70. P3 product: 48 of 50. P3 process: 38 of 50 = 76 %, which lowers 156 of 170 = 91.8 % from A to B.
const PLANNING = [
  [10, 8],
  [10, 4],
  [8, 8],
  [10, 8],
  [10, 10],
];

for (const { language, device, viewport, percent } of DAYS) {
  test.describe(() => {
    test.use({ locale: language, viewport, hasTouch: true });

    test(`from the audit plan to a verified action and a backup, on ${device}`, async ({ page, secondProfile }) => {
      test.slow();
      const { t, tap, press, back, choose, type, pick } = userOf(page, language, { touch: true });
      let count = 0;
      async function look(name, on = page) {
        await atRest(on);
        await keepPicture(on, `${String((count += 1)).padStart(2, '0')} ${name}`);
        expect.soft(await seriousFindings(on), name).toEqual([]);
      }
      const pdfText = () => downloadedPdfText(page, () => tap('report.exportPdf'));
      const point = page.getByRole('group', { name: t('points.numbered', { seq: 1 }) });
      const track = (name) => page.getByRole('group', { name: t(`audits.track.${name}`) });
      const inTrack = (name, key, values?) => press(button(track(name), t(key, values)));

      async function recordEvidence() {
        await field(track('process'), t('question.finding')).fill(FINDING);
        await inTrack('process', 'ink.write');
        await drawStrokes(page, handwritten('Gap'));
        await look('handwriting');
        await tap('ink.recognise');
        await expect(field(track('process'), t('question.finding'))).toHaveValue(`${FINDING}\nGap`);

        await inTrack('process', 'photos.take');
        await expect(button(page, t('photos.camera.goTo'))).toBeVisible();
        await tap('photos.take');
        await expect(button(page, t('photos.editNumbered', { number: 1 }))).toBeVisible();
        await pick('photos.fromLibrary', jpegFile('Chart.jpg', await drawScene('chart')));
        await expect(button(page, t('photos.editNumbered', { number: 2 }))).toBeVisible();
        await look('camera');
        await tap('common.done');
        await inTrack('process', 'photos.editNumbered', { number: 2 });
        await canvas(page).locator('svg').first().waitFor();
        const { x, y, width, height } = await canvas(page).boundingBox();
        await drag(page, { x: x + width * 0.3, y: y + height * 0.6 }, { x: x + width * 0.6, y: y + height * 0.45 });
        await look('editor');
        await tap('common.save');

        await inTrack('process', 'documents.link.open');
        await press(page.getByRole('checkbox', { name: 'Control plan.pdf' }));
        await look('link');
        await tap('common.done');

        await inTrack('process', 'points.add');
        await look('open point');
        await tap('common.save');
        await expect(point).toBeVisible();
        await look('question with evidence');
      }

      await test.step('prepare', async () => {
        await standInRecogniser(page, 'Gap');
        await page.goto('/');
        await tap('audits.newAudit');
        await type('audits.field.title', 'Door module');
        await type('audits.field.organisation', 'Example Plastics');
        await type('audits.field.auditors', 'Supplier quality engineer');
        await look('form');
        await choose('audits.kind.development');
        await choose('audits.milestone.concept');
        await look('development form');
        await tap('common.save');
        await expect(button(page, t('audits.start'))).toBeVisible();
        await look('draft');
        await tap('common.places.documents');
        await pick('documents.importFiles', file('Control plan.pdf', await makePdf(3)));
        await expect(button(page, 'Control plan.pdf')).toBeVisible();
        await look('papers');
        await back();
        await tap('auditPlan.name');
        await type('auditPlan.timetable', '08:30 Opening meeting');
        await look('audit plan');
        expect(await pdfText()).toMatch(/Example Plastics.*08:30\s+Opening meeting.*2\.1/s);
        await back();
      });

      await test.step('audit', async () => {
        await tap('audits.start');
        await expect(radio(page, 10)).toBeVisible();
        await look('first question');
        for (let question = 1; question <= 7; question += 1) {
          await press(radio(page, 10));
          await tap('question.next');
        }
        for (const [product, process] of PLANNING) {
          await press(radio(track('product'), product));
          if (await page.getByRole('tablist').isVisible()) await tap('question.next');
          await press(radio(track('process'), process));
          if (process === 4) {
            await tap('question.next');
            await expect(shown(page, t('question.findingPrompt'))).toBeVisible();
            await look('finding required');
            await recordEvidence();
          }
          await tap('question.next');
        }
        await back();
        await tap('audits.complete');
        await expect(shown(page, t('audits.gapsMessage', { count: 16 }))).toBeVisible();
        await look('gaps');
        await tap('development.markRest');
        await look('not yet due');
        await press(button(page.getByRole('dialog'), 'P4'));
        await tap('audits.complete');
        await look('last look');
        await tap('points.lastLook.complete');
        await expect(button(page, t('audits.reopen'))).toBeVisible();
        await expect(page.getByRole('group', { name: t('audits.result') })).toContainText(`B${percent}`);
        await look('completed');
        await tap('common.places.openPoints');
        await expect(shown(page, FINDING)).toBeVisible();
        await look('open points');
        await back();
        await tap('common.places.photos');
        await expect(page.getByRole('heading', { name: '3.2' })).toBeVisible();
        await look('photos');
        await back();
      });

      await test.step('closing meeting', async () => {
        await tap('meeting.name');
        await expect(page.getByRole('main')).toContainText(percent);
        await look('meeting');
        await tap('question.next');
        await expect(shown(page, t('meeting.deviation', { index: 1, total: 5 }))).toBeVisible();
        await type('points.field.owner', 'Production manager');
        await type('points.field.dueDate', '2099-03-01');
        await look('worst deviation');
        await back();
      });

      const signed = await test.step('sign and send', async () => {
        await tap('common.places.report');
        await type('report.strengths', 'The project is well planned.');
        await look('report');
        await tap('ink.signAs', { role: t('ink.role.leadAuditor') });
        await type('ink.name', 'Supplier quality engineer');
        await drawStrokes(page, handwritten('Gap'));
        await look('signing');
        await press(button(page.getByRole('dialog'), t('ink.sign')));
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await look('signed');
        const report = await pdfText();
        const url = page.url();
        for (const text of [percent, FINDING, 'The project is well planned.', 'Production manager', 'Control plan.pdf'])
          expect(report).toContain(text);

        await tap('report.handOver');
        await look('hand-over');
        const handOver = await downloadOf(page, () => tap('transfer.handOver.make'));
        const entries = String(execFileSync('unzip', ['-Z1', handOver.path]));
        expect(entries.match(/\.(pdf|csv|jpg|xlsx)$/gm).sort()).toEqual(['.csv', '.jpg', '.jpg', '.pdf', '.xlsx']);
        await look('sent');
        await back();
        return { report, url };
      });

      await test.step('the action plan goes out and comes back', async () => {
        await tap('common.places.openPoints');
        const plan = await downloadOf(page, () => tap('actionPlan.export'));
        const reply = await filledIn(plan.bytes, {
          1: { [t('points.field.correctiveAction')]: ACTION, [t('points.field.status')]: t('points.status.Done') },
        });
        await pick('actionPlan.import', file('Reply.xlsx', savedByLibreOffice(reply)));
        await expect(page.getByRole('dialog')).toContainText(ACTION);
        await look('reply');
        await tap('actionPlan.review.applySome', { count: 2 });
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await expect(point).toContainText(t('points.claim.pending'));
        await look('reported as done');
        await back();
      });

      // Five answers were deviations, and all are a 10 now.
      await test.step('follow up', async () => {
        await tap('followUps.start');
        await look('follow-up scope');
        await tap('followUps.scope.deviations');
        await expect(button(page, t('audits.complete'))).toBeVisible();
        await look('follow-up');
        await tap('audits.start');
        for (const name of ['process', 'process', 'product', 'process', 'process']) {
          await press(radio(track(name), 10));
          if (await point.isVisible()) {
            await expect(point).toContainText(ACTION);
            await look('last time');
            await press(button(point, t('points.effect.effective')));
            await expect(point).toContainText(t('points.status.Done'));
            await look('verified');
          }
          if (name === 'process' || (await page.getByRole('tablist').isVisible())) await tap('question.next');
        }
        await tap('audits.complete');
        await expect(button(page, t('audits.reopen'))).toBeVisible();
        await look('followed up');
        await tap('common.places.report');
        const report = await pdfText();
        expect(report).toContain(t('followUps.actionCounts', { effective: 1, ineffective: 0, unverified: 0 }));
        expect(report).toContain(ACTION);
        await back();
        await back();
        await look('home');
      });

      await test.step('back up, and restore on another device', async () => {
        if (await button(page, t('common.menu')).isVisible()) await tap('common.menu');
        await tap('common.places.settings');
        const backup = await downloadOf(page, () => tap('transfer.backup.make'));
        await look('backed up');

        const other = await secondProfile.open();
        const there = userOf(other, language);
        await expect(other.getByRole('main')).toContainText(t('home.empty'));
        await look('empty', other);
        await there.tap('home.haveBackup');
        await there.pick('transfer.restore.pick', zipFile(readFileSync(backup.path), backup.name));
        await expect(button(other, t('transfer.restore.confirm'))).toBeVisible();
        await look('restore', other);
        await there.tap('transfer.restore.confirm');
        await expect(shown(other, 'Door module')).toHaveCount(2);
        await look('restored', other);
        await other.goto(signed.url);
        expect(await downloadedPdfText(other, () => there.tap('report.exportPdf'))).toBe(signed.report);
      });
    });
  });
}
