import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';
import type { Paper } from '@/domain/report/paper/paper';
import { PAGE } from '@/domain/report/paper/sheet';

import type { Printer } from './types';
import { selfContainedHtml } from './selfContainedHtml';

/** expo-print never answers if the system ends its web view. */
export const PRINT_TIME_LIMIT_MS = 120_000;

/** Android's web view silently drops a page whose base64 form passes 20 MiB. */
const ANDROID_PAGE_BYTES = 15_500_000;

/** iOS takes the margins as an option; Android only from the page's CSS, and would follow the system's text size. */
async function printOptions(paper: Paper) {
  const isIos = Platform.OS === 'ios';
  const html = await selfContainedHtml(paper, isIos ? { ownMargins: false } : { mostBytes: ANDROID_PAGE_BYTES });
  return { html, width: PAGE.width, height: PAGE.height, ...(isIos ? { margins: PAGE.margins } : { textZoom: 100 }) };
}

export const printer: Printer = {
  prepare: () => () => {},
  canDraw: () => true,
  async toPdf(paper) {
    const options = await printOptions(paper);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new AppError('report.errors.printerSilent')), PRINT_TIME_LIMIT_MS);
      printToFileAsync(options)
        .then(({ uri }) => resolve(uri), reject)
        .finally(() => clearTimeout(timer));
    });
  },
  openDialog: async (paper) => printAsync(await printOptions(paper)),
};
