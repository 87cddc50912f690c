import type { Point, Rect, Size } from './geometry';

/** Lines have round ends and corners. */
export interface PathFigure {
  /** SVG path data. */
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** One line in `FIGURE_FONT`. */
export interface TextFigure {
  text: string;
  /** The middle of its baseline. */
  at: Point;
  fontSize: number;
  fill: string;
}

/** What the screen and the rasteriser both draw. */
export type Figure = PathFigure | TextFigure;

/** Android has none of these by name, and takes its Roboto. */
export const FIGURE_FONT = { family: 'Arial, Helvetica, sans-serif', weight: 'bold' } as const;

/** It is turned clockwise, and its top left then lies at the origin, one pixel to a unit. */
export interface ScenePicture extends Size {
  uri: string;
  quarterTurns: number;
}

/** Figures over a picture, or over white. */
export interface Scene {
  /** The part that is shown, in the figures' coordinates. */
  area: Rect;
  /** Pixels to a unit. */
  scale: number;
  picture?: ScenePicture;
  figures: readonly Figure[];
}

export function pixelSize({ area, scale }: Pick<Scene, 'area' | 'scale'>): Size {
  return { width: Math.max(1, Math.round(area.width * scale)), height: Math.max(1, Math.round(area.height * scale)) };
}
