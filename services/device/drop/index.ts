import type { FileReceiver } from './types';

/** Only a browser has files dropped or pasted into it. */
export function listenForDrops(_receiver: FileReceiver): () => void {
  return () => {};
}
