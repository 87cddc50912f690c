import pdfMake from 'pdfmake';

const A4 = [595, 842];

/** Each page's top band has a colour that tells its number. */
export const bandColor = (page: number) => [page % 256, 82, 155];

/** A PDF with text in a standard font. `picture(page)` gives a data URI; `landscape` lists page numbers. */
export async function makePdf(pages: number, { password = undefined, landscape = [], picture = undefined } = {}) {
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy(() => true);
  pdfMake.addFonts({ Helvetica: { normal: 'Helvetica', bold: 'Helvetica-Bold' } });
  const page = (number) => ({
    pageBreak: number > 1 ? 'before' : undefined,
    pageOrientation: landscape.includes(number) ? 'landscape' : 'portrait',
    stack: [
      { text: `Control plan, sheet ${number}`, fontSize: 20, bold: true, margin: [0, 20, 0, 12] },
      {
        layout: 'lightHorizontalLines',
        table: {
          widths: [40, '*', 120, 120],
          body: [
            ['Step', 'Characteristic', 'Tolerance', 'Frequency'].map((text) => ({ text, bold: true })),
            ...Array.from({ length: 14 }, (_, row) => [
              `${(row + 1) * 10}`,
              ['Wall thickness', 'Clip force', 'Flatness', 'Weld seam'][row % 4],
              `${2 + row}.0 +/- 0.${(row % 5) + 1}`,
              ['Every part', '5 per shift', 'First and last'][row % 3],
            ]),
          ],
        },
      },
      ...(picture ? [{ image: picture(number), width: 400, margin: [0, 12, 0, 0] }] : []),
    ],
  });
  return pdfMake
    .createPdf({
      userPassword: password,
      defaultStyle: { font: 'Helvetica' },
      background: (number) => ({
        canvas: [{ type: 'rect', x: 0, y: 0, w: Math.max(...A4), h: 30, color: bandColor(number) }],
      }),
      content: Array.from({ length: pages }, (_, index) => page(index + 1)),
    })
    .getBuffer();
}
