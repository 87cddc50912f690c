import sharp from 'sharp';
import { button } from '@/tests/e2e/support/flows';
import { file } from '@/tests/e2e/support/documents';
import { addAudit, workbookOf } from '@/tests/support/device';
import { addDocuments } from '@/tests/support/documents';
import { makePdf } from '@/tests/support/pdfs';
import { openApp, storeData, closeApp } from '../bench/harness';
export default async function () {
  let auditId;
  const LONG = 'Produktionslenkungsplan_Türmodul_Serienanlauf_Rev_C_freigegeben.pdf';
  const data = await storeData(async () => {
    auditId = await addAudit({ title: 'Serienaudit Türmodul', organisation: 'Example Plastics' });
    const [slot] = (await workbookOf(auditId)).slots;
    await addDocuments(auditId, {
      'FMEA.xlsx': Buffer.alloc(240_000, 1),
      'Gesperrt.pdf': await makePdf(1, { password: 'a' }),
      'Bild.png': await sharp({ create: { width: 800, height: 600, channels: 3, background: '#b45309' } })
        .png()
        .toBuffer(),
      'Werte.csv':
        'Merkmal;Wert;Bemerkung;WWWMMM\n' +
        'Wandstärke;12,04;Eine lange Bemerkung, die über mehrere Zeilen läuft und umbricht;MESSMITTEL\n'.repeat(9000),
    });
    await addDocuments(auditId, { [LONG]: await makePdf(120) }, { slot });
  });
  for (const [width, height] of [
    [360, 740],
    [800, 1280],
  ]) {
    const page = await openApp({ data, locale: 'de-DE', viewport: { width, height } });
    const shots = [];
    const s = async () => {
      await page.waitForTimeout(1200);
      shots.push(await page.screenshot());
    };
    const b = (n) => button(page, n).last().click();
    await page.goto('/documents');
    await page.getByText('Noch keine Dok').waitFor();
    await s();
    await page.goto('/documents?auditId=' + auditId);
    await button(page, LONG).waitFor();
    await s();
    await b(LONG);
    await page.locator('canvas').first().waitFor();
    await s();
    await b('Zurück');
    await b('Werte.csv');
    await s();
    await b('Zurück');
    await b('Gesperrt.pdf');
    await s();
    await b('Zurück');
    await b('Bild.png');
    await s();
    await b('Zurück');
    await b('Auswählen');
    await b('Alle auswählen');
    await s();
    await b('Verschieben');
    await s();
    await b('Schließen');
    const [c] = await Promise.all([page.waitForEvent('filechooser'), b('Dateien importieren')]);
    await c.setFiles([file('leer.pdf', ''), file('neu.txt', 'a'), file(LONG, 'x'), file('z.txt', 'z')]);
    await s();
    await b('Abbrechen');
    await b('Fertig');
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 3000);
    await s();
    await page.goto('/question?auditId=' + auditId);
    await button(page, LONG).scrollIntoViewIfNeeded();
    await s();
    await b('Dokumente verknüpfen');
    await s();
    const cols = 6;
    await sharp(
      await sharp({
        create: { width: cols * (width + 10), height: 2 * (height + 10), channels: 3, background: '#000' },
      })
        .composite(
          shots.map((input, i) => ({
            input,
            left: (i % cols) * (width + 10),
            top: Math.floor(i / cols) * (height + 10),
          })),
        )
        .png()
        .toBuffer(),
    )
      .resize({ width: 2200 })
      .toFile(`/tmp/doc-look-${width}.png`);
    await closeApp();
  }
}
