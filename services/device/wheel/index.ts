import type { View } from 'react-native';

import type { Point } from '@/domain/drawing/geometry';

/** Only a browser reports a mouse wheel. Returns a function that stops listening. */
export function onWheelZoom(_view: View, _zoom: (factor: number, at: Point) => void): () => void {
  return () => {};
}
