import type Pdfmake from 'pdfmake';
import type { CustomTableLayout, Style, TDocumentDefinitions } from 'pdfmake/interfaces';

import type { TableLook } from '../../domain/report/html/sheet';

export interface PdfJob {
  document: TDocumentDefinitions;
  /** The label holds `{page}` and `{pages}`. */
  footer: { text: string; pageLabel: string; style: Style };
  looks: Record<string, TableLook>;
  /** By the name under which the document uses them. */
  pictureUris: Record<string, string>;
}

export type PdfReply = { pdf: Blob } | { failure: string };

declare const pdfMake: typeof Pdfmake & { setUrlResourceCaching(enabled: boolean): void };
declare function importScripts(url: string): void;

const VENDOR = `${self.location.origin}/vendor/pdfmake`;

importScripts(`${VENDOR}/pdfmake.min.js`);
pdfMake.setUrlResourceCaching(true);
pdfMake.setFonts({ Roboto: { normal: `${VENDOR}/Roboto-Regular.ttf`, bold: `${VENDOR}/Roboto-Medium.ttf` } });

const layoutOf = ({ padX, padY, rowLine, columnLine, lineColor }: TableLook): CustomTableLayout => ({
  hLineWidth: (index) => (index === 0 ? 0 : rowLine),
  vLineWidth: (index, { table }) => (index === 0 || index === table.widths?.length ? 0 : columnLine),
  hLineColor: () => lineColor,
  vLineColor: () => lineColor,
  paddingLeft: () => padX,
  paddingRight: () => padX,
  paddingTop: () => padY,
  paddingBottom: () => padY,
});

async function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From) => To | Promise<To>,
): Promise<Record<string, To>> {
  const entries = Object.entries(record).map(async ([key, value]) => [key, await convert(value)] as const);
  return Object.fromEntries(await Promise.all(entries));
}

async function render({ document, footer, looks, pictureUris }: PdfJob): Promise<Blob> {
  pdfMake.setTableLayouts(await mapValues(looks, layoutOf));
  const images = await mapValues(pictureUris, async (uri) => (await fetch(uri)).arrayBuffer());
  const label = (page: number, pages: number): string =>
    footer.pageLabel.replace('{page}', String(page)).replace('{pages}', String(pages));
  return pdfMake
    .createPdf({
      ...document,
      // pdfmake takes bytes as well, which spares it the decoding of base 64.
      images: images as unknown as Record<string, string>,
      footer: (page, pages) => ({
        columns: [{ text: footer.text }, { text: label(page, pages), width: 70, alignment: 'right' }],
        ...footer.style,
      }),
    })
    .getBlob();
}

/** pdfmake's first document takes twice as long as its second. Whatever fails here fails again for a real one. */
function warmUp(): Promise<unknown> {
  const words = (row: number): string => `Finding ${row}: the gauge at workstation ${row * 37} was not calibrated.`;
  const body = Array.from({ length: 60 }, (_, row) => [{ text: words(row), bold: true }, words(-row)]);
  const svg = '<svg width="9" height="9"><rect width="9" height="9"/><text>1</text></svg>';
  const content = [{ svg }, { table: { widths: ['40%', '60%'], dontBreakRows: true, body } }];
  return Promise.allSettled([pdfMake.createPdf({ content }).getBlob()]);
}

const ready = warmUp();

self.onmessage = ({ data, ports: [port] }: MessageEvent<PdfJob>) =>
  ready
    .then(() => render(data))
    .then(
      (pdf) => port?.postMessage({ pdf } satisfies PdfReply),
      (error: unknown) => port?.postMessage({ failure: String(error) } satisfies PdfReply),
    );
