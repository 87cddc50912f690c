import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { makePdf } from '../../support/pdfs';
import { customerChecklist } from '../../support/spreadsheets';
import { withOthersWork } from '../../support/zips';
import { sampleBytes, zipFile } from './archives';
import { DIE_SHOP } from './catalogues';
import { file } from './documents';
import { breakSorting, button, field, radio, shown } from './flows';
import { userOf } from './user';

type Inspect = (place: string) => Promise<void>;

/** Leads through every screen and dialog, on the sample backup's data, and has each inspected. */
export async function tour(page: Page, language: 'de' | 'en', inspect: Inspect) {
  const user = userOf(page, language);
  const { t, tap, press, back, choose, type, pick } = user;
  const dialog = page.getByRole('dialog');
  const named = (name: string | RegExp) => page.getByRole('button', { name });

  async function stop(place: string, sign: Locator | string = dialog) {
    await expect((typeof sign === 'string' ? shown(page, sign) : sign).first()).toBeVisible();
    await inspect(place);
  }

  async function dismiss() {
    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
  }

  /** Opens a dialog, has it inspected, and closes it. */
  async function peek(place: string, open: Promise<unknown>, sign?: Locator | string) {
    await open;
    await stop(place, sign);
    await dismiss();
  }

  async function openAudit(title: string | RegExp) {
    await page.goto('/');
    await page.getByRole('searchbox').fill(typeof title === 'string' ? title : '');
    await press(page.getByRole('button').filter({ hasText: title }));
    await expect(button(page, t('common.places.openPoints'))).toBeVisible();
  }

  async function firstStart() {
    await page.goto('/');
    // Home is drawn unseen until the database is open.
    await button(page, t('audits.newAudit')).click({ trial: true });
    await stop('empty home', t('home.empty'));
    if (await button(page, t('common.menu')).isVisible()) await peek('menu', tap('common.menu'));
    await page.goto('/settings');
    await pick('transfer.restore.pick', file('Holiday.zip', 'No zip'));
    await stop('refused backup', t('transfer.unchanged'));
    await dismiss();
    await pick('transfer.restore.pick', zipFile(sampleBytes('backup')));
    await stop('restore', button(page, t('transfer.restore.confirm')));
    await tap('transfer.restore.confirm');
    await stop('home', 'Bending cell');
    await peek('date filter', tap('home.filter.date'));
    await peek('type filter', tap('home.filter.kind'));
    await peek('delete audit', tap('audits.deleteAudit'));
    await page.goto('/settings');
    await tap('settings.letterhead');
    await stop('settings', button(page, t('transfer.undo.action')));
  }

  async function acrossAudits() {
    await page.goto('/suppliers');
    await stop('suppliers', 'Example Plastics');
    await press(named(/^Example Plastics/));
    await stop('audits of a supplier', 'Door module');
    await page.goto('/all-points');
    await stop('all open points', 'Name a project lead');
  }

  async function newAudit() {
    await page.goto('/audit-form');
    await choose('audits.kind.processStep');
    await tap('common.save');
    await stop('form with errors', t('audits.errors.titleRequired'));
    await choose('audits.kind.generic');
    await stop('form with catalogues', button(page, t('catalogues.importCsv')));
    await choose('audits.kind.process');
    await tap('steps.addStep');
    await stop('scope and rules', field(page, t('scope.stepName', { number: 1 })));
    await choose('audits.kind.development');
    await tap('audits.moreDetails');
    await stop('development form', field(page, t('audits.field.participants')));
    await choose('audits.kind.potential');
    await type('audits.field.title', 'New casting supplier');
    await type('audits.field.organisation', 'Example Foundry');
    await peek('discard form', back());
    await tap('common.save');
    await stop('draft overview', button(page, t('audits.start')));
    await tap('auditPlan.name');
    await stop('audit plan', field(page, t('auditPlan.timetable')));
    await back();
    await peek('gaps', tap('audits.complete'));
    await tap('common.places.photos');
    await stop('no photos', t('photos.grid.empty'));
    await back();
    await tap('audits.start');
    await choose('scoring.light.yellow');
    await tap('question.next');
    await stop('traffic lights', t('question.findingPrompt'));
  }

  async function completedAudit() {
    await openAudit('Door module, Design freeze');
    await stop('completed overview', t('development.milestones'));
    await peek('follow-up audit', tap('followUps.start'));
    await peek('audit menu', tap('common.more'));
    await tap('common.more');
    await peek('package', tap('audits.auditPackage'), t('transfer.package.private'));
    await tap('common.places.report');
    await stop('report', field(page, t('report.strengths')));
    await peek('hand-over', tap('report.handOver'), t('transfer.handOver.about'));
    await peek('no mail account', tap('report.sendByMail'));
    await page.mouse.move(180, 400);
    const signatures = page.getByRole('heading', { name: t('ink.signatures') });
    for (let part = 1; part <= 5; part += 1) {
      await page.mouse.wheel(0, 1500);
      await inspect(`report, further down ${part}`);
    }
    await signatures.scrollIntoViewIfNeeded();
    await peek('signing', tap('ink.sign'));
    await stop('signatures', signatures);
    await back();
    await tap('meeting.name');
    await stop('meeting, result', button(page, t('question.next')));
    await tap('question.next');
    await stop('meeting, deviation', t('meeting.deviation', { index: 1, total: 1 }));
    await back();
    await tap('audits.reopen');
    await stop('reopen');
    await press(button(dialog, t('audits.reopen')));
    await expect(button(page, t('audits.resume'))).toBeVisible();
  }

  async function questions() {
    await press(button(page, 'P3'));
    await stop('two tracks', radio(page, 10));
    await tap('question.keywords');
    await tap('question.trackGuidance');
    await tap('scoring.notEvaluated');
    await stop('question, unfolded', field(page, t('question.reason')));
    await peek('tag', tap('keywords.addTag'));
    await peek('running result', tap('question.runningResult'));
    await peek('question filter', tap('question.filterTitle'));
    const shortcuts = button(page, t('question.shortcuts'));
    if (await shortcuts.isVisible()) await peek('shortcuts', press(shortcuts));
    else await peek('question list', tap('question.list'));
    await tap('common.places.keywords');
    const keywords = named(/\d (questions?|Fragen?)$/);
    await stop('keywords', keywords);
    await peek('keyword', press(keywords));
    await back();
    await back();

    await press(button(page, 'P2'));
    await tap('question.next');
    await stop('question with evidence', named(t('photos.editNumbered', { number: 1 })));
    await peek('handwriting pad', tap('ink.write'));
    await peek('kept ink', tap('ink.numbered', { number: 1 }));
    await peek('link documents', tap('documents.link.open'), page.getByRole('checkbox', { name: /Prüfplan/ }));
    await tap('documents.open', { name: 'Prüfplan.txt' });
    await stop('linked document', t('documents.viewer.noViewer'));
    const closePane = button(page, t('documents.viewer.close'));
    await ((await closePane.isVisible()) ? press(closePane) : back());
    await tap('points.add');
    await type('points.field.owner', 'Quality manager');
    await stop('open point');
    await tap('common.cancel');
    await stop('one dialog on another', t('common.discardTitle'));
    await tap('common.discard');
    await tap('photos.take');
    await stop('camera', button(page, t('photos.camera.goTo')));
    await peek('photo destination', tap('photos.camera.goTo'));
    await back();
    await back();
  }

  async function photos() {
    await tap('common.places.photos');
    await stop('photos', named(/^(Photo|Foto) 1,/));
    await peek('photo order', tap('photos.order.action'));
    await tap('photos.grid.select');
    await tap('photos.grid.selectGroup');
    await stop('selected photos', button(page, t('photos.assign')));
    await tap('common.cancel');
    await press(named(/^(Photo|Foto) 1,/));
    await stop('photo viewer', field(page, t('photos.viewer.caption')));
    await tap('common.edit');
    await stop('photo editor', radio(page, t('editor.tool.arrow')));
    await choose('editor.tool.crop');
    await stop('crop', button(page, t('editor.applyCrop')));
    await choose('editor.tool.label');
    await peek('photo text', press(page.getByRole('img', { name: /^(Photo with|Foto mit)/ })));
    await back();
    await back();
    await back();
  }

  async function pointsAndNotes() {
    await tap('common.places.openPoints');
    await stop('open points', 'Name a project lead');
    await tap('points.details');
    await stop('point details', 'Appointment.txt');
    await peek('reject claim', tap('points.claim.reject'));
    await peek('ways of the action plan', tap('actionPlan.more'));
    const importPlan = (content: string) => pick('actionPlan.import', file('Reply.csv', content));
    await peek('refused action plan', importPlan('Part;Size'));
    await peek(
      'action plan',
      importPlan('No.;Deviation;Owner;Due date\n1;Name a project lead;Ms Roth;CW 14\n;Buy a scanner;;'),
    );
    await peek('point form', tap('points.edit', { seq: 1 }));
    await peek('draft points', tap('points.draft.action'));
    await peek('point status', tap('points.statusOf', { seq: 1 }));
    await back();
    await tap('common.places.notes');
    await stop('notes', 'night shift');
    await peek('note', tap('notes.add'));
    await back();
  }

  async function documents() {
    const picture = await sharp({ create: { width: 400, height: 300, channels: 3, background: '#88aacc' } }).png();
    const papers = [
      file('Plan.pdf', await makePdf(3)),
      file('Dies.csv', DIE_SHOP),
      file('List.xlsx', await customerChecklist()),
      file('Hall.png', await picture.toBuffer()),
    ];
    await tap('common.places.documents');
    await pick('documents.importFiles', [...papers, file('Prüfplan.txt', 'Second issue')]);
    await stop('import with a clash', button(page, t('documents.clash.keepBoth')));
    await tap('documents.clash.skip');
    await tap('common.done');
    await stop('documents', 'Plan.pdf');
    const signs = {
      'Plan.pdf': page.locator('canvas'),
      'Dies.csv': 'Tooling',
      'List.xlsx': 'Prozessbegehung',
      'Hall.png': button(page, t('photos.zoomIn')),
      'Prüfplan.txt': t('documents.viewer.noViewer'),
    };
    for (const [name, sign] of Object.entries(signs)) {
      await page.getByRole('searchbox').fill(name);
      await press(button(page, name));
      await stop(`viewer of ${name}`, sign);
      await back();
    }
    await tap('common.more');
    await peek('rename', tap('documents.rename'), field(page, t('documents.name')));
    await tap('common.more');
    await peek('move', tap('documents.move'), t('documents.general'));
    await tap('documents.select');
    await stop('selected documents', button(page, t('documents.selectAll')));
    await page.goto('/documents');
    await stop('general documents', 'Travel plan.txt');
    await peek(
      'import a package',
      pick('documents.importFiles', zipFile(sampleBytes('package'))),
      t('transfer.package.importTitle'),
    );
    await pick('documents.importFiles', zipFile(await withOthersWork(sampleBytes('package'))));
    await peek('merge', tap('merge.action'), t('merge.title'));
  }

  async function catalogues() {
    await page.goto('/catalogues');
    await stop('catalogues', t('catalogues.builtIn'));
    await peek('refused CSV', pick('catalogues.importCsv', file('Dies.csv', `${DIE_SHOP}\nT2;Oil;2.2;Twice?;;;7`)));
    await peek('CSV import', pick('catalogues.importCsv', file('Dies.csv', DIE_SHOP)));
    await peek('checklist preview', pick('catalogues.importCsv', file('List.xlsx', await customerChecklist())));
    await press(named(new RegExp(t('catalogues.builtIn'))));
    await stop('catalogue', t('catalogues.ownWording'));
    await peek('catalogue question', press(named(/^\d\.\d/)));
    await page.goto('/catalogue-editor');
    await stop('empty catalogue editor', t('catalogues.editor.noElements'));
    await tap('catalogues.editor.addElement');
    await type('catalogues.field.code', 'T1');
    await type('catalogues.field.title', 'Tooling');
    await stop('element form');
    await tap('common.done');
    await tap('catalogues.editor.addQuestion');
    await type('catalogues.field.number', '1.1');
    await type('catalogues.field.text', 'Is every die released before use?');
    await stop('question form');
    await tap('common.done');
    await stop('catalogue editor', 'Is every die released');
    await page.goto('/product-groups');
    await stop('product groups', 'Brake lines');
    await tap('steps.newGroup');
    await tap('steps.addStep');
    await stop('product group form');
    await openAudit('Bending cell');
    await stop('process-step overview', button(page, t('audits.start')));
    await tap('audits.start');
    await stop('process-step question', radio(page, 10));
  }

  async function mishaps() {
    await page.addInitScript(() => {
      if (!navigator.mediaDevices) return;
      navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    });
    await openAudit('Workplace check');
    await tap('photos.take');
    await stop('camera refused', t('photos.camera.denied'));
    await back();
    await breakSorting(page);
    await tap('common.places.documents');
    await stop('screen that failed', button(page, t('common.retry')));
    await page.goto('about:blank');
    const firstTab = await page.context().newPage();
    await firstTab.goto('/');
    await expect(shown(firstTab, 'Bending cell')).toBeVisible();
    await page.bringToFront();
    await page.goto('/');
    await stop('second tab', t('common.errors.otherTab'));
  }

  page.on('dialog', (leaving) => leaving.accept());
  const legs = [
    firstStart,
    acrossAudits,
    newAudit,
    completedAudit,
    questions,
    photos,
    pointsAndNotes,
    documents,
    catalogues,
    mishaps,
  ];
  for (const leg of legs) await leg();
}
