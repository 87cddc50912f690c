import type { IncomingFile } from '../types';

/** Fetching a blob's URL would copy all its bytes, so the browser's adapters remember which blob a URL stands for. */
const blobs = new Map<string, Blob>();

export function urlFor(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobs.set(url, blob);
  return url;
}

export function blobOf(url: string): Blob {
  const blob = blobs.get(url);
  if (!blob) throw new Error('The file has been released');
  return blob;
}

export function releaseUrl(url: string): void {
  blobs.delete(url);
  URL.revokeObjectURL(url);
}

export const asIncoming = (file: File): IncomingFile => ({
  uri: urlFor(file),
  name: file.name,
  mime: file.type,
  size: file.size,
});
