import type { Font } from 'fontkit';
import PdfDocument from 'pdfkit';
import { toBlob } from 'pdfkit/output';

import type { Pages, Shape, TextShape } from '@/domain/report/pages/shapes';
import { PAGE } from '@/domain/report/paper/sheet';
import { runInSteps } from '@/services/jobs';

import type { JobControls } from '../../worker/web/protocol';
import { invisibleText } from './invisibleText';
import { textPictures } from './textPictures';

export interface PdfFiles {
  regular: Font;
  bold: Font;
  pictures: Map<string, ArrayBuffer>;
}

function drawInRoboto(pdf: PDFKit.PDFDocument, { text, x, y, width, size, bold, color }: TextShape): void {
  pdf.font(bold ? 'bold' : 'regular', size).fillColor(color);
  // The layout knows nothing of kerning.
  const horizontalScaling = Math.round((width / pdf.widthOfString(text)) * 10_000) / 100;
  const options = { lineBreak: false, baseline: 'alphabetic', horizontalScaling } as const;
  pdf.text(text, x, y, options);
}

function* paint({ name, language, pages }: Pages, files: PdfFiles): Generator<number, Promise<Blob>> {
  // With no font named, PDFKit does not load Helvetica.
  const pdf = new PdfDocument({
    autoFirstPage: false,
    font: '',
    lang: language,
    info: { Title: name },
    displayTitle: true,
  });
  // PDFKit takes a font that is already open, though its types do not say so.
  for (const weight of ['regular', 'bold'] as const) pdf.registerFont(weight, files[weight] as unknown as Buffer);
  const drawAsPicture = textPictures(pdf);
  const invisible = invisibleText(pdf);

  function draw(shape: Shape): unknown {
    switch (shape.kind) {
      case 'text':
        if (shape.face === 'roboto') return drawInRoboto(pdf, shape);
        drawAsPicture(shape);
        return invisible.write(shape);
      case 'fill':
      case 'rule':
        return pdf.rect(shape.x, shape.y, shape.width, shape.height).fill(shape.color);
      case 'picture': {
        const { file, x, y, width, height } = shape;
        return pdf.image(files.pictures.get(file) as ArrayBuffer, x, y, { width, height });
      }
      default:
        return shape satisfies never;
    }
  }

  for (const [index, shapes] of pages.entries()) {
    pdf.addPage({ size: [PAGE.width, PAGE.height] });
    shapes.forEach(draw);
    yield (index + 1) / pages.length;
  }
  invisible.finish();
  const blob = toBlob(pdf);
  pdf.end();
  return blob;
}

/** The browser's painter. */
export const writePdf = async (pages: Pages, files: PdfFiles, controls: JobControls): Promise<Blob> =>
  runInSteps(paint(pages, files), controls);
