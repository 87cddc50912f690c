/** The space around and between pages. */
export const PAGE_GAP = 12;

/** The top of each page in a column of the given width, then the column's end. A shape is height by width. */
export function pageTops(shapes: number[], width: number): number[] {
  let top = 0;
  return [0, ...shapes.map((shape) => (top += Math.round(shape * width) + PAGE_GAP))];
}

/** A place in the document that outlasts zooming: 2.5 is half way down the third page. */
export function placeAt(tops: number[], y: number): number {
  const next = tops.findIndex((top) => top > y);
  const index = Math.max(0, (next < 0 ? tops.length - 1 : next) - 1);
  const [top = 0, end = 1] = tops.slice(index, index + 2);
  return index + Math.min(1 - 1e-9, Math.max(0, (y - top) / (end - top)));
}

export function offsetOf(tops: number[], place: number): number {
  const index = Math.floor(place);
  const [top = 0, end = top] = tops.slice(index, index + 2);
  return top + (place - index) * (end - top);
}

/** The indexes of the pages that lie between two offsets. */
export function pagesBetween(tops: number[], from: number, to: number): number[] {
  const [first, last] = [Math.floor(placeAt(tops, from)), Math.floor(placeAt(tops, to))];
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}
