/** A picture in the media folder. */
export interface StoredImage {
  file: string;
  width: number;
  height: number;
}
