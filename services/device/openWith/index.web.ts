import type { IncomingFile } from '../files/types';

/** No app opens a file with a web page; there, files are dropped. */
export function useOpenedFiles(_onFile: (file: Promise<IncomingFile>) => void): void {}
