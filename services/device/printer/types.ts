import type { Pages } from '@/domain/report/pages/shapes';

import type { Job } from '../archive/types';

export interface Printer {
  /** Paints the pages into a temporary A4 PDF and returns its URI. Their pictures have to be in the media folder. */
  toPdf(pages: Pages, job?: Job): Promise<string>;
}
