import { AppError } from '@/domain/errors';

import { fileStore } from './fileStore';
import { fitsPdfFont } from './pdfFont';
import type { PdfJob, PdfReply } from './pdfWorker';
import type { Printer } from './printer.types';
import { selfContainedHtml } from './selfContainedHtml';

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

function render(job: PdfJob): Promise<Blob> {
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
    renderer.postMessage(job, [port2]);
  });
}

export const printer: Printer = {
  prepare() {
    pdfWorker();
    // `toPdf` asks again, and reports a failure.
    void Promise.allSettled([import('./pdfJob')]);
  },
  canDraw: fitsPdfFont,
  async toPdf(paper) {
    pdfWorker();
    const { pdfJob } = await import('./pdfJob');
    const uris = await Promise.all(paper.pictures.map(async (file) => [file, await fileStore.uri(file)] as const));
    return URL.createObjectURL(await render(pdfJob(paper, Object.fromEntries(uris))));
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
