import type { Paper } from '@/domain/report/paper/paper';

export interface Printer {
  /** May start on the PDF while its preview is read. The returned function drops that work. */
  prepare(makePaper: () => Paper): () => void;
  /** Whether `toPdf` can draw all of this text. */
  canDraw(text: string): boolean;
  /** Writes a temporary A4 PDF and returns its URI. Characters that it cannot draw become "[?]". */
  toPdf(paper: Paper): Promise<string>;
  /** The system's print dialog, which has all of the device's fonts but gives us no file. */
  openDialog(paper: Paper): Promise<void>;
}
