import { selfContainedHtml } from '@/services/device/printer/selfContainedHtml';

import { fileStore } from './fileStore';

/** Its "PDF" is the HTML that the phone would print, behind a PDF's first line. */
export const printer = {
  prepare: () => () => {},
  canDraw: (_text) => true,
  toPdf: async (paper) => fileStore.scratch('printed.pdf', `%PDF-1.4\n${await selfContainedHtml(paper)}`),
  async openDialog(_paper) {},
};
