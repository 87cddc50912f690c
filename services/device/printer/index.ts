import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';
import { PAGE } from '@/domain/report/paper/sheet';
import { fileStore } from '@/services/device/fileStore';
import { partOf, stopIfCancelled } from '@/services/jobs';
import { ignoreFailure } from '@/utils/promises';

import { selfContainedHtml } from './selfContainedHtml';
import type { Printer } from './types';

/** expo-print never answers if the system ends its web view. */
export const PRINT_TIME_LIMIT_MS = 120_000;

/** Android's web view silently drops a page whose base64 form passes 20 MiB. */
const ANDROID_PAGE_BYTES = 15_500_000;

/** The rest of the progress is the web view's, which reports none. */
const SHARE_OF_PICTURES = 0.6;

/** The web view cannot be stopped, so a PDF that comes too late is dropped. */
function print(html: string, signal?: AbortSignal): Promise<string> {
  // Android would otherwise follow the system's text size.
  const printing = printToFileAsync({ html, width: PAGE.width, height: PAGE.height, textZoom: 100 });
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    const giveUp = (code: AppError['code']): void => {
      reject(new AppError(code));
      void ignoreFailure(printing.then(({ uri }) => fileStore.release(uri)));
    };
    const cancel = (): void => giveUp('transfer.errors.cancelled');
    timer = setTimeout(() => giveUp('report.errors.printerSilent'), PRINT_TIME_LIMIT_MS);
    signal?.addEventListener('abort', cancel);
    printing.finally(() => signal?.removeEventListener('abort', cancel)).then(({ uri }) => resolve(uri), reject);
  }).finally(() => clearTimeout(timer));
}

export const printer: Printer = {
  async toPdf(pages, job = {}) {
    const mostBytes = Platform.OS === 'ios' ? Infinity : ANDROID_PAGE_BYTES;
    const html = await selfContainedHtml(pages, mostBytes, partOf(job, 0, SHARE_OF_PICTURES));
    stopIfCancelled(job);
    return print(html, job.signal);
  },
};
