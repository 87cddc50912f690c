import type { AuditDocument } from '@/domain/documents/document';
import type { IncomingFile } from '@/services/device/files/types';
import { observable, type Observable } from '@/utils/observable';

import { importFiles, type ClashChoice, type Destination, type ImportResult } from './importFiles';

export interface Clash {
  existing: AuditDocument;
  file: IncomingFile;
  /** With `forAll`, later clashes of this run get the same answer unasked. */
  answer: (choice: ClashChoice, forAll: boolean) => void;
}

/** An import under way, as a dialog shows it. */
export interface ImportRun {
  files: IncomingFile[];
  /** In the order of the files, as far as they are done. */
  results: Observable<ImportResult[]>;
  clash: Observable<Clash | null>;
  cancel: () => void;
  finished: Promise<ImportResult[]>;
}

export function startImport(files: IncomingFile[], destination: Destination): ImportRun {
  const results = observable<ImportResult[]>([]);
  const clash = observable<Clash | null>(null);
  const stop = new AbortController();
  let standing: ClashChoice | undefined;

  const onClash = (existing: AuditDocument, file: IncomingFile): Promise<ClashChoice> =>
    new Promise((resolve) => {
      if (standing) return resolve(standing);
      const answer: Clash['answer'] = (choice, forAll) => {
        if (forAll) standing = choice;
        clash.set(null);
        resolve(choice);
      };
      clash.set({ existing, file, answer });
    });

  function cancel(): void {
    stop.abort();
    standing = 'skip';
    clash.get()?.answer('skip', true);
  }

  const onResult = (result: ImportResult): void => results.set([...results.get(), result]);
  const finished = importFiles(files, destination, { onClash, onResult, signal: stop.signal });
  return { files, results, clash, cancel, finished };
}
