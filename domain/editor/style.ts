import { longSide, tenth, type Size } from '@/domain/drawing/geometry';
import { isUpright, type Mark, type MarkColor, type MarkKind } from '@/domain/photos/edits';

/** Each colour is edged with its opposite in brightness, so that one of the two stands out on any ground. */
export const INKS: Record<MarkColor, { main: string; edge: string }> = {
  red: { main: '#E11414', edge: '#FFFFFF' },
  yellow: { main: '#FFE000', edge: '#000000' },
  green: { main: '#2EE65C', edge: '#000000' },
  blue: { main: '#0A55E6', edge: '#FFFFFF' },
};

export const WEIGHTS = ['thin', 'medium', 'thick'] as const;
export type Weight = (typeof WEIGHTS)[number];

/** Shares of the saved picture's long side, so that a mark reads the same in the report whatever the crop. */
const SHARES = {
  line: { thin: 0.004, medium: 0.007, thick: 0.012 },
  font: { thin: 0.023, medium: 0.032, thick: 0.046 },
};

export function markSize(kind: MarkKind, weight: Weight, kept: Size): number {
  return Math.max(1, tenth(SHARES[isUpright(kind) ? 'font' : 'line'][weight] * longSide(kept)));
}

/** The weight that comes closest to a mark's size. */
export function weightOf({ kind, size }: Mark, kept: Size): Weight {
  const gap = (weight: Weight): number => Math.abs(markSize(kind, weight, kept) - size);
  return WEIGHTS.reduce((best, weight) => (gap(weight) < gap(best) ? weight : best));
}
