import type { Scene } from '@/domain/drawing/scene';

/** `quality` runs from 0 to 1. */
export type Encoding = { format: 'png' } | { format: 'jpg'; quality: number };

export interface Rasteriser {
  /** Paints a scene into an opaque temporary file of exactly `pixelSize(scene)`. Drop it with `fileStore.release`. */
  render(scene: Scene, encoding: Encoding): Promise<string>;
}
