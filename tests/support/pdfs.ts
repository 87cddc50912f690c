import PdfDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';

const MARGIN = 40;
const ROW_HEIGHT = 19;
const COLUMN_STARTS = [0, 56, 260, 396];

/** Each page's top band has a colour that tells its number. */
export const bandColor = (page: number) => [page % 256, 82, 155];

const ROWS = [
  ['Step', 'Characteristic', 'Tolerance', 'Frequency'],
  ...Array.from({ length: 14 }, (_, row) => [
    `${(row + 1) * 10}`,
    ['Wall thickness', 'Clip force', 'Flatness', 'Weld seam'][row % 4],
    `${2 + row}.0 +/- 0.${(row % 5) + 1}`,
    ['Every part', '5 per shift', 'First and last'][row % 3],
  ]),
];

/** A PDF with text in a standard font. `picture(page)` gives a data URI; `landscape` lists page numbers. */
export function makePdf(pages: number, { password = undefined, landscape = [], picture = undefined } = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, userPassword: password });
  for (let number = 1; number <= pages; number += 1) {
    pdf.addPage({ size: 'A4', margin: MARGIN, layout: landscape.includes(number) ? 'landscape' : 'portrait' });
    pdf.rect(0, 0, pdf.page.width, 30).fill(bandColor(number));
    pdf.fillColor('black').font('Helvetica-Bold', 20).text(`Control plan, sheet ${number}`, MARGIN, 60);
    ROWS.forEach((cells, row) => {
      const top = 98 + row * ROW_HEIGHT;
      pdf.font(row === 0 ? 'Helvetica-Bold' : 'Helvetica', 12);
      cells.forEach((text, column) => pdf.text(text, MARGIN + COLUMN_STARTS[column], top));
      pdf.rect(MARGIN, top + 14, pdf.page.width - 2 * MARGIN, 0.5).fill('black');
    });
    if (picture) pdf.image(picture(number), MARGIN, 400, { width: 400 });
  }
  pdf.end();
  return buffer(pdf);
}
