import type { FileReceiver } from './drop.types';

/** Only a browser has files dropped or pasted into it. */
export function listenForDrops(_receiver: FileReceiver): () => void {
  return () => {};
}
