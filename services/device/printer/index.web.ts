import { urlFor } from '../files/web/blobUrls';
import { workerClient } from '../worker/web/workerClient';
import type { Printer } from './types';
import type { PdfJobs } from './web/pdfWorker';

/** Writing a long report would freeze the page. */
const worker = workerClient<PdfJobs>(() => new Worker(new URL('./web/pdfWorker', window.location.href)));

export const printer: Printer = {
  toPdf: async (pages, job) => urlFor(await worker.run('render', pages, job)),
};
