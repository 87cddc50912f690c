import type { LabelledFile } from '../files/types';

export type PickedPicture = Pick<LabelledFile, 'uri' | 'name'>;

export interface PhotoLibrary {
  /** Temporary copies, as they are. Empty if the user cancels. */
  pick(): Promise<PickedPicture[]>;
  /** Only where the system may end the app while its picker is open. */
  interrupted?: {
    /** What was picked for an app that had been ended; each pick is handed out once. */
    take(): Promise<PickedPicture[]>;
    onReturn(listener: () => void): void;
  };
}
