import type { IncomingFile } from '../files/types';

export interface FileReceiver {
  onFiles: (files: IncomingFile[]) => void;
  /** Whether files are being held over the window. */
  onHover?: (hovering: boolean) => void;
  /** Gets files only while no other receiver listens. */
  lastResort?: boolean;
}
