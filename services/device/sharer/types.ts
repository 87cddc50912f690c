import type { LabelledFile } from '../files/types';

/** A file must stay where it is afterwards, since the other app may read it later. The next start clears it. */
export interface Sharer {
  /** False in the browser, where `share` starts a download. */
  hasShareSheet: boolean;
  /** Ends the same way whether the user shared the file or dismissed the sheet. */
  share(file: LabelledFile): Promise<void>;
  /** Asks for a folder and overwrites nothing in it. Returns the names used, or null if the user cancels. */
  saveToFolder(files: LabelledFile[]): Promise<string[] | null>;
}
