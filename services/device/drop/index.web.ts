import { asIncoming } from '../files/web/blobUrls';
import type { FileReceiver } from './types';

/** The last one gets the files. */
let receivers: FileReceiver[] = [];

const carriesFiles = (data: DataTransfer | null): data is DataTransfer => data?.types.includes('Files') ?? false;

function deliver(event: Event, data: DataTransfer): void {
  event.preventDefault();
  const files = [...data.items].flatMap((item) =>
    item.webkitGetAsEntry()?.isDirectory ? [] : (item.getAsFile() ?? []),
  );
  receivers.at(-1)?.onHover?.(false);
  receivers.at(-1)?.onFiles(files.map(asIncoming));
}

window.addEventListener('dragover', (event) => {
  if (!carriesFiles(event.dataTransfer)) return;
  event.preventDefault();
  receivers.at(-1)?.onHover?.(true);
});

window.addEventListener('dragleave', ({ relatedTarget }) => {
  if (!relatedTarget) receivers.at(-1)?.onHover?.(false);
});

window.addEventListener('drop', (event) => {
  if (carriesFiles(event.dataTransfer)) deliver(event, event.dataTransfer);
});

window.addEventListener('paste', (event) => {
  const data = event.clipboardData;
  if (!carriesFiles(data)) return;
  // Office programs add a picture to copied text; in a field, the text is meant.
  const inField = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
  if (!inField || !data.types.includes('text/plain')) deliver(event, data);
});

/** Files that are dropped on the window or pasted. Folders are left out, so the list can be empty. */
export function listenForDrops(receiver: FileReceiver): () => void {
  receivers = receiver.lastResort ? [receiver, ...receivers] : [...receivers, receiver];
  return () => {
    receivers = receivers.filter((other) => other !== receiver);
  };
}
