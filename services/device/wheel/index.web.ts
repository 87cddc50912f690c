import type { View } from 'react-native';

import { clamp, type Point } from '@/domain/drawing/geometry';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_PER_LINE = 33;
/** A pinch on a touchpad arrives as small steps with the control key. */
const PINCH_GAIN = 4;

export function onWheelZoom(view: View, zoom: (factor: number, at: Point) => void): () => void {
  const element = view as unknown as HTMLElement;
  function onWheel(event: WheelEvent): void {
    event.preventDefault();
    const pixels = event.deltaY * (event.deltaMode ? PIXELS_PER_LINE : 1) * (event.ctrlKey ? PINCH_GAIN : 1);
    const { left, top } = element.getBoundingClientRect();
    zoom(2 ** clamp(-pixels / PIXELS_TO_DOUBLE, -1, 1), { x: event.clientX - left, y: event.clientY - top });
  }
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
