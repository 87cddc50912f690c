import { blobOf } from '../../files/web/blobUrls';
import type * as PdfJs from 'pdfjs-dist';

import { MEGABYTE } from '@/config/limits';

const VENDOR = '/vendor/pdfjs/';
const ERRORS_ONLY = 0;

/**
 * pdf.js reads a file in pieces as it needs them, and on opening needs a little of every page. Few large pieces are
 * quickest, but would bring all of a large file into memory.
 */
const pieceBytes = (fileBytes: number): number => (fileBytes <= 32 * MEGABYTE ? 2 * MEGABYTE : MEGABYTE / 16);

let engine: { library: typeof PdfJs; worker: PdfJs.PDFWorker } | undefined;

/** The library is an ES module that Metro cannot bundle. Its worker stays, so that the next file opens quickly. */
async function loadEngine(): Promise<NonNullable<typeof engine>> {
  const address = `${VENDOR}pdf.min.mjs`;
  const library = (await import(/* @metro-ignore */ address)) as typeof PdfJs;
  library.GlobalWorkerOptions.workerSrc = `${VENDOR}pdf.worker.min.mjs`;
  return (engine ??= { library, worker: library.PDFWorker.create({ verbosity: ERRORS_ONLY }) });
}

/** Starts opening a file. The task's promise rejects if the file is at fault; `destroy` frees it. */
export async function openPdf(uri: string, password?: string): Promise<PdfJs.PDFDocumentLoadingTask> {
  const blob = blobOf(uri);
  const { library, worker } = await loadEngine();
  const range = new library.PDFDataRangeTransport(blob.size, null);
  const task = library.getDocument({
    range,
    worker,
    password,
    rangeChunkSize: pieceBytes(blob.size),
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    verbosity: ERRORS_ONLY,
    cMapUrl: `${VENDOR}cmaps/`,
    standardFontDataUrl: `${VENDOR}standard_fonts/`,
    wasmUrl: `${VENDOR}wasm/`,
    iccUrl: `${VENDOR}iccs/`,
  });
  range.requestDataRange = (begin, end) => {
    blob
      .slice(begin, end)
      .arrayBuffer()
      .then(
        (piece) => task.destroyed || range.onDataRange(begin, new Uint8Array(piece)),
        // The file is gone. Destroying the task rejects whatever waits for it.
        () => task.destroy(),
      );
  };
  return task;
}

export function shapeOf(page: PdfJs.PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}
