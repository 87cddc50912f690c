import { pagesHtml } from '@/domain/report/html/pagesHtml';
import type { Pages } from '@/domain/report/pages/shapes';

import type { Job } from '../archive/types';
import { inlinePictures } from './inlinePictures';

/** What a picture's data URI needs besides the picture. */
const URI_BYTES = 32;

/** With its pictures inside it, since iOS prints no local files. Photos get smaller where it would pass `mostBytes`. */
export async function selfContainedHtml(pages: Pages, mostBytes = Infinity, job: Job = {}): Promise<string> {
  const textBytes = mostBytes === Infinity ? 0 : new TextEncoder().encode(pagesHtml(pages, new Map())).length;
  const base64Bytes = mostBytes - textBytes - URI_BYTES * pages.pictures.length;
  return pagesHtml(pages, await inlinePictures(pages.pictures, (base64Bytes * 3) / 4, job));
}
