import type Pdfmake from 'pdfmake';
import type { CustomTableLayout, Style, TDocumentDefinitions } from 'pdfmake/interfaces';

import type { TableLook } from '../../domain/report/html/sheet';

export interface PdfJob {
  document: TDocumentDefinitions;
  /** The label holds `{page}` and `{pages}`. */
  footer: { text: string; pageLabel: string; style: Style };
  looks: Record<string, TableLook>;
}

/** The files in the browser's storage that the next job uses, under their own names. */
export interface PictureOrder {
  folder: string;
  files: string[];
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

async function readPictures({ folder, files }: PictureOrder): Promise<Record<string, ArrayBuffer>> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
  const read = async (name: string) => [
    name,
    await (await (await directory.getFileHandle(name)).getFile()).arrayBuffer(),
  ];
  return Object.fromEntries(await Promise.all(files.map(read)));
}

function render({ document, footer, looks }: PdfJob, images: Record<string, ArrayBuffer>): Promise<Blob> {
  pdfMake.setTableLayouts(Object.fromEntries(Object.entries(looks).map(([name, look]) => [name, layoutOf(look)])));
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

let pictures: Promise<Record<string, ArrayBuffer>>;

/** A job's pictures are named first, so that they are read while the page still converts its HTML. */
self.onmessage = ({ data, ports: [port] }: MessageEvent<PdfJob | PictureOrder>) => {
  if ('files' in data) return void (pictures = readPictures(data));
  void pictures
    .then((images) => render(data, images))
    .then(
      (pdf) => port?.postMessage({ pdf } satisfies PdfReply),
      (error: unknown) => port?.postMessage({ failure: String(error) } satisfies PdfReply),
    );
};
