import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'papaparse';
import sharp from 'sharp';

import { NOT_EVALUATED, NOT_YET_DUE, rate } from '@/domain/audits/answer';
import { layOutPages } from '@/domain/report/pages/pages';
import { paperOf } from '@/domain/report/paper/paper';
import { changeAnswer } from '@/services/audits/answers';
import { completeAudit, saveSummary } from '@/services/audits/lifecycle';
import { fileStore } from '@/services/device/fileStore';
import { deletePhotos, setCaption } from '@/services/photos/arrange';
import { disk } from '@/tests/standIns/disk';
import { printer } from '@/tests/standIns/printer';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { detailedPicture } from '@/tests/support/pixels';
import {
  addCustomAudit,
  addStepAudit,
  answerAt,
  documentAt,
  inkAt,
  pointAt,
  printedText,
  sign,
  slotAt,
} from '@/tests/support/reports';

import { csvFile, loadReport, reportFiles } from './exportReport';
import { pdfFile } from './pdfFile';

beforeEach(freshDevice);
afterEach(() => jest.restoreAllMocks());

const textOf = ({ uri }) => readFileSync(fileURLToPath(uri), 'utf8');
const csvOf = async (auditId, language = 'en') => textOf(await csvFile(await loadReport(auditId, language)));
const rowsOf = async (auditId) => parse(await csvOf(auditId), { header: true, skipEmptyLines: true }).data;
const htmlOf = async (auditId, language = 'en') => textOf(await pdfFile(await loadReport(auditId, language)));

describe('the CSV', () => {
  test('has one row per slot, in the spec’s columns', async () => {
    const auditId = await addCustomAudit(4);
    await answerAt(auditId, '1.1', rate(10));
    const low = await answerAt(auditId, '1.2', { ...rate(6), finding: 'Maß zu groß, Öl prüfen' });
    await answerAt(auditId, '1.3', { ...NOT_EVALUATED, reason: 'Closed' });
    await pointAt(auditId, low, 'One');
    await pointAt(auditId, low, 'Two');
    const question = (number) =>
      `"1.${number} Is workstation ${number} clean, marked and free of parts that do not belong there?"`;
    const result = '"80,0";;;;"80,0";B;"Vorläufig, 2 von 4 bewertet";Example Tubes;2027-01-06;Arbeitsbuch-Regeln;';
    expect((await csvOf(auditId, 'de')).split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeffAudit;Element;Frage;Schritt oder Bereich;Bewertung;Feststellung;Offene Punkte;/),
      `Workplace check;E1 Area 1;${question(1)};;10;;;ja;;;${result}`,
      `Workplace check;E1 Area 1;${question(2)};;6;"Maß zu groß, Öl prüfen";"1, 2";;;;${result}`,
      `Workplace check;E1 Area 1;${question(3)};;Nicht bewertet;;;;Closed;;${result}`,
      `Workplace check;E1 Area 1;${question(4)};;;;;;;;${result}`,
      '',
    ]);
  });

  test('names the track, and points to the PDF for handwriting', async () => {
    const auditId = await addAudit({ kind: 'development' });
    await inkAt(auditId, await answerAt(auditId, '3.1', rate(0), 'product'));
    await answerAt(auditId, '3.1', NOT_YET_DUE, 'process');
    const rows = await rowsOf(auditId);
    expect(rows).toHaveLength(33);
    expect(rows.slice(7, 9)).toMatchObject([
      { 'Step or track': 'Product development', Score: '0', Finding: 'handwritten, see PDF', 'Element result': '0.0' },
      { 'Step or track': 'Process development', Score: 'Not evaluated', Reason: 'Not yet due', 'Element result': '' },
    ]);
  });

  test('has each step’s result and the group’s average', async () => {
    const auditId = await addStepAudit(2);
    await rateAll(auditId, ({ scope }) => (scope === 's1' ? 10 : 8));
    await completeAudit(auditId);
    const rows = await rowsOf(auditId);
    const both = { 'Product group average': '90.0', State: 'Final' };
    expect([rows[0], rows[51]]).toMatchObject([
      { 'Step or track': 'Step 1', 'Step or track result': '100.0', 'Step or track grade': 'A', ...both },
      { 'Step or track': 'Step 2', 'Step or track result': '80.0', 'Step or track grade': 'B', ...both },
    ]);
  });

  test('has the keystroke that is still being stored', async () => {
    const auditId = await addAudit({ kind: 'potential' });
    changeAnswer(auditId, (await slotAt(auditId, '2.1')).key, { ...rate('red'), finding: 'Just typed' });
    expect((await rowsOf(auditId))[0]).toMatchObject({ Score: 'Red', Finding: 'Just typed', 'Audit grade': 'Red' });
  });
});

describe.each(['generic', 'development', 'processStep'])('in a %s audit, text in every field', (kind) => {
  const TEXT = '=1+1 </style></title><script>x("a;b")</script><img src="x.jpg"> $& {{page}} $t(common.save) & 😀';
  const FIELDS = [
    'title',
    'organisation',
    'site',
    'auditors',
    'supplierNumber',
    'product',
    'reason',
    'participants',
    'distribution',
  ];
  const OWN_FIELDS = {
    generic: [],
    development: ['project', 'partNumber', 'partName', 'customer', 'milestone'],
    processStep: ['productGroupName'],
  };
  const OTHERS = [
    'finding',
    'skipped',
    'caption',
    'description',
    'owner',
    'document',
    'strengths',
    'improvements',
    'signer',
  ];
  const fields = [...FIELDS, ...OWN_FIELDS[kind]];
  const said = (field) => `${TEXT} ${field}`;

  async function fill() {
    const head = Object.fromEntries(fields.map((field) => [field, said(field)]));
    const steps = [{ id: 's1', name: said('step') }];
    const auditId = await (kind === 'generic'
      ? addCustomAudit(2, { word: TEXT, head })
      : addAudit({ ...head, kind, steps }));
    const [first, second] = (await workbookOf(auditId)).slots;
    changeAnswer(auditId, first.key, { ...rate(0), finding: `${said('finding')}\nSecond line` });
    changeAnswer(auditId, second.key, { ...NOT_EVALUATED, reason: said('skipped') });
    await setCaption(auditId, (await addTestPhoto(auditId, first)).id, said('caption'));
    await pointAt(auditId, first, said('description'), { owner: said('owner') });
    await documentAt(auditId, said('document'), [first]);
    for (const field of ['strengths', 'improvements']) await saveSummary(auditId, field, said(field));
    await sign(auditId, 'auditee', said('signer'));
    return auditId;
  }

  test('stays text in the HTML', async () => {
    const html = await htmlOf(await fill());
    const squeezed = printedText(html).replace(/\s/g, '');
    for (const field of [...fields, ...OTHERS]) expect(squeezed).toContain(said(field).replace(/\s/g, ''));
    expect(printedText(html)).toContain('finding Second line');
    expect(html).not.toContain('<script');
    expect(html.match(/<\/style>|<\/title>/g)).toEqual(['</title>', '</style>']);
    expect(html.match(/ href=".{16}|<img/g)).toEqual([' href="data:image/jpeg;', ' href="data:image/png;b']);
  });

  test('stays text in the CSV and in the file’s name', async () => {
    const auditId = await fill();
    const rows = await rowsOf(auditId);
    expect(rows[0]).toMatchObject({ Audit: `'${said('title')}`, Finding: `'${said('finding')}\nSecond line` });
    expect(rows.flatMap(Object.values).filter((cell) => /^\s*[=+@-]/.test(cell))).toEqual([]);
    expect((await csvFile(await loadReport(auditId, 'en'))).name).toMatch(/^Audit report - [^\\/:*?"<>|]+\.csv$/);
  });
});

test.each(['de', 'en'])('the app’s own %s text needs no font of the device', async (language) => {
  for (const auditId of [await addAudit(), await addAudit({ kind: 'development' }), await addStepAudit(1)]) {
    const { slots } = await workbookOf(auditId);
    const evidence = Object.fromEntries(Array.from({ length: 12 }, (_, position) => [position, 'missing']));
    for (const { key } of slots) changeAnswer(auditId, key, { ...rate(4), evidence });
    const { pages } = layOutPages(paperOf(await loadReport(auditId, language)));
    expect(pages.flat().filter(({ face }) => face && face !== 'roboto')).toEqual([]);
  }
});

test('other scripts leave in one PDF, with the CSV', async () => {
  const files = await reportFiles(await loadReport(await addAudit({ organisation: '示例塑料' }), 'en'));
  expect(files.map(({ mime }) => mime)).toEqual(['application/pdf', 'text/csv']);
  expect(printedText(textOf(files[0]))).toContain('示例塑料');
});

describe('a long report', () => {
  async function longReport() {
    const auditId = await addStepAudit(4);
    await rateAll(auditId, () => 6);
    return loadReport(auditId, 'en');
  }

  test('tells its progress', async () => {
    const told = [];
    await pdfFile(await longReport(), { onProgress: (done) => told.push(done) });
    expect(told.length).toBeGreaterThan(100);
    expect(told).toEqual([...told].sort((a, b) => a - b));
  });

  test('lets a tap on Cancel through while it is laid out, and prints nothing', async () => {
    const [report, toPdf, stop] = [await longReport(), jest.spyOn(printer, 'toPdf'), new AbortController()];
    let clock = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (clock += 5));
    const onProgress = () => void setTimeout(() => stop.abort());
    await expect(pdfFile(report, { signal: stop.signal, onProgress })).rejects.toThrow('transfer.errors.cancelled');
    expect(toPdf).not.toHaveBeenCalled();
  });
});

test('a photo deleted during printing is still printed', async () => {
  const auditId = await addAudit();
  const photo = await addTestPhoto(auditId, await slotAt(auditId, '2.1'));
  const { toPdf } = printer;
  jest.spyOn(printer, 'toPdf').mockImplementation(async (paper) => {
    await (await deletePhotos(auditId, [photo.id])).settle();
    return toPdf(paper);
  });
  expect(await htmlOf(auditId)).toContain('href="data:image/jpeg;base64,/9j/');
});

test('a full disk fails the export rather than leaving out what is not stored', async () => {
  const auditId = await addAudit();
  const { key } = await slotAt(auditId, '2.1');
  disk.full = true;
  changeAnswer(auditId, key, rate(10));
  await expect(loadReport(auditId, 'en')).rejects.toThrow('common.errors.storageFull');
});

test('photos that may open a page name their question and its step', async () => {
  const auditId = await addStepAudit(2);
  const slot = await answerAt(auditId, '6.1.2', { ...rate(4), finding: 'Late' }, 's2');
  for (let count = 0; count < 3; count += 1) await addTestPhoto(auditId, slot);
  expect(printedText(await htmlOf(auditId))).toMatch(/Photo 2 .*6\.1\.2 Material supply to the line · Step 2 Photo 3/);
});

test('few photos are printed sharper than many, within the same size and leaving no file behind', async () => {
  const auditId = await addAudit();
  const { slots } = await workbookOf(auditId);
  const picture = await detailedPicture(1800, 1350);
  const widths = [];
  for (const [index, slot] of slots.slice(0, 13).entries()) {
    await addTestPhoto(auditId, slot, picture);
    if (![1, 12, 13].includes(index + 1)) continue;
    const files = await fileStore.list();
    const jpegs = [...(await htmlOf(auditId)).matchAll(/jpeg;base64,([^"]+)/g)].map(([, data]) =>
      Buffer.from(data, 'base64'),
    );
    widths.push((await sharp(jpegs[0]).metadata()).width);
    expect(Buffer.concat(jpegs).length).toBeLessThan(5_000_000);
    expect(await fileStore.list()).toEqual(files);
  }
  expect(widths.slice(0, 2)).toEqual([1800, 1400]);
  expect(widths[2]).toBeLessThanOrEqual(800);
}, 120_000);
