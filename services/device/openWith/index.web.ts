import type { IncomingFile } from '../files/types';

/** No app opens a file with a web page; there, files are dropped. */
export function listenForOpenedFiles(_onFile: (file: Promise<IncomingFile>) => void): () => void {
  return () => {};
}
