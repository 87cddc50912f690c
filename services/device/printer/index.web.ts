import type { Paper } from '@/domain/report/paper/paper';

import { urlFor } from '../files/web/blobUrls';
import { workerClient } from '../worker/web/workerClient';
import { fitsPdfFont } from './web/pdfFont';
import type { PdfJob, PdfJobs } from './web/pdfWorker';
import type { Printer } from './types';
import { selfContainedHtml } from './selfContainedHtml';

/** Lets the preview paint first. */
const PREPARE_AFTER_MS = 300;
/** A longer report is too much work to start on before it is asked for. */
const MOST_PREPARED_CHARACTERS = 200_000;

let prepared: { job: string; pdf: Promise<Blob | null> } | undefined;
/** How many PDFs the user is waiting for. */
let asked = 0;
let dialogFrame: HTMLIFrameElement | undefined;

/** Writing a long report would freeze the page. */
const worker = workerClient<PdfJobs>(() => new Worker(new URL('./web/pdfWorker', window.location.href)));

/** As JSON, which reaches the worker sooner than a tree of objects. Stored pictures never change, so equal jobs give equal PDFs. */
function jobOf({ name, language, pageLabel, content, pictures }: Paper): string {
  const footer = { name, pageLabel: pageLabel('{page}', '{pages}') };
  return JSON.stringify({ language, footer, content, folder: 'media', pictures } satisfies PdfJob);
}

const render = (job: string): Promise<Blob> => worker.run('render', job);

export const printer: Printer = {
  prepare(makePaper) {
    const timer = setTimeout(() => {
      const isTyping = document.activeElement instanceof HTMLTextAreaElement;
      const paper = isTyping || asked > 0 ? null : makePaper();
      if (!paper || paper.text.length > MOST_PREPARED_CHARACTERS) return;
      const job = jobOf(paper);
      // After a failure `toPdf` tries for itself, and reports its own.
      prepared = { job, pdf: render(job).catch(() => null) };
    }, PREPARE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      prepared = undefined;
    };
  },
  canDraw: fitsPdfFont,
  async toPdf(paper) {
    const job = jobOf(paper);
    asked += 1;
    try {
      return urlFor((prepared?.job === job && (await prepared.pdf)) || (await render(job)));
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
