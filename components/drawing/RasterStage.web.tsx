import type { ReactNode } from 'react';

/** The browser's rasteriser paints on a canvas, and needs no views. */
export function RasterStage(): ReactNode {
  return null;
}
