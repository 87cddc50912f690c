import { NO_EDITS } from '../../domain/photos/edits';

/** `mark('arrow', [x, y, x, y])` */
export function mark(kind, coordinates, rest = {}) {
  const points = coordinates.flatMap((x, index) => (index % 2 ? [] : [{ x, y: coordinates[index + 1] }]));
  return { kind, points, color: 'red', size: 10, ...rest };
}

export const editsWith = (...marks) => ({ ...NO_EDITS, marks });
