import type { Size } from '@/domain/drawing/geometry';
import type { Language } from '@/types/language';

/** All that a painter has to draw. Lengths are in points, from the page's top left corner. */

/** A painter makes it exactly `width` wide, so that no font can make it overlap or leave its place. */
export interface TextShape {
  kind: 'text';
  x: number;
  /** The baseline. */
  y: number;
  width: number;
  text: string;
  /** `device`: Roboto lacks some of it. `deviceRtl`: it is also part of a paragraph that reads from right to left. */
  face: 'roboto' | 'device' | 'deviceRtl';
  size: number;
  bold: boolean;
  color: string;
}

/** A rule lies above the fills. */
export type AreaShape = { kind: 'fill' | 'rule'; x: number; y: number; color: string } & Size;

export type PictureShape = { kind: 'picture'; x: number; y: number; file: string } & Size;

export type Shape = TextShape | AreaShape | PictureShape;

/** A document, laid out. */
export interface Pages {
  name: string;
  language: Language;
  /** Each page's shapes, in the order of painting. */
  pages: Shape[][];
  /** The names of their files in the media folder. */
  pictures: string[];
}

export function area(
  kind: AreaShape['kind'],
  x: number,
  y: number,
  width: number,
  height: number,
  color?: string,
): Shape[] {
  return color && width > 0 && height > 0 ? [{ kind, x, y, width, height, color }] : [];
}

/** The text between the marks that tell an engine its direction. */
export const directedText = ({ text, face }: TextShape): string =>
  face === 'deviceRtl' ? `\u202b${text}\u202c` : text;
