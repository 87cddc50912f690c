import { selfContainedHtml } from '@/services/device/printer/selfContainedHtml';

import { fileStore } from './fileStore';

/** Its "PDF" is the HTML that the phone would print, behind a PDF's first line. */
export const printer = {
  toPdf: async (pages, job?) =>
    fileStore.scratch('printed.pdf', `%PDF-1.4\n${await selfContainedHtml(pages, Infinity, job)}`),
};
