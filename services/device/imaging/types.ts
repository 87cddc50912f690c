import type { Size } from '@/domain/drawing/geometry';

/** A temporary JPEG file without metadata. Release its URI after use. */
export interface Jpeg extends Size {
  uri: string;
  bytes: number;
}

/** A decoded picture: upright, and white where it was transparent. */
export interface OpenPicture {
  /** Never enlarges. `quality` runs from 0 to 1. */
  jpeg(longSide: number, quality: number): Promise<Jpeg>;
  close(): void;
}

export interface Imaging {
  /**
   * Decodes once, reducing to `longSide`. Rejects with `photos.errors.unreadable` if the file is no picture, and with
   * `documents.errors.tooManyPixels` before it decodes one that is past the limit.
   */
  open(uri: string, longSide: number): Promise<OpenPicture>;
}
