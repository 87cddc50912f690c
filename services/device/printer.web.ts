import { AppError } from '@/domain/errors';
import type { Paper } from '@/domain/report/html/paper';

import { urlFor } from './blobUrls';
import { fitsPdfFont } from './pdfFont';
import type { PdfReply, PictureOrder } from './pdfWorker';
import type { Printer } from './printer.types';
import { selfContainedHtml } from './selfContainedHtml';

/** Lets the preview paint first. */
const PREPARE_AFTER_MS = 300;
/** Converting more HTML than this holds the page up noticeably, which only a tap may cause. */
const MOST_PREPARED_CHARACTERS = 200_000;

let prepared: { paper: Paper; pdf: Promise<Blob | null> } | undefined;
/** How many PDFs the user is waiting for. */
let asked = 0;
let worker: Worker | undefined;
let dialogFrame: HTMLIFrameElement | undefined;

/** Laying out a long report takes seconds, which would freeze the page. */
function pdfWorker(): Worker {
  if (worker) return worker;
  const started = new Worker(new URL('./pdfWorker', window.location.href));
  started.addEventListener('error', (event) => {
    // Whoever waits for a PDF reports it; the next one gets a new worker.
    event.preventDefault();
    started.terminate();
    worker = undefined;
  });
  return (worker = started);
}

async function render(paper: Paper): Promise<Blob> {
  pdfWorker();
  const { pdfJob } = await import('./pdfJob');
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    const renderer = pdfWorker();
    const fail = (event: Event): void => reject(new AppError('report.errors.engineMissing', {}, event));
    renderer.addEventListener('error', fail);
    port1.onmessage = ({ data }: MessageEvent<PdfReply>) => {
      renderer.removeEventListener('error', fail);
      port1.close();
      if ('pdf' in data) resolve(data.pdf);
      else reject(new Error(data.failure));
    };
    renderer.postMessage({ folder: 'media', files: paper.pictures } satisfies PictureOrder);
    renderer.postMessage(pdfJob(paper), [port2]);
  });
}

/** Stored pictures never change, so the same text gives the same PDF. */
const isPrepared = ({ name, body }: Paper): boolean => prepared?.paper.name === name && prepared.paper.body === body;

export const printer: Printer = {
  prepare(makePaper) {
    pdfWorker();
    const timer = setTimeout(() => {
      const isTyping = document.activeElement instanceof HTMLTextAreaElement;
      const paper = isTyping || asked > 0 ? null : makePaper();
      if (!paper || paper.body.length > MOST_PREPARED_CHARACTERS) return;
      // After a failure `toPdf` tries for itself, and reports its own.
      prepared = { paper, pdf: render(paper).catch(() => null) };
    }, PREPARE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      prepared = undefined;
    };
  },
  canDraw: fitsPdfFont,
  async toPdf(paper) {
    asked += 1;
    try {
      return urlFor((isPrepared(paper) && (await prepared?.pdf)) || (await render(paper)));
    } finally {
      asked -= 1;
    }
  },
  async openDialog(paper) {
    const frame = Object.assign(document.createElement('iframe'), { title: paper.name, inert: true });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = await selfContainedHtml(paper);
    // Not every browser waits in `print`, so a frame stays until the next one.
    dialogFrame?.remove();
    dialogFrame = frame;
    await new Promise((loaded) => document.body.appendChild(frame).addEventListener('load', loaded));
    // The dialog suggests the page's title as the file's name.
    const { title } = document;
    document.title = paper.name;
    frame.contentWindow?.print();
    document.title = title;
  },
};
