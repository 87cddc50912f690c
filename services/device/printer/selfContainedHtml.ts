import { pageHtml } from '@/domain/report/html/page';
import type { Paper } from '@/domain/report/paper/paper';

import { inlinePictures } from './inlinePictures';

/** What a picture's data URI needs besides the picture. */
const URI_BYTES = 32;

/** With its pictures inside it, since iOS prints no local files. Photos get smaller where it would pass `mostBytes`. */
export async function selfContainedHtml(
  paper: Paper,
  { ownMargins = true, mostBytes = Infinity } = {},
): Promise<string> {
  const html = (pictures: Map<string, string>): string => pageHtml(paper, pictures, { ownMargins });
  const textBytes = mostBytes === Infinity ? 0 : new TextEncoder().encode(html(new Map())).length;
  const base64Bytes = mostBytes - textBytes - URI_BYTES * paper.pictures.length;
  return html(await inlinePictures(paper.pictures, (base64Bytes * 3) / 4));
}
