import drawSvg from '@pdfmake/svg-to-pdfkit';
import type { Font as FontFile } from 'fontkit';
import PdfDocument from 'pdfkit';
import { toBlob } from 'pdfkit/output';

import { layOutPages, type Footer } from '@/domain/report/pages/pages';
import type { Font, Shape } from '@/domain/report/pages/strips';
import type { Box } from '@/domain/report/paper/boxes';

import { inPdfFont } from './pdfFont';

export interface PdfContent {
  language: string;
  footer: Footer;
  content: Box[];
}

export interface PdfFiles {
  regular: FontFile;
  bold: FontFile;
  pictures: Map<string, ArrayBuffer>;
}

const fontName = (bold: boolean): string => (bold ? 'bold' : 'regular');

const inFont = (pdf: PDFKit.PDFDocument, { size, bold }: Font): PDFKit.PDFDocument => pdf.font(fontName(bold), size);

function draw(pdf: PDFKit.PDFDocument, shape: Shape, { pictures }: PdfFiles): unknown {
  const { x, y } = shape;
  switch (shape.kind) {
    case 'text':
      return inFont(pdf, shape)
        .fillColor(shape.color)
        .text(shape.text, x, y, { lineBreak: false, baseline: 'alphabetic' });
    case 'fill':
    case 'rule':
      return pdf.rect(x, y, shape.width, shape.height).fill(shape.color);
    case 'picture':
      return pdf.image(pictures.get(shape.file) as ArrayBuffer, x, y, { width: shape.width, height: shape.height });
    case 'drawing':
      return drawSvg(pdf, inPdfFont(shape.svg), x, y, {
        width: shape.width,
        height: shape.height,
        assumePt: true,
        fontCallback: (_family, bold) => fontName(bold),
      });
  }
}

export function writePdf({ language, footer, content }: PdfContent, files: PdfFiles): Promise<Blob> {
  const pdf = new PdfDocument({
    size: 'A4',
    autoFirstPage: false,
    // PDFKit would otherwise load Helvetica.
    font: '',
    lang: language,
    info: { Title: footer.name },
    displayTitle: true,
  });
  // PDFKit takes a font that is already open, though its types do not say so.
  for (const weight of ['regular', 'bold'] as const) pdf.registerFont(weight, files[weight] as unknown as Buffer);
  const pages = layOutPages(content, footer, {
    drawable: inPdfFont,
    widthOf: (text, font) => inFont(pdf, font).widthOfString(text),
  });
  for (const shapes of pages) {
    pdf.addPage();
    for (const shape of shapes) draw(pdf, shape, files);
  }
  const blob = toBlob(pdf);
  pdf.end();
  return blob;
}
